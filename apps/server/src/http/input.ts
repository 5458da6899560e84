import { API_ERROR_CODES } from '@luffline/protocol';
import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { HttpError } from './HttpError';

/** Reads a JSON body, which may be gzipped. `maxBytes` applies after decompression. */
export function parseJsonBody(maxBytes: number): RequestHandler {
  return express.json({ limit: maxBytes });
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
