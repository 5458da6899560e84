import { flushPromises, launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';

async function recordWhileLocked() {
  const context = await launchRecordingPhone();
  context.phone.standIns.appState.setForeground(false);
  playStraightTrack(context.phone, 10);
  await flushPromises();
  return context;
}

async function changeAccess({ clock, standIns }, access) {
  standIns.permissions.setLocationAccess(access);
  clock.advanceBy(5000);
  await flushPromises();
}

function listNotificationTitles({ standIns }) {
  return standIns.notifications.shownNotifications.map(({ title }) => title);
}

test.each(['denied', 'approximate', 'servicesOff'])('access %s pauses in 5 s', async (access) => {
  const { phone, recorder } = await recordWhileLocked();

  await changeAccess(phone, access);

  expect(recorder.store.getState().pauseReason).toBe('locationAccess');
});

test('a change to while-in-use access keeps recording', async () => {
  const { phone, listPoints } = await recordWhileLocked();

  await changeAccess(phone, 'whileInUse');
  playStraightTrack(phone, 10);

  expect(listPoints()).toHaveLength(20);
});

test('revoked access notifies once', async () => {
  const { phone } = await recordWhileLocked();

  await changeAccess(phone, 'denied');
  phone.clock.advanceBy(120_000);

  expect(listNotificationTitles(phone)).toEqual(['Recording paused']);
});

test('the session continues after access is restored', async () => {
  const { phone, recorder, listPoints } = await recordWhileLocked();
  await changeAccess(phone, 'denied');
  await changeAccess(phone, 'always');
  phone.standIns.appState.setForeground(true);

  await recorder.resumeRecording();
  playStraightTrack(phone, 10);

  expect(listPoints()).toHaveLength(20);
});

test.each([
  [50, []],
  [600, ['No GPS signal']],
])('%i s without a fix notifies %j', async (durationS, expectedTitles) => {
  const { phone } = await recordWhileLocked();

  phone.clock.advanceBy(durationS * 1000);

  expect(listNotificationTitles(phone)).toEqual(expectedTitles);
});

test('recording continues automatically when fixes return', async () => {
  const { phone, listPoints } = await recordWhileLocked();
  phone.clock.advanceBy(600_000);

  playStraightTrack(phone, 10);

  expect(listPoints()).toHaveLength(20);
});

test('a new session requests notification access, which onboarding can skip', async () => {
  const { phone } = await recordWhileLocked();

  expect(phone.standIns.permissions.requests).toEqual(['notifications']);
});
