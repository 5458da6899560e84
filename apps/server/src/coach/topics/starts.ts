import { findMaxBy, findMinBy } from '@luffline/core';
import {
  describeObservation,
  formatDegrees,
  formatLostDistance,
  formatLostTime,
  type CoachStart,
} from '@luffline/protocol';

import { quoteCause, quoteDrill, quoteFinding } from '../answer/debriefQuotes';
import { isComparison } from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatSpeed } from '../answer/quantities';
import { includesRace, replaceParts, type Scope } from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  createSubstituteAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { answerSpeedAndAngle } from './speeds';

type Line = NonNullable<CoachStart['line']>;

const MAX_ON_TIME_S = 5;
const MIN_FULL_SPEED_FRACTION = 0.85;

function formatLinePosition(fractionFromPin: number): string {
  if (fractionFromPin < 0) return 'outside the pin';
  if (fractionFromPin > 1) return 'outside the committee boat';
  if (fractionFromPin > 2 / 3) return 'at the committee boat end';
  return fractionFromPin < 1 / 3 ? 'at the pin end' : 'mid-line';
}

function formatLineDistance(distanceM: number): string {
  return `${formatLostDistance(distanceM)} ${distanceM < 0 ? 'over' : 'behind'} the line`;
}

function findFleetLineDistanceM(raceNumber: number, { races }: Scope['context']): number | null {
  return (
    races.find(({ statistics }) => statistics.raceNumber === raceNumber)?.result?.lineDistanceM ??
    null
  );
}

function hasLineDistance({ line, raceNumber }: CoachStart, { context }: Scope): boolean {
  return line !== null || findFleetLineDistanceM(raceNumber, context) !== null;
}

function describeBias({ favoured, biasDeg }: Line): string {
  return favoured === 'square'
    ? 'The line was square.'
    : `The ${favoured} end was favoured by ${formatDegrees(biasDeg)}.`;
}

function describeCrossing({ lateS, fractionFromPin }: Line): string {
  if (lateS === null || fractionFromPin === null) return '';
  const timing =
    Math.round(lateS) === 0
      ? 'on time'
      : `${formatLostTime(lateS)} ${lateS > 0 ? 'late' : 'early'}`;
  return `You crossed ${timing}, ${formatLinePosition(fractionFromPin)}.`;
}

function describeStart(
  { raceNumber, sogKn, settledSogKn, line }: CoachStart,
  { context, period, question, units }: Scope,
): string {
  const gun =
    period === context && context.statistics.starts.length > 1
      ? `the gun of race ${raceNumber}`
      : 'the gun';
  const state = joinPhrases([
    line && formatLineDistance(line.distanceM),
    sogKn !== null && `doing ${formatSpeed(sogKn, units)}`,
  ]);
  // The Race tab shows the later speed only for a start without a line.
  const settledSpeed =
    !line && settledSogKn !== null ? `, against ${formatSpeed(settledSogKn, units)} once away` : '';
  const start = joinSentences([
    state && `At ${gun} you were ${state}${settledSpeed}.`,
    line && describeCrossing(line),
  ]);
  const fleetDistanceM = line ? null : findFleetLineDistanceM(raceNumber, context);
  if (fleetDistanceM !== null)
    return joinSentences([
      start,
      `Going by the other boats, you were ${formatLineDistance(fleetDistanceM)}.`,
    ]);
  const bias = line && describeBias(line);
  return joinSentences(question.metrics.includes('bias') ? [bias, start] : [start, bias]);
}

function describeAssessment({ line, sogKn, settledSogKn }: CoachStart): string {
  if (line && line.distanceM < 0) return 'You were over early.';
  if (line?.lateS && line.lateS > MAX_ON_TIME_S) return 'You were late.';
  if (sogKn === null || settledSogKn === null) return '';
  if (sogKn < MIN_FULL_SPEED_FRACTION * settledSogKn) return 'You were not yet up to speed.';
  if (!line) return 'You were up to speed.';
  return line.lateS === null ? '' : 'That was a good start.';
}

/** Ranks by the distance from the line if every start has one, and otherwise by speed. */
function describeExtremeStart(starts: CoachStart[], { question }: Scope): string {
  const hasLines = starts.every(({ line }) => line);
  const scoreStart = ({ line, sogKn, settledSogKn }: CoachStart): number => {
    if (!hasLines || !line) return (sogKn ?? 0) / (settledSogKn || 1);
    return line.distanceM < 0 ? -Infinity : -line.distanceM;
  };
  const isWorst = question.operations.includes('worst');
  const { raceNumber } = (isWorst ? findMinBy : findMaxBy)(starts, scoreStart);
  return `Race ${raceNumber} was your ${isWorst ? 'worst' : 'best'} start, going by how near ${hasLines ? 'the line' : 'full speed'} you were at the gun.`;
}

export function answerStarts(scope: Scope): Answer {
  const { context, period, question, units } = scope;
  const starts = context.statistics.starts.filter(({ raceNumber }) =>
    includesRace(scope, raceNumber),
  );
  if (starts.length === 0) {
    const references = [{ subject: 'legs', pointOfSail: null, ordinal: 1 } as const];
    return createSubstituteAnswer(
      context.races.length > 0
        ? 'Nothing was recorded at the gun. Start recording before the sequence.'
        : MISSING_DATA_TEXTS.race,
      answerSpeedAndAngle(replaceParts(scope, { subjects: ['legs'], references })),
    );
  }
  const lines = joinLines(starts.map((start) => describeStart(start, scope)));
  // "Speed on the line" is the speed at the gun, which is known without a line.
  const needsLine =
    question.metrics.includes('bias') ||
    (question.metrics.includes('lineDistance') && !question.metrics.includes('speed'));
  if (needsLine && starts.every(({ line }) => !line))
    return createNoDataAnswer(MISSING_DATA_TEXTS.line, lines);
  const isJudged =
    period.debrief?.reference.kind === 'fleet' ||
    starts.some(({ isGunEstimated }) => !isGunEstimated);
  if (question.metrics[0] === 'loss' && !isJudged)
    return createNoDataAnswer(MISSING_DATA_TEXTS.gun, lines);
  const cost = quoteCause('start', scope);
  const missedLines =
    period.debrief?.observations.filter(({ kind }) => kind === 'missedLine') ?? [];
  return createAnswer(
    quoteDrill('start', 'lateStart', scope),
    question.metrics.includes('loss') && cost,
    starts.length > 1 &&
      !needsLine &&
      isComparison(question) &&
      describeExtremeStart(starts, scope),
    joinSentences([
      starts.length === 1 && question.metrics[0] !== 'bias' && describeAssessment(starts[0]),
      lines,
    ]),
    cost,
    joinLines(missedLines.map((observation) => describeObservation(observation, units))),
    joinSentences([
      starts.some(({ isGunEstimated }) => isGunEstimated) &&
        'The time of the gun is estimated from your track.',
      starts.some((start) => !hasLineDistance(start, scope)) && MISSING_DATA_TEXTS.line,
    ]),
    quoteFinding('start', scope),
  );
}
