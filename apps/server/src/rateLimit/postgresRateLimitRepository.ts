import { getTableName, like } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from '../database/openDatabase';
import type { RateLimitRepository } from './rateLimitRepository';
import { rateLimits } from './schema';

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
