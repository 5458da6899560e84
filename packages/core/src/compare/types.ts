/** One value for the first boat and one for the second. */
export type Pair<Value> = [Value, Value];

export interface SpeedAtTwa {
  /** The middle of a bin of |TWA|. */
  twaDeg: number;
  /** Null when the boat spent too little time in the bin. */
  sogKn: number | null;
}
