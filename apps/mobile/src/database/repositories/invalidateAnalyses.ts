import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { FINISHED_STATES, sessions } from '../schema';

/** Queues the finished sessions that match `condition` for another analysis. */
export function invalidateAnalyses(database: Database, condition: SQL): void {
  database
    .update(sessions)
    .set({ state: 'finished', inputRevision: sql`${sessions.inputRevision} + 1` })
    .where(and(condition, inArray(sessions.state, FINISHED_STATES)))
    .run();
}
