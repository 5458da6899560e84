import { act, screen } from '@testing-library/react-native';

import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';
import { getWatchDisplay, openWatchApp } from '@test/support/watch';

/** Starts 3-2-1-0 on the phone. At 2:50 a watch opens, with 500 ms latency and a clock 5 s off. */
async function openWatchDuringSequence() {
  const phone = await launchTestPhone();
  await renderApp(phone, '/timer');
  await pressControl('3-2-1-0', 'radio');
  await pressControl('Start');
  await advanceCountdownTo(phone, 170);
  await act(async () => openWatchApp(phone));
  return phone;
}

function getGunTimeMs({ services }: TestPhone) {
  return services.start.timer.store.getState().gunT;
}

async function advanceCountdownTo(phone: TestPhone, remainingS: number) {
  const durationMs = getGunTimeMs(phone) - remainingS * 1000 - phone.clock.getTimeMs();
  await advanceClock(phone, durationMs);
}

/** Returns the time of each pulse of `kind`, in seconds before the phone's gun. */
function listPulseTimesS(phone: TestPhone, kind: 'long' | 'short') {
  return phone.standIns.watch.store
    .getState()
    .playedPulses.filter(({ pulse }) => pulse === kind)
    .map(({ atMs }) => (getGunTimeMs(phone) - atMs) / 1000);
}

async function disconnectWatchAt(phone: TestPhone, remainingS: number) {
  await advanceCountdownTo(phone, remainingS);
  phone.standIns.watch.setConditions({ isInRange: false });
}

test("check 12: the watch shows the phone's countdown 1 s after it opens", async () => {
  const phone = await openWatchDuringSequence();

  expect(screen.getByRole('timer', { name: 'To the gun, 2:49' })).toBeOnTheScreen();
  expect(getWatchDisplay(phone).countdownText).toBe('2:49');
});

test('check 12: the watch plays a long pulse at each signal', async () => {
  const phone = await openWatchDuringSequence();

  await advanceCountdownTo(phone, -5);

  expect(listPulseTimesS(phone, 'long')).toEqual([120, 60, 0]);
});

test('check 12: the watch plays a short pulse in each of the last 10 s', async () => {
  const phone = await openWatchDuringSequence();

  await advanceCountdownTo(phone, -5);

  expect(listPulseTimesS(phone, 'short')).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test('check 12: a disconnected watch reports the phone unreachable and keeps counting', async () => {
  const phone = await openWatchDuringSequence();

  await disconnectWatchAt(phone, 90);
  await advanceCountdownTo(phone, 45);

  expect(getWatchDisplay(phone)).toMatchObject({
    connection: 'unreachable',
    countdownText: '0:45',
  });
});

test('check 12: a disconnected watch plays the remaining signals on time', async () => {
  const phone = await openWatchDuringSequence();

  await disconnectWatchAt(phone, 90);
  await advanceCountdownTo(phone, -5);

  expect(listPulseTimesS(phone, 'long')).toEqual([120, 60, 0]);
});

test('check 12: a reconnected watch follows a Sync that it missed', async () => {
  const phone = await openWatchDuringSequence();
  await disconnectWatchAt(phone, 90);
  await advanceCountdownTo(phone, 45);
  await pressControl('Sync to gun');

  phone.standIns.watch.setConditions({ isInRange: true });
  await advanceCountdownTo(phone, 56);

  expect(getWatchDisplay(phone)).toMatchObject({ connection: 'connected', countdownText: '0:56' });
});
