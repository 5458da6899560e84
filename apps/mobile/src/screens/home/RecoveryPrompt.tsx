import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { HoldButton } from '@/components/HoldButton';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useRecorderState, useStopSession } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { formatDuration, formatTime, joinDetails } from '@/i18n/format';

import { openSummary } from '../navigation';

/** Offers Resume and Finish for a paused session, such as one that a crash interrupted. */
export function RecoveryPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const pauseReason = useRecorderState((state) => state.pauseReason);
  const elapsedS = useRecorderState((state) => (state.pauseReason ? state.elapsedS : 0));
  const session = useSession(useRecorderState((state) => state.sessionId) ?? '');
  const finishAction = useStopSession(openSummary);
  const resumeAction = useAction(async () => {
    await recorder.resumeRecording();
    router.navigate('/live');
  });

  if (!pauseReason || !session) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={t(`live.problems.${pauseReason}.title`)}
        message={t(`live.problems.${pauseReason}.message`)}
      >
        <Text variant="strong">
          {joinDetails([
            session.name,
            formatTime(session.startedAt, 'dateTime'),
            formatDuration(elapsedS),
          ])}
        </Text>
        <Grid columnCount={2}>
          <Button
            size="large"
            icon="play-outline"
            label={t('live.resume')}
            isPending={resumeAction.isPending}
            onPress={resumeAction.run}
          />
          <HoldButton
            variant="secondary"
            icon="checkmark-outline"
            label={t('live.finish.label')}
            hint={t('live.finish.hint')}
            onConfirm={finishAction.run}
          />
        </Grid>
      </Banner>
      <LocationAccessBanner />
    </>
  );
}
