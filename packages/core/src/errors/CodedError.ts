export type ErrorParameters = Record<string, string | number>;

/**
 * An expected failure. `message` is technical. Screens translate `code`, which is a key of the
 * i18n catalogue such as `polars.errors.tooLarge`, and interpolate `parameters` into the text.
 */
export class CodedError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
    this.name = 'CodedError';
  }
}
