import type { Sample } from '../track/sample';
import type { Manoeuvre } from '../manoeuvres/types';
import { findIndexAtOrAfter, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { findBoatState } from './boatState';

export interface Replay {
  /** One track for each boat. */
  tracks: Sample[][];
  timeRange: TimeRange;
  /** The first boat's. */
  manoeuvres: Manoeuvre[];
  /** `t` is the start of the leg. */
  legs: { t: number; timeRange: TimeRange }[];
}

export interface ReplayFrame {
  t: number;
  /** Indexed like the replay's tracks. Null for a boat that is in a gap. */
  boats: (Sample | null)[];
  wind: { twdDeg: number; twsKn: number | null } | null;
  /** The current leg. It keeps its identity from frame to frame. */
  legRange: TimeRange | null;
}

/** Returns null unless every track has at least two samples. */
export function createReplay(
  tracks: Sample[][],
  manoeuvres: Manoeuvre[],
  legRanges: TimeRange[],
): Replay | null {
  if (tracks.some((samples) => samples.length < 2)) return null;
  const timeRange = {
    startT: Math.min(...tracks.map((samples) => samples[0].t)),
    endT: Math.max(...tracks.map((samples) => samples[samples.length - 1].t)),
  };
  return {
    tracks,
    timeRange,
    manoeuvres: sliceByTime(manoeuvres, timeRange),
    legs: legRanges.map((range) => ({ t: range.startT, timeRange: range })),
  };
}

/** Takes logarithmic time in the length of the tracks. */
export function createReplayFrame({ tracks, legs }: Replay, t: number): ReplayFrame {
  const boats = tracks.map((samples) => findBoatState(samples, t));
  const { twdDeg = null, twsKn = null } = boats.find((boat) => boat !== null) ?? {};
  const legIndex = findIndexAtOrAfter(legs, t + 1) - 1;
  const isOnLeg = legIndex >= 0 && t <= legs[legIndex].timeRange.endT;
  return {
    t,
    boats,
    wind: twdDeg === null ? null : { twdDeg, twsKn },
    legRange: isOnLeg ? legs[legIndex].timeRange : null,
  };
}
