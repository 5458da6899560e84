import { alignFixTimes } from './alignFixTimes';

beforeEach(() => jest.useFakeTimers({ now: 10_000 }));
afterEach(() => jest.useRealTimers());

test('a fix keeps its age when the clock is ahead of the system time', async () => {
  const location = { startUpdates: async (onFixes) => onFixes([{ t: 9750 }]) };
  const listener = jest.fn();

  await alignFixTimes(location, { getTimeMs: () => 70_000 }).startUpdates(listener);

  expect(listener).toHaveBeenCalledWith([{ t: 69_750 }]);
});
