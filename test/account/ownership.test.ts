import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { makePro, signIn } from '@test/support/setPro';

import {
  CLUB_RACE_DATA,
  launchPhoneWithSyncedSession,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const NO_DATA = { names: [], recordCount: 0, chunkCount: 0 };

const server = setUpTestServer();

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

  test('keeps the default boat after signing in to an account that has an older one', async () => {
    const { account } = await launchPhoneWithSyncedSession(server);
    const phone = await launchTestPhone({ apiUrl: server.url, startMs: START_T + 1000 });
    seedBoat(phone, { name: 'Coach boat' });

    await signIn(phone, account);

    expect(phone.services.boats.findActiveBoat()?.name).toBe('Coach boat');
  });

  test("joins the account, with its records, when it moves to the account's boat", async () => {
    const { account, phone, sessionId } = await launchPhoneWithUnownedSession();

    phone.services.boats.moveSession(sessionId, seedBoat(phone, { name: 'Osprey' }));
    await syncPhones(phone);

    expect(await readServerData(server, account)).toEqual({
      names: ['Club race', 'Osprey'],
      recordCount: 1,
      chunkCount: 1,
    });
  });
});

describe('a session that is added to an unowned boat while signed in', () => {
  let account: TestAccount;
  let phone: TestPhone;
  let unownedBoatId: string;
  let sessionId: string;

  beforeEach(async () => {
    phone = await launchTestPhone({ apiUrl: server.url });
    unownedBoatId = seedBoat(phone);
    const { boats, polars } = phone.services.repositories;
    polars.savePolar({ ...DEFAULT_PAYLOADS.polar, id: 'polar-1', boatId: unownedBoatId });
    boats.updateBoat(unownedBoatId, { activePolarId: 'polar-1' });
    await seedSession(phone);
    account = await makePro(phone, server);
    sessionId = await seedSession(phone, { name: 'Training', boatId: unownedBoatId });
  });

  test('is uploaded with a copy of the boat, without the unowned sessions', async () => {
    await syncPhones(phone);

    const { names } = await readServerData(server, account);
    expect(names).toEqual(['Class polar', 'Kestrel', 'Training']);
  });

  test("has the boat's active polar", () => {
    const { polars, sessions } = phone.services.repositories;

    expect(polars.findActivePolar(sessions.findSession(sessionId).boatId).name).toBe('Class polar');
  });

  test('makes the copy the active boat', () => {
    expect(phone.services.boats.findActiveBoat().accountId).toBe(account.accountId);
  });

  test('shares the copy with the next session', async () => {
    await seedSession(phone, { boatId: unownedBoatId });

    expect(phone.services.repositories.boats.listBoats()).toHaveLength(2);
  });

  test('stays in the account when it moves to an unowned boat', async () => {
    phone.services.boats.moveSession(sessionId, unownedBoatId);

    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });

  test('shares one boat and polar with the other sessions after adoption', () => {
    const { boats, polars } = phone.services.repositories;

    phone.services.account.sync.adoptUnownedData();

    const contents = boats.listBoats().map(({ id }) => ({
      sessionCount: boats.countSessions(id).activeCount,
      polarCount: polars.listPolars(id).length,
    }));
    expect(contents).toEqual([{ sessionCount: 2, polarCount: 1 }]);
  });
});

describe("a free account's session, when another account signs in", () => {
  let freeAccount: TestAccount;
  let phone: TestPhone;

  beforeEach(async () => {
    freeAccount = await server.createAccount();
    phone = await launchSignedInPhone(server, freeAccount);
    await seedSession(phone);
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });
    await makePro(phone, server);
  });

  test('is hidden', () => {
    expect(listSessionNames(phone)).toEqual([]);
  });

  test('cannot be adopted', async () => {
    phone.services.account.sync.adoptUnownedData();

    await signIn(phone, freeAccount);

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });
});

describe('switching accounts', () => {
  test('uploads nothing of the first account to the second, even after adoption', async () => {
    const { phone } = await launchPhoneWithSyncedSession(server);
    await seedSession(phone, { name: 'Not yet uploaded', windRecords: NORTHERLY_WIND });
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });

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
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });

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
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });
    await makePro(phone, server);
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });

    await signIn(phone, account);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });
});
