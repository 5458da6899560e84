import { mapPair, requireBoth, type Pair, type RaceReport } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useBoats, useOwnBoats } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { useRaces } from '@/hooks/useRaces';
import { useFinishedSession } from '@/hooks/useSession';

import type { FleetParams } from '../fleet/fleetNavigation';

export type ComparisonSide = 'first' | 'second';

export const COMPARISON_SIDES: Pair<ComparisonSide> = ['first', 'second'];

/** One side of a comparison. */
export interface ComparedSession {
  session: Session;
  /** Null while the track loads. */
  races: RaceReport[] | null;
  /** Null for the whole session. */
  race: RaceReport | null;
}

/** Reads the route's `first` and `firstRaceId`, or `second` and `secondRaceId`. */
function useComparedSession(side: ComparisonSide): ComparedSession | null {
  const params = useLocalSearchParams<Record<ComparisonSide | `${ComparisonSide}RaceId`, string>>();
  const session = useFinishedSession(params[side] ?? '');
  const races = useRaces(session);
  const race = races?.find(({ id }) => id === params[`${side}RaceId`]) ?? null;
  return session && { session, races, race };
}

/** A side is null until a finished session is chosen for it. */
export function useComparedSessions(): Pair<ComparedSession | null> {
  return [useComparedSession('first'), useComparedSession('second')];
}

/** Returns the fleet link that sets the two against each other, with the sailor's own first. */
export function useSharedFleet(selections: Pair<ComparedSession> | null): FleetParams | null {
  const firstId = selections?.[0].session.id ?? '';
  const fleet = useQuery(({ fleets }) => fleets.findFleet(firstId), [firstId]);
  const ownBoatIds = useOwnBoats().map(({ id }) => id);
  if (!selections) return null;

  const [first, second] = mapPair(selections, ({ session }) => session);
  if (first.id === second.id || !fleet?.sessionIds.includes(second.id)) return null;
  const isSwapped = !ownBoatIds.includes(first.boatId) && ownBoatIds.includes(second.boatId);
  const [subject, rival] = isSwapped ? [second, first] : [first, second];
  const gunT = (selections[0].race ?? selections[1].race)?.gunT;
  return { sessionId: subject.id, boat: subject.id, reference: rival.id, gunT };
}

/** Returns the first of the boat, session and race names that differs between the selections. */
export function useComparedNames(selections: Pair<ComparedSession>): Pair<string> {
  const { t } = useTranslation();
  const boats = useBoats();
  const candidates = [
    mapPair(
      selections,
      ({ session }) => boats.find(({ id }) => id === session.boatId)?.name ?? null,
    ),
    mapPair(selections, ({ session }) => session.name),
    mapPair(selections, ({ race }) =>
      race ? t('races.name', { number: race.number }) : t('races.wholeSession'),
    ),
  ].map(requireBoth<string>);
  return (
    candidates.find((names) => names && names[0] !== names[1]) ??
    mapPair(COMPARISON_SIDES, (side) => t(`compare.session.${side}`))
  );
}
