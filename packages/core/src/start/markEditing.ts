import type { Position } from '../geometry';
import { findMinBy } from '../math';
import type { Mark, MarkCorrection } from '../races/types';
import type { TimedPosition } from '../track/types';
import { listPassTimes } from './raceEditing';

/** A race's marks as the sailor sees them. Each function here returns the new `corrections`. */
export interface MarkEditState {
  /** The track of the race. It must not be empty. */
  track: TimedPosition[];
  marks: Mark[];
  corrections: MarkCorrection[];
  createId(): string;
}

/** A pass that is this close in time to a mark is the rounding of that mark. */
const SAME_ROUNDING_MS = 10_000;

/** On a course of several laps, each call at one position marks a pass that has no mark yet. */
export function addMark(state: MarkEditState, position: Position): MarkCorrection[] {
  const { track, marks, corrections, createId } = state;
  const t = listPassTimes(track, position).find((passT) =>
    marks.every((mark) => Math.abs(mark.t - passT) > SAME_ROUNDING_MS),
  );
  if (t === undefined) return corrections;
  return [...corrections, { id: createId(), kind: 'added', t, positions: [position] }];
}

/** `positions` has two entries for a gate. */
export function moveMark(
  state: MarkEditState,
  mark: Mark,
  positions: Position[],
): MarkCorrection[] {
  const { track, corrections, createId } = state;
  if (mark.correctionId === null) {
    return [...corrections, { id: createId(), kind: 'moved', t: mark.t, positions }];
  }
  const passT = findMinBy(listPassTimes(track, positions[0]), (t) => Math.abs(t - mark.t));
  return corrections.map((correction) => {
    if (correction.id !== mark.correctionId) return correction;
    // The `t` of a moved mark identifies the detected mark that it replaces.
    return { ...correction, positions, t: correction.kind === 'added' ? passT : correction.t };
  });
}

export function removeMark({ corrections, createId }: MarkEditState, mark: Mark): MarkCorrection[] {
  const correction = corrections.find(({ id }) => id === mark.correctionId);
  const otherCorrections = corrections.filter((other) => other !== correction);
  if (correction?.kind === 'added') return otherCorrections;
  const { id, t } = correction ?? { id: createId(), t: mark.t };
  return [...otherCorrections, { id, kind: 'removed', t, positions: [] }];
}
