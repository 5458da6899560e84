/** Modelled sea conditions at one time. */
export interface MarineRecord {
  /** Epoch milliseconds. */
  t: number;
  waveHeightM: number | null;
  currentSpeedKn: number | null;
  /** The true direction that the current sets towards. */
  currentDirDeg: number | null;
  source: string;
}
