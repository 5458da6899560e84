import { parseArgs } from 'node:util';

import { analyzeSession, createDebrief, summarizeManoeuvres } from '@luffline/core';

import { ANALYSIS_OPTIONS, ANALYSIS_OPTIONS_USAGE, loadAnalysisInput } from './loadAnalysisInput';
import { runTool } from './runTool';

const USAGE = `Usage: npm run analyze -- FILE ${ANALYSIS_OPTIONS_USAGE}`;

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: ANALYSIS_OPTIONS,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const { input, file } = loadAnalysisInput(positionals[0], values);

  const { report } = analyzeSession(input);
  const { debrief, events } = createDebrief(report);
  const { losses, findings, ...otherResults } = debrief;
  return {
    ...report.totals,
    trackCount: file.tracks.length,
    skippedPointCount: file.skippedPointCount,
    damage: file.damage,
    estimatedTwdDeg: report.estimatedTwdDeg,
    candidateTwdsDeg: report.candidateTwdsDeg,
    wind: report.wind,
    windSeries: report.windSeries,
    excludedPeriods: report.excludedPeriods,
    races: report.races.map(({ summary, ...race }) => ({ ...race, totals: summary.totals })),
    legs: report.legs,
    manoeuvres: report.manoeuvres,
    manoeuvreSummary: summarizeManoeuvres(report.manoeuvres),
    pointsOfSail: report.pointsOfSail,
    laylines: report.laylines,
    shifts: report.shifts,
    losses,
    findings,
    lossEvents: events,
    debrief: otherResults,
  };
});
