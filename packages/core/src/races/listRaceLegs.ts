import { calculateDistanceM } from '../geometry';
import { findMaxBy, findMinBy, MINUTE_MS } from '../math';
import { getDurationMs } from '../track/timeSeries';
import { calculateUnderwayMs } from './foldedTrack';
import {
  MAX_RETURN_DISTANCE_RATIO,
  MIN_RACING_SPEED_RATIO,
  MIN_SEQUENCE_DURATION_MS,
} from './trimSections';
import { calculateSpeedMPerMs, isBeat, isReach, sliceSection, type Section } from './sections';
import type { RaceSource } from './types';

/** A fraction of the longest leg so far. A shorter section is an incident, a spacer leg or waiting. */
const MIN_LEG_LENGTH_RATIO = 0.25;
/** The limits for a short leg between long reaches, as fractions of the longest and slowest legs. */
const MIN_SHORT_LEG_LENGTH_RATIO = 0.15;
const MIN_SHORT_LEG_SPEED_RATIO = 0.75;
/** `lengthM / sailedM`. A beat gives about 0.7, and reaching to and fro nearly 0. */
const MIN_DIRECTNESS = 0.4;
/** A fraction of the longest leg's duration, so that a longer course allows a longer pause. */
const MAX_PAUSE_RATIO = 0.3;
/** On any course, a pause this long can hold a start. */
const STANDARD_SEQUENCE_DURATION_MS = 5 * MINUTE_MS;
/** A longer lull or gap between two legs may hide a starting sequence. */
const MAX_LULL_MS = 150_000;
/** A longer pause before the last leg was the finish. */
const MAX_LAST_PAUSE_MS = MINUTE_MS;
const MAX_LAST_PAUSE_RATIO = 0.15;
/** Longer legs do not put the start, the gate and the finish any further apart. */
const MAX_RETURN_SCALE_M = 2500;
/** More than any lap has. It keeps the search for a return linear in the number of legs. */
const MAX_LAP_LEG_COUNT = 20;
/** A fraction of the longest leg. A trapezoid's two loops are two thirds of a leg apart. */
const MAX_NEW_MARK_DISTANCE_RATIO = 0.75;
/** A boat that is still racing reaches faster than it beats or runs. */
const MIN_REACH_SPEED_RATIO = 1.05;
const MIN_FINISHING_REACH_DURATION_MS = 50_000;
/** A short reach needs more, because a boat that only clears the line also gains some speed. */
const MIN_FINISHING_REACH_SPEED_RATIO = 1.2;
const MAX_ROUNDING_PAUSE_MS = 20_000;

export function getMaxLengthM(legs: Section[]): number {
  return Math.max(...legs.map(({ lengthM }) => lengthM));
}

export function isDirect({ lengthM, sailedM }: Section): boolean {
  return lengthM > sailedM * MIN_DIRECTNESS;
}

function calculateSpeedRatio(part: Section, reference: Section): number {
  return calculateSpeedMPerMs(part) / calculateSpeedMPerMs(reference);
}

/** A boat leaves a start at racing speed, and drifts on from a mark in a calm. */
function beginsAtRacingSpeed({ points, startT }: Section, firstLeg: Section): boolean {
  const beginning = sliceSection(points, { startT, endT: startT + MIN_SEQUENCE_DURATION_MS });
  return calculateSpeedRatio(beginning, firstLeg) >= MIN_RACING_SPEED_RATIO;
}

/** Returns the time between two legs, less up to `maxLullMs` of a lull or a gap. */
function measurePauseMs(previous: Section, next: Section, maxLullMs: number): number {
  const lullMs = Math.min(next.start.idleMs - previous.end.idleMs, maxLullMs);
  return next.startT - previous.endT - lullMs;
}

/** Returns how far `legs[index]` ends from the start or an earlier mark, relative to the longest leg. */
export function calculateReturnDistanceRatio(legs: Section[], index: number): number {
  const earlierLegs = legs.slice(Math.max(index - MAX_LAP_LEG_COUNT, 0), index);
  const distancesM = earlierLegs.map(({ start }) => calculateDistanceM(start, legs[index].end));
  const lengthM = Math.min(getMaxLengthM([...earlierLegs, legs[index]]), MAX_RETURN_SCALE_M);
  return Math.min(...distancesM) / lengthM;
}

/** Returns the index of the last leg that completes a lap, or -1. */
function findLapEndIndex(legs: Section[]): number {
  return legs.findLastIndex(
    (_, index) => calculateReturnDistanceRatio(legs, index) <= MAX_RETURN_DISTANCE_RATIO,
  );
}

/** After the last completed lap, the first leg that leaves the area of the course is not raced. */
function removeLegsOutsideCourse(legs: Section[]): Section[] {
  const lapEndIndex = findLapEndIndex(legs);
  if (lapEndIndex === -1) return legs;
  const laps = legs.slice(0, lapEndIndex + 1);
  const maxDistanceM = getMaxLengthM(laps) * MAX_NEW_MARK_DISTANCE_RATIO;
  const outsideIndex = legs.findIndex(({ end }) =>
    laps.every(({ start }) => calculateDistanceM(start, end) > maxDistanceM),
  );
  return outsideIndex > lapEndIndex ? legs.slice(0, outsideIndex) : legs;
}

/** Boats often sail on from the finish, and no later leg confirms that the last one was raced. */
function isLastLegRaced(legs: Section[], source: RaceSource): boolean {
  if (findLapEndIndex(legs.slice(0, -1)) === -1) return true;
  const [previous, last] = legs.slice(-2);
  // Trimming a lull near a mark also removes about as much time of full-speed sailing.
  const lullMs = Math.min(last.start.idleMs - previous.end.idleMs, MAX_LULL_MS);
  const maxPauseMs = Math.max(
    MAX_LAST_PAUSE_MS,
    getDurationMs(last) * MAX_LAST_PAUSE_RATIO,
    lullMs,
  );
  const pauseMs = measurePauseMs(previous, last, source === 'recorded' ? Infinity : MAX_LULL_MS);
  const hasPaused = isBeat(last) !== isBeat(previous) && pauseMs > maxPauseMs;
  const isSlowReach =
    isReach(last) &&
    !isReach(previous) &&
    calculateSpeedRatio(last, previous) < MIN_REACH_SPEED_RATIO;
  return !hasPaused && !isSlowReach;
}

/** Returns the part of `next` that was a short reach from the end of `last` to the finish. */
function findFinishingReach(last: Section, next: Section | undefined): Section | null {
  if (!next || !isReach(next) || next.startT - last.endT > MAX_ROUNDING_PAUSE_MS) return null;
  const minSpeedMPerMs = calculateSpeedMPerMs(last) * MIN_FINISHING_REACH_SPEED_RATIO;
  const { points, start } = next;
  const end = findMaxBy(points, (point) => point.sailedM - minSpeedMPerMs * (point.t - start.t));
  const reach = sliceSection(points, { startT: start.t, endT: end.t });
  return isDirect(reach) && getDurationMs(reach) >= MIN_FINISHING_REACH_DURATION_MS ? reach : null;
}

/** Whether `section` is long, direct and fast enough to be the leg after `legs`. */
function isNextLeg(section: Section, legs: Section[]): boolean {
  const previous = legs[legs.length - 1];
  const isDrifting =
    isReach(section) && calculateSpeedRatio(section, previous) < MIN_RACING_SPEED_RATIO;
  const lengthRatio = section.lengthM / getMaxLengthM(legs);
  if (!isDirect(section) || isDrifting || lengthRatio < MIN_SHORT_LEG_LENGTH_RATIO) return false;
  if (lengthRatio >= MIN_LEG_LENGTH_RATIO) return true;
  // A course of long reaches can have much shorter beats and runs.
  const heightM = Math.max(...legs.map(({ start, end }) => Math.abs(end.upwindM - start.upwindM)));
  const slowestLeg = findMinBy(legs, calculateSpeedMPerMs);
  return (
    section.lengthM >= heightM * MIN_LEG_LENGTH_RATIO &&
    calculateSpeedRatio(section, slowestLeg) >= MIN_SHORT_LEG_SPEED_RATIO
  );
}

/**
 * Whether the pause between `legs` and `section` could hold a starting sequence. `isAtMark` is true
 * if no other section lies between them.
 */
function isAfterFinish(
  section: Section,
  legs: Section[],
  isAtMark: boolean,
  source: RaceSource,
): boolean {
  const maxLullMs = isAtMark && source === 'recorded' ? Infinity : MAX_LULL_MS;
  const pauseMs = measurePauseMs(legs[legs.length - 1], section, maxLullMs);
  const maxPauseMs = Math.max(
    MIN_SEQUENCE_DURATION_MS,
    ...legs.map((leg) => calculateUnderwayMs(leg.start, leg.end) * MAX_PAUSE_RATIO),
  );
  // A pause at a mark is a lull, unless a beat at racing speed follows it, as after a start.
  return isBeat(section) && beginsAtRacingSpeed(section, legs[0])
    ? pauseMs > Math.min(maxPauseMs, STANDARD_SEQUENCE_DURATION_MS)
    : pauseMs > maxPauseMs && !isAtMark;
}

/** Returns `sections[firstIndex]` and the long sections that follow it without a pause. */
function listConsecutiveLegs(
  sections: Section[],
  firstIndex: number,
  source: RaceSource,
): Section[] {
  const legs = [sections[firstIndex]];
  for (let index = firstIndex + 1; index < sections.length; index += 1) {
    const isAtMark = sections[index - 1] === legs.at(-1);
    if (isAfterFinish(sections[index], legs, isAtMark, source)) break;
    if (isNextLeg(sections[index], legs)) legs.push(sections[index]);
  }
  return legs;
}

/** Returns the main legs of the race that begins with `sections[firstIndex]`, up to its finish. */
export function listRaceLegs(
  sections: Section[],
  firstIndex: number,
  source: RaceSource,
): Section[] {
  const legs = removeLegsOutsideCourse(listConsecutiveLegs(sections, firstIndex, source));
  while (!isLastLegRaced(legs, source)) legs.pop();

  const last = legs[legs.length - 1];
  const reach = findFinishingReach(last, sections.at(sections.indexOf(last, firstIndex) + 1));
  return reach ? removeLegsOutsideCourse([...legs, reach]) : legs;
}
