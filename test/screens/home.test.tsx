import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { fillField, holdControl, pressControl } from '@test/support/userActions';

async function openHomeAfterProcessDeath() {
  const { phone } = await launchRecordingPhone();
  playStraightTrack(phone, 61);
  await renderApp(await phone.restart(60_000));
  await screen.findByText('Recording was interrupted');
}

test('Start Session without permission names the cause', async () => {
  const phone = await launchTestPhone();
  seedBoat(phone);
  phone.standIns.permissions.setLocationAccess('denied');
  await renderApp(phone);

  await pressControl('Start Session');

  expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
});

test('offers Import tracks below the recent sessions', async () => {
  const phone = await launchTestPhone();
  await seedSession(phone);

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Import tracks' })).toBeOnTheScreen();
});

test('Resume continues an interrupted session', async () => {
  await openHomeAfterProcessDeath();

  await pressControl('Resume');

  expect(await screen.findByLabelText('No track, 1:00')).toBeOnTheScreen();
});

test('Finish opens the summary of an interrupted session', async () => {
  await openHomeAfterProcessDeath();

  await holdControl('Hold to finish');

  expect(await screen.findByLabelText('Time sailed, 1:00')).toBeOnTheScreen();
});

test('a short tap does not finish an interrupted session', async () => {
  await openHomeAfterProcessDeath();

  await pressControl('Hold to finish');

  expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
});

test('Home explains when the first session will be listed', async () => {
  await openHomeAfterProcessDeath();

  expect(screen.getByText('This one appears here when you stop the session.')).toBeOnTheScreen();
});

test('the recovery prompt names the session', async () => {
  await openHomeAfterProcessDeath();

  expect(screen.getByText(/^Saturday \w+ sail · 13 Jun 2026, \d\d:00 · 1:00$/)).toBeOnTheScreen();
});

test("a boat that is added from Home's picker is selected", async () => {
  const phone = await launchTestPhone();
  seedBoat(phone);
  await renderApp(phone);
  await pressControl(/Kestrel/);
  await pressControl('Add a boat');

  await fillField('Boat name', 'Tern');
  await pressControl('Save boat');

  expect(phone.services.boats.findActiveBoat().name).toBe('Tern');
});

test('picking a boat during a recording moves the session to it', async () => {
  const { phone, sessionId } = await launchRecordingPhone();
  const boatId = seedBoat(phone, { name: 'Tern' });
  await renderApp(phone);

  await pressControl(/Kestrel/);
  await pressControl(/Tern/, 'radio');

  expect(phone.services.repositories.sessions.findSession(sessionId).boatId).toBe(boatId);
});
