import { CodedError } from '@luffline/core';
import type { ParseKeys, TFunction } from 'i18next';

const STORAGE_FULL_CODE = 'common.errors.storageFull';
const UNEXPECTED_CODE = 'common.errors.unexpected';

/** Matches SQLITE_FULL and ENOSPC anywhere in the chain of causes. */
export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /disk is full|no space left/i.test(error.message) || isStorageFullError(error.cause);
}

export function convertToCodedError(error: unknown): CodedError {
  if (error instanceof CodedError) return error;
  const code = isStorageFullError(error) ? STORAGE_FULL_CODE : UNEXPECTED_CODE;
  return new CodedError(code, 'the original error has no code');
}

/** Returns the user-facing text of `error`. */
export function describeError(error: unknown, t: TFunction): string {
  if (isStorageFullError(error)) return t(STORAGE_FULL_CODE);
  const defaultValue = t(UNEXPECTED_CODE);
  return error instanceof CodedError
    ? t(error.code satisfies ParseKeys, { ...error.parameters, defaultValue })
    : defaultValue;
}
