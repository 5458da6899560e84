import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a path argument against the directory in which `npm run` was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Reads and parses a file. An error starts with `argument`, because a command can read several. */
export function parseArgumentFile<Content>(
  argument: string,
  parseBytes: (bytes: Uint8Array) => Content,
): Content {
  try {
    return parseBytes(readFileSync(resolveArgumentPath(argument)));
  } catch (error) {
    if (error instanceof Error) error.message = `${argument}: ${error.message}`;
    throw error;
  }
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
