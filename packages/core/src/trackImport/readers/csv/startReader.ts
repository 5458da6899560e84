import { addGun, addStartLine, type FileContent } from '../../fileContent';
import { parseCellNumber } from './cellValues';
import type { TrackColumns } from './columns';
import { getCell } from './rowReader';

const LINE_FIELDS = ['pinLat', 'pinLon', 'boatEndLat', 'boatEndLon'] as const;
/** The countdown reaches zero if it is this close to it, at its current rate. */
const MAX_GUN_OFFSET_MS = 3000;

/** Returns a function that reads the start line and the countdown from each row that has them. */
export function createStartReader(
  content: FileContent,
): (t: number, cells: string[], columns: TrackColumns) => void {
  let lineCells = LINE_FIELDS.map(() => '');
  let previousCountdown = { t: NaN, value: NaN };

  function readLine(t: number, cells: string[], columns: TrackColumns): void {
    const previousText = lineCells.join();
    lineCells = LINE_FIELDS.map(
      (field, index) => getCell(cells, columns[field]) || lineCells[index],
    );
    // A row that is out of order must not hide when the line was first set.
    const isRepeated =
      lineCells.join() === previousText && t >= (content.startLines.at(-1)?.t ?? t);
    if (isRepeated || lineCells.includes('')) return;
    const [pinLat, pinLon, lat, lon] = lineCells.map(parseCellNumber);
    addStartLine(content, t, { pin: { lat: pinLat, lon: pinLon }, boatEnd: { lat, lon } });
  }

  /** The countdown's unit differs between programs, so only its rate is used. */
  function readCountdown(t: number, value: number): void {
    if (Number.isNaN(value) || value === previousCountdown.value) return;
    const decrease = previousCountdown.value - value;
    const remainingMs = Math.round((value * (t - previousCountdown.t)) / decrease);
    previousCountdown = { t, value };
    // A timer that is cancelled jumps to 0, so only its last seconds show a gun.
    if (decrease < 0 || !(remainingMs > 0 && remainingMs <= MAX_GUN_OFFSET_MS)) return;
    const previousGunT = content.races.at(-1)?.gunT ?? -Infinity;
    if (t - previousGunT > MAX_GUN_OFFSET_MS) addGun(content, t + remainingMs, null);
  }

  return (t, cells, columns) => {
    if (columns.pinLat) readLine(t, cells, columns);
    if (columns.timeToGun) readCountdown(t, parseCellNumber(getCell(cells, columns.timeToGun)));
  };
}
