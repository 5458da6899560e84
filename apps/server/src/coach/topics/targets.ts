import type { PointOfSail } from '@luffline/core';
import { formatDegrees, formatPercent } from '@luffline/protocol';

import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatSpeed } from '../answer/quantities';
import type { Scope } from '../answer/scope';
import {
  capitalizeText,
  createSubstituteAnswer,
  extendAnswer,
  joinSentences,
  prefixAnswer,
  type Answer,
} from '../answer/sentences';

const MIN_ON_PACE_PCT = 95;
const MIN_NEAR_PACE_PCT = 88;
/** Leeway and the error of the wind direction change a measured angle by about this much. */
const TARGET_ANGLE_TOLERANCE_DEG = 5;

function describeTarget(type: PointOfSail, { period, units }: Scope): string {
  const { targetSpeedKn, targetTwaDeg, pctTargetVmg } = period.statistics[type];
  if (targetSpeedKn === null || targetTwaDeg === null) return '';
  const share =
    pctTargetVmg === null ? '' : `, and you made ${formatPercent(pctTargetVmg)} of that VMG`;
  return `Your polar’s ${type} target is ${formatSpeed(targetSpeedKn, units)} at ${formatDegrees(targetTwaDeg)}${share}.`;
}

export function describeTargets(types: PointOfSail[], scope: Scope): string {
  return joinSentences(types.map((type) => describeTarget(type, scope)));
}

export function describePolarPace(percentage: number, targetName = 'polar'): string {
  const pace = percentage >= MIN_NEAR_PACE_PCT ? 'a little off the pace' : 'off the pace';
  return `You were ${percentage >= MIN_ON_PACE_PCT ? 'on the pace' : pace}, at ${formatPercent(percentage)} of ${targetName}.`;
}

function compareWithTargetAngle(type: PointOfSail, { period }: Scope): string {
  const { twaDeg, targetTwaDeg } = period.statistics[type];
  if (twaDeg === null || targetTwaDeg === null) return '';
  const direction = twaDeg < targetTwaDeg ? 'higher than' : 'lower than';
  const isOnTarget = Math.abs(twaDeg - targetTwaDeg) <= TARGET_ANGLE_TOLERANCE_DEG;
  return `${capitalizeText(type)} you sailed ${isOnTarget ? 'close to' : direction} your target angle, on average.`;
}

/** Adds the polar's target angles to `answer`, or else names the data that they require. */
export function addTargetAngles(answer: Answer, types: PointOfSail[], scope: Scope): Answer {
  const conclusion = joinSentences(types.map((type) => compareWithTargetAngle(type, scope)));
  if (conclusion)
    return prefixAnswer(conclusion, extendAnswer(answer, describeTargets(types, scope)));
  if (!scope.question.operations.includes('assess')) return answer;
  const isWindSpeedMissing = scope.period.conditions.wind?.twsKn === null;
  return createSubstituteAnswer(
    joinSentences([
      MISSING_DATA_TEXTS.targetAngle,
      isWindSpeedMissing && MISSING_DATA_TEXTS.windSpeed,
    ]),
    answer,
  );
}

/** Begins `answer` with a judgement of `pctPolar`, or else with the data that a judgement requires. */
export function addSpeedAssessment(
  answer: Answer,
  pctPolar: number | null,
  { period, question }: Scope,
): Answer {
  // Against a fleet, the quoted losses and gains are the judgement.
  const hasFleet = period.debrief?.reference.kind === 'fleet';
  if (!question.operations.includes('assess') || hasFleet) return answer;
  return pctPolar === null
    ? createSubstituteAnswer(MISSING_DATA_TEXTS.speedReference, answer)
    : prefixAnswer(describePolarPace(pctPolar), answer);
}
