import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenActivityScreen } from '@/hooks/useOpenActivityScreen';
import { useRecorderState } from '@/hooks/useRecording';
import { formatDuration, joinDetails } from '@/i18n/format';

import { ActivityBar } from './ActivityBar';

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
