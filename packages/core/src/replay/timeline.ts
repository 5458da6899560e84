import type { Sample } from '../track/sample';
import type { Manoeuvre } from '../manoeuvres/types';
import { findIndexAtOrAfter } from '../track/timeSeries';
import { findBoatState } from './boatState';

/** A jump lands this long before its event, so that the approach is shown too. */
export const REPLAY_LEAD_IN_MS = 10_000;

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
