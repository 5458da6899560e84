import { runSimulation, type SimulationFaults } from '@luffline/dev/simulator';

import { saveStartLine } from '@/services/start/storedLines';
import { buildWaiting, changeSpeed, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import type { TestServer } from '@test/support/startTestServer';

interface SessionSeed {
  faults?: SimulationFaults;
  durationS?: number;
  /** Adds a race with a pinged line, whose gun is this long before the boat reaches the line. */
  lateS?: number;
}

/** Launches a phone that is signed in to Pro on `server` and holds one simulated session. */
export async function launchCoachPhone(
  server: TestServer,
  { lateS, ...simulationOptions }: SessionSeed = {},
) {
  const phone = await launchTestPhone({ apiUrl: server.url });
  const login = await makePro(phone, server);
  const boatId = seedBoat(phone);
  seedPolar(phone, boatId);
  const { trackPoints, meanWind, gunT, startLine } = runSimulation({
    durationS: 3600,
    ...simulationOptions,
  });
  const sessionId = await seedSession(phone, { boatId, trackPoints, windRecords: [meanWind] });

  const { repositories, sessions, account } = phone.services;
  if (lateS !== undefined) {
    saveStartLine(
      repositories,
      { id: 'line-1', sessionId, t: gunT },
      { ...startLine, isDownwindStart: false },
    );
    repositories.races.saveRecord({
      id: 'race-1',
      sessionId,
      gunT: gunT - lateS * 1000,
      finishT: null,
      sequenceStartT: null,
      startLineId: 'line-1',
    });
  }
  await sessions.processor.waitUntilIdle();
  await account.queue.waitUntilIdle();
  return { phone, login, sessionId };
}

/** Launches a Pro phone with one race, sailed at 5.7 kn by the session's boat and by each named rival. */
export async function launchFleetPhone(
  server: TestServer,
  speedsByRivalKn: Record<string, number>,
  ownSteps = changeSpeed(TWO_LAPS, 5.7),
) {
  const phone = await launchTestPhone({ apiUrl: server.url });
  await makePro(phone, server);
  const seedRacer = (boatId: string, steps: typeof ownSteps) =>
    seedSession(phone, {
      boatId,
      trackPoints: buildTrack([...buildWaiting(6), ...steps, ...buildWaiting(6)]),
      windRecords: NORTHERLY_WIND,
    });
  const sessionId = await seedRacer(seedBoat(phone), ownSteps);
  for (const [name, speedKn] of Object.entries(speedsByRivalKn)) {
    await seedRacer(seedBoat(phone, { name, isRival: true }), changeSpeed(TWO_LAPS, speedKn));
  }
  await phone.services.sessions.processor.waitUntilIdle();
  await phone.services.account.queue.waitUntilIdle();
  return { phone, sessionId };
}
