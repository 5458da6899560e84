import { POLAR_LIMITS, type LearnedPolar, type PolarGrid } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { CellAddress, PolarTextGrid } from '@/hooks/forms/polarTextGrid';
import { createStylesHook } from '@/theme';

import { BinSheet, type BinSelection } from './BinSheet';
import { TargetGrid } from './TargetGrid';

const AXES = [
  { axis: 'twaBins', maxBinCount: POLAR_LIMITS.maxTwaBinCount },
  { axis: 'twsBins', maxBinCount: POLAR_LIMITS.maxTwsBinCount },
] as const;

interface TargetsViewProps {
  grid: PolarTextGrid;
  source: PolarGrid['source'];
  learnedPolar?: LearnedPolar;
  selectedCell: CellAddress | null;
  onChangeGrid(grid: PolarTextGrid): void;
  onSelectCell(address: CellAddress | null): void;
}

/** The grid, with the controls for its rows and columns. */
export function TargetsView({ onChangeGrid, ...gridProps }: TargetsViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { grid, selectedCell, onSelectCell } = gridProps;
  const [binSelection, setBinSelection] = useState<BinSelection | null>(null);

  function selectBin(selection: BinSelection): void {
    // A change to the bins can invalidate the address of the selected cell.
    onSelectCell(null);
    setBinSelection(selection);
  }

  return (
    <>
      <TargetGrid {...gridProps} onSelectBin={(axis, bin) => selectBin({ axis, bin })} />
      {!selectedCell && (
        <View style={styles.buttons}>
          {AXES.map(({ axis, maxBinCount }) => (
            <Button
              key={axis}
              variant="plain"
              icon="add"
              label={t(`polars.axes.${axis}.shortLabel`)}
              accessibilityLabel={t(`polars.axes.${axis}.add`)}
              isDisabled={grid[axis].length >= maxBinCount}
              onPress={() => selectBin({ axis, bin: null })}
            />
          ))}
        </View>
      )}
      {binSelection && (
        <BinSheet
          {...binSelection}
          grid={grid}
          onChangeGrid={onChangeGrid}
          onClose={() => setBinSelection(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
