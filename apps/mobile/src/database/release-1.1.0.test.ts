import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@luffline/core';
import { createMemoryFile } from '@luffline/dev/standIns/files';

import { mergeNotes } from '@/services/sessions/notesService';
import { launchTestPhone } from '@test/support/launchTestPhone';

const STARTED_AT = Date.UTC(2026, 5, 13, 11);

let services;
let repositories;

async function openReleasedDatabase() {
  const databaseDump = readFileSync(require.resolve('@test/fixtures/databases/1.1.0.sql'), 'utf8');
  ({ services } = await launchTestPhone({ databaseDump, startMs: STARTED_AT + HOUR_MS }));
  repositories = services.repositories;
  await services.sessions.processor.waitUntilIdle();
}

async function importReleasedArchive() {
  const bytes = readFileSync(require.resolve('@test/fixtures/databases/1.1.0.luffline'));
  ({ services } = await launchTestPhone());
  repositories = services.repositories;
  await services.archive.importArchive(createMemoryFile('1.1.0.luffline', bytes), {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  await services.sessions.processor.waitUntilIdle();
}

describe.each([
  ['a database', openReleasedDatabase],
  ['an archive', importReleasedArchive],
])('%s from version 1.1.0', (_, loadReleasedData) => {
  let session;

  beforeAll(async () => {
    await loadReleasedData();
    session = repositories.sessions.listSessions().find(({ name }) => name === 'Club race');
  });

  test("keeps the boat's dimensions and instruments", () => {
    expect(repositories.boats.findBoat(session.boatId)).toMatchObject({
      name: 'Kestrel',
      className: 'J/70',
      lengthM: 6.9,
      bowOffsetM: 4,
      instruments: { host: 'gateway.luffline.test', port: 10110, logFactor: 1.05 },
    });
  });

  test('keeps the rival', () => {
    expect(repositories.boats.listBoats()[1]).toMatchObject({ name: 'Merlin', isRival: true });
  });

  test('keeps the active polar', () => {
    expect(repositories.polars.findActivePolar(session.boatId)).toMatchObject({
      twsBins: [10, 14],
      twaBins: [45, 180],
      targets: [
        [6, 6.5],
        [7.5, null],
      ],
    });
  });

  test('keeps the custom timer sequence', () => {
    expect(services.start.sequences.store.getState().customSequences).toMatchObject([
      { name: 'Sprint', marksMin: [1, 0] },
    ]);
  });

  test("keeps the session's settings", () => {
    expect(session).toMatchObject({ headingSource: 'compass', isWindExact: true });
  });

  // Chunks store differences, so the last point depends on every earlier one.
  test('keeps every channel of the track', () => {
    expect(repositories.tracks.listPoints(session.id).at(-1)).toEqual({
      t: STARTED_AT + 1_015_000,
      lat: 50.600257,
      lon: -2.400001,
      sogKn: 6,
      cogDeg: 180,
      headingDeg: 180,
      heelDeg: 15,
      pitchDeg: 2,
      accuracyM: 5,
      stwKn: 5.9,
      twdDeg: 1,
      twsKn: 11,
      segmentIndex: 0,
    });
  });

  test.each([
    ['windRecords', { t: STARTED_AT, twdDeg: 0, twsKn: 10, source: 'manual' }],
    ['marineRecords', { t: STARTED_AT, waveHeightM: 0.5, currentSpeedKn: 1, currentDirDeg: 90 }],
    ['races', { gunT: STARTED_AT, finishT: STARTED_AT + 1_000_000 }],
    ['startLines', { pinLat: 50.6, pinLon: -2.401, boatEndLat: 50.6, boatEndLon: -2.399 }],
    ['markCorrections', { kind: 'moved', positions: [{ lat: 50.6059, lon: -2.4 }] }],
    ['periodCorrections', { startT: STARTED_AT + 1_005_000, isSailing: false }],
    ['dismissedRaces', { startT: STARTED_AT + 1_005_000, endT: STARTED_AT + 1_015_000 }],
  ])("keeps the session's %s", (repositoryName, expectedRecord) => {
    expect(repositories[repositoryName].listRecords(session.id)).toMatchObject([expectedRecord]);
  });

  test('keeps the notes', () => {
    expect(mergeNotes(repositories.sessionNotes.listRecords(session.id))).toEqual({
      result: '1st',
      notes: 'Left paid',
      rigSettings: 'Base + 2',
    });
  });

  test("keeps the coach's answer", () => {
    expect(services.coach.chat.listTurns(session.id)[0]).toMatchObject({
      question: { text: 'How were my tacks?' },
      answer: { text: expect.stringContaining('You made 2 tacks.') },
    });
  });

  test('has a report of the session', () => {
    expect(repositories.analyses.findReport(session.id).totals).toMatchObject({
      pointCount: 204,
      avgSogKn: 6,
    });
  });

  test('has a report of the fleet', () => {
    expect(repositories.fleets.findReport(session.id).races[0].boats).toHaveLength(2);
  });

  test('counts the session in Progress', () => {
    expect(repositories.progress.listSessions([session.boatId])).toMatchObject([
      { bands: [{ bandIndex: 2, avgSogKn: 6 }] },
    ]);
  });

  test('learns a polar from the session', async () => {
    const { grid } = await services.polars.learning.learnPolar(session.boatId);

    expect(grid.twsBins).toEqual([10]);
  });
});

describe('a database from version 1.1.0', () => {
  beforeEach(openReleasedDatabase);

  test('keeps the session in Recently deleted', () => {
    expect(repositories.sessions.listDeletedSessions()).toMatchObject([{ name: 'Training' }]);
  });

  test('keeps the account, with its sync cursor', () => {
    expect(repositories.sync.accounts.findSignedInAccount()).toMatchObject({
      email: 'sam@luffline.test',
      cursor: 21,
    });
  });

  test('keeps the queued question', () => {
    expect(services.coach.chat.listTurns('finished-session')[1]).toMatchObject({
      question: { text: 'How was my start?' },
      request: { status: 'pending' },
    });
  });

  test('keeps the change that was not uploaded', () => {
    const accountId = services.account.credentials.getAccountId();

    expect(repositories.sync.uploads.listPendingChanges(accountId, 10)).toMatchObject([
      { fields: { text: 'How was my start?' } },
    ]);
  });

  test('keeps the clock reading of that change', () => {
    const accountId = services.account.credentials.getAccountId();

    const [{ version }] = repositories.sync.uploads.listPendingChanges(accountId, 10);

    expect(version.clockReadings).toEqual({
      1781350200000: { timeMs: 1781350200000, bootTimeMs: 0 },
    });
  });

  test('keeps the points of the unfinished recording when it is stopped', () => {
    services.recording.recorder.stopRecording();

    expect(repositories.tracks.listPoints('unfinished-session')).toHaveLength(10);
  });

  test('updates Progress when the polar is deactivated', async () => {
    services.polars.library.activatePolar('boat-1', null);
    await services.sessions.processor.waitUntilIdle();

    expect(repositories.progress.listSessions(['boat-1'])).toMatchObject([
      { bands: [{ avgPctPolar: null }] },
    ]);
  });
});
