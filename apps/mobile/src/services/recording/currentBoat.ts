import { createCurrentBoatStore, type CurrentBoatStore } from '@/store/currentBoatStore';

import type { BoatService } from '../boats/boatService';
import type { ServiceContext } from '../context';

export interface CurrentBoatService {
  store: CurrentBoatStore;
  /** Applies to the session in progress as well as to later ones. */
  selectBoat(boatId: string): void;
}

interface CurrentBoatDependencies extends Pick<
  ServiceContext,
  'repositories' | 'databaseStore' | 'settingsStore'
> {
  boats: BoatService;
}

export function launchCurrentBoatService({
  repositories,
  databaseStore,
  settingsStore,
  boats,
}: CurrentBoatDependencies): CurrentBoatService {
  const store = createCurrentBoatStore();

  function reloadBoat(): void {
    const session = repositories.sessions.findUnfinishedSession();
    const sessionBoat = session && repositories.boats.findBoat(session.boatId);
    store.setState({ boat: sessionBoat ?? boats.findActiveBoat() });
  }

  databaseStore.subscribe(reloadBoat);
  settingsStore.subscribe(reloadBoat);
  reloadBoat();

  return {
    store,
    selectBoat(boatId) {
      const session = repositories.sessions.findUnfinishedSession();
      if (session) boats.moveSession(session.id, boatId);
      settingsStore.setState({ activeBoatId: boatId });
    },
  };
}
