import { execFileSync } from 'node:child_process';

import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';

import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

import {
  buildStraightTrack,
  launchPhoneWithSyncedSession,
  launchSignedInPhone,
  listSessionNames,
  syncPhones,
  type TestAccount,
} from './syncPhones';

let temporaryDatabase;
let connection;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  connection = await openDatabase(temporaryDatabase.url, createLogger('silent'));
});

afterAll(async () => {
  await connection.close();
  await temporaryDatabase.drop();
});

const server = setUpTestServer(() => ({
  repositories: createPostgresRepositories(connection.database),
}));

describe('after pg_restore undoes the deletion of one session and the upload of another', () => {
  let account: TestAccount;
  let phone: TestPhone;

  beforeEach(async () => {
    let sessionId: string;
    ({ account, phone, sessionId } = await launchPhoneWithSyncedSession(server));
    const databaseOption = `--dbname=${temporaryDatabase.url}`;
    const dump = execFileSync('pg_dump', ['--format=custom', databaseOption]);

    phone.services.sessions.library.deleteSession(sessionId);
    await seedSession(phone, { name: 'Added', trackPoints: buildStraightTrack(20) });
    await syncPhones(phone);

    execFileSync('pg_restore', ['--clean', '--single-transaction', databaseOption], {
      input: dump,
    });
  });

  test('the phone repeats both changes, although another phone has reused their revisions', async () => {
    const otherPhone = await launchSignedInPhone(server, account);
    await seedSession(otherPhone, { name: 'Third', trackPoints: buildStraightTrack(30) });
    await seedSession(otherPhone, { name: 'Fourth', trackPoints: buildStraightTrack(40) });

    await syncPhones(otherPhone, phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Added', 'Fourth', 'Third']);
  });

  test('signing out does not remove the only copy', async () => {
    const signOut = phone.services.account.auth.signOut({ shouldRemoveSyncedData: true });

    await expect(signOut).rejects.toMatchObject({ code: 'api.errors.resyncRequired' });
    expect(listSessionNames(phone)).toEqual(['Added']);
  });

  test('refreshing the status uploads the lost session', async () => {
    phone.services.account.sync.monitorStatus();
    await phone.services.account.queue.waitUntilIdle();

    expect(listSessionNames(await launchSignedInPhone(server, account))).toEqual(['Added']);
  });
});
