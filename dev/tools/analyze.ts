import { parseArgs } from 'node:util';

import {
  analyzeSession,
  normalizeDeg,
  parseGpx,
  parsePolar,
  summarizeManoeuvres,
  type WindRecord,
} from '@luffline/core';

import { parseNumberOption, readArgumentFile } from './arguments';
import { runTool } from './runTool';

const USAGE = 'Usage: npm run analyze -- FILE.gpx [--twd DEG [--tws KN]] [--polar FILE]';

function parseWindRecords(options: { twd?: string; tws?: string }): WindRecord[] {
  const twdDeg = parseNumberOption('twd', options.twd, 0, 360);
  const twsKn = parseNumberOption('tws', options.tws, 0, 60);
  if (twdDeg === null && twsKn !== null) throw new Error('--tws requires --twd');
  return twdDeg === null ? [] : [{ t: 0, twdDeg: normalizeDeg(twdDeg), twsKn, source: 'manual' }];
}

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { twd: { type: 'string' }, tws: { type: 'string' }, polar: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const windRecords = parseWindRecords(values);
  const polar = values.polar === undefined ? null : parsePolar(readArgumentFile(values.polar)).grid;
  const { trackPoints, skippedPointCount } = parseGpx(readArgumentFile(positionals[0]));

  const { report } = analyzeSession({ trackPoints, windRecords, polar });
  // The analysis estimates the wind only when it has no record.
  const { estimatedTwdDeg, candidateTwdsDeg } =
    windRecords.length === 0
      ? report
      : analyzeSession({ trackPoints, windRecords: [], polar: null }).report;
  return {
    ...report.totals,
    skippedPointCount,
    estimatedTwdDeg,
    candidateTwdsDeg,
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
  };
});
