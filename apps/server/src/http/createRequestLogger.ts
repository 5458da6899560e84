import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../createLogger';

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
