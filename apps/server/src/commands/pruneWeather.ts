import { parseArgs } from 'node:util';

import { DAY_MS } from '@luffline/core';

import { parseDayCount } from './parseOptions';
import { reportFailure, runWithRepositories } from './runCommand';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'keep-days': { type: 'string' } } });
  const cutoffT = Date.now() - parseDayCount('keep-days', values['keep-days']) * DAY_MS;

  await runWithRepositories(async ({ weather }) => {
    const deletedCount = await weather.deleteFieldsBefore(cutoffT);
    console.log(
      `Fields deleted: ${deletedCount} (valid before ${new Date(cutoffT).toISOString()})`,
    );
  });
}

main().catch((error: unknown) => reportFailure('weather:prune', error));
