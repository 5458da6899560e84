import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createStylesHook, MONOSPACE_CHARACTER_WIDTH, spacing } from '@/theme';

import { Button } from '../Button';
import { MAX_FONT_SCALE, Text } from '../Text';
import { DataTableRow, type TableColumn, type TableRow } from './DataTableRow';

export type { TableColumn, TableRow };

interface DataTableProps {
  columns: TableColumn[];
  rows: TableRow[];
  footnote?: string;
}

const PAGE_ROW_COUNT = 30;

// Widths in points at the default text size.
const VALUE_CHARACTER_WIDTH = 14 * MONOSPACE_CHARACTER_WIDTH;
const TEXT_CHARACTER_WIDTH = 7.2;
const MIN_COLUMN_WIDTH = 32;
const MIN_LABEL_WIDTH = 80;

/** The width that the labels do not need goes to the value columns, up to this much each. */
const MAX_COLUMN_PADDING = 20;

/** Returns the width of each value column, or null if they do not fit in `tableWidth`. */
function fitColumnWidths(
  { columns, rows }: DataTableProps,
  tableWidth: number,
  fontScale: number,
): number[] | null {
  const minWidths = columns.map(({ label }, columnIndex) => {
    const wordWidths = label.split(' ').map((word) => word.length * TEXT_CHARACTER_WIDTH);
    const valueWidths = rows.map((row) => row.values[columnIndex].length * VALUE_CHARACTER_WIDTH);
    return Math.ceil(fontScale * Math.max(MIN_COLUMN_WIDTH, ...wordWidths, ...valueWidths));
  });
  const columnsWidth = minWidths.reduce((sum, width) => sum + width + spacing.sm, 0);
  const labelWidth = tableWidth - 2 * spacing.md - columnsWidth;
  if (labelWidth < MIN_LABEL_WIDTH * fontScale) return null;
  const textWidths = rows.map(({ label }) => label.length * TEXT_CHARACTER_WIDTH);
  const spareWidth = Math.max(0, labelWidth - fontScale * Math.max(MIN_LABEL_WIDTH, ...textWidths));
  const padding = Math.min(MAX_COLUMN_PADDING, Math.floor(spareWidth / (columns.length + 2)));
  return minWidths.map((width) => width + padding);
}

/** A table of figures. When its columns do not fit, each row lists its values below its label. */
export function DataTable({ columns, rows, footnote }: DataTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  const visibleRows = rows.slice(0, maxRowCount);
  const hasUnits = columns.some(({ unit }) => unit);
  const columnWidths = fitColumnWidths(
    { columns, rows: visibleRows },
    layoutSize?.width ?? window.width - 2 * spacing.md,
    Math.min(window.fontScale, MAX_FONT_SCALE),
  );

  return (
    <View onLayout={handleLayout}>
      {columnWidths && (
        <View aria-hidden style={styles.header}>
          {columns.map(({ label, unit }, index) => (
            <View key={index} style={{ width: columnWidths[index] }}>
              <Text variant="caption" align="right" style={styles.heading}>
                {label}
              </Text>
              {hasUnits && (
                <Text variant="caption" color="secondaryText" align="right">
                  {unit ? t(`metrics.units.${unit}.symbol`) : ' '}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {visibleRows.map((row, index) => (
        <View key={row.key} style={(columnWidths || index > 0) && styles.divider}>
          <DataTableRow row={row} columns={columns} columnWidths={columnWidths} />
        </View>
      ))}
      {rows.length > maxRowCount && (
        <View style={styles.divider}>
          <Button
            variant="plain"
            label={t('charts.showMore', { count: rows.length - maxRowCount })}
            onPress={() => setMaxRowCount(maxRowCount + PAGE_ROW_COUNT)}
          />
        </View>
      )}
      {footnote ? (
        <View style={[styles.divider, styles.footnote]}>
          <Text variant="caption" color="secondaryText">
            {footnote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { fontWeight: '600' },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  footnote: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
