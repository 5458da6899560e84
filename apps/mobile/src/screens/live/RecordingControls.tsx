import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { HoldButton } from '@/components/HoldButton';
import { useAction } from '@/hooks/useAction';
import { useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useStopSession } from '@/hooks/useStopSession';

export function RecordingControls(): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const isPaused = useRecorderState((state) => state.status === 'paused');
  const stopSession = useStopSession();
  const togglePause = useAction(() =>
    isPaused ? recorder.resumeRecording() : recorder.pauseRecording(),
  );

  return (
    <Grid columnCount={2}>
      <Button
        size="afloat"
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play-outline' : 'pause-outline'}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        isPending={togglePause.isPending}
        onPress={togglePause.run}
      />
      <HoldButton
        icon="stop-outline"
        label={t('live.stop.label')}
        hint={t('live.stop.hint')}
        onConfirm={stopSession.run}
      />
    </Grid>
  );
}
