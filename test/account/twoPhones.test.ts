import { DAY_MS, MINUTE_MS } from '@luffline/core';

import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import {
  advanceClocks,
  buildStraightTrack,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const server = setUpTestServer();

let account: TestAccount;
let phone: TestPhone;
let otherPhone: TestPhone;
let boatId: string;
let sessionId: string;

beforeEach(async () => {
  ({ account, phone } = await launchProPhone(server));
  boatId = seedBoat(phone);
  sessionId = await seedSession(phone);
  await syncPhones(phone);
  otherPhone = await launchSignedInPhone(server, account);
  advanceClocks(server, [phone, otherPhone]);
});

/** Syncs both phones, `otherPhone` first, and expects `read` to give `expected` on each. */
async function expectOnBothPhones(read, expected) {
  await syncPhones(otherPhone, phone, otherPhone);
  const results = [phone, otherPhone].map(({ services }) => read(services.repositories));
  expect(results).toMatchObject([expected, expected]);
}

function saveActivePolar({ services }: TestPhone, fields = {}) {
  const polar = { ...DEFAULT_PAYLOADS.polar, id: 'polar-1', boatId, ...fields };
  services.repositories.polars.savePolar(polar);
  services.repositories.boats.updateBoat(polar.boatId, { activePolarId: polar.id });
}

describe('concurrent edits', () => {
  test("keeps a boat's new polar and its later rename", async () => {
    saveActivePolar(phone);
    advanceClocks(server, [phone, otherPhone]);
    otherPhone.services.boats.updateBoat(boatId, { name: 'Osprey' });

    await expectOnBothPhones(({ boats }) => boats.findBoat(boatId), {
      name: 'Osprey',
      activePolarId: 'polar-1',
    });
  });

  test("keeps a session's change of boat and its later rename", async () => {
    const newBoatId = seedBoat(phone, { name: 'Osprey' });
    phone.services.boats.moveSession(sessionId, newBoatId);
    advanceClocks(server, [phone, otherPhone]);
    otherPhone.services.sessions.library.updateSession(sessionId, { name: 'Renamed' });

    await expectOnBothPhones(
      ({ sessions }) => sessions.listSessions(newBoatId),
      [{ name: 'Renamed' }],
    );
  });

  test("never combines one phone's polar columns with the other's targets", async () => {
    saveActivePolar(phone);
    await syncPhones(phone, otherPhone);
    saveActivePolar(phone, { twsBins: [6, 12, 18], targets: [[4.5, 5, 6]] });
    advanceClocks(server, [phone, otherPhone]);
    saveActivePolar(otherPhone, { targets: [[4, 5]] });

    await expectOnBothPhones(({ polars }) => polars.findActivePolar(boatId), {
      twsBins: [6, 12],
      targets: [[4, 5]],
    });
  });

  test('keeps the later edit of a phone whose clock is a day behind', async () => {
    otherPhone = await launchSignedInPhone(server, account, START_T - DAY_MS);
    phone.services.boats.updateBoat(boatId, { name: 'Earlier' });
    advanceClocks(server, [phone, otherPhone]);
    otherPhone.services.boats.updateBoat(boatId, { name: 'Later' });

    await expectOnBothPhones(({ boats }) => boats.findBoat(boatId).name, 'Later');
  });
});

describe('the same entity added on both phones', () => {
  const TRAINING = { name: 'Training', trackPoints: buildStraightTrack(20) };

  function buildEarlierTrack(offsetMs: number) {
    return TRAINING.trackPoints.map((point) => ({ ...point, t: point.t - offsetMs }));
  }

  test('keeps only the later wind', async () => {
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 200, twsKn: 10 });
    advanceClocks(server, [phone, otherPhone]);
    otherPhone.services.weather.wind.saveWind(sessionId, { twdDeg: 220, twsKn: 12 });

    await expectOnBothPhones(
      ({ windRecords }) => windRecords.listRecords(sessionId),
      [{ twdDeg: 220, twsKn: 12 }],
    );
  });

  test.each([
    ['overlap', 1, ['later']],
    ['do not overlap', 40, ['earlier', 'later']],
  ])(
    'of two races that %s (%i min apart), keeps %j',
    async (_description, offsetMin, expectedIds) => {
      function saveRace({ services }: TestPhone, id: string, gunT: number) {
        const times = { gunT, finishT: gunT + 30 * MINUTE_MS };
        services.repositories.races.saveRecord({
          ...DEFAULT_PAYLOADS.race,
          ...times,
          id,
          sessionId,
        });
      }
      saveRace(phone, 'earlier', START_T);
      advanceClocks(server, [phone, otherPhone]);
      saveRace(otherPhone, 'later', START_T + offsetMin * MINUTE_MS);

      await expectOnBothPhones(
        ({ races }) => races.listRecords(sessionId).map(({ id }) => id),
        expectedIds,
      );
    },
  );

  test('keeps one session of a track, with the records of both', async () => {
    const [wind] = NORTHERLY_WIND;
    await seedSession(phone, { ...TRAINING, windRecords: [wind] });
    await seedSession(otherPhone, { ...TRAINING, windRecords: [{ ...wind, t: wind.t + 5000 }] });

    await expectOnBothPhones(
      ({ sessions, windRecords }) =>
        sessions
          .listSessions()
          .filter(({ name }) => name === 'Training')
          .map(({ id }) => windRecords.listRecords(id).length),
      [2],
    );
  });

  test('keeps the name that one phone gave to the track', async () => {
    const renamedId = await seedSession(phone, TRAINING);
    phone.services.sessions.library.updateSession(renamedId, { name: 'Renamed' });
    advanceClocks(server, [phone, otherPhone]);
    await seedSession(otherPhone, TRAINING);

    await syncPhones(phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Club race', 'Renamed']);
  });

  test('keeps two different tracks that have the same times', async () => {
    await seedSession(phone, TRAINING);
    await seedSession(otherPhone, { name: 'Other', trackPoints: buildStraightTrack(20, 90) });

    await syncPhones(phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Club race', 'Other', 'Training']);
  });

  test('keeps one boat, with the sessions and polar of both', async () => {
    await seedSession(phone, { ...TRAINING, boatId: seedBoat(phone, { name: 'Osprey' }) });
    advanceClocks(server, [phone, otherPhone]);
    const laterBoatId = seedBoat(otherPhone, { name: 'osprey', className: 'J70' });
    await seedSession(otherPhone, { boatId: laterBoatId, trackPoints: buildEarlierTrack(DAY_MS) });
    saveActivePolar(otherPhone, { boatId: laterBoatId });

    await expectOnBothPhones(
      ({ boats }) =>
        boats.listBoats().map((boat) => ({ ...boat, ...boats.countSessions(boat.id) })),
      [{ name: 'Kestrel' }, { name: 'Osprey', activePolarId: 'polar-1', activeCount: 2 }],
    );
  });

  test('keeps two boats of one name that have different classes', async () => {
    seedBoat(otherPhone, { name: 'Kestrel', className: 'Dragon' });

    await expectOnBothPhones(({ boats }) => boats.listBoats().length, 2);
  });

  test('keeps two boats of one name that have different hull types', async () => {
    seedBoat(otherPhone, { name: 'Kestrel', className: null, hullType: 'dinghy' });

    await expectOnBothPhones(({ boats }) => boats.listBoats().length, 2);
  });

  test('keeps two boats of one name that sailed different tracks at the same time', async () => {
    await seedSession(phone, { ...TRAINING, boatId: seedBoat(phone, { name: 'Laser' }) });
    await seedSession(otherPhone, { boatId: seedBoat(otherPhone, { name: 'Laser' }) });

    await expectOnBothPhones(({ boats }) => boats.listBoats().length, 3);
  });

  test.each([
    ['one rival when they share a track', 0, 1],
    ['both rivals when they share no track', DAY_MS, 2],
  ])('of two rivals of one name, keeps %s', async (_description, offsetMs, expectedCount) => {
    const rival = { name: 'Rival', isRival: true };
    const trackPoints = buildEarlierTrack(offsetMs);
    await seedSession(phone, { ...TRAINING, boatId: seedBoat(phone, rival) });
    await seedSession(otherPhone, { trackPoints, boatId: seedBoat(otherPhone, rival) });

    await expectOnBothPhones(
      ({ boats }) => boats.listBoats().filter(({ isRival }) => isRival).length,
      expectedCount,
    );
  });

  test('keeps two boats of one name that one phone added', async () => {
    seedBoat(phone, { name: 'Kestrel' });

    await expectOnBothPhones(({ boats }) => boats.listBoats().length, 2);
  });
});
