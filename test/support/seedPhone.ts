import { DAY_MS, type TrackPoint, type WindRecord } from '@luffline/core';
import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import type { BoatDetails } from '@/services/boats/boatService';
import type { PolarDraft } from '@/services/polars/polarLibrary';

import { buildTackTrack, NORTHERLY_WIND } from './buildTrack';
import type { TestPhone } from './launchTestPhone';

interface SessionSeed {
  name?: string;
  boatId?: string;
  trackPoints?: TrackPoint[];
  windRecords?: WindRecord[];
}

/** Returns the boat's id. */
export function seedBoat({ services }: TestPhone, details: Partial<BoatDetails> = {}) {
  const defaults = { name: 'Kestrel', className: 'J/70', isRival: false };
  return services.boats.createBoat({ ...defaults, hullType: 'keelboat', ...details });
}

/** Stores and processes a session, by default one tack by the active boat. Returns its id. */
export async function seedSession(phone: TestPhone, seed: SessionSeed = {}) {
  const { boats, ports, repositories, sessions } = phone.services;
  const sessionId = sessions.library.createSession({
    name: seed.name ?? 'Club race',
    boatId: seed.boatId ?? boats.findActiveBoat()?.id ?? seedBoat(phone),
    trackPoints: seed.trackPoints ?? buildTackTrack(),
  });
  for (const windRecord of seed.windRecords ?? []) {
    repositories.windRecords.saveRecord({ ...windRecord, id: ports.ids.createId(), sessionId });
  }
  await sessions.processor.waitUntilIdle();
  return sessionId;
}

/** Seeds one tack a day in a northerly wind, and returns the sessions' ids, oldest first. */
export async function seedSeason(phone: TestPhone, sessionCount: number) {
  const sessionIds = [];
  for (let day = 0; day < sessionCount; day += 1) {
    const moveToDay = <Item extends { t: number }>(item: Item) => ({
      ...item,
      t: item.t + day * DAY_MS,
    });
    const trackPoints = buildTackTrack().map(moveToDay);
    sessionIds.push(
      await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND.map(moveToDay) }),
    );
  }
  return sessionIds;
}

/** Adds an active polar to the boat, by default the simulator's. Returns its id. */
export function seedPolar(
  { services }: TestPhone,
  boatId: string,
  draft: Partial<PolarDraft> = {},
) {
  const defaults = { ...SIMULATOR_POLAR, boatId, name: 'Class polar' };
  services.polars.library.savePolar({ ...defaults, source: 'manual', ...draft });
  return services.repositories.polars.findActivePolar(boatId)!.id;
}
