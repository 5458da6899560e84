import { readFileSync } from 'node:fs';

import { DAY_MS, HOUR_MS } from '@luffline/core';
import { createManualClock } from '@luffline/dev/standIns/clock';

import { buildTackTrack, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { startTimer } from '@test/support/runTimer';
import { seedSession } from '@test/support/seedPhone';

const readColumn = ({ sqlite }, source) => sqlite.exec(source)[0].values.flat();

function readFileSizeMb(phone) {
  const source = 'SELECT page_count * page_size >> 20 FROM pragma_page_count, pragma_page_size';
  return readColumn(phone, source)[0];
}

/** Stores a session of 30 MB, and removes it permanently. */
async function purgeLargeSession(phone) {
  const trackPoints = buildTackTrack().map((point) => ({ ...point, t: point.t - DAY_MS }));
  const sessionId = await seedSession(phone, { trackPoints });
  const { library } = phone.services.sessions;
  library.deleteSession(sessionId);
  phone.sqlite.run('INSERT INTO track_chunks VALUES (?, 1, 0, zeroblob(30 << 20))', [sessionId]);
  library.purgeSession(sessionId);
  await phone.services.compactor.waitUntilIdle();
}

test('removing a session shrinks the file to the space reserved for a recording', async () => {
  const phone = await launchTestPhone();

  await purgeLargeSession(phone);

  expect(readFileSizeMb(phone)).toBe(8);
});

describe('a database from version 1.0.0', () => {
  const SESSION_ID = 'finished-session';
  const databaseDump = `${readFileSync(require.resolve('@test/fixtures/databases/1.0.0.sql'))};
    INSERT INTO track_chunks SELECT session_id, value, point_count, columns
    FROM track_chunks, json_each('[1, 2]')`;
  let phone;
  let originalChunks;
  let resumeWork;

  const listChunks = ({ services }) => [...services.repositories.tracks.listChunks(SESSION_ID)];
  const listChunkTypes = () => readColumn(phone, 'SELECT typeof(columns) FROM track_chunks');

  function finishCompaction() {
    resumeWork();
    return phone.services.compactor.waitUntilIdle();
  }

  // Suspends the app's background work once the first of the three chunks is packed.
  beforeEach(async () => {
    const pendingYields = [];
    const clock = createManualClock(START_T + HOUR_MS);
    clock.yieldToUi = () => new Promise((resolve) => pendingYields.push(resolve));
    resumeWork = () => pendingYields.splice(0).forEach((resolve) => resolve());
    phone = await launchTestPhone({ databaseDump, ports: { clock } });
    originalChunks = readColumn(phone, 'SELECT columns FROM track_chunks').map((json) =>
      JSON.parse(json),
    );
    while (listChunkTypes()[0] === 'text') await resumeWork();
    clock.yieldToUi = () => Promise.resolve();
  });

  test('has its whole track while only part of it is packed', () => {
    expect(listChunkTypes()).toEqual(['blob', 'text', 'text']);
    expect(listChunks(phone)).toEqual(originalChunks);
  });

  test('is packed whole by the launch after process death', async () => {
    const restartedPhone = await phone.restart();
    await restartedPhone.services.compactor.waitUntilIdle();

    expect(listChunkTypes()).toEqual(['blob', 'blob', 'blob']);
    expect(listChunks(restartedPhone)).toEqual(originalChunks);
  });

  test('keeps its whole track when the disk fills', async () => {
    phone.setDiskFull(true);

    await finishCompaction();

    expect(listChunks(phone)).toEqual(originalChunks);
  });

  test('is packed once a full disk has space again', async () => {
    phone.setDiskFull(true);
    await finishCompaction();

    phone.setDiskFull(false);
    await finishCompaction();

    expect(listChunkTypes()).toEqual(['blob', 'blob', 'blob']);
  });

  describe('once it is packed and has no recording', () => {
    beforeEach(async () => {
      await finishCompaction();
      phone.services.recording.recorder.stopRecording();
    });

    test('frees disk after the next launch', async () => {
      const restartedPhone = await phone.restart();

      await purgeLargeSession(restartedPhone);

      expect(readFileSizeMb(restartedPhone)).toBe(8);
    });

    test('is not rewritten when the app enters the background', () => {
      phone.standIns.appState.setForeground(false);

      expect(readColumn(phone, 'PRAGMA auto_vacuum')).toEqual([0]);
    });

    test('is not rewritten by a launch during a countdown', async () => {
      await startTimer(phone);

      await phone.restart();

      expect(readColumn(phone, 'PRAGMA auto_vacuum')).toEqual([0]);
    });
  });

  test('is not rewritten by a launch during a recording', async () => {
    await finishCompaction();

    await phone.restart();

    expect(readColumn(phone, 'PRAGMA auto_vacuum')).toEqual([0]);
  });
});
