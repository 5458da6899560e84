import type { Sample } from '../track/sample';
import { calculateDistanceAlongM } from '../geometry';
import { interpolateValue } from '../math';
import { findBoatState } from '../replay/boatState';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { calculateLegAxis } from './legAxis';
import { mapPair, requireBoth } from './pairs';
import type { Checkpoint, Pair } from './types';

/** Returns the boat as `getRemainingM` last fell to 0, or null if it was always negative. */
function findCrossing(samples: Sample[], getRemainingM: (sample: Sample) => number): Sample | null {
  const index = samples.findLastIndex((sample) => getRemainingM(sample) >= 0);
  if (index === -1) return null;
  const before = samples[index];
  const after = samples.at(index + 1);
  if (!after) return before;
  const fraction = getRemainingM(before) / (getRemainingM(before) - getRemainingM(after));
  return findBoatState(samples, Math.round(interpolateValue(before.t, after.t, fraction)));
}

/** Returns the boats as they crossed the last line, square to the leg, that both reached. */
export function findFinish(
  tracks: Pair<Sample[]>,
  start: Checkpoint,
  lastLegs: Pair<TimeRange>,
): Checkpoint | null {
  const legTracks = mapPair(tracks, (samples, index) =>
    sliceByTime(samples, { startT: start[index].t, endT: lastLegs[index].endT }),
  );
  const ends = requireBoth(mapPair(legTracks, (samples) => samples.at(-1) ?? null));
  if (!ends) return null;
  const { bearingDeg } = calculateLegAxis(start, ends);
  const nearerEnd = ends[calculateDistanceAlongM(ends[0], ends[1], bearingDeg) > 0 ? 0 : 1];
  const getRemainingM = (sample: Sample): number =>
    calculateDistanceAlongM(sample, nearerEnd, bearingDeg);
  return requireBoth(mapPair(legTracks, (samples) => findCrossing(samples, getRemainingM)));
}
