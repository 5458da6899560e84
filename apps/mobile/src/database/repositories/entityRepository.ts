import { ENTITY_PAYLOAD_SCHEMAS, ENTITY_RULES } from '@luffline/protocol';
import { eq, getTableColumns } from 'drizzle-orm';

import { BACKDATED } from '../changeLog';
import { ENTITY_TABLES, type EntityKey } from '../entities';
import type { EntityType } from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';

/** The fields of a row that are not derived and not specific to this phone. */
export interface Entity extends EntityKey {
  payload: Record<string, unknown>;
}

/** Uniform access to every type of entity, for code that copies all of them. */
export interface EntityRepository {
  /** Lists the children of `parentId` or, for a type without a parent, the visible entities. */
  listEntities(entityType: EntityType, parentId?: string): Entity[];
  /** Inserts any entity but a session, as older than any version that the server has. */
  insertEntity(entity: Entity): void;
}

export function createEntityRepository({
  database,
  runTransaction,
  changeLog,
}: RepositoryContext): EntityRepository {
  return {
    listEntities(entityType, parentId) {
      const table = ENTITY_TABLES[entityType];
      const columns = getTableColumns(table);
      const { parentType } = ENTITY_RULES[entityType];
      const fieldNames = Object.keys(ENTITY_PAYLOAD_SCHEMAS[entityType].shape);
      const condition = parentType
        ? eq(columns[`${parentType}Id`], parentId)
        : isVisible({ accountId: columns.accountId });
      return database
        .select()
        .from(table)
        .where(condition)
        .all()
        .map((row) => ({
          entityType,
          entityId: row.id,
          payload: Object.fromEntries(fieldNames.map((name) => [name, row[name]])),
        }));
    },

    insertEntity: ({ payload, ...key }) =>
      runTransaction(() => changeLog.saveEntity(key, payload, BACKDATED)),
  };
}
