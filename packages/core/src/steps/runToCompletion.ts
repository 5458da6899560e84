/** Long work that pauses, so that its caller can let the screen update. It may yield the fraction done. */
export type Steps<Result> = Generator<number | void, Result>;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `items.map`, with a pause after each item. */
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
