import { z } from 'zod';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts a decimal point or comma. Returns null for blank text, and NaN for any other text. */
export function parseNumberText(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** A numeric form field. Pipe it into the field's rule, made nullable if the field is optional. */
export const numberTextSchema = z.string().transform((text): unknown => parseNumberText(text));
