import type { TimeRange, WindRecord } from '@luffline/core';

import { changeSpeed, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import { loadComparison } from './comparison';

const OTHER_WIND: WindRecord[] = [{ t: START_T, twdDeg: 10, twsKn: 15, source: 'manual' }];
const SECOND_LAP = { startT: START_T + 540_000, endT: START_T + 1_000_000 };

async function seedPair({ ownWind = NORTHERLY_WIND, rivalStartT = START_T } = {}) {
  const phone = await launchTestPhone();
  const { repositories, sessions, start } = phone.services;
  const ownId = await seedSession(phone, {
    trackPoints: buildTrack(TWO_LAPS),
    windRecords: ownWind,
  });
  const rivalId = await seedSession(phone, {
    boatId: seedBoat(phone, { name: 'Tern', isRival: true }),
    trackPoints: buildTrack(changeSpeed(TWO_LAPS, 5.8), { startT: rivalStartT }),
    windRecords: OTHER_WIND,
  });
  const getSession = (id: string) => repositories.sessions.findSession(id)!;
  return {
    ownId,
    addRace: (timeRange: TimeRange) => start.races.addRace(ownId, timeRange),
    getRaceId: () => repositories.races.listRecords(ownId)[0].id,
    compareSessions: (raceId?: string, secondId = rivalId) =>
      loadComparison({ analyzer: sessions.analyzer, repositories }, [
        { session: getSession(ownId), raceId },
        { session: getSession(secondId) },
      ]),
  };
}

test('measures boats that sailed together in the first one’s wind', async () => {
  const { analyses } = (await seedPair()).compareSessions();

  expect(analyses.map(({ report }) => report.wind?.twdDeg)).toEqual([0, 0]);
});

test('uses the second boat’s wind when the first has none', async () => {
  const { analyses } = (await seedPair({ ownWind: [] })).compareSessions();

  expect(analyses.map(({ report }) => report.wind?.twdDeg)).toEqual([10, 10]);
});

test('keeps the sailor’s fetched wind although the rival’s was entered', async () => {
  const ownWind: WindRecord[] = [{ ...NORTHERLY_WIND[0], source: 'marine' }];

  const { analyses } = (await seedPair({ ownWind })).compareSessions();

  expect(analyses.map(({ report }) => report.wind?.twsKn)).toEqual([10, 10]);
});

test('measures sails of different days in their own winds', async () => {
  const { analyses } = (await seedPair({ rivalStartT: START_T - 86_400_000 })).compareSessions();

  expect(analyses.map(({ report }) => report.wind?.twdDeg)).toEqual([0, 10]);
});

test('applies a chosen race to the rival’s whole track', async () => {
  const { addRace, compareSessions, getRaceId } = await seedPair();
  addRace(SECOND_LAP);

  const { analyses } = compareSessions(getRaceId());

  expect(analyses[1].report.totals.durationS).toBe(460);
});

test('compares the legs of each race of a whole session', async () => {
  const { addRace, compareSessions } = await seedPair();

  addRace(SECOND_LAP);

  expect(compareSessions().headToHead?.legs.map(({ raceNumber }) => raceNumber)).toEqual([
    1, 1, 2, 2,
  ]);
});

test('does not race a session against a part of itself', async () => {
  const { ownId, compareSessions } = await seedPair();

  expect(compareSessions(undefined, ownId).headToHead).toBeNull();
});
