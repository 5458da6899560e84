/** `manual` and `observed` records are the sailor's; `marine` records come from the model. */
export type WindRecordSource = 'manual' | 'observed' | 'marine';

export interface WindRecord {
  /** Epoch milliseconds. */
  t: number;
  /** The true direction that the wind comes from, in [0, 360). */
  twdDeg: number;
  twsKn: number | null;
  source: WindRecordSource;
}

/** The side that the wind comes over. A positive TWA is port tack. */
export type TackSide = 'port' | 'starboard';

export type PointOfSail = 'upwind' | 'reach' | 'downwind';
