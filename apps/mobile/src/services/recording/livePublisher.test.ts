import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';

test('the live store fills under a lease without a recording', async () => {
  const phone = await launchTestPhone();
  const { sensors, liveStore } = phone.services.recording;
  sensors.acquireLease();
  await sensors.ensureRunning();

  playStraightTrack(phone, 1);

  expect(liveStore.getState()).toMatchObject({ sogKn: 6, fix: { lat: 50.6, lon: -2.4 } });
});

test('the live store has the wind that is set before a recording', async () => {
  const { recording, weather } = (await launchTestPhone()).services;

  weather.wind.saveWind(null, { twdDeg: 0, twsKn: 12 });

  expect(recording.liveStore.getState()).toMatchObject({ twdDeg: 0, twsKn: 12 });
});

test.each([
  [25, 'good'],
  [26, 'weak'],
  [80, 'weak'],
])('an accuracy of %i m is %s', async (accuracyM, expectedStatus) => {
  const { phone, liveStore } = await launchRecordingPhone();

  playStraightTrack(phone, 1, { accuracyM });

  expect(liveStore.getState().gpsStatus).toBe(expectedStatus);
});

test.each([
  [4900, { gpsStatus: 'good', isFixStale: false }],
  [5000, { gpsStatus: 'lost', isFixStale: true }],
])('%i ms after the last fix the state is %j', async (ageMs, expectedState) => {
  const { phone, liveStore } = await launchRecordingPhone();
  playStraightTrack(phone, 1);

  phone.clock.advanceBy(ageMs);

  expect(liveStore.getState()).toMatchObject(expectedState);
});

test('discarded fixes leave the last usable speed, marked stale', async () => {
  const { phone, liveStore } = await launchRecordingPhone();
  playStraightTrack(phone, 1);

  playStraightTrack(phone, 5, { accuracyM: 80, sogKn: 30 });

  expect(liveStore.getState()).toMatchObject({ sogKn: 6, isFixStale: true });
});

test('fixes without speed or course give both from their positions', async () => {
  const { phone, liveStore } = await launchRecordingPhone();

  playStraightTrack(phone, 5, { sogKn: null, cogDeg: null });

  expect(liveStore.getState()).toMatchObject({
    sogKn: expect.closeTo(6),
    headingDeg: expect.closeTo(45),
  });
});
