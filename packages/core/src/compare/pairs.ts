/** One value for the first boat and one for the second. */
export type Pair<Value> = [Value, Value];

export function mapPair<Value, Result>(
  pair: Pair<Value>,
  transform: (value: Value, index: 0 | 1) => Result,
): Pair<Result> {
  return [transform(pair[0], 0), transform(pair[1], 1)];
}

/** Returns `pair` if neither value is null, and otherwise null. */
export function requireBoth<Value>([first, second]: Pair<Value | null>): Pair<Value> | null {
  return first === null || second === null ? null : [first, second];
}
