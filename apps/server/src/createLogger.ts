import { DrizzleQueryError } from 'drizzle-orm/errors';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * Copies only fields that hold no request data. Libraries attach credentials and bodies to their
 * errors, and Drizzle writes a query's parameters into its message.
 */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  const { name, message, code, stack, cause } = Object(error) as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause ? serializeError(cause) : undefined };
}

/** Writes JSON lines to `destination`, or to standard output. Pass an error as `{ err }`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
