import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenActivityScreen } from '@/hooks/useOpenActivityScreen';
import { useRecorderState } from '@/hooks/useRecording';
import { useRemainingS } from '@/hooks/useTimer';
import { formatCountdown, formatDuration, joinDetails } from '@/i18n/format';
import { createStylesHook, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActivityBarProps {
  icon: IconName;
  label: string;
  /** The running time. */
  value: string;
  onPress(): void;
}

/** The bar does not scroll, so a wrapped label would take the height of the screen's content. */
const MAX_BAR_FONT_SCALE = 1.2;

/** A link to the screen of a running recording or countdown. */
function ActivityBar({ icon, label, value, onPress }: ActivityBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Icon name={icon} color="onPrimary" />
      <Text
        variant="strong"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant="number"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name="chevron-forward" color="onPrimary" />
    </Touchable>
  );
}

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

export function RecordingBar(): ReactElement | null {
  const { t } = useTranslation();
  const openLiveSession = useOpenActivityScreen('live');
  const status = useRecorderState((state) => state.status);
  const elapsedS = useRecorderState((state) => state.elapsedS);
  const isReceivingFixes = useRecorderState((state) => state.isReceivingFixes);
  const isRecording = status === 'recording';

  if (status === 'idle') return null;
  return (
    <ActivityBar
      icon={isRecording ? 'radio-button-on-outline' : 'pause-outline'}
      label={joinDetails([
        t(`live.status.${status}`),
        isRecording && !isReceivingFixes && t('live.gps.lost'),
      ])}
      value={formatDuration(elapsedS)}
      onPress={openLiveSession}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  label: { flex: 1 },
  value: { fontSize: 24, lineHeight: 32 },
}));
