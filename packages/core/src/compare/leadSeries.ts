import { createLeaderboard } from '../fleet/leaderboard';
import type { FleetRace, FleetTrack } from '../fleet/types';
import { getMiddleItem } from '../math';

export interface Lead {
  t: number;
  /** Along the course, and negative when behind. Null unless both sides are racing. */
  leadM: number | null;
}

/** About one interval for every two points of a phone's width. */
const INTERVAL_COUNT = 180;

/** Returns a boat's lead through the race, on `rivalId` or, if that is null, the middle one of the other boats. */
export function createLeadSeries(
  race: FleetRace,
  tracks: FleetTrack[],
  sessionId: string,
  rivalId: string | null,
): Lead[] {
  const { startT, endT } = race.timeRange;
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const t = startT + Math.round(((endT - startT) * index) / INTERVAL_COUNT);
    const standings = createLeaderboard(race, tracks, t).filter(
      ({ status }) => status !== 'retired',
    );
    const findBehindM = (id: string): number | null =>
      standings.find((standing) => standing.sessionId === id)?.behindM ?? null;
    const ownBehindM = findBehindM(sessionId);
    const otherStandings = standings.filter((standing) => standing.sessionId !== sessionId);
    if (ownBehindM === null || otherStandings.length === 0) return { t, leadM: null };
    const otherBehindM = findBehindM(rivalId ?? getMiddleItem(otherStandings).sessionId);
    return { t, leadM: otherBehindM === null ? null : otherBehindM - ownBehindM };
  });
}
