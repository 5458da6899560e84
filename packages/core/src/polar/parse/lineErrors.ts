import { CodedError, type ErrorParameters } from '../../errors/CodedError';

/** Returns the error `polars.errors.<name>`, with `lineNumber` in its message and parameters. */
export function createLineError(
  name: string,
  { lineNumber }: { lineNumber: number },
  message: string,
  parameters: ErrorParameters = {},
): CodedError {
  return new CodedError(`polars.errors.${name}`, `Line ${lineNumber}: ${message}`, {
    lineNumber,
    ...parameters,
  });
}

export function createValueCountError(
  line: { lineNumber: number },
  expectedCount: number,
  actualCount: number,
): CodedError {
  const message = `the header has ${expectedCount} columns, but this row has ${actualCount} values`;
  return createLineError('valueCount', line, message, { expectedCount, actualCount });
}
