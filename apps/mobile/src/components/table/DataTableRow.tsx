import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnits } from '@/hooks/useUnits';
import { MISSING_VALUE } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import { createStylesHook, spacing } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { TableColumn, TableRow } from './tableLayout';

interface DataTableRowProps {
  row: TableRow;
  columns: TableColumn[];
  /** Null selects the stacked layout. */
  columnWidths: number[] | null;
}

function describeRow(
  row: TableRow,
  columns: TableColumn[],
  t: TFunction,
  units: UnitFormatter,
): string {
  const spokenValues = columns.map(({ label, unit }, index) => {
    const value = row.values[index];
    if (value === MISSING_VALUE) return `${label} ${t('common.noValue')}`;
    return unit ? `${label} ${value} ${units.getName(unit)}` : `${label} ${value}`;
  });
  return [row.label, row.detail, ...spokenValues].filter(Boolean).join(', ');
}

export function DataTableRow({ row, columns, columnWidths }: DataTableRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const { label, detail, values, onPress, isSelected } = row;
  const containerProps = {
    'aria-label': describeRow(row, columns, t, units),
    style: [styles.row, isSelected && styles.selected],
  };

  const content = (
    <>
      {isSelected && <View style={styles.selectionBar} />}
      <View style={styles.line}>
        <View style={styles.label}>
          <Text variant="strong" color={onPress && !isSelected ? 'primary' : 'text'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" color={isSelected ? 'text' : 'secondaryText'}>
              {detail}
            </Text>
          ) : null}
        </View>
        {columnWidths?.map((width, index) => (
          <Text key={index} variant="number" align="right" style={{ width }}>
            {values[index]}
          </Text>
        ))}
      </View>
      {!columnWidths &&
        columns.map((column, index) => (
          <View key={index} style={styles.stackedLine}>
            <Text variant="caption" color={isSelected ? 'text' : 'secondaryText'}>
              {column.label}
            </Text>
            <Text variant="number" align="right" style={styles.stackedValue}>
              {units.appendSymbol(values[index], column.unit)}
            </Text>
          </View>
        ))}
    </>
  );

  return onPress ? (
    <Touchable {...containerProps} aria-selected={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.selectedSurface },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  stackedLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stackedValue: { flexGrow: 1 },
}));
