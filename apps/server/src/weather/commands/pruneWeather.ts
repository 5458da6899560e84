import { parseArgs } from 'node:util';

import { DAY_MS } from '@luffline/core';

import { reportFailure, runWithRepository } from './runCommand';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'keep-days': { type: 'string', default: '' } } });
  if (!/^\d{1,5}$/.test(values['keep-days'])) {
    throw new Error('expected --keep-days=DAYS, a whole number from 0 to 99999');
  }
  const cutoffT = Date.now() - Number(values['keep-days']) * DAY_MS;

  await runWithRepository(async (repository) => {
    const deletedCount = await repository.deleteFieldsBefore(cutoffT);
    console.log(
      `Fields deleted: ${deletedCount} (valid before ${new Date(cutoffT).toISOString()})`,
    );
  });
}

main().catch((error: unknown) => reportFailure('weather:prune', error));
