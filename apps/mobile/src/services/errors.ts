import { CodedError } from '@luffline/core';
import type { TFunction } from 'i18next';

/** Matches SQLITE_FULL and ENOSPC anywhere in the chain of causes. */
export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /disk is full|no space left/i.test(error.message) || isStorageFullError(error.cause);
}

/** Returns `error` in the sailor's words. */
export function describeError(error: unknown, t: TFunction): string {
  if (isStorageFullError(error)) return t('common.errors.storageFull');
  const defaultValue = t('common.errors.unexpected');
  return error instanceof CodedError
    ? t(error.code, { ...error.parameters, defaultValue })
    : defaultValue;
}
