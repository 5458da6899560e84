import Papa from 'papaparse';

import { TRACK_CHANNEL_NAMES } from '../track/channels';
import {
  roundChannelValue,
  serializeDetails,
  serializePoints,
  type ExportedSession,
} from './exportedSession';

const LABELS = ['time', 'lat', 'lon', ...TRACK_CHANNEL_NAMES, 'segmentIndex', 'lufflineSession'];

/**
 * Yields a table with one row for each point, in chunks. The sailor's text is only in the last cell
 * of the first row, within a JSON object, so no spreadsheet reads it as a formula.
 */
export function* serializeCsvInChunks(session: ExportedSession): Generator<string> {
  yield `${LABELS.join()}\r\n`;
  let detailsCell = Papa.unparse([[serializeDetails(session)]]);
  yield* serializePoints(session, (point) => {
    const values = TRACK_CHANNEL_NAMES.map((channel) => {
      const value = point[channel];
      return value === null ? '' : roundChannelValue(value, channel);
    });
    const position = `${point.lat.toFixed(7)},${point.lon.toFixed(7)}`;
    const time = new Date(point.t).toISOString();
    const row = `${time},${position},${values.join()},${point.segmentIndex},${detailsCell}\r\n`;
    detailsCell = '';
    return row;
  });
}
