import { emitNativeFix } from '@test/support/mockNativeLibraries';
import { fillField, holdControl, pressControl } from '@test/support/userActions';

import { runSimulation } from '@luffline/dev/simulator';
import { act, render, screen } from '@testing-library/react-native';
import { Alert, AppRegistry, AppState } from 'react-native';

async function launchProductionEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByText('Welcome to Luffline');
}

async function completeOnboarding() {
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

test('the production entry launches, records a session while locked and reviews it', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === 'Agree').onPress(),
    );
  // Without Firebase, the crash reporter logs each error as a warning.
  const logWarning = jest.spyOn(console, 'warn');
  await launchProductionEntry();
  await completeOnboarding();

  await pressControl('Start Session');
  await screen.findByRole('button', { name: 'Hold to stop' });
  await act(() => playTrackInBackground(runSimulation({ durationS: 900 }).trackPoints));
  await holdControl('Hold to stop');

  expect(await screen.findByLabelText('Time sailed, 14:59')).toBeOnTheScreen();
  await pressControl('Manoeuvres', 'tab');
  expect(await screen.findAllByRole('button', { name: /Tack to/ })).toHaveLength(4);
  expect(logWarning).not.toHaveBeenCalled();
});
