/** Long work that yields, so that its caller can update the UI. It may yield the fraction done. */
export type Steps<Result> = Generator<number | void, Result>;

/** A loop that does more than compare a value of each track point yields after this many. */
export const ITEMS_PER_STEP = 4000;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `items.map`, but yields after each item. */
export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}

/** Calls `mapBatch` with consecutive slices of `ITEMS_PER_STEP` items, and yields after each. */
export function* mapBatchesInSteps<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    results.push(mapBatch(items.slice(index, index + ITEMS_PER_STEP)));
    yield;
  }
  return results;
}

/** Runs each of `allSteps` in turn, and returns their results. */
export function* runInSequence<Result>(allSteps: Steps<Result>[]): Steps<Result[]> {
  const results: Result[] = [];
  for (const steps of allSteps) results.push(yield* steps);
  return results;
}
