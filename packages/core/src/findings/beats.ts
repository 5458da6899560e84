import { median, sum } from 'simple-statistics';

import type { Sample, SessionAnalysis } from '../analysis/types';
import { calculateSeparationDeg, METRES_PER_SECOND_PER_KN } from '../geometry';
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
const MAX_STRAIGHT_DEVIATION_DEG = 25;

/** Mean values over a period of steady sailing. */
export interface Course {
  headingDeg: number;
  speedKn: number;
  durationS: number;
}

/** The steady sailing on one side, up to a tack. */
export interface Board {
  side: TackSide;
  samples: Sample[];
}

/** A tack with the steady sailing just before and after it. */
export interface MeasuredTack extends Manoeuvre {
  entry: Course;
  exit: Course;
}

/** `tacks` and `boards` leave out the approach, because the mark dictates its course. */
export interface Beat {
  legIndex: number;
  tacks: MeasuredTack[];
  boards: Board[];
  /** The boat tacked at least once, and the next leg follows without a gap. */
  endsAtMark: boolean;
  /** The last tack and the course from it to the mark. Null if either cannot be measured. */
  approach: { tack: MeasuredTack; course: Course } | null;
}

function measureCourse(samples: Sample[]): Course | null {
  const headingDeg = calculateMeanHeadingDeg(samples);
  const speedKn = calculateMean(samples, ({ sogKn }) => sogKn);
  const durationS = sum(samples.map((sample) => sample.durationS));
  if (headingDeg === null || speedKn === null || durationS < MIN_COURSE_DURATION_S) return null;
  return { headingDeg, speedKn, durationS };
}

function measureTack(tack: Manoeuvre, before: Sample[], after: Sample[]): MeasuredTack | null {
  if (before.length === 0 || after.length === 0 || !isTackingAngle(tack.turnAngleDeg)) return null;
  const entry = measureCourse(
    sliceAround(before, before[before.length - 1].t, -COURSE_WINDOW_S, 0),
  );
  const exit = measureCourse(sliceAround(after, after[0].t, 0, COURSE_WINDOW_S));
  return entry && exit && { ...tack, entry, exit };
}

function selectSteadySamples(samples: Sample[], startT: number, endT: number): Sample[] {
  return sliceByTime(samples, { startT, endT }).filter(({ isSteady }) => isSteady);
}

/** Returns the first of `samples`, up to where the boat turns away from its initial heading. */
function selectStraightCourse(samples: Sample[]): Sample[] {
  const initialHeadingDeg = samples.at(0)?.smoothedHeadingDeg ?? null;
  if (initialHeadingDeg === null) return [];
  const turnIndex = samples.findIndex(
    ({ smoothedHeadingDeg }) =>
      smoothedHeadingDeg === null ||
      calculateSeparationDeg(smoothedHeadingDeg, initialHeadingDeg) > MAX_STRAIGHT_DEVIATION_DEG,
  );
  return turnIndex === -1 ? samples : samples.slice(0, turnIndex);
}

function measureBeat({ samples, report }: SessionAnalysis, leg: Leg, range: TimeRange): Beat {
  const tacks = sliceByTime(report.manoeuvres, range).filter(({ type }) => type === 'tack');
  // `tacks[index]` ends `boards[index]`.
  const boards = tacks.map(({ t, fromSide }, index) => ({
    side: fromSide,
    samples: selectSteadySamples(samples, tacks[index - 1]?.t ?? range.startT, t),
  }));
  const measuredTacks = tacks
    .slice(0, -1)
    .flatMap(
      (tack, index) => measureTack(tack, boards[index].samples, boards[index + 1].samples) ?? [],
    );
  const beat = { legIndex: leg.index, tacks: measuredTacks, boards };

  const lastTack = tacks.at(-1);
  const nextLeg = report.legs.at(leg.index + 1);
  if (!lastTack || nextLeg?.startT !== range.endT) {
    return { ...beat, endsAtMark: false, approach: null };
  }

  // A low approach can continue into the next leg, because it is classified as a reach.
  const approachSamples = selectStraightCourse(
    selectSteadySamples(samples, lastTack.t, nextLeg.endT),
  );
  const tack = measureTack(lastTack, boards[boards.length - 1].samples, approachSamples);
  const course = measureCourse(approachSamples);
  return { ...beat, endsAtMark: true, approach: tack && course && { tack, course } };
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
