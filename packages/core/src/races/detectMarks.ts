import {
  calculateBearingDeg,
  calculateDistanceAlongM,
  calculateDistanceM,
  calculateSeparationDeg,
  normalizeSignedDeg,
} from '../geometry';
import { hasDenseFixes } from '../manoeuvres/measureManoeuvre';
import { findMaxBy } from '../math';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { getTrackRange } from '../track/timeRanges';
import { findNearestByTime, getDurationMs, sliceAround } from '../track/timeSeries';
import type { TimedPosition } from '../track/types';
import { classifyPointOfSail } from '../wind/windAngles';
import { calculateUnderwayMs, foldTrack, type FoldedPoint } from './foldedTrack';
import {
  calculateTurnAngleDeg,
  isBeat,
  isOnOneTack,
  isReach,
  MAX_BROAD_REACH_TWA_DEG,
  MIN_TWA_CHANGE_DEG,
  sliceSection,
  splitIntoSections,
  type Section,
} from './sections';

/** A fraction of the race's duration. */
const MIN_LEG_FRACTION = 0.04;
/** A spacer leg after a windward mark turns the folded track up to this much later. */
const REFINEMENT_WINDOW_S = 55;
/** Below the beat's mean angle. Waves and shifts change the course by less. */
const MIN_BEAR_AWAY_DEG = 30;
/** A boat that runs this much deeper elsewhere in the race was not gybing downwind by choice. */
const MIN_RUN_DEPTH_DEG = 15;
/** The turn from a broad reach to a run on the other tack. A reach sailed in a curve turns less. */
const MIN_GYBE_TURN_DEG = 55;
/** Two roundings of one buoy. Gybes on a layline are further apart, as the wind moves it. */
const MAX_SAME_MARK_DISTANCE_M = 25;
/** Catamarans and skiffs beat wider than this, and gybe once a run, often at one position. */
const MAX_SLOW_BOAT_BEAT_TWA_DEG = 50;
const MIN_REACH_DURATION_MS = 60_000;
/** A fraction of the turn from a reach to the next leg. Boats sail high, and begin it early. */
const TURN_FRACTION_AT_MARK = 0.8;

/** A section of a race, with the point of its main turn. That is null for a beat. */
interface RaceSection extends Section {
  mainTurn: FoldedPoint | null;
}

/** Returns the point that lengthens the path over the ground most between the ends of `points`. */
function findFurthestPoint(points: FoldedPoint[]): FoldedPoint {
  const end = points[points.length - 1];
  return findMaxBy(
    points,
    (via) => calculateDistanceM(points[0], via) + calculateDistanceM(via, end),
  );
}

function createRaceSection(section: Section): RaceSection {
  return { ...section, mainTurn: isBeat(section) ? null : findFurthestPoint(section.points) };
}

/** Whether `section` was sailed on one tack, and higher than a run at `runTwaDeg`. */
function isStraightReach(section: Section, runTwaDeg: number): boolean {
  const maxTwaDeg = Math.min(runTwaDeg - MIN_RUN_DEPTH_DEG, MAX_BROAD_REACH_TWA_DEG);
  return section.twaDeg <= maxTwaDeg && isOnOneTack(section);
}

/** Returns the parts before and after the main turn of `section`, or none if it has no such turn. */
function splitAtMainTurn({ points, start, end, mainTurn: turn }: RaceSection): Section[] {
  if (!turn) return [];
  const shorterPartMs = Math.min(calculateUnderwayMs(start, turn), calculateUnderwayMs(turn, end));
  if (shorterPartMs < MIN_REACH_DURATION_MS) return [];
  if (calculateTurnAngleDeg(start, turn, end) < MIN_GYBE_TURN_DEG) return [];
  return [
    sliceSection(points, { startT: start.t, endT: turn.t }),
    sliceSection(points, { startT: turn.t, endT: end.t }),
  ];
}

/** Whether the boat gybed at `turn` on another lap too, and is not a type that does so by choice. */
function isRepeatedGybe(turn: TimedPosition, otherSections: RaceSection[]): boolean {
  const isFastBoat = otherSections
    .filter(isBeat)
    .every(({ twaDeg }) => twaDeg > MAX_SLOW_BOAT_BEAT_TWA_DEG);
  return (
    !isFastBoat &&
    otherSections.some(
      ({ mainTurn }) => mainTurn && calculateDistanceM(mainTurn, turn) <= MAX_SAME_MARK_DISTANCE_M,
    )
  );
}

/**
 * A tack or gybe at the end of a reach is a mark that the folded track does not show. A broad reach
 * differs from one side of a run only if the boat runs deeper elsewhere, or repeats the gybe.
 */
function splitAtSideChanges(section: RaceSection, raceSections: RaceSection[]): Section[] {
  const parts = splitAtMainTurn(section);
  if (parts.length === 0) return [section];
  const turn = parts[0].end;
  const otherSections = raceSections.filter(({ startT, endT }) => turn.t < startT || turn.t > endT);
  const runTwaDeg = isRepeatedGybe(turn, otherSections)
    ? 180
    : Math.max(...raceSections.map(({ twaDeg }) => twaDeg));
  if (!isReach(section) && !isStraightReach(parts[0], runTwaDeg)) return [section];
  return parts.flatMap((part) => splitAtSideChanges(createRaceSection(part), raceSections));
}

/** Returns the boat as it left close-hauled at the end of `beat`, or reached it at the start. */
function findBeatEnd(samples: Sample[], beat: Section, other: Section): TimedPosition {
  const isWindwardMark = beat.startT < other.startT;
  const boundary = isWindwardMark ? beat.end : beat.start;
  const thresholdDeg = Math.min((beat.twaDeg + other.twaDeg) / 2, beat.twaDeg + MIN_BEAR_AWAY_DEG);
  const isOnNextLeg = ({ cogDeg, twdDeg }: Sample): boolean =>
    calculateSeparationDeg(cogDeg ?? 0, twdDeg ?? 0) > thresholdDeg === isWindwardMark;
  const crossings = sliceAround(
    samples,
    boundary.t,
    -REFINEMENT_WINDOW_S,
    REFINEMENT_WINDOW_S,
  ).filter(
    (sample, index, nearby) => index > 0 && isOnNextLeg(sample) && !isOnNextLeg(nearby[index - 1]),
  );
  const crossing = findNearestByTime(crossings, boundary.t);
  return crossing && hasDenseFixes([crossing]) ? crossing : boundary;
}

/** Returns the turn from the direction of `before` to that of `after`, positive clockwise. */
function calculateSignedTurnDeg(before: Section, after: Section): number {
  return normalizeSignedDeg(
    calculateBearingDeg(after.start, after.end) - calculateBearingDeg(before.start, before.end),
  );
}

/** Returns the boat as it finally bore away from `reach` to the angle of the deeper leg `next`. */
function findReachEnd(reach: Section, next: Section): TimedPosition {
  const reachDeg = calculateBearingDeg(reach.start, reach.end);
  const turnSign = Math.sign(calculateSignedTurnDeg(reach, next));
  const turnDeg = (next.twaDeg - reach.twaDeg) * TURN_FRACTION_AT_MARK;
  const outwardDeg = reachDeg + turnSign * (turnDeg - 90);
  return findMaxBy([...reach.points, ...next.points], (point) =>
    calculateDistanceAlongM(reach.start, point, outwardDeg),
  );
}

function findMarkPosition(samples: Sample[], before: Section, after: Section): TimedPosition {
  if (isBeat(before)) return findBeatEnd(samples, before, after);
  if (isBeat(after)) return findBeatEnd(samples, after, before);
  if (after.twaDeg - before.twaDeg < MIN_TWA_CHANGE_DEG) return before.end;
  return findReachEnd(before, after);
}

/**
 * Whether `legs[index]` is one gybe of a run, which a wind shift made higher than the others. A
 * course turns the same way at consecutive marks, and a boat that gybes downwind turns back.
 */
function isMiddleOfRun(legs: Section[], index: number): boolean {
  if (index === 0 || index === legs.length - 1) return false;
  const [before, leg, after] = legs.slice(index - 1, index + 2);
  if ([before, leg, after].some(({ twaDeg }) => classifyPointOfSail(twaDeg) !== 'downwind'))
    return false;
  const turnsDeg = [calculateSignedTurnDeg(before, leg), calculateSignedTurnDeg(leg, after)];
  return Math.min(...turnsDeg) <= -MIN_GYBE_TURN_DEG && Math.max(...turnsDeg) >= MIN_GYBE_TURN_DEG;
}

/** Returns where the direction made good changed in the samples of one race. */
export function* detectMarks(raceSamples: Sample[]): Steps<TimedPosition[]> {
  if (raceSamples.length === 0) return [];
  const shortestLegMs = getDurationMs(getTrackRange(raceSamples)) * MIN_LEG_FRACTION;
  const sections = yield* splitIntoSections(foldTrack(raceSamples), shortestLegMs);
  const raceSections = yield* mapInSteps(sections, createRaceSection);
  const legs = raceSections.flatMap((section) => splitAtSideChanges(section, raceSections));
  yield;
  return legs.slice(1).flatMap((leg, index) => {
    const isGybe = isMiddleOfRun(legs, index) || isMiddleOfRun(legs, index + 1);
    return isGybe ? [] : findMarkPosition(raceSamples, legs[index], leg);
  });
}
