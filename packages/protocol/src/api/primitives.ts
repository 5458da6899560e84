import { z } from 'zod';

/** The largest time that a `Date` can hold. */
const MAX_EPOCH_MS = 8.64e15;

/** Refuses NUL and lone surrogates, which PostgreSQL cannot store. Use as `schema.check(...)`. */
export const storableTextCheck = z.regex(
  /^[^\0\uD800-\uDFFF]*$/u,
  'api.validation.unsupportedCharacter',
);

export const idSchema = z.string().regex(/^[\w.:-]{1,128}$/);
export const epochMsSchema = z.number().min(0).max(MAX_EPOCH_MS);
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** A non-negative integer in a query string. */
export const queryIntegerSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** Checks the length before the items, so that an oversized array is refused without reading it. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(itemSchema));
}
