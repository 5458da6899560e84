import type { Fleet } from '@/database/repositories/fleetRepository';

import type { SessionMatch } from './searchSessions';

/** One session, or those of a fleet. */
export interface SessionGroup {
  fleet: Fleet | null;
  matches: SessionMatch[];
}

/** A fleet takes the index of its first session. */
export function groupByFleet(matches: SessionMatch[], fleets: Fleet[]): SessionGroup[] {
  const fleetsBySessionId = new Map(
    fleets.flatMap((fleet) => fleet.sessionIds.map((id) => [id, fleet])),
  );
  const groups = new Map<Fleet | string, SessionGroup>();
  for (const match of matches) {
    const fleet = fleetsBySessionId.get(match.session.id) ?? null;
    const key = fleet ?? match.session.id;
    const group = groups.get(key) ?? { fleet, matches: [] };
    group.matches.push(match);
    groups.set(key, group);
  }
  return [...groups.values()];
}
