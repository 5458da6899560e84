import {
  createReplay,
  MINUTE_MS,
  REPLAY_LEAD_IN_MS,
  sliceByTime,
  type FleetRace,
  type FleetTrack,
} from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { RaceSelector } from '@/components/sessions/RaceSelector';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/hooks/useSession';
import { useSessionReport } from '@/hooks/useSessionAnalysis';
import { joinDetails } from '@/i18n/format';

import { FleetLoader, type FleetContentProps } from '../FleetLoader';
import { TrackProgress } from '../TrackProgress';
import { FleetReplay } from './FleetReplay';

const PRE_START_MS = 3 * MINUTE_MS;

/** Each track ends shortly after its finish, so that the camera stays on the course. */
function selectRaceTracks(
  { boats, gunT, timeRange }: FleetRace,
  tracks: FleetTrack[],
): FleetTrack[] {
  return boats.map(({ sessionId, finishT }) => ({
    sessionId,
    samples: sliceByTime(tracks.find((track) => track.sessionId === sessionId)?.samples ?? [], {
      startT: gunT - PRE_START_MS,
      endT: (finishT ?? timeRange.endT) + REPLAY_LEAD_IN_MS,
    }),
  }));
}

function FleetReplayContent({
  fleet,
  selection: { subjectId, raceSelection },
  trackLoad,
}: FleetContentProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { gunT } = useLocalSearchParams<{ gunT?: string }>();
  const race = gunT === undefined ? undefined : raceSelection?.race;
  const rivals = raceSelection ? [raceSelection.rival, ...raceSelection.race.boats] : [];
  const manoeuvres = useSessionReport(useSession(subjectId))?.manoeuvres;
  const subjectRaces = useMemo(
    () =>
      fleet.report.races.filter(({ boats }) =>
        boats.some(({ sessionId }) => sessionId === subjectId),
      ),
    [fleet, subjectId],
  );
  const playedRaces = useMemo(() => (race ? [race] : subjectRaces), [race, subjectRaces]);
  const tracks = useMemo(() => {
    const allTracks = trackLoad.tracks ?? [];
    return (race ? selectRaceTracks(race, allTracks) : allTracks)
      .filter(({ samples }) => samples.length > 1)
      .sort(
        (first, second) =>
          Number(second.sessionId === subjectId) - Number(first.sessionId === subjectId),
      );
  }, [trackLoad.tracks, race, subjectId]);
  const replay = useMemo(
    () =>
      createReplay(
        tracks.map(({ samples }) => samples),
        manoeuvres ?? [],
      ),
    [tracks, manoeuvres],
  );

  function selectRace(nextGunT: string | null): void {
    setIsSheetOpen(false);
    router.setParams({ gunT: nextGunT ?? undefined, t: undefined });
  }

  return (
    <Screen
      title={joinDetails([t('replay.title'), race && t('races.name', { number: race.number })])}
      isScrollable={false}
      headerActions={
        subjectRaces.length > 0 && (
          <IconButton
            icon="flag-outline"
            label={t('replay.chooseRace')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {!trackLoad.tracks && <TrackProgress trackLoad={trackLoad} />}
      {trackLoad.tracks && !replay && (
        <EmptyState
          icon="play-circle-outline"
          title={t('replay.empty.title')}
          message={t('replay.empty.message')}
        />
      )}
      {replay && (
        <FleetReplay
          key={gunT}
          replay={replay}
          tracks={tracks}
          races={playedRaces}
          names={fleet.names}
          rivalIds={rivals.map(({ sessionId }) => sessionId)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('replay.chooseRace')} onClose={() => setIsSheetOpen(false)}>
          <RaceSelector
            races={subjectRaces.map((entry) => ({ ...entry, id: String(entry.gunT) }))}
            raceId={race ? String(race.gunT) : null}
            onChange={selectRace}
          />
        </Sheet>
      )}
    </Screen>
  );
}

export function FleetReplayScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetLoader title={t('replay.title')} Content={FleetReplayContent} />;
}
