import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { Text } from '../Text';

/** `error.message` is a key of the i18n catalogue, and `values` fills its placeholders. */
export function describeFieldError(
  error: FieldError,
  t: TFunction,
  values?: Record<string, string>,
): string {
  return t(String(error.message), { ...values, defaultValue: t('common.validation.invalid') });
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  errorValues?: Record<string, string>;
  children: ReactNode;
}

/** A label above an input, with its hint or error below. */
export function Field({ label, hint, error, errorValues, children }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const errorText = error && describeFieldError(error, t, errorValues);
  useAnnouncement(errorText);

  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      {children}
      {error && (
        <Text role="alert" aria-live="polite" color="error">
          {errorText}
        </Text>
      )}
      {!error && hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
