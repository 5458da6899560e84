import { DAY_MS } from '@luffline/core';

import { changeSpeed, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedPolar, seedSeason, seedSession } from '@test/support/seedPhone';

/** Before the 20 sessions of `seedSeason`, so the session stores no report. */
const OLD_START_T = START_T - DAY_MS;

let phone;
let boatId;
let sessionId;

function buildGrid(speedKn) {
  return { twsBins: [10], twaBins: [45, 180], targets: [[speedKn], [speedKn]] };
}

function editPolar(speedKn) {
  const { polars, repositories } = phone.services;
  polars.library.savePolar({
    ...repositories.polars.findActivePolar(boatId),
    ...buildGrid(speedKn),
  });
}

function seedOldSession(sessionBoatId, steps, windRecords = NORTHERLY_WIND) {
  return seedSession(phone, {
    boatId: sessionBoatId,
    trackPoints: buildTrack(steps, { startT: OLD_START_T }),
    windRecords: windRecords.map((record) => ({ ...record, t: OLD_START_T })),
  });
}

async function readBands({ services } = phone) {
  await services.sessions.processor.waitUntilIdle();
  return services.repositories.progress.listSessions([boatId])[0].bands;
}

beforeEach(async () => {
  phone = await launchTestPhone();
  boatId = seedBoat(phone);
  seedPolar(phone, boatId, buildGrid(6));
  sessionId = await seedOldSession(boatId, TWO_LAPS);
  await seedSeason(phone, 20);
});

test('updates the Progress of an old session without its track when the polar is edited', async () => {
  phone.sqlite.run('DELETE FROM track_chunks WHERE session_id = ?', [sessionId]);

  editPolar(8);

  expect(await readBands()).toMatchObject([{ avgPctPolar: 75 }]);
});

test('updates the Progress of an old session without its track when a polar is activated', async () => {
  phone.sqlite.run('DELETE FROM track_chunks WHERE session_id = ?', [sessionId]);

  seedPolar(phone, boatId, buildGrid(12));

  expect(await readBands()).toMatchObject([{ avgPctPolar: 50 }]);
});

test('removes % polar from the Progress of an old session when the polar is deleted', async () => {
  const { polars } = phone.services.repositories;

  polars.deletePolar(polars.findActivePolar(boatId).id);

  expect(await readBands()).toMatchObject([{ avgPctPolar: null }]);
});

test("applies the new boat's polar to a session that is moved during the update", async () => {
  editPolar(8);
  boatId = seedBoat(phone);
  seedPolar(phone, boatId, buildGrid(12));

  phone.services.sessions.library.updateSession(sessionId, { boatId });

  expect(await readBands()).toMatchObject([{ avgPctPolar: 50 }]);
});

test("keeps the report of an old session's fleet, without the rival's track", async () => {
  const { fleets } = phone.services.repositories;
  const rivalId = await seedOldSession(
    seedBoat(phone, { isRival: true }),
    changeSpeed(TWO_LAPS, 5),
  );
  phone.sqlite.run('DELETE FROM track_chunks WHERE session_id = ?', [rivalId]);

  editPolar(8);
  await phone.services.sessions.processor.waitUntilIdle();

  expect(fleets.findReport(sessionId).races[0].boats).toHaveLength(2);
});

test('still analyses a session whose wind changed before the polar did', async () => {
  const { windRecords } = phone.services.repositories;
  windRecords.saveRecord({ ...windRecords.listRecords(sessionId)[0], twsKn: 16 });

  editPolar(8);

  expect(await readBands()).toMatchObject([{ bandIndex: 3 }]);
});

test('applies a polar that is edited again during the update', async () => {
  const { progress } = phone.services.repositories;
  const { updateAggregates } = progress;
  jest.spyOn(progress, 'updateAggregates').mockImplementationOnce((updates) => {
    editPolar(12);
    updateAggregates(updates);
  });

  editPolar(8);

  expect(await readBands()).toMatchObject([{ avgPctPolar: 50 }]);
});

test('completes at the next launch an update that process death interrupted', async () => {
  editPolar(8);

  expect(await readBands(await phone.restart())).toMatchObject([{ avgPctPolar: 75 }]);
});

test("analyses a member's whole fleet again if its wind changes during the update", async () => {
  const { repositories, sessions } = phone.services;
  await seedOldSession(seedBoat(phone, { isRival: true }), changeSpeed(TWO_LAPS, 5), []);
  editPolar(8);
  sessions.processor.prioritizeSession(sessionId);
  const unsubscribe = sessions.processor.store.subscribe(() => {
    unsubscribe();
    const [record] = repositories.windRecords.listRecords(sessionId);
    repositories.windRecords.saveRecord({ ...record, twsKn: 16 });
  });

  await sessions.processor.waitUntilIdle();

  expect(repositories.fleets.findReport(sessionId).windSeries[0].twsKn).toBe(16);
});
