import { addGun, addStartLine, type FileContent } from '../../fileContent';
import { parseCellNumber } from './cellValues';
import type { TrackColumns } from './columns';

const LINE_FIELDS = ['pinLat', 'pinLon', 'boatEndLat', 'boatEndLon'] as const;
/** The countdown reaches zero if it is this close to it, at its current rate. */
const MAX_GUN_OFFSET_MS = 3000;

export function isExpeditionLog({ boat, time }: TrackColumns): boolean {
  return boat?.alias === 'boat' && time.alias === 'utc';
}

/** Converts an Expedition 12 row of channel numbers and values to one cell for each column. */
export function expandChannelPairs(pairs: string[], columnIndices: Map<string, number>): string[] {
  const cells: string[] = [];
  for (let index = 0; index + 1 < pairs.length; index += 2) {
    const columnIndex = columnIndices.get(pairs[index]);
    if (columnIndex !== undefined) cells[columnIndex] = pairs[index + 1];
  }
  return cells;
}

/** Returns a function that reads the start line and the countdown, which every row repeats. */
export function createStartReader(
  content: FileContent,
  columns: TrackColumns,
): (t: number, cells: string[]) => void {
  const lineIndices = LINE_FIELDS.map((field) => columns[field]?.index ?? -1);
  const countdownIndex = columns.timeToGun?.index ?? -1;
  let previousLineText = '';
  let previousCountdown = { t: NaN, value: NaN };

  function readLine(t: number, cells: string[]): void {
    const lineCells = lineIndices.map((index) => cells[index] ?? '');
    const lineText = lineCells.join();
    // A row that is out of order must not hide when the line was first set.
    const isRepeated = lineText === previousLineText && t >= (content.startLines.at(-1)?.t ?? t);
    if (isRepeated || lineCells.includes('')) return;
    previousLineText = lineText;
    const [pinLat, pinLon, lat, lon] = lineCells.map(parseCellNumber);
    addStartLine(content, t, { pin: { lat: pinLat, lon: pinLon }, boatEnd: { lat, lon } });
  }

  /** The countdown's unit differs between versions, so only its rate is used. */
  function readCountdown(t: number, value: number): void {
    const decrease = previousCountdown.value - value;
    const intervalMs = t - previousCountdown.t;
    const gunT = Math.round(t + (value * intervalMs) / decrease);
    const isRunning = previousCountdown.value > 0 && decrease > 0 && intervalMs > 0;
    const isNew = gunT - (content.races.at(-1)?.gunT ?? -Infinity) > 2 * MAX_GUN_OFFSET_MS;
    if (isRunning && isNew && gunT - previousCountdown.t <= MAX_GUN_OFFSET_MS) {
      addGun(content, gunT, null);
    }
    previousCountdown = { t, value };
  }

  return (t, cells) => {
    readLine(t, cells);
    if (cells[countdownIndex]) readCountdown(t, parseCellNumber(cells[countdownIndex]));
  };
}
