import { mapInSteps } from '@luffline/core';
import { createManualClock } from '@luffline/dev/standIns/clock';

import { runWithYields } from './runWithYields';

test('yields after the first step, and then after each 20 ms of work', async () => {
  const clock = createManualClock(0);
  const yieldTimesMs = [];
  clock.yieldToUi = async () => void yieldTimesMs.push(clock.getTimeMs());

  await runWithYields(mapInSteps([10, 10, 10, 10, 10], clock.advanceBy), clock);

  expect(yieldTimesMs).toEqual([10, 30, 50]);
});
