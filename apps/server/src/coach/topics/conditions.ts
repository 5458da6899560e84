import { normalizeSignedDeg, type WindSource } from '@luffline/core';
import { formatDegrees, formatPercent, formatQuantity, type CoachLeg } from '@luffline/protocol';

import { quoteCause, quoteDrill, quoteFinding } from '../answer/debriefQuotes';
import { comparePair, describeValues, hasValue, isComparison, listRankings } from '../answer/items';
import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatSpeed, formatWindSpeed, listPhrases } from '../answer/quantities';
import {
  formatLegName,
  listReferences,
  replaceParts,
  selectLegs,
  type Scope,
} from '../answer/scope';
import {
  createAnswer,
  createNoDataAnswer,
  createSubstituteAnswer,
  joinLines,
  joinPhrases,
  joinSentences,
  type Answer,
} from '../answer/sentences';
import { answerLegs, createLegItem, splitByKind } from './legs';
import { answerSides } from './sides';
import { answerSpeedAndAngle } from './speeds';

const MIN_TREND_DEG = 5;

const WIND_SOURCE_TEXTS: Record<WindSource, string> = {
  instrument: 'according to your instruments',
  fleet: 'going by the courses of the fleet',
  track: 'going by your tacks',
  manual: 'as you entered it',
  observed: 'as you marked it',
  marine: 'according to the weather model',
  estimated: 'estimated from your track',
};

function describeLegWind(leg: CoachLeg, scope: Scope): string {
  const wind = joinSentences([
    leg.twsKn !== null && formatWindSpeed(leg.twsKn, scope.units),
    leg.twdDeg !== null && `from ${formatQuantity(leg.twdDeg, 'bearing', scope.units)}`,
  ]);
  return wind && `On ${formatLegName(leg, scope)} the wind was ${wind}.`;
}

function describeDirectionTrend(scope: Scope): string {
  const directionsDeg = selectLegs(scope).flatMap(({ twdDeg }) => twdDeg ?? []);
  if (directionsDeg.length < 2) return '';
  const [firstDeg, lastDeg] = [directionsDeg[0], directionsDeg[directionsDeg.length - 1]];
  const shiftDeg = normalizeSignedDeg(lastDeg - firstDeg);
  const shift = shiftDeg > 0 ? 'went right (veered)' : 'went left (backed)';
  const [first, last] = [firstDeg, lastDeg].map((twdDeg) =>
    formatQuantity(twdDeg, 'bearing', scope.units),
  );
  return `From your first beat to your last the wind ${Math.abs(shiftDeg) < MIN_TREND_DEG ? 'hardly changed direction' : shift}: ${first}, then ${last}.`;
}

/** A wind speed that the sailor entered is equal on every leg. */
function hasVaryingWindSpeed(legs: CoachLeg[]): boolean {
  return new Set(legs.map(({ twsKn }) => twsKn && Math.round(twsKn))).size > 1;
}

/** Compares the last of `legs` with the first, or a single leg with the one before it. */
function describeWindSpeedTrend(legs: CoachLeg[], scope: Scope): string {
  const lastLeg = legs.at(-1);
  const firstLeg = legs.length === 1 ? scope.legs[scope.legs.indexOf(legs[0]) - 1] : legs.at(0);
  if (!hasVaryingWindSpeed(scope.legs) || !firstLeg?.twsKn || !lastLeg?.twsKn) return '';
  const [first, last] = [firstLeg.twsKn, lastLeg.twsKn].map((twsKn) =>
    formatWindSpeed(twsKn, scope.units),
  );
  const [firstName, lastName] = [firstLeg, lastLeg].map((leg) => formatLegName(leg, scope));
  if (first === last) return `The wind was ${first} on both ${firstName} and ${lastName}.`;
  return `The wind ${lastLeg.twsKn > firstLeg.twsKn ? 'built' : 'eased'} from ${first} on ${firstName} to ${last} on ${lastName}.`;
}

export function answerWind(scope: Scope): Answer {
  const { period, question, units } = scope;
  const { wind } = period.conditions;
  if (!wind) return createNoDataAnswer(MISSING_DATA_TEXTS.wind);
  const speed = wind.twsKn === null ? 'was' : `averaged ${formatWindSpeed(wind.twsKn, units)}`;
  const meanWind = `The wind ${speed} from ${formatQuantity(wind.twdDeg, 'bearing', units)}, ${WIND_SOURCE_TEXTS[wind.source]}.`;
  const legs = selectLegs(scope);
  if (
    wind.twsKn === null &&
    (question.metrics.includes('speed') || listRankings(question).length > 0)
  ) {
    const speeds = legs.map((leg) => describeValues(createLegItem(leg, scope), ['sogKn'], scope));
    return createNoDataAnswer(
      MISSING_DATA_TEXTS.windSpeed,
      joinSentences([meanWind, describeDirectionTrend(scope)]),
      legs.length > 0 &&
        joinLines(['Your own speed is the only guide to its strength.', ...speeds]),
    );
  }
  const legWinds = joinLines(legs.map((leg) => describeLegWind(leg, scope)));
  const trends = joinSentences([
    describeWindSpeedTrend(legs, scope),
    describeDirectionTrend(scope),
  ]);
  const summary = joinSentences([meanWind, trends]);
  if (question.operations.includes('spread')) {
    return createNoDataAnswer(
      MISSING_DATA_TEXTS.gusts,
      summary,
      hasVaryingWindSpeed(legs) && legWinds,
      quoteCause('speed', scope),
    );
  }
  if (hasVaryingWindSpeed(legs) && listRankings(question).length > 0)
    return answerLegs(scope, 'twsKn');
  if (question.subjects.includes('legs')) {
    if (!legWinds) return createNoDataAnswer(MISSING_DATA_TEXTS.legWind, meanWind);
    return createAnswer(isComparison(question) && trends, legWinds, `Overall: ${meanWind}`);
  }
  return question.operations.includes('trend')
    ? createAnswer(trends, meanWind, legWinds)
    : createAnswer(summary);
}

/** Compares the leg that had the most wind with the leg of the same kind that had the least. */
export function answerSpeedByWind(scope: Scope): Answer {
  const legs = selectLegs(replaceParts(scope, { subjects: ['legs'] }))
    .filter(({ twsKn }) => twsKn !== null)
    .sort((a, b) => (b.twsKn ?? 0) - (a.twsKn ?? 0));
  const groups = splitByKind(legs).filter(hasVaryingWindSpeed);
  const paragraphs = groups.map((group) => {
    const items = [group[0], group[group.length - 1]].map((leg) => createLegItem(leg, scope));
    // Any boat is faster in more wind, and only the polar allows for that.
    const quantity = items.every((item) => hasValue(item, 'pctPolar')) ? 'pctPolar' : 'sogKn';
    const lines = items.map((item) => describeValues(item, ['twsKn', 'sogKn', 'pctPolar'], scope));
    return joinLines([`With more wind, ${comparePair(items[0], items[1], quantity)}`, ...lines]);
  });
  return paragraphs.length > 0
    ? createAnswer(...paragraphs)
    : createSubstituteAnswer(MISSING_DATA_TEXTS.windRange, answerSpeedAndAngle(scope));
}

function describeBeatShifts(leg: CoachLeg, scope: Scope): string {
  const { shiftRangeDeg, twdDeg, liftedTackPct } = leg;
  const introduction = `On ${formatLegName(leg, scope)}`;
  const result = joinPhrases([
    liftedTackPct !== null && `were on the lifted tack ${formatPercent(liftedTackPct)} of the time`,
    ...listPhrases(leg, ['shiftGainM'], scope.units),
  ]);
  if (shiftRangeDeg === null || twdDeg === null) return result && `${introduction} you ${result}.`;
  return joinSentences([
    `${introduction} the wind swung through ${formatDegrees(shiftRangeDeg)} around ${formatQuantity(twdDeg, 'bearing', scope.units)}.`,
    result && `You ${result}.`,
  ]);
}

export function answerShifts(scope: Scope): Answer {
  const legs = selectLegs(scope);
  const lines = joinLines(legs.map((leg) => describeBeatShifts(leg, scope)));
  if (!lines)
    return createSubstituteAnswer(
      MISSING_DATA_TEXTS.shifts,
      answerWind(replaceParts(scope, { metrics: [], operations: [] })),
      answerSides(replaceParts(scope, { metrics: ['vmg'], pointsOfSail: ['upwind'] })),
    );
  const { metrics, operations } = scope.question;
  const trend = describeDirectionTrend(scope);
  // "Did the wind go left?" is not about how the boat used the shifts.
  if (operations.includes('trend')) return createAnswer(trend, lines);
  const advice = quoteFinding('shifts', scope) || quoteDrill('shifts', 'shifts', scope);
  if (legs.every(({ shiftGainM }) => shiftGainM === null)) {
    const hasInstrument = scope.period.conditions.wind?.source === 'instrument';
    const reason = MISSING_DATA_TEXTS[hasInstrument ? 'shiftGainWithoutTack' : 'shiftGain'];
    const isGainAsked = operations.includes('assess') || ['loss', 'gain'].includes(metrics[0]);
    return isGainAsked
      ? createNoDataAnswer(reason, lines, trend, advice)
      : createAnswer(lines, trend, reason, advice);
  }
  const gainM = legs.reduce((sumM, { shiftGainM }) => sumM + (shiftGainM ?? 0), 0);
  return createAnswer(
    joinSentences([
      `On balance you were ${gainM < 0 ? 'out of' : 'in'} phase with the shifts.`,
      listReferences(scope.question, 'legs').length === 0 && quoteCause('shifts', scope),
    ]),
    lines,
    trend,
    advice,
  );
}

export function answerCurrent(scope: Scope): Answer {
  const { period, question, units } = scope;
  const { currentSpeedKn, currentDirDeg } = period.conditions;
  if (currentSpeedKn === null)
    return createSubstituteAnswer(
      MISSING_DATA_TEXTS.current,
      answerSides(replaceParts(scope, { metrics: [] })),
    );
  const set =
    currentDirDeg === null
      ? ''
      : `, setting towards ${formatQuantity(currentDirDeg, 'bearing', units)}`;
  const current = `The current averaged ${formatSpeed(currentSpeedKn, units)}${set}. That is modelled, not measured on your boat.`;
  if (question.subjects.includes('legs'))
    return createAnswer(...answerLegs(scope, 'currentGainM').paragraphs, current);
  const lines = scope.legs.map((leg) =>
    describeValues(createLegItem(leg, scope), ['currentGainM'], scope),
  );
  return createAnswer(current, joinLines(lines));
}

export function answerWaves(scope: Scope): Answer {
  const { period, units } = scope;
  const { waveHeightM } = period.conditions;
  if (waveHeightM === null)
    return createSubstituteAnswer(MISSING_DATA_TEXTS.waves, answerSpeedAndAngle(scope));
  return createAnswer(
    `The weather model gives waves of ${formatQuantity(waveHeightM, 'metres', units, 1)} on average.`,
  );
}
