import { max } from 'simple-statistics';

import type { Sample } from '../track/sample';
import type { Manoeuvre } from '../manoeuvres/types';
import { calculateMean, clampValue, getMiddleItem } from '../math';
import { findBoatState } from '../replay/boatState';
import { sliceAround, splitByDuration, splitRuns } from '../track/timeSeries';
import type { Corner } from './types';

/** Long enough to average out a tack, a luff or a duck. */
const TWA_WINDOW_S = 40;
const SCAN_INTERVAL_S = 2;
const MIN_TWA_CHANGE_DEG = 30;
const PEAK_FRACTION = 0.8;
/** The heading of a slower boat is noise. */
const MIN_SPEED_KN = 0.5;
const BEATING_TWA_DEG = 50;
const RUNNING_TWA_DEG = 160;
const MIN_REACHING_TWA_DEG = 70;
const MAX_REACHING_TWA_DEG = 140;

/** An error in the wind direction would otherwise make a corner of every tack and gybe. */
function clampTwaDeg({ twaDeg, sogKn }: Sample): number | null {
  if (twaDeg === null || (sogKn ?? 0) < MIN_SPEED_KN) return null;
  return clampValue(Math.abs(twaDeg), BEATING_TWA_DEG, RUNNING_TWA_DEG);
}

/** Returns the mean |TWA| before and after `t`, or null if either is unknown. */
function measureMeanTwasDeg(samples: Sample[], t: number): [number, number] | null {
  const beforeDeg = calculateMean(sliceAround(samples, t, -TWA_WINDOW_S, 0), clampTwaDeg);
  const afterDeg = calculateMean(sliceAround(samples, t, 0, TWA_WINDOW_S), clampTwaDeg);
  return beforeDeg === null || afterDeg === null ? null : [beforeDeg, afterDeg];
}

function classifyChange(changeDeg: number): Corner['kind'] | null {
  if (Math.abs(changeDeg) < MIN_TWA_CHANGE_DEG) return null;
  return changeDeg > 0 ? 'bearAway' : 'headUp';
}

function detectTwaCorners(samples: Sample[]): Corner[] {
  const changes = splitByDuration(samples, SCAN_INTERVAL_S).map(([sample]) => {
    const [beforeDeg, afterDeg] = measureMeanTwasDeg(samples, sample.t) ?? [0, 0];
    const changeDeg = afterDeg - beforeDeg;
    return { sample, magnitudeDeg: Math.abs(changeDeg), kind: classifyChange(changeDeg) };
  });
  return splitRuns(changes, (previous, next) => previous.kind !== next.kind).flatMap((run) => {
    // A turn in two stages, as around a spacer mark, has a flat peak. Its middle is stable.
    const maxMagnitudeDeg = max(run.map(({ magnitudeDeg }) => magnitudeDeg));
    const peak = run.filter(({ magnitudeDeg }) => magnitudeDeg >= maxMagnitudeDeg * PEAK_FRACTION);
    const { sample, kind } = getMiddleItem(peak);
    return kind ? { ...sample, kind } : [];
  });
}

function detectSideChangeCorners(samples: Sample[], manoeuvres: Manoeuvre[]): Corner[] {
  return manoeuvres.flatMap(({ t }): Corner[] => {
    const state = findBoatState(samples, t);
    const isBetweenReaches = measureMeanTwasDeg(samples, t)?.every(
      (twaDeg) => twaDeg >= MIN_REACHING_TWA_DEG && twaDeg <= MAX_REACHING_TWA_DEG,
    );
    return state && isBetweenReaches ? [{ ...state, kind: 'sideChange' }] : [];
  });
}

/**
 * Returns one boat's corners in time order. The ends of its legs are not used, because a rounding
 * need not change the point of sail, and short legs are merged differently for each boat.
 */
export function detectCorners(samples: Sample[], manoeuvres: Manoeuvre[]): Corner[] {
  return detectTwaCorners(samples)
    .concat(detectSideChangeCorners(samples, manoeuvres))
    .sort((first, second) => first.t - second.t);
}
