import { API_ERROR_CODES } from '@luffline/protocol';
import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { HttpError } from './HttpError';

/** Marks gzipped JSON. React Native on Android removes `Content-Encoding` from binary bodies. */
const GZIP_TYPE = 'application/gzip';

/** Reads a JSON body, which may be gzipped. `maxBytes` applies after decompression. */
export function parseJsonBody(maxBytes: number): RequestHandler {
  const parseJson = express.json({ limit: maxBytes, type: ['application/json', GZIP_TYPE] });
  return (request, response, next) => {
    if (request.is(GZIP_TYPE)) request.headers['content-encoding'] = 'gzip';
    parseJson(request, response, next);
  };
}

/** Returns the parsed `input`, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  const message = `${field || 'input'}: ${issue.message}`;
  throw new HttpError(400, API_ERROR_CODES.invalidRequest, message, { field });
}
