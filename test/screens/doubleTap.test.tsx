import { fireEvent, screen } from '@testing-library/react-native';

import { launchRecordingPhone } from '@test/support/recordTrack';
import { launchApp, renderApp } from '@test/support/renderApp';
import { fillField, holdControl, pressControl, tapControl } from '@test/support/userActions';

async function openTimer() {
  const phone = await launchApp('/timer');
  return phone.services.start.timer.store;
}

describe('the second tap of a double tap', () => {
  test('on Mark this wind does not pause the recording', async () => {
    const { phone, recorder } = await launchRecordingPhone();
    await renderApp(phone, '/live');
    await pressControl('Mark wind');
    await fillField('TWD (°)', '225');

    await tapControl('Mark this wind', { timestamp: 0 });
    await tapControl('Pause', { timestamp: 200 });

    expect(recorder.store.getState().status).toBe('recording');
  });

  test('on Resume does not pause again', async () => {
    const { phone, recorder } = await launchRecordingPhone();
    recorder.pauseRecording();
    await renderApp(phone, '/live');

    await tapControl('Resume', { timestamp: 0 });
    await tapControl('Pause', { timestamp: 200 });

    expect(recorder.store.getState().status).toBe('recording');
  });

  test('on Save boat does not change tab', async () => {
    await launchApp('/boats');
    await pressControl('Add a boat');
    await fillField('Boat name', 'Tern');

    await tapControl('Save boat', { timestamp: 0 });
    await tapControl(/^Progress/, { timestamp: 200 });

    expect(screen.getByRole('button', { name: /^Boats/ })).toBeSelected();
  });

  test('on Start adds no minute', async () => {
    const timerStore = await openTimer();

    await tapControl('Start', { timestamp: 0 });
    await tapControl('Add a minute', { timestamp: 200 });

    expect(timerStore.getState().remainingS).toBe(300);
  });

  test('on Save sequence does not start the timer', async () => {
    const timerStore = await openTimer();
    await pressControl('Custom', 'radio');
    await pressControl('6 minutes', 'switch');

    await tapControl('Save sequence', { timestamp: 0 });
    await tapControl('Start', { timestamp: 200 });

    expect(timerStore.getState().gunT).toBeNull();
  });
});

test.each([
  ['half a second later', { timestamp: 500 }],
  ['30 points away', { timestamp: 200, pageX: 130 }],
])('a second tap %s is accepted', async (_, touch) => {
  const timerStore = await openTimer();

  await tapControl('Start', { timestamp: 0 });
  await tapControl('Add a minute', touch);

  expect(timerStore.getState().remainingS).toBe(360);
});

test('a rejected tap does not delay the next', async () => {
  const timerStore = await openTimer();

  await tapControl('Start', { timestamp: 0 });
  await tapControl('Add a minute', { timestamp: 300 });
  await tapControl('Add a minute', { timestamp: 600 });

  expect(timerStore.getState().remainingS).toBe(360);
});

test('a screen reader can press immediately after a tap', async () => {
  const timerStore = await openTimer();

  await tapControl('Start', { timestamp: 0 });
  await pressControl('Add a minute');

  expect(timerStore.getState().remainingS).toBe(360);
});

test('two quick taps on +1 min add two minutes', async () => {
  const timerStore = await openTimer();
  await pressControl('Start');

  await tapControl('Add a minute', { timestamp: 0 });
  await tapControl('Add a minute', { timestamp: 200 });

  expect(timerStore.getState().remainingS).toBe(420);
});

test('a finger that bounces after a slow press on Start adds no minute', async () => {
  const timerStore = await openTimer();

  await tapControl('Start', { timestamp: 0, durationMs: 2000 });
  await tapControl('Add a minute', { timestamp: 2100 });

  expect(timerStore.getState().remainingS).toBe(300);
});

test('a repeatable control accepts its own quick taps', async () => {
  const { phone } = await launchRecordingPhone();
  await renderApp(phone, '/live');
  await pressControl('Mark wind');
  await fillField('TWD (°)', '225');

  await tapControl('Right 5°', { timestamp: 0 });
  await tapControl('Right 5°', { timestamp: 200 });

  expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('235');
});

test('lifting the finger after a hold presses nothing', async () => {
  await openTimer();
  await pressControl('Start');
  await holdControl('Hold to restart');

  fireEvent.press(screen.getByRole('button', { name: 'Hold to restart' }));

  expect(screen.queryByText(/^Press and hold/)).not.toBeOnTheScreen();
});

test('a finger that bounces as it lifts after a hold does not press the replacement', async () => {
  const timerStore = await openTimer();
  await pressControl('Start');
  await holdControl('Hold to stop');

  await tapControl('Start', { timestamp: 1900 });

  expect(timerStore.getState().gunT).toBeNull();
});
