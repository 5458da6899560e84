import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  type Position,
} from '../geometry';
import type { TimedPosition } from '../track/types';
import { findDroppedT, listPassTimes, type TouchedPosition } from './raceEditing';
import type { Mark, MarkCorrection } from './types';

/** A race's marks as the sailor sees them. Each function here returns the new `corrections`. */
export interface MarkEditState {
  /** The track of the race. It must not be empty. */
  track: TimedPosition[];
  marks: Mark[];
  corrections: MarkCorrection[];
  createId(): string;
}

/** A single mark, or one side of a gate. */
export interface Buoy {
  mark: Mark;
  /** The index of `position` in `mark.positions`. */
  buoyIndex: number;
  position: Position;
}

/** Two roundings of one buoy differ by a few boat lengths and the GPS error. */
const SAME_BUOY_DISTANCE_M = 40;
/** A pass that is this close in time to a mark is the rounding of that mark. */
const SAME_ROUNDING_MS = 10_000;
/** A mark that is dragged further along the track than this is a different rounding. */
const MAX_MOVE_MS = 60_000;

/** About ten boat lengths. */
const SUGGESTED_GATE_WIDTH_M = 60;

/** Groups the roundings of each buoy that is used on more than one lap. */
export function groupBuoys(marks: Mark[]): Buoy[][] {
  const groups: Buoy[][] = [];
  for (const mark of marks) {
    mark.positions.forEach((position, buoyIndex) => {
      const group = groups.find(
        ([first]) =>
          mark.number - first.mark.number > 1 &&
          calculateDistanceM(first.position, position) < SAME_BUOY_DISTANCE_M,
      );
      if (group) group.push({ mark, buoyIndex, position });
      else groups.push([{ mark, buoyIndex, position }]);
    });
  }
  return groups;
}

/** Returns the correction that placed `mark`, or a new one that replaces a detected mark. */
function findOrCreateCorrection(
  { corrections, createId }: MarkEditState,
  mark: Mark,
): MarkCorrection {
  const { correctionId, t, positions } = mark;
  const correction = corrections.find(({ id }) => id === correctionId);
  return correction ?? { id: createId(), kind: 'moved', t, positions };
}

/**
 * Adds a mark on a pass that has none, so repeated taps at one buoy mark each lap in turn. A tap
 * away from the track adds nothing.
 */
export function addMark(state: MarkEditState, touch: TouchedPosition): MarkCorrection[] {
  const { track, marks, corrections, createId } = state;
  const t = listPassTimes(track, touch).find((passT) =>
    marks.every((mark) => Math.abs(mark.t - passT) > SAME_ROUNDING_MS),
  );
  if (t === undefined) return corrections;
  return [...corrections, { id: createId(), kind: 'added', t, positions: [touch.position] }];
}

export function moveMark(
  state: MarkEditState,
  { mark, buoyIndex }: Buoy,
  touch: TouchedPosition,
): MarkCorrection[] {
  const { track, corrections, createId } = state;
  const positions = mark.positions.map((buoy, index) =>
    index === buoyIndex ? touch.position : buoy,
  );
  const correction = findOrCreateCorrection(state, mark);
  const t = findDroppedT(track, touch, mark.t);
  // The boat passes only one side of a gate, so the other side does not determine the time.
  if (positions.length === 1 && Math.abs(t - correction.t) > MAX_MOVE_MS) {
    return [...removeMark(state, mark), { id: createId(), kind: 'added', t, positions }];
  }
  return [...corrections.filter((other) => other !== correction), { ...correction, positions }];
}

/**
 * Reduces a gate to the buoy that was rounded, or gives a single mark a second buoy, square to the
 * leg that leads to it.
 */
export function toggleGate(state: MarkEditState, mark: Mark): MarkCorrection[] {
  const { track, marks, corrections } = state;
  const buoy = { lat: mark.lat, lon: mark.lon };
  const legStart = marks.findLast(({ t }) => t < mark.t) ?? track[0];
  const acrossDeg = calculateBearingDeg(legStart, buoy) + 90;
  const otherBuoy = calculateDestination(buoy, SUGGESTED_GATE_WIDTH_M, acrossDeg);
  const positions = mark.positions.length > 1 ? [buoy] : [buoy, otherBuoy];
  const correction = findOrCreateCorrection(state, mark);
  return [...corrections.filter((other) => other !== correction), { ...correction, positions }];
}

export function removeMark(state: MarkEditState, mark: Mark): MarkCorrection[] {
  const correction = findOrCreateCorrection(state, mark);
  const otherCorrections = state.corrections.filter((other) => other !== correction);
  if (correction.kind === 'added') return otherCorrections;
  return [...otherCorrections, { ...correction, kind: 'removed', positions: [] }];
}
