import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';

function listScheduledNotifications({ clock, standIns }) {
  return [...standIns.notifications.scheduledNotifications.values()].map(({ title, t }) => ({
    title,
    delayS: (t - clock.getTimeMs()) / 1000,
  }));
}

test('a recording schedules the notification that fires after process death', async () => {
  const { phone } = await launchRecordingPhone();

  expect(listScheduledNotifications(phone)).toEqual([
    { title: 'Recording was interrupted', delayS: 90 },
  ]);
});

test('a locked recording keeps postponing it, even without fixes', async () => {
  const { phone } = await launchRecordingPhone();
  phone.standIns.appState.setForeground(false);

  phone.clock.advanceBy(629_000);

  expect(listScheduledNotifications(phone)).toMatchObject([{ delayS: 61 }]);
});

test.each(['pauseRecording', 'stopRecording'])('%s cancels it', async (commandName) => {
  const { phone, recorder } = await launchRecordingPhone();
  playStraightTrack(phone, 10);

  recorder[commandName]();

  expect(listScheduledNotifications(phone)).toEqual([]);
});

test('resumeRecording schedules it again', async () => {
  const { phone, recorder } = await launchRecordingPhone();
  recorder.pauseRecording();

  await recorder.resumeRecording();

  expect(listScheduledNotifications(phone)).toMatchObject([{ delayS: 90 }]);
});
