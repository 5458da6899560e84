import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';

/** Starts or resumes a recording without leaving the timer. */
export function RecordButton(): ReactElement | null {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const status = useRecorderState((state) => state.status);
  const isPaused = status === 'paused';
  const recordAction = useAction(isPaused ? recorder.resumeRecording : recorder.startRecording);

  if (status === 'recording') return null;
  return (
    <Button
      variant="secondary"
      size="large"
      icon="radio-button-on-outline"
      label={t(isPaused ? 'start.resumeRecording' : 'start.record')}
      isPending={recordAction.isPending}
      onPress={recordAction.run}
    />
  );
}
