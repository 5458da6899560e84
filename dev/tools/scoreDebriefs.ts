import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  analyzeSession,
  createDebrief,
  type Debrief,
  type ImportedTrack,
  type SessionReport,
} from '@luffline/core';
import { describeLoss, describePractice, STORED_UNITS } from '@luffline/protocol';
import { sum } from 'simple-statistics';

import { resolveArgumentPath } from './arguments';
import { createSessionInput, loadTrackFile } from './loadTrackFile';
import { runTool } from './runTool';
import {
  addTrueWind,
  correlateWithFinish,
  getLostS,
  isCovered,
  listRaceDebriefs,
} from './scoring/scoreDebrief';
import { timingSchema } from './scoring/scoreRaces';
import { calculateMeanTwdDeg, truthSchema } from './scoring/truth';

const USAGE = 'Usage: npm run score:debrief -- FILE...';

interface ScoredTrack {
  name: string;
  debrief: Debrief;
  raceDebriefs: Debrief[];
  /** With the wind of the truth file as a logged one. */
  instrumentDebrief: Debrief | null;
  finishT: number | null;
}

/** Without `twdDeg`, an ambiguous wind takes the first direction that the app offers. */
function analyzeTrack(track: ImportedTrack, twdDeg?: number): SessionReport {
  const input = createSessionInput(track);
  if (twdDeg !== undefined) input.windRecords = [{ t: 0, twdDeg, twsKn: null, source: 'manual' }];
  const { report } = analyzeSession(input);
  const isAmbiguous = !report.wind && report.candidateTwdsDeg.length > 0;
  return isAmbiguous ? analyzeTrack(track, report.candidateTwdsDeg[0]) : report;
}

/** A truth file beside the track holds either its instruments' values or its fleet's finishes. */
function scoreFile(pathArgument: string): ScoredTrack[] {
  const truthPath = resolveArgumentPath(pathArgument).replace(/(\.\w+)*$/, '.truth.json');
  const json: unknown = existsSync(truthPath) && JSON.parse(readFileSync(truthPath, 'utf8'));
  const truth = truthSchema.safeParse(json).data;
  const timing = timingSchema.safeParse(json).data;
  return loadTrackFile(pathArgument).tracks.map((track, index) => {
    const report = analyzeTrack(track, truth && calculateMeanTwdDeg(truth));
    const instrumentReport =
      truth && analyzeTrack({ ...track, points: addTrueWind(track.points, truth) });
    return {
      name: `${path.basename(pathArgument)}, track ${index + 1}`,
      debrief: createDebrief(report).debrief,
      raceDebriefs: listRaceDebriefs(report),
      instrumentDebrief: instrumentReport ? createDebrief(instrumentReport).debrief : null,
      finishT: timing?.boats[track.name ?? '']?.finishT ?? null,
    };
  });
}

// Prints each race's debrief, with every boat analysed alone and without a polar.
runTool(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0) throw new Error(USAGE);
  const files = positionals.map(scoreFile);
  const tracks = files.flat();
  const raceDebriefs = tracks.flatMap((track) => track.raceDebriefs);
  const speedLossesS = tracks.flatMap(({ debrief, instrumentDebrief }) =>
    instrumentDebrief
      ? { withoutS: getLostS(debrief, 'speed'), withS: getLostS(instrumentDebrief, 'speed') }
      : [],
  );
  return {
    tracks: tracks.map((track) => ({
      name: track.name,
      races: track.raceDebriefs.map(({ losses, reference, practice }) => ({
        losses: losses.map((loss) => describeLoss(loss, reference)),
        practice: practice && describePractice(practice, STORED_UNITS).title,
      })),
    })),
    raceCount: raceDebriefs.length,
    coveredRaceCount: raceDebriefs.filter(isCovered).length,
    tracksWithUncoveredRace: tracks
      .filter((track) => !track.raceDebriefs.every(isCovered))
      .map(({ name }) => name),
    tracksWithoutRace: tracks
      .filter((track) => track.raceDebriefs.length === 0)
      .map(({ name }) => name),
    speedLosses: {
      withoutInstrumentS: Math.round(sum(speedLossesS.map(({ withoutS }) => withoutS))),
      withInstrumentS: Math.round(sum(speedLossesS.map(({ withS }) => withS))),
    },
    finishCorrelations: files
      .map((fileTracks) =>
        fileTracks.flatMap(({ debrief, finishT }) =>
          finishT === null ? [] : { debrief, finishT },
        ),
      )
      .filter((boats) => boats.length > 2)
      .map((boats) => ({ boatCount: boats.length, ...correlateWithFinish(boats) })),
  };
});
