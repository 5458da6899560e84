import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/Sheet';
import {
  addBin,
  changeBin,
  removeBin,
  type PolarAxis,
  type PolarTextGrid,
} from '@/hooks/forms/polarTextGrid';
import { usePolarBinForm } from '@/hooks/forms/usePolarBinForm';

export interface BinSelection {
  axis: PolarAxis;
  /** Null adds a bin. */
  bin: number | null;
}

interface BinSheetProps extends BinSelection {
  grid: PolarTextGrid;
  onChangeGrid(grid: PolarTextGrid): void;
  onClose(): void;
}

/** Adds, changes or removes one row or column. */
export function BinSheet({ axis, bin, grid, onChangeGrid, onClose }: BinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = usePolarBinForm(axis, grid[axis], bin);

  function applyGrid(newGrid: PolarTextGrid): void {
    onChangeGrid(newGrid);
    onClose();
  }

  const submitBin = handleSubmit(({ bin: newBin }) =>
    applyGrid(bin === null ? addBin(grid, axis, newBin) : changeBin(grid, axis, bin, newBin)),
  );

  const title =
    bin === null ? t(`polars.axes.${axis}.add`) : t(`polars.axes.${axis}.edit`, { bin });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={control}
        name="bin"
        label={t(`polars.axes.${axis}.label`)}
        inputMode="decimal"
        autoFocus={bin === null}
        selectTextOnFocus
        onSubmitEditing={() => submitBin()}
      />
      <Button label={t('common.done')} onPress={submitBin} />
      {bin !== null && grid[axis].length > 1 && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t(`polars.axes.${axis}.remove`)}
          onPress={() => applyGrid(removeBin(grid, axis, bin))}
        />
      )}
    </Sheet>
  );
}
