import type { PolarGrid, PolarSource } from '@luffline/core';
import type { InstrumentSettings } from '@luffline/protocol';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const boats = sqliteTable('boats', {
  id: text().primaryKey(),
  /** Null while no account owns the boat. */
  accountId: text(),
  name: text().notNull(),
  hullType: text({ enum: ['keelboat', 'dinghy'] }).notNull(),
  className: text(),
  activePolarId: text(),
  /** Another sailor's boat, which holds imported tracks and is never offered for recording. */
  isRival: integer({ mode: 'boolean' }).notNull().default(false),
  lengthM: real(),
  /** From the phone forward to the bow. */
  bowOffsetM: real(),
  instruments: text({ mode: 'json' }).$type<InstrumentSettings>(),
  /** The duplicates that were merged into this boat. Another phone may still hold and edit one. */
  mergedIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  createdAt: integer().notNull(),
});

export const polars = sqliteTable(
  'polars',
  {
    id: text().primaryKey(),
    boatId: text()
      .notNull()
      .references(() => boats.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    source: text().$type<PolarSource>().notNull(),
    twsBins: text({ mode: 'json' }).$type<PolarGrid['twsBins']>().notNull(),
    twaBins: text({ mode: 'json' }).$type<PolarGrid['twaBins']>().notNull(),
    targets: text({ mode: 'json' }).$type<PolarGrid['targets']>().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [index('polars_boat_id').on(table.boatId)],
);

export type Boat = typeof boats.$inferSelect;
export type Polar = typeof polars.$inferSelect;
