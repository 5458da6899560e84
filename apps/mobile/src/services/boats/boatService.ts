import { findOwnedCopy } from '@/database/repositories/sync/sessionOwnership';
import type { Boat } from '@/database/schema';

import type { ServiceContext } from '../context';

export type BoatDetails = Pick<Boat, 'name' | 'className' | 'hullType' | 'isRival'> &
  Partial<Pick<Boat, 'lengthM' | 'bowOffsetM' | 'instruments'>>;

export interface BoatService {
  /** Returns the new boat's id. */
  createBoat(details: BoatDetails): string;
  updateBoat(boatId: string, changes: Partial<BoatDetails>): void;
  /** Throws while the boat has sessions, including recently deleted ones. */
  deleteBoat(boatId: string): void;
  moveSession(sessionId: string, boatId: string): void;
  /** The boat that the next recording uses, or null while the sailor has none. */
  findActiveBoat(): Boat | null;
}

/** Returns the account's copy among `boats` of an unowned `boat`, or else `boat` itself. */
export function resolveOwnedCopy(boats: Boat[], boat: Boat): Boat {
  return boat.accountId === null ? (findOwnedCopy(boats, boat) ?? boat) : boat;
}

/**
 * Follows a merge of `activeBoatId`, and falls back to the sailor's first boat when it is unset,
 * deleted or a rival. Prefers the account's copy of an unowned boat, which receives new sessions.
 */
export function selectActiveBoat(boats: Boat[], activeBoatId: string | null): Boat | null {
  const ownBoats = boats.filter((boat) => !boat.isRival);
  const boat =
    ownBoats.find(({ id }) => id === activeBoatId) ??
    ownBoats.find(({ mergedIds }) => mergedIds.some((id) => id === activeBoatId)) ??
    ownBoats.at(0) ??
    null;
  return boat && resolveOwnedCopy(ownBoats, boat);
}

export function createBoatService({
  ports: { clock, ids },
  repositories: { boats, sessions },
  settingsStore,
}: Pick<ServiceContext, 'ports' | 'repositories' | 'settingsStore'>): BoatService {
  return {
    createBoat(details) {
      const id = ids.createId();
      boats.insertBoat({ ...details, id, createdAt: clock.getTimeMs() });
      return id;
    },
    updateBoat: boats.updateBoat,
    deleteBoat: boats.deleteBoat,
    moveSession: (sessionId, boatId) => sessions.updateSession(sessionId, { boatId }),
    findActiveBoat: () =>
      selectActiveBoat(boats.listBoats(), settingsStore.getState().activeBoatId),
  };
}
