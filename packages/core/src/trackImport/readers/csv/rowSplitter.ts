import Papa from 'papaparse';

import type { FileContent, Reader } from '../../fileContent';
import { splitCells } from './header';

const MAX_LINE_LENGTH = 2_000_000;

/** Passes the cells of each whole row to `onRow`. */
export function createRowSplitter(
  content: FileContent,
  delimiter: string,
  onRow: (cells: string[]) => void,
): Reader<string> {
  let pendingText = '';
  let previousCellCount = 0;

  function splitRows(lines: string): string[][] {
    const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
    // An unbalanced quote would merge all later rows into one cell.
    return errors.length > 0 ? lines.split('\n').map((line) => splitCells(line, delimiter)) : data;
  }

  return {
    write(chunk) {
      const text = pendingText + chunk.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
      const endIndex = text.lastIndexOf('\n');
      pendingText = text.slice(endIndex + 1);
      if (pendingText.length > MAX_LINE_LENGTH) {
        pendingText = '';
        content.damage = 'corrupt';
      }
      if (endIndex < 0) return;
      const rows = splitRows(text.slice(0, endIndex));
      for (const cells of rows) onRow(cells);
      previousCellCount = rows.at(-1)?.length ?? previousCellCount;
    },

    end() {
      if (pendingText.trim() === '') return;
      const cells = splitCells(pendingText, delimiter);
      if (cells.length >= previousCellCount) onRow(cells);
      else content.damage ??= 'cutOff';
    },
  };
}
