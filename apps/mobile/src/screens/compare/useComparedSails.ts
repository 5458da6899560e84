import { mapPair, requireBoth, type Pair } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useBoats } from '@/hooks/useBoats';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useRaces, type SessionRace } from '@/hooks/useRaces';
import { useServices } from '@/hooks/useServices';
import { useFinishedSession } from '@/hooks/useSession';
import { loadComparison, type Comparison } from '@/services/debrief/comparison';
import { createAnalysisKey } from '@/services/sessions/analyzer';

export type ComparisonSide = 'first' | 'second';

export const COMPARISON_SIDES: Pair<ComparisonSide> = ['first', 'second'];

/** One side of a comparison. */
export interface ComparedSail {
  session: Session;
  /** Null while the track loads. */
  races: SessionRace[] | null;
  /** Null for the whole session. */
  race: SessionRace | null;
}

/** Reads the route's `first` and `firstRaceId`, or `second` and `secondRaceId`. */
function useComparedSail(side: ComparisonSide): ComparedSail | null {
  const params = useLocalSearchParams<Record<ComparisonSide | `${ComparisonSide}RaceId`, string>>();
  const session = useFinishedSession(params[side] ?? '');
  const races = useRaces(session);
  const race = races?.find(({ id }) => id === params[`${side}RaceId`]) ?? null;
  return session && { session, races, race };
}

/** A side is null until a finished session is chosen for it. */
export function useComparedSails(): Pair<ComparedSail | null> {
  return [useComparedSail('first'), useComparedSail('second')];
}

/** Returns null while the tracks load. */
export function useComparison(sails: Pair<ComparedSail>): Comparison | null {
  const { repositories, sessions } = useServices();
  const inputs = mapPair(sails, ({ session, race }) => ({ session, raceId: race?.id }));
  const key = inputs.map(({ session, raceId }) => createAnalysisKey(session, raceId)).join();
  return useDeferredResult(sails.every(({ races }) => races !== null) ? key : null, () =>
    loadComparison({ analyzer: sessions.analyzer, repositories }, inputs),
  );
}

/** Returns the first of the boat, session and race names that tells the two sails apart. */
export function useSailNames(sails: Pair<ComparedSail>): Pair<string> {
  const { t } = useTranslation();
  const boats = useBoats();
  const candidates = [
    mapPair(sails, ({ session }) => boats.find(({ id }) => id === session.boatId)?.name ?? null),
    mapPair(sails, ({ session }) => session.name),
    mapPair(sails, ({ race }) =>
      race ? t('races.name', { number: race.number }) : t('races.wholeSession'),
    ),
  ].map(requireBoth<string>);
  return (
    candidates.find((names) => names && names[0] !== names[1]) ??
    mapPair(COMPARISON_SIDES, (side) => t(`compare.sail.${side}`))
  );
}
