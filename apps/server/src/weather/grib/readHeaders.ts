import { text } from 'node:stream/consumers';

import { z } from 'zod';

import type { Grid } from '../grid';
import type { WeatherField, WeatherVariable } from '../weatherRepository';
import { createGridScan, gridHeaderSchema, type GridScan } from './gridScan';
import { runEccodes } from './runEccodes';

// GRIB2 code table 4.5.
const SURFACE = 1;
const MEAN_SEA_LEVEL = 101;
const HEIGHT_ABOVE_GROUND = 103;
const DEPTH_BELOW_SEA = 160;

/** GRIB2 code table 4.0: one forecast at one time, as opposed to an ensemble or a mean. */
const POINT_IN_TIME_TEMPLATE = 0;

/** By discipline, category and number in GRIB2 code table 4.2. Short names differ by model. */
const VARIABLES: Partial<Record<string, WeatherVariable>> = {
  '0.2.2': 'windEast',
  '0.2.3': 'windNorth',
  '10.0.3': 'waveHeight',
  '10.1.2': 'currentEast',
  '10.1.3': 'currentNorth',
};

/** The keys are those of ecCodes. */
const headerSchema = z.object({
  count: z.number(),
  discipline: z.number(),
  parameterCategory: z.number(),
  parameterNumber: z.number(),
  productDefinitionTemplateNumber: z.number(),
  typeOfFirstFixedSurface: z.number(),
  level: z.number(),
  centreDescription: z.coerce.string(),
  dataDate: z.number(),
  dataTime: z.number(),
  validityDate: z.number(),
  validityTime: z.number(),
  ...gridHeaderSchema.shape,
});

type Header = z.infer<typeof headerSchema>;
/** A key that a message lacks has the value `not_found`. */
type RawHeader = Record<keyof Header, number | string>;

export interface GribMessage {
  /** The message's position in its file, from 1. */
  messageNumber: number;
  field: WeatherField;
  scan: GridScan;
}

function isAtSeaSurface({ typeOfFirstFixedSurface: type, level }: RawHeader): boolean {
  return (
    type === SURFACE ||
    type === MEAN_SEA_LEVEL ||
    (type === HEIGHT_ABOVE_GROUND && level === 10) ||
    (type === DEPTH_BELOW_SEA && Number(level) <= 1)
  );
}

function findVariable(header: RawHeader): WeatherVariable | undefined {
  const isPointInTime = header.productDefinitionTemplateNumber === POINT_IN_TIME_TEMPLATE;
  if (!isPointInTime || !isAtSeaSurface(header)) return undefined;
  return VARIABLES[`${header.discipline}.${header.parameterCategory}.${header.parameterNumber}`];
}

function parseHeader(rawHeader: RawHeader): Header {
  const result = headerSchema.safeParse(rawHeader);
  if (result.success) return result.data;
  const key = result.error.issues[0].path[0] as keyof Header;
  throw new Error(`message ${rawHeader.count} has the unsupported ${key} ${rawHeader[key]}`);
}

/** Converts a UTC date as YYYYMMDD and a time as HHMM to epoch milliseconds. */
function convertToEpochMs(date: number, time: number): number {
  const monthIndex = (Math.floor(date / 100) % 100) - 1;
  return Date.UTC(
    Math.floor(date / 10_000),
    monthIndex,
    date % 100,
    Math.floor(time / 100),
    time % 100,
  );
}

function createField(header: Header, variable: WeatherVariable, grid: Grid): WeatherField {
  const { centreDescription, typeOfFirstFixedSurface } = header;
  return {
    variable,
    // The generating process cannot name a model: GFS has one for hour 0 and one for the rest.
    model: [centreDescription, typeOfFirstFixedSurface, grid.latStepDeg.toFixed(3)].join('/'),
    grid,
    validT: convertToEpochMs(header.validityDate, header.validityTime),
    runT: convertToEpochMs(header.dataDate, header.dataTime),
    source: centreDescription,
  };
}

/** Lists the messages that hold surface wind, wave height or surface current. Decodes no values. */
export async function readHeaders(filePath: string): Promise<GribMessage[]> {
  // The suffix selects a code table's number over its abbreviation.
  const keys = Object.keys(headerSchema.shape).map((key) =>
    key === 'typeOfFirstFixedSurface' ? `${key}:i` : key,
  );
  const output = await text(
    runEccodes('grib_ls', ['-j', '-F', '%.6f', '-p', keys.join(',')], filePath),
  );
  // Without a message, grib_ls succeeds and prints incomplete JSON.
  if (!output.includes('"messages"')) throw new Error('the file holds no GRIB message');
  const { messages } = JSON.parse(output) as { messages: RawHeader[] };

  return messages.flatMap((rawHeader) => {
    const variable = findVariable(rawHeader);
    if (!variable) return [];
    const header = parseHeader(rawHeader);
    const scan = createGridScan(header);
    return { messageNumber: header.count, field: createField(header, variable, scan.grid), scan };
  });
}
