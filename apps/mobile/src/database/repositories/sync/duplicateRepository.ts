import {
  ENTITY_RULES,
  ENTITY_TYPES,
  getParentKey,
  isDuplicateEntity,
  isEntitySuperseded,
  type ParentType,
  type VersionedEntity,
} from '@luffline/protocol';
import {
  and,
  asc,
  count,
  countDistinct,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  type SQL,
} from 'drizzle-orm';

import { BACKDATED } from '../../changeLog';
import { ENTITY_TABLES, type EntityFields } from '../../entities';
import {
  boats,
  entityVersions,
  sessions,
  type Boat,
  type EntityType,
  type Session,
} from '../../schema';
import type { RepositoryContext } from '../context';
import { hasSameTrack, hasTracksOfOneBoat } from './compareTracks';
import { listUnappliedMerges, mergeBoats, mergeSessions, type MergeIds } from './mergeEntities';

interface Candidate extends VersionedEntity<EntityFields> {
  id: string;
  isLocal: boolean;
}

export interface DuplicateRepository {
  /**
   * Repeats other phones' merges on this phone's copies, which may have edits that they lacked.
   * Then merges each entity that this phone created with its duplicate from another phone. Call it
   * after a complete download, so that every phone compares the same versions.
   */
  mergeDuplicates(accountId: string): void;
}

/**
 * The order in which duplicates are kept. Two phones that disagreed would delete both. A record's
 * later edit wins over its backdated tombstone, but a session's tombstone always wins, so a
 * session's order must never change.
 */
function getPreferenceOrder(entityType: EntityType): SQL[] {
  const idOrder = asc(entityVersions.entityId);
  if (entityType === 'session') return [idOrder];
  return [entityType === 'boat' ? asc(boats.createdAt) : desc(entityVersions.updatedAt), idOrder];
}

export function createDuplicateRepository(context: RepositoryContext): DuplicateRepository {
  const { database, runTransaction, changeLog } = context;

  /** Returns the synced entities of each parent, in order of preference. */
  function listSiblingGroups(accountId: string, entityType: EntityType): Candidate[][] {
    const table = ENTITY_TABLES[entityType];
    const { entityId: id, isLocal, updatedAt, fieldTimes } = entityVersions;
    const candidates: Candidate[] = database
      .select({ id, isLocal, updatedAt, fieldTimes, fields: getTableColumns(table) })
      .from(table)
      .innerJoin(entityVersions, and(eq(entityVersions.entityType, entityType), eq(id, table.id)))
      .where(
        and(
          eq(entityVersions.accountId, accountId),
          eq(entityVersions.status, 'synced'),
          eq(entityVersions.isDeleted, false),
          mayHaveDuplicate(entityType),
        ),
      )
      .orderBy(...getPreferenceOrder(entityType))
      .all();

    const groups = new Map<string | undefined, Candidate[]>();
    for (const candidate of candidates) {
      const parentId = getParentKey(entityType, candidate.fields)?.entityId;
      if (!groups.has(parentId)) groups.set(parentId, []);
      groups.get(parentId)?.push(candidate);
    }
    return [...groups.values()];
  }

  /** Excludes nearly every session and record in SQL, so that a large library is never loaded. */
  function mayHaveDuplicate(entityType: EntityType): SQL | undefined {
    if (entityType === 'session') {
      const repeatedStartTimes = database
        .select({ startedAt: sessions.startedAt })
        .from(sessions)
        .groupBy(sessions.boatId, sessions.startedAt)
        .having(gt(count(), 1));
      return inArray(sessions.startedAt, repeatedStartTimes);
    }
    if (ENTITY_RULES[entityType].parentType !== 'session') return undefined;
    const sessionIdsWithTwoOrigins = database
      .select({ sessionId: entityVersions.sessionId })
      .from(entityVersions)
      .where(eq(entityVersions.entityType, entityType))
      .groupBy(entityVersions.sessionId)
      .having(eq(countDistinct(entityVersions.isLocal), 2));
    return inArray(entityVersions.sessionId, sessionIdsWithTwoOrigins);
  }

  function hasMatchingTracks(entityType: EntityType, first: object, second: object): boolean {
    if (entityType === 'boat') return hasTracksOfOneBoat(database, first as Boat, second as Boat);
    return entityType !== 'session' || hasSameTrack(database, first as Session, second as Session);
  }

  function isDuplicate(entityType: EntityType, first: Candidate, second: Candidate): boolean {
    return (
      first.isLocal !== second.isLocal &&
      isDuplicateEntity(entityType, first.fields, second.fields) &&
      hasMatchingTracks(entityType, first.fields, second.fields)
    );
  }

  function mergeEntities(entityType: EntityType, ids: MergeIds): void {
    if (entityType === 'boat') mergeBoats(context, ids);
    else if (entityType === 'session') mergeSessions(context, ids);
    else changeLog.deleteEntity({ entityType, entityId: ids.removedId }, BACKDATED);
  }

  /** Returns the `siblings` that remain. */
  function deleteSupersededSiblings(entityType: EntityType, siblings: Candidate[]): Candidate[] {
    const supersededSiblings = siblings.filter((sibling) =>
      siblings.some(
        (other) =>
          other.isLocal !== sibling.isLocal && isEntitySuperseded(entityType, sibling, other),
      ),
    );
    for (const { id } of supersededSiblings) {
      changeLog.deleteEntity({ entityType, entityId: id }, BACKDATED);
    }
    return siblings.filter((sibling) => !supersededSiblings.includes(sibling));
  }

  function mergeSiblings(entityType: EntityType, siblings: Candidate[]): void {
    const keptSiblings: Candidate[] = [];
    for (const sibling of siblings) {
      const original = keptSiblings.find((keptSibling) =>
        isDuplicate(entityType, keptSibling, sibling),
      );
      if (original) mergeEntities(entityType, { keptId: original.id, removedId: sibling.id });
      else keptSiblings.push(sibling);
    }
  }

  /** Lists the merges again after each one, which may have removed an entity of the next. */
  function repeatMerges(accountId: string, entityType: ParentType): void {
    const ids = listUnappliedMerges(database, entityType, accountId).at(0);
    if (!ids) return;
    mergeEntities(entityType, ids);
    repeatMerges(accountId, entityType);
  }

  return {
    mergeDuplicates: (accountId) =>
      runTransaction(() => {
        repeatMerges(accountId, 'boat');
        repeatMerges(accountId, 'session');
        for (const entityType of ENTITY_TYPES) {
          if (!ENTITY_RULES[entityType].isDuplicate) continue;
          for (const siblings of listSiblingGroups(accountId, entityType)) {
            mergeSiblings(entityType, deleteSupersededSiblings(entityType, siblings));
          }
        }
      }),
  };
}
