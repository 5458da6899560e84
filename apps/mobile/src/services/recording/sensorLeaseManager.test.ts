import { launchTestPhone } from '@test/support/launchTestPhone';
import { flushPromises, launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';

async function acquireLease({ services }) {
  const handleTick = jest.fn();
  const releaseLease = services.recording.sensors.acquireLease(handleTick);
  await flushPromises();
  return { handleTick, releaseLease };
}

test('a lease ticks ten times a second on a locked phone', async () => {
  const phone = await launchTestPhone();
  const { handleTick } = await acquireLease(phone);
  phone.standIns.appState.setForeground(false);

  phone.clock.advanceBy(1000);

  expect(handleTick).toHaveBeenCalledTimes(10);
});

test('releasing a lease, even twice, leaves a locked recording running', async () => {
  const { phone, listPoints } = await launchRecordingPhone();
  const { releaseLease } = await acquireLease(phone);
  phone.standIns.appState.setForeground(false);

  releaseLease();
  releaseLease();
  await flushPromises();
  playStraightTrack(phone, 10);

  expect(listPoints()).toHaveLength(10);
});

test('stopping a locked recording leaves another lease ticking', async () => {
  const { phone, recorder } = await launchRecordingPhone();
  const { handleTick } = await acquireLease(phone);
  phone.standIns.appState.setForeground(false);

  recorder.stopRecording();
  await flushPromises();
  phone.clock.advanceBy(1000);

  expect(handleTick).toHaveBeenCalledTimes(10);
});

test('the last release stops GPS and background execution', async () => {
  const { phone, recorder } = await launchRecordingPhone();

  recorder.stopRecording();
  await flushPromises();

  expect(phone.standIns.location.isUpdating()).toBe(false);
  expect(phone.standIns.background.isExecuting()).toBe(false);
});

test('a lease acquired right after the last release keeps the sensors on', async () => {
  const phone = await launchTestPhone();
  const { releaseLease } = await acquireLease(phone);

  releaseLease();
  await acquireLease(phone);

  expect(phone.standIns.location.isUpdating()).toBe(true);
});

test("one listener's error does not stop another's ticks", async () => {
  const phone = await launchTestPhone();
  phone.services.recording.sensors.acquireLease(() => {
    throw new Error('listener defect');
  });
  const { handleTick } = await acquireLease(phone);

  phone.clock.advanceBy(1000);

  expect(handleTick).toHaveBeenCalledTimes(10);
});

test('while-in-use access attempts no start from the background', async () => {
  const phone = await launchTestPhone();
  const startExecution = jest.spyOn(phone.standIns.background, 'startExecution');
  phone.standIns.permissions.setLocationAccess('whileInUse');
  phone.standIns.appState.setForeground(false);

  await acquireLease(phone);

  expect(startExecution).not.toHaveBeenCalled();
});

describe('without location access', () => {
  async function acquireDeniedLease() {
    const phone = await launchTestPhone();
    phone.standIns.permissions.setLocationAccess('denied');
    return { ...phone, ...(await acquireLease(phone)) };
  }

  test('a lease ticks in the foreground', async () => {
    const { clock, handleTick } = await acquireDeniedLease();

    clock.advanceBy(1000);

    expect(handleTick).toHaveBeenCalledTimes(10);
  });

  test('background execution does not start', async () => {
    const { standIns } = await acquireDeniedLease();

    expect(standIns.background.isExecuting()).toBe(false);
  });

  test('the sensors start on the return from granting it', async () => {
    const { standIns } = await acquireDeniedLease();

    standIns.appState.setForeground(false);
    standIns.permissions.setLocationAccess('whileInUse');
    standIns.appState.setForeground(true);
    await flushPromises();

    expect(standIns.location.isUpdating()).toBe(true);
  });
});
