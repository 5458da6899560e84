import { median } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import { hasDenseFixes } from '../manoeuvres/measureManoeuvre';
import { calculateMean } from '../math';
import type { Sample } from '../track/sample';
import { sliceAround } from '../track/timeSeries';
import type { Rounding } from './types';

/** A rounding lasts this long on each side of its mark, and includes any tack or gybe in that time. */
export const ROUNDING_WINDOW_S = 30;
/** The steady speed of each leg is measured from the end of the rounding to this offset. */
const STEADY_WINDOW_S = 90;
const TURN_WINDOW_S = 5;
const SPEED_WINDOW_S = 15;

type RoundingSide = Pick<Rounding, 'lostM' | 'lostS'> & { speedKn: number };

/** `sign` is -1 for the approach to the mark at `t`, and 1 for the departure from it. */
function measureSide(samples: Sample[], t: number, sign: -1 | 1): RoundingSide | null {
  const sliceSide = (nearS: number, farS: number): Sample[] =>
    sign > 0 ? sliceAround(samples, t, nearS, farS) : sliceAround(samples, t, -farS, -nearS);
  const roundingSamples = sliceSide(0, ROUNDING_WINDOW_S);
  const speedKn = calculateMean(sliceSide(TURN_WINDOW_S, SPEED_WINDOW_S), ({ sogKn }) => sogKn);
  const roundingKn = calculateMean(roundingSamples, ({ sogKn }) => sogKn);
  const steadySpeedsKn = sliceSide(ROUNDING_WINDOW_S, STEADY_WINDOW_S).flatMap(
    ({ sogKn }) => sogKn ?? [],
  );
  if (speedKn === null || roundingKn === null || steadySpeedsKn.length === 0) return null;
  if (!hasDenseFixes(roundingSamples)) return null;

  // The median ignores a tack within the steady window.
  const steadyKn = median(steadySpeedsKn);
  if (roundingKn >= steadyKn) return { speedKn, lostM: 0, lostS: 0 };
  const lostS = (1 - roundingKn / steadyKn) * ROUNDING_WINDOW_S;
  return { speedKn, lostS, lostM: lostS * steadyKn * METRES_PER_SECOND_PER_KN };
}

/** Compares each side of the mark at `t` with the steady speed of its own leg. */
export function measureRounding(samples: Sample[], t: number): Rounding | null {
  const entry = measureSide(samples, t, -1);
  const exit = measureSide(samples, t, 1);
  if (!entry || !exit) return null;
  return {
    entrySpeedKn: entry.speedKn,
    exitSpeedKn: exit.speedKn,
    lostM: entry.lostM + exit.lostM,
    lostS: entry.lostS + exit.lostS,
  };
}
