import { launchProPhone, syncPhones } from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';

import { loadHeatmap, loadProgress } from './progress';

const server = setUpTestServer();

/** Stores 300 s at 6 kn and 300 s at 2 kn, in 10 kn of wind. */
async function seedSimulatedSession(phone: TestPhone) {
  const { repositories, sessions } = phone.services;
  const boatId = seedBoat(phone);
  const trackPoints = buildTrack([
    { durationS: 301, headingDeg: 90, speedKn: 6 },
    { durationS: 300, headingDeg: 90, speedKn: 2 },
  ]);
  const sessionId = await seedSession(phone, { boatId, trackPoints, windRecords: NORTHERLY_WIND });
  async function readProgress() {
    await sessions.processor.waitUntilIdle();
    return loadProgress(repositories, boatId);
  }
  return { phone, repositories, boatId, sessionId, readProgress };
}

test('aggregates a session when it is processed', async () => {
  const { readProgress } = await seedSimulatedSession(await launchTestPhone());

  expect((await readProgress()).bands[2]).toMatchObject({ metric: 'sog', best: { value: 4 } });
});

test('counts only the race once one is added', async () => {
  const { phone, sessionId, readProgress } = await seedSimulatedSession(await launchTestPhone());

  phone.services.start.races.addRace(sessionId, { startT: START_T, endT: START_T + 300_000 });

  expect((await readProgress()).bands[2].best?.value).toBe(6);
});

test('maps % polar once the boat has a polar', async () => {
  const { phone, repositories, boatId, readProgress } = await seedSimulatedSession(
    await launchTestPhone(),
  );

  seedPolar(phone, boatId);

  expect(loadHeatmap(repositories, (await readProgress()).venues[0]).metric).toBe('pctPolar');
});

test('moves a session to the band of its edited wind speed', async () => {
  const { phone, sessionId, readProgress } = await seedSimulatedSession(await launchTestPhone());

  phone.services.weather.wind.saveWind(sessionId, { twdDeg: 0, twsKn: 18 });

  expect((await readProgress()).bands.map(({ results }) => results.length)).toEqual([
    0, 0, 0, 0, 1,
  ]);
});

test('recomputes % polar when another polar becomes active', async () => {
  const { phone, boatId, readProgress } = await seedSimulatedSession(await launchTestPhone());
  seedPolar(phone, boatId);
  await readProgress();

  seedPolar(phone, boatId, { twsBins: [10], twaBins: [60, 120], targets: [[8], [8]] });

  expect((await readProgress()).bands[2].best?.value).toBeCloseTo(50);
});

test('excludes a deleted session', async () => {
  const { repositories, sessionId, readProgress } = await seedSimulatedSession(
    await launchTestPhone(),
  );

  repositories.sessions.deleteSession(sessionId, START_T);

  expect((await readProgress()).sessions).toEqual([]);
});

test('excludes a session that is moved to a rival’s boat', async () => {
  const { phone, repositories, sessionId, readProgress } = await seedSimulatedSession(
    await launchTestPhone(),
  );

  repositories.sessions.updateSession(sessionId, { boatId: seedBoat(phone, { isRival: true }) });

  expect((await readProgress()).sessions).toEqual([]);
});

test('has no sessions for a rival’s boat', async () => {
  const { repositories, boatId, readProgress } = await seedSimulatedSession(
    await launchTestPhone(),
  );

  repositories.boats.updateBoat(boatId, { isRival: true });

  expect((await readProgress()).sessions).toEqual([]);
});

test('excludes the sessions of an account that is signed out', async () => {
  const { phone, readProgress } = await seedSimulatedSession((await launchProPhone(server)).phone);
  await syncPhones(phone);

  await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });

  expect((await readProgress()).sessions).toEqual([]);
});
