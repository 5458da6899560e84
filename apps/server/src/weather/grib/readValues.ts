import { findNearestNode, isNearRows } from '../grid';
import type { FieldWithValues, WeatherField } from '../weatherRepository';
import type { GribMessage } from './readHeaders';
import { runEccodes } from './runEccodes';

/** `grib_get_data` prints this before each message's lines of latitude, longitude and value. */
const HEADING_PREFIX = 'Latitude';
/** ecCodes leaves out the points that a bitmap masks, and prints this for other missing ones. */
const MISSING_VALUE = 9999;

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

function storeLine({ field, rows }: FieldWithValues, line: string): void {
  // Splitting is most of a line's cost, and a crop of a global field needs few of its lines.
  if (!isNearRows(field.grid, parseFloat(line))) return;
  const [lat, lon, value] = line.split(' ').map(Number);
  const node = findNearestNode(field.grid, { lat, lon });
  if (node && Number.isFinite(value) && value !== MISSING_VALUE) {
    rows[node.rowIndex][node.columnIndex] = value;
  }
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
  const options = ['-w', condition, '-L', '%.5f %.5f', '-F', '%.4f'];
  let currentField: FieldWithValues | null = null;
  let fieldCount = 0;

  for await (const lines of splitLines(runEccodes('grib_get_data', options, filePath))) {
    for (const line of lines) {
      if (line.startsWith(HEADING_PREFIX)) {
        if (currentField) yield currentField;
        currentField = createEmptyField(messages[fieldCount].field);
        fieldCount += 1;
      } else if (currentField) {
        storeLine(currentField, line);
      }
    }
  }
  if (!currentField || fieldCount !== messages.length) {
    throw new Error(`grib_get_data printed ${fieldCount} fields, expected ${messages.length}`);
  }
  yield currentField;
}
