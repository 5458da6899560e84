import { EventEmitter } from 'expo';
import BackgroundService from 'react-native-background-actions';

import { readFlatAttitude } from '@test/support/readFlatAttitude';

import { createAndroidSensorAdapters } from './android';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));

const LOCATION = {
  latitude: 50.6,
  longitude: -2.4,
  hasSpeed: true,
  speed: 3,
  hasBearing: true,
  bearing: 45,
  hasAccuracy: true,
  accuracy: 5,
  ageMs: 250.4,
  sentAtMs: 1250,
};
const NOTIFICATION = { title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(BackgroundService.start).mockReset();
});
afterEach(() => jest.useRealTimers());

function createAdapters() {
  let tickInterval;
  const nativeSensors = Object.assign(new EventEmitter(), {
    startLocation: jest.fn(),
    stopLocation: jest.fn(),
    startRotation: jest.fn(),
    startTicks(intervalMs: number) {
      tickInterval = setInterval(() => nativeSensors.emit('onTick'), intervalMs);
    },
    stopTicks: () => clearInterval(tickInterval),
  });
  return { nativeSensors, ...createAndroidSensorAdapters(nativeSensors) };
}

async function deliverLocation(overrides) {
  const { nativeSensors, location } = createAdapters();
  const listener = jest.fn();
  await location.startUpdates(listener);
  nativeSensors.emit('onLocation', { ...LOCATION, ...overrides });
  return listener.mock.lastCall[0];
}

test("converts a location to knots and the phone's clock", async () => {
  expect(await deliverLocation({})).toEqual([
    { t: 1000, lat: 50.6, lon: -2.4, sogKn: expect.closeTo(5.83), cogDeg: 45, accuracyM: 5 },
  ]);
});

test.each([
  [false, null],
  [true, 0],
])('values of 0 whose flags are %p become %p', async (flag, expected) => {
  const flags = { hasSpeed: flag, hasBearing: flag, hasAccuracy: flag };

  const fixes = await deliverLocation({ ...flags, speed: 0, bearing: 0, accuracy: 0 });

  expect(fixes).toMatchObject([{ sogKn: expected, cogDeg: expected, accuracyM: expected }]);
});

test.each([
  [90, 'z', { magneticHeadingDeg: 270, pitchDeg: 0, heelDeg: 0 }],
  [-45, 'z', { magneticHeadingDeg: 45, pitchDeg: 0, heelDeg: 0 }],
  [5, 'x', { magneticHeadingDeg: 0, pitchDeg: 5, heelDeg: 0 }],
  [20, 'y', { magneticHeadingDeg: 0, pitchDeg: 0, heelDeg: 20 }],
])('a rotation of %i° about %s gives %j', (angleDeg, axis, expectedAttitude) => {
  const { nativeSensors, motion } = createAdapters();
  const listener = jest.fn();
  motion.subscribe(listener);
  const halfAngleRad = (angleDeg * Math.PI) / 360;
  const quaternion = {
    w: Math.cos(halfAngleRad),
    x: 0,
    y: 0,
    z: 0,
    [axis]: Math.sin(halfAngleRad),
  };

  nativeSensors.emit('onRotation', quaternion);

  expect(readFlatAttitude(listener.mock.lastCall[0])).toEqual(expectedAttitude);
});

test('starts a foreground service of type location', async () => {
  jest.mocked(BackgroundService.start).mockImplementation(async (runTask) => void runTask());

  await createAdapters().background.startExecution(NOTIFICATION);

  const [, options] = jest.mocked(BackgroundService.start).mock.lastCall;
  expect(options.foregroundServiceType).toEqual(['location']);
});

test('rejects when the service never runs its task', async () => {
  const outcome = createAdapters()
    .background.startExecution(NOTIFICATION)
    .catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(4000);

  expect(await outcome).toBe('foreground service did not start within 4000 ms');
});

test('ticks continue for one subscriber after another unsubscribes', () => {
  const { background } = createAdapters();
  const listener = jest.fn();
  background.subscribeToTicks(listener);
  const unsubscribeOther = background.subscribeToTicks(jest.fn());

  unsubscribeOther();
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(10);
});
