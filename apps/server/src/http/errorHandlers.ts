import { API_ERROR_CODES, type ErrorResponse } from '@luffline/protocol';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';

import { HttpError } from './HttpError';

function convertToHttpError(error: Error & { status?: number }): HttpError {
  if (error instanceof HttpError) return error;

  // Express and its body parser put a 4xx `status` on the errors that a request causes.
  const { status = 500, message } = error;
  if (status === 413) return new HttpError(413, API_ERROR_CODES.payloadTooLarge, message);
  if (status === 400 || status === 415) {
    return new HttpError(status, API_ERROR_CODES.invalidRequest, message);
  }
  return new HttpError(500, API_ERROR_CODES.internal, 'Internal server error');
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, API_ERROR_CODES.notFound, `No ${request.method} route has this path`);
};

/** Sets the status and headers for `error`, and returns the form of it that a client may see. */
export function prepareErrorResponse(error: Error, response: Response): HttpError {
  const httpError = convertToHttpError(error);
  const { status, parameters } = httpError;
  // The request logger writes `response.err` into the request's log line.
  if (status >= 500) response.err = error;
  if ('retryAfterS' in parameters) response.set('Retry-After', String(parameters.retryAfterS));
  response.status(status);
  return httpError;
}

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);

  const { code, message, parameters } = prepareErrorResponse(error, response);
  response.json({ code, message, parameters } satisfies ErrorResponse);
};
