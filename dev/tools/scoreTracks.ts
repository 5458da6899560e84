import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseTrackFile, splitRuns, type TrackPoint } from '@luffline/core';

import { parseNumberOption, resolveArgumentPath } from './arguments';
import { runTool } from './runTool';
import { scoreTrack, truthSchema } from './scoring/scoreTrack';
import { summarizeScores } from './scoring/summarizeScores';

const USAGE =
  'Usage: npm run score -- DIRECTORY [--positions-only] [--interval SECONDS] [--twd-offset=DEG]';
const TRUTH_SUFFIX = '.truth.json';

function downsampleTrack(trackPoints: TrackPoint[], intervalS: number): TrackPoint[] {
  const getIntervalIndex = ({ t }: TrackPoint): number => Math.floor(t / 1000 / intervalS);
  return splitRuns(
    trackPoints,
    (previous, next) => getIntervalIndex(previous) !== getIntervalIndex(next),
  ).map(([first]) => first);
}

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'positions-only': { type: 'boolean' },
      interval: { type: 'string' },
      'twd-offset': { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const intervalS = parseNumberOption('interval', values.interval, 1, 30) ?? 1;
  const twdOffsetDeg = parseNumberOption('twd-offset', values['twd-offset'], -180, 180) ?? 0;
  const pointOverrides = values['positions-only'] ? { sogKn: null, cogDeg: null } : {};

  const directory = resolveArgumentPath(positionals[0]);
  const names = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(TRUTH_SUFFIX))
    .map((fileName) => path.basename(fileName, TRUTH_SUFFIX));
  if (names.length === 0) throw new Error(`${directory} has no *${TRUTH_SUFFIX} files`);

  const scores = names.map((name) => {
    const basePath = path.join(directory, name);
    const truth = truthSchema.parse(JSON.parse(readFileSync(basePath + TRUTH_SUFFIX, 'utf8')));
    const [{ points }] = parseTrackFile(readFileSync(`${basePath}.gpx`)).tracks;
    const degradedPoints = downsampleTrack(points, intervalS).map((point) => ({
      ...point,
      ...pointOverrides,
    }));
    return scoreTrack(degradedPoints, truth, twdOffsetDeg);
  });
  return {
    tracks: scores.map((score, index) => ({ name: names[index], ...summarizeScores([score]) })),
    total: summarizeScores(scores),
  };
});
