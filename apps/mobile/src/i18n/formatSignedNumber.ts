import { formatNumber } from './format';

/** Puts a plus sign before a value that is positive once it is rounded. */
export function formatSignedNumber(value: number | null | undefined, decimalCount = 0): string {
  const text = formatNumber(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}
