import { act, screen } from '@testing-library/react-native';

import { getTrackTime } from '@test/support/buildRace';
import { openFleet } from '@test/support/openFleet';
import { advanceClock } from '@test/support/renderApp';
import { seedBoat } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

async function openReplay() {
  const context = await openFleet(`/replay?t=${getTrackTime(100)}`);
  await screen.findByRole('button', { name: 'Pause' });
  return context;
}

test('ranks the boats with their distance behind the leader', async () => {
  await openReplay();

  expect(screen.getByLabelText('2, Kestrel, +18 m, 5.5 kn')).toBeOnTheScreen();
});

test('opens a chosen race at its start', async () => {
  await openReplay();

  await pressControl('Choose a race');
  await pressControl(/^Race 1/, 'radio');

  expect(screen.getByText('+0:00')).toBeOnTheScreen();
});

test('adds a ticked boat to the leaderboard', async () => {
  await openReplay();

  await pressControl(/Tern leads/);
  await pressControl(/Skua/, 'checkbox');
  await pressControl('Close');

  expect(screen.getByLabelText('4, Skua, +36 m, 5.0 kn')).toBeOnTheScreen();
});

test('moves the camera from the fleet to the sailor’s boat', async () => {
  await openReplay();

  await pressControl('Camera: Fleet');

  expect(screen.getByRole('button', { name: 'Camera: Kestrel' })).toBeOnTheScreen();
});

test('keeps its position through an unrelated commit', async () => {
  const { phone } = await openReplay();
  await advanceClock(phone, 10_000);

  await act(async () => seedBoat(phone, { name: 'Gannet' }));

  expect(screen.getByLabelText('2, Kestrel, +37 m, 5.5 kn')).toBeOnTheScreen();
});
