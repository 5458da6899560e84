import type { ManoeuvreType, PointOfSail } from '@luffline/core';
import {
  formatCount,
  formatDegrees,
  formatKnots,
  formatMetres,
  formatPercent,
  formatSeconds,
  type CoachSpeeds,
  type CoachStatistics,
} from '@luffline/protocol';

import { joinPhrases, joinSentences } from './sentences';

// A function here returns an empty string when it has no figure to add to a check's verdict.

type Start = CoachStatistics['starts'][number];

export const POINT_OF_SAIL_TEXTS: Record<PointOfSail, string> = {
  upwind: 'upwind',
  reach: 'on a reach',
  downwind: 'downwind',
};

function formatMinutes(durationS: number): string {
  return formatCount(Math.max(1, Math.round(durationS / 60)), 'minute');
}

export function formatSpeeds({ durationS, sogKn, vmgKn, pctPolar }: CoachSpeeds): string {
  const figures = joinPhrases([
    sogKn !== null && formatKnots(sogKn),
    vmgKn !== null && `a VMG of ${formatKnots(vmgKn)}`,
    pctPolar !== null && `${formatPercent(pctPolar)} of polar`,
  ]);
  return `${figures} over ${formatMinutes(durationS)}`;
}

export function describeTotals(statistics: CoachStatistics): string {
  const { distanceNm, durationS, avgSogKn, maxSogKn, avgPctPolar } = statistics;
  return joinSentences([
    `You sailed ${distanceNm.toFixed(1)} nautical miles in ${formatMinutes(durationS)}.`,
    avgSogKn !== null &&
      maxSogKn !== null &&
      `You averaged ${formatKnots(avgSogKn)}, with a top speed of ${formatKnots(maxSogKn)}.`,
    avgPctPolar === null
      ? 'I cannot compare that with targets without a wind speed and a polar that covers it.'
      : `Overall you sailed at ${formatPercent(avgPctPolar)} of polar.`,
  ]);
}

export function describePointOfSail(statistics: CoachStatistics, type: PointOfSail): string {
  const { twaDeg, targetSpeedKn, targetTwaDeg } = statistics[type];
  const name = POINT_OF_SAIL_TEXTS[type];
  if (twaDeg === null) return `I found no steady sailing ${name}.`;
  return joinSentences([
    `Sailing ${name} you averaged ${formatSpeeds(statistics[type])}, at ${formatDegrees(twaDeg)} to the wind.`,
    targetSpeedKn !== null &&
      targetTwaDeg !== null &&
      `Your polar’s target is ${formatKnots(targetSpeedKn)} at ${formatDegrees(targetTwaDeg)}.`,
  ]);
}

export function describeSideSpeeds({
  upwind: { portSogKn, starboardSogKn },
}: CoachStatistics): string {
  if (portSogKn === null || starboardSogKn === null) return '';
  return `Over all your upwind sailing you averaged ${formatKnots(portSogKn)} on port and ${formatKnots(starboardSogKn)} on starboard.`;
}

export function describeLiftedTack({ liftedTackPct }: CoachStatistics): string {
  if (liftedTackPct === null) return '';
  return `Upwind you were on the lifted tack for about ${formatPercent(liftedTackPct)} of the time.`;
}

export function describeHeel({ upwind, downwind }: CoachStatistics): string {
  const figures = joinPhrases([
    upwind.heelDeg !== null && `${formatDegrees(upwind.heelDeg)} upwind`,
    downwind.heelDeg !== null && `${formatDegrees(downwind.heelDeg)} downwind`,
  ]);
  return figures && `Your heel averaged ${figures}.`;
}

export function describeManoeuvres(means: CoachStatistics['tacks'], type: ManoeuvreType): string {
  const { count, speedKeptPct, recoveryS, distanceLostM } = means;
  if (speedKeptPct === null) return `I found no ${type}s.`;
  const figures = joinPhrases([
    `kept ${formatPercent(speedKeptPct)} of your speed`,
    recoveryS !== null && `recovered in ${formatSeconds(recoveryS)}`,
    distanceLostM !== null && `lost ${formatMetres(Math.max(distanceLostM, 0))}`,
  ]);
  return `You made ${formatCount(count, type)}. On average you ${figures}. The Manoeuvres tab grades each one.`;
}

function describeStart({ raceNumber, sogKn, line }: Start): string {
  const figures = joinPhrases([
    line !== null &&
      `${formatMetres(Math.abs(line.distanceM))} ${line.distanceM < 0 ? 'over' : 'behind'} the line`,
    sogKn !== null && `doing ${formatKnots(sogKn)}`,
  ]);
  return joinSentences([
    figures && `At the gun of race ${raceNumber} you were ${figures}.`,
    line !== null &&
      (line.favoured === 'square'
        ? 'The line was square.'
        : `The ${line.favoured} end was favoured by ${formatDegrees(line.biasDeg)}.`),
  ]);
}

export function describeStarts({ starts }: CoachStatistics): string {
  return starts.map(describeStart).join('\n');
}
