import { createMemoryStorage } from '@luffline/dev/standIns/storage';

import {
  launchProPhone,
  listSessionNames,
  readServerData,
  syncPhones,
} from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { flushPromises } from '@test/support/recordTrack';
import { seedSession } from '@test/support/seedPhone';
import { isPro, makePro, signIn } from '@test/support/setPro';

const KEYCHAIN_ERROR = new Error('User interaction is not allowed');

function getAuthState({ services }: TestPhone) {
  return services.account.credentials.store.getState();
}

describe('token storage', () => {
  async function launchPhone() {
    const tokenStorage = createMemoryStorage();
    return { tokenStorage, phone: await launchTestPhone({ ports: { tokenStorage } }) };
  }

  async function restartWithFailedRead() {
    const { phone, tokenStorage } = await launchPhone();
    await makePro(phone);
    await seedSession(phone);
    jest.spyOn(tokenStorage, 'getItem').mockRejectedValueOnce(KEYCHAIN_ERROR);
    return phone.restart();
  }

  test("a failed read leaves the account's sessions visible", async () => {
    expect(listSessionNames(await restartWithFailedRead())).toEqual(['Club race']);
  });

  test('a failed read is repeated on return to the foreground', async () => {
    const phone = await restartWithFailedRead();

    phone.standIns.appState.setForeground(false);
    phone.standIns.appState.setForeground(true);
    await flushPromises();

    expect(getAuthState(phone).isAuthenticated).toBe(true);
  });

  test('a failed write does not prevent sign-in', async () => {
    const { phone, tokenStorage } = await launchPhone();
    jest.spyOn(tokenStorage, 'setItem').mockRejectedValue(KEYCHAIN_ERROR);

    await makePro(phone);

    expect(getAuthState(phone).isAuthenticated).toBe(true);
  });

  test('a token that a restored backup lacks leads to sign-in', async () => {
    const { phone, tokenStorage } = await launchPhone();
    await makePro(phone);
    jest.spyOn(tokenStorage, 'getItem').mockResolvedValue(null);

    expect(getAuthState(await phone.restart()).isSignInDue).toBe(true);
  });
});

describe('a password change on another device', () => {
  const NEW_PASSWORD = 'port-tack-flyer';
  const server = setUpTestServer();

  /** Returns a phone that has received a 401 for the upload of a session. */
  async function revokeTokenBeforeUpload() {
    const { account, phone } = await launchProPhone(server);
    const { email } = account;
    await seedSession(phone);
    await server.sendRequest('POST /auth/code', { body: { email } });
    const body = { email, code: server.getLatestCode(email), password: NEW_PASSWORD };
    const { body: login } = await server.sendRequest('POST /auth/password', { body });
    await syncPhones(phone);
    return { login, phone };
  }

  test('leaves the sessions visible', async () => {
    const { phone } = await revokeTokenBeforeUpload();

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });

  test('leaves Pro unlocked', async () => {
    const { phone } = await revokeTokenBeforeUpload();

    expect(isPro(phone)).toBe(true);
  });

  test('delays the upload until the next sign-in', async () => {
    const { login, phone } = await revokeTokenBeforeUpload();

    await signIn(phone, { email: login.email, password: NEW_PASSWORD });

    expect((await readServerData(server, login)).names).toEqual(['Club race', 'Kestrel']);
  });
});
