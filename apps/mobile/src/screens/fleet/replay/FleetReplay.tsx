import {
  createLadder,
  createLeaderboard,
  type FleetRace,
  type FleetTrack,
  type Replay,
  type Standing,
} from '@luffline/core';
import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCurrentRace, ReplayView } from '@/components/replay/ReplayView';
import type { TimelineRace } from '@/components/replay/TimelineTrace';
import { useReplayPlayer } from '@/components/replay/useReplayPlayer';
import { selectFleetRaceLayers } from '@/components/track/raceLayers';
import { useUnits } from '@/hooks/useUnits';
import type { BoatNames } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';
import { useTheme } from '@/theme';

import { Leaderboard, type LeaderboardEntry } from './Leaderboard';
import { useHighlights } from './useHighlights';

interface FleetReplayProps {
  replay: Replay;
  /** Indexed like the replay's tracks. The subject is first. */
  tracks: FleetTrack[];
  /** The subject's races within the replay, in gun order. */
  races: FleetRace[];
  names: BoatNames;
  /** The boats to highlight after the subject, in order of priority. */
  rivalIds: string[];
}

const LADDER_SPACING_M = 100;
/** One sample in this many is enough to fit the course in the view. */
const FOCUS_STRIDE = 10;

/** Returns each race with the roundings of one boat. */
function listTimelineRaces(races: FleetRace[], sessionId: string): TimelineRace[] {
  return races.map(({ number, gunT, marks, boats }) => {
    const legs = boats.find((boat) => boat.sessionId === sessionId)?.legs ?? [];
    return { number, gunT, marks: legs.slice(0, marks.length).map(({ endT }) => ({ t: endT })) };
  });
}

/** Returns the tracks that the fleet camera follows. It excludes boats that did not finish. */
function listFleetIndices(tracks: FleetTrack[], race: FleetRace | undefined): number[] {
  const finisherIds = race?.boats
    .filter(({ finishT }) => finishT !== null)
    .map(({ sessionId }) => sessionId);
  const indices = [...tracks.keys()];
  return finisherIds?.length
    ? indices.filter((index) => finisherIds.includes(tracks[index].sessionId))
    : indices;
}

function describeRaceState(
  race: FleetRace,
  leader: Standing | undefined,
  names: BoatNames,
  t: TFunction,
): string {
  if (!leader) return t('fleet.replay.beforeStart');
  const name = names[leader.sessionId];
  return leader.status === 'finished'
    ? t('fleet.replay.winner', { name })
    : t('fleet.replay.leader', { name, leg: formatLegName(race.legs[leader.legIndex], t) });
}

export function FleetReplay({
  replay,
  tracks,
  races,
  names,
  rivalIds,
}: FleetReplayProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const { player, frame } = useReplayPlayer(replay);
  const selection = useHighlights(tracks, names, rivalIds);
  const subjectId = tracks[0].sessionId;
  const race = findCurrentRace(races, frame.t);
  const timelineRaces = useMemo(() => listTimelineRaces(races, subjectId), [races, subjectId]);
  const fleetIndices = useMemo(() => listFleetIndices(tracks, race), [tracks, race]);
  const raceLayers = useMemo(() => race && selectFleetRaceLayers(race), [race]);
  const focus = useMemo(
    () =>
      replay.tracks.flatMap((samples) =>
        samples.filter(({ isSailing }, index) => isSailing && index % FOCUS_STRIDE === 0),
      ),
    [replay],
  );

  const standings = race && frame.t >= race.gunT ? createLeaderboard(race, tracks, frame.t) : [];
  const standingsById = new Map(standings.map((standing) => [standing.sessionId, standing]));
  const entries = tracks.map(({ sessionId }, index): LeaderboardEntry => ({
    sessionId,
    name: names[sessionId],
    sogKn: frame.boats[index]?.sogKn ?? null,
    standing: standingsById.get(sessionId),
  }));

  const leg = race?.legs[standingsById.get(subjectId)?.legIndex ?? 0];
  const ladderLines = useMemo(() => {
    const label = t('fleet.replay.ladder', { distance: units.format(LADDER_SPACING_M, 'metres') });
    return (leg ? createLadder(leg, LADDER_SPACING_M) : []).map(([from, to], index) => ({
      from,
      to,
      color: colors.secondaryText,
      isDashed: true,
      isThin: true,
      label: index === 0 ? label : undefined,
    }));
  }, [leg, colors, units, t]);

  return (
    <ReplayView
      description={t('fleet.replay.map')}
      replay={replay}
      player={player}
      frame={frame}
      highlights={selection.highlights}
      races={timelineRaces}
      fleetIndices={fleetIndices}
      gunT={race?.gunT}
      course={raceLayers?.course}
      lines={ladderLines}
      focus={focus}
      windUpDeg={raceLayers?.windUpDeg ?? focus.at(0)?.twdDeg}
    >
      <Leaderboard
        heading={
          race
            ? describeRaceState(race, standings.at(0), names, t)
            : t('fleet.boatCount', { count: tracks.length })
        }
        entries={entries}
        selection={selection}
        onOpen={player.pausePlayback}
      />
    </ReplayView>
  );
}
