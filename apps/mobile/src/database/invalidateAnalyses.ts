import { includesAnalysisInput } from '@luffline/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { boats, FINISHED_STATES, sessions, type EntityVersion } from './schema';

/** Queues the finished sessions that match `condition` for another analysis. */
export function invalidateAnalyses(database: Database, condition: SQL): void {
  database
    .update(sessions)
    .set({ state: 'finished', inputRevision: sql`${sessions.inputRevision} + 1` })
    .where(and(condition, inArray(sessions.state, FINISHED_STATES)))
    .run();
}

/** Queues the sessions whose analysis reads one of the entity's `changedFields`. */
export function invalidateDependents(
  database: Database,
  { entityType, entityId }: Pick<EntityVersion, 'entityType' | 'entityId'>,
  { sessionId }: { sessionId?: string },
  changedFields: string[],
): void {
  if (!includesAnalysisInput(entityType, changedFields)) return;

  if (entityType === 'boat' || entityType === 'polar') {
    const column = entityType === 'boat' ? boats.id : boats.activePolarId;
    const boatIds = database.select({ id: boats.id }).from(boats).where(eq(column, entityId));
    invalidateAnalyses(database, inArray(sessions.boatId, boatIds));
  } else {
    invalidateAnalyses(database, eq(sessions.id, sessionId ?? entityId));
  }
}
