import type { Position } from '@luffline/core';

import { findNearestNode } from '../grid';
import type { FieldWithValues, WeatherField } from '../weatherRepository';
import type { GribMessage } from './readHeaders';
import { runEccodes } from './runEccodes';

/** `grib_get_data` prints this before each message's lines of latitude, longitude and value. */
const HEADING_PREFIX = 'Latitude';

/** Yields batches, because awaiting each of a global field's million lines is several times slower. */
async function* splitLines(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop() ?? '';
    yield lines;
  }
}

function createEmptyField(field: WeatherField): FieldWithValues {
  const { rowCount, columnCount } = field.grid;
  return { field, rows: Array.from({ length: rowCount }, () => Array(columnCount).fill(null)) };
}

/** Ignores the line's own coordinates, which ecCodes derives from the stated corners. */
function storeLine({ field, rows }: FieldWithValues, position: Position, line: string): void {
  const node = findNearestNode(field.grid, position);
  if (!node) return;
  const value = Number(line.slice(line.lastIndexOf(' ')));
  if (Number.isFinite(value)) rows[node.rowIndex][node.columnIndex] = value;
}

/**
 * Decodes `messages`, which must be in file order, holding one field in memory at a time. Only the
 * points inside each field's grid are kept, so that grid may be a crop of the message's.
 */
export async function* readValues(
  filePath: string,
  messages: GribMessage[],
): AsyncGenerator<FieldWithValues> {
  const condition = `count=${messages.map(({ messageNumber }) => messageNumber).join('/')}`;
  // With -m, a node without a value also has a line, so a line's index identifies its node.
  const options = ['-w', condition, '-m', 'NaN', '-F', '%.4f'];
  let currentField: FieldWithValues | null = null;
  let fieldCount = 0;
  let valueIndex = 0;

  for await (const lines of splitLines(runEccodes('grib_get_data', options, filePath))) {
    for (const line of lines) {
      if (line.startsWith(HEADING_PREFIX)) {
        if (currentField) yield currentField;
        currentField = createEmptyField(messages[fieldCount].field);
        fieldCount += 1;
        valueIndex = 0;
      } else if (currentField) {
        storeLine(currentField, messages[fieldCount - 1].scan.getPosition(valueIndex), line);
        valueIndex += 1;
      }
    }
  }
  if (!currentField || fieldCount !== messages.length) {
    throw new Error(`grib_get_data printed ${fieldCount} fields, expected ${messages.length}`);
  }
  yield currentField;
}
