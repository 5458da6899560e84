import { GAIN_CAUSES, type GainCause, type LegGain } from '@luffline/core';
import {
  describeHeadline,
  formatCount,
  formatLostTime,
  type CoachLeg,
  type CoachPeriod,
} from '@luffline/protocol';

import { quoteCause, quoteLegCause, quoteLegLoss } from './losses';
import { selectMarkLegs } from './marks';
import { formatOrdinal, formatSpeed } from './quantities';
import { formatLegName, isInPeriod, isOnPointOfSail, selectLegs, type Scope } from './scope';
import {
  createAnswer,
  createNoDataAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  type Answer,
} from './sentences';

type Result = NonNullable<CoachPeriod['result']>;

const CAUSE_TEXTS: Record<GainCause, string> = {
  start: 'at the start',
  manoeuvres: 'in manoeuvres',
  distance: 'on distance sailed',
  speed: 'on speed',
};

/** Returns the races of the scope that the boat sailed in a fleet. */
export function listFleetRaces({ context, period }: Scope): (CoachPeriod & { result: Result })[] {
  return context.races.flatMap((race) =>
    race.result && isInPeriod(period, race.statistics.raceNumber)
      ? { ...race, result: race.result }
      : [],
  );
}

/** A request holds no boat's name. */
function formatRivalName({ boatCount, rank }: Result): string {
  if (boatCount === 2) return 'the other boat';
  return rank === 1 ? 'the runner-up' : 'the winner';
}

function formatGain(gainS: number): string {
  return `${gainS < 0 ? 'lost' : 'gained'} ${formatLostTime(gainS)}`;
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
      const gap = gapS ? `, ${formatLostTime(gapS)} behind ${formatRivalName(result)}` : '';
      const causes = formatCauses(rivalGain);
      return joinSentences([
        rank === null
          ? `${introduction} did not finish on this track.`
          : `${introduction} finished ${formatOrdinal(rank)} of the ${boatCount} boats tracked${gap}.`,
        causes && `Against ${formatRivalName(result)} you ${causes}.`,
      ]);
    }),
  );
}

function describeStanding({ standing, mark }: CoachLeg): string {
  if (!standing) return '';
  const { rank, gapS, rankGain } = standing;
  const change = rankGain
    ? `, ${rankGain > 0 ? 'up' : 'down'} ${formatCount(Math.abs(rankGain), 'place')}`
    : '';
  const gap = rank === 1 ? '' : `, ${formatLostTime(gapS)} behind the leader`;
  return `You were ${formatOrdinal(rank)} at ${mark ? `Mark ${mark.number}` : 'the finish'}${change}${gap}.`;
}

function describeFleetLeg(leg: CoachLeg, hasDetail: boolean, scope: Scope): string {
  const { standing, sogKn } = leg;
  const race = listFleetRaces(scope).find(
    ({ statistics }) => statistics.raceNumber === leg.raceNumber,
  );
  if (!race || !standing?.rivalGain) return describeStanding(leg);
  const { rivalGain, rivalSogKn } = standing;
  const hasSpeeds =
    scope.question.metrics.includes('speed') && sogKn !== null && rivalSogKn !== null;
  const speeds = hasSpeeds
    ? `, averaging ${formatSpeed(sogKn, scope.units)} to their ${formatSpeed(rivalSogKn, scope.units)}`
    : '';
  const causes = formatCauses(rivalGain);
  return joinSentences([
    `On ${formatLegName(leg, scope)} you ${formatGain(rivalGain.gainS)} ${rivalGain.gainS < 0 ? 'to' : 'on'} ${formatRivalName(race.result)}${speeds}.`,
    hasDetail && causes && `You ${causes}.`,
    describeStanding(leg),
    hasDetail && race.result.boatCount > 2 && quoteLegLoss(leg, scope),
  ]);
}

/** The scope must have a fleet race. */
export function answerFleet(scope: Scope): Answer {
  const { subjects, pointsOfSail } = scope.question;
  const { debrief } = scope.period;
  const legs = subjects.includes('marks')
    ? selectMarkLegs(scope)
    : selectLegs(scope).filter(
        (leg) =>
          subjects.includes('legs') ||
          pointsOfSail.length === 0 ||
          pointsOfSail.some((type) => isOnPointOfSail(leg, type)),
      );
  const isWholeRace = legs.length === scope.legs.length || legs.length === 0;
  const lines = joinLines(legs.map((leg) => describeFleetLeg(leg, !isWholeRace, scope)));
  const hasMedian = debrief?.reference.kind === 'fleet' && debrief.reference.basis === 'median';
  return isWholeRace || !lines
    ? createAnswer(describeResults(scope), lines, hasMedian && describeHeadline(debrief))
    : createAnswer(lines);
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
