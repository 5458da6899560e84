import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';

/** Starts a recording without leaving the timer. */
export function RecordOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isIdle = useRecorderState(({ status }) => status === 'idle');
  const recordAction = useAction(useServices().recording.recorder.startRecording);

  if (!isIdle) return null;
  return (
    <Button
      variant="secondary"
      size="afloat"
      icon="radio-button-on-outline"
      label={t('start.record')}
      isPending={recordAction.isPending}
      onPress={recordAction.run}
    />
  );
}
