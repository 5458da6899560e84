import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  analyzeSession,
  CodedError,
  getDurationMs,
  parseTrackFile,
  roundToDecimals,
  type ImportedTrack,
  type SessionReport,
} from '@luffline/core';
import { median } from 'simple-statistics';
import { z } from 'zod';

import { createSessionInput } from '../loadTrackFile';

const MAX_GUN_ERROR_S = 30;
const MAX_MARK_ERROR_S = 20;

/** An event's timing data, with each boat under its track's name. */
export const timingSchema = z.object({
  gunT: z.number(),
  boats: z.record(z.string(), z.object({ roundingTs: z.array(z.number()), finishT: z.number() })),
});

export type Timing = z.infer<typeof timingSchema>;

interface TimeScore {
  /** The boats whose time is within the limit. */
  boatCount: number;
  medianErrorS: number;
}

/** Ignores the file's guns. An ambiguous wind takes the first direction that the app offers. */
function analyzeWithoutTimer(track: ImportedTrack): SessionReport {
  const input = { ...createSessionInput(track), races: [] };
  const { report } = analyzeSession(input);
  const twdDeg = report.candidateTwdsDeg.at(0);
  if (report.wind || twdDeg === undefined) return report;
  return analyzeSession({
    ...input,
    windRecords: [{ t: 0, twdDeg, twsKn: null, source: 'manual' }],
  }).report;
}

function calculateErrorS(times: number[], trueT: number): number {
  return Math.round(Math.min(...times.map((t) => Math.abs(t - trueT))) / 1000);
}

function summarizeErrors(errorsS: number[], maxErrorS: number): TimeScore {
  return {
    boatCount: errorsS.filter((errorS) => errorS <= maxErrorS).length,
    medianErrorS: median(errorsS),
  };
}

/** Analyses the boats of a timed race one at a time. */
export function scoreTimedFleet(tracks: ImportedTrack[], timing: Timing): object {
  const boats = tracks.flatMap((track) => {
    const truth = timing.boats[track.name ?? ''];
    if (!truth) return [];
    const { races, legs, recordedWind } = analyzeWithoutTimer(track);
    const legEndTs = legs.map(({ endT }) => endT);
    const race = races.length === 1 ? races[0] : null;
    return {
      isWindAmbiguous: recordedWind !== null,
      gunErrorS: calculateErrorS(race ? [race.gunT] : [], timing.gunT),
      markErrorsS: truth.roundingTs.map((t) => calculateErrorS(legEndTs, t)),
      finishErrorS: calculateErrorS(race ? [race.finishT] : [], truth.finishT),
    };
  });
  if (boats.length === 0) throw new Error('No track has the name of a boat in the truth file');
  return {
    boatCount: boats.length,
    ambiguousWindCount: boats.filter(({ isWindAmbiguous }) => isWindAmbiguous).length,
    gun: summarizeErrors(
      boats.map(({ gunErrorS }) => gunErrorS),
      MAX_GUN_ERROR_S,
    ),
    marks: boats[0].markErrorsS.map((_, index) =>
      summarizeErrors(
        boats.map(({ markErrorsS }) => markErrorsS[index]),
        MAX_MARK_ERROR_S,
      ),
    ),
    finish: summarizeErrors(
      boats.map(({ finishErrorS }) => finishErrorS),
      MAX_MARK_ERROR_S,
    ),
  };
}

function describeTrack(track: ImportedTrack): object {
  const { races, excludedPeriods, totals } = analyzeWithoutTimer(track);
  return {
    races: races.map(({ legs }) =>
      legs.map(({ name }) => `${name.kind} ${name.number}`).join(', '),
    ),
    timerErrors: track.races.map(({ gunT, finishT }) => ({
      gunS: calculateErrorS(
        races.map((race) => race.gunT),
        gunT,
      ),
      finishS:
        finishT &&
        calculateErrorS(
          races.map((race) => race.finishT),
          finishT,
        ),
    })),
    excluded: excludedPeriods.map(
      (period) => `${period.reason} for ${Math.round(getDurationMs(period) / 1000)} s`,
    ),
    maxSogKn: totals.maxSogKn && roundToDecimals(totals.maxSogKn, 1),
  };
}

/** Returns no track for a file that is not a track file. */
function readTracks(filePath: string): ImportedTrack[] {
  try {
    return statSync(filePath).isFile() ? parseTrackFile(readFileSync(filePath)).tracks : [];
  } catch (error) {
    if (error instanceof CodedError) return [];
    throw error;
  }
}

/** Reports the races and excluded periods of each track file under `directory`, by file name. */
export function scoreRaces(directory: string): Record<string, object> {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const entries = fileNames.flatMap((fileName): [string, object][] => {
    const filePath = path.join(directory, fileName);
    const tracks = readTracks(filePath);
    if (tracks.length === 0) return [];
    const truthPath = filePath.replace(/(\.\w+)*$/, '.truth.json');
    if (tracks[0].boatIndex === null || !existsSync(truthPath)) {
      return [[fileName, tracks.map(describeTrack)]];
    }
    const timing = timingSchema.parse(JSON.parse(readFileSync(truthPath, 'utf8')));
    return [[fileName, scoreTimedFleet(tracks, timing)]];
  });
  return Object.fromEntries(entries);
}
