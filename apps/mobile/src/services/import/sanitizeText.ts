import type { z } from 'zod';

/** Fits a file's `text` to the length of `schema`, and removes what the server cannot store. */
export function sanitizeText(text: string, schema: z.ZodString): string {
  return text
    .trim()
    .slice(0, schema.maxLength ?? undefined)
    .replace(/[\0\uD800-\uDFFF]/gu, '')
    .trim();
}
