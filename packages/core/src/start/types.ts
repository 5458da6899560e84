import type { Position } from '../geometry';
import type { Sample } from '../track/sample';

export interface Cue {
  /** A `signal` is a mark of the sequence, an `interval` is 50 to 10 s, and a `count` is 9 to 1 s. */
  kind: 'signal' | 'interval' | 'count';
  remainingS: number;
}

export interface LineEnds {
  pin: Position;
  /** The committee boat. */
  boatEnd: Position;
}

export interface StartLine extends LineEnds {
  /** The course side is downwind of the line, instead of upwind. */
  isDownwindStart: boolean;
}

/** A line with the wind direction that determines its course side. */
export interface OrientedLine extends LineEnds {
  twdDeg: number;
  /** Defaults to false. */
  isDownwindStart?: boolean;
}

export type FavouredEnd = 'pin' | 'boat' | 'square';

export interface LineBias {
  /** The angle between the line and the perpendicular to the wind, in [0, 90]. */
  biasDeg: number;
  favoured: FavouredEnd;
}

/** A position in the line's own coordinates. */
export interface LineOffset {
  /** Perpendicular to the line or its extension. Negative on the course side. */
  distanceM: number;
  /** 0 abreast of the pin and 1 abreast of the committee boat. Outside [0, 1] beyond an end. */
  fractionFromPin: number;
}

export interface LineReport {
  bias: LineBias;
  advantageM: number;
  lengthM: number;
  twdDeg: number;
  /** At the gun. Negative when the boat was over. */
  distanceM: number;
  /** From the gun to the crossing. Negative when the boat was over, and null with no crossing. */
  lateS: number | null;
  /** At the crossing, or at the gun when there is none. */
  fractionFromPin: number;
}

export interface ApproachPoint extends Pick<
  Sample,
  't' | 'lat' | 'lon' | 'segmentIndex' | 'isSailing' | 'sogKn' | 'pctPolar' | 'headingDeg'
> {
  /** To the line, and negative on the course side. Null without a line or without wind. */
  distanceM: number | null;
}

export interface StartReport {
  /** At the gun. */
  wind: { twdDeg: number; twsKn: number | null } | null;
  /** The track from a minute before the gun to 20 s after it. */
  approach: ApproachPoint[];
  /** At the gun. */
  sogKn: number | null;
  /** The mean from 30 s to 90 s after the gun. */
  settledSogKn: number | null;
  /** Null without a line or without wind. */
  line: LineReport | null;
  /** Distances and crossings are those of the bow, this far ahead of the track. */
  bowOffsetM: number;
}
