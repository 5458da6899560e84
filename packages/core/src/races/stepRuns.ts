import { quantile } from 'simple-statistics';

import type { Sample } from '../track/sample';
import { splitRuns } from '../track/timeSeries';
import type { Velocity } from '../track/velocity';

export const STEP_DURATION_MS = 30_000;
/** An engine holds its speed within this fraction on any course. */
export const ENGINE_SPEED_TOLERANCE = 0.1;

/** The straight line between two samples. `t` is the time of `from`. */
export interface Step extends Velocity {
  t: number;
  from: Sample;
  to: Sample;
  /** Null without a heel sensor. */
  meanHeelDeg: number | null;
}

export function findRuns(steps: Step[], isIncluded: (step: Step) => boolean): Step[][] {
  return splitRuns(steps.filter(isIncluded), (previous, next) => previous.to !== next.from);
}

export function hasDuration(steps: Step[], minDurationMs: number): boolean {
  return steps.length * STEP_DURATION_MS >= minDurationMs;
}

export function calculateSpeedQuantileKn(steps: Step[], fraction: number): number {
  return quantile(
    steps.map(({ speedKn }) => speedKn),
    fraction,
  );
}
