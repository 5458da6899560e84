import { calculateDistanceM } from '../geometry';
import { findMinBy } from '../math';
import { runToCompletion, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { findNearestByTime, sliceAround, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { detectMarks } from './detectMarks';
import { measureRoundings } from './measureRounding';
import type { Mark, MarkCorrection } from './types';

/** A change of wind can move a detected mark by this much after the sailor has corrected it. */
export const MAX_CORRECTION_OFFSET_MS = 45_000;
/** Shorter than a lap, so that a placed mark is not timed at its next rounding. */
const PASSAGE_WINDOW_S = 120;

type MarkPassage = Omit<Mark, 'number' | 'rounding'>;

/** Times a placed mark at the boat's closest approach to it, or to the nearer side of a gate. */
function findPassage(samples: Sample[], { id, t, positions }: MarkCorrection): MarkPassage {
  const approaches = sliceAround(samples, t, -PASSAGE_WINDOW_S, PASSAGE_WINDOW_S).flatMap(
    (sample) =>
      positions.map((position) => ({
        t: sample.t,
        position,
        distanceM: calculateDistanceM(sample, position),
      })),
  );
  const closest =
    approaches.length > 0
      ? findMinBy(approaches, ({ distanceM }) => distanceM)
      : { t, position: positions[0] };
  return { ...closest.position, t: closest.t, positions, correctionId: id };
}

/** Returns the marks that the boat rounded in a race, in order. `samples` is the whole session. */
export function* resolveMarksInSteps(
  samples: Sample[],
  timeRange: TimeRange,
  allCorrections: MarkCorrection[] = [],
): Steps<Mark[]> {
  const raceSamples = sliceByTime(samples, timeRange);
  const corrections = allCorrections.filter(({ t }) => t > timeRange.startT && t < timeRange.endT);
  const detectedMarks = yield* detectMarks(raceSamples);
  const replacedMarks = corrections.flatMap(({ kind, t }) => {
    const mark = kind === 'added' ? null : findNearestByTime(detectedMarks, t);
    return mark && Math.abs(mark.t - t) <= MAX_CORRECTION_OFFSET_MS ? mark : [];
  });
  // A mark at the gun or the finish would leave a leg without samples.
  const innerSamples = raceSamples.slice(1, -1);
  const passages: MarkPassage[] = [
    ...detectedMarks
      .filter((mark) => !replacedMarks.includes(mark))
      .map(({ t, lat, lon }) => ({ t, lat, lon, positions: [{ lat, lon }], correctionId: null })),
    ...corrections
      .filter(({ kind, positions }) => kind !== 'removed' && positions.length > 0)
      .map((correction) => findPassage(innerSamples, correction)),
  ];
  const marks = passages
    .sort((first, second) => first.t - second.t)
    .map((mark, index) => ({ ...mark, number: index + 1 }));
  return yield* measureRoundings(samples, timeRange, marks);
}

export function resolveMarks(
  samples: Sample[],
  timeRange: TimeRange,
  corrections?: MarkCorrection[],
): Mark[] {
  return runToCompletion(resolveMarksInSteps(samples, timeRange, corrections));
}
