import type { SessionReport } from '../debrief/types';
import { selectShifts } from '../legs/beatShifts';
import { findLeg } from '../legs/createLegs';
import { doRangesOverlap } from '../track/timeRanges';
import { sliceByTime } from '../track/timeSeries';
import type { SessionAnalysis } from './types';

/** Filters `report` to one of its races. Returns the whole of it if `raceId` is not among them. */
export function selectRaceReport(report: SessionReport, raceId?: string | null): SessionReport {
  const race = report.races.find(({ id }) => id === raceId);
  if (!race) return report;
  const { timeRange, legs } = race;
  const isOnRaceLeg = ({ legIndex }: { legIndex: number }): boolean =>
    findLeg(legs, legIndex) !== null;
  return {
    ...race.summary,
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
