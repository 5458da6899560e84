import { createDeclinationLookup } from '../../../attitude/compass';
import { KN_PER_SPEED_UNIT, normalizeDeg, RADIANS_PER_DEG } from '../../../geometry';
import type { RelativeWind } from '../../../nmea/trueWind';
import { createTrackPoint, TRACK_CHANNEL_NAMES, TRACK_CHANNELS } from '../../../track/channels';
import type { TrackPoint } from '../../../track/types';
import type { ImportAnswers } from '../../types';
import { parseCellNumber, parseCoordinateDeg } from './cellValues';
import type { CsvColumn, TrackColumns } from './columns';
import { createTimeParser } from './timeParser';

const PORT_SIDE = /^\s*(?:[pl-]|0(?:[.,]0*)?\s*$)/i;

export interface RowReader {
  readPoint(cells: string[]): TrackPoint;
  readRelativeWind(cells: string[]): RelativeWind | null;
}

export function getCell(cells: string[], column: CsvColumn | undefined): string {
  return (column && cells[column.index]) ?? '';
}

function readValue(cells: string[], column: CsvColumn | undefined, factor: number): number | null {
  const text = getCell(cells, column);
  const value = text === '' ? NaN : parseCellNumber(text);
  return Number.isNaN(value) ? null : value * factor;
}

function getAngleFactor(column: CsvColumn | undefined): number {
  return column?.isRadians ? 1 / RADIANS_PER_DEG : 1;
}

/** Converts the cells of a row to the app's units. */
export function createRowReader(columns: TrackColumns, answers: ImportAnswers): RowReader {
  const parseTime = createTimeParser(answers);
  const getDeclinationDeg = createDeclinationLookup();

  function getSpeedFactor(column: CsvColumn | undefined): number {
    // The positions determine the unit of the speed over ground, after the last row.
    const answeredUnit = column === columns.sogKn ? null : answers.speedUnit;
    return KN_PER_SPEED_UNIT[column?.speedUnit ?? answeredUnit ?? 'kn'];
  }

  const channelColumns = TRACK_CHANNEL_NAMES.flatMap((channel) => {
    const column = columns[channel];
    if (!column) return [];
    const { unit } = TRACK_CHANNELS[channel];
    const factor = unit === 'kn' ? getSpeedFactor(column) : getAngleFactor(column);
    return { channel, column, factor, isDirection: unit === 'direction' };
  });

  /** Some programs write directions from -180° to 180°, and phones write -1 for an unknown one. */
  function convertDirectionDeg(value: number, column: CsvColumn, point: TrackPoint): number | null {
    if (value === -1 || value < -180 || value > 360) return null;
    if (column.isMagnetic) return normalizeDeg(value + getDeclinationDeg(point));
    return value < 0 ? value + 360 : value;
  }

  function readWind(cells: string[], isApparent: boolean): RelativeWind | null {
    const angleColumn = isApparent ? columns.awaDeg : columns.twaDeg;
    const speedColumn = isApparent ? columns.awsKn : columns.twsKn;
    const angleDeg = angleColumn
      ? readValue(cells, angleColumn, getAngleFactor(angleColumn))
      : null;
    if (angleDeg === null) return null;
    const isUnsigned = angleDeg > 0 && angleDeg < 180;
    const isPort = isUnsigned && PORT_SIDE.test(getCell(cells, columns.windSide));
    const speedKn = readValue(cells, speedColumn, getSpeedFactor(speedColumn));
    return { angleDeg: isPort ? -angleDeg : angleDeg, speedKn, isApparent };
  }

  return {
    readPoint(cells) {
      const point = createTrackPoint(
        parseTime(
          getCell(cells, columns.time) + columns.time.utcOffset,
          getCell(cells, columns.date),
        ),
        parseCoordinateDeg(getCell(cells, columns.lat) + getCell(cells, columns.latHemisphere)),
        parseCoordinateDeg(getCell(cells, columns.lon) + getCell(cells, columns.lonHemisphere)),
      );
      if (Number.isNaN(point.t + point.lat + point.lon)) return point;
      for (const { channel, column, factor, isDirection } of channelColumns) {
        const value = readValue(cells, column, factor);
        if (value === null) continue;
        point[channel] = isDirection ? convertDirectionDeg(value, column, point) : value;
      }
      point.segmentIndex = readValue(cells, columns.segmentIndex, 1) ?? 0;
      return point;
    },
    readRelativeWind: (cells) => readWind(cells, false) ?? readWind(cells, true),
  };
}
