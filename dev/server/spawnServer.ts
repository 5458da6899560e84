import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const ENTRY_PATH = require.resolve('@luffline/server/src/main');

const DEFAULT_VARIABLES = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  TRUSTED_PROXY_COUNT: '0',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'no-reply@luffline.test',
};

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Runs the production entry point on a free port. If it exits first, rejects with its last line. */
export async function spawnServer(
  databaseUrl: string,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...process.env, ...DEFAULT_VARIABLES, ...variables, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  const port = await new Promise<number>((resolve, reject) => {
    let lastLine = '';
    createInterface(child.stdout).on('line', (line) => {
      lastLine = line;
      if (line.includes('Server listening')) resolve(JSON.parse(line).port);
    });
    exitCode.then(
      (code) => reject(new Error(`Server exited with code ${code}: ${lastLine}`)),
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
