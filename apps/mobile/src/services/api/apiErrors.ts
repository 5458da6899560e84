import { CodedError, type ErrorCode } from '@luffline/core';
import { API_ERROR_CODES } from '@luffline/protocol';

import { isStorageFullError } from '../errors';

/** Failures that the phone detects itself. Each value is a key of the i18n catalogue. */
export const CLIENT_ERROR_CODES = {
  offline: 'api.errors.offline',
  noServer: 'api.errors.noServer',
  unreachable: 'api.errors.unreachable',
  timeout: 'api.errors.timeout',
  invalidResponse: 'api.errors.invalidResponse',
  signedOut: 'api.errors.signedOut',
} as const;

const TRANSIENT_ERROR_CODES = [
  CLIENT_ERROR_CODES.offline,
  CLIENT_ERROR_CODES.unreachable,
  CLIENT_ERROR_CODES.timeout,
  // A captive portal answers in place of the server.
  CLIENT_ERROR_CODES.invalidResponse,
  API_ERROR_CODES.rateLimited,
  API_ERROR_CODES.internal,
  API_ERROR_CODES.unavailable,
  // These end when the user signs in or subscribes again.
  CLIENT_ERROR_CODES.signedOut,
  API_ERROR_CODES.unauthenticated,
  API_ERROR_CODES.proRequired,
];

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof CodedError && codes.includes(error.code);
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES) || isStorageFullError(error);
}
