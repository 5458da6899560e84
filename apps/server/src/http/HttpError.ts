import { CodedError, type ErrorCode, type ErrorParameters } from '@luffline/core';
import { API_ERROR_CODES } from '@luffline/protocol';

/** An expected failure, which the error handler sends to the client. */
export class HttpError extends CodedError {
  constructor(
    readonly status: number,
    code: ErrorCode,
    message: string,
    parameters?: ErrorParameters,
  ) {
    super(code, message, parameters);
    this.name = 'HttpError';
  }
}

/** A 503 for a dependency that failed. `cause` is logged and never sent to the client. */
export function createUnavailableError(message: string, cause?: unknown): HttpError {
  return Object.assign(new HttpError(503, API_ERROR_CODES.unavailable, message), { cause });
}

export function createAccountDeletedError(): HttpError {
  return new HttpError(401, API_ERROR_CODES.accountDeleted, "The token's account has been deleted");
}

/** Every failure has the same code, so that none reveals whether an address is registered. */
export function createInvalidCredentialsError(parameters?: ErrorParameters): HttpError {
  const message = 'Invalid email, password or code';
  return new HttpError(401, API_ERROR_CODES.invalidCredentials, message, parameters);
}

/** The client relies on data that the server lacks, as after a restore from an older backup. */
export function createResyncError(message: string): HttpError {
  return new HttpError(409, API_ERROR_CODES.resyncRequired, message);
}
