import { changeSpeed, TWO_LAPS } from './buildRace';
import { buildTrack, NORTHERLY_WIND } from './buildTrack';
import { launchTestPhone } from './launchTestPhone';
import { renderApp } from './renderApp';
import { seedBoat, seedSession } from './seedPhone';
import { makePro } from './setPro';

/** Kestrel is the sailor's own. */
const SPEEDS_KN = { Kestrel: 5.5, Tern: 6, Petrel: 5.25, Skua: 5 };

export async function seedFleet(speedsKn: Record<string, number> = SPEEDS_KN, steps = TWO_LAPS) {
  const phone = await launchTestPhone();
  await makePro(phone);
  const ids: Record<string, string> = {};
  for (const [name, speedKn] of Object.entries(speedsKn)) {
    ids[name] = await seedSession(phone, {
      name: `${name} track`,
      boatId: seedBoat(phone, { name, isRival: name !== 'Kestrel' }),
      trackPoints: buildTrack(changeSpeed(steps, speedKn)),
      windRecords: NORTHERLY_WIND,
    });
  }
  return { phone, ids };
}

/** Opens the fleet through a rival's session. */
export async function openFleet(urlSuffix = '') {
  const { phone, ids } = await seedFleet();
  await renderApp(phone, `/sessions/${ids.Skua}/fleet${urlSuffix}`);
  return { phone, ids };
}
