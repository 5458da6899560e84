import { parseArgs } from 'node:util';

import { parseNumberOption, resolveArgumentPath } from './arguments';
import { runTool } from './runTool';
import { compareLifts, summarizeLifts } from './scoring/compareLifts';
import { loadTruthTracks } from './scoring/truth';

const USAGE = 'Usage: npm run score:lifts -- DIRECTORY [--twd-offset=DEG]';

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'twd-offset': { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const twdOffsetDeg = parseNumberOption('twd-offset', values['twd-offset'], -180, 180) ?? 0;

  const tracks = loadTruthTracks(resolveArgumentPath(positionals[0])).map(
    ({ name, trackPoints, truth }) => ({
      name,
      comparisons: compareLifts(trackPoints, truth, twdOffsetDeg),
    }),
  );
  return {
    tracks: tracks.map(({ name, comparisons }) => ({ name, ...summarizeLifts(comparisons) })),
    total: summarizeLifts(tracks.flatMap(({ comparisons }) => comparisons)),
  };
});
