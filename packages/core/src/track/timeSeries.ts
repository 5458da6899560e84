import type { TimeRange } from './types';

/** Spreading many more values into one call overflows the stack. */
const MAX_ARGUMENT_COUNT = 10_000;

/** Every function here requires items in ascending order of `t`. */
interface Timed {
  t: number;
}

export function getDurationMs({ startT, endT }: TimeRange): number {
  return endT - startT;
}

/** Returns the index of the first item at or after `t`, or `items.length` if there is none. */
export function findIndexAtOrAfter(items: readonly Timed[], t: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (items[middleIndex].t < t) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Returns the items on each side of `t`, and the fraction of their interval that precedes it.
 * Outside the series both are its nearer end. `items` must not be empty.
 */
export function findTimeInterval<Item extends Timed>(
  items: readonly Item[],
  t: number,
): { from: Item; to: Item; fraction: number } {
  const index = findIndexAtOrAfter(items, t);
  const from = items[Math.max(index - 1, 0)];
  const to = items[Math.min(index, items.length - 1)];
  return { from, to, fraction: from === to ? 0 : (t - from.t) / (to.t - from.t) };
}

/** Returns the item closest in time to `t`, or null if `items` is empty. */
export function findNearestByTime<Item extends Timed>(
  items: readonly Item[],
  t: number,
): Item | null {
  if (items.length === 0) return null;
  const { from, to } = findTimeInterval(items, t);
  return t - from.t <= to.t - t ? from : to;
}

export function sliceByTime<Item extends Timed>(items: readonly Item[], range: TimeRange): Item[] {
  let endIndex = findIndexAtOrAfter(items, range.endT);
  while (items[endIndex]?.t === range.endT) endIndex += 1;
  return items.slice(findIndexAtOrAfter(items, range.startT), endIndex);
}

/** Returns the items from `startOffsetS` to `endOffsetS` seconds after `t`. */
export function sliceAround<Item extends Timed>(
  items: readonly Item[],
  t: number,
  startOffsetS: number,
  endOffsetS: number,
): Item[] {
  return sliceByTime(items, { startT: t + startOffsetS * 1000, endT: t + endOffsetS * 1000 });
}

/** The window of item `index` is from `firstIndices[index]` to `lastIndices[index]` inclusive. */
export interface Windows {
  firstIndices: Int32Array;
  lastIndices: Int32Array;
}

/** Returns the window of `windowS` seconds that is centred on each item. */
export function findWindows(items: readonly Timed[], windowS: number): Windows {
  const radiusMs = (windowS * 1000) / 2;
  const firstIndices = new Int32Array(items.length);
  const lastIndices = new Int32Array(items.length).fill(items.length - 1);
  let firstIndex = 0;
  for (let index = 0; index < items.length; index += 1) {
    const startT = items[index].t - radiusMs;
    // Windows are symmetric, so that of an item before this one's ends before `index`.
    for (; items[firstIndex].t < startT; firstIndex += 1) lastIndices[firstIndex] = index - 1;
    firstIndices[index] = firstIndex;
  }
  return { firstIndices, lastIndices };
}

/** Splits `items` between each adjacent pair for which `isBoundary` is true. */
export function splitRuns<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item, previousIndex: number) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index += 1) {
    if (index === items.length || isBoundary(items[index - 1], items[index], index - 1)) {
      runs.push(items.slice(startIndex, index));
      startIndex = index;
    }
  }
  return runs;
}

/** Splits track points, samples or vertices at each change of `segmentIndex`. */
export function splitSegments<Item extends { segmentIndex: number }>(
  items: readonly Item[],
): Item[][] {
  return splitRuns(items, (previous, next) => previous.segmentIndex !== next.segmentIndex);
}

/** Splits `items` into non-empty runs that each span less than `durationS` seconds. */
export function splitByDuration<Item extends Timed>(
  items: readonly Item[],
  durationS: number,
): Item[][] {
  const runs: Item[][] = [];
  let startIndex = 0;
  while (startIndex < items.length) {
    const endT = items[startIndex].t + durationS * 1000;
    // At a constant rate every run has the same length, so the search starts there if it can.
    const likelyEndIndex = startIndex + (runs.at(-1)?.length ?? 1);
    let endIndex = items[likelyEndIndex - 1]?.t < endT ? likelyEndIndex : startIndex + 1;
    while (endIndex < items.length && items[endIndex].t < endT) endIndex += 1;
    runs.push(items.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return runs;
}

/** Splits `items` at both ends of each of `ranges`, into non-empty runs. */
export function splitAtRanges<Item extends Timed>(
  items: readonly Item[],
  ranges: TimeRange[],
): Item[][] {
  const boundaryIndices = ranges
    .flatMap(({ startT, endT }) => [startT, endT + 1])
    .map((t) => findIndexAtOrAfter(items, t))
    .sort((first, second) => first - second);
  return [0, ...boundaryIndices]
    .map((startIndex, index) => items.slice(startIndex, boundaryIndices.at(index)))
    .filter((run) => run.length > 0);
}

/** Equivalent to `runs.flat()`, which is much slower on a long track. */
export function joinRuns<Item>(runs: Item[][]): Item[] {
  let items: Item[] = [];
  for (let index = 0; index < runs.length; index += MAX_ARGUMENT_COUNT) {
    items = items.concat(...runs.slice(index, index + MAX_ARGUMENT_COUNT));
  }
  return items;
}
