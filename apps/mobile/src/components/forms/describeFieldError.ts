import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

/** `error.message` is a key of the i18n catalogue, and `values` fills its placeholders. */
export function describeFieldError(
  error: FieldError,
  t: TFunction,
  values?: Record<string, string>,
): string {
  return t(String(error.message), { ...values, defaultValue: t('common.validation.invalid') });
}
