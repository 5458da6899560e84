import { CodedError } from '@luffline/core';
import { and, count, eq, isNotNull, isNull } from 'drizzle-orm';

import { boats, sessions, type Boat } from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';

type BoatChanges = Partial<Omit<Boat, 'id' | 'accountId' | 'createdAt'>>;

export interface BoatRepository {
  /**
   * The sailor's own boats, oldest first, and then the rivals. Unowned boats precede the account's,
   * so that signing in to a shared account does not make one of its boats the default.
   */
  listBoats(): Boat[];
  findBoat(boatId: string): Boat | null;
  countSessions(boatId: string): { activeCount: number; deletedCount: number };
  insertBoat(boat: typeof boats.$inferInsert): void;
  /** Setting `activePolarId` or `bowOffsetM` queues the boat's sessions for the processor. */
  updateBoat(boatId: string, changes: BoatChanges): void;
  /** Throws while the boat has sessions, including recently deleted ones. */
  deleteBoat(boatId: string): void;
}

export function createBoatRepository({
  database,
  runTransaction,
  changeLog,
}: RepositoryContext): BoatRepository {
  const countSessions: BoatRepository['countSessions'] = (boatId) => {
    const [{ totalCount, deletedCount }] = database
      .select({ totalCount: count(), deletedCount: count(sessions.deletedAt) })
      .from(sessions)
      .where(and(eq(sessions.boatId, boatId), isNull(sessions.expiredAt)))
      .all();
    return { activeCount: totalCount - deletedCount, deletedCount };
  };

  return {
    countSessions,

    listBoats: () =>
      database
        .select()
        .from(boats)
        .where(isVisible(boats))
        .orderBy(boats.isRival, isNotNull(boats.accountId), boats.createdAt)
        .all(),

    findBoat: (boatId) =>
      database
        .select()
        .from(boats)
        .where(and(eq(boats.id, boatId), isVisible(boats)))
        .get() ?? null,

    insertBoat: (boat) =>
      runTransaction(() => changeLog.saveEntity({ entityType: 'boat', entityId: boat.id }, boat)),

    updateBoat: (entityId, changes) =>
      runTransaction(() => changeLog.saveEntity({ entityType: 'boat', entityId }, changes)),

    deleteBoat: (boatId) =>
      runTransaction(() => {
        const { activeCount, deletedCount } = countSessions(boatId);
        const sessionCount = activeCount + deletedCount;
        if (sessionCount > 0) {
          throw new CodedError(
            'boats.errors.hasSessions',
            `sessionCount must be 0 to delete a boat, received ${sessionCount}`,
          );
        }
        // Only expired sessions remain.
        database.delete(sessions).where(eq(sessions.boatId, boatId)).run();
        changeLog.deleteEntity({ entityType: 'boat', entityId: boatId });
      }),
  };
}
