import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/**
 * Copies only fields that hold no request data. Libraries attach credentials and bodies to their
 * errors, and Drizzle writes a query's parameters into its message.
 */
function serializeError(error: unknown): object {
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

/** Logs one line for each request, without headers (tokens) or the query string (positions). */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
