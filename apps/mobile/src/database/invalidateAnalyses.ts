import { includesAnalysisInput } from '@luffline/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { boats, FINISHED_STATES, sessions, type EntityVersion } from './schema';

const NEXT_INPUT_REVISION = sql`${sessions.inputRevision} + 1`;

/** Queues the finished sessions that match `conditions` for another analysis. */
export function invalidateAnalyses(database: Database, ...conditions: SQL[]): void {
  database
    .update(sessions)
    .set({ state: 'finished', inputRevision: NEXT_INPUT_REVISION })
    .where(and(...conditions, inArray(sessions.state, FINISHED_STATES)))
    .run();
}

/** Queues the finished sessions that match `condition` for an update of their polar values. */
function invalidatePolarValues(database: Database, condition: SQL): void {
  database
    .update(sessions)
    .set({
      // A session that waits for a whole analysis still needs it.
      state: sql`iif(${sessions.state} = 'finished', 'finished', 'polarChanged')`,
      inputRevision: NEXT_INPUT_REVISION,
    })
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

  if (entityType === 'polar') {
    const boatIds = database
      .select({ id: boats.id })
      .from(boats)
      .where(eq(boats.activePolarId, entityId));
    invalidatePolarValues(database, inArray(sessions.boatId, boatIds));
  } else if (entityType === 'boat') {
    const otherFields = changedFields.filter((name) => name !== 'activePolarId');
    const isBoatSession = eq(sessions.boatId, entityId);
    if (includesAnalysisInput('boat', otherFields)) invalidateAnalyses(database, isBoatSession);
    else invalidatePolarValues(database, isBoatSession);
  } else {
    invalidateAnalyses(database, eq(sessions.id, sessionId ?? entityId));
  }
}
