import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs an npm script of the server as an operator does, from the repository's root. */
export function runServerScript(databaseUrl: string, script: string, ...scriptArguments: string[]) {
  const npmArguments = ['run', '--silent', script, '--workspace', 'apps/server'];
  return spawnSync('npm', [...npmArguments, '--', ...scriptArguments], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}
