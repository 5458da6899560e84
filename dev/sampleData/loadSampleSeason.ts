import { DAY_MS, HOUR_MS } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Boat } from '@/database/schema';
import type { Services } from '@/services/launchServices';
import { saveStartLine } from '@/services/start/storedLines';

import { SIMULATOR_POLAR } from '../simulator';
import { createSeasonPlan, type SessionPlan } from './seasonPlan';
import { simulateSession } from './simulateSession';

/** Identifies the sample boats, also after a rename. */
const CLASS_NAME = 'Sample class';
const START_HOUR_UTC = 11;
const SEASON_PLAN = createSeasonPlan();

export const SAMPLE_SESSION_COUNT = SEASON_PLAN.length;

function findSampleBoat({ boats }: ReadOnlyRepositories, isRival: boolean): Boat | undefined {
  return boats
    .listBoats()
    .find((boat) => boat.className === CLASS_NAME && boat.isRival === isRival);
}

/** The season is dated from the day on which its boats were created. */
function calculateStartT({ createdAt }: Boat, { ageDays }: SessionPlan): number {
  const dayIndex = Math.floor(createdAt / DAY_MS) - ageDays;
  return dayIndex * DAY_MS + START_HOUR_UTC * HOUR_MS;
}

export function listMissingPlans(repositories: ReadOnlyRepositories): SessionPlan[] {
  const { sessions } = repositories;
  const storedSessions = [...sessions.listSessions(), ...sessions.listDeletedSessions()];
  const ownBoat = findSampleBoat(repositories, false);
  const rivalBoat = findSampleBoat(repositories, true);
  return SEASON_PLAN.filter((plan) => {
    const boat = plan.isRival ? rivalBoat : ownBoat;
    return !storedSessions.some(
      ({ boatId, startedAt }) => boatId === boat?.id && startedAt === calculateStartT(boat, plan),
    );
  });
}

function findOrCreateBoat({ boats, polars, repositories }: Services, isRival: boolean): Boat {
  if (!findSampleBoat(repositories, isRival)) {
    const name = isRival ? 'Tern' : 'Sandpiper';
    const boatId = boats.createBoat({ name, className: CLASS_NAME, hullType: 'keelboat', isRival });
    polars.library.savePolar({
      ...SIMULATOR_POLAR,
      boatId,
      name: 'Class polar',
      source: 'imported',
    });
  }
  const boat = findSampleBoat(repositories, isRival);
  if (!boat) throw new Error(`no visible boat has className "${CLASS_NAME}" after its creation`);
  return boat;
}

function saveSession(
  { ports, repositories, sessions }: Services,
  boat: Boat,
  plan: SessionPlan,
): void {
  const { name, twdDeg, twsKn } = plan;
  const startT = calculateStartT(boat, plan);
  const { trackPoints, races } = simulateSession(plan, startT);
  const sessionId = sessions.library.createSession({ name, boatId: boat.id, trackPoints });
  // A rival's track arrives as a GPX file, which has no wind or races.
  if (plan.isRival) return;

  const wind = { t: startT, twdDeg, twsKn, source: 'manual' } as const;
  repositories.windRecords.saveRecord({ ...wind, id: ports.ids.createId(), sessionId });
  for (const { line, gunT, finishT } of races) {
    const startLineId = ports.ids.createId();
    const lineRecord = { id: startLineId, sessionId, t: gunT };
    saveStartLine(repositories, lineRecord, { ...line, isDownwindStart: false });
    const race = { gunT, finishT, sequenceStartT: null, startLineId };
    repositories.races.saveRecord({ ...race, id: ports.ids.createId(), sessionId });
  }
}

/**
 * Stores and analyses the sample sessions one at a time. It adds only those that are missing, so
 * it resumes after an interruption, and a repeated or concurrent call adds nothing twice.
 */
export async function loadSampleSeason(services: Services): Promise<void> {
  const { repositories, sessions, settingsStore } = services;
  const ownBoat = findOrCreateBoat(services, false);
  const rivalBoat = findOrCreateBoat(services, true);
  settingsStore.setState({ activeBoatId: ownBoat.id });

  for (const plan of SEASON_PLAN) {
    await services.ports.clock.yieldToUi();
    if (!listMissingPlans(repositories).includes(plan)) continue;
    repositories.runTransaction(() =>
      saveSession(services, plan.isRival ? rivalBoat : ownBoat, plan),
    );
    await sessions.processor.waitUntilIdle();
  }
}
