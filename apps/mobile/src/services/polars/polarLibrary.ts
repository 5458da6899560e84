import type { Polar } from '@/database/schema';

import type { ServiceContext } from '../context';

/** A polar in the editor. It has no `id` until it is first saved. */
export type PolarDraft = Omit<Polar, 'id' | 'updatedAt'> & { id?: string };

export interface PolarLibrary {
  /** A draft without an `id` is added beside the boat's other polars, and becomes the active one. */
  savePolar(draft: PolarDraft): void;
  /** Null leaves the boat without targets. */
  activatePolar(boatId: string, polarId: string | null): void;
  deletePolar(boatId: string, polarId: string): void;
}

export function createPolarLibrary({
  ports: { clock, ids },
  repositories: { runTransaction, boats, polars },
}: Pick<ServiceContext, 'ports' | 'repositories'>): PolarLibrary {
  function isActive(boatId: string, polarId: string | null): boolean {
    return boats.findBoat(boatId)?.activePolarId === polarId;
  }

  function activatePolar(boatId: string, polarId: string | null): void {
    if (!isActive(boatId, polarId)) boats.updateBoat(boatId, { activePolarId: polarId });
  }

  return {
    activatePolar,

    savePolar: (draft) =>
      runTransaction(() => {
        const id = draft.id ?? ids.createId();
        polars.savePolar({ ...draft, id, updatedAt: clock.getTimeMs() });
        if (draft.id === undefined) activatePolar(draft.boatId, id);
      }),

    deletePolar: (boatId, polarId) =>
      runTransaction(() => {
        if (isActive(boatId, polarId)) activatePolar(boatId, null);
        polars.deletePolar(polarId);
      }),
  };
}
