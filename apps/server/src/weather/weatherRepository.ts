import { and, between, inArray, lt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import type { Grid, GridNode } from './grid';
import { weatherFields, weatherRows } from './schema';

/** Wave height is in metres. The others are velocity components in metres per second. */
export type WeatherVariable =
  'windEast' | 'windNorth' | 'waveHeight' | 'currentEast' | 'currentNorth';

/** One variable of one model, on one grid, at one time. Those four identify the field. */
export interface WeatherField {
  variable: WeatherVariable;
  /** Only fields of the same model are combined or interpolated. */
  model: string;
  grid: Grid;
  validT: number;
  /** The start of the model run that produced the field. */
  runT: number;
  /** The credit that sailors see. */
  source: string;
}

export interface FieldWithValues {
  field: WeatherField;
  /** `rows[rowIndex][columnIndex]`. Null where the model has no value, such as over land. */
  rows: (number | null)[][];
}

export interface StoredField extends WeatherField {
  id: number;
}

interface FieldNode extends GridNode {
  field: StoredField;
}

export interface WeatherRepository {
  /**
   * Stores all of `fields`, or none if the iteration throws. A field replaces the stored one with
   * its identity, unless that one has a later `runT`. Returns the number of fields written.
   */
  saveFields(fields: AsyncIterable<FieldWithValues> | FieldWithValues[]): Promise<number>;
  /** Returns the fields with `validT` from `startT` to `endT`, in no particular order. */
  listFields(variables: WeatherVariable[], startT: number, endT: number): Promise<StoredField[]>;
  /** Returns one value for each of `nodes`. It is null if the field has been deleted since. */
  readValues(nodes: FieldNode[]): Promise<(number | null)[]>;
  /** Deletes the fields with an earlier `validT`, and returns their number. */
  deleteFieldsBefore(validT: number): Promise<number>;
}

/** An arbitrary key for the advisory lock that keeps overlapping imports from deadlocking. */
const IMPORT_LOCK_KEY = 2;

/** Returns false, and writes nothing, when the stored field is from a later run. */
async function saveField(
  transaction: Pick<Database, 'insert'>,
  { field, rows }: FieldWithValues,
): Promise<boolean> {
  const { id, validT, variable, model, grid, runT } = weatherFields;
  const [savedField] = await transaction
    .insert(weatherFields)
    .values(field)
    .onConflictDoUpdate({
      target: [validT, variable, model, grid],
      set: { runT: field.runT, source: field.source },
      setWhere: lte(runT, field.runT),
    })
    .returning({ id });
  if (!savedField) return false;

  await transaction
    .insert(weatherRows)
    .values(rows.map((nodeValues, rowIndex) => ({ fieldId: savedField.id, rowIndex, nodeValues })))
    .onConflictDoUpdate({
      target: [weatherRows.fieldId, weatherRows.rowIndex],
      set: { nodeValues: sql`excluded.node_values` },
    });
  return true;
}

export function createPostgresWeatherRepository(database: Database): WeatherRepository {
  return {
    saveFields: (fields) =>
      database.transaction(async (transaction) => {
        await transaction.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK_KEY})`);
        let savedCount = 0;
        for await (const field of fields) {
          if (await saveField(transaction, field)) savedCount += 1;
        }
        return savedCount;
      }),

    listFields: (variables, startT, endT) =>
      database
        .select()
        .from(weatherFields)
        .where(
          and(
            between(weatherFields.validT, startT, endT),
            inArray(weatherFields.variable, variables),
          ),
        ),

    async readValues(nodes) {
      // PostgreSQL's arrays start at index 1.
      const { rows } = await database.execute<{ value: number | null }>(sql`
        select node_values[node.column_index + 1] as value
        from unnest(
          ${sql.param(nodes.map(({ field }) => field.id))}::bigint[],
          ${sql.param(nodes.map(({ rowIndex }) => rowIndex))}::integer[],
          ${sql.param(nodes.map(({ columnIndex }) => columnIndex))}::integer[]
        ) with ordinality as node(field_id, row_index, column_index, ordinal)
        left join ${weatherRows} using (field_id, row_index)
        order by node.ordinal
      `);
      return rows.map(({ value }) => value);
    },

    async deleteFieldsBefore(validT) {
      const { rowCount } = await database
        .delete(weatherFields)
        .where(lt(weatherFields.validT, validT));
      return rowCount ?? 0;
    },
  };
}
