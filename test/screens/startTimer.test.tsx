import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { startRecording } from '@test/support/recordTrack';
import { advanceClock, launchApp, renderApp } from '@test/support/renderApp';
import { seedBoat } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import { holdControl, pressControl } from '@test/support/userActions';

describe('countdown', () => {
  test('counts up after the gun', async () => {
    const phone = await launchApp('/timer');
    await pressControl('Start');

    await advanceClock(phone, 307_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Since the gun, +0:07');
  });

  test.each(['Hold to stop', 'Hold to restart'])('ignores a tap on "%s"', async (name) => {
    const phone = await launchApp('/timer');
    await pressControl('Start');
    await advanceClock(phone, 10_000);

    await pressControl(name);

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 4:50');
  });

  test('stops on a long press', async () => {
    await launchApp('/timer');
    await pressControl('Start');

    await holdControl('Hold to stop');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 5:00');
  });

  test('restarts for a general recall', async () => {
    const phone = await launchApp('/timer');
    await pressControl('Start');
    await advanceClock(phone, 340_000);

    await holdControl('Hold to recall');

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 5:00');
  });

  test.each([
    ['Add a minute', 'To the gun, 6:00'],
    ['Take off a minute', 'To the gun, 4:00'],
  ])('"%s" at 5:00 shows "%s"', async (name, expectedName) => {
    await launchApp('/timer');
    await pressControl('Start');

    await pressControl(name);

    expect(screen.getByRole('timer')).toHaveAccessibleName(expectedName);
  });

  test('Finish race resets the timer for the next start', async () => {
    const phone = await launchApp('/timer', startRecording);
    await pressControl('Start');
    await advanceClock(phone, 400_000);

    await holdControl('Hold to finish race');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Ready, 5:00');
  });

  test('a bar on Home leads back to it', async () => {
    const phone = await launchApp('/', ({ services }) => services.start.timer.startTimer());
    await advanceClock(phone, 10_000);

    await pressControl('To the gun');

    expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 4:50');
  });

  test('keeps the screen on without location access, with the setting off', async () => {
    const phone = await launchApp('/timer', ({ services, standIns }) => {
      standIns.permissions.setLocationAccess('denied');
      services.settingsStore.setState({ isKeepAwakeEnabled: false });
    });

    await pressControl('Start');

    expect(phone.standIns.keepAwake.isScreenKeptAwake()).toBe(true);
  });

  test('lets the screen sleep after the gun when the setting is off', async () => {
    const phone = await launchApp('/timer', ({ services }) =>
      services.settingsStore.setState({ isKeepAwakeEnabled: false }),
    );
    await pressControl('Start');

    await advanceClock(phone, 310_000);

    expect(phone.standIns.keepAwake.isScreenKeptAwake()).toBe(false);
  });

  test('puts Recall above the Line panel in a short window', async () => {
    const phone = await launchApp('/timer', makePro);
    await pressControl('Start');

    await advanceClock(phone, 310_000);

    const [firstButton] = screen.getAllByRole('button', { name: /Hold to recall|Ping Pin/ });
    expect(firstButton).toHaveAccessibleName('Hold to recall');
  });
});

test('Record this sail starts a recording', async () => {
  const phone = await launchApp('/timer', seedBoat);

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
  await launchApp('/timer');
  await pressControl('Start');

  await pressControl('Lock the screen against touches');

  expect(screen.queryByRole('button', { name: 'Sync to gun' })).toBeNull();
});

describe('the countdown bar', () => {
  test('on Live Session returns to the timer beneath it', async () => {
    await launchApp('/timer', startRecording);
    await pressControl('Start');
    await pressControl(/Recording/);
    await pressControl('To the gun');

    await act(async () => router.back());

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });

  test('on the upgrade sheet opens no second timer', async () => {
    await launchApp('/timer');
    await pressControl('Start');
    await pressControl('Unlock Smart Start Line');
    await pressControl('To the gun');

    await act(async () => router.back());

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });
});

test('the class rules note is shown once', async () => {
  const phone = await launchApp('/timer');
  await pressControl('Got it');
  screen.unmount();

  await renderApp(await phone.restart(), '/timer');

  expect(screen.queryByText('Check your class rules')).toBeNull();
});

describe('custom sequence', () => {
  async function saveSequence(signalNames: string[]) {
    await launchApp('/timer');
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
