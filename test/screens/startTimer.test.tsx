import type { TrackPoint } from '@luffline/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { seedBoat } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import { buildLineEnds, getPositionFromPin, pingLine } from '@test/support/startLine';
import { holdControl, pressControl } from '@test/support/userActions';

async function openTimer(preparePhone: (phone: TestPhone) => unknown = () => {}) {
  const phone = await launchTestPhone();
  await preparePhone(phone);
  await renderApp(phone, '/timer');
  return phone;
}

describe('countdown', () => {
  test('counts up after the gun', async () => {
    const phone = await openTimer();
    await pressControl('Start');

    await advanceClock(phone, 307_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Since the gun, +0:07');
  });

  test.each(['Hold to stop', 'Hold to restart'])('ignores a tap on "%s"', async (name) => {
    const phone = await openTimer();
    await pressControl('Start');
    await advanceClock(phone, 10_000);

    await pressControl(name);

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 4:50');
  });

  test('stops on a long press', async () => {
    await openTimer();
    await pressControl('Start');

    await holdControl('Hold to stop');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 5:00');
  });

  test('restarts for a general recall', async () => {
    const phone = await openTimer();
    await pressControl('Start');
    await advanceClock(phone, 340_000);

    await holdControl('Hold to recall');

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 5:00');
  });

  test.each([
    ['Add a minute', 'To the gun, 6:00'],
    ['Take off a minute', 'To the gun, 4:00'],
  ])('"%s" at 5:00 shows "%s"', async (name, expectedName) => {
    await openTimer();
    await pressControl('Start');

    await pressControl(name);

    expect(screen.getByRole('timer')).toHaveAccessibleName(expectedName);
  });

  test('Finish race readies the timer for the next start', async () => {
    const phone = await openTimer(startRecording);
    await pressControl('Start');
    await advanceClock(phone, 400_000);

    await holdControl('Hold to finish race');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 5:00');
  });

  test('a bar on Home leads back to it', async () => {
    const phone = await launchTestPhone();
    phone.services.start.timer.startTimer();
    await renderApp(phone);
    await advanceClock(phone, 10_000);

    await pressControl('To the gun');

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 4:50');
  });

  test('keeps the screen on without location access, whatever the setting', async () => {
    const phone = await openTimer(({ services, standIns }) => {
      standIns.permissions.setLocationAccess('denied');
      services.settingsStore.setState({ isKeepAwakeEnabled: false });
    });

    await pressControl('Start');

    expect(phone.standIns.keepAwake.isScreenKeptAwake()).toBe(true);
  });

  test('lets the screen sleep after the gun when the setting is off', async () => {
    const phone = await openTimer(({ services }) =>
      services.settingsStore.setState({ isKeepAwakeEnabled: false }),
    );
    await pressControl('Start');

    await advanceClock(phone, 310_000);

    expect(phone.standIns.keepAwake.isScreenKeptAwake()).toBe(false);
  });

  test('puts Recall above the Line panel in a short window', async () => {
    const phone = await openTimer(makePro);
    await pressControl('Start');

    await advanceClock(phone, 310_000);

    const [firstButton] = screen.getAllByRole('button', { name: /Hold to recall|Ping Pin/ });
    expect(firstButton).toHaveAccessibleName('Hold to recall');
  });
});

test('Record this sail starts a recording', async () => {
  const phone = await openTimer(seedBoat);

  await pressControl('Record this sail');

  expect(phone.services.recording.recorder.store.getState().status).toBe('recording');
});

test('after process death during the countdown, the timer offers to resume the recording', async () => {
  const killedPhone = await launchTestPhone();
  await startRecording(killedPhone);
  killedPhone.services.start.timer.startTimer();
  const phone = await killedPhone.restart(20_000);
  await renderApp(phone, '/timer');

  await pressControl('Resume recording');

  expect(phone.services.recording.recorder.store.getState().status).toBe('recording');
});

test('the touch lock removes Sync', async () => {
  await openTimer();
  await pressControl('Start');

  await pressControl('Lock the screen against touches');

  expect(screen.queryByRole('button', { name: 'Sync to gun' })).toBeNull();
});

describe('the countdown bar', () => {
  test('on Live Session returns to the timer beneath it', async () => {
    await openTimer(startRecording);
    await pressControl('Start');
    await pressControl(/Recording/);
    await pressControl('To the gun');

    await act(async () => router.back());

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });

  test('on the upgrade sheet opens no second timer', async () => {
    await openTimer();
    await pressControl('Start');
    await pressControl('Unlock Smart Start Line');
    await pressControl('To the gun');

    await act(async () => router.back());

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });
});

test('the class rules note is shown once', async () => {
  const phone = await openTimer();
  await pressControl('Got it');
  screen.unmount();

  await renderApp(await phone.restart(), '/timer');

  expect(screen.queryByText('Check your class rules')).toBeNull();
});

describe('custom sequence', () => {
  async function saveSequence(signalNames: string[]) {
    await openTimer();
    await pressControl('Custom', 'radio');
    for (const name of signalNames) await pressControl(name, 'switch');
    await pressControl('Save sequence');
  }

  test('is selected when it is saved', async () => {
    await saveSequence(['3 minutes', '6 minutes']);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 6:00');
  });

  test('Undo restores it after a deletion', async () => {
    await saveSequence(['3 minutes', '6 minutes']);
    await pressControl('Custom', 'radio');
    await pressControl('Edit 6-3-0');
    await pressControl('Delete sequence');

    await pressControl('Undo');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 6:00');
  });

  test('needs a signal', async () => {
    await saveSequence([]);

    expect(screen.getByText('Choose at least one signal.')).toBeOnTheScreen();
  });

  test('is replaced by the default sequence when it is deleted', async () => {
    await saveSequence(['3 minutes', '6 minutes']);

    await pressControl('Custom', 'radio');
    await pressControl('Edit 6-3-0');
    await pressControl('Delete sequence');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 5:00');
  });
});

describe('Line panel', () => {
  async function preparePingedLine(phone: TestPhone) {
    await makePro(phone);
    const sessionId = await startRecording(phone);
    pingLine(phone);
    return sessionId;
  }

  /** Opens a square line in a northerly, and delivers `point` 60 s before the gun. */
  async function approachLine(point: Partial<TrackPoint>) {
    const phone = await launchTestPhone();
    const { repositories, start } = phone.services;
    const sessionId = await preparePingedLine(phone);
    repositories.windRecords.saveRecord({ ...NORTHERLY_WIND[0], id: 'wind', sessionId });
    start.timer.startTimer();
    phone.clock.advanceBy(239_000);
    playStraightTrack(phone, 1, point);
    await renderApp(phone, '/timer');
    return phone;
  }

  test('asks for both ends before any ping', async () => {
    await openTimer(makePro);

    expect(screen.getByText('Ping both ends')).toBeOnTheScreen();
  });

  test('asks for the wind in place of the readings', async () => {
    await openTimer(preparePingedLine);

    expect(screen.getByRole('button', { name: 'Set wind' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Distance to line/)).toBeNull();
  });

  test('shows the reason for a rejected ping', async () => {
    await openTimer(makePro);

    await pressControl('Ping Pin');

    expect(screen.getByText(/Not pinged: there is no GPS position/)).toBeOnTheScreen();
  });

  test.each([
    [100, 5, 'Distance to line, 100 metres behind'],
    [-4, 5, 'Distance to line, -4 metres OVER'],
    [100, 5, 'Time to burn, 21 seconds early'],
    [100, 2, 'Time to burn, 37 seconds late'],
    [100, 0.4, 'Time to burn, no reading'],
  ])('at %i m and %d kn with 60 s left, shows "%s"', async (southM, sogKn, expectedLabel) => {
    await approachLine({ ...getPositionFromPin(50, southM), sogKn });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a good ping removes the message of a rejected one', async () => {
    const phone = await openTimer(makePro);
    await pressControl('Ping Pin');
    await act(async () => playStraightTrack(phone, 1));

    await pressControl('Ping Pin');

    expect(screen.queryByText(/Not pinged:/)).toBeNull();
  });

  test('gives the distance in boat lengths', async () => {
    const { boats } = (await approachLine(getPositionFromPin(50, 100))).services;

    act(() => boats.updateBoat(boats.findActiveBoat().id, { lengthM: 12 }));

    expect(screen.getByLabelText('Distance to line, 100 metres 8.3 lengths')).toBeOnTheScreen();
  });

  test('the last minute shows the speed', async () => {
    await approachLine({ ...getPositionFromPin(50, 100), sogKn: 5 });

    expect(screen.getByLabelText('Speed over ground, 5.0 knots')).toBeOnTheScreen();
  });

  test.each(['Ping Pin', 'Voice'])('the last minute hides %s', async (label) => {
    await approachLine(getPositionFromPin(50, 100));

    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test('shows no distance from a stale fix', async () => {
    const phone = await approachLine(getPositionFromPin(50, 100));

    await advanceClock(phone, 6000);

    expect(screen.getByLabelText('Distance to line, no reading')).toBeOnTheScreen();
  });

  test('Undo reverts an accidental ping', async () => {
    const phone = await openTimer(preparePingedLine);
    await act(async () => playStraightTrack(phone, 1, getPositionFromPin(50, 100)));
    await pressControl('Ping Pin');

    await pressControl('Undo');

    expect(phone.services.start.line.findLine()).toMatchObject(buildLineEnds());
  });
});
