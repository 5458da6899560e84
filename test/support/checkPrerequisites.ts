// Runs before `npm test`, so that a missing prerequisite is one line and not a failure per test.
import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';

import { findChromium } from './browser';

async function checkPrerequisites() {
  findChromium();
  const database = await createTemporaryDatabase();
  await database.drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
