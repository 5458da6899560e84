import { parseArgs } from 'node:util';

import { loadTrackFile, TRACK_FILE_OPTIONS } from './loadTrackFile';
import { runTool } from './runTool';

const USAGE = 'Usage: npm run parse-track -- FILE [--date YYYY-MM-DD]';

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: TRACK_FILE_OPTIONS,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  return loadTrackFile(positionals[0], values);
});
