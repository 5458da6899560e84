import { spawn } from 'node:child_process';
import path from 'node:path';

/**
 * Runs an ecCodes tool on a file, and yields its standard output as it arrives. Throws after the
 * last chunk if the tool failed, because it prints partial output for a truncated file.
 */
export async function* runEccodes(
  tool: 'grib_ls' | 'grib_get_data',
  options: string[],
  filePath: string,
): AsyncGenerator<string> {
  // An absolute path cannot be mistaken for an option.
  const child = spawn(tool, [...options, path.resolve(filePath)]);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const failureMessage = new Promise<string | null>((resolve) => {
    child.on('error', ({ message }) =>
      resolve(`cannot run ${tool}; install the ecCodes tools (${message})`),
    );
    child.on('close', (exitCode) => {
      const cause = errorOutput.trim().split('\n')[0] || 'the file is truncated or corrupt';
      resolve(exitCode === 0 ? null : `${cause} (${tool} exited with code ${exitCode})`);
    });
  });

  try {
    yield* child.stdout.setEncoding('utf8');
    const message = await failureMessage;
    if (message) throw new Error(message);
  } finally {
    child.kill();
  }
}
