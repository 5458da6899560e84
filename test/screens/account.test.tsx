import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildStraightTrack,
  launchPhoneWithSyncedSession,
  launchProPhone,
  launchSignedInPhone,
  syncPhones,
} from '@test/account/syncPhones';
import { fillStorageQuota } from '@test/server/fillStorageQuota';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { playTrack } from '@test/support/recordTrack';
import { renderApp, waitForRequests } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { holdControl, pressControl } from '@test/support/userActions';

const server = setUpTestServer();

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
    await waitForRequests(phone);
    await act(() => seedSession(phone));

    await pressControl('Sync now');

    expect(await screen.findByText('Every sail is backed up')).toBeOnTheScreen();
  });

  test('shows the error of the sync that it starts on opening', async () => {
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
    const account = await server.createAccount();
    await renderApp(await launchSignedInPhone(server, account), '/account');

    await pressControl(/Delete account/);
    await pressControl('Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await server.repositories.auth.hasAccount(account.accountId)).toBe(false);
  });
});
