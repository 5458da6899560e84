// Runs before `npm test`, so that a missing prerequisite is one line and not a failure per test.
import { spawnSync } from 'node:child_process';

import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';

import { findChromium } from './browser';

async function checkPrerequisites() {
  findChromium();
  for (const command of ['pg_dump', 'pg_restore']) {
    if (spawnSync(command, ['--version']).error) {
      throw new Error(`${command} is not on PATH. Install PostgreSQL's client tools.`);
    }
  }
  const database = await createTemporaryDatabase();
  await database.drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
