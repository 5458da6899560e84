import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@luffline/core';

import { findStartLine } from '@/services/start/storedLines';
import { launchTestPhone } from '@test/support/launchTestPhone';

describe('a database from version 1.0.0', () => {
  const FINISHED_ID = 'finished-session';
  const UNFINISHED_ID = 'unfinished-session';
  const STARTED_AT = Date.UTC(2026, 5, 13, 11);
  const databaseDump = readFileSync(require.resolve('@test/fixtures/databases/1.0.0.sql'), 'utf8');
  let services;
  let repositories;

  beforeEach(async () => {
    ({ services } = await launchTestPhone({ databaseDump, startMs: STARTED_AT + HOUR_MS }));
    repositories = services.repositories;
    await services.sessions.processor.waitUntilIdle();
  });

  test('keeps the boat', () => {
    expect(repositories.boats.listBoats()).toMatchObject([
      { id: 'boat-1', name: 'Kestrel', className: 'J/70', hullType: 'keelboat', isRival: false },
    ]);
  });

  test('keeps the active polar', () => {
    expect(repositories.polars.findActivePolar('boat-1')).toMatchObject({
      name: 'Class polar',
      source: 'manual',
      twsBins: [10, 14],
      twaBins: [45, 90],
      targets: [
        [6, 6.5],
        [7, null],
      ],
    });
  });

  test('keeps the custom timer sequence', () => {
    expect(services.start.sequences.store.getState().customSequences).toMatchObject([
      { name: 'Sprint', marksMin: [1, 0], voice: true, horn: true },
    ]);
  });

  test('keeps the finished session', () => {
    expect(repositories.sessions.listSessions('boat-1')).toMatchObject([
      {
        id: FINISHED_ID,
        name: 'Club race',
        startedAt: STARTED_AT,
        endedAt: STARTED_AT + 131_000,
        headingSource: 'compass',
        state: 'processed',
        synced: true,
      },
    ]);
  });

  // Chunks store differences, so the last point depends on every earlier one.
  test('keeps the finished track', () => {
    const trackPoints = repositories.tracks.listPoints(FINISHED_ID);

    expect(trackPoints).toHaveLength(131);
    expect(trackPoints.at(-1)).toMatchObject({
      t: STARTED_AT + 131_000,
      lat: 50.602559,
      lon: -2.400031,
      sogKn: 6,
      cogDeg: 45,
      headingDeg: 45,
      heelDeg: 15,
      pitchDeg: 2,
      accuracyM: 5,
      segmentIndex: 0,
    });
  });

  test('has a report of the finished session', () => {
    expect(repositories.analyses.findReport(FINISHED_ID)).toMatchObject({
      totals: { pointCount: 131, distanceNm: expect.closeTo(0.21) },
      manoeuvres: [{ type: 'tack' }],
    });
  });

  test('counts the finished session in Progress', () => {
    expect(repositories.progress.listSessions(['boat-1'])).toMatchObject([
      { id: FINISHED_ID, hasWindSpeed: true },
    ]);
  });

  test('keeps the wind', () => {
    expect(services.weather.wind.listRecords(FINISHED_ID)).toMatchObject([
      { t: STARTED_AT, twdDeg: 0, twsKn: 10, source: 'manual' },
    ]);
  });

  test('keeps the marine record', () => {
    expect(repositories.marineRecords.listRecords(FINISHED_ID)).toMatchObject([
      { t: STARTED_AT, waveHeightM: 0.5, currentSpeedKn: 1, currentDirDeg: 90 },
    ]);
  });

  test('keeps the race', () => {
    expect(repositories.races.listRecords(FINISHED_ID)).toMatchObject([
      { sequenceStartT: STARTED_AT, gunT: STARTED_AT + 60_000, finishT: STARTED_AT + 130_000 },
    ]);
  });

  test("keeps the race's start line", () => {
    const [race] = repositories.races.listRecords(FINISHED_ID);

    expect(findStartLine(repositories, FINISHED_ID, race)).toMatchObject({
      pin: { lat: expect.closeTo(50.600589, 6), lon: expect.closeTo(-2.400925, 6) },
      boatEnd: { lat: 50.6, lon: -2.4 },
      isDownwindStart: false,
    });
  });

  test('keeps the coach thread, with its queued question', () => {
    expect(services.coach.chat.listTurns(FINISHED_ID)).toMatchObject([
      {
        question: { text: 'How were my tacks?' },
        answer: { text: expect.stringMatching(/^You made 1 tack/) },
      },
      { question: { text: 'How was my start?' }, request: { status: 'pending' } },
    ]);
  });

  test('keeps the account, with its sync cursor', () => {
    expect(repositories.sync.accounts.findSignedInAccount()).toMatchObject({
      email: 'sam@luffline.test',
      cursor: 12,
    });
  });

  test('keeps Pro', () => {
    expect(services.account.entitlement.store.getState().isPro).toBe(true);
  });

  test('keeps the change that was not uploaded', () => {
    const accountId = services.account.credentials.getAccountId();

    expect(repositories.sync.uploads.listPendingChanges(accountId, 10)).toMatchObject([
      {
        fields: { text: 'How was my start?' },
        version: { fieldTimes: { text: STARTED_AT + 600_000 } },
      },
    ]);
  });

  test('recovers the unfinished recording', () => {
    expect(services.recording.recorder.store.getState()).toMatchObject({
      sessionId: UNFINISHED_ID,
      pauseReason: 'interruption',
      elapsedS: 9,
    });
  });

  test('keeps the points of the unfinished recording when it is stopped', () => {
    services.recording.recorder.stopRecording();

    const trackPoints = repositories.tracks.listPoints(UNFINISHED_ID);
    expect(trackPoints).toHaveLength(10);
    expect(trackPoints.at(-1)).toMatchObject({
      t: STARTED_AT + 610_000,
      lat: 50.600177,
      lon: -2.399723,
      sogKn: 6,
      cogDeg: 45,
      heelDeg: null,
    });
  });
});
