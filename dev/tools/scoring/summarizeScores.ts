import { roundToDecimals, type ManoeuvreType } from '@luffline/core';
import { max, median, sum } from 'simple-statistics';

import type { TrackScore } from './scoreTrack';

function calculatePct(count: number, totalCount: number): number | null {
  return totalCount > 0 ? roundToDecimals((100 * count) / totalCount, 1) : null;
}

export function calculateTruePct(flags: boolean[]): number | null {
  return calculatePct(flags.filter(Boolean).length, flags.length);
}

function aggregateErrors(
  errorsDeg: number[],
  aggregate: (values: number[]) => number,
): number | null {
  return errorsDeg.length > 0 ? roundToDecimals(aggregate(errorsDeg), 1) : null;
}

/** Pools the manoeuvres and minutes of `scores`. A value without data is null. */
export function summarizeScores(scores: TrackScore[]): Record<string, number | null> {
  const countExpected = (type: ManoeuvreType): number =>
    sum(scores.map((score) => score.expectedCounts[type]));
  const countMatched = (type: ManoeuvreType): number =>
    sum(scores.map((score) => score.matchedCounts[type]));
  const matchedCount = countMatched('tack') + countMatched('gybe');
  const falsePositiveCount = sum(scores.map((score) => score.falsePositiveCount));
  const twdErrorsDeg = scores.flatMap((score) => score.twdErrorDeg ?? []);
  const shiftErrors = scores.flatMap((score) => score.shiftErrors);
  const shownAgreements = scores.flatMap((score) => score.shownGainAgreements);
  const withheldAgreements = scores.flatMap((score) => score.withheldGainAgreements);
  return {
    tackCount: countExpected('tack'),
    matchedTackCount: countMatched('tack'),
    gybeCount: countExpected('gybe'),
    matchedGybeCount: countMatched('gybe'),
    falsePositiveCount,
    precisionPct: calculatePct(matchedCount, matchedCount + falsePositiveCount),
    recallPct: calculatePct(matchedCount, countExpected('tack') + countExpected('gybe')),
    gybeRecallPct: calculatePct(countMatched('gybe'), countExpected('gybe')),
    twdEstimateCount: twdErrorsDeg.length,
    medianTwdErrorDeg: aggregateErrors(twdErrorsDeg, median),
    maxTwdErrorDeg: aggregateErrors(twdErrorsDeg, max),
    maxCandidateErrorDeg: aggregateErrors(
      scores.flatMap((score) => score.candidateErrorDeg ?? []),
      max,
    ),
    medianWindErrorDeg: aggregateErrors(
      scores.flatMap((score) => score.windErrorsDeg),
      median,
    ),
    shownShiftGainCount: shownAgreements.length,
    shownShiftGainAgreementPct: calculateTruePct(shownAgreements),
    withheldShiftGainCount: withheldAgreements.length,
    withheldShiftGainAgreementPct: calculateTruePct(withheldAgreements),
    shiftMinuteCount: shiftErrors.length,
    medianShiftErrorDeg: aggregateErrors(
      shiftErrors.map((error) => error.timelineDeg),
      median,
    ),
    medianConstantWindErrorDeg: aggregateErrors(
      shiftErrors.map((error) => error.constantDeg),
      median,
    ),
  };
}
