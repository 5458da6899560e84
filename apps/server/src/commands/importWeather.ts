import path from 'node:path';
import { parseArgs } from 'node:util';

import { importGribFile } from '../weather/grib/importGribFile';
import type { WeatherField } from '../weather/weatherRepository';
import { parseBoundingBox } from './parseOptions';
import { reportFailure, runWithRepositories } from './runCommand';

const USAGE = 'expected --bbox=WEST,SOUTH,EAST,NORTH [--source=NAME] FILE...';
/** A marine record names up to two sources within its limit of 500 characters. */
const MAX_SOURCE_LENGTH = 200;

function printProgress(field: WeatherField, fieldNumber: number, fieldCount: number): void {
  const validTime = new Date(field.validT).toISOString();
  const size = `${field.grid.columnCount}x${field.grid.rowCount}`;
  console.log(`  [${fieldNumber}/${fieldCount}] ${field.variable} ${validTime} ${size}`);
}

async function main(): Promise<void> {
  const { values, positionals: fileNames } = parseArgs({
    options: { bbox: { type: 'string' }, source: { type: 'string' } },
    allowPositionals: true,
  });
  const { bbox, source } = values;
  if (bbox === undefined || fileNames.length === 0) throw new Error(USAGE);
  if (source !== undefined && (source === '' || source.length > MAX_SOURCE_LENGTH)) {
    throw new Error(`--source must have 1 to ${MAX_SOURCE_LENGTH} characters`);
  }
  const options = { box: parseBoundingBox(bbox), source, onProgress: printProgress };

  await runWithRepositories(async ({ weather }) => {
    for (const fileName of fileNames) {
      console.log(fileName);
      // npm runs a script in its package's directory, and passes the caller's as INIT_CWD.
      const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
      try {
        const { savedCount, outdatedCount } = await importGribFile(weather, filePath, options);
        console.log(`  Fields stored: ${savedCount}. Skipped as outdated: ${outdatedCount}.`);
      } catch (error) {
        reportFailure(`Nothing imported from ${fileName}`, error);
      }
    }
  });
}

main().catch((error: unknown) => reportFailure('weather:import', error));
