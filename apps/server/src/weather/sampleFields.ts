import { WeightedMean, type Position } from '@luffline/core';

import { listWeightedNodes } from './grid';
import type { StoredField, WeatherField, WeatherRepository } from './weatherRepository';

/** A field's value at one position. */
export interface FieldSample extends WeatherField {
  value: number;
}

/**
 * Interpolates each field bilinearly at `position`, over the surrounding nodes that have a value.
 * A field that has none there is excluded.
 */
export async function sampleFields(
  repository: Pick<WeatherRepository, 'readValues'>,
  fields: StoredField[],
  position: Position,
): Promise<FieldSample[]> {
  const nodes = fields.flatMap((field) =>
    listWeightedNodes(field.grid, position).map((node) => ({ ...node, field })),
  );
  const values = await repository.readValues(nodes);

  const meansByField = new Map(fields.map((field) => [field, new WeightedMean()]));
  nodes.forEach(({ field, weight }, index) => meansByField.get(field)?.add(values[index], weight));
  return [...meansByField].flatMap(([field, { value }]) =>
    value === null ? [] : { ...field, value },
  );
}
