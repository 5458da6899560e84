import {
  bigint,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { createEpochMsColumn } from '../database/columns';
import type { Grid } from './grid';
import type { WeatherVariable } from './weatherRepository';

export const weatherFields = pgTable(
  'weather_fields',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    variable: text().$type<WeatherVariable>().notNull(),
    model: text().notNull(),
    grid: jsonb().$type<Grid>().notNull(),
    validT: createEpochMsColumn().notNull(),
    runT: createEpochMsColumn().notNull(),
    source: text().notNull(),
  },
  (table) => [
    uniqueIndex('weather_fields_identity').on(
      table.validT,
      table.variable,
      table.model,
      table.grid,
    ),
  ],
);

/** One table row for each grid row, so that a lookup reads two rows however large the field is. */
export const weatherRows = pgTable(
  'weather_rows',
  {
    fieldId: bigint({ mode: 'number' })
      .notNull()
      .references(() => weatherFields.id, { onDelete: 'cascade' }),
    rowIndex: integer().notNull(),
    nodeValues: real().array().$type<(number | null)[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fieldId, table.rowIndex] })],
);
