import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parsePolar } from '@luffline/core';

import { resolveArgumentPath, runTool } from './runTool';

runTool(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run parse-polar -- FILE');

  const { grid, skippedLines } = parsePolar(readFileSync(resolveArgumentPath(positionals[0])));
  for (const { lineNumber, text } of skippedLines) {
    console.error(`Skipped line ${lineNumber}: ${JSON.stringify(text)}`);
  }
  return grid;
});
