import {
  calculateSeparationDeg,
  findRecentTackWind,
  sliceByTime,
  type TrackPoint,
} from '@luffline/core';

import { calculateTruePct } from './summarizeScores';
import { calculateMeanTwdDeg, interpolateTrueTwdDeg, type TruthTrack } from './truth';

const MAX_ERROR_DEG = 30;

/**
 * Asks for "From last tack" once a minute, and compares each offer with the true wind at that tack.
 * The wind that is set is the true mean plus `twdOffsetDeg`, and none is set if that is null.
 */
export function scoreLastTack(
  tracks: TruthTrack[],
  twdOffsetDeg: number | null,
): { offerCount: number; wrongOfferPct: number | null } {
  const wrongFlags = tracks.flatMap(({ trackPoints, truth }) => {
    const twdDeg = twdOffsetDeg === null ? null : calculateMeanTwdDeg(truth) + twdOffsetDeg;
    return truth.wind.flatMap(({ t: endT }) => {
      const listPointsSince = (startT: number): TrackPoint[] =>
        sliceByTime(trackPoints, { startT, endT });
      const offer = findRecentTackWind(listPointsSince, endT, twdDeg);
      if (!offer) return [];
      const trueTwdDeg = interpolateTrueTwdDeg(truth, offer.t);
      return calculateSeparationDeg(offer.twdDeg, trueTwdDeg) > MAX_ERROR_DEG;
    });
  });
  return { offerCount: wrongFlags.length, wrongOfferPct: calculateTruePct(wrongFlags) };
}
