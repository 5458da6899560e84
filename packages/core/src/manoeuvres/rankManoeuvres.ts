import type { Manoeuvre, ManoeuvreType } from './types';

/** Excludes a turn that follows another, or whose sides are not both upwind or both downwind. */
export function isRankable({ overlapsPrevious, distanceLostM }: Manoeuvre): boolean {
  return !overlapsPrevious && distanceLostM !== null;
}

/** Returns the rankable manoeuvres of `type`, in descending order of `speedKeptPct`. */
export function rankManoeuvres(manoeuvres: readonly Manoeuvre[], type: ManoeuvreType): Manoeuvre[] {
  return manoeuvres
    .filter((manoeuvre) => manoeuvre.type === type && isRankable(manoeuvre))
    .sort((first, second) => second.speedKeptPct - first.speedKeptPct);
}
