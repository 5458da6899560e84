import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

export interface RateLimitRepository {
  createLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** In every limiter, deletes the counters whose last colon-separated key segment is `key`. */
  deleteCounters(key: string): Promise<void>;
}
