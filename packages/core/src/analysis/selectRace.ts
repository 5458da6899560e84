import type { SessionReport } from '../debrief/types';
import { selectShifts } from '../legs/beatShifts';
import { findLeg } from '../legs/createLegs';
import { doRangesOverlap } from '../track/timeRanges';
import { sliceByTime } from '../track/timeSeries';
import type { SessionAnalysis } from './types';

/** Returns the difference of the gun's and the finish's clock times, which omit milliseconds. */
export function calculateElapsedS({ gunT, finishT }: { gunT: number; finishT: number }): number {
  return Math.floor(finishT / 1000) - Math.floor(gunT / 1000);
}

/**
 * Filters `report` to one of its races, whose duration is its elapsed time. Returns the whole
 * report if `raceId` is not among its races.
 */
export function selectRaceReport(report: SessionReport, raceId?: string | null): SessionReport {
  const race = report.races.find(({ id }) => id === raceId);
  if (!race) return report;
  const { timeRange, legs } = race;
  const isOnRaceLeg = ({ legIndex }: { legIndex: number }): boolean =>
    findLeg(legs, legIndex) !== null;
  return {
    ...race.summary,
    totals: { ...race.summary.totals, durationS: calculateElapsedS(race) },
    vertices: sliceByTime(report.vertices, timeRange),
    excludedPeriods: report.excludedPeriods.filter((period) => doRangesOverlap(period, timeRange)),
    races: [race],
    legs,
    manoeuvres: sliceByTime(report.manoeuvres, timeRange),
    shifts: selectShifts(report.shifts, timeRange, report.manoeuvres),
    laylines: report.laylines.filter(isOnRaceLeg),
    review: report.review,
  };
}

/** Like `selectRaceReport`, with the race's samples. */
export function selectRaceAnalysis(
  analysis: SessionAnalysis,
  raceId?: string | null,
): SessionAnalysis {
  const race = analysis.report.races.find(({ id }) => id === raceId);
  if (!race) return analysis;
  return {
    ...analysis,
    report: selectRaceReport(analysis.report, raceId),
    samples: sliceByTime(analysis.samples, race.timeRange),
  };
}
