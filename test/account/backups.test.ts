import { encodeTrack } from '@luffline/core';

import { finishSession } from '@/services/recording/finishSession';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { START_T } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

import {
  buildStraightTrack,
  CLUB_RACE_DATA,
  launchPhonePair,
  launchPhoneWithSyncedSession,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const server = setUpTestServer();

describe('a server restored from a backup', () => {
  function readServerRows({ accountId }: TestAccount) {
    return server.repositories.sync.readAccount(accountId, async (reader) => {
      const rowSizes = await reader.listRowSizes({ since: 0, maxRowCount: 100 });
      return reader.findRows(rowSizes.map(({ key }) => key));
    });
  }

  /** Replaces the account's rows, and gives the phone a token that the restored server knows. */
  async function restoreServer(phone: TestPhone, account: TestAccount, rows) {
    await server.repositories.auth.deleteAccount(account.accountId);
    const login = await server.createAccount(account);
    await server.repositories.sync.writeAccount(login.accountId, (writer) => writer.saveRows(rows));
    await phone.services.account.credentials.saveLogin(login);
    return login;
  }

  test("receives everything again when the phone's cursor is ahead of it", async () => {
    const { account, phone } = await launchPhoneWithSyncedSession(server);

    const login = await restoreServer(phone, account, []);
    await syncPhones(phone);

    expect(await readServerData(server, login)).toEqual(CLUB_RACE_DATA);
  });

  test('receives a lost session again after newer uploads have reused its revisions', async () => {
    const { account, phone } = await launchPhoneWithSyncedSession(server);
    const backupRows = await readServerRows(account);
    await seedSession(phone, { name: 'Lost' });
    await syncPhones(phone);
    await seedSession(phone, { name: 'Newer' });

    const login = await restoreServer(phone, account, backupRows);
    await syncPhones(phone);

    expect(await readServerData(server, login)).toMatchObject({
      names: ['Club race', 'Kestrel', 'Lost', 'Newer'],
      chunkCount: 3,
    });
  });
});

describe('a phone restored from a backup that was made during a recording', () => {
  const SESSION_ID = 'passage';
  const TRACK_POINTS = buildStraightTrack(4000);

  let account: TestAccount;
  let restoredPhone: TestPhone;

  function insertPausedSession({ services }: TestPhone, pointCount: number) {
    const { sessions, tracks } = services.repositories;
    sessions.insertSession({
      id: SESSION_ID,
      boatId: services.boats.findActiveBoat().id,
      name: 'Passage',
      startedAt: START_T,
      state: 'paused',
    });
    tracks.insertChunks(SESSION_ID, encodeTrack(TRACK_POINTS.slice(0, pointCount)));
  }

  // The original phone finished and uploaded 4,000 points, and the backup holds the first 100.
  beforeEach(async () => {
    const pair = await launchPhonePair(server);
    ({ account, otherPhone: restoredPhone } = pair);
    insertPausedSession(restoredPhone, 100);
    insertPausedSession(pair.phone, 4000);
    finishSession(pair.phone.services, SESSION_ID);
    await syncPhones(pair.phone);
    server.advanceTime(1000);
    restoredPhone.clock.advanceBy(1000);
  });

  test('reports no complete sync while the recording blocks the download', async () => {
    await syncPhones(restoredPhone);

    expect(restoredPhone.services.account.sync.getStatus()?.lastSyncedAt).toBe(START_T);
  });

  test('downloads the whole track once the recording is stopped', async () => {
    finishSession(restoredPhone.services, SESSION_ID);

    await syncPhones(restoredPhone);

    expect(restoredPhone.services.repositories.tracks.listPoints(SESSION_ID)).toHaveLength(4000);
  });

  test('does not hide the session from a new phone', async () => {
    finishSession(restoredPhone.services, SESSION_ID);
    await syncPhones(restoredPhone);

    const newPhone = await launchSignedInPhone(server, account);

    expect(listSessionNames(newPhone)).toEqual(['Club race', 'Passage']);
  });
});
