/** Long work that yields the fraction done, so that its caller can let the screen update. */
export type Steps<Result> = Generator<number, Result>;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
