import { randomUUID } from 'node:crypto';

import type { GetRepositories } from './context';

export function describeRateLimitContract(getRepositories: GetRepositories) {
  describe('rate limit repository', () => {
    function createLimiter() {
      return getRepositories().rateLimit.createLimiter({
        keyPrefix: 'a',
        points: 3,
        duration: 600,
      });
    }

    test('admits exactly the limit of concurrent requests', async () => {
      const limiter = createLimiter();
      const key = randomUUID();

      const results = await Promise.allSettled(
        Array.from({ length: 8 }, () => limiter.consume(key)),
      );

      expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    });

    test('deletes the counters of one key only', async () => {
      const limiter = createLimiter();
      const [deletedKey, otherKey] = [randomUUID(), randomUUID()];
      await limiter.consume(deletedKey);
      await limiter.consume(otherKey);

      await getRepositories().rateLimit.deleteCounters(deletedKey);

      expect(await limiter.get(deletedKey)).toBeNull();
      expect((await limiter.get(otherKey))?.consumedPoints).toBe(1);
    });
  });
}
