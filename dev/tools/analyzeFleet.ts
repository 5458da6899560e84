import { parseArgs } from 'node:util';

import { analyzeFleets, calculateLegGains, type RaceRecord } from '@luffline/core';
import { z } from 'zod';

import { parseWindRecords } from './loadAnalysisInput';
import { loadFleet, TRACK_FILE_OPTIONS } from './loadTrackFile';
import { runTool } from './runTool';

const USAGE =
  'Usage: npm run analyze-fleet -- FILE... [--twd DEG] [--gun TIME] [--date YYYY-MM-DD]';

function parseGunT(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  if (z.iso.datetime({ offset: true }).safeParse(text).success) return Date.parse(text);
  throw new Error(
    `--gun must be epoch milliseconds or a time such as 2026-06-07T15:55:00Z, received "${text}"`,
  );
}

function createRace(gunT: number): RaceRecord {
  return { id: 'gun', gunT, finishT: null, sequenceStartT: null, line: null };
}

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...TRACK_FILE_OPTIONS, twd: { type: 'string' }, gun: { type: 'string' } },
  });
  if (positionals.length === 0) throw new Error(USAGE);
  const windRecords = parseWindRecords(values);
  const gunT = values.gun === undefined ? null : parseGunT(values.gun);
  const members = loadFleet(positionals, values);
  for (const { input } of members) {
    if (windRecords.length > 0) input.windRecords = windRecords;
    if (gunT !== null) input.races = [createRace(gunT)];
  }

  const fleets = analyzeFleets(members).sort(
    (first, second) => second.sessionIds.length - first.sessionIds.length,
  );
  if (fleets.length === 0) {
    throw new Error(`No two of the tracks (${members.length}) overlap in time and position`);
  }
  const races = fleets.flatMap(({ report }) => report.races);
  if (gunT !== null && !races.some((race) => race.gunT === gunT)) {
    throw new Error(`No two tracks show a race that starts at --gun ${values.gun}`);
  }
  const names = new Map(members.map(({ sessionId, name }) => [sessionId, name]));
  return {
    windSeries: fleets[0].report.windSeries,
    races: races.map((race) => ({
      ...race,
      marks: race.marks.map((mark, index) => ({ ...mark, ...race.legs[index].to })),
      boats: race.boats.map((boat) => {
        const gains = calculateLegGains(race, boat.sessionId, 'median');
        return {
          name: names.get(boat.sessionId),
          roundingTs: boat.legs.slice(0, race.marks.length).map(({ endT }) => endT),
          ...boat,
          legs: boat.legs.map((leg, index) => ({ ...leg, ...gains[index] })),
        };
      }),
    })),
  };
});
