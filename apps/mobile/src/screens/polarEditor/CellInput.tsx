import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { IconButton } from '@/components/IconButton';
import {
  getAdjacentCell,
  isValidTargetText,
  setCellText,
  type CellAddress,
  type PolarTextGrid,
} from '@/hooks/forms/polarTextGrid';
import { spacing } from '@/theme';

const SPEED_ERROR = { type: 'validate', message: 'polars.validation.speed' };

interface CellInputProps {
  grid: PolarTextGrid;
  address: CellAddress;
  onChangeGrid(grid: PolarTextGrid): void;
  onSelectCell(address: CellAddress | null): void;
}

/** One input serves every cell, so the keypad stays open. It has no return key on iOS. */
export function CellInput({
  grid,
  address,
  onChangeGrid,
  onSelectCell,
}: CellInputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // A cell's text stays selected until it is touched or typed in, so that typing replaces it.
  const [touchedAddress, setTouchedAddress] = useState<CellAddress | null>(null);
  const { twaIndex, twsIndex } = address;
  const text = grid.cells[twaIndex][twsIndex];
  const isInvalid = !isValidTargetText(text);
  const label = t('polars.grid.cell', {
    twaDeg: grid.twaBins[twaIndex],
    twsKn: grid.twsBins[twsIndex],
  });
  const moveSelection = (step: 1 | -1): void => onSelectCell(getAdjacentCell(grid, address, step));

  useEffect(() => {
    inputRef.current?.focus();
  }, [address]);

  function handleChangeText(newText: string): void {
    setTouchedAddress(address);
    onChangeGrid(setCellText(grid, address, newText));
  }

  return (
    <Field label={label} error={isInvalid ? SPEED_ERROR : undefined}>
      <View style={styles.row}>
        <Input
          ref={inputRef}
          aria-label={label}
          inputMode="decimal"
          clearButtonMode="always"
          submitBehavior="submit"
          selection={touchedAddress === address ? undefined : { start: 0, end: text.length }}
          maxLength={6}
          isInvalid={isInvalid}
          value={text}
          onChangeText={handleChangeText}
          onTouchStart={() => setTouchedAddress(address)}
          onSubmitEditing={() => moveSelection(1)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-back"
          label={t('polars.grid.previous')}
          isRepeatable
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t('polars.grid.next')}
          isRepeatable
          onPress={() => moveSelection(1)}
        />
        <Button label={t('common.done')} onPress={() => onSelectCell(null)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1, minWidth: 0 },
});
