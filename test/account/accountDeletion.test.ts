import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { makePro, signIn } from '@test/support/setPro';

import {
  CLUB_RACE_DATA,
  launchPhoneWithSyncedSession,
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

  test('tells the user', async () => {
    await deleteAccountOnServer();

    await syncPhones(phone);

    expect(phone.services.toastStore.getState().toast?.message).toBe(
      'The account has been deleted. Its sails stay on this phone.',
    );
  });

  test('keeps the sessions that a sign-out would have removed as backed up', async () => {
    await deleteAccountOnServer();

    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: true });

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });

  test('makes its sessions unowned on a signed-out phone when the address signs in', async () => {
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });
    await deleteAccountOnServer();

    await signIn(phone, await server.createAccount({ email: account.email }));

    expect(listSessions()).toMatchObject(UNOWNED_SESSIONS);
  });
});
