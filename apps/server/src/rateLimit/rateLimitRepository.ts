import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

export interface RateLimitRepository {
  createLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Deletes the counter of `key` in every limiter. */
  deleteCounters(key: string): Promise<void>;
}
