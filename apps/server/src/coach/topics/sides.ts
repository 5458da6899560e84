import type { PointOfSail } from '@luffline/core';
import { describeObservation, formatDegrees } from '@luffline/protocol';

import { quoteFinding } from '../answer/debriefQuotes';
import { formatMinutes, formatSpeed, formatVmg } from '../answer/quantities';
import type { Scope } from '../answer/scope';
import {
  capitalizeText,
  createAnswer,
  createSubstituteAnswer,
  joinLines,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import {
  answerSpeedAndAngle,
  createNoSailingAnswer,
  POINT_OF_SAIL_NAMES,
  selectPointsOfSail,
} from './speeds';

function describeSides(type: PointOfSail, { period, question, units }: Scope): string {
  const { portSogKn, starboardSogKn, portVmgKn, starboardVmgKn, portTwaDeg, starboardTwaDeg } =
    period.statistics[type];
  if (portSogKn === null || starboardSogKn === null) return '';
  const [portSpeed, starboardSpeed] = [
    formatSpeed(portSogKn, units),
    formatSpeed(starboardSogKn, units),
  ];
  const fasterSide = portSogKn > starboardSogKn ? 'port' : 'starboard';
  const conclusion =
    portSpeed === starboardSpeed ? 'equally fast on both tacks' : `faster on ${fasterSide}`;
  const sentences = [
    `${capitalizeText(POINT_OF_SAIL_NAMES[type])} you were ${conclusion}: ${portSpeed} on port and ${starboardSpeed} on starboard.`,
    portVmgKn !== null &&
      starboardVmgKn !== null &&
      portTwaDeg !== null &&
      starboardTwaDeg !== null &&
      `Your ${POINT_OF_SAIL_NAMES[type]} VMG was ${formatVmg(portVmgKn, units)} at ${formatDegrees(portTwaDeg)} on port, and ${formatVmg(starboardVmgKn, units)} at ${formatDegrees(starboardTwaDeg)} on starboard.`,
  ];
  const isVmgAsked = question.metrics.includes('vmg') || question.metrics.includes('angle');
  return joinSentences(isVmgAsked ? sentences.reverse() : sentences);
}

function describeSideDurations(type: PointOfSail, { period }: Scope): string {
  const { portDurationS, starboardDurationS } = period.statistics[type];
  if (!portDurationS || !starboardDurationS) return '';
  return `${capitalizeText(POINT_OF_SAIL_NAMES[type])} you sailed steadily for ${formatMinutes(portDurationS)} on port and ${formatMinutes(starboardDurationS)} on starboard.`;
}

export function answerSides(scope: Scope): Answer {
  const types = selectPointsOfSail(scope, ['upwind', 'downwind']);
  const lines = joinLines(types.map((type) => describeSides(type, scope)));
  if (types.length === 0) return createNoSailingAnswer(scope);
  if (!lines)
    return createSubstituteAnswer(
      'That takes steady sailing on both tacks, and I found it on only one.',
      answerSpeedAndAngle(scope),
    );
  if (['duration', 'distance'].includes(scope.question.metrics[0])) {
    return createAnswer(joinLines(types.map((type) => describeSideDurations(type, scope))), lines);
  }
  const observation = scope.period.debrief?.observations.find(
    ({ kind }) => kind === 'sideDifference',
  );
  const explanation =
    quoteFinding('sideSpeed', scope) ||
    (observation && describeObservation(observation, scope.units));
  return createAnswer(
    lines,
    (types.includes('upwind') && explanation) ||
      'Tide, waves or more wind on one tack can also make a difference.',
  );
}
