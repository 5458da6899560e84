import { encodeTrack } from '@luffline/core';

import { finishSession } from '@/services/recording/finishSession';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';
import { makePro, signIn } from '@test/support/setPro';

import { setUpRestorableServer } from './setUpRestorableServer';
import {
  AUTO_SYNC_DELAY_MS,
  buildStraightTrack,
  CLUB_RACE_DATA,
  launchPhonePair,
  launchPhoneWithSyncedSession,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const server = setUpRestorableServer();

test('an emptied server receives everything again', async () => {
  const { account, phone } = await launchPhoneWithSyncedSession(server);

  server.restoreBackup();
  await syncPhones(phone);

  expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
});

describe('a monitored status', () => {
  /** Resolves once a sync has started by itself and has ended. */
  async function waitForSync({ services: { account } }: TestPhone) {
    await new Promise((resolve) => account.sync.store.subscribe(resolve));
    await account.queue.waitUntilIdle();
  }

  async function launchMonitoringPhone() {
    const { account, phone } = await launchPhoneWithSyncedSession(server);
    phone.services.account.sync.monitorStatus();
    await runDueRequests(phone, AUTO_SYNC_DELAY_MS);
    return { account, phone };
  }

  test('starts the upload within 10 s of a restore', async () => {
    const { account, phone } = await launchMonitoringPhone();
    server.restoreBackup();

    phone.clock.advanceBy(10_000);
    await waitForSync(phone);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });

  test('is not backed up within 10 s of a server failure', async () => {
    const { phone } = await launchMonitoringPhone();
    server.setFault({ kind: 'unavailable' });

    phone.clock.advanceBy(10_000);
    await waitForSync(phone);

    expect(phone.services.account.sync.getStatus().isBackedUp).toBe(false);
  });
});

test('a server that lost the account receives its data when the address registers again', async () => {
  const phone = await launchTestPhone({ apiUrl: server.url });
  const { email } = await makePro(phone);
  await seedSession(phone, { windRecords: NORTHERLY_WIND });

  const account = await server.createAccount({ email, tier: 'pro' });
  await signIn(phone, account);

  expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
});

describe('a server restored from a backup that has as many tracks as it lost', () => {
  let account: TestAccount;
  let phone: TestPhone;

  beforeEach(async () => {
    const seed = await launchPhoneWithSyncedSession(server);
    ({ account, phone } = seed);
    server.createBackup();
    phone.services.sessions.library.deleteSession(seed.sessionId);
    await seedSession(phone, { name: 'Lost' });
    await syncPhones(phone);
    server.restoreBackup();
  });

  test('receives the lost session and deletion with the next upload', async () => {
    await seedSession(phone, { name: 'Newer', windRecords: NORTHERLY_WIND });

    await syncPhones(phone);

    expect(await readServerData(server, account)).toMatchObject({
      names: ['Kestrel', 'Lost', 'Newer'],
      chunkCount: 2,
    });
  });

  test('exchanges everything after another phone has reused the lost revisions', async () => {
    const otherPhone = await launchSignedInPhone(server, account);
    const trackPoints = buildStraightTrack(20);
    await seedSession(otherPhone, { name: 'Newer', trackPoints, windRecords: NORTHERLY_WIND });

    await syncPhones(otherPhone, phone, otherPhone);

    expect([phone, otherPhone].map(listSessionNames)).toEqual([
      ['Lost', 'Newer'],
      ['Lost', 'Newer'],
    ]);
  });

  test('prevents the removal of backed-up data', async () => {
    const signOut = phone.services.account.auth.signOut({ shouldRemoveSyncedData: true });

    await expect(signOut).rejects.toMatchObject({ code: 'api.errors.resyncRequired' });
    expect(listSessionNames(phone)).toEqual(['Lost']);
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
