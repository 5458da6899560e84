import type { Unit } from '@luffline/protocol';

import { MONOSPACE_CHARACTER_WIDTH, spacing, typography } from '@/theme';

export interface TableColumn {
  label: string;
  unit?: Unit | null;
}

export interface TableRow {
  key: string | number;
  label: string;
  /** A second line below the label. */
  detail?: string;
  /** One formatted value for each column, without its unit. */
  values: string[];
  onPress?(): void;
  isSelected?: boolean;
}

// Widths in points at the default text size.
const VALUE_CHARACTER_WIDTH = typography.number.fontSize * MONOSPACE_CHARACTER_WIDTH;
const TEXT_CHARACTER_WIDTH = 7.2;
/** Headings are bold. */
const HEADING_CHARACTER_WIDTH = 7.9;
const MIN_COLUMN_WIDTH = 32;
/** Labels that are all shorter than this need only their own width. */
const MIN_LABEL_WIDTH = 76;
const MAX_LABEL_CHARACTER_WIDTH = 9;

/** The width that the labels do not need is added to the value columns, up to this much each. */
const MAX_COLUMN_PADDING = 20;

/** Returns the width of each value column, or null if they do not fit in `tableWidth`. */
export function fitColumnWidths(
  columns: TableColumn[],
  rows: TableRow[],
  tableWidth: number,
  fontScale: number,
): number[] | null {
  const minWidths = columns.map(({ label }, columnIndex) => {
    const wordWidths = label.split(' ').map((word) => word.length * HEADING_CHARACTER_WIDTH);
    const valueWidths = rows.map((row) => row.values[columnIndex].length * VALUE_CHARACTER_WIDTH);
    return Math.ceil(fontScale * Math.max(MIN_COLUMN_WIDTH, ...wordWidths, ...valueWidths));
  });
  const columnsWidth = minWidths.reduce((sum, width) => sum + width + spacing.sm, 0);
  const labelWidth = tableWidth - 2 * spacing.md - columnsWidth;
  const maxLabelLength = Math.max(
    ...rows.flatMap(({ label, detail = '' }) => [label.length, detail.length]),
  );
  const minLabelWidth = Math.min(MIN_LABEL_WIDTH, maxLabelLength * MAX_LABEL_CHARACTER_WIDTH);
  if (labelWidth < minLabelWidth * fontScale) return null;
  const textWidths = rows.map(({ label }) => label.length * TEXT_CHARACTER_WIDTH);
  const unusedWidth = Math.max(
    0,
    labelWidth - fontScale * Math.max(MIN_LABEL_WIDTH, ...textWidths),
  );
  const padding = Math.min(MAX_COLUMN_PADDING, Math.floor(unusedWidth / (columns.length + 2)));
  return minWidths.map((width) => width + padding);
}
