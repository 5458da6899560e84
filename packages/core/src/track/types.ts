import type { Position } from '../geometry';

export interface TimedPosition extends Position {
  /** Epoch milliseconds. */
  t: number;
}

/** One stored fix. An unknown value is null, never 0. */
export interface TrackPoint extends TimedPosition {
  /** The receiver's speed over ground. */
  sogKn: number | null;
  /** The receiver's true course over ground. */
  cogDeg: number | null;
  /** The true heading from a plausible compass, and otherwise `cogDeg`. */
  headingDeg: number | null;
  /** Positive when the boat heels to starboard. */
  heelDeg: number | null;
  /** Positive when the bow is up. */
  pitchDeg: number | null;
  accuracyM: number | null;
  /** Speed through the water, from the boat's log. */
  stwKn: number | null;
  /** The true direction that the wind comes from, from the boat's instruments. */
  twdDeg: number | null;
  twsKn: number | null;
  /** Increases after each pause. Nothing is computed across a change of segment. */
  segmentIndex: number;
}

/** An interval in epoch milliseconds that includes both ends. */
export interface TimeRange {
  startT: number;
  endT: number;
}

export const UNBOUNDED_TIME_RANGE: TimeRange = { startT: -Infinity, endT: Infinity };

/** The column that the analysis reads as the boat's heading: `cogDeg` or `headingDeg`. */
export type HeadingSource = 'course' | 'compass';
