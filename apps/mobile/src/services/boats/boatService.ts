import type { Boat } from '@/database/schema';

import type { ServiceContext } from '../context';

export type BoatDetails = Pick<Boat, 'name' | 'className' | 'hullType' | 'isRival'>;

export interface BoatService {
  /** Returns the new boat's id. */
  createBoat(details: BoatDetails): string;
  /** The boat that the next recording uses, or null while the sailor has none. */
  findActiveBoat(): Boat | null;
}

/** Falls back to the sailor's first boat when `activeBoatId` is unset, deleted or a rival. */
export function selectActiveBoat(boats: Boat[], activeBoatId: string | null): Boat | null {
  const ownBoats = boats.filter((boat) => !boat.isRival);
  return ownBoats.find((boat) => boat.id === activeBoatId) ?? ownBoats.at(0) ?? null;
}

export function createBoatService({
  ports: { clock, ids },
  repositories: { boats },
  settingsStore,
}: Pick<ServiceContext, 'ports' | 'repositories' | 'settingsStore'>): BoatService {
  return {
    createBoat(details) {
      const id = ids.createId();
      boats.insertBoat({ ...details, id, createdAt: clock.getTimeMs() });
      return id;
    },
    findActiveBoat: () =>
      selectActiveBoat(boats.listBoats(), settingsStore.getState().activeBoatId),
  };
}
