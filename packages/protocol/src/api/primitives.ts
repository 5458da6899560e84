import { z } from 'zod';

/** A `Date` holds times up to this far from 1970, in either direction. */
const MAX_EPOCH_MS = 8.64e15;

/** Rejects NUL and lone surrogates, which PostgreSQL's `text` and `jsonb` types cannot store. */
export const storableTextCheck = z.regex(
  /^[^\0\uD800-\uDFFF]*$/u,
  'api.validation.unsupportedCharacter',
);

export const idSchema = z.string().regex(/^[\w.:-]{1,128}$/);
export const epochMsSchema = z.number().min(-MAX_EPOCH_MS).max(MAX_EPOCH_MS);
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** A non-negative integer in a query string. */
export const queryIntegerSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/**
 * Like `z.array(itemSchema).max(maxLength)`, but stops at the first problem. `z.array` reports
 * every invalid item, which takes seconds for a large body.
 */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>(
      (values) => Array.isArray(values) && values.length <= maxLength,
      `expected an array of at most ${maxLength} items`,
    )
    .transform((values, context) => {
      const items: Item[] = [];
      for (const value of values) {
        const result = itemSchema.safeParse(value);
        if (!result.success) {
          const [{ path, message }] = result.error.issues;
          context.addIssue({ code: 'custom', path: [items.length, ...path], message });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    });
}
