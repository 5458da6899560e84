import type { Grid, GridNode } from './grid';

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

export interface FieldNode extends GridNode {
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
