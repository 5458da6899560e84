import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useUnits } from '@/hooks/useUnits';
import { useFontScale } from '@/hooks/useWindow';
import { MISSING_VALUE } from '@/i18n/format';
import { createStylesHook, spacing } from '@/theme';

import { Button } from '../Button';
import { CardFootnote } from '../Card';
import { Text } from '../Text';
import { DataTableRow } from './DataTableRow';
import { fitColumnWidths, type TableColumn, type TableRow } from './tableLayout';

interface TableData {
  columns: TableColumn[];
  rows: TableRow[];
}

interface DataTableProps extends TableData {
  footnote?: string;
}

const PAGE_ROW_COUNT = 30;

/** Keeps a column without a `unit`, such as a compared session, and never removes every column. */
function removeEmptyColumns({ columns, rows }: TableData): TableData {
  const isVisibleByColumn = columns.map(
    ({ unit }, index) => !unit || rows.some(({ values }) => values[index] !== MISSING_VALUE),
  );
  if (!isVisibleByColumn.includes(true)) return { columns, rows };
  return {
    columns: columns.filter((_, index) => isVisibleByColumn[index]),
    rows: rows.map((row) => ({
      ...row,
      values: row.values.filter((_, index) => isVisibleByColumn[index]),
    })),
  };
}

/** A table of metrics. When its columns do not fit, each row lists its values below its label. */
export function DataTable({ footnote, ...tableData }: DataTableProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  const { columns, rows } = removeEmptyColumns(tableData);
  const visibleRows = rows.slice(0, maxRowCount);
  const hasUnits = columns.some(({ unit }) => unit);
  const columnWidths = fitColumnWidths(
    columns,
    visibleRows,
    layoutSize?.width ?? windowSize.width - 2 * spacing.md,
    fontScale,
  );

  return (
    <View onLayout={handleLayout}>
      {columnWidths && (
        <View aria-hidden style={styles.header}>
          {columns.map(({ label, unit }, index) => (
            <View key={index} style={{ width: columnWidths[index] }}>
              <Text variant="strongCaption" align="right">
                {label}
              </Text>
              {hasUnits && (
                <Text variant="caption" color="secondaryText" align="right">
                  {unit ? units.getSymbol(unit) : ' '}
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
      {footnote ? <CardFootnote text={footnote} /> : null}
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
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
