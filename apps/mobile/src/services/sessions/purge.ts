import { DAY_MS } from '@luffline/core';

import type { ServiceContext } from '../context';

const RETENTION_MS = 30 * DAY_MS;
/** An expired session is only hidden for this long, in case the phone's clock is briefly ahead. */
const PURGE_DELAY_MS = 3 * DAY_MS;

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
      const nowMs = clock.getTimeMs();
      sessions.correctDeletionTimes(nowMs);
      sessions.expireSessionsDeletedBy(nowMs - RETENTION_MS, nowMs);
      sessions.purgeSessionsExpiredBy(nowMs - PURGE_DELAY_MS);
    } catch (error) {
      crashReporter.reportError(error, 'purgeExpiredSessions');
    }
  }

  purgeExpiredSessions();
  appState.subscribe((isForeground) => {
    if (isForeground) purgeExpiredSessions();
  });
}
