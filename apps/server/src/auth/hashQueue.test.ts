import { setImmediate } from 'node:timers/promises';

import { createHashQueue } from './hashQueue';

test('runs two hashes at a time', async () => {
  const hashSecret = jest.fn(() => new Promise(() => {}));
  const queue = createHashQueue({ hashSecret });

  for (const networkId of ['a', 'b', 'c']) void queue.getHasher(networkId).hashSecret('secret');
  await setImmediate();

  expect(hashSecret).toHaveBeenCalledTimes(2);
});

test("runs one network's hash before the backlog of another", async () => {
  const hashSecret = jest.fn(() => setImmediate());
  const queue = createHashQueue({ hashSecret });
  const networkIds = [...Array(60).fill('club'), 'home'];

  await Promise.all(
    networkIds.map((networkId) => queue.getHasher(networkId).hashSecret(networkId)),
  );

  expect(hashSecret).toHaveBeenNthCalledWith(3, 'home');
});
