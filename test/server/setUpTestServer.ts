import type { AppDependencies } from '@luffline/server/src/createApp';

import { startTestServer, type TestServer } from '@test/support/startTestServer';

export const START_MS = Date.UTC(2026, 5, 13);

/**
 * Gives each test of the calling file a new server whose clock stands at `START_MS`.
 * The returned object always refers to the current test's server.
 */
export function setUpTestServer(createOverrides: () => Partial<AppDependencies> = () => ({})) {
  let nowMs = START_MS;
  const server = {
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  } as TestServer & { advanceTime(durationMs: number): void };

  beforeEach(async () => {
    nowMs = START_MS;
    Object.assign(server, await startTestServer({ getTimeMs: () => nowMs, ...createOverrides() }));
  });
  afterEach(() => server.close());
  return server;
}
