/** Prints the result of `createResult` as JSON. If it throws, prints the cause and exits with 1. */
export function runTool(createResult: () => unknown): void {
  try {
    console.log(JSON.stringify(createResult(), null, 2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
