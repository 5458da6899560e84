import { parseArgs } from 'node:util';

import { parsePolar } from '@luffline/core';

import { parseArgumentFile } from './arguments';
import { runTool } from './runTool';

runTool(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run parse-polar -- FILE');

  const { grid, skippedLines } = parseArgumentFile(positionals[0], parsePolar);
  for (const { lineNumber, text } of skippedLines) {
    console.error(`Skipped line ${lineNumber}: ${JSON.stringify(text)}`);
  }
  return grid;
});
