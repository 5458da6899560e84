import { createPolarKeyResolver } from '@luffline/core';
import { includesAnalysisInput } from '@luffline/protocol';
import { and, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from './openDatabase';
import {
  boats,
  FINISHED_STATES,
  polarAggregates,
  polars,
  sessions,
  type EntityVersion,
} from './schema';

/** Queues the finished sessions that match `conditions` for another analysis. */
export function invalidateAnalyses(database: Database, ...conditions: SQL[]): void {
  database
    .update(sessions)
    .set({ state: 'finished', inputRevision: sql`${sessions.inputRevision} + 1` })
    .where(and(...conditions, inArray(sessions.state, FINISHED_STATES)))
    .run();
}

/** Queues the sessions that use the polar, except those whose wind reads no changed column. */
function invalidatePolarDependents(database: Database, polarId: string): void {
  const polar = database.select().from(polars).where(eq(polars.id, polarId)).get();
  const resolvePolarKey = createPolarKeyResolver(polar ?? null);
  const boatIds = database
    .select({ id: boats.id })
    .from(boats)
    .where(eq(boats.activePolarId, polarId));
  const usesPolar = inArray(sessions.boatId, boatIds);
  const { sessionId, twsRange, polarKey } = polarAggregates;
  const unaffectedIds = database
    .select({ sessionId, twsRange, polarKey })
    .from(polarAggregates)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(usesPolar, eq(sessions.state, 'processed')))
    .all()
    .filter((row) => resolvePolarKey(row.twsRange) === row.polarKey)
    .map((row) => row.sessionId);
  invalidateAnalyses(database, usesPolar, notInArray(sessions.id, unaffectedIds));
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
    invalidatePolarDependents(database, entityId);
  } else if (entityType === 'boat') {
    invalidateAnalyses(database, eq(sessions.boatId, entityId));
  } else {
    invalidateAnalyses(database, eq(sessions.id, sessionId ?? entityId));
  }
}
