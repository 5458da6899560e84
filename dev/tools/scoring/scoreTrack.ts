import {
  analyzeSession,
  calculateCircularMeanDeg,
  calculateSeparationDeg,
  sliceAround,
  type Manoeuvre,
  type ManoeuvreType,
  type TrackPoint,
  type WindShift,
} from '@luffline/core';
import { z } from 'zod';

const MATCH_TOLERANCE_MS = 20_000;

export const truthSchema = z.object({
  /** The mean of the minute that is centred on `t`. */
  wind: z.array(z.object({ t: z.number(), twdDeg: z.number() })).min(1),
  manoeuvres: z.array(z.object({ t: z.number(), type: z.enum(['tack', 'gybe']) })),
});

type Truth = z.infer<typeof truthSchema>;
type ManoeuvreEvent = Pick<Manoeuvre, 't' | 'type'>;

export interface TrackScore {
  expectedCounts: Record<ManoeuvreType, number>;
  matchedCounts: Record<ManoeuvreType, number>;
  falsePositiveCount: number;
  /** Null if the analysis offered no estimate. */
  twdErrorDeg: number | null;
  /** For each minute that the shift timeline covers: its error, and that of a constant wind. */
  shiftErrors: { timelineDeg: number; constantDeg: number }[];
}

/** Returns the `expected` events that match a `detected` event one to one, closest pairs first. */
function matchManoeuvres(expected: ManoeuvreEvent[], detected: ManoeuvreEvent[]): ManoeuvreEvent[] {
  const pairs = expected
    .flatMap((truth) =>
      detected.map((detection) => ({ truth, detection, errorMs: Math.abs(truth.t - detection.t) })),
    )
    .filter(
      ({ truth, detection, errorMs }) =>
        truth.type === detection.type && errorMs <= MATCH_TOLERANCE_MS,
    )
    .sort((first, second) => first.errorMs - second.errorMs);
  const matched = new Set<ManoeuvreEvent>();
  for (const { truth, detection } of pairs) {
    if (!matched.has(truth) && !matched.has(detection)) matched.add(truth).add(detection);
  }
  return expected.filter((truth) => matched.has(truth));
}

function countByType(events: ManoeuvreEvent[]): Record<ManoeuvreType, number> {
  const tack = events.filter(({ type }) => type === 'tack').length;
  return { tack, gybe: events.length - tack };
}

function calculateShiftErrors(
  timeline: WindShift[],
  truth: Truth,
  meanTwdDeg: number,
): TrackScore['shiftErrors'] {
  return truth.wind.flatMap(({ t, twdDeg }) => {
    const minute = sliceAround(timeline, t, -30, 30);
    const estimateDeg = calculateCircularMeanDeg(minute.flatMap((shift) => shift.twdDeg ?? []));
    if (estimateDeg === null) return [];
    return [
      {
        timelineDeg: calculateSeparationDeg(estimateDeg, twdDeg),
        constantDeg: calculateSeparationDeg(meanTwdDeg, twdDeg),
      },
    ];
  });
}

/** Analyses the track with the true mean wind direction plus `twdOffsetDeg`. */
export function scoreTrack(
  trackPoints: TrackPoint[],
  truth: Truth,
  twdOffsetDeg: number,
): TrackScore {
  const meanTwdDeg = calculateCircularMeanDeg(truth.wind.map(({ twdDeg }) => twdDeg)) ?? 0;
  const { manoeuvres, estimatedTwdDeg, shifts } = analyzeSession({
    trackPoints,
    windRecords: [{ t: 0, twdDeg: meanTwdDeg + twdOffsetDeg, twsKn: null, source: 'manual' }],
    polar: null,
  }).report;
  const matched = matchManoeuvres(truth.manoeuvres, manoeuvres);
  return {
    expectedCounts: countByType(truth.manoeuvres),
    matchedCounts: countByType(matched),
    falsePositiveCount: manoeuvres.length - matched.length,
    twdErrorDeg:
      estimatedTwdDeg === null ? null : calculateSeparationDeg(estimatedTwdDeg, meanTwdDeg),
    shiftErrors: calculateShiftErrors(shifts?.timeline ?? [], truth, meanTwdDeg),
  };
}
