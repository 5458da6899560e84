import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildStraightTrack,
  launchPhoneWithSyncedSession,
  launchProPhone,
  launchSignedInPhone,
  readServerData,
  syncPhones,
} from '@test/account/syncPhones';
import { fillStorageQuota } from '@test/server/fillStorageQuota';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { playTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { fillField, holdControl, pressControl } from '@test/support/userActions';

const EMAIL = 'sam@example.com';
const NEW_PASSWORD = 'port-tack-flyer';

const server = setUpTestServer();

async function openSignIn(url = '/sign-in') {
  const phone = await launchTestPhone({ apiUrl: server.url });
  await renderApp(phone, url);
  await fillField('Email', ' Sam@Example.com ');
  return phone;
}

async function submitPassword(password: string) {
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitMailedCode() {
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', `${server.getLatestCode(EMAIL)}`);
  await pressControl('Confirm');
}

/** Sign-in was opened by a link, so it returns to Home. */
async function expectSignedIn({ services }: TestPhone) {
  await screen.findByRole('button', { name: 'Start Session' });
  expect(services.account.credentials.store.getState().account?.email).toBe(EMAIL);
}

async function getLoginStatus(password: string) {
  return (await server.sendRequest('POST /auth/login', { body: { email: EMAIL, password } }))
    .status;
}

describe('signing in', () => {
  test('signs in with a password', async () => {
    const { password } = await server.createAccount({ email: EMAIL });
    const phone = await openSignIn();

    await submitPassword(password);

    await expectSignedIn(phone);
  });

  test('shows a wrong password beside its field', async () => {
    await openSignIn();

    await submitPassword('wrong');

    expect(await screen.findByText('That email or password is not right.')).toBeOnTheScreen();
  });

  test('signs in with a mailed code', async () => {
    const phone = await openSignIn();

    await pressControl('Email me a code instead');
    await pressControl('Send code');
    await submitMailedCode();

    await expectSignedIn(phone);
  });

  test('registers a password and confirms it by code', async () => {
    const phone = await openSignIn('/sign-in?mode=register');

    await fillField('Password', NEW_PASSWORD);
    await pressControl('Create account');
    await submitMailedCode();

    await expectSignedIn(phone);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('rejects a short password at registration', async () => {
    await openSignIn();

    await pressControl('Create an account');
    await fillField('Password', 'short');
    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('resets a forgotten password', async () => {
    await server.createAccount({ email: EMAIL });
    const phone = await openSignIn();

    await pressControl('Forgot your password?');
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Send code');
    await submitMailedCode();

    await expectSignedIn(phone);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test.each([
    ['Add to this account', ['Club race', 'Kestrel']],
    ['Keep on this phone only', []],
  ])('"%s" after a Pro sign-in uploads %j', async (choice, expectedNames) => {
    const account = await server.createAccount({ email: EMAIL, tier: 'pro' });
    const phone = await openSignIn();
    await act(() => seedSession(phone));

    await submitPassword(account.password);
    await pressControl(choice);
    await act(() => syncPhones(phone));

    expect((await readServerData(server, account)).names).toEqual(expectedNames);
  });
});

describe('a 401', () => {
  async function renderWithRevokedToken() {
    const { account, phone } = await launchProPhone(server);
    seedBoat(phone);
    await renderApp(phone);
    await server.repositories.auth.replacePassword(account.accountId, 'new-password-hash');
    return phone;
  }

  async function receiveUnauthorizedWhileRecording() {
    const phone = await renderWithRevokedToken();
    await pressControl('Start Session');
    await screen.findByText('Waiting for GPS');
    await act(async () => {
      playTrack(phone, buildStraightTrack(60));
      await syncPhones(phone);
    });
  }

  test('opens sign-in', async () => {
    const phone = await renderWithRevokedToken();

    await act(() => syncPhones(phone));

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('does not interrupt a recording', async () => {
    await receiveUnauthorizedWhileRecording();

    expect(screen.getByRole('button', { name: 'Hold to stop' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });

  test('opens sign-in once the recording stops', async () => {
    await receiveUnauthorizedWhileRecording();

    await holdControl('Hold to stop');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('keeps the summary of the stopped recording beneath sign-in', async () => {
    await receiveUnauthorizedWhileRecording();
    await holdControl('Hold to stop');
    await screen.findByLabelText('Password');

    await act(async () => router.back());

    expect(await screen.findByRole('button', { name: 'Session actions' })).toBeOnTheScreen();
  });
});

test('opens sign-in at launch when the token is missing', async () => {
  const { account, phone } = await launchProPhone(server);
  await phone.standIns.tokenStorage.removeItem(`token.${account.accountId}`);

  await renderApp(await phone.restart());

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

describe('Account & Pro', () => {
  test('explains a build that has no server', async () => {
    await renderApp(await launchTestPhone(), '/account');

    expect(await screen.findByText('Accounts are not available')).toBeOnTheScreen();
  });

  test('opens Settings', async () => {
    await renderApp(await launchTestPhone(), '/account');

    await pressControl(/Settings/);

    expect(await screen.findByText('Red night')).toBeOnTheScreen();
  });

  test('counts the sessions that are not backed up', async () => {
    const { phone } = await launchProPhone(server);
    phone.standIns.network.setOnline(false);
    await seedSession(phone);

    await renderApp(phone, '/account');

    expect(await screen.findByText('1 sail is not backed up yet')).toBeOnTheScreen();
  });

  test('backs up a session with Sync now', async () => {
    const { phone } = await launchProPhone(server);
    await renderApp(phone, '/account');
    await act(() => phone.services.account.queue.waitUntilIdle());
    await act(() => seedSession(phone));

    await pressControl('Sync now');

    expect(await screen.findByText('Every sail is backed up')).toBeOnTheScreen();
  });

  test('asks the server when it opens, and shows why that failed', async () => {
    const { phone } = await launchPhoneWithSyncedSession(server);
    server.setFault({ kind: 'unavailable' });

    await renderApp(phone, '/account');

    expect(await screen.findByText(/The server is unavailable/)).toBeOnTheScreen();
  });

  test('dates the backup status while offline', async () => {
    const { phone } = await launchPhoneWithSyncedSession(server);
    phone.standIns.network.setOnline(false);

    await renderApp(phone, '/account');

    expect(await screen.findByText('Every sail was backed up at the last sync')).toBeOnTheScreen();
  });

  test('shows instructions at the storage quota', async () => {
    const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
    await fillStorageQuota(server, account.accountId, sessionId);
    await seedSession(phone);

    await renderApp(phone, '/account');

    expect(await screen.findByText(/used all 2 GB.*Delete sails/)).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const account = await server.createAccount({ email: EMAIL });
    await renderApp(await launchSignedInPhone(server, account), '/account');

    await pressControl(/Change password/);
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Send code');
    await submitMailedCode();

    expect(await screen.findByText('Your password has been changed.')).toBeOnTheScreen();
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('signs out while offline', async () => {
    const { phone } = await launchProPhone(server);
    phone.standIns.network.setOnline(false);
    await renderApp(phone, '/account');

    await pressControl(/Sign out/);
    await pressControl('Sign out of this phone');

    expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  });

  test('removes the backed-up tracks on sign-out when asked to', async () => {
    const { phone } = await launchProPhone(server);
    const sessionId = await seedSession(phone);
    await syncPhones(phone);
    await renderApp(phone, '/account');

    await pressControl(/Sign out/);
    await pressControl('Remove backed-up data', 'switch');
    await pressControl('Sign out of this phone');
    await screen.findByText('Not signed in');

    expect(phone.services.repositories.tracks.listPoints(sessionId)).toEqual([]);
  });

  test('deletes the account after a confirmation', async () => {
    const account = await server.createAccount({ email: EMAIL });
    await renderApp(await launchSignedInPhone(server, account), '/account');

    await pressControl(/Delete account/);
    await pressControl('Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await getLoginStatus(account.password)).toBe(401);
  });
});
