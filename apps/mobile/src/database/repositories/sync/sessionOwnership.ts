import { isDuplicateEntity } from '@luffline/protocol';
import { eq, or } from 'drizzle-orm';

import { matchVersion } from '../../entities';
import { boats, entityVersions, polars, sessions, type Boat } from '../../schema';
import type { RepositoryContext } from '../context';

/** Returns the owned boat among `candidates` that is the same real boat as `boat`. */
export function findOwnedCopy(candidates: Boat[], boat: Boat): Boat | undefined {
  return candidates.find(
    (candidate) => candidate.accountId !== null && isDuplicateEntity('boat', candidate, boat),
  );
}

/** Copies an unowned boat and its polars to the signed-in account, and returns the copy's id. */
function copyBoat({ database, changeLog, ids }: RepositoryContext, boat: Boat): string {
  const key = { entityType: 'boat', entityId: ids.createId() } as const;
  changeLog.saveEntity(key, { ...boat, activePolarId: null });
  for (const polar of database.select().from(polars).where(eq(polars.boatId, boat.id)).all()) {
    const entityId = ids.createId();
    changeLog.saveEntity({ entityType: 'polar', entityId }, { ...polar, boatId: key.entityId });
    if (polar.id === boat.activePolarId) changeLog.saveEntity(key, { activePolarId: entityId });
  }
  return key.entityId;
}

/**
 * Returns the boat on which a session of `accountId` is stored when the user chooses `boatId`. A
 * session has its boat's owner, so an unowned boat is replaced by the account's copy of it.
 */
export function resolveBoatId(
  context: RepositoryContext,
  boatId: string,
  accountId: string | null,
): string {
  const { database } = context;
  const boat = database.select().from(boats).where(eq(boats.id, boatId)).get();
  if (accountId === null || boat?.accountId !== null) return boatId;
  const ownedBoats = database.select().from(boats).where(eq(boats.accountId, accountId)).all();
  return findOwnedCopy(ownedBoats, boat)?.id ?? copyBoat(context, boat);
}

/** Gives an unowned session and its records to the owner of `boatId`, if it has one. */
export function assignBoatOwner(
  { database }: RepositoryContext,
  sessionId: string,
  boatId: string,
): void {
  const accountId = database.select().from(boats).where(eq(boats.id, boatId)).get()?.accountId;
  if (!accountId) return;
  const isSessionOrRecord = or(
    matchVersion({ entityType: 'session', entityId: sessionId }),
    eq(entityVersions.sessionId, sessionId),
  );
  database.update(sessions).set({ accountId }).where(eq(sessions.id, sessionId)).run();
  database.update(entityVersions).set({ accountId }).where(isSessionOrRecord).run();
}
