import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WindForm } from '@/hooks/forms/useWindForm';
import { MONOSPACE_FONT, touchTargets } from '@/theme';

import { TextField } from './TextField';

const FIELDS = {
  twd: { name: 'twdDeg', inputMode: 'numeric' },
  tws: { name: 'twsKn', inputMode: 'decimal' },
} as const;

interface WindFieldProps {
  form: WindForm;
  field: keyof typeof FIELDS;
}

export function WindField({ form, field }: WindFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...FIELDS[field]}
      control={form.control}
      label={t(`weather.fields.${field}.label`)}
      hint={t(`weather.fields.${field}.hint`)}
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
