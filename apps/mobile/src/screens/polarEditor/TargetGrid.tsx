import { createPolarLookup, type LearnedPolar, type PolarGrid } from '@luffline/core';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import {
  parseTextGrid,
  type CellAddress,
  type PolarAxis,
  type PolarTextGrid,
} from '@/hooks/forms/polarTextGrid';
import { useFontScale } from '@/hooks/useWindow';
import { createStylesHook } from '@/theme';

import { HeaderCell, ROW_HEIGHT, TargetCell } from './GridCells';
import { useGridAxis } from './useGridAxis';

const MIN_COLUMN_WIDTH = 58;
const SCROLL_PROPS = {
  bounces: false,
  keyboardShouldPersistTaps: 'always',
  scrollEventThrottle: 16,
} as const;

interface TargetGridProps {
  grid: PolarTextGrid;
  source: PolarGrid['source'];
  /** Shows, in each empty cell, how many points it has. */
  learnedPolar?: LearnedPolar;
  selectedCell: CellAddress | null;
  onSelectCell(address: CellAddress): void;
  onSelectBin(axis: PolarAxis, bin: number): void;
}

function getPointCount(
  { grid, pointCounts }: LearnedPolar,
  twaDeg: number,
  twsKn: number,
): number | undefined {
  return pointCounts[grid.twaBins.indexOf(twaDeg)]?.[grid.twsBins.indexOf(twsKn)];
}

/** Scrolls both ways under fixed headers. An imported polar can have thousands of cells. */
export function TargetGrid({
  grid,
  source,
  learnedPolar,
  selectedCell,
  onSelectCell,
  onSelectBin,
}: TargetGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  const { twsBins, twaBins, cells } = grid;
  const angleColumnWidth = MIN_COLUMN_WIDTH * fontScale;
  const columnWidth = Math.max(
    angleColumnWidth,
    (windowSize.width - angleColumnWidth) / twsBins.length,
  );
  const bodySize = { width: twsBins.length * columnWidth, height: twaBins.length * ROW_HEIGHT };

  // The blank cells of a learned polar show their point counts instead.
  const lookup = useMemo(
    () => (learnedPolar ? null : createPolarLookup({ ...parseTextGrid(grid), source })),
    [grid, source, learnedPolar],
  );

  const headerRef = useRef<ScrollView>(null);
  const columnsRef = useRef<ScrollView>(null);
  const rowsRef = useRef<ScrollView>(null);
  const columns = useGridAxis({
    direction: 'x',
    scrollViewRef: columnsRef,
    itemCount: twsBins.length,
    itemSize: columnWidth,
    selectedIndex: selectedCell?.twsIndex,
  });
  const rows = useGridAxis({
    direction: 'y',
    scrollViewRef: rowsRef,
    itemCount: twaBins.length,
    itemSize: ROW_HEIGHT,
    selectedIndex: selectedCell?.twaIndex,
  });

  function handleHorizontalScroll(x: number): void {
    headerRef.current?.scrollTo({ x, animated: false });
    columns.handleScroll(x);
  }

  function renderHeader(axis: PolarAxis, index: number): ReactElement {
    return (
      <HeaderCell
        key={index}
        axis={axis}
        index={index}
        bin={grid[axis][index]}
        width={axis === 'twaBins' ? angleColumnWidth : columnWidth}
        onPress={onSelectBin}
      />
    );
  }

  function renderRow(twaIndex: number): ReactElement[] {
    return columns.renderedIndices.map((twsIndex) => (
      <TargetCell
        key={`${twaIndex},${twsIndex}`}
        twaIndex={twaIndex}
        twsIndex={twsIndex}
        twaDeg={twaBins[twaIndex]}
        twsKn={twsBins[twsIndex]}
        text={cells[twaIndex][twsIndex]}
        pointCount={
          learnedPolar && getPointCount(learnedPolar, twaBins[twaIndex], twsBins[twsIndex])
        }
        derivedSpeedKn={lookup?.getTarget(twsBins[twsIndex], twaBins[twaIndex])?.speedKn}
        width={columnWidth}
        isSelected={selectedCell?.twaIndex === twaIndex && selectedCell.twsIndex === twsIndex}
        onSelect={onSelectCell}
      />
    ));
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={[styles.corner, { width: angleColumnWidth }]}>
          <Text variant="caption" align="center">
            {t('polars.grid.corner')}
          </Text>
        </View>
        <ScrollView
          {...SCROLL_PROPS}
          ref={headerRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          <View style={{ width: bodySize.width, height: ROW_HEIGHT }}>
            {columns.renderedIndices.map((index) => renderHeader('twsBins', index))}
          </View>
        </ScrollView>
      </View>
      <ScrollView
        {...SCROLL_PROPS}
        ref={rowsRef}
        contentContainerStyle={styles.row}
        onLayout={rows.handleLayout}
        onScroll={(event) => rows.handleScroll(event.nativeEvent.contentOffset.y)}
      >
        <View style={{ width: angleColumnWidth }}>
          {rows.renderedIndices.map((index) => renderHeader('twaBins', index))}
        </View>
        <ScrollView
          {...SCROLL_PROPS}
          ref={columnsRef}
          horizontal
          onLayout={columns.handleLayout}
          onScroll={(event) => handleHorizontalScroll(event.nativeEvent.contentOffset.x)}
        >
          <View style={bodySize}>{rows.renderedIndices.flatMap(renderRow)}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flex: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  corner: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.selectedSurface,
  },
}));
