import { max, sql } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { latestKnownTime, sessions, type Session } from './schema';

/** Records a reading of the phone's or the server's clock, unless a later one is stored. */
export function saveKnownTime(database: Database, timeMs: number): void {
  database
    .insert(latestKnownTime)
    .values({ id: 1, timeMs })
    .onConflictDoUpdate({
      target: latestKnownTime.id,
      set: { timeMs: sql`max(${latestKnownTime.timeMs}, ${timeMs})` },
    })
    .run();
}

/** Returns the columns that move a session to Recently deleted when the clock shows `nowMs`. */
export function createDeletionColumns(
  database: Database,
  nowMs: number,
): Pick<Session, 'deletedAt' | 'minDeletedAt' | 'expiredAt'> {
  const knownTimes = [
    database.select().from(latestKnownTime).get(),
    database
      .select({ timeMs: max(sessions.startedAt) })
      .from(sessions)
      .get(),
  ];
  const minDeletedAt = Math.max(...knownTimes.map((row) => row?.timeMs ?? 0));
  return { deletedAt: nowMs, minDeletedAt, expiredAt: null };
}
