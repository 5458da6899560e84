import type { RateLimitRepository } from '@luffline/server/src/rateLimit/rateLimitRepository';
import { RateLimiterMemory } from 'rate-limiter-flexible';

interface MemoryRateLimitRepository extends RateLimitRepository {
  deleteAllCounters(): Promise<void>;
}

export function createMemoryRateLimitRepository(): MemoryRateLimitRepository {
  const limiters: RateLimiterMemory[] = [];

  async function deleteMatchingCounters(isMatch: (counterKey: string) => boolean): Promise<void> {
    for (const limiter of limiters) {
      const counterKeys = limiter.dump().storage.map(({ key }) => String(key));
      await Promise.all(counterKeys.filter(isMatch).map((key) => limiter.delete(key)));
    }
  }

  return {
    createLimiter(options) {
      const limiter = new RateLimiterMemory(options);
      limiters.push(limiter);
      return limiter;
    },
    deleteCounters: (key) =>
      deleteMatchingCounters((counterKey) => `:${counterKey}`.endsWith(`:${key}`)),
    deleteAllCounters: () => deleteMatchingCounters(() => true),
  };
}
