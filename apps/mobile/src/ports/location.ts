import type { TrackPoint } from '@luffline/core';

/** One GPS reading in the app's units. `t` is a whole number, on the same clock as `Clock`. */
export type Fix = Pick<TrackPoint, 't' | 'lat' | 'lon' | 'sogKn' | 'cogDeg' | 'accuracyM'>;

export interface LocationPort {
  /**
   * Delivers about one fix a second. Fixes can be cached, late, batched, repeated or out of order.
   * Requires precise location access and, on a locked phone, background execution.
   */
  startUpdates(onFixes: (fixes: Fix[]) => void): Promise<void>;
  /** Also stops updates that a killed process left running. */
  stopUpdates(): Promise<void>;
}
