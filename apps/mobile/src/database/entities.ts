import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './openDatabase';
import {
  boats,
  chunkUploads,
  coachMessages,
  dismissedRaces,
  entityVersions,
  marineRecords,
  markCorrections,
  periodCorrections,
  polars,
  races,
  sessionNotes,
  sessions,
  startLines,
  timerSequences,
  windRecords,
  type EntityType,
  type EntityVersion,
} from './schema';

export type EntityKey = Pick<EntityVersion, 'entityType' | 'entityId'>;

/** The row or payload of any synced entity. */
export interface EntityFields {
  boatId?: string;
  sessionId?: string;
  [field: string]: unknown;
}

export const ENTITY_TABLES: Record<EntityType, SQLiteTable & { id: SQLiteColumn }> = {
  boat: boats,
  polar: polars,
  timerSequence: timerSequences,
  session: sessions,
  windRecord: windRecords,
  marineRecord: marineRecords,
  startLine: startLines,
  race: races,
  dismissedRace: dismissedRaces,
  markCorrection: markCorrections,
  periodCorrection: periodCorrections,
  sessionNote: sessionNotes,
  coachMessage: coachMessages,
};

export function findEntityRow(database: Database, key: EntityKey): EntityFields | null {
  const table = ENTITY_TABLES[key.entityType];
  return database.select().from(table).where(eq(table.id, key.entityId)).get() ?? null;
}

export function matchVersion({ entityType, entityId }: EntityKey): SQL | undefined {
  return and(eq(entityVersions.entityType, entityType), eq(entityVersions.entityId, entityId));
}

export function findVersion(database: Database, key: EntityKey): EntityVersion | null {
  return database.select().from(entityVersions).where(matchVersion(key)).get() ?? null;
}

/** Returns the version that precedes an entity's first change. */
export function createInitialVersion(
  { entityType, entityId }: EntityKey,
  fields: EntityFields,
  accountId: string | null,
): EntityVersion {
  return {
    entityType,
    entityId,
    accountId,
    sessionId: fields.sessionId ?? null,
    boatId: entityType === 'session' ? null : (fields.boatId ?? null),
    updatedAt: 0,
    restoreCount: 0,
    isDeleted: false,
    status: 'pending',
    localRevision: 0,
  };
}

export function saveVersion(database: Database, version: EntityVersion): void {
  const target = [entityVersions.entityType, entityVersions.entityId];
  database
    .insert(entityVersions)
    .values(version)
    .onConflictDoUpdate({ target, set: version })
    .run();
}

/** Queues the matching versions for upload again, with their `updatedAt` unchanged. */
export function requeueVersions(database: Database, condition: SQL | undefined): void {
  database
    .update(entityVersions)
    .set({ status: 'pending', localRevision: sql`${entityVersions.localRevision} + 1` })
    .where(condition)
    .run();
}

/** Queues every chunk of the sessions that match `condition` for upload again. */
export function requeueTracks(database: Database, condition: SQL | undefined): void {
  const sessionIds = database.select({ id: sessions.id }).from(sessions).where(condition);
  database.update(sessions).set({ synced: false }).where(condition).run();
  database.delete(chunkUploads).where(inArray(chunkUploads.sessionId, sessionIds)).run();
}

/** A restored session needs this, because the server dropped its records and track on deletion. */
export function requeueSessionContent(database: Database, sessionId: string): void {
  requeueVersions(database, eq(entityVersions.sessionId, sessionId));
  requeueTracks(database, eq(sessions.id, sessionId));
}
