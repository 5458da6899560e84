import { isOverstood, type PointOfSail } from '@luffline/core';
import { DRILLS, formatCount, formatLostDistance, type CoachLeg } from '@luffline/protocol';

import { isDetailRequested, quoteCause, quoteDrill, quoteFinding } from '../answer/debriefQuotes';
import {
  describeItems,
  describeRank,
  findNamedQuantity,
  listRankings,
  type Item,
} from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import type { Quantity } from '../answer/quantities';
import {
  formatLegName,
  getLegKind,
  isOnPointOfSail,
  listReferences,
  selectByOrdinal,
  selectLegs,
  splitByRace,
  type Scope,
} from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  createSubstituteAnswer,
  joinLines,
  type Answer,
} from '../answer/sentences';
import type { Metric } from '../question/types';
import { describeLegs } from './legs';
import { answerLosses } from './losses';

const QUANTITIES: Partial<Record<Metric, Quantity>> = {
  entrySpeed: 'entrySpeedKn',
  exitSpeed: 'exitSpeedKn',
};
const LEG_QUANTITIES: Partial<Record<Metric, Quantity>> = {
  vmg: 'vmgKn',
  distance: 'distanceNm',
  duration: 'durationS',
};
const DETAILS: Quantity[] = ['entrySpeedKn', 'exitSpeedKn', 'lostM'];

/** A leeward mark ends a run, or a reach that a beat follows. */
function endsAtMark(leg: CoachLeg, pointOfSail: PointOfSail | null, raceLegs: CoachLeg[]): boolean {
  const nextLeg = raceLegs.at(raceLegs.indexOf(leg) + 1);
  const isBeforeBeat = getLegKind(leg) === 'reach' && nextLeg && getLegKind(nextLeg) === 'beat';
  if (leg.mark === null) return false;
  return isBeforeBeat && pointOfSail
    ? pointOfSail === 'downwind'
    : isOnPointOfSail(leg, pointOfSail);
}

/** Returns the legs that end at the marks that the question names, or else at any mark. */
export function selectMarkLegs(scope: Scope): CoachLeg[] {
  const { question, legs } = scope;
  const references = listReferences(question, 'marks');
  if (references.length === 0 && question.subjects.includes('legs')) {
    return selectLegs(scope).filter(({ mark }) => mark);
  }
  const pointsOfSail = question.pointsOfSail.length > 0 ? question.pointsOfSail : [null];
  return splitByRace(legs).flatMap((raceLegs) =>
    references.length > 0
      ? references.flatMap(({ pointOfSail, ordinal }) =>
          selectByOrdinal(
            raceLegs.filter((leg) => endsAtMark(leg, pointOfSail, raceLegs)),
            ordinal,
          ),
        )
      : raceLegs.filter((leg) => pointsOfSail.some((type) => endsAtMark(leg, type, raceLegs))),
  );
}

function createMarkItem(leg: CoachLeg, scope: Scope): Item {
  const name = `Mark ${leg.mark?.number} (end of ${formatLegName(leg, scope)})`;
  return { name, introduction: `At ${name}`, values: leg.mark?.rounding ?? {} };
}

function describeRoundingRank(item: Item, scope: Scope): string {
  const allItems = scope.legs.filter(({ mark }) => mark).map((leg) => createMarkItem(leg, scope));
  return describeRank({ ...item, name: 'that' }, allItems, {
    quantity: 'lostM',
    quantityName: 'distance lost',
    pluralNoun: 'roundings',
  });
}

function quoteRoundingDrill(scope: Scope): string {
  const { operations, pointsOfSail } = scope.question;
  if (pointsOfSail.length === 0) return quoteDrill('roundings', 'leewardRounding', scope);
  const drills = {
    upwind: DRILLS.windwardRounding,
    reach: DRILLS.wingRounding,
    downwind: DRILLS.leewardRounding,
  };
  return operations.includes('advise') ? `Try this: ${drills[pointsOfSail[0]].drill}` : '';
}

export function answerMarks(scope: Scope): Answer {
  const { question, context } = scope;
  const markCount = scope.legs.filter(({ mark }) => mark).length;
  if (markCount === 0) {
    return createSubstituteAnswer(
      MISSING_DATA_TEXTS[context.races.length > 0 ? 'marks' : 'race'],
      answerLosses(scope),
    );
  }
  const items = selectMarkLegs(scope).map((leg) => createMarkItem(leg, scope));
  const countText = `You rounded ${formatCount(markCount, 'mark')}.`;
  if (items.length === 0)
    return createNoDataAnswer(`I found no such mark. ${countText}`, quoteCause('roundings', scope));

  // "How long did it take to reach the windward mark?" is about the leg before it.
  const legQuantity = question.metrics.includes('loss')
    ? undefined
    : findNamedQuantity(question, LEG_QUANTITIES);
  if (legQuantity) return createAnswer(...describeLegs(selectMarkLegs(scope), legQuantity, scope));

  const quantity = findNamedQuantity(question, QUANTITIES) ?? 'lostM';
  const paragraphs = describeItems(
    items,
    { quantity, details: DETAILS, isQuantityNamed: false },
    scope,
  );
  const isCount = question.metrics[0] === 'count';
  if (paragraphs.length === 0 && !isCount)
    return createNoDataAnswer(MISSING_DATA_TEXTS.sparseFixes, countText);
  // The detail separates windward from leeward roundings.
  const hasDetail = question.pointsOfSail.length > 1 || isDetailRequested(question);
  const isOverview =
    items.length === markCount && markCount > 1 && listRankings(question).length === 0;
  return createAnswer(
    quoteRoundingDrill(scope),
    isCount ? countText : isOverview && quoteCause('roundings', scope, hasDetail),
    items.length === 1 && !isCount && describeRoundingRank(items[0], scope),
    ...paragraphs,
  );
}

function describeOffset(offsetM: number): string {
  const distance = formatLostDistance(offsetM);
  return isOverstood(offsetM)
    ? `overstanding by ${distance}`
    : `without overstanding (${distance} beyond it)`;
}

function describeApproach(leg: CoachLeg, scope: Scope): string {
  const { overstoodM, approachSide } = leg;
  const introduction = `On ${formatLegName(leg, scope)}`;
  const layline = approachSide ? `the ${approachSide} layline` : 'the layline';
  if (overstoodM !== null)
    return `${introduction} you came in on ${layline}, ${describeOffset(overstoodM)}.`;
  return approachSide
    ? `${introduction} you came in on ${layline}, and a wind shift could explain your course.`
    : `${introduction} there was no tack onto a layline to measure.`;
}

export function answerLaylines(scope: Scope): Answer {
  const isByMark = listReferences(scope.question, 'marks').length > 0;
  const beats = (isByMark ? selectMarkLegs(scope) : selectLegs(scope)).filter(
    ({ type }) => type === 'upwind',
  );
  if (beats.length === 0)
    return createNoDataAnswer('I measure laylines only on a beat, and found no such beat.');
  const lines = joinLines(beats.map((leg) => describeApproach(leg, scope)));
  const drill = quoteFinding('laylines', scope) || quoteDrill('overstanding', 'overstand', scope);
  const distancesM = beats.flatMap(({ overstoodM }) => overstoodM ?? []);
  if (distancesM.length === 0)
    return createNoDataAnswer(
      'I could not measure an overstand.',
      lines,
      ...describeLegs(beats, 'distanceNm', scope),
      drill,
    );

  const cost =
    beats.length === scope.legs.filter(({ type }) => type === 'upwind').length &&
    quoteCause('overstanding', scope);
  const conclusion = distancesM.some(isOverstood)
    ? 'You overstood.'
    : 'You did not clearly overstand.';
  return createAnswer(drill, cost || conclusion, lines);
}
