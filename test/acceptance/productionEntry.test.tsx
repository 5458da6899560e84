import { emitNativeFix } from '@test/support/mockNativeLibraries';

import { runSimulation } from '@luffline/dev/simulator';
import { act, render, screen } from '@testing-library/react-native';
import { Alert, AppRegistry, AppState } from 'react-native';

import { fillField, holdControl, pressControl } from '@test/support/userActions';

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getRootComponent();
}

async function completeOnboarding() {
  await screen.findByText('Welcome to Luffline');
  while (!screen.queryByText('What do you sail?')) await pressControl('Continue');
  await fillField('Boat name', 'Kestrel');
  await pressControl('Save boat');
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(state);
  }
}

/** Steps the system time forward by a second before each fix. */
async function playTrackInBackground(trackPoints) {
  const startMs = Date.now();
  const getTimeMs = jest.spyOn(Date, 'now');
  setAppState('background');
  for (const [index, trackPoint] of trackPoints.entries()) {
    getTimeMs.mockReturnValue(startMs + (index + 1) * 1000);
    await emitNativeFix(trackPoint);
  }
  setAppState('active');
}

async function recordLockedSession() {
  await pressControl('Start Session');
  await screen.findByRole('button', { name: 'Hold to stop' });
  await act(() => playTrackInBackground(runSimulation({ durationS: 900 }).trackPoints));
  await holdControl('Hold to stop');
  await screen.findByRole('tab', { name: 'Manoeuvres' });
}

// The entry launches its services once, so the tests share one recording.
describe('the production entry, after a recording with the screen locked', () => {
  let RootComponent;

  beforeAll(async () => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === 'Agree').onPress(),
      );
    jest.spyOn(console, 'warn');
    RootComponent = loadRootComponent();
    render(<RootComponent />);
    await completeOnboarding();
    await recordLockedSession();
    screen.unmount();
  });

  beforeEach(async () => {
    render(<RootComponent />);
    await pressControl(/· Kestrel/);
  });

  test('shows the whole duration', async () => {
    expect(await screen.findByLabelText('Time sailed, 14:59')).toBeOnTheScreen();
  });

  test('lists the tacks', async () => {
    await pressControl('Manoeuvres', 'tab');

    expect(await screen.findAllByRole('button', { name: /Tack (\d )?to/ })).toHaveLength(4);
  });

  test('has reported no error', () => {
    // Without Firebase, the crash reporter logs each error as a warning.
    expect(console.warn).not.toHaveBeenCalled();
  });
});
