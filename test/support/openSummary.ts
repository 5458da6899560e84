import type { TrackPoint, WindRecord } from '@luffline/core';

import { NORTHERLY_WIND } from './buildTrack';
import { launchTestPhone, type TestPhone } from './launchTestPhone';
import { renderApp } from './renderApp';
import { seedBoat, seedSession } from './seedPhone';

export interface SeededSummary {
  phone: TestPhone;
  boatId: string;
  sessionId: string;
}

interface SummaryOptions {
  trackPoints?: TrackPoint[];
  windRecords?: WindRecord[];
  /** Appended to the session's URL. */
  urlSuffix?: string;
  /** Runs after the session is stored and before it is opened. */
  prepare?(seeded: SeededSummary): unknown;
}

/** Stores a session, by default one tack in `NORTHERLY_WIND`, and opens its route. */
export async function openSummary(options: SummaryOptions = {}): Promise<SeededSummary> {
  const { trackPoints, windRecords = NORTHERLY_WIND, urlSuffix = '', prepare } = options;
  const phone = await launchTestPhone();
  const boatId = seedBoat(phone);
  const sessionId = await seedSession(phone, { boatId, trackPoints, windRecords });
  await prepare?.({ phone, boatId, sessionId });
  await phone.services.sessions.processor.waitUntilIdle();
  await renderApp(phone, `/sessions/${sessionId}${urlSuffix}`);
  return { phone, boatId, sessionId };
}
