/** Matches an error's name or code, such as `TypeError` or `ERR_INTERNAL_SQLITE_ERROR`. */
const IDENTIFIER_PATTERN = /^[A-Za-z_.]{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

function listStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose later lines could resemble frames.
  const messageLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns an error with only the name, code and stack frames of `error`. Its message and cause are
 * dropped whole, because they can quote positions, names or SQL parameters.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown ${typeof error}`);

  const identifiers = [error.name, 'code' in error && error.code].filter(
    (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value),
  );
  const redactedError = new Error(identifiers.join(' '));
  redactedError.stack = [`Error: ${redactedError.message}`, ...listStackFrames(error)].join('\n');
  return redactedError;
}
