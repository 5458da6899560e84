import { calculateDistanceM, METRES_PER_NM, type Position } from '../geometry';
import type { ProgressSession, Venue } from './types';

const VENUE_RADIUS_M = 5000;
/** A degree of latitude is never shorter than 59 nautical miles. */
const MAX_LATITUDE_OFFSET_DEG = VENUE_RADIUS_M / (59 * METRES_PER_NM);

function isAtVenue(position: Position, venue: Venue): boolean {
  // The latitude test rejects most venues at a fraction of the cost of a distance.
  return (
    Math.abs(position.lat - venue.lat) <= MAX_LATITUDE_OFFSET_DEG &&
    calculateDistanceM(position, venue) <= VENUE_RADIUS_M
  );
}

function getLatestT({ sessions }: Venue): number {
  return sessions[sessions.length - 1].startedAt;
}

/** Returns the most recently sailed venue first. `sessions` must be ordered oldest first. */
export function clusterVenues(sessions: ProgressSession[]): Venue[] {
  const venues: Venue[] = [];
  for (const session of sessions) {
    if (session.venueLat === null || session.venueLon === null) continue;
    const position = { lat: session.venueLat, lon: session.venueLon };
    const venue = venues.find((candidate) => isAtVenue(position, candidate));
    if (venue) venue.sessions.push(session);
    else venues.push({ ...position, sessions: [session] });
  }
  return venues.sort((first, second) => getLatestT(second) - getLatestT(first));
}
