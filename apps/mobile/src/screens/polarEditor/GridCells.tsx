import { MIN_LEARNED_POINT_COUNT } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isValidTargetText, type CellAddress, type PolarAxis } from '@/hooks/forms/polarTextGrid';
import { createStylesHook, touchTargets } from '@/theme';

export const ROW_HEIGHT = touchTargets.regular;

interface HeaderCellProps {
  axis: PolarAxis;
  index: number;
  bin: number;
  width: number;
  onPress(axis: PolarAxis, bin: number): void;
}

export function HeaderCell({ axis, index, bin, width, onPress }: HeaderCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = axis === 'twsBins' ? { left: index * width } : { top: index * ROW_HEIGHT };
  return (
    <Touchable
      aria-label={t(`polars.axes.${axis}.edit`, { bin })}
      onPress={() => onPress(axis, bin)}
      style={[styles.cell, styles.header, position, { width }]}
    >
      <Text variant="strong" numberOfLines={1}>
        {t(`polars.axes.${axis}.value`, { bin })}
      </Text>
    </Touchable>
  );
}

interface TargetCellProps extends CellAddress {
  twaDeg: number;
  twsKn: number;
  text: string;
  /** The points that a learned bin has so far. */
  pointCount: number | undefined;
  /** The target that the analysis derives for a blank cell. */
  derivedSpeedKn: number | undefined;
  width: number;
  isSelected: boolean;
  onSelect(address: CellAddress): void;
}

export const TargetCell = memo(function TargetCell({
  twaIndex,
  twsIndex,
  twaDeg,
  twsKn,
  text,
  pointCount,
  derivedSpeedKn,
  width,
  isSelected,
  onSelect,
}: TargetCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function describeCell(): string {
    const cell = t('polars.grid.cell', { twaDeg, twsKn });
    if (text !== '') return t('polars.grid.filledCell', { cell, speed: text });
    if (pointCount === undefined) return t('polars.grid.emptyCell', { cell });
    return t('polars.grid.unlearnedCell', { cell, pointCount, minCount: MIN_LEARNED_POINT_COUNT });
  }

  function formatPlaceholder(): string {
    if (pointCount) return `${pointCount}/${MIN_LEARNED_POINT_COUNT}`;
    return derivedSpeedKn?.toFixed(2) ?? '';
  }

  const frame = { left: twsIndex * width, top: twaIndex * ROW_HEIGHT, width };
  return (
    <Touchable
      aria-label={describeCell()}
      aria-selected={isSelected}
      onPress={() => onSelect({ twaIndex, twsIndex })}
      style={[styles.cell, frame, isSelected && styles.selected]}
    >
      {text === '' ? (
        <Text variant="caption" color="secondaryText">
          {formatPlaceholder()}
        </Text>
      ) : (
        <Text variant="number" numberOfLines={1} style={!isValidTargetText(text) && styles.invalid}>
          {text}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    position: 'absolute',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.selectedSurface },
  selected: {
    borderWidth: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { color: colors.error, textDecorationLine: 'line-through' },
}));
