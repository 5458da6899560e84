import {
  findMaxBy,
  findMinBy,
  GAIN_CAUSES,
  type GainCause,
  type LegGain,
  type LossCause,
} from '@luffline/core';
import {
  CAUSE_NAMES,
  describeHeadline,
  describeReference,
  formatCount,
  formatLostTime,
  type CoachLeg,
  type CoachPeriod,
} from '@luffline/protocol';

import { quoteCause, quoteLegCause } from '../answer/debriefQuotes';
import { listRankings } from '../answer/items';
import { formatOrdinal, formatSpeed } from '../answer/quantities';
import {
  formatLegName,
  includesRace,
  isOnPointOfSail,
  selectLegs,
  type Scope,
} from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { selectMarkLegs } from './marks';

type Result = NonNullable<CoachPeriod['result']>;

const CAUSE_TEXTS: Record<GainCause, string> = {
  start: 'at the start',
  manoeuvres: 'in manoeuvres',
  distance: 'on distance sailed',
  speed: 'on speed',
};

/** Returns the races of the scope that the boat sailed in a fleet. */
export function listFleetRaces(scope: Scope): (CoachPeriod & { result: Result })[] {
  return scope.context.races.flatMap((race) =>
    race.result && includesRace(scope, race.statistics.raceNumber)
      ? { ...race, result: race.result }
      : [],
  );
}

/** A request holds no boat's name. */
function formatRivalName({ boatCount, rank, isRivalNamed }: Result): string {
  if (isRivalNamed) return 'that boat';
  if (boatCount === 2) return 'the other boat';
  return rank === 1 ? 'the runner-up' : 'the winner';
}

function formatGain(gainS: number): string {
  return `${gainS < 0 ? 'lost' : 'gained'} ${formatLostTime(gainS)}`;
}

function formatGainOnRival(gainS: number, result: Result): string {
  return `${formatGain(gainS)} ${gainS < 0 ? 'to' : 'on'} ${formatRivalName(result)}`;
}

function formatCauses({ gainsByCauseS }: LegGain): string {
  const causes = GAIN_CAUSES.filter((cause) => Math.round(gainsByCauseS[cause]) !== 0).sort(
    (a, b) => Math.abs(gainsByCauseS[b]) - Math.abs(gainsByCauseS[a]),
  );
  return joinPhrases(
    causes.map((cause) => `${formatGain(gainsByCauseS[cause])} ${CAUSE_TEXTS[cause]}`),
  );
}

export function describeResults(scope: Scope): string {
  const races = listFleetRaces(scope);
  return joinLines(
    races.map(({ result, statistics }) => {
      const { rank, boatCount, gapS, rivalGain } = result;
      const introduction = races.length > 1 ? `In race ${statistics.raceNumber} you` : 'You';
      const gap = gapS ? `, ${formatLostTime(gapS)} behind the winner` : '';
      const causes = scope.question.subjects.includes('fleet') && formatCauses(rivalGain);
      return joinSentences([
        result.isRivalNamed && `Over the race you ${formatGainOnRival(rivalGain.gainS, result)}.`,
        rank === null
          ? `${introduction} did not finish on this track.`
          : `${introduction} finished ${formatOrdinal(rank)} of the ${boatCount} boats tracked${gap}.`,
        causes && `Against ${formatRivalName(result)} you ${causes}.`,
      ]);
    }),
  );
}

function describeStanding(leg: CoachLeg, scope: Scope): string {
  if (!leg.standing) return '';
  const { rank, gapS, rankGain } = leg.standing;
  const end = leg.mark ? `Mark ${leg.mark.number}` : 'the finish';
  const change = rankGain
    ? `, ${rankGain > 0 ? 'up' : 'down'} ${formatCount(Math.abs(rankGain), 'place')}`
    : '';
  const gap = rank === 1 ? '' : `, ${formatLostTime(gapS)} behind the leader`;
  return `At ${end} (end of ${formatLegName(leg, scope)}) you were ${rankGain === 0 ? 'still ' : ''}${formatOrdinal(rank)}${change}${gap}.`;
}

function describeRivalGain(leg: CoachLeg, hasCauses: boolean, scope: Scope): string {
  const { standing, sogKn } = leg;
  const race = listFleetRaces(scope).find(
    ({ statistics }) => statistics.raceNumber === leg.raceNumber,
  );
  if (!race || !standing?.rivalGain) return '';
  const { rivalGain, rivalSogKn } = standing;
  const hasSpeeds =
    scope.question.metrics.includes('speed') && sogKn !== null && rivalSogKn !== null;
  const speeds = hasSpeeds
    ? `, averaging ${formatSpeed(sogKn, scope.units)} to their ${formatSpeed(rivalSogKn, scope.units)}`
    : '';
  const causes = formatCauses(rivalGain);
  return joinSentences([
    `On ${formatLegName(leg, scope)} you ${formatGainOnRival(rivalGain.gainS, race.result)}${speeds}.`,
    hasCauses && causes && `You ${causes}.`,
  ]);
}

/** Returns the leg with the largest gain or loss, in places if the question is about them. */
function findExtremeLeg(legs: CoachLeg[], { question: { metrics, operations } }: Scope): CoachLeg {
  const isGain =
    operations.includes('best') || metrics.includes('gain') !== operations.includes('least');
  return (isGain ? findMaxBy : findMinBy)(
    legs,
    ({ standing }) =>
      (metrics.includes('rank') ? standing?.rankGain : standing?.rivalGain?.gainS) ?? 0,
  );
}

function selectFleetLegs(scope: Scope): CoachLeg[] {
  const { subjects, pointsOfSail } = scope.question;
  if (subjects.includes('marks')) return selectMarkLegs(scope);
  if (subjects.includes('legs') || pointsOfSail.length === 0) return selectLegs(scope);
  return scope.legs.filter((leg) => pointsOfSail.some((type) => isOnPointOfSail(leg, type)));
}

/** The scope must have a fleet race. */
export function answerFleet(scope: Scope): Answer {
  const {
    question,
    period: { debrief },
  } = scope;
  const legs = selectFleetLegs(scope);
  const isWholeRace = legs.length === scope.legs.length;
  const describeLeg = (leg: CoachLeg, hasCauses: boolean): string =>
    question.metrics.includes('rank') || question.subjects.includes('marks')
      ? describeStanding(leg, scope)
      : describeRivalGain(leg, hasCauses, scope);
  const lines = joinLines(legs.map((leg) => describeLeg(leg, !isWholeRace)));
  if (lines && listRankings(question).length > 0) {
    return createAnswer(describeLeg(findExtremeLeg(legs, scope), true), describeResults(scope));
  }
  const hasMedian = debrief?.reference.kind === 'fleet' && debrief.reference.basis === 'median';
  const isRivalNamed = listFleetRaces(scope).some(({ result }) => result.isRivalNamed);
  return isWholeRace || !lines
    ? createAnswer(
        describeResults(scope),
        lines,
        hasMedian && !isRivalNamed && describeHeadline(debrief),
      )
    : createAnswer(lines);
}

/** Returns an empty string for a cause that the fleet's results do not measure. */
export function describeCauseInFleet(cause: LossCause, { period: { debrief } }: Scope): string {
  if (debrief?.reference.kind !== 'fleet' || !['start', 'tacks', 'gybes'].includes(cause))
    return '';
  const cost = [...debrief.losses, ...debrief.gains].find((candidate) => candidate.cause === cause);
  const outcome = cost
    ? `did ${cost.lostS < 0 ? 'better' : 'worse'}, by ${formatLostTime(cost.lostS)}`
    : 'were level';
  return `${CAUSE_NAMES[cause]}: you ${outcome}. ${describeReference(debrief.reference)}`;
}

function describeCourseSide(leg: CoachLeg, scope: Scope): string {
  if (!leg.standing?.sides) return '';
  const { favouredSide, ownSide, advantageS } = leg.standing.sides;
  const outcome = favouredSide
    ? `the ${favouredSide} paid, by ${formatLostTime(advantageS)}`
    : 'neither side clearly paid';
  return joinSentences([
    `On ${formatLegName(leg, scope)} ${outcome}.`,
    ownSide && `You went ${ownSide === 'middle' ? 'up the middle' : ownSide}.`,
  ]);
}

/** The scope must have a fleet race. */
export function answerCourseSide(scope: Scope): Answer {
  const lines = joinLines(selectLegs(scope).map((leg) => describeCourseSide(leg, scope)));
  return lines
    ? createAnswer(lines)
    : createNoDataAnswer('I can tell which side paid only on a beat where the boats split.');
}

/** The scope must have a fleet race. */
export function answerRoute(scope: Scope): Answer {
  const lines = joinLines(selectLegs(scope).map((leg) => quoteLegCause(leg, 'distance', scope)));
  return lines ? createAnswer(quoteCause('distance', scope), lines) : answerFleet(scope);
}
