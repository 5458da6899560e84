import { max } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import type { Manoeuvre } from '../manoeuvres/types';
import { findBoatState } from '../replay/boatState';
import { calculateMean } from '../track/means';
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
function clampWindAngleDeg({ twaDeg, sogKn }: Sample): number | null {
  if (twaDeg === null || (sogKn ?? 0) < MIN_SPEED_KN) return null;
  return Math.min(Math.max(Math.abs(twaDeg), BEATING_TWA_DEG), RUNNING_TWA_DEG);
}

/** Returns the mean |TWA| before and after `t`, or null if either is unknown. */
function measureWindAngles(samples: Sample[], t: number): [number, number] | null {
  const beforeDeg = calculateMean(sliceAround(samples, t, -TWA_WINDOW_S, 0), clampWindAngleDeg);
  const afterDeg = calculateMean(sliceAround(samples, t, 0, TWA_WINDOW_S), clampWindAngleDeg);
  return beforeDeg === null || afterDeg === null ? null : [beforeDeg, afterDeg];
}

function classifyChange(changeDeg: number): Corner['kind'] | null {
  if (Math.abs(changeDeg) < MIN_TWA_CHANGE_DEG) return null;
  return changeDeg > 0 ? 'bearAway' : 'headUp';
}

function detectAngleChanges(samples: Sample[]): Corner[] {
  const changes = splitByDuration(samples, SCAN_INTERVAL_S).map(([sample]) => {
    const [beforeDeg, afterDeg] = measureWindAngles(samples, sample.t) ?? [0, 0];
    const changeDeg = afterDeg - beforeDeg;
    return { sample, sizeDeg: Math.abs(changeDeg), kind: classifyChange(changeDeg) };
  });
  return splitRuns(changes, (previous, next) => previous.kind !== next.kind).flatMap((run) => {
    // A turn in two stages, as around a spacer mark, has a flat peak. Its middle is stable.
    const maxSizeDeg = max(run.map(({ sizeDeg }) => sizeDeg));
    const peak = run.filter(({ sizeDeg }) => sizeDeg >= maxSizeDeg * PEAK_FRACTION);
    const { sample, kind } = peak[Math.floor(peak.length / 2)];
    return kind ? { ...sample, kind } : [];
  });
}

function detectSideChanges(samples: Sample[], manoeuvres: Manoeuvre[]): Corner[] {
  return manoeuvres.flatMap(({ t }): Corner[] => {
    const state = findBoatState(samples, t);
    const isBetweenReaches = measureWindAngles(samples, t)?.every(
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
  return detectAngleChanges(samples)
    .concat(detectSideChanges(samples, manoeuvres))
    .sort((first, second) => first.t - second.t);
}
