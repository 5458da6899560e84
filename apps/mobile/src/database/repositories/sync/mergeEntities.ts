import { ENTITY_RULES, ENTITY_TYPES, type FieldTimes, type ParentType } from '@luffline/protocol';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import { BACKDATED, getCreationTimeMs } from '../../changeLog';
import {
  findEntityRow,
  findVersion,
  isOwnedBy,
  listChildRows,
  matchVersion,
  type EntityKey,
} from '../../entities';
import type { Database } from '../../openDatabase';
import { boats, entityVersions, FINISHED_STATES, polars, sessions, type Polar } from '../../schema';
import type { RepositoryContext } from '../context';

// A merge is not a user's edit, so its writes are backdated and lose to another phone's edits.

export interface MergeIds {
  keptId: string;
  removedId: string;
}

/** Lists the merges that another phone made, of which this phone still holds both entities. */
export function listUnappliedMerges(
  database: Database,
  entityType: ParentType,
  accountId: string,
): MergeIds[] {
  const table = entityType === 'boat' ? boats : sessions;
  const isOwned = eq(table.accountId, accountId);
  const isListed =
    entityType === 'session'
      ? and(isNull(sessions.deletedAt), inArray(sessions.state, FINISHED_STATES))
      : undefined;
  return database
    .select({ keptId: table.id, mergedIds: table.mergedIds })
    .from(table)
    .where(and(isOwned, isListed, ne(table.mergedIds, sql`'[]'`)))
    .all()
    .flatMap(({ keptId, mergedIds }) => mergedIds.map((removedId) => ({ keptId, removedId })))
    .filter(({ keptId, removedId }) => removedId !== keptId)
    .filter(({ removedId: entityId }) => isOwnedBy(database, { entityType, entityId }, accountId));
}

function readFieldTimes(database: Database, key: EntityKey): FieldTimes {
  return findVersion(database, key)?.fieldTimes ?? {};
}

/** Returns the edit time of each field that was edited after the entity's creation. */
function selectLaterEdits(fieldTimes: FieldTimes): Map<string, number> {
  const creationTimeMs = getCreationTimeMs(fieldTimes);
  return new Map(Object.entries(fieldTimes).filter(([, timeMs]) => timeMs > creationTimeMs));
}

/** Gives the kept entity the removed one's children, and each of its edits that is the later. */
function transferContent(
  context: RepositoryContext,
  parentType: ParentType,
  { keptId, removedId }: MergeIds,
): void {
  const { database, changeLog } = context;
  const keptKey = { entityType: parentType, entityId: keptId };
  const removedKey = { entityType: parentType, entityId: removedId };
  const [keptRow, removedRow] = [keptKey, removedKey].map((key) => findEntityRow(database, key));
  const keptFieldTimes = readFieldTimes(database, keptKey);
  // Every edit that precedes the kept entity's creation is transferred with this one time. The
  // removed entity wins that tie, because a repeated merge has the edits that the first one lacked.
  const minEditTimeMs = getCreationTimeMs(keptFieldTimes) + 1;
  for (const [name, editTimeMs] of selectLaterEdits(readFieldTimes(database, removedKey))) {
    if (Math.max(editTimeMs, minEditTimeMs) < (keptFieldTimes[name] ?? 0)) continue;
    changeLog.saveEntity(keptKey, { [name]: removedRow?.[name] }, { editTimeMs });
  }
  const mergedIds = [...new Set([keptRow?.mergedIds, removedRow?.mergedIds, removedId].flat())];
  changeLog.saveEntity(keptKey, { mergedIds }, BACKDATED);

  const parentField = { [`${parentType}Id`]: keptId };
  for (const entityType of ENTITY_TYPES) {
    if (ENTITY_RULES[entityType].parentType !== parentType) continue;
    for (const { id } of listChildRows(database, entityType, removedId)) {
      changeLog.saveEntity({ entityType, entityId: id }, parentField, BACKDATED);
    }
  }
}

function serializePolar({ name, twsBins, twaBins, targets }: Polar): string {
  return JSON.stringify([name, twsBins, twaBins, targets]);
}

/** Keeps one of each set of identical polars: the active one, or else that with the lowest id. */
function deleteRepeatedPolars({ database, changeLog }: RepositoryContext, boatId: string): void {
  const rows = database
    .select({ polar: polars })
    .from(polars)
    .leftJoin(boats, eq(boats.activePolarId, polars.id))
    .where(eq(polars.boatId, boatId))
    .orderBy(isNull(boats.id), polars.id)
    .all();
  const keptPolars = new Set<string>();
  for (const { polar } of rows) {
    if (keptPolars.has(serializePolar(polar))) {
      changeLog.deleteEntity({ entityType: 'polar', entityId: polar.id }, BACKDATED);
    }
    keptPolars.add(serializePolar(polar));
  }
}

/** Both boats must have one owner. */
export function mergeBoats(context: RepositoryContext, ids: MergeIds): void {
  const { database, changeLog } = context;
  const keptKey = { entityType: 'boat', entityId: ids.keptId } as const;
  const removedKey = { entityType: 'boat', entityId: ids.removedId } as const;
  transferContent(context, 'boat', ids);

  const [keptRow, removedRow] = [keptKey, removedKey].map((key) => findEntityRow(database, key));
  const keptEdits = selectLaterEdits(readFieldTimes(database, keptKey));
  const missingFields = Object.entries(removedRow ?? {}).filter(
    ([name]) => keptRow?.[name] === null && !keptEdits.has(name),
  );
  changeLog.saveEntity(keptKey, Object.fromEntries(missingFields), BACKDATED);
  changeLog.deleteEntity(removedKey, BACKDATED);
  deleteRepeatedPolars(context, ids.keptId);
}

/** Both sessions must have the same track. */
export function mergeSessions(context: RepositoryContext, ids: MergeIds): void {
  const { database, changeLog } = context;
  const keptKey = { entityType: 'session', entityId: ids.keptId } as const;
  const removedKey = { entityType: 'session', entityId: ids.removedId } as const;
  transferContent(context, 'session', ids);
  if (findVersion(database, removedKey)?.isLocal) {
    database.update(entityVersions).set({ isLocal: true }).where(matchVersion(keptKey)).run();
  }
  changeLog.deleteEntity(removedKey);
}
