import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';
import { makePro, signIn } from '@test/support/setPro';

import {
  buildStraightTrack,
  CLUB_RACE_DATA,
  launchPhoneWithSyncedSession,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const UNOWNED_SESSIONS = [{ name: 'Club race', accountId: null, synced: false }];

const server = setUpTestServer();

let account: TestAccount;
let phone: TestPhone;

beforeEach(async () => {
  ({ account, phone } = await launchPhoneWithSyncedSession(server));
});

function listSessions() {
  return phone.services.repositories.sessions.listSessions();
}

describe('deleting the account on this phone', () => {
  test('keeps its sessions as unowned data', async () => {
    await phone.services.account.auth.deleteAccount();

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });

  test('succeeds when it is repeated after a lost response', async () => {
    const { deleteAccount } = phone.services.account.auth;
    server.setFault({ kind: 'lostResponse', count: 1 });
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'api.errors.unreachable' });

    await deleteAccount();

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });

  test('lets a new account adopt its sessions whole', async () => {
    await phone.services.account.auth.deleteAccount();

    const newAccount = await makePro(phone, server);
    phone.services.account.sync.adoptUnownedData();
    await runDueRequests(phone);

    expect(await readServerData(server, newAccount)).toEqual(CLUB_RACE_DATA);
  });
});

describe('deleting the account on another device', () => {
  function deleteAccountOnServer() {
    return server.repositories.auth.deleteAccount(account.accountId);
  }

  test('makes its sessions unowned at the next request', async () => {
    await deleteAccountOnServer();

    await syncPhones(phone);

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });

  test('notifies the user', async () => {
    await deleteAccountOnServer();

    await syncPhones(phone);

    expect(phone.services.toastStore.getState().toast?.message).toBe(
      'The account has been deleted. Sails recorded or imported on this phone stay here.',
    );
  });

  test('keeps the sessions that a sign-out would have removed as backed up', async () => {
    await deleteAccountOnServer();

    const signOut = phone.services.account.auth.signOut({ shouldRemoveSyncedData: true });

    await expect(signOut).rejects.toMatchObject({ code: 'api.errors.accountDeleted' });
    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });

  test('makes its sessions unowned on a signed-out phone when the address signs in', async () => {
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });
    await runDueRequests(phone);
    await deleteAccountOnServer();

    await signIn(phone, await server.createAccount({ email: account.email }));

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });
});

describe('a phone that downloaded the sessions of a deleted account', () => {
  let coachPhone: TestPhone;

  beforeEach(async () => {
    coachPhone = await launchSignedInPhone(server, account);
  });

  test('has nothing of it to adopt', async () => {
    await phone.services.account.auth.deleteAccount();

    await syncPhones(coachPhone);

    expect(coachPhone.services.repositories.sync.ownership.countUnownedData()).toBeNull();
  });

  test('keeps the session that it imported itself', async () => {
    await seedSession(coachPhone, { name: 'Training', trackPoints: buildStraightTrack(20) });
    await phone.services.account.auth.deleteAccount();

    await syncPhones(coachPhone);

    expect(listSessionNames(coachPhone)).toEqual(['Training']);
  });

  test('keeps them all if it chose to when deleting, even after a lost response', async () => {
    server.setFault({ kind: 'lostResponse', count: 1 });
    const deletion = coachPhone.services.account.auth.deleteAccount({ shouldKeepDownloads: true });
    await expect(deletion).rejects.toMatchObject({ code: 'api.errors.unreachable' });

    await syncPhones(coachPhone);

    expect(coachPhone.services.repositories.sessions.listSessions()).toMatchObject(
      UNOWNED_SESSIONS,
    );
  });
});
