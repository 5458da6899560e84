import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { useAction } from '@/hooks/useAction';
import { useLiveState, useLocationAccess, useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';

const PROBLEM_TONES = {
  storageFull: 'error',
  locationAccess: 'warning',
  interruption: 'warning',
  user: 'warning',
  searching: 'info',
  lost: 'error',
  unusable: 'error',
  weak: 'warning',
  instrumentsLost: 'warning',
  unmounted: 'warning',
  compassRejected: 'warning',
  whileInUse: 'info',
} as const;

function useHighestPriorityProblem(): keyof typeof PROBLEM_TONES | null {
  const { preferenceStore } = useServices().recording;
  const hasUnsavedPoints = useRecorderState((state) => state.hasUnsavedPoints);
  const pauseReason = useRecorderState((state) => state.pauseReason);
  const gpsStatus = useLiveState((state) => state.gpsStatus);
  const isFixStale = useLiveState((state) => state.isFixStale);
  const areInstrumentsStale = useLiveState((state) => state.isWindStale || state.isStwStale);
  const compassStatus = useLiveState((state) => state.compassStatus);
  const locationAccess = useLocationAccess();
  const { isWhileInUseNoticeDismissed } = useStore(preferenceStore);

  if (hasUnsavedPoints) return 'storageFull';
  if (pauseReason) return pauseReason;
  if (gpsStatus === 'weak' && isFixStale) return 'unusable';
  if (gpsStatus !== 'good' && gpsStatus !== 'off') return gpsStatus;
  if (areInstrumentsStale) return 'instrumentsLost';
  if (compassStatus === 'unmounted') return 'unmounted';
  if (compassStatus === 'rejected') return 'compassRejected';
  return locationAccess === 'whileInUse' && !isWhileInUseNoticeDismissed ? 'whileInUse' : null;
}

/** Shows one problem at a time, to leave room for the metrics. */
export function ProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { ports, recording } = useServices();
  const problem = useHighestPriorityProblem();
  const openSettingsAction = useAction(() => ports.permissions.openSettings());

  if (!problem) return null;
  return (
    <Banner
      tone={PROBLEM_TONES[problem]}
      title={t(`live.problems.${problem}.title`)}
      message={t(`live.problems.${problem}.message`)}
    >
      {problem === 'whileInUse' && (
        <Grid columnCount={2}>
          <Button
            variant="plain"
            size="large"
            label={t('common.dismiss')}
            onPress={() =>
              recording.preferenceStore.setState({ isWhileInUseNoticeDismissed: true })
            }
          />
          <Button
            variant="secondary"
            size="large"
            label={t('live.openSettings')}
            onPress={openSettingsAction.run}
          />
        </Grid>
      )}
    </Banner>
  );
}
