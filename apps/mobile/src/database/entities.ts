import { ENTITY_RULES } from '@luffline/protocol';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { invalidateDependents } from './invalidateAnalyses';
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

/** Returns whether the entity's row exists and belongs to the account. */
export function isOwnedBy(database: Database, key: EntityKey, accountId: string): boolean {
  return findEntityRow(database, key)?.accountId === accountId;
}

/** `entityType` must have a parent. */
export function listChildRows(
  database: Database,
  entityType: EntityType,
  parentId: string,
): { id: string }[] {
  const table = ENTITY_TABLES[entityType];
  const parentColumn = getTableColumns(table)[`${ENTITY_RULES[entityType].parentType}Id`];
  return database
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(eq(parentColumn, parentId))
    .all();
}

/**
 * Inserts a row owned by `accountId`, or updates `fields`, and queues the analyses that depend on
 * the change. Returns the names of the changed columns.
 */
export function saveEntityRow(
  database: Database,
  key: EntityKey,
  fields: EntityFields,
  accountId: string | null,
): string[] {
  const table = ENTITY_TABLES[key.entityType];
  const row = findEntityRow(database, key);
  const isChanged = (name: string): boolean =>
    !row ||
    (fields[name] !== undefined && JSON.stringify(fields[name]) !== JSON.stringify(row[name]));
  const changedFields = Object.keys(getTableColumns(table)).filter(isChanged);
  if (changedFields.length === 0) return [];

  const values = { ...fields, ...('accountId' in table && { accountId }), id: key.entityId };
  if (row) database.update(table).set(values).where(eq(table.id, key.entityId)).run();
  else database.insert(table).values(values).run();
  // A new session has no analysis yet.
  if (row || key.entityType !== 'session') {
    invalidateDependents(database, key, { ...row, ...fields }, changedFields);
  }
  return changedFields;
}

/** Removes the row and its children, and queues the analyses that depended on it. */
export function deleteEntityRow(database: Database, key: EntityKey): void {
  const table = ENTITY_TABLES[key.entityType];
  const row = findEntityRow(database, key);
  if (!row) return;
  database.delete(table).where(eq(table.id, key.entityId)).run();
  invalidateDependents(database, key, row, Object.keys(row));
}

export function matchVersion({ entityType, entityId }: EntityKey): SQL | undefined {
  return and(eq(entityVersions.entityType, entityType), eq(entityVersions.entityId, entityId));
}

export function findVersion(database: Database, key: EntityKey): EntityVersion | null {
  return database.select().from(entityVersions).where(matchVersion(key)).get() ?? null;
}

/** Returns the columns that remove a version together with the entity's parent. */
export function getParentColumns(
  { entityType }: EntityKey,
  { sessionId, boatId }: EntityFields,
): Pick<EntityVersion, 'sessionId' | 'boatId'> {
  return {
    sessionId: sessionId ?? null,
    boatId: entityType === 'session' ? null : (boatId ?? null),
  };
}

/** Returns the version that precedes an entity's first change. */
export function createInitialVersion(
  { entityType, entityId }: EntityKey,
  accountId: string | null,
): EntityVersion {
  return {
    entityType,
    entityId,
    accountId,
    sessionId: null,
    boatId: null,
    updatedAt: 0,
    fieldTimes: {},
    clockReadings: {},
    isLocal: false,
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

/** Queues the matching versions for upload again, with their edit times unchanged. */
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
