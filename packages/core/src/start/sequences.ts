/** The earliest signal that has a voice clip. */
export const MAX_MARK_MIN = 20;

/** Returns the distinct marks in descending order, ending with the gun's 0. */
export function normalizeMarks(marksMin: readonly number[]): number[] {
  return [...new Set([...marksMin, 0])].sort((first, second) => second - first);
}
