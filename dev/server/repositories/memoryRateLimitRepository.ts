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
      await Promise.all(limiters.map((limiter) => limiter.delete(key)));
    },
  };
}
