import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}
