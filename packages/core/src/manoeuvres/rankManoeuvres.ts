import type { Manoeuvre, ManoeuvreType } from './types';

export function isRankable({ context, grade }: Manoeuvre): boolean {
  return context === 'racing' && grade !== null;
}

/** Returns the rankable manoeuvres of `type`, in descending order of `speedKeptPct`. */
export function rankManoeuvres(manoeuvres: readonly Manoeuvre[], type: ManoeuvreType): Manoeuvre[] {
  return manoeuvres
    .filter((manoeuvre) => manoeuvre.type === type && isRankable(manoeuvre))
    .sort((first, second) => second.speedKeptPct - first.speedKeptPct);
}
