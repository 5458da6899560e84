import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack, startRecording } from '@test/support/recordTrack';

/** Stores 10 points, and then receives 250 that cannot be written. */
async function recordOntoFullDisk() {
  const context = await launchRecordingPhone();
  playStraightTrack(context.phone, 10);
  context.phone.setDiskFull(true);
  playStraightTrack(context.phone, 250);
  return context;
}

test('keeps the points that arrive between the disk filling and process death', async () => {
  const { phone, sessionId } = await launchRecordingPhone();
  phone.limitDatabaseSize();
  playStraightTrack(phone, 250);

  const { services } = await phone.restart();

  expect(services.repositories.tracks.listPoints(sessionId)).toHaveLength(250);
});

test.each([
  [9, 3],
  [1000, 8],
])('with %i MB of disk free, a recording reserves %i MB', async (freeMb, expectedMb) => {
  const phone = await launchTestPhone({ ports: { getFreeDiskByteCount: () => freeMb * 2 ** 20 } });

  await startRecording(phone);

  const [{ values }] = phone.sqlite.exec('SELECT * FROM pragma_freelist_count, pragma_page_size');
  const [[freePageCount, pageByteCount]] = values;
  expect((freePageCount * pageByteCount) / 2 ** 20).toBeCloseTo(expectedMb, 1);
});

test('writes the queued points with the first fix after space is freed', async () => {
  const { phone, listPoints } = await recordOntoFullDisk();
  phone.setDiskFull(false);

  playStraightTrack(phone, 1);

  expect(listPoints()).toHaveLength(261);
});

test('writes the queued points while paused', async () => {
  const { phone, recorder, listPoints } = await recordOntoFullDisk();
  recorder.pauseRecording();
  phone.setDiskFull(false);

  playStraightTrack(phone, 1);

  expect(listPoints()).toHaveLength(260);
});

test('writes the queued points at Stop', async () => {
  const { phone, recorder, listPoints } = await recordOntoFullDisk();
  phone.setDiskFull(false);

  recorder.stopRecording();

  expect(listPoints()).toHaveLength(260);
});

test('Stop on a full disk fails and leaves the session paused', async () => {
  const { recorder } = await recordOntoFullDisk();

  expect(recorder.stopRecording).toThrow('disk is full');
  expect(recorder.store.getState()).toMatchObject({ status: 'paused', hasUnsavedPoints: true });
});

test('a full disk notifies once', async () => {
  const { phone } = await recordOntoFullDisk();

  expect(phone.standIns.notifications.shownNotifications).toMatchObject([
    { title: 'Storage is full' },
  ]);
});

test('a full disk is not reported as a defect', async () => {
  const { phone } = await recordOntoFullDisk();

  expect(phone.standIns.crashReporter.reports).toEqual([]);
});
