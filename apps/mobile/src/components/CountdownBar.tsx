import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenActivityScreen } from '@/hooks/useOpenActivityScreen';
import { useRemainingS } from '@/hooks/useTimer';
import { formatCountdown } from '@/i18n/format';

import { ActivityBar } from './ActivityBar';

interface CountdownBarProps {
  /** Called before the bar opens Start Timer, so that a sheet that shows the bar can close. */
  onPress?(): void;
}

export function CountdownBar({ onPress }: CountdownBarProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingS = useRemainingS();
  const openTimer = useOpenActivityScreen('timer');

  function handlePress(): void {
    onPress?.();
    openTimer();
  }

  if (remainingS === null) return null;
  return (
    <ActivityBar
      icon="timer-outline"
      label={remainingS > 0 ? t('start.toGun') : t('start.sinceGun')}
      value={formatCountdown(remainingS)}
      onPress={handlePress}
    />
  );
}
