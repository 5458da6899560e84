import { buildProgressSession } from '@test/support/buildProgressSession';
import { ORIGIN } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { clusterVenues } from './venues';

/** Returns the session count of each venue, for sessions at `distancesM` from one origin. */
function countSessionsByVenue(distancesM: number[]) {
  const sessions = distancesM.map((distanceM, index) => {
    const { lat, lon } = calculateDestination(ORIGIN, distanceM, 30);
    return buildProgressSession({ startedAt: index, venueLat: lat, venueLon: lon });
  });
  return clusterVenues(sessions).map((venue) => venue.sessions.length);
}

test('joins sessions within 5 km', () => {
  expect(countSessionsByVenue([0, 4900])).toEqual([2]);
});

test('separates sessions more than 5 km apart', () => {
  expect(countSessionsByVenue([0, 5100])).toEqual([1, 1]);
});

test('lists the most recently sailed venue first', () => {
  expect(countSessionsByVenue([0, 0, 20_000])).toEqual([1, 2]);
});

test('excludes a session without a position', () => {
  expect(clusterVenues([buildProgressSession({ venueLat: null, venueLon: null })])).toEqual([]);
});
