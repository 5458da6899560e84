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
import { createExpeditionRowConverter, isExpeditionLog } from './expedition';
import type { CsvHeader } from './header';
import { resolveAmbiguities } from './resolveAmbiguities';
import { createRowReader, getCell, type RowReader } from './rowReader';
import { createRowSplitter } from './rowSplitter';
import { createStartReader } from './startReader';

export { findCsvHeader } from './header';

/** How to read the rows under one header. */
interface Table extends RowReader {
  labels: string[];
  columns: TrackColumns;
  /** Null unless Expedition wrote the file. */
  convertRow: ReturnType<typeof createExpeditionRowConverter> | null;
}

const DIGIT = /\d/;

/** Reads the tables of Vakaros, Sailmon, Expedition, spreadsheets and the app's own export. */
export function createCsvReader(
  content: FileContent,
  answers: ImportAnswers,
  header: CsvHeader,
): Reader<string> {
  const listsByBoat = new Map<string, PointList>();
  /** Null above the header. */
  let table: Table | null = null;
  const readStart = createStartReader(content);

  function createTable(cells: string[]): Table {
    const labels = cells.map((cell) => cell.trim());
    const columns = requireTrackColumns(labels, answers);
    const convertRow = isExpeditionLog(columns) ? createExpeditionRowConverter(columns) : null;
    return { ...createRowReader(columns, answers), labels, columns, convertRow };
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
    if (cells[0] === header.labels[0] && findColumns(cells).lat) {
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

  function readRow(rowCells: string[]): void {
    if (!table) {
      if (rowCells.join() === header.labels.join()) table = createTable(rowCells);
      return;
    }
    if (rowCells.length <= 1 && !rowCells[0]) return;
    const { columns, convertRow } = table;
    const cells = convertRow ? convertRow(rowCells) : rowCells;
    if (!cells) return;

    const point = table.readPoint(cells);
    if (Number.isNaN(point.t)) {
      if (!readOtherRow(rowCells, table)) content.skippedCounts.noTime += 1;
      return;
    }
    readStart(point.t, cells, columns);
    // Expedition writes instruments' values between its fixes.
    if (convertRow && getCell(cells, columns.lat) === '' && content.pointCount > 0) return;
    const boatName = getCell(cells, columns.boat).trim();
    const list = getList(convertRow && Number(boatName) === 0 ? '' : boatName);
    addPoint(content, list, point, table.readRelativeWind(cells));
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
