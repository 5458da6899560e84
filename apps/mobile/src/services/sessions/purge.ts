import { DAY_MS } from '@luffline/core';

import type { ServiceContext } from '../context';

const RETENTION_MS = 30 * DAY_MS;

/** Returns the whole days, at least 1, until a session deleted at `deletedAt` is purged. */
export function countDaysUntilPurge(deletedAt: number, nowMs: number): number {
  return Math.max(1, Math.ceil((deletedAt + RETENTION_MS - nowMs) / DAY_MS));
}

/** Purges expired sessions now and whenever the app returns to the foreground. */
export function launchPurge({
  ports: { appState, clock, crashReporter },
  repositories: { sessions },
}: Pick<ServiceContext, 'ports' | 'repositories'>): void {
  function purgeExpiredSessions(): void {
    try {
      sessions.purgeSessionsDeletedBy(clock.getTimeMs() - RETENTION_MS);
    } catch (error) {
      crashReporter.reportError(error, 'purgeExpiredSessions');
    }
  }

  purgeExpiredSessions();
  appState.subscribe((isForeground) => {
    if (isForeground) purgeExpiredSessions();
  });
}
