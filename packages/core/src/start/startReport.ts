import type { Sample } from '../track/sample';
import { calculateDistanceM } from '../geometry';
import { calculateMean, interpolateValue } from '../math';
import {
  findNearestByTime,
  findTimeInterval,
  sliceAround,
  splitSegments,
} from '../track/timeSeries';
import {
  calculateAdvantageM,
  calculateBowPosition,
  calculateLineBias,
  calculateLineOffset,
} from './line';
import type {
  ApproachPoint,
  LineOffset,
  LineReport,
  OrientedLine,
  StartLine,
  StartReport,
} from './types';

/** A crossing further than this from the gun is not part of the start. */
const MAX_CROSSING_OFFSET_S = 180;
const SETTLED_START_OFFSET_S = 30;
const SETTLED_END_OFFSET_S = 90;
const APPROACH_WINDOW_S = [-60, 20] as const;

interface TimedOffset extends LineOffset {
  t: number;
}

interface StartInput {
  gunT: number;
  line: StartLine | null;
  /** The whole session, since the report reads samples from before the gun. */
  samples: Sample[];
  /** From the receiver forward to the bow. Defaults to 0. */
  bowOffsetM?: number;
}

/** Measures from the bow, as the timer does before the gun. */
export function calculateBowLineOffset(
  line: OrientedLine,
  sample: Sample,
  bowOffsetM: number,
): LineOffset {
  const hasCompassHeading = sample.headingDeg !== sample.cogDeg;
  const bow = calculateBowPosition(sample, { ...sample, hasCompassHeading, bowOffsetM });
  return calculateLineOffset(line, bow);
}

function interpolateOffset(from: TimedOffset, to: TimedOffset, fraction: number): TimedOffset {
  return {
    t: interpolateValue(from.t, to.t, fraction),
    distanceM: interpolateValue(from.distanceM, to.distanceM, fraction),
    fractionFromPin: interpolateValue(from.fractionFromPin, to.fractionFromPin, fraction),
  };
}

/** `t` must be within the time range of `offsets`. */
function calculateOffsetAt(offsets: TimedOffset[], t: number): TimedOffset {
  const { from, to, fraction } = findTimeInterval(offsets, t);
  return to.t === t ? to : interpolateOffset(from, to, fraction);
}

/** Returns each crossing from the pre-start side to the course side. */
function listCrossings(offsets: TimedOffset[]): TimedOffset[] {
  return offsets.slice(1).flatMap((to, index) => {
    const from = offsets[index];
    if (from.distanceM < 0 || to.distanceM >= 0) return [];
    return interpolateOffset(from, to, from.distanceM / (from.distanceM - to.distanceM));
  });
}

function createLineReport(
  line: OrientedLine,
  gunT: number,
  segment: Sample[],
  bowOffsetM: number,
): LineReport {
  const offsets = segment.map((sample) => ({
    t: sample.t,
    ...calculateBowLineOffset(line, sample, bowOffsetM),
  }));
  const gunOffset = calculateOffsetAt(offsets, gunT);
  const crossings = listCrossings(offsets);
  const crossing =
    gunOffset.distanceM < 0
      ? crossings.findLast(({ t }) => t <= gunT)
      : crossings.find(({ t }) => t >= gunT);
  return {
    bias: calculateLineBias(line),
    advantageM: calculateAdvantageM(line),
    lengthM: calculateDistanceM(line.pin, line.boatEnd),
    twdDeg: line.twdDeg,
    distanceM: gunOffset.distanceM,
    lateS: crossing ? (crossing.t - gunT) / 1000 : null,
    fractionFromPin: (crossing ?? gunOffset).fractionFromPin,
  };
}

function createApproachPoint(
  sample: Sample,
  line: OrientedLine | null,
  bowOffsetM: number,
): ApproachPoint {
  const { t, lat, lon, segmentIndex, isSailing, sogKn, pctPolar, headingDeg } = sample;
  const distanceM = line && calculateBowLineOffset(line, sample, bowOffsetM).distanceM;
  return { t, lat, lon, segmentIndex, isSailing, sogKn, pctPolar, headingDeg, distanceM };
}

/** Returns null when `gunT` is outside the track or inside a gap. */
export function createStartReport({
  gunT,
  line,
  samples,
  bowOffsetM = 0,
}: StartInput): StartReport | null {
  const nearbySamples = sliceAround(samples, gunT, -MAX_CROSSING_OFFSET_S, MAX_CROSSING_OFFSET_S);
  const segment =
    splitSegments(nearbySamples).find((run) => run[0].t <= gunT && gunT <= run[run.length - 1].t) ??
    [];
  const gunSample = findNearestByTime(segment, gunT);
  if (!gunSample) return null;

  const { sogKn, twdDeg, twsKn } = gunSample;
  const orientedLine = line && twdDeg !== null ? { ...line, twdDeg } : null;
  const settledSamples = sliceAround(segment, gunT, SETTLED_START_OFFSET_S, SETTLED_END_OFFSET_S);
  return {
    wind: twdDeg === null ? null : { twdDeg, twsKn },
    approach: sliceAround(segment, gunT, ...APPROACH_WINDOW_S).map((sample) =>
      createApproachPoint(sample, orientedLine, bowOffsetM),
    ),
    sogKn,
    settledSogKn: calculateMean(settledSamples, (sample) => sample.sogKn),
    line: orientedLine && createLineReport(orientedLine, gunT, segment, bowOffsetM),
    bowOffsetM,
  };
}
