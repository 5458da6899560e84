import type { RateLimitRepository } from '@luffline/server/src/rateLimit/rateLimitRepository';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export function createMemoryRateLimitRepository(): RateLimitRepository {
  const limiters: RateLimiterMemory[] = [];
  return {
    createLimiter(options) {
      const limiter = new RateLimiterMemory(options);
      limiters.push(limiter);
      return limiter;
    },

    async deleteCounters(key) {
      for (const limiter of limiters) {
        const counters = limiter
          .dump()
          .storage.filter((counter) => `:${counter.key}`.endsWith(`:${key}`));
        await Promise.all(counters.map((counter) => limiter.delete(counter.key)));
      }
    },
  };
}
