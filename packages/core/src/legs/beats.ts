import { calculateSeparationDeg } from '../geometry';
import { measureTack, type MeasuredTack } from '../manoeuvres/measureTack';
import type { Manoeuvre } from '../manoeuvres/types';
import { MINUTE_MS } from '../math';
import { measureCourse, selectSteadySamples, type Course } from '../track/course';
import type { Sample } from '../track/sample';
import { getDurationMs, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { isTackingAngle } from '../wind/turns';
import type { TackSide } from '../wind/types';
import { findLeg } from './createLegs';
import type { Leg } from './types';

// A beat's courses are compared with each other and never with TWD, so these measurements do not
// depend on the accuracy of the entered wind direction.

/** A shorter upwind leg is usually pre-start manoeuvring. */
const MIN_BEAT_DURATION_MS = 180_000;
const MIN_APPROACH_DURATION_MS = 20_000;
const MAX_STRAIGHT_DEVIATION_DEG = 25;
/** A shift during a tack changes its angle by several degrees, so one tack is not enough. */
const MIN_REFERENCE_TACK_COUNT = 3;
/** A tack further from the beat may be in a different wind speed, which changes its angle. */
const REFERENCE_MARGIN_MS = 30 * MINUTE_MS;

/** The steady sailing on one side, up to a tack. */
export interface Board {
  side: TackSide;
  /** The time of the tack. */
  endT: number;
  samples: Sample[];
}

/** A beat's last tack, and the straight course from it to `end`. */
interface Approach {
  tack: MeasuredTack;
  course: Course;
  end: Sample;
  /** The speed on `course`, as a multiple of the speed before `tack`. */
  speedRatio: number;
}

/** `tacks` and `boards` exclude the approach, because the mark dictates its course. */
export interface Beat extends TimeRange {
  legIndex: number;
  tacks: MeasuredTack[];
  boards: Board[];
  /** The boat tacked at least once, and the next leg follows without a gap. */
  endsAtMark: boolean;
  approach: Approach | null;
  /** The tacks in and near the beat, which give its usual tacking angle. Empty if too few. */
  referenceTacks: MeasuredTack[];
}

export interface BeatInput {
  samples: Sample[];
  legs: Leg[];
  manoeuvres: Manoeuvre[];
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

function measureApproach(lastTack: Manoeuvre, before: Sample[], after: Sample[]): Approach | null {
  const samples = selectStraightCourse(after);
  const tack = measureTack(lastTack, before, samples);
  const course = measureCourse(samples);
  if (!tack || !course) return null;
  const speedRatio = course.speedKn / tack.entry.speedKn;
  return { tack, course, end: samples[samples.length - 1], speedRatio };
}

/**
 * Excludes a tack around the mark itself, so that the last one begins the approach. Outside a race
 * a leg also ends at a tack onto a low approach, which turns less than a rounding.
 */
export function listBeatTacks(manoeuvres: Manoeuvre[], leg: Leg): Manoeuvre[] {
  const isRounding = ({ t, turnAngleDeg }: Manoeuvre): boolean =>
    leg.endT - t < MIN_APPROACH_DURATION_MS &&
    (leg.raceNumber !== null || !isTackingAngle(turnAngleDeg));
  return sliceByTime(manoeuvres, leg).filter((turn) => turn.type === 'tack' && !isRounding(turn));
}

function measureBeat(
  { samples, legs, manoeuvres }: BeatInput,
  leg: Leg,
): Omit<Beat, 'referenceTacks'> {
  const { index: legIndex, startT, endT } = leg;
  const tacks = listBeatTacks(manoeuvres, leg);
  // `tacks[index]` ends `boards[index]`.
  const boards = tacks.map(({ t, fromSide }, index) => ({
    side: fromSide,
    endT: t,
    samples: selectSteadySamples(samples, tacks[index - 1]?.t ?? startT, t),
  }));
  const measuredTacks = tacks
    .slice(0, -1)
    .flatMap(
      (tack, index) => measureTack(tack, boards[index].samples, boards[index + 1].samples) ?? [],
    );
  const beat = { startT, endT, legIndex, tacks: measuredTacks, boards };
  const lastTack = tacks.at(-1);
  if (!lastTack) return { ...beat, endsAtMark: false, approach: null };

  const nextLeg = findLeg(legs, legIndex + 1);
  const endsAtMark = nextLeg?.startT === endT;
  // A low approach can continue into the next leg, because it is classified as a reach.
  const after = selectSteadySamples(samples, lastTack.t, endsAtMark ? nextLeg.endT : endT);
  const approach = measureApproach(lastTack, boards[boards.length - 1].samples, after);
  return { ...beat, endsAtMark, approach };
}

export function measureBeats(input: BeatInput): Beat[] {
  const beats = input.legs
    .filter((leg) => leg.type === 'upwind' && getDurationMs(leg) >= MIN_BEAT_DURATION_MS)
    .map((leg) => measureBeat(input, leg));
  const allTacks = beats.flatMap(({ tacks }) => tacks);
  return beats.map((beat) => {
    const tacks = sliceByTime(allTacks, {
      startT: beat.startT - REFERENCE_MARGIN_MS,
      endT: beat.endT + REFERENCE_MARGIN_MS,
    });
    return { ...beat, referenceTacks: tacks.length >= MIN_REFERENCE_TACK_COUNT ? tacks : [] };
  });
}
