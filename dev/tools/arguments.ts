import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a path argument against the directory in which `npm run` was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function readArgumentFile(argument: string): Uint8Array {
  return readFileSync(resolveArgumentPath(argument));
}

/** Returns null for an absent option, and throws unless `text` is a number in [`min`, `max`]. */
export function parseNumberOption(
  name: string,
  text: string | undefined,
  min: number,
  max: number,
): number | null {
  if (text === undefined) return null;
  const value = text.trim() === '' ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new Error(`--${name} must be a number in [${min}, ${max}], received "${text}"`);
}
