import { DAY_MS, HOUR_MS } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Services } from '@/services/launchServices';

import { simulateFleet } from './simulateFleet';

/** Identifies the fleet's boats, also after a rename. */
const CLASS_NAME = 'Sample fleet';
/** The first is the sailor's own. */
const BOAT_NAMES = ['Petrel', 'Avocet', 'Curlew', 'Dunlin', 'Fulmar', 'Gannet', 'Plover', 'Skua'];
const RACE_INDICES = [0, 1];
/** After the sample season's sessions of that day. */
const START_HOUR_UTC = 16;

export function hasSampleFleet({ boats }: Pick<ReadOnlyRepositories, 'boats'>): boolean {
  return boats.listBoats().some(({ className }) => className === CLASS_NAME);
}

/** Stores yesterday's two races as imported tracks, without wind or race records. */
export async function loadSampleFleet({
  boats,
  ports,
  repositories,
  sessions,
}: Services): Promise<void> {
  if (hasSampleFleet(repositories)) return;
  const startT =
    (Math.floor(ports.clock.getTimeMs() / DAY_MS) - 1) * DAY_MS + START_HOUR_UTC * HOUR_MS;
  const races = RACE_INDICES.map((raceIndex) =>
    simulateFleet(BOAT_NAMES.length, startT, raceIndex),
  );
  repositories.runTransaction(() =>
    BOAT_NAMES.forEach((name, index) =>
      sessions.library.createSession({
        name: 'Squad racing',
        boatId: boats.createBoat({
          name,
          className: CLASS_NAME,
          hullType: 'keelboat',
          isRival: index > 0,
        }),
        trackPoints: races.flatMap((race) => race[index].trackPoints),
      }),
    ),
  );
  await sessions.processor.waitUntilIdle();
}
