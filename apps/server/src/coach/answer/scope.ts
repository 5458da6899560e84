import type { LegKind, PointOfSail } from '@luffline/core';
import {
  formatLegLabel,
  type CoachContext,
  type CoachLeg,
  type CoachPeriod,
  type DisplayUnits,
} from '@luffline/protocol';

import { SPECIFIC_SUBJECTS, type Question, type Reference } from '../question/types';

/** A question with the part of the session that it is about: the whole of it, or some races. */
export interface Scope {
  question: Question;
  context: CoachContext;
  units: DisplayUnits;
  /** Empty for the whole session. */
  raceNumbers: (number | null)[];
  /** The race if there is exactly one, and otherwise the whole session. */
  period: CoachPeriod;
  legs: CoachLeg[];
}

export const LEG_KINDS: Record<PointOfSail, LegKind> = {
  upwind: 'beat',
  reach: 'reach',
  downwind: 'run',
};

export function includesRace(
  { raceNumbers }: Pick<Scope, 'raceNumbers'>,
  raceNumber: number | null,
): boolean {
  return raceNumbers.length === 0 || raceNumbers.includes(raceNumber);
}

/** An empty `races` stands for the whole session. */
export function createScope(
  question: Question,
  context: CoachContext,
  races: CoachPeriod[],
): Scope {
  const raceNumbers = races.map(({ statistics }) => statistics.raceNumber);
  const legs = context.statistics.legs.filter(({ raceNumber }) =>
    includesRace({ raceNumbers }, raceNumber),
  );
  const period = races.length === 1 ? races[0] : context;
  return { question, context, units: context.units, raceNumbers, period, legs };
}

export function replaceParts(scope: Scope, parts: Partial<Question>): Scope {
  return { ...scope, question: { ...scope.question, ...parts } };
}

export function listReferences(
  { references }: Question,
  subject: Reference['subject'],
): Reference[] {
  return references.filter((reference) => reference.subject === subject);
}

/** Returns a list of the one item at `ordinal`, or an empty list. */
export function selectByOrdinal<Value>(values: Value[], ordinal: number): Value[] {
  const value = ordinal > 0 ? values[ordinal - 1] : values[values.length + ordinal];
  return value ? [value] : [];
}

export function splitByRace(legs: CoachLeg[]): CoachLeg[][] {
  const raceNumbers = new Set(legs.map(({ raceNumber }) => raceNumber));
  return [...raceNumbers].map((number) => legs.filter(({ raceNumber }) => raceNumber === number));
}

export function getLegKind({ name, type }: CoachLeg): LegKind {
  return name?.kind ?? LEG_KINDS[type];
}

export function isOnPointOfSail(leg: CoachLeg, pointOfSail: PointOfSail | null): boolean {
  return pointOfSail === null || getLegKind(leg) === LEG_KINDS[pointOfSail];
}

/** Returns the legs that the question names, in every race of the scope, or else all of them. */
export function selectLegs({ question, legs }: Scope): CoachLeg[] {
  const references = listReferences(question, 'legs');
  const { subjects, pointsOfSail } = question;
  if (!subjects.includes('legs') || references.length + pointsOfSail.length === 0) return legs;

  const numberedLegs = splitByRace(legs).flatMap((raceLegs) =>
    references.flatMap(({ pointOfSail, ordinal }) =>
      selectByOrdinal(
        raceLegs.filter((leg) => isOnPointOfSail(leg, pointOfSail)),
        ordinal,
      ),
    ),
  );
  // "Upwind speed on the first beat" names one leg, and "the first beat against the run" two.
  const isComparison = question.operations.includes('compare');
  const unnumberedPointsOfSail =
    references.length === 0 || (references.length === 1 && isComparison) ? pointsOfSail : [];
  // "Was I better on the second beat?" compares it with the earlier beats, or else the later ones.
  const isImplicitComparison =
    isComparison &&
    pointsOfSail.length === 0 &&
    !SPECIFIC_SUBJECTS.some((subject) => subjects.includes(subject)) &&
    references.every(
      ({ ordinal, pointOfSail }) => pointOfSail && ordinal === references[0].ordinal,
    );
  if (isImplicitComparison && splitByRace(legs).length === 1) {
    const endIndex = legs.findLastIndex((leg) => numberedLegs.includes(leg)) + 1;
    const isFirst = references[0].ordinal === 1 && endIndex > 0;
    return (isFirst ? legs : legs.slice(0, endIndex)).filter((leg) =>
      references.some(({ pointOfSail }) => isOnPointOfSail(leg, pointOfSail)),
    );
  }
  return legs.filter(
    (leg) =>
      numberedLegs.includes(leg) ||
      unnumberedPointsOfSail.some((pointOfSail) => isOnPointOfSail(leg, pointOfSail)),
  );
}

/** Returns the race number of `leg` if the scope has several races, and otherwise null. */
function getDisplayedRaceNumber(leg: CoachLeg, { legs }: Scope): number | null {
  return legs.every(({ raceNumber }) => raceNumber === leg.raceNumber) ? null : leg.raceNumber;
}

export function formatLegName(leg: CoachLeg, scope: Scope): string {
  if (!leg.name) return `Leg ${leg.number}`;
  return formatLegLabel({ name: leg.name, raceNumber: getDisplayedRaceNumber(leg, scope) });
}
