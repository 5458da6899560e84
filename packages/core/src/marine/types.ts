import type { Position } from '../geometry';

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

/** The conditions over a time range. A value is null where no record has it. */
export interface MarineSummary {
  meanWaveHeightM: number | null;
  maxWaveHeightM: number | null;
  meanCurrentSpeedKn: number | null;
  maxCurrentSpeedKn: number | null;
  /** The direction of the mean current vector. Null when the current reversed or was slack. */
  currentDirDeg: number | null;
  sources: string[];
}

/** How far the current moved the boat during one leg. */
export interface LegDrift<Point extends Position> {
  /** The track that the boat would have made in still water. */
  waterTrack: Point[];
  distanceM: number;
  /** The true direction that the boat was set towards. */
  directionDeg: number;
  /** The component from the leg's start towards its end. Negative in a foul current. */
  gainM: number;
}

export interface DriftArrows {
  /** Each arrow is as long as the drift in this many minutes. */
  durationMin: number;
  arrows: { from: Position; to: Position }[];
}
