import type { Sample } from '../track/sample';
import type { Manoeuvre } from '../manoeuvres/types';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { findBoatState } from './boatState';

export interface Replay {
  /** One track for each boat. */
  tracks: Sample[][];
  timeRange: TimeRange;
  /** The first boat's. */
  manoeuvres: Manoeuvre[];
}

export interface ReplayFrame {
  t: number;
  /** Indexed like the replay's tracks. Null for a boat that is in a gap. */
  boats: (Sample | null)[];
  wind: { twdDeg: number; twsKn: number | null } | null;
}

/** Returns null unless there is a track, and each has at least two samples. */
export function createReplay(tracks: Sample[][], manoeuvres: Manoeuvre[]): Replay | null {
  if (tracks.length === 0 || tracks.some((samples) => samples.length < 2)) return null;
  const timeRange = {
    startT: Math.min(...tracks.map((samples) => samples[0].t)),
    endT: Math.max(...tracks.map((samples) => samples[samples.length - 1].t)),
  };
  return {
    tracks,
    timeRange,
    manoeuvres: sliceByTime(manoeuvres, timeRange),
  };
}

/** Takes logarithmic time in the length of the tracks. */
export function createReplayFrame({ tracks }: Replay, t: number): ReplayFrame {
  const boats = tracks.map((samples) => findBoatState(samples, t));
  const { twdDeg = null, twsKn = null } = boats.find((boat) => boat !== null) ?? {};
  return {
    t,
    boats,
    wind: twdDeg === null ? null : { twdDeg, twsKn },
  };
}
