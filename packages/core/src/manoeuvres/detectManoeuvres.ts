import { calculateSeparationDeg } from '../geometry';
import { findMaxBy } from '../math';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { sliceAround } from '../track/timeSeries';
import { ENTRY_START_S, measureManoeuvre, TURN_END_S } from './measureManoeuvre';
import { findSideChanges, type Crossing } from './sideChanges';
import type { MeasuredTurn } from './types';

const MIN_TURN_DEG = 60;
const TURN_WINDOW_S = 15;
const MIN_SHALLOW_GYBE_DEG = 30;
const SHALLOW_GYBE_WINDOW_S = 30;
/** On a sparse track, even an instant turn changes the course of two consecutive steps. */
const MIN_WINDOW_STEP_COUNT = 2.5;

type TurnCrossing = Crossing & { turnDeg: number };

/** Returns the largest change of heading in any `windowS` seconds that include `sample`. */
function measureTurnDeg(segment: Sample[], sample: Sample, windowS: number): number {
  const durationS = Math.max(windowS, sample.durationS * MIN_WINDOW_STEP_COUNT);
  const samplesAfter = sliceAround(segment, sample.t, 0, durationS);
  let turnDeg = 0;
  for (const before of sliceAround(segment, sample.t, -durationS, 0)) {
    const fromDeg = before.smoothedHeadingDeg;
    if (fromDeg === null) continue;
    const endT = before.t + durationS * 1000;
    for (let index = 0; index < samplesAfter.length && samplesAfter[index].t <= endT; index += 1) {
      const angleDeg = calculateSeparationDeg(
        fromDeg,
        samplesAfter[index].smoothedHeadingDeg ?? fromDeg,
      );
      if (angleDeg > turnDeg) turnDeg = angleDeg;
    }
  }
  return turnDeg;
}

function findSharpestCrossing(segment: Sample[], crossings: Crossing[]): TurnCrossing {
  const measuredCrossings = crossings.map((crossing) => ({
    ...crossing,
    turnDeg: measureTurnDeg(segment, crossing.sample, TURN_WINDOW_S),
  }));
  return findMaxBy(measuredCrossings, ({ turnDeg }) => turnDeg);
}

function isTurn(segment: Sample[], { type, sample, turnDeg }: TurnCrossing): boolean {
  return (
    turnDeg > MIN_TURN_DEG ||
    (type === 'gybe' &&
      measureTurnDeg(segment, sample, SHALLOW_GYBE_WINDOW_S) > MIN_SHALLOW_GYBE_DEG)
  );
}

function* detectSegmentManoeuvres(segment: Sample[]): Steps<MeasuredTurn[]> {
  const turnCrossings: TurnCrossing[] = [];
  for (const crossings of yield* findSideChanges(segment)) {
    yield;
    const crossing = findSharpestCrossing(segment, crossings);
    if (isTurn(segment, crossing)) turnCrossings.push(crossing);
  }
  const manoeuvres: MeasuredTurn[] = [];
  for (const [index, crossing] of turnCrossings.entries()) {
    yield;
    const { type, fromSide, sample, turnDeg } = crossing;
    const isShallow = turnDeg <= MIN_TURN_DEG;
    const nextT = turnCrossings.at(index + 1)?.sample.t ?? Infinity;
    const measurements = measureManoeuvre(segment, crossing, nextT);
    if (!measurements) continue;
    const { t, lat, lon } = sample;
    const previous = manoeuvres.at(-1);
    const overlapsPrevious =
      previous !== undefined && t + ENTRY_START_S * 1000 < previous.t + TURN_END_S * 1000;
    manoeuvres.push({ type, t, lat, lon, fromSide, ...measurements, isShallow, overlapsPrevious });
  }
  return manoeuvres;
}

/** Returns the tacks and gybes of segments whose samples have a wind direction. */
export function* detectManoeuvres(segments: Sample[][]): Steps<MeasuredTurn[]> {
  const manoeuvres: MeasuredTurn[] = [];
  for (const segment of segments) manoeuvres.push(...(yield* detectSegmentManoeuvres(segment)));
  return manoeuvres;
}
