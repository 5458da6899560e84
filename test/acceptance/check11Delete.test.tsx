import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  syncPhones,
} from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

const server = setUpTestServer();

function openTab(name: string) {
  return pressControl(new RegExp(`^${name}`), Platform.select({ ios: 'button', default: 'tab' }));
}

async function pressSyncNow() {
  await openTab('Account');
  await pressControl('Sync now');
  await screen.findByRole('button', { name: 'Sync now', disabled: false });
}

/** Syncs a session to two phones, and deletes it through the screens of the first. */
async function deleteSyncedSession() {
  const { account, phone } = await launchProPhone(server);
  const sessionId = await seedSession(phone, { name: 'Club race' });
  await syncPhones(phone);
  const secondPhone = await launchSignedInPhone(server, account);
  expect(listSessionNames(secondPhone)).toEqual(['Club race']);

  await renderApp(phone, `/sessions/${sessionId}`);
  await pressControl('Session actions');
  await pressControl(/Delete/);
  return { account, secondPhone };
}

test('check 11: a deleted session is removed from the phone', async () => {
  await deleteSyncedSession();

  expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
});

test('check 11: a deleted session and its track are removed from the server', async () => {
  const { account } = await deleteSyncedSession();

  await pressSyncNow();

  expect(await readServerData(server, account)).toEqual({
    names: ['Kestrel'],
    recordCount: 0,
    chunkCount: 0,
  });
});

test('check 11: a deleted session is missing on a second phone after a sync', async () => {
  const { secondPhone } = await deleteSyncedSession();
  await pressSyncNow();
  // expo-router renders one app at a time.
  screen.unmount();
  await renderApp(secondPhone);
  expect(await screen.findByText('Club race')).toBeOnTheScreen();

  await pressSyncNow();
  await openTab('Home');

  expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
  expect(screen.queryByText('Club race')).not.toBeOnTheScreen();
});
