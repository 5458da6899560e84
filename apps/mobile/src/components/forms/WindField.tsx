import { twsKnSchema } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WindForm } from '@/hooks/forms/useWindForm';
import { useUnits } from '@/hooks/useUnits';
import { MONOSPACE_FONT, touchTargets } from '@/theme';

import { TextField } from './TextField';

const FIELDS = {
  twd: { name: 'twdDeg', inputMode: 'numeric', unit: 'bearing' },
  tws: { name: 'twsKn', inputMode: 'decimal', unit: 'speed' },
} as const;

interface WindFieldProps {
  form: WindForm;
  field: keyof typeof FIELDS;
}

export function WindField({ form, field }: WindFieldProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { unit, ...inputProps } = FIELDS[field];
  const isMagnetic = units.displayUnits[unit] === 'degreesMagnetic';
  return (
    <TextField
      {...inputProps}
      control={form.control}
      label={t(`weather.fields.${field}.label`, { unit: units.getSymbol(unit) })}
      hint={t(isMagnetic ? 'weather.fields.magneticHint' : `weather.fields.${field}.hint`)}
      errorValues={{ maxSpeed: units.format(twsKnSchema.maxValue, 'speed', 0) }}
      selectTextOnFocus
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: touchTargets.large,
    fontFamily: MONOSPACE_FONT,
    fontSize: 24,
    fontWeight: '700',
    textAlign: 'right',
  },
});
