import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Matches the production server's log line and the dev server's startup message. */
const PORT_PATTERN = /(?:"port":|localhost:)(\d+)/;

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Runs a server entry point on a free port. If it exits first, rejects with its output. */
export async function spawnServer(
  entryPath: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let output = '';
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (data) => {
      output += data;
      const match = PORT_PATTERN.exec(output);
      if (match) resolve(match[1]);
    });
    exitCode.then(
      (code) => reject(new Error(`Server exited with code ${code}: ${output}`)),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
