import { describeHeadline, formatCount, type CoachPeriod } from '@luffline/protocol';

import {
  describeItems,
  findNamedQuantity,
  hasValue,
  isComparison,
  listRankings,
  type Item,
  type ItemQuery,
} from '../answer/items';
import type { Quantity } from '../answer/quantities';
import { createScope, listReferences, type Scope } from '../answer/scope';
import { createAnswer, mergeAnswers, selectTexts, type Answer } from '../answer/sentences';
import type { Subject } from '../question/types';
import { listSpecificSubjects, routeQuestion } from '../routeQuestion';
import { SAILING_QUANTITIES } from './legs';
import { createManoeuvreQuery, createMeansItem } from './manoeuvreMeans';

const QUANTITIES = { ...SAILING_QUANTITIES, topSpeed: 'maxSogKn' } as const;
/** The first that every race has decides which was best. */
const RANKING_QUANTITIES: Quantity[] = ['rank', 'pctPolar', 'vmgKn', 'sogKn'];
/** Their own answers compare the starts, legs, marks or results of several races. */
const CROSS_RACE_SUBJECTS: Subject[] = ['start', 'legs', 'marks', 'fleet', 'speedByWind'];

const SPEED_RANKING_TEXT =
  'Without a polar or a rival’s track I can go only by speed, which also depends on the wind.';

function createRaceItem(
  { statistics, conditions, debrief, result }: CoachPeriod,
  { question }: Scope,
): Item {
  const { raceNumber, avgSogKn, avgPctPolar, tacks, gybes } = statistics;
  const name = `race ${raceNumber}`;
  const isUpwindMetric = question.metrics.includes('vmg') || question.metrics.includes('angle');
  const type = question.pointsOfSail.at(0) ?? (isUpwindMetric ? 'upwind' : null);
  if (type) {
    return {
      name,
      introduction: `In ${name}, ${type === 'reach' ? 'reaching' : type},`,
      values: statistics[type],
    };
  }
  return {
    name,
    introduction: `In ${name}`,
    values: {
      ...statistics,
      sogKn: avgSogKn,
      pctPolar: avgPctPolar,
      twsKn: conditions.wind?.twsKn,
      lostS: debrief?.total.lostS,
      rank: result?.rank,
      tackCount: tacks.count,
      gybeCount: gybes.count,
    },
    note: (debrief && describeHeadline(debrief)) ?? undefined,
  };
}

/** Returns no paragraph unless one value of each race answers the question. */
function compareRaceValues(races: CoachPeriod[], scope: Scope): string[] {
  const { question } = scope;
  const subjects = listSpecificSubjects(question);
  const isAboutAdvice =
    question.operations.includes('advise') || question.subjects.includes('strengths');
  if (subjects.length > 1 || question.subjects.includes('legs') || isAboutAdvice) return [];
  const items = races.map((race) => createRaceItem(race, scope));
  const compareItems = (namedQuantity?: Quantity): string[] => {
    const commonQuantity = RANKING_QUANTITIES.find((key) =>
      items.every((item) => hasValue(item, key)),
    );
    const query: ItemQuery = {
      quantity: namedQuantity ?? commonQuantity ?? 'durationS',
      details: ['sogKn', 'distanceNm', 'durationS'],
      isQuantityNamed: namedQuantity !== undefined,
      isExplainedByNotes: namedQuantity === 'lostS',
    };
    const paragraphs = describeItems(items, query, scope);
    const isRankedBySpeed = !namedQuantity && commonQuantity === 'sogKn' && isComparison(question);
    return isRankedBySpeed ? [...paragraphs, SPEED_RANKING_TEXT] : paragraphs;
  };

  const [subject] = subjects;
  if (!subject) return compareItems(findNamedQuantity(question, QUANTITIES));
  if (subject === 'wind' && question.operations.includes('most')) return compareItems('twsKn');
  if (subject !== 'tacks' && subject !== 'gybes') return [];
  // "My worst tack of the race" is one manoeuvre in each race, not a mean.
  const isAboutOneManoeuvre =
    listRankings(question).length > 0
      ? !question.subjects.includes('eachRace')
      : listReferences(question, subject).length > 0;
  if (isAboutOneManoeuvre) return [];
  const type = subject === 'tacks' ? 'tack' : 'gybe';
  const isCount =
    question.metrics.length === 0
      ? question.operations.includes('most')
      : question.metrics[0] === 'count';
  if (isCount) return compareItems(`${type}Count`);
  const meansItems = races.map(({ statistics }) =>
    createMeansItem(statistics[subject], type, ` in race ${statistics.raceNumber}`),
  );
  return describeItems(meansItems, createManoeuvreQuery(scope), scope);
}

/** Answers a question about several races. */
export function answerRaces(races: CoachPeriod[], scope: Scope): Answer {
  const { question, context } = scope;
  const paragraphs = compareRaceValues(races, scope);
  if (paragraphs.length > 0) {
    const isCount = question.metrics[0] === 'count' && listSpecificSubjects(question).length === 0;
    return createAnswer(
      isCount && `You sailed ${formatCount(races.length, 'race')}.`,
      ...paragraphs,
    );
  }
  if (question.subjects.some((subject) => CROSS_RACE_SUBJECTS.includes(subject)))
    return routeQuestion(scope);
  return mergeAnswers(
    races.map((race) => {
      const { paragraphs: raceParagraphs, isAnswered } = routeQuestion(
        createScope(question, context, [race]),
      );
      const text = selectTexts(raceParagraphs).slice(0, 2).join('\n');
      return { paragraphs: [`Race ${race.statistics.raceNumber}: ${text}`], isAnswered };
    }),
  );
}
