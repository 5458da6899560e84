import type { Position } from '@luffline/core';

import { listWeightedNodes } from './grid';
import type { StoredField, WeatherField, WeatherRepository } from './weatherRepository';

/** A field's value at one position. */
export interface FieldSample extends WeatherField {
  value: number;
}

/**
 * Interpolates each field bilinearly at `position`, over the surrounding nodes that have a value.
 * A field that has none there is left out.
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

  const sums = new Map<StoredField, { valueSum: number; weightSum: number }>();
  nodes.forEach(({ field, weight }, index) => {
    const value = values[index];
    if (value === null) return;
    const { valueSum = 0, weightSum = 0 } = sums.get(field) ?? {};
    sums.set(field, { valueSum: valueSum + value * weight, weightSum: weightSum + weight });
  });
  return [...sums].map(([field, sum]) => ({ ...field, value: sum.valueSum / sum.weightSum }));
}
