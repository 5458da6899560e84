import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type EntityType =
  | 'boat'
  | 'polar'
  | 'timerSequence'
  | 'session'
  | 'windRecord'
  | 'marineRecord'
  | 'startLine'
  | 'race'
  | 'coachMessage';

/** The latest user edit of each entity, written in the same transaction as the edit. */
export const entityChanges = sqliteTable(
  'entity_changes',
  {
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    updatedAt: integer().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.entityId] })],
);
