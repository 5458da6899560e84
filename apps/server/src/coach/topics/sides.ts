import type { PointOfSail } from '@luffline/core';
import { formatDegrees } from '@luffline/protocol';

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

const MIN_VMG_DIFFERENCE_KN = 0.1;
const OTHER_CAUSES_TEXT =
  'Tide, waves, more wind on one tack or an error in the wind direction can also make a difference.';

function compareSpeeds(type: PointOfSail, { period, units }: Scope): string {
  const { portSogKn, starboardSogKn } = period.statistics[type];
  if (portSogKn === null || starboardSogKn === null) return '';
  const [port, starboard] = [portSogKn, starboardSogKn].map((sogKn) => formatSpeed(sogKn, units));
  const fasterSide = portSogKn > starboardSogKn ? 'port' : 'starboard';
  const conclusion = port === starboard ? 'equally fast on both tacks' : `faster on ${fasterSide}`;
  return `${capitalizeText(POINT_OF_SAIL_NAMES[type])} you were ${conclusion}: ${port} on port and ${starboard} on starboard.`;
}

function compareVmgs(type: PointOfSail, { period, units }: Scope): string {
  const { portVmgKn, starboardVmgKn } = period.statistics[type];
  if (portVmgKn === null || starboardVmgKn === null) return '';
  const betterSide = portVmgKn > starboardVmgKn ? 'port' : 'starboard';
  const isClear = Math.abs(portVmgKn - starboardVmgKn) >= MIN_VMG_DIFFERENCE_KN;
  return `Your ${POINT_OF_SAIL_NAMES[type]} VMG was ${isClear ? `better on ${betterSide}` : 'much the same'}: ${formatVmg(portVmgKn, units)} on port and ${formatVmg(starboardVmgKn, units)} on starboard.`;
}

function compareAngles(type: PointOfSail, { period }: Scope): string {
  const { portTwaDeg, starboardTwaDeg } = period.statistics[type];
  if (portTwaDeg === null || starboardTwaDeg === null) return '';
  const [port, starboard] = [portTwaDeg, starboardTwaDeg].map(formatDegrees);
  const higherSide = portTwaDeg < starboardTwaDeg ? 'port' : 'starboard';
  const conclusion = port === starboard ? 'equally high on both tacks' : `higher on ${higherSide}`;
  return `${capitalizeText(POINT_OF_SAIL_NAMES[type])} you sailed ${conclusion}: ${port} off the wind on port and ${starboard} on starboard.`;
}

function describeSides(type: PointOfSail, scope: Scope): string {
  const { metrics } = scope.question;
  const vmgs = compareVmgs(type, scope);
  if (metrics.includes('angle')) return joinSentences([compareAngles(type, scope), vmgs]);
  const speeds = compareSpeeds(type, scope);
  return joinSentences(metrics.includes('vmg') ? [vmgs, speeds] : [speeds, vmgs]);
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
    return createAnswer(
      joinLines(types.map((type) => describeSideDurations(type, scope))) || lines,
    );
  }
  const finding = types.includes('upwind') && quoteFinding('sideSpeed', scope);
  return createAnswer(lines, finding || OTHER_CAUSES_TEXT);
}
