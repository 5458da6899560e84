import type { ErrorCode } from './errorCodes';

export type ErrorParameters = Record<string, string | number>;

/**
 * An expected failure. `message` is technical. Screens translate `code` and interpolate
 * `parameters` into the text.
 */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
    this.name = 'CodedError';
  }
}
