/**
 * One field of a list of rows, as scaled integers. Each entry is the difference from the previous
 * non-null entry, which is small for a value that changes slowly.
 */
export type DeltaColumn = (number | null)[];

/** `scale` is the number of integer steps per unit of `field`. */
export function encodeColumn<Field extends string>(
  rows: Record<Field, number | null>[],
  field: Field,
  scale: number,
): DeltaColumn {
  let previousScaledValue = 0;
  return rows.map((row) => {
    const value = row[field];
    // A NaN would make every later difference NaN.
    if (value === null || Number.isNaN(value)) return null;
    const delta = Math.round(value * scale) - previousScaledValue;
    previousScaledValue += delta;
    return delta;
  });
}

/** Assigns each non-null entry of `column` to `field` of the row at its index. */
export function decodeColumn<Field extends string>(
  rows: Record<Field, number | null>[],
  field: Field,
  scale: number,
  column: DeltaColumn = [],
): void {
  let scaledValue = 0;
  for (let index = 0; index < column.length; index += 1) {
    const delta = column[index];
    if (delta === null) continue;
    scaledValue += delta;
    rows[index][field] = scaledValue / scale;
  }
}

/** Returns the scaled integers of `column`, for a loop that is too slow with an object for each row. */
export function decodeScaledValues(column: DeltaColumn): (number | null)[] {
  let scaledValue = 0;
  return column.map((delta) => (delta === null ? null : (scaledValue += delta)));
}
