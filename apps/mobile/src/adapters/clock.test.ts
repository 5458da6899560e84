import { createClockAdapter } from './clock';

const NOON_MS = Date.UTC(2026, 5, 13, 12);

beforeEach(() => jest.useFakeTimers({ now: NOON_MS }));
afterEach(() => jest.useRealTimers());

/** Returns a clock that has just been read, on a phone that booted 5 s before noon. */
function createActiveClock() {
  const clock = createClockAdapter(() => performance.now() + 5000);
  clock.getTimeMs();
  return clock;
}

test.each([-3000, -3_600_000, 3000, 3_600_000])(
  'keeps counting when the system time steps by %i ms',
  (stepMs) => {
    const clock = createActiveClock();

    jest.setSystemTime(NOON_MS + stepMs);
    jest.advanceTimersByTime(1000);

    expect(clock.getTimeMs()).toBe(NOON_MS + 1000);
  },
);

test('returns to the system time after a minute without a reading', () => {
  const clock = createActiveClock();

  jest.setSystemTime(NOON_MS - 3_600_000);
  jest.advanceTimersByTime(60_000);

  expect(clock.getTimeMs()).toBe(NOON_MS - 3_540_000);
});

test.each([
  [0, NOON_MS - 5000],
  [20_000, NOON_MS + 15_000],
])('after a step of %i ms and an idle hour, the boot time is %i', (stepMs, expectedMs) => {
  const clock = createActiveClock();

  jest.setSystemTime(NOON_MS + stepMs);
  jest.advanceTimersByTime(3_600_000);

  expect(clock.getBootTimeMs()).toBe(expectedMs);
});
