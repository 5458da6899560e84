// Exports the production entry for both phones, and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_LOGINS } from '../server/testLogins';
import { runTool } from './runTool';

interface BundleSummary {
  platform: string;
  moduleCount: number;
  byteCount: number;
}

const PLATFORMS = ['ios', 'android'];
/** Source map paths are relative to the repository. */
const PRODUCTION_ENTRY = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test|apps\/server|node_modules\/sql\.js)\/|\.test\.tsx?$/;
const FORBIDDEN_TEXTS = TEST_LOGINS.flatMap(({ email, password }) => [email, password]);

function exportBundles(outputDirectory: string): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler is not built for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ...['--source-maps', '--output-dir', outputDirectory],
  ];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: path.join(__dirname, '../../apps/mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): BundleSummary {
  const readOutput = (name: string): Buffer => readFileSync(path.join(outputDirectory, name));
  const bundleName = JSON.parse(String(readOutput('metadata.json'))).fileMetadata[platform].bundle;
  const bundle = readOutput(bundleName);
  const sources: string[] = JSON.parse(String(readOutput(`${bundleName}.map`))).sources;

  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const violations = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains ${violations.join(', ')}`);
  }
  return { platform, moduleCount: sources.length, byteCount: bundle.length };
}

runTool(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'luffline-export-'));
  try {
    exportBundles(outputDirectory);
    return PLATFORMS.map((platform) => checkBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
