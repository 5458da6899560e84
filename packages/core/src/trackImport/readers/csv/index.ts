import {
  addPoint,
  createPointList,
  readExportedDetails,
  type FileContent,
  type PointList,
  type Reader,
} from '../../fileContent';
import type { ImportAnswers } from '../../types';
import { appendUnit, findColumns, requireTrackColumns, type TrackColumns } from './columns';
import { createStartReader, expandChannelPairs, isExpeditionLog } from './expedition';
import type { CsvHeader } from './header';
import { resolveAmbiguities } from './resolveAmbiguities';
import { createRowReader, getCell, type RowReader } from './rowReader';
import { createRowSplitter } from './rowSplitter';

export { findCsvHeader } from './header';

/** How to read the rows under one header. */
interface Table extends RowReader {
  labels: string[];
  columns: TrackColumns;
  /** Null unless Expedition wrote the file. */
  readStart: ReturnType<typeof createStartReader> | null;
}

const DIGIT = /\d/;
/** Expedition logs the boats that it tracks under the numbers after 0. */
const TRACKED_BOAT_NUMBER = /^\s*[1-9]\d?\s*$/;
const FILE_TIME = /^\d{18}$/;

/** Reads the tables of Vakaros, Expedition, spreadsheets and the app's own export. */
export function createCsvReader(
  content: FileContent,
  answers: ImportAnswers,
  header: CsvHeader,
): Reader<string> {
  const listsByBoat = new Map<string, PointList>();
  /** Null above the header. */
  let table: Table | null = null;
  /** Expedition 12 numbers its columns, and after `!log=v3` writes pairs of number and value. */
  let columnIndices = new Map<string, number>();
  let hasChannelPairs = false;

  function createTable(cells: string[]): Table {
    const labels = cells.map((cell) => cell.trim());
    const columns = requireTrackColumns(labels, answers);
    const readStart = isExpeditionLog(columns) ? createStartReader(content, columns) : null;
    return { ...createRowReader(columns, answers), labels, columns, readStart };
  }

  function getList(boatName: string): PointList {
    let list = listsByBoat.get(boatName);
    if (!list) {
      list = createPointList(listsByBoat.size, boatName || null);
      listsByBoat.set(boatName, list);
    }
    return list;
  }

  /** Reads a row without a time. Returns false if it is a damaged row of data. */
  function readOtherRow(cells: string[], { labels }: Table): boolean {
    if (cells[0] === '!boat' && DIGIT.test(cells[1])) {
      columnIndices = new Map(cells.map((channelNumber, index) => [channelNumber, index]));
    } else if (cells[0].startsWith('!log=')) {
      hasChannelPairs = cells[0].trim() === '!log=v3';
    } else if (cells[0] === header.labels[0] && findColumns(cells).lat) {
      // A logger that restarts writes its header again, possibly with other columns.
      table = createTable(cells);
    } else if (cells.some((cell) => DIGIT.test(cell))) {
      return /^\s*[!#]/.test(cells[0]);
    } else if (content.pointCount === 0) {
      const labelsWithUnits = labels.map((label, index) => appendUnit(label, cells[index] ?? ''));
      if (labelsWithUnits.join() !== labels.join()) table = createTable(labelsWithUnits);
    }
    return true;
  }

  /** Returns one cell for each label. Expedition 12 writes pairs, or omits the boat's cell. */
  function alignCells(cells: string[], { boat }: TrackColumns): string[] {
    if (boat?.label === '!Boat' && FILE_TIME.test(cells[0])) return ['0', ...cells];
    return hasChannelPairs ? expandChannelPairs(cells, columnIndices) : cells;
  }

  function readRow(rowCells: string[]): void {
    if (!table) {
      if (rowCells.join() === header.labels.join()) table = createTable(rowCells);
      return;
    }
    if (rowCells.length <= 1 && !rowCells[0]) return;
    const { columns, readStart } = table;
    const boatName = getCell(rowCells, columns.boat);
    if (readStart && boatName !== '0' && TRACKED_BOAT_NUMBER.test(boatName)) return;

    const cells = alignCells(rowCells, columns);
    const point = table.readPoint(cells);
    if (Number.isNaN(point.t)) {
      if (!readOtherRow(rowCells, table)) content.skippedCounts.noTime += 1;
      return;
    }
    const list = getList(readStart && Number(boatName) >= 0 ? '' : boatName.trim());
    addPoint(content, list, point, table.readRelativeWind(cells));
    readStart?.(point.t, cells);
    const detailsJson = getCell(cells, columns.session);
    if (detailsJson) readExportedDetails(content, detailsJson);
  }

  const splitter = createRowSplitter(content, header.delimiter, readRow);
  return {
    write: splitter.write,
    end() {
      splitter.end();
      if (table) resolveAmbiguities(content, table.columns, answers);
    },
  };
}
