import { NMEA_VALUE_TIMEOUT_MS } from '../../../nmea';
import type { TrackColumns } from './columns';
import { getCell } from './rowReader';
import { convertNumericTime } from './timeParser';

const FILE_TIME = /^\d{18}$/;

export function isExpeditionLog({ boat, time, stwKn }: TrackColumns): boolean {
  const hasExpeditionLabels =
    boat?.alias === 'boat' && time.alias === 'utc' && stwKn?.alias === 'bsp';
  return hasExpeditionLabels || boat?.label === '!Boat';
}

/** In a row with a cell for each column, the latitude or the longitude fails this test. */
function hasChannelPairs(cells: string[]): boolean {
  for (let index = 2; index < cells.length - 1; index += 2) {
    const isPadding = cells[index] === '' && cells[index + 1] === '';
    if (!isPadding && !Number.isInteger(parseFloat(cells[index]))) return false;
  }
  return true;
}

/**
 * Returns a function that converts a row of Expedition's log to one cell for each column, or to
 * null if the row is not about the sailor's boat. Version 12 numbers its columns in a second header
 * line. Its rows are a boat, a time, and then a number and a value for each updated channel.
 */
export function createExpeditionRowConverter(
  columns: TrackColumns,
): (cells: string[]) => string[] | null {
  /** These describe one instant, so a later row does not inherit them. */
  const instantIndices = [columns.lat.index, columns.lon.index, columns.timeToGun?.index];
  const usedIndices = Object.values(columns).flatMap((column) => column?.index ?? []);
  const latestValues = new Map<number, { t: number; text: string }>();
  let columnIndices: Map<number, number> | null = null;

  function expandPairs(pairs: string[]): string[] {
    const cells = pairs.slice(0, 2);
    const t = convertNumericTime(Number(pairs[1]));
    latestValues.forEach((value, columnIndex) => {
      if (Math.abs(t - value.t) <= NMEA_VALUE_TIMEOUT_MS) cells[columnIndex] = value.text;
    });
    for (let index = 2; index < pairs.length - 1; index += 2) {
      const columnIndex = columnIndices?.get(parseFloat(pairs[index]));
      if (columnIndex === undefined) continue;
      const text = pairs[index + 1];
      cells[columnIndex] = text;
      if (!instantIndices.includes(columnIndex)) latestValues.set(columnIndex, { t, text });
    }
    return cells;
  }

  return (cells) => {
    if (cells[0].trim().toLowerCase() === '!boat' && parseFloat(cells[1]) === 0) {
      columnIndices = new Map(usedIndices.map((index) => [parseFloat(cells[index]), index]));
      // The line of numbers can be shorter than the line of labels.
      columnIndices.delete(NaN);
      return null;
    }
    // An export of version 12 omits the boat's cell.
    if (columns.boat?.index === 0 && FILE_TIME.test(cells[0])) return ['0', ...cells];
    // The other numbers are competitors and AIS targets.
    if (Number(getCell(cells, columns.boat)) > 0) return null;
    return columnIndices && hasChannelPairs(cells) ? expandPairs(cells) : cells;
  };
}
