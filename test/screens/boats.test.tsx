import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

let phone;

beforeEach(async () => {
  phone = await launchTestPhone();
});

describe('onboarding', () => {
  async function continueToBoatStep() {
    await renderApp(phone, '/', { isOnboarded: false });
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressControl('Continue');
  }

  test('asks for location, motion and notifications in turn', async () => {
    await continueToBoatStep();

    expect(phone.standIns.permissions.requests).toEqual(['location', 'motion', 'notifications']);
  });

  test('leads to Home with the first boat active', async () => {
    await continueToBoatStep();

    await fillField('Boat name', 'Kestrel');
    await pressControl('Save boat');

    expect(await screen.findByRole('button', { name: /Kestrel/ })).toBeOnTheScreen();
  });
});

describe('boat editor', () => {
  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await renderApp(phone, '/boats/new');

    await fillField('Boat name', name);
    await pressControl('Save boat');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a new name in the list', async () => {
    seedBoat(phone);
    await renderApp(phone, '/boats');

    await pressControl(/Kestrel/);
    await fillField('Boat name', 'Merlin');
    await pressControl('Save boat');

    expect(await screen.findByRole('button', { name: /Merlin/ })).toBeOnTheScreen();
  });

  test('asks before going back with unsaved text', async () => {
    await renderApp(phone, '/boats/new');
    await fillField('Boat name', 'Merlin');

    await act(async () => router.back());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a boat that has no sessions', async () => {
    seedBoat(phone);
    await renderApp(phone, '/boats');

    await pressControl(/Kestrel/);
    await pressControl('Delete boat');
    await pressControl('Delete');

    expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
  });

  test('blocks the deletion of a boat that has a session', async () => {
    const boatId = seedBoat(phone);
    await seedSession(phone, { boatId });

    await renderApp(phone, `/boats/${boatId}`);

    expect(screen.getByRole('button', { name: 'Delete boat' })).toBeDisabled();
  });

  test('gives the reason that a boat cannot be deleted', async () => {
    const boatId = seedBoat(phone);
    await seedSession(phone, { boatId });

    await renderApp(phone, `/boats/${boatId}`);

    expect(screen.getByText(/This boat has 1 session, so it cannot be deleted/)).toBeOnTheScreen();
  });
});

test('keeps the boat chosen on Home after a restart', async () => {
  seedBoat(phone);
  seedBoat(phone, { name: 'Merlin' });
  await renderApp(phone);

  await pressControl(/Kestrel/);
  await pressControl(/Merlin/, 'radio');

  const { services } = await phone.restart();
  expect(services.boats.findActiveBoat().name).toBe('Merlin');
});
