import { DAY_MS } from '@luffline/core';
import { runSimulation } from '@luffline/dev/simulator';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';

const BEAM_REACH = {
  trackPoints: buildTrack([{ durationS: 120, headingDeg: 90, speedKn: 6 }]),
  windRecords: NORTHERLY_WIND,
};

let phone;
let boatId;

beforeEach(async () => {
  phone = await launchTestPhone();
  boatId = seedBoat(phone);
});

function seedReachPolar(speedKn) {
  return seedPolar(phone, boatId, { twsBins: [10], twaBins: [90], targets: [[speedKn]] });
}

function findActivePolar() {
  return phone.services.repositories.polars.findActivePolar(boatId);
}

describe('library', () => {
  let library;
  let sessionId;

  beforeEach(async () => {
    library = phone.services.polars.library;
    sessionId = await seedSession(phone, BEAM_REACH);
  });

  async function readPctPolar() {
    await phone.services.sessions.processor.waitUntilIdle();
    return phone.services.repositories.analyses.findReport(sessionId).totals.avgPctPolar;
  }

  test('keeps the earlier polar when another is added', () => {
    seedReachPolar(8);
    seedReachPolar(12);

    expect(phone.services.repositories.polars.listPolars(boatId)).toHaveLength(2);
  });

  test('reprocesses sessions against the polar that was added last', async () => {
    seedReachPolar(8);
    seedReachPolar(12);

    expect(await readPctPolar()).toBe(50);
  });

  test('reprocesses sessions against the polar that is activated', async () => {
    const firstId = seedReachPolar(8);
    seedReachPolar(12);
    await phone.services.sessions.processor.waitUntilIdle();

    library.activatePolar(boatId, firstId);

    expect(await readPctPolar()).toBe(75);
  });

  test('reprocesses sessions when a target of the active polar changes', async () => {
    seedReachPolar(8);
    await phone.services.sessions.processor.waitUntilIdle();

    library.savePolar({ ...findActivePolar(), targets: [[6]] });

    expect(await readPctPolar()).toBe(100);
  });

  test('queues no session when the active polar is renamed', async () => {
    seedReachPolar(8);
    await phone.services.sessions.processor.waitUntilIdle();

    library.savePolar({ ...findActivePolar(), name: 'Flat water' });

    expect(phone.services.repositories.sessions.listSessions()).toMatchObject([
      { state: 'processed' },
    ]);
  });

  test('clears % polar when the active polar is deleted', async () => {
    const polarId = seedReachPolar(8);
    await phone.services.sessions.processor.waitUntilIdle();

    library.deletePolar(boatId, polarId);

    expect(await readPctPolar()).toBeNull();
  });
});

describe('transfer', () => {
  test('rejects a file over 1 MB without reading it', async () => {
    const file = { name: 'video.csv', byteCount: 1024 * 1024 + 1, readBytes: jest.fn() };

    const preview = phone.services.polars.transfer.previewFile(file);

    await expect(preview).rejects.toMatchObject({ code: 'polars.errors.tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('learning', () => {
  const learnPolar = (options) => phone.services.polars.learning.learnPolar(boatId, options);

  test('excludes a session that has no wind speed', async () => {
    await seedSession(phone, BEAM_REACH);
    const { trackPoints } = runSimulation({ startT: START_T + DAY_MS, durationS: 600 });
    await seedSession(phone, { trackPoints });

    expect(await learnPolar()).toMatchObject({ usedSessionCount: 1, totalSessionCount: 2 });
  });

  test('gives the same polar from stored counts as from the track', async () => {
    const { trackPoints, meanWind } = runSimulation({ durationS: 1200 });
    await seedSession(phone, { trackPoints, windRecords: [meanWind] });
    const storedResult = await learnPolar();

    phone.sqlite.run('DELETE FROM polar_aggregates');

    expect(await learnPolar()).toEqual({ ...storedResult, usedSessionCount: 1 });
  });

  test('uses a corrected wind that the processor has not stored yet', async () => {
    const { windRecords } = phone.services.repositories;
    const [record] = windRecords.listRecords(await seedSession(phone, BEAM_REACH));

    windRecords.saveRecord({ ...record, twsKn: 16 });
    phone.setDiskFull(true);

    expect((await learnPolar()).grid.twsBins).toEqual([16]);
  });

  test('learns at the logged wind speed, not the entered one', async () => {
    const trackPoints = BEAM_REACH.trackPoints.map((point) => ({ ...point, twdDeg: 0, twsKn: 16 }));
    await seedSession(phone, { ...BEAM_REACH, trackPoints });

    expect((await learnPolar()).grid.twsBins).toEqual([16]);
  });

  test('ignores the sessions of other boats', async () => {
    await seedSession(phone, { ...BEAM_REACH, boatId: seedBoat(phone, { isRival: true }) });

    expect((await learnPolar()).grid.twsBins).toEqual([]);
  });

  test('reports progress before each session', async () => {
    await seedSession(phone, BEAM_REACH);
    await seedSession(phone, BEAM_REACH);
    const onProgress = jest.fn();

    await learnPolar({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
  });

  test('resolves to null when aborted', async () => {
    await seedSession(phone, BEAM_REACH);

    expect(await learnPolar({ signal: AbortSignal.abort() })).toBeNull();
  });
});
