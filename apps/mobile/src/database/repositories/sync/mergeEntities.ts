import { ENTITY_RULES, ENTITY_TYPES, type ParentType } from '@luffline/protocol';
import { eq, isNull } from 'drizzle-orm';

import {
  findEntityRow,
  findVersion,
  listChildRows,
  matchVersion,
  type EntityKey,
} from '../../entities';
import { boats, entityVersions, polars, type Polar } from '../../schema';
import type { RepositoryContext } from '../context';

/** A merge is not a user's edit, so it must lose to one that another phone makes concurrently. */
export const MERGE_OPTIONS = { isBackdated: true };

export interface MergeIds {
  keptId: string;
  removedId: string;
}

/** Returns the edit time of each field that was edited after the entity's creation. */
function findLaterEdits({ database }: RepositoryContext, key: EntityKey): Map<string, number> {
  const fieldTimes = findVersion(database, key)?.fieldTimes ?? {};
  const creationTimeMs = Math.min(...Object.values(fieldTimes).filter((timeMs) => timeMs > 0));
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
  const removedRow = findEntityRow(database, removedKey);
  const keptEdits = findLaterEdits(context, keptKey);
  const laterValues = [...findLaterEdits(context, removedKey)]
    .filter(([name, timeMs]) => timeMs > (keptEdits.get(name) ?? 0))
    .map(([name]) => [name, removedRow?.[name]]);
  changeLog.saveEntity(keptKey, Object.fromEntries(laterValues), MERGE_OPTIONS);

  const parentField = { [`${parentType}Id`]: keptId };
  for (const entityType of ENTITY_TYPES) {
    if (ENTITY_RULES[entityType].parentType !== parentType) continue;
    for (const { id } of listChildRows(database, entityType, removedId)) {
      changeLog.saveEntity({ entityType, entityId: id }, parentField, MERGE_OPTIONS);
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
      changeLog.deleteEntity({ entityType: 'polar', entityId: polar.id }, MERGE_OPTIONS);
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

  const [kept, removed] = [keptKey, removedKey].map((key) => findEntityRow(database, key));
  const optionalFields = {
    className: kept?.className ?? removed?.className,
    activePolarId: kept?.activePolarId ?? removed?.activePolarId,
  };
  changeLog.saveEntity(keptKey, optionalFields, MERGE_OPTIONS);
  changeLog.deleteEntity(removedKey, MERGE_OPTIONS);
  deleteRepeatedPolars(context, ids.keptId);
}

/** Both sessions must have the same track, which this phone recorded or imported. */
export function mergeSessions(context: RepositoryContext, ids: MergeIds): void {
  const { database, changeLog } = context;
  transferContent(context, 'session', ids);
  const isKeptVersion = matchVersion({ entityType: 'session', entityId: ids.keptId });
  database.update(entityVersions).set({ isLocal: true }).where(isKeptVersion).run();
  changeLog.deleteEntity({ entityType: 'session', entityId: ids.removedId });
}
