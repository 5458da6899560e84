import { classifyLegs } from '../legs/classifyLegs';
import type { Sample } from '../track/sample';
import { findNearestByTime, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import type { Mark, MarkCorrection } from './types';

/** Returns the marks that the boat rounded in a race, in order. `samples` is the whole session. */
export function resolveMarks(
  samples: Sample[],
  timeRange: TimeRange,
  corrections: MarkCorrection[] = [],
): Mark[] {
  const detectedMarks = classifyLegs([sliceByTime(samples, timeRange)])
    .slice(0, -1)
    .flatMap(({ endT }) => findNearestByTime(samples, endT) ?? [])
    .filter(({ t }) => !corrections.some((other) => other.kind !== 'added' && other.t === t))
    .map(({ t, lat, lon }) => ({ t, positions: [{ lat, lon }], correctionId: null }));
  const placedMarks = corrections
    .filter(({ kind, t }) => kind !== 'removed' && t > timeRange.startT && t < timeRange.endT)
    .map(({ id, t, positions }) => ({ t, positions, correctionId: id }));
  return [...detectedMarks, ...placedMarks]
    .sort((first, second) => first.t - second.t)
    .map((mark, index) => ({ ...mark, ...mark.positions[0], number: index + 1, rounding: null }));
}
