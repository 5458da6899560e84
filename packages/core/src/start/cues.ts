import { convertMinutesToSeconds } from './countdown';
import type { Cue } from './types';

/** The earliest signal that has a voice clip. */
export const MAX_MARK_MIN = 20;

/** Returns the distinct marks in descending order, ending with the gun's 0. */
export function normalizeMarks(marksMin: readonly number[]): number[] {
  return [...new Set([...marksMin, 0])].sort((first, second) => second - first);
}

/** Returns the cue that belongs to the displayed second `remainingS`, if there is one. */
export function findCue(remainingS: number, marksMin: readonly number[]): Cue | null {
  if (remainingS === 0 || marksMin.map(convertMinutesToSeconds).includes(remainingS)) {
    return { kind: 'signal', remainingS };
  }
  if (remainingS < 0 || remainingS >= 60) return null;
  if (remainingS % 10 === 0) return { kind: 'interval', remainingS };
  return remainingS < 10 ? { kind: 'count', remainingS } : null;
}

/** Returns every cue of a sequence in playing order. `marksMin` must be in descending order. */
export function listCues(marksMin: readonly number[]): Cue[] {
  const cues: Cue[] = [];
  for (let remainingS = convertMinutesToSeconds(marksMin[0]); remainingS >= 0; remainingS -= 1) {
    const cue = findCue(remainingS, marksMin);
    if (cue) cues.push(cue);
  }
  return cues;
}
