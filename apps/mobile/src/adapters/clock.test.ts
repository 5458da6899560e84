import { createClockAdapter } from './clock';

const NOON_MS = Date.UTC(2026, 5, 13, 12);

beforeEach(() => jest.useFakeTimers({ now: NOON_MS }));
afterEach(() => jest.useRealTimers());

test.each([-3000, -3_600_000])('keeps counting when the system time steps by %i ms', (stepMs) => {
  const clock = createClockAdapter();

  jest.setSystemTime(NOON_MS + stepMs);
  jest.advanceTimersByTime(1000);

  expect(clock.getTimeMs()).toBe(NOON_MS + 1000);
});

test('follows a forward step, as after sleep', () => {
  const clock = createClockAdapter();

  jest.setSystemTime(NOON_MS + 3_600_000);

  expect(clock.getTimeMs()).toBe(NOON_MS + 3_600_000);
});

test('returns to the system time after a minute without a reading', () => {
  const clock = createClockAdapter();

  jest.setSystemTime(NOON_MS - 3_600_000);
  jest.advanceTimersByTime(60_000);

  expect(clock.getTimeMs()).toBe(NOON_MS - 3_540_000);
});
