import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { buildTrack, START_T } from '@test/support/buildTrack';
import { openSummary } from '@test/support/openSummary';
import { advanceClock } from '@test/support/renderApp';
import { makePro } from '@test/support/setPro';
import { fireGesture, pressControl } from '@test/support/userActions';

/** One beat whose speed shows the position in the replay. The tack is at 200 s. */
const TRACK_POINTS = buildTrack([
  { durationS: 100, headingDeg: 315, speedKn: 4 },
  { durationS: 100, headingDeg: 315, speedKn: 5 },
  { durationS: 100, headingDeg: 45, speedKn: 6 },
]);

async function openReplay(urlSuffix = '/replay') {
  const { phone } = await openSummary({
    trackPoints: TRACK_POINTS,
    urlSuffix,
    prepare({ phone, sessionId }) {
      const timeRange = { startT: START_T + 220_000, endT: START_T + 290_000 };
      phone.services.start.races.addRace(sessionId, timeRange);
      return makePro(phone);
    },
  });
  return phone;
}

const findSpeed = (speed: string) => screen.findByLabelText(`Speed over ground, ${speed} knots`);

test('locks the Replay tab for a free user', async () => {
  await openSummary();

  await pressControl('Replay, locked', 'tab');

  expect(screen.getByRole('button', { name: 'Unlock Replay' })).toBeOnTheScreen();
});

test('locks a link to a replay for a free user', async () => {
  await openSummary({ urlSuffix: '/replay' });

  expect(screen.getByRole('button', { name: 'Unlock Replay' })).toBeOnTheScreen();
});

test('plays the session from its summary', async () => {
  const phone = await openReplay('?tab=replay');

  await pressControl('Play the session');
  await advanceClock(phone, 11_000);

  expect(await findSpeed('5.0')).toBeOnTheScreen();
});

test('jumps to the approach to the next manoeuvre', async () => {
  await openReplay();

  await pressControl('Next manoeuvre');

  expect(screen.getByText('Tack, grade A')).toBeOnTheScreen();
});

test('moves with the scrubber', async () => {
  await openReplay();

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('3:35 to the gun')).toBeOnTheScreen();
});

test('starts a chosen race at its gun', async () => {
  await openReplay();

  await pressControl('Choose a race');
  await pressControl('Race 1', 'radio');

  expect(await findSpeed('6.0')).toBeOnTheScreen();
});

test('pauses when the app leaves the foreground', async () => {
  const phone = await openReplay();
  await pressControl('Play');

  act(() => phone.standIns.appState.setForeground(false));
  await advanceClock(phone, 11_000);

  expect(await findSpeed('4.0')).toBeOnTheScreen();
});

test('pauses when another screen covers it', async () => {
  const phone = await openReplay();
  await pressControl('Play');

  await act(async () => router.push('/settings'));
  await advanceClock(phone, 11_000);
  await act(async () => router.back());

  expect(await findSpeed('4.0')).toBeOnTheScreen();
});

function listTrackProps() {
  return screen
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props)
    .filter(({ stroke }) => String(stroke).startsWith('rgb'));
}

test.each([
  ['the course from the start', START_T, 'Camera: Course'],
  ['the boat from a later time', START_T + 90_000, 'Camera: Kestrel'],
])('shows %s', async (_, t, name) => {
  await openReplay(`/replay?t=${t}`);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('draws no track ahead of the boat', async () => {
  await openReplay();

  await findSpeed('4.0');

  expect(listTrackProps()).toEqual([]);
});

test('shows no instrument that the track has no value for', async () => {
  await openReplay();

  await findSpeed('4.0');

  expect(screen.queryByLabelText(/^Heel/)).toBeNull();
});

test('pauses at the time that the timeline is dragged to', async () => {
  await openReplay();
  await pressControl('Play');

  await fireGesture('timeline-pan', { x: 24 }, { x: 375 });

  expect(screen.getByText('1:11 to the gun')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('drags the timeline on the UI thread', async () => {
  await openReplay();

  await findSpeed('4.0');

  expect(getByGestureTestId('timeline-pan')).toHaveProperty(
    'handlers.isWorklet',
    expect.not.arrayContaining([false]),
  );
});

test.each(['Zoom in', 'Camera: Kestrel'])(
  'does not rebuild the track between ticks after pressing %s',
  async (controlName) => {
    const phone = await openReplay(`/replay?t=${START_T + 90_000}`);
    await pressControl(controlName);
    // A path that is rendered again receives a new props object, even if its data is equal.
    const [initialProps] = listTrackProps();

    await advanceClock(phone, 2000);
    await findSpeed('5.0');

    expect(listTrackProps()).toContain(initialProps);
  },
);
