import { median, sum } from 'simple-statistics';

import type { Sample, SessionAnalysis } from '../analysis/types';
import { METRES_PER_SECOND_PER_KN } from '../geometry';
import type { Leg } from '../legs/types';
import type { Manoeuvre } from '../manoeuvres/types';
import { calculateMean, calculateMeanHeadingDeg } from '../track/means';
import { sliceAround, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { isTackingAngle } from '../wind/turns';
import type { TackSide } from '../wind/types';
import { findMaxBy } from './statistics';
import type { FindingLink } from './types';

// The upwind checks compare the boat's courses with each other and never with TWD, so an error in
// the entered wind direction cannot produce a finding.

/** A shorter upwind leg is usually pre-start manoeuvring. */
const MIN_BEAT_DURATION_MS = 180_000;
const COURSE_WINDOW_S = 30;
const MIN_COURSE_DURATION_S = 15;

/** Mean values over a period of steady sailing. */
export interface Course {
  headingDeg: number;
  speedKn: number;
  distanceM: number;
}

/** The steady sailing between two tacks, or between a tack and one end of the beat. */
export interface Board {
  side: TackSide;
  samples: Sample[];
}

/** A tack with the steady sailing just before and after it. */
export interface MeasuredTack extends Manoeuvre {
  entry: Course;
  exit: Course;
}

/** The last tack and board are kept apart, because the mark dictates their course. */
export interface Beat {
  legIndex: number;
  tacks: MeasuredTack[];
  boards: Board[];
  /** The boat tacked at least once, and the next leg follows without a gap. */
  endsAtMark: boolean;
  /** Null if the last tack is too close to another turn to be measured. */
  approach: { tack: MeasuredTack; course: Course } | null;
}

function measureCourse(samples: Sample[]): Course | null {
  const headingDeg = calculateMeanHeadingDeg(samples);
  const speedKn = calculateMean(samples, ({ sogKn }) => sogKn);
  const durationS = sum(samples.map((sample) => sample.durationS));
  if (headingDeg === null || speedKn === null || durationS < MIN_COURSE_DURATION_S) return null;
  return { headingDeg, speedKn, distanceM: speedKn * METRES_PER_SECOND_PER_KN * durationS };
}

function measureTack(tack: Manoeuvre, before: Sample[], after: Sample[]): MeasuredTack | null {
  if (before.length === 0 || after.length === 0 || !isTackingAngle(tack.turnAngleDeg)) return null;
  const entry = measureCourse(
    sliceAround(before, before[before.length - 1].t, -COURSE_WINDOW_S, 0),
  );
  const exit = measureCourse(sliceAround(after, after[0].t, 0, COURSE_WINDOW_S));
  return entry && exit && { ...tack, entry, exit };
}

function measureBeat({ samples, report }: SessionAnalysis, leg: Leg, range: TimeRange): Beat {
  const tacks = sliceByTime(report.manoeuvres, range).filter(({ type }) => type === 'tack');
  // `tacks[index]` is between `runs[index]` and `runs[index + 1]`.
  const runs = [range.startT, ...tacks.map(({ t }) => t)].map((startT, index) =>
    sliceByTime(samples, { startT, endT: tacks[index]?.t ?? range.endT }).filter(
      ({ isSteady }) => isSteady,
    ),
  );
  const measuredTacks = tacks.map((tack, index) => measureTack(tack, runs[index], runs[index + 1]));
  const lastTack = measuredTacks.at(-1);
  const lastCourse = measureCourse(runs[tacks.length]);
  return {
    legIndex: leg.index,
    tacks: measuredTacks.slice(0, -1).filter((tack) => tack !== null),
    boards: tacks.map(({ fromSide }, index) => ({ side: fromSide, samples: runs[index] })),
    endsAtMark: tacks.length > 0 && report.legs[leg.index + 1]?.startT === range.endT,
    approach: lastTack && lastCourse ? { tack: lastTack, course: lastCourse } : null,
  };
}

/** Measures the part of each upwind leg that is inside `timeRange`. */
export function measureBeats(analysis: SessionAnalysis, timeRange: TimeRange): Beat[] {
  return analysis.report.legs.flatMap((leg) => {
    const startT = Math.max(leg.startT, timeRange.startT);
    const endT = Math.min(leg.endT, timeRange.endT);
    const isBeat = leg.type === 'upwind' && endT - startT >= MIN_BEAT_DURATION_MS;
    return isBeat ? measureBeat(analysis, leg, { startT, endT }) : [];
  });
}

/** Returns half of the median tacking angle. `tacks` must not be empty. */
export function calculateCloseHauledTwaDeg(tacks: MeasuredTack[]): number {
  return median(tacks.map(({ turnAngleDeg }) => turnAngleDeg)) / 2;
}

export function calculateBoardDistanceM(boards: Board[]): number {
  let distanceM = 0;
  for (const { samples } of boards) {
    for (const { sogKn, durationS } of samples) {
      distanceM += (sogKn ?? 0) * METRES_PER_SECOND_PER_KN * durationS;
    }
  }
  return distanceM;
}

/** Links to the beat whose tacks have the greatest total of `getSeverity`. */
export function linkWorstBeat(
  beats: Beat[],
  getSeverity: (tack: MeasuredTack) => number,
): FindingLink {
  const { legIndex } = findMaxBy(beats, ({ tacks }) => sum(tacks.map(getSeverity)));
  return { target: 'leg', legIndex };
}
