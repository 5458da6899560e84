import path from 'node:path';

/** Resolves a path argument against the directory in which `npm run` was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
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

/** Prints the result of `createResult` as JSON. If it throws, prints the cause and exits with 1. */
export function runTool(createResult: () => unknown): void {
  try {
    console.log(JSON.stringify(createResult(), null, 2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
