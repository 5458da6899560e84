import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseTrackFile } from '@luffline/core';

import { parseNumberOption, resolveArgumentPath } from './arguments';
import { runTool } from './runTool';
import { compareLifts, summarizeLifts } from './scoring/compareLifts';
import { truthSchema } from './scoring/truth';

const USAGE = 'Usage: npm run score:lifts -- DIRECTORY [--twd-offset=DEG]';
const TRUTH_SUFFIX = '.truth.json';

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'twd-offset': { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const twdOffsetDeg = parseNumberOption('twd-offset', values['twd-offset'], -180, 180) ?? 0;

  const directory = resolveArgumentPath(positionals[0]);
  const tracks = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(TRUTH_SUFFIX))
    .map((fileName) => {
      const name = path.basename(fileName, TRUTH_SUFFIX);
      const truth = truthSchema.parse(
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      );
      const [{ points }] = parseTrackFile(readFileSync(path.join(directory, `${name}.gpx`))).tracks;
      return { name, comparisons: compareLifts(points, truth, twdOffsetDeg) };
    });
  return {
    tracks: tracks.map(({ name, comparisons }) => ({ name, ...summarizeLifts(comparisons) })),
    total: summarizeLifts(tracks.flatMap(({ comparisons }) => comparisons)),
  };
});
