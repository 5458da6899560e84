import { calculateBearingDeg, calculateDistanceAlongM, calculateDistanceM } from '../geometry';
import { MINUTE_MS } from '../math';
import type { Steps } from '../steps/runToCompletion';
import { findNearestByTime, getDurationMs } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { calculateUnderwayMs, type FoldedPoint } from './foldedTrack';
import {
  calculateReturnDistanceRatio,
  listRaceLegs,
  getMaxLengthM,
  isDirect,
} from './listRaceLegs';
import {
  detectGunT,
  listTrimmedSections,
  MAX_RETURN_DISTANCE_RATIO,
  MIN_RACING_SPEED_RATIO,
  MIN_SEQUENCE_DURATION_MS,
} from './trimSections';
import { BEATING_TWA_DEG, isBeat, isFastFirstLeg, isOnOneTack, type Section } from './sections';

// Races are detected in four stages:
// 1. `foldTrack` mirrors one tack onto the other, so that each leg is a straight line.
// 2. `listTrimmedSections` splits that track at its course changes, and trims the waiting from each section.
// 3. `listRaceLegs` collects the sections that follow a possible first leg without a pause.
// 4. `isCourse` accepts them as a race if they return to the start or to a mark.

const MIN_FIRST_LEG_DURATION_MS = MINUTE_MS;
const MIN_FIRST_LEG_LENGTH_M = 75;
/** Practice starts and the way back to a line are often shorter, so such a leg needs more evidence. */
const SHORT_LEG_DURATION_MS = 3 * MINUTE_MS;
const MAX_SHORT_LEG_IDLE_FRACTION = 0.2;
const BRIEF_RACE_DURATION_MS = 20 * MINUTE_MS;
/** A bad tack or a penalty turn stops a boat for less of a brief race. */
const MAX_BRIEF_RACE_STOPPED_FRACTION = 0.03;
const MAX_RACE_STOPPED_FRACTION = 1 / 3;
/** A fraction of the first leg. Two roundings of one buoy are no further apart. */
const MAX_SAME_MARK_DISTANCE_RATIO = 0.1;
/** With more legs that end at new positions, one of them passes an earlier position by chance. */
const MAX_NEW_MARK_COUNT = 5;
/** A leg that is closer to the wind was made under engine. */
const MIN_BEAT_TWA_DEG = 22;
/** Longer than the beats and runs of a warm-up. */
const LONG_LEG_DURATION_MS = 10 * MINUTE_MS;
const PRE_START_DURATION_MS = 4 * MINUTE_MS;
const MIN_PRE_START_SECTION_COUNT = 3;
/** Replaces `MAX_RETURN_DISTANCE_RATIO` for a boat whose track ends while it is on its way back. */
const MAX_UNFINISHED_RETURN_DISTANCE_RATIO = 0.5;
/** A fraction of the longest leg. A smaller first lap was sailed before the start. */
const MIN_FIRST_LAP_RATIO = 0.5;
/** A fraction of the day's longest race. A shorter one is a warm-up. */
const MIN_RACE_DURATION_RATIO = 0.3;

function isSubstantialLeg(section: Section): boolean {
  return (
    calculateUnderwayMs(section.start, section.end) >= MIN_FIRST_LEG_DURATION_MS &&
    section.lengthM >= MIN_FIRST_LEG_LENGTH_M &&
    section.twaDeg >= MIN_BEAT_TWA_DEG &&
    isDirect(section)
  );
}

/** Whether the boat neither arrived down a run nor was already on its way before `leg`. */
function hasWaitedBefore(leg: Section, points: FoldedPoint[]): boolean {
  // On a short course, a whole lap would fit into a longer time.
  const waitMs = Math.min(PRE_START_DURATION_MS, getDurationMs(leg));
  const earlier = findNearestByTime(points, leg.startT - waitMs) ?? leg.start;
  const bearingDeg = calculateBearingDeg(leg.start, leg.end);
  const calculateMadeGoodM = (from: FoldedPoint, to: FoldedPoint): number =>
    isBeat(leg) ? to.upwindM - from.upwindM : calculateDistanceAlongM(from, to, bearingDeg);
  const racingM = (calculateMadeGoodM(leg.start, leg.end) * waitMs) / getDurationMs(leg);
  return Math.abs(calculateMadeGoodM(earlier, leg.start)) < racingM * MIN_RACING_SPEED_RATIO;
}

/** Nearly every race starts with a beat, except distance races and those of fast boats. */
function isFirstLeg(sections: Section[], index: number, points: FoldedPoint[]): boolean {
  const leg = sections[index];
  if (!isSubstantialLeg(leg)) return false;
  const isLong = getDurationMs(leg) >= LONG_LEG_DURATION_MS;
  if (isBeat(leg)) return isLong || hasWaitedBefore(leg, points);
  const circlingStartT = sections[index - MIN_PRE_START_SECTION_COUNT]?.endT ?? -Infinity;
  const hasCircled = leg.startT - circlingStartT <= LONG_LEG_DURATION_MS;
  return ((isLong && hasCircled) || isFastFirstLeg(leg)) && hasWaitedBefore(leg, points);
}

function roundsFirstMarkTwice([first, ...laterLegs]: Section[]): boolean {
  const maxDistanceM = first.lengthM * MAX_SAME_MARK_DISTANCE_RATIO;
  return laterLegs.some(
    (leg) => isBeat(leg) && calculateDistanceM(leg.end, first.end) <= maxDistanceM,
  );
}

function calculateIdleFraction(from: FoldedPoint, to: FoldedPoint): number {
  return (to.idleMs - from.idleMs) / (to.t - from.t);
}

function isShortLeg({ start, end }: Section): boolean {
  return calculateUnderwayMs(start, end) < SHORT_LEG_DURATION_MS;
}

/** A short first leg is a practice start, unless the boat is fast or the leg ends at a real mark. */
function isPracticeStart(legs: Section[]): boolean {
  const [first] = legs;
  if (!isShortLeg(first)) return false;
  return (
    calculateIdleFraction(first.start, first.end) > MAX_SHORT_LEG_IDLE_FRACTION ||
    first.lengthM < getMaxLengthM(legs) * MIN_FIRST_LAP_RATIO ||
    !(isFastFirstLeg(first) || roundsFirstMarkTwice(legs))
  );
}

/** Whether `leg` is more than the higher of two reaches. A shift can put a whole beat on one tack. */
function isFullBeat(leg: Section): boolean {
  if (!isOnOneTack(leg)) return isBeat(leg);
  return leg.twaDeg <= BEATING_TWA_DEG && !isShortLeg(leg);
}

/**
 * Legs under `LONG_LEG_DURATION_MS` are training or free sailing if none is a full beat, or if the
 * boat stops. One stop is allowed in a long race, or one with a real mark.
 */
function isTraining(legs: Section[]): boolean {
  if (getDurationMs(legs[0]) >= LONG_LEG_DURATION_MS) return false;
  if (!legs.some(isFullBeat)) return true;
  const { start } = legs[0];
  const { end } = legs[legs.length - 1];
  const durationMs = end.t - start.t;
  const isBrief = durationMs < BRIEF_RACE_DURATION_MS && !roundsFirstMarkTwice(legs);
  const maxFraction = isBrief ? MAX_BRIEF_RACE_STOPPED_FRACTION : MAX_RACE_STOPPED_FRACTION;
  return end.stoppedMs - start.stoppedMs > durationMs * maxFraction;
}

/** A course returns to its start or to one of its marks. A passage or training does not. */
function isCourse(legs: Section[], trackEndT: number): boolean {
  if (getMaxLengthM(legs.slice(0, 2)) < getMaxLengthM(legs) * MIN_FIRST_LAP_RATIO) return false;
  if (isPracticeStart(legs) || isTraining(legs)) return false;
  const returningLegs = legs.filter(({ end }, index) => {
    const maxRatio =
      end.t === trackEndT ? MAX_UNFINISHED_RETURN_DISTANCE_RATIO : MAX_RETURN_DISTANCE_RATIO;
    return calculateReturnDistanceRatio(legs, index) <= maxRatio;
  });
  if (returningLegs.length !== 1) return returningLegs.length > 1;
  return returningLegs[0] === legs.at(-1) || legs.length - 1 <= MAX_NEW_MARK_COUNT;
}

/** Returns the time range of each race in a folded track, from the gun to the finish. */
export function* detectRaces(points: FoldedPoint[]): Steps<TimeRange[]> {
  const sections = yield* listTrimmedSections(points);
  const races: TimeRange[] = [];
  sections.forEach(({ startT }, index) => {
    const isInRace = startT < (races.at(-1)?.endT ?? -Infinity);
    if (isInRace || !isFirstLeg(sections, index, points)) return;
    const legs = listRaceLegs(sections, index, 'detected');
    if (isCourse(legs, points[points.length - 1].t)) {
      races.push({ startT: detectGunT(legs[0]), endT: legs[legs.length - 1].endT });
    }
  });
  return races;
}

/**
 * A warm-up is much shorter than a race, or continues into a race's starting sequence. A race that
 * the end of the track cuts short may have any duration.
 */
export function excludeWarmUps(
  detectedRaces: TimeRange[],
  recordedRaces: TimeRange[],
  trackEndT: number,
): TimeRange[] {
  const maxDurationMs = Math.max(...[...detectedRaces, ...recordedRaces].map(getDurationMs));
  return detectedRaces.filter((race) => {
    const isShort = getDurationMs(race) < maxDurationMs * MIN_RACE_DURATION_RATIO;
    const endsInSequence = recordedRaces.some(
      ({ startT }) => startT >= race.endT && startT - race.endT < MIN_SEQUENCE_DURATION_MS,
    );
    return race.endT === trackEndT || !(isShort || endsInSequence);
  });
}

/** `points` begins at a known gun. Returns null if the track shows no leg after it. */
export function* detectFinishT(points: FoldedPoint[]): Steps<number | null> {
  const sections = yield* listTrimmedSections(points);
  const firstIndex = sections.findIndex(isSubstantialLeg);
  if (firstIndex === -1) return null;
  return listRaceLegs(sections, firstIndex, 'recorded').at(-1)?.endT ?? null;
}
