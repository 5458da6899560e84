import { getTableName, like } from 'drizzle-orm';
import {
  RateLimiterPostgres,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import type { Database } from '../database/openDatabase';
import { rateLimits } from './schema';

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
      });
    },

    async deleteCounters(key) {
      // A limiter stores `${keyPrefix}:${key}`, and it may belong to another server instance.
      await database.delete(rateLimits).where(like(rateLimits.key, `%:${key}`));
    },
  };
}
