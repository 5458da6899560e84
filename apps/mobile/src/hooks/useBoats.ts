import type { Boat } from '@/database/schema';
import { selectActiveBoat } from '@/services/boats/boatService';

import { useQuery } from './useQuery';
import { useSetting } from './useSetting';

export function useBoats(): Boat[] {
  return useQuery(({ boats }) => boats.listBoats(), []);
}

/** Excludes rivals' boats. */
export function useOwnBoats(): Boat[] {
  return useBoats().filter((boat) => !boat.isRival);
}

export function useBoat(boatId: string): Boat | null {
  return useQuery(({ boats }) => boats.findBoat(boatId), [boatId]);
}

export function useActiveBoat(): Boat | null {
  const [activeBoatId] = useSetting('activeBoatId');
  return selectActiveBoat(useBoats(), activeBoatId);
}
