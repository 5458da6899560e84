import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

/** `error.message` is a key of the i18n catalogue. */
export function describeFieldError(error: FieldError, t: TFunction): string {
  return t(String(error.message), { defaultValue: t('common.validation.invalid') });
}
