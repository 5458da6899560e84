import type { LoginResponse } from '@luffline/protocol';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { makePro, signIn } from '@test/support/setPro';

import {
  CLUB_RACE_DATA,
  launchPhonePair,
  launchPhoneWithSyncedSession,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
} from './syncPhones';

const NO_DATA = { names: [], recordCount: 0, chunkCount: 0 };

const server = setUpTestServer();

function signOut({ services }: TestPhone, shouldRemoveSyncedData = false) {
  return services.account.auth.signOut({ shouldRemoveSyncedData });
}

async function launchPhoneWithUnownedSession() {
  const phone = await launchTestPhone({ apiUrl: server.url });
  const sessionId = await seedSession(phone, { windRecords: NORTHERLY_WIND });
  return { phone, sessionId, account: await makePro(phone, server) };
}

describe('unowned data', () => {
  test('is not uploaded until the user agrees', async () => {
    const { account, phone } = await launchPhoneWithUnownedSession();

    await syncPhones(phone);

    expect(await readServerData(server, account)).toEqual(NO_DATA);
  });

  test('is uploaded after adoption', async () => {
    const { account, phone } = await launchPhoneWithUnownedSession();

    phone.services.account.sync.adoptUnownedData();
    await runDueRequests(phone);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });

  test('includes a new session on an unowned boat', async () => {
    const { account, phone } = await launchPhoneWithUnownedSession();

    await seedSession(phone, { name: 'Training' });
    await syncPhones(phone);

    expect(await readServerData(server, account)).toEqual(NO_DATA);
  });

  test('includes what a free account creates, which stays visible after sign-out', async () => {
    const phone = await launchSignedInPhone(server, await server.createAccount());
    await seedSession(phone);

    await signOut(phone);

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });

  test('keeps the default boat after signing in to an account that has an older one', async () => {
    const { account } = await launchPhoneWithSyncedSession(server);
    const phone = await launchTestPhone({ apiUrl: server.url, startMs: START_T + 1000 });
    seedBoat(phone, { name: 'Coach boat' });

    await signIn(phone, account);

    expect(phone.services.boats.findActiveBoat()?.name).toBe('Coach boat');
  });

  test("cannot be moved to an account's boat", async () => {
    const { phone, sessionId } = await launchPhoneWithUnownedSession();
    const boatId = seedBoat(phone, { name: 'Osprey' });

    expect(() => phone.services.repositories.sessions.updateSession(sessionId, { boatId })).toThrow(
      'must have the same accountId',
    );
  });
});

describe('switching accounts', () => {
  test('uploads nothing of the first account to the second, even after adoption', async () => {
    const { phone } = await launchPhoneWithSyncedSession(server);
    await seedSession(phone, { name: 'Not yet uploaded', windRecords: NORTHERLY_WIND });
    await signOut(phone);

    const secondAccount = await makePro(phone, server);
    phone.services.account.sync.adoptUnownedData();
    await syncPhones(phone);

    expect(await readServerData(server, secondAccount)).toEqual(NO_DATA);
  });

  test('does not continue a running upload under the second account', async () => {
    const { phone } = await launchProPhone(server);
    const secondAccount = await server.createAccount({ tier: 'pro' });
    await seedSession(phone);
    const unsubscribe = phone.services.account.sync.store.subscribe(() => {
      unsubscribe();
      void phone.services.account.credentials.saveLogin(secondAccount);
    });

    await syncPhones(phone);

    expect(await readServerData(server, secondAccount)).toEqual(NO_DATA);
  });

  test("hides the first account's sessions and boats", async () => {
    const { phone, sessionId } = await launchPhoneWithSyncedSession(server);
    const { boats, sessions } = phone.services.repositories;
    await signOut(phone);

    await makePro(phone, server);

    expect(sessions.findSession(sessionId)).toBeNull();
    expect(boats.listBoats()).toEqual([]);
  });

  test("does not overwrite the first account's boat with one of the same id", async () => {
    const { account, phone } = await launchPhoneWithSyncedSession(server);
    const [boat] = phone.services.repositories.boats.listBoats();
    const second = await launchProPhone(server);
    second.phone.services.repositories.boats.insertBoat({ ...boat, name: 'Osprey' });
    await syncPhones(second.phone);

    await signIn(phone, second.account);
    await signIn(phone, account);

    expect(phone.services.repositories.boats.listBoats()).toEqual([boat]);
  });

  test('uploads the pending data of the first account when it returns', async () => {
    const { account, phone } = await launchProPhone(server);
    await seedSession(phone, { windRecords: NORTHERLY_WIND });
    await signOut(phone);
    await makePro(phone, server);
    await signOut(phone);

    await signIn(phone, account);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });
});

describe('signing out', () => {
  /** Signs in without a connection, so that nothing is downloaded. */
  async function listLocalSessionNames(phone: TestPhone, account: LoginResponse) {
    phone.standIns.network.setOnline(false);
    await phone.services.account.credentials.saveLogin(account);
    return listSessionNames(phone);
  }

  test('removes only fully synced sessions', async () => {
    const { account, phone } = await launchPhoneWithSyncedSession(server);
    const { sessions, windRecords } = phone.services.repositories;
    const renamedId = await seedSession(phone);
    const sessionId = await seedSession(phone, { name: 'Wind edited' });
    await syncPhones(phone);
    sessions.updateSession(renamedId, { name: 'Renamed' });
    windRecords.saveRecord({ ...NORTHERLY_WIND[0], id: 'wind', sessionId });
    await seedSession(phone, { name: 'New' });

    await signOut(phone, true);

    expect(await listLocalSessionNames(phone, account)).toEqual(['New', 'Renamed', 'Wind edited']);
  });

  test('downloads removed tracks again at the next sign-in', async () => {
    const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
    await signOut(phone, true);

    await signIn(phone, account);

    expect(phone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(131);
  });

  test('analyses a removed session in its current wind at the next sign-in', async () => {
    const { account, phone, otherPhone, sessionId } = await launchPhonePair(server);
    await signOut(otherPhone, true);
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 180, twsKn: 10 });
    await syncPhones(phone);
    otherPhone.clock.advanceBy(1000);

    await signIn(otherPhone, account);
    await otherPhone.services.sessions.processor.waitUntilIdle();

    const overview = otherPhone.services.repositories.analyses.findOverview(sessionId);
    expect(overview?.wind?.twdDeg).toBeCloseTo(180);
  });

  test("is refused while the account's session is recording", async () => {
    const { phone } = await launchProPhone(server);
    phone.services.repositories.sessions.insertSession({
      id: 'live',
      boatId: seedBoat(phone),
      name: 'Live',
      startedAt: START_T,
      state: 'recording',
    });

    await expect(signOut(phone)).rejects.toMatchObject({ code: 'account.errors.recording' });
  });
});
