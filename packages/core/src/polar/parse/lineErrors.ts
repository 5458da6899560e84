import { CodedError, type ErrorParameters } from '../../errors/CodedError';
import type { ErrorNames } from '../../errors/errorCodes';

const MAX_QUOTED_CELL_LENGTH = 30;

/** Returns the error `polars.errors.<name>`, with `lineNumber` in its message and parameters. */
export function createLineError(
  name: ErrorNames['polars'],
  { lineNumber }: { lineNumber: number },
  message: string,
  parameters: ErrorParameters = {},
): CodedError {
  return new CodedError(`polars.errors.${name}`, `Line ${lineNumber}: ${message}`, {
    lineNumber,
    ...parameters,
  });
}

export function createNumberError(line: { lineNumber: number }, cellText: string): CodedError {
  const value = cellText.slice(0, MAX_QUOTED_CELL_LENGTH);
  const message = `expected a number, received ${JSON.stringify(value)}`;
  return createLineError('notANumber', line, message, { value });
}

export function createValueCountError(
  line: { lineNumber: number },
  expectedCount: number,
  actualCount: number,
): CodedError {
  const message = `the header has ${expectedCount} columns, but this row has ${actualCount} values`;
  return createLineError('valueCount', line, message, { expectedCount, actualCount });
}

export function createUnitError(line: { lineNumber: number }, unit: string): CodedError {
  return createLineError('notKnots', line, `expected knots, received ${unit}`, { unit });
}
