import { calculateMean, type Grade, type ManoeuvreType } from '@luffline/core';
import { formatCount, formatPercent, type CoachManoeuvre } from '@luffline/protocol';

import type { Item } from '../answer/items';
import { formatLegName, includesRace, selectLegs, type Scope } from '../answer/scope';
import { joinPhrases } from '../answer/sentences';

interface ManoeuvreItem extends Item {
  manoeuvre: CoachManoeuvre;
  /** From 1, among the racing manoeuvres of its type. 0 for any other. */
  number: number;
}

const GRADES: Grade[] = ['A', 'B', 'C', 'D', 'E'];
const MAX_NAMED_COUNT = 5;
const MIN_TREND_COUNT = 4;
/** A smaller change in speed kept between the first and second halves is noise. */
const MIN_TREND_PCT = 5;
const MAX_TREND_VALUE_COUNT = 30;

const CONTEXT_TEXTS = {
  preStart: 'before the start',
  rounding: 'in a rounding',
  quickPair: 'in a quick pair',
  outsideRace: 'outside the race',
};

function createItem(
  manoeuvre: CoachManoeuvre,
  racingManoeuvres: CoachManoeuvre[],
  scope: Scope,
): ManoeuvreItem {
  const { type, toSide, context, grade, legNumber, turnAngleDeg, distanceLostM } = manoeuvre;
  const leg = scope.legs.find((candidate) => candidate.number === legNumber);
  const detail = `(to ${toSide}${leg ? `, on ${formatLegName(leg, scope)}` : ''})`;
  const number = racingManoeuvres.indexOf(manoeuvre) + 1;
  const name =
    context === 'racing'
      ? `${type} ${number} of ${racingManoeuvres.length} ${detail}`
      : `a ${type} ${CONTEXT_TEXTS[context]} ${detail}`;
  return {
    manoeuvre,
    number,
    name,
    introduction: `In ${name}`,
    // The app hides the speeds of an ungraded turn.
    values: grade ? { ...manoeuvre, lostM: distanceLostM } : { turnAngleDeg },
    note: grade ? `That is grade ${grade}.` : undefined,
  };
}

/** Returns the manoeuvres of `type` on the legs and to the side that the question names. */
export function listManoeuvreItems(type: ManoeuvreType, scope: Scope): ManoeuvreItem[] {
  const { context, question } = scope;
  const manoeuvres = (context.manoeuvres ?? []).filter(
    (manoeuvre) => manoeuvre.type === type && includesRace(scope, manoeuvre.raceNumber),
  );
  const racingManoeuvres = manoeuvres.filter((manoeuvre) => manoeuvre.context === 'racing');
  const legs = selectLegs(scope);
  return manoeuvres
    .filter(
      ({ legNumber }) => legs === scope.legs || legs.some(({ number }) => number === legNumber),
    )
    .filter(({ toSide }) => question.sides.length !== 1 || toSide === question.sides[0])
    .map((manoeuvre) => createItem(manoeuvre, racingManoeuvres, scope));
}

/** Returns the items that the app's averages and rankings use, or all of them if there are none. */
export function selectCountedItems(items: ManoeuvreItem[]): ManoeuvreItem[] {
  const racingItems = items.filter(({ manoeuvre }) => manoeuvre.context === 'racing');
  return racingItems.length > 0 ? racingItems : items;
}

export function describeUncountedItems(items: ManoeuvreItem[]): string {
  const phrases = Object.entries(CONTEXT_TEXTS).map(([context, text]) => {
    const { length } = items.filter(({ manoeuvre }) => manoeuvre.context === context);
    return length > 0 && `${length} ${text}`;
  });
  return phrases.some(Boolean) ? `Your averages leave out ${joinPhrases(phrases)}.` : '';
}

export function describeGrades(type: ManoeuvreType, items: ManoeuvreItem[]): string {
  const gradedItems = items.filter(
    ({ manoeuvre }) => manoeuvre.context === 'racing' && manoeuvre.grade,
  );
  if (gradedItems.length === 0) return '';
  if (gradedItems.length === 1)
    return `Your one ${type} was grade ${gradedItems[0].manoeuvre.grade}.`;
  const phrases = GRADES.map((grade) => {
    const numbers = gradedItems
      .filter(({ manoeuvre }) => manoeuvre.grade === grade)
      .map(({ number }) => number);
    const names =
      numbers.length <= MAX_NAMED_COUNT
        ? ` (${type}${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')})`
        : '';
    return numbers.length > 0 && `${numbers.length} × ${grade}${names}`;
  });
  return `Your ${formatCount(gradedItems.length, type)} were graded ${joinPhrases(phrases)}.`;
}

/** Every item must be graded. */
export function describeTrend(type: ManoeuvreType, items: ManoeuvreItem[]): string {
  const percentages = items.map(({ manoeuvre }) => manoeuvre.speedKeptPct);
  const sequence = `In order, ${items.length > MAX_TREND_VALUE_COUNT ? 'the last of them' : 'they'} kept ${joinPhrases(percentages.slice(-MAX_TREND_VALUE_COUNT).map(formatPercent))} of your speed.`;
  if (items.length < MIN_TREND_COUNT)
    return `There are too few ${type}s to show a trend. ${sequence}`;
  const halfCount = Math.floor(items.length / 2);
  const [firstPct, lastPct] = [percentages.slice(0, halfCount), percentages.slice(-halfCount)].map(
    (half) => calculateMean(half, (percentage) => percentage) ?? 0,
  );
  const change = lastPct > firstPct ? 'got better' : 'got worse';
  const trend = Math.abs(lastPct - firstPct) < MIN_TREND_PCT ? 'stayed about the same' : change;
  return `Your ${type}s ${trend} as you went on. ${sequence}`;
}
