import type { Manoeuvre } from '../manoeuvres/types';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { findBoatState } from './boatState';

/** Seeking to an event selects a time this long before it, so that the approach is shown too. */
export const REPLAY_LEAD_IN_MS = 10_000;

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

/** Returns the first time from `t` at which any of `tracks` has a position, or null if none does. */
export function skipGap(tracks: readonly Sample[][], t: number): number | null {
  if (tracks.some((samples) => findBoatState(samples, t) !== null)) return t;
  const nextTs = tracks.flatMap((samples) => samples.at(findIndexAtOrAfter(samples, t))?.t ?? []);
  return nextTs.length > 0 ? Math.min(...nextTs) : null;
}

/** Returns the first lead-in time after `t`, or null after the last one. */
export function findNextManoeuvreT(manoeuvres: readonly Manoeuvre[], t: number): number | null {
  const index = findIndexAtOrAfter(manoeuvres, t + REPLAY_LEAD_IN_MS + 1);
  return index < manoeuvres.length ? manoeuvres[index].t - REPLAY_LEAD_IN_MS : null;
}

/** Returns the lead-in time of the last manoeuvre before `t`, or null before the first one. */
export function findPreviousManoeuvreT(manoeuvres: readonly Manoeuvre[], t: number): number | null {
  const index = findIndexAtOrAfter(manoeuvres, t) - 1;
  return index >= 0 ? manoeuvres[index].t - REPLAY_LEAD_IN_MS : null;
}
