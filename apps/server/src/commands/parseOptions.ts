import { latSchema, lonSchema } from '@luffline/protocol';
import { z } from 'zod';

import type { BoundingBox } from '../weather/grid';

const edgesSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .refine(([, south, , north]) => south <= north);

/** Parses `WEST,SOUTH,EAST,NORTH` in degrees, which is GeoJSON's order. */
export function parseBoundingBox(text: string): BoundingBox {
  const numbers = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const { data: edges } = edgesSchema.safeParse(numbers);
  if (!edges) {
    throw new Error(
      `--bbox must be WEST,SOUTH,EAST,NORTH with longitudes in [-180, 180] and latitudes ascending in [-90, 90], received ${text}`,
    );
  }
  const [west, south, east, north] = edges;
  return { west, south, east, north };
}

/** Parses the value of the command-line option `--${optionName}`. */
export function parseDayCount(optionName: string, value = ''): number {
  if (!/^\d{1,5}$/.test(value)) {
    throw new Error(`expected --${optionName}=DAYS, a whole number from 0 to 99999`);
  }
  return Number(value);
}
