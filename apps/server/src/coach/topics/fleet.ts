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
  formatDuration,
  formatLostTime,
  type CoachLeg,
  type CoachPeriod,
} from '@luffline/protocol';

import { listRankings } from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatOrdinal, formatSpeed } from '../answer/quantities';
import {
  formatLegName,
  includesRace,
  isOnPointOfSail,
  listReferences,
  selectByOrdinal,
  selectLegs,
  type Scope,
} from '../answer/scope';
import {
  createAnswer,
  createSubstituteAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  selectTexts,
  type Answer,
} from '../answer/sentences';
import type { Term } from '../question/types';
import { selectMarkLegs } from './marks';

type Result = NonNullable<CoachPeriod['result']>;

const CAUSE_TEXTS: Record<GainCause, string> = {
  start: 'at the start',
  manoeuvres: 'in manoeuvres',
  distance: 'on distance sailed',
  speed: 'on speed',
};

const GAIN_CAUSES_BY_LOSS_CAUSE: Partial<Record<LossCause, GainCause>> = {
  start: 'start',
  tacks: 'manoeuvres',
  gybes: 'manoeuvres',
  distance: 'distance',
};

const FINISH_GAP_TERMS: Term[] = ['fleet', 'races', 'eachRace', 'rank', 'distance', 'duration'];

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
  if (gainS === 0) return `were level with ${formatRivalName(result)}`;
  return `${formatGain(gainS)} ${gainS < 0 ? 'to' : 'on'} ${formatRivalName(result)}`;
}

function formatLead(leadS: number, boatName: string): string {
  if (leadS === 0) return `level with ${boatName}`;
  return `${formatDuration(Math.abs(leadS))} ${leadS < 0 ? 'behind' : 'ahead of'} ${boatName}`;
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
      const gap = gapS ? `, ${formatDuration(gapS)} behind the winner` : '';
      const causes =
        scope.question.subjects.includes('fleet') &&
        !isAgainstMedian(scope) &&
        formatCauses(rivalGain);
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

/** Returns the boat's result in the race of `leg`. */
export function findResult(leg: CoachLeg, scope: Scope): Result | undefined {
  return listFleetRaces(scope).find(({ statistics }) => statistics.raceNumber === leg.raceNumber)
    ?.result;
}

/** Returns an empty string unless the question names a rival that completed `leg`. */
function formatGapToRival(leg: CoachLeg, scope: Scope): string {
  const result = findResult(leg, scope);
  if (!result?.isRivalNamed || !leg.standing?.rivalGain) return '';
  const leadS = scope.legs
    .filter(({ raceNumber, number }) => raceNumber === leg.raceNumber && number <= leg.number)
    .reduce((sumS, { standing }) => sumS + (standing?.rivalGain?.gainS ?? 0), 0);
  return formatLead(leadS, formatRivalName(result));
}

function describeStanding(leg: CoachLeg, scope: Scope): string {
  if (!leg.standing) return '';
  const { rank, gapS, rankGain } = leg.standing;
  const end = leg.mark ? `Mark ${leg.mark.number}` : 'the finish';
  const phrases = selectTexts([
    `${rankGain === 0 ? 'still ' : ''}${formatOrdinal(rank)}`,
    rankGain ? `${rankGain > 0 ? 'up' : 'down'} ${formatCount(Math.abs(rankGain), 'place')}` : '',
    formatGapToRival(leg, scope) || (rank > 1 && `${formatDuration(gapS)} behind the leader`),
  ]);
  return `At ${end} (end of ${formatLegName(leg, scope)}) you were ${phrases.join(', ')}.`;
}

function describeRivalGain(leg: CoachLeg, hasCauses: boolean, scope: Scope): string {
  const { standing, sogKn } = leg;
  const result = findResult(leg, scope);
  if (!result || !standing?.rivalGain) return '';
  const { rivalGain, rivalSogKn } = standing;
  const hasSpeeds =
    scope.question.metrics.includes('speed') && sogKn !== null && rivalSogKn !== null;
  const speeds = hasSpeeds
    ? `, averaging ${formatSpeed(sogKn, scope.units)} to their ${formatSpeed(rivalSogKn, scope.units)}`
    : '';
  const causes = formatCauses(rivalGain);
  return joinSentences([
    `On ${formatLegName(leg, scope)} you ${formatGainOnRival(rivalGain.gainS, result)}${speeds}.`,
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

/** Counts the legs on which the boat's mean speed exceeded the rival's. */
function compareSpeeds(legs: CoachLeg[], result: Result): string {
  const fasterCount = legs.filter(
    ({ sogKn, standing }) => (sogKn ?? 0) > (standing?.rivalSogKn ?? Infinity),
  ).length;
  if (fasterCount === legs.length / 2)
    return `You were faster than ${formatRivalName(result)} on half of those legs.`;
  const isFaster = fasterCount > legs.length / 2;
  const legCount = isFaster ? fasterCount : legs.length - fasterCount;
  const share = legCount < legs.length ? ` on ${legCount} of ${legs.length} legs` : '';
  return `You were ${isFaster ? 'faster' : 'slower'} than ${formatRivalName(result)}${share}.`;
}

/** Answers a question about places and gaps. */
function answerStandings(legs: CoachLeg[], scope: Scope): Answer {
  const { subjects, metrics, operations, pointsOfSail } = scope.question;
  const lines = joinLines(legs.map((leg) => describeStanding(leg, scope)));
  if (listRankings(scope.question).length > 0) {
    return createAnswer(
      describeStanding(findExtremeLeg(legs, scope), scope),
      describeResults(scope),
    );
  }
  if (subjects.includes('legs') || subjects.includes('marks') || pointsOfSail.length > 0)
    return createAnswer(lines);
  const isOnlyResultAsked = metrics.length === 1 && operations.length === 0;
  return createAnswer(describeResults(scope), !isOnlyResultAsked && lines);
}

/** Answers "How far behind 4th was I?" Returns null unless the question has a place other than 1st. */
export function answerGapsToPlaces(scope: Scope): Answer | null {
  const { subjects, metrics, operations, pointsOfSail } = scope.question;
  const ordinals = listReferences(scope.question, 'fleet').map(({ ordinal }) => ordinal);
  if (ordinals.every((ordinal) => ordinal === 1) && !operations.includes('compareAdjacent'))
    return null;
  const races = listFleetRaces(scope);
  const lines = races.map(({ statistics, result: { rank, gapS, finishGapsS } }) => {
    if (rank === null || gapS === null) return '';
    const leads = finishGapsS.map((otherGapS, index) =>
      index + 1 === rank ? '' : formatLead(otherGapS - gapS, formatOrdinal(index + 1)),
    );
    const ranks = ordinals.length > 0 ? ordinals : [rank - 1, rank + 1];
    const gaps = joinPhrases(ranks.flatMap((otherRank) => selectByOrdinal(leads, otherRank)));
    const introduction = races.length > 1 ? `In race ${statistics.raceNumber} you` : 'You';
    return gaps && `${introduction} finished ${formatOrdinal(rank)}, ${gaps}.`;
  });
  const isFinishGapAsked =
    !operations.includes('explain') &&
    [...subjects, ...metrics, ...pointsOfSail].every((term) => FINISH_GAP_TERMS.includes(term));
  return isFinishGapAsked && joinLines(lines)
    ? createAnswer(joinLines(lines))
    : createSubstituteAnswer(MISSING_DATA_TEXTS.boatByPlace, answerFleet(scope));
}

/** The scope must have a fleet race. */
export function answerFleet(scope: Scope): Answer {
  const { question, period } = scope;
  const [{ result }] = listFleetRaces(scope);
  const namedLegs = selectFleetLegs(scope);
  const legs = namedLegs.filter(({ standing }) => standing);
  if (legs.length === 0) return createAnswer(describeResults(scope));
  if (question.metrics.includes('rank') || question.subjects.includes('marks'))
    return answerStandings(legs, scope);
  if (listRankings(question).length > 0) {
    return createAnswer(
      describeRivalGain(findExtremeLeg(legs, scope), true, scope),
      describeResults(scope),
    );
  }

  const isWholeRace = namedLegs.length === scope.legs.length;
  return createAnswer(
    question.metrics.includes('speed') && compareSpeeds(legs, result),
    isWholeRace && describeResults(scope),
    isWholeRace && isAgainstMedian(scope) && period.debrief
      ? describeHeadline(period.debrief)
      : joinLines(legs.map((leg) => describeRivalGain(leg, !isWholeRace, scope))),
  );
}

/** Whether the question compares with the fleet's median, as the debrief does, and not with one boat. */
export function isAgainstMedian({ period: { debrief }, question }: Scope): boolean {
  return (
    !question.isAboutRival &&
    debrief?.reference.kind === 'fleet' &&
    debrief.reference.basis === 'median'
  );
}

/** Returns an empty string for a cause that the fleet's results do not measure. */
export function describeCauseInFleet(cause: LossCause, scope: Scope): string {
  const { debrief } = scope.period;
  const gainCause = GAIN_CAUSES_BY_LOSS_CAUSE[cause];
  if (debrief?.reference.kind !== 'fleet' || !gainCause) return '';
  if (scope.question.isAboutRival) {
    return joinLines(
      listFleetRaces(scope).map(
        ({ result }) =>
          `Over the race you ${formatGainOnRival(result.rivalGain.gainsByCauseS[gainCause], result)} ${CAUSE_TEXTS[gainCause]}.`,
      ),
    );
  }
  const cost = [...debrief.losses, ...debrief.gains].find((candidate) => candidate.cause === cause);
  const outcome = cost
    ? `did ${cost.lostS < 0 ? 'better' : 'worse'}, by ${formatLostTime(cost.lostS)}`
    : 'were level';
  return `${CAUSE_NAMES[cause]}: you ${outcome}. ${describeReference(debrief.reference)}`;
}
