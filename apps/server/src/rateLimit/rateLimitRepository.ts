import { HOUR_MS, MINUTE_MS } from '@luffline/core';
import { getTableName, like, lt } from 'drizzle-orm';
import type { Logger } from 'pino';
import {
  RateLimiterPostgres,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import type { Database } from '../database/openDatabase';
import { rateLimits } from './schema';

const CLEANUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface RateLimitRepository {
  createLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** In every limiter, deletes the counters whose last colon-separated key segment is `key`. */
  deleteCounters(key: string): Promise<void>;
}

export function createPostgresRateLimitRepository(database: Database): RateLimitRepository {
  return {
    createLimiter(options) {
      return new RateLimiterPostgres({
        ...options,
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        // The library's cleanup is a timer in each limiter, which cannot be cancelled.
        clearExpiredByTimeout: false,
      });
    },

    async deleteCounters(key) {
      // A limiter stores `${keyPrefix}:${key}`, and it may belong to another server instance.
      await database.delete(rateLimits).where(like(rateLimits.key, `%:${key}`));
    },
  };
}

/** Retains a counter for an hour after its expiry, because the clocks of instances may differ. */
export async function deleteExpiredCounters(database: Database, nowMs: number): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, nowMs - HOUR_MS));
}

/** Deletes expired counters periodically, until the returned function is called. */
export function startCounterCleanup(database: Database, logger: Logger): () => void {
  const interval = setInterval(() => {
    deleteExpiredCounters(database, Date.now()).catch((error: unknown) =>
      logger.warn({ err: error }, 'Deleting expired rate-limit counters failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(interval);
}
