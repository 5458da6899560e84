import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';

import { readFlatAttitude } from '@test/support/readFlatAttitude';

import { createIosSensorAdapters } from './ios';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const COORDS = { latitude: 50.6, longitude: -2.4, speed: 3, heading: 45, accuracy: 5 };

beforeEach(() => jest.clearAllMocks().useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runLocationTask(body) {
  const fixes = [];
  await createIosSensorAdapters().location.startUpdates((batch) => fixes.push(...batch));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  void runTask(body);
  return fixes;
}

function deliverCoords(overrides) {
  const location = { timestamp: 1000.4, coords: { ...COORDS, ...overrides } };
  return runLocationTask({ data: { locations: [location] } });
}

test('converts a location to knots and whole milliseconds', async () => {
  expect(await deliverCoords({})).toEqual([
    { t: 1000, lat: 50.6, lon: -2.4, sogKn: expect.closeTo(5.83), cogDeg: 45, accuracyM: 5 },
  ]);
});

test.each([
  [-1, null],
  [0, 0],
])('a speed and course of %p become %p', async (value, expected) => {
  expect(await deliverCoords({ speed: value, heading: value })).toMatchObject([
    { sogKn: expected, cogDeg: expected },
  ]);
});

test('drops a location with a negative accuracy', async () => {
  expect(await deliverCoords({ accuracy: -1 })).toEqual([]);
});

test('a task error delivers no fix', async () => {
  expect(await runLocationTask({ data: null, error: { code: 1 } })).toEqual([]);
});

test('a task finishes midway between the next two fixes', async () => {
  createIosSensorAdapters();
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  const startMs = Date.now();

  const durationMs = runTask({ data: { locations: [] } }).then(() => Date.now() - startMs);
  await jest.runAllTimersAsync();

  expect(await durationMs).toBe(1500);
});

test('requests navigation accuracy, with no automatic pause and no distance filter', async () => {
  await createIosSensorAdapters().location.startUpdates(jest.fn());

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('luffline-location', {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test('stops the task that a killed process left registered', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  await createIosSensorAdapters().location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('luffline-location');
});

test.each([
  [[0, 0, 0], { magneticHeadingDeg: 270, pitchDeg: 0, heelDeg: 0 }],
  [[90, 0, 0], { magneticHeadingDeg: 180, pitchDeg: 0, heelDeg: 0 }],
  [[-135, 5, 20], { magneticHeadingDeg: 45, pitchDeg: 5, heelDeg: 20 }],
])('alpha, beta and gamma of %j degrees give %j', (anglesDeg, expectedAttitude) => {
  const [alpha, beta, gamma] = anglesDeg.map((angleDeg) => (angleDeg * Math.PI) / 180);
  const listener = jest.fn();
  createIosSensorAdapters().motion.subscribe(listener);
  const [emitMotion] = jest.mocked(DeviceMotion.addListener).mock.lastCall;

  emitMotion({ rotation: { alpha, beta, gamma } });

  expect(readFlatAttitude(listener.mock.lastCall[0])).toEqual(expectedAttitude);
});
