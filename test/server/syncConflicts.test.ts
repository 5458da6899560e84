import { DAY_MS } from '@luffline/core';

import { buildChange, buildChunk, buildTombstone } from './buildChanges';
import { setUpSyncAccount } from './setUpSyncAccount';
import { START_MS } from './setUpTestServer';

const BOAT = buildChange('boat');
const POLAR = buildChange('polar');
const SESSION = buildChange('session');
const WIND_RECORD = buildChange('windRecord');
const CHUNK = buildChunk();

const { sendRequest, pushChanges, pullPage, pullPageAfter } = setUpSyncAccount();

describe('edits', () => {
  test('keeps the later edit although it arrives first', async () => {
    await pushChanges([buildChange('boat', { name: 'Later', updatedAt: 3000 })]);
    await pushChanges([buildChange('boat', { name: 'Earlier', updatedAt: 2000 })]);

    expect((await pullPage()).changes[0].payload.name).toBe('Later');
  });

  test.each([
    ['device-a', 'device-b'],
    ['device-b', 'device-a'],
  ])('gives a tie to the greater device id when %s pushes before %s', async (firstId, secondId) => {
    for (const deviceId of [firstId, secondId]) {
      await pushChanges([buildChange('boat', { name: deviceId })], { deviceId });
    }

    expect((await pullPage()).changes[0].payload.name).toBe('device-b');
  });

  test('keeps edits to different fields', async () => {
    const polarEdit = buildChange('boat', { activePolarId: 'polar-1', updatedAt: 2000 });
    const rename = buildChange('boat', { name: 'Osprey', updatedAt: 3000 });

    await pushChanges([{ ...rename, fieldTimes: { activePolarId: 1000 } }]);
    await pushChanges([{ ...polarEdit, fieldTimes: { name: 1000 } }]);

    const [{ payload }] = (await pullPage()).changes;
    expect(payload).toMatchObject({ name: 'Osprey', activePolarId: 'polar-1' });
  });

  test('keeps a field that a later push from version 1.0.0 omits', async () => {
    await pushChanges([BOAT, buildChange('session', { isWindExact: true })]);

    await pushChanges([
      buildChange('session', { name: 'Renamed', isWindExact: undefined, updatedAt: 2000 }),
    ]);

    const [, { payload }] = (await pullPage()).changes;
    expect(payload).toMatchObject({ name: 'Renamed', isWindExact: true });
  });

  test('rejects a field time that is not a number', async () => {
    const { status } = await pushChanges([{ ...BOAT, fieldTimes: { name: 'yesterday' } }]);

    expect(status).toBe(400);
  });

  test("clamps a future time to the server's clock", async () => {
    await pushChanges([buildChange('boat', { updatedAt: START_MS + DAY_MS })]);

    expect((await pullPage()).changes[0].updatedAt).toBe(START_MS);
  });

  test('delivers the winner again after a push that loses', async () => {
    await pushChanges([BOAT]);

    const page = await pullPageAfter(() => pushChanges([buildChange('boat', { updatedAt: 1 })]));

    expect(page.changes).toEqual([BOAT]);
  });

  test('keeps the first version of a chunk', async () => {
    await pushChanges([BOAT, SESSION], { chunks: [CHUNK] });
    await pushChanges([], { chunks: [buildChunk({ sogKn: 9 })] });

    expect((await pullPage()).chunks).toEqual([CHUNK]);
  });

  test('stores nothing of a push that refers to an unknown parent', async () => {
    const { status, body } = await pushChanges([BOAT, WIND_RECORD]);

    expect([status, body.code]).toEqual([409, 'api.errors.resyncRequired']);
    expect((await pullPage()).changes).toEqual([]);
  });
});

describe('deleting a session', () => {
  const RESTORED_SESSION = buildChange('session', { restoreCount: 1 });
  const PAGE_AFTER_DELETION = {
    changes: [BOAT, { entityId: 'session-1', payload: null }],
    chunks: [],
  };
  const PAGE_AFTER_RESTORE = { changes: [BOAT, RESTORED_SESSION, WIND_RECORD], chunks: [CHUNK] };

  function restoreSession() {
    return pushChanges([RESTORED_SESSION, WIND_RECORD], { chunks: [CHUNK] });
  }

  beforeEach(async () => {
    await pushChanges([BOAT, SESSION, WIND_RECORD], { chunks: [CHUNK] });
    await sendRequest('DELETE /sessions/session-1?restoreCount=0');
  });

  test('leaves a tombstone, without records or track', async () => {
    expect(await pullPage()).toMatchObject(PAGE_AFTER_DELETION);
  });

  test('ignores later edits from a device that has not seen the deletion', async () => {
    const edit = buildChange('session', { updatedAt: START_MS + DAY_MS });

    const { status } = await pushChanges([edit, WIND_RECORD], { chunks: [CHUNK] });

    expect(status).toBe(204);
    expect(await pullPage()).toMatchObject(PAGE_AFTER_DELETION);
  });

  test('accepts a restore with its records and track', async () => {
    await restoreSession();

    expect(await pullPage()).toMatchObject(PAGE_AFTER_RESTORE);
  });

  test('answers a deletion replayed after a restore by delivering the whole session', async () => {
    await restoreSession();

    const page = await pullPageAfter(() =>
      sendRequest('DELETE /sessions/session-1?restoreCount=0'),
    );

    expect(page).toMatchObject(PAGE_AFTER_RESTORE);
  });

  test.each(['?restoreCount=1', ''])(
    'deletes a restored session with query "%s"',
    async (query) => {
      await restoreSession();

      await sendRequest(`DELETE /sessions/session-1${query}`);

      expect(await pullPage()).toMatchObject(PAGE_AFTER_DELETION);
    },
  );
});

test('revives a boat whose tombstone arrived first, as after a restored backup', async () => {
  await pushChanges([buildTombstone('boat')]);

  await pushChanges([BOAT, SESSION]);

  expect((await pullPage()).changes).toMatchObject([{ payload: BOAT.payload }, SESSION]);
});

describe('deleting a boat', () => {
  const BOAT_TOMBSTONE = buildTombstone('boat');

  beforeEach(() => pushChanges([BOAT, POLAR]));

  test('delivers a tombstone and no polar', async () => {
    await pushChanges([BOAT_TOMBSTONE]);

    expect((await pullPage()).changes).toEqual([BOAT_TOMBSTONE]);
  });

  test('keeps a boat that has a session, and delivers it again with its polar', async () => {
    await pushChanges([SESSION]);

    const page = await pullPageAfter(() => pushChanges([BOAT_TOMBSTONE]));

    expect(page.changes).toEqual([BOAT, SESSION, POLAR]);
  });

  test('deletes a boat in the same push as its last session', async () => {
    await pushChanges([SESSION]);

    await pushChanges([BOAT_TOMBSTONE, buildTombstone('session')]);

    expect((await pullPage()).changes).toEqual([buildTombstone('session'), BOAT_TOMBSTONE]);
  });

  test('revives the boat and its polar when a session arrives for it', async () => {
    await pushChanges([BOAT_TOMBSTONE]);

    const page = await pullPageAfter(() => pushChanges([SESSION]));

    expect(page.changes).toMatchObject([{ ...BOAT, updatedAt: 2000 }, SESSION, POLAR]);
  });
});
