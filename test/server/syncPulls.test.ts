import { gzipSync } from 'node:zlib';

import { ENTITY_PAYLOAD_SCHEMAS } from '@luffline/protocol';

import { buildChange, buildChunk, buildTombstone } from './buildChanges';
import { setUpSyncAccount } from './setUpSyncAccount';
import { START_MS } from './setUpTestServer';

const BOAT = buildChange('boat');
const SESSION = buildChange('session');

const { sendRequest, pushChanges, pullPage } = setUpSyncAccount();

test.each(Object.keys(ENTITY_PAYLOAD_SCHEMAS))('returns a pushed %s unchanged', async (type) => {
  await pushChanges([buildChange(type), SESSION, BOAT]);

  expect((await pullPage()).changes).toContainEqual(buildChange(type));
});

test.each([{ 'Content-Encoding': 'gzip' }, { 'Content-Type': 'application/gzip' }])(
  'reads a gzipped push with the header %j',
  async (headers) => {
    const chunks = [buildChunk({ pointCount: 3600 })];
    const body = gzipSync(JSON.stringify({ deviceId: 'a', changes: [BOAT, SESSION], chunks }));

    await sendRequest('POST /sync/push', { body, headers });

    expect((await pullPage()).chunks).toEqual(chunks);
  },
);

test('gzips a page that holds a track', async () => {
  await pushChanges([BOAT, SESSION], { chunks: [buildChunk({ pointCount: 3600 })] });

  expect((await sendRequest('GET /sync/pull')).headers['content-encoding']).toBe('gzip');
});

test('returns no rows to a device that is up to date', async () => {
  await pushChanges([BOAT, SESSION], { chunks: [buildChunk()] });

  expect(await pullPage({ since: 3 })).toEqual({
    changes: [],
    chunks: [],
    revision: 3,
    latestRevision: 3,
    checkpoint: expect.any(String),
    serverTime: START_MS,
    totalChunkCount: 1,
    hasMore: false,
  });
});

test('repeats a boat tombstone to a device that is up to date', async () => {
  await pushChanges([buildTombstone('boat')]);

  expect((await pullPage({ since: 1 })).changes).toEqual([buildTombstone('boat')]);
});

test.each([
  ['device-a', 0],
  ['device-b', 1],
])('sends %s %i of the chunks that device-a uploaded', async (deviceId, expectedCount) => {
  await pushChanges([BOAT, SESSION], { chunks: [buildChunk()] });

  expect((await pullPage({ deviceId })).chunks).toHaveLength(expectedCount);
});

test('requires a resync when the cursor is ahead of the server', async () => {
  const { status, body } = await sendRequest('GET /sync/pull?since=1');

  expect([status, body.code]).toEqual([409, 'api.errors.resyncRequired']);
});

describe('checkpoints', () => {
  beforeEach(() => pushChanges([BOAT], { nextCheckpoint: 'first' }));

  test('returns the name that the latest write chose', async () => {
    expect((await pullPage()).checkpoint).toBe('first');
  });

  test('accepts an earlier checkpoint', async () => {
    await pushChanges([SESSION]);

    expect((await sendRequest('GET /sync/pull?checkpoint=first')).status).toBe(200);
  });

  test('gives a repeated push another name', async () => {
    await pushChanges([BOAT], { nextCheckpoint: 'first' });

    expect((await pullPage()).checkpoint).toHaveLength(36);
  });

  test.each([
    ['GET /sync/pull?checkpoint=lost', undefined],
    ['DELETE /sessions/session-1?checkpoint=lost', undefined],
    ['POST /sync/push', { deviceId: 'device-a', checkpoint: 'lost' }],
  ])('requires a resync when %s names an unknown one', async (route, requestBody) => {
    const { status, body } = await sendRequest(route, { body: requestBody });

    expect([status, body.code]).toEqual([409, 'api.errors.resyncRequired']);
  });
});

describe('paging', () => {
  test('ends a page at the row limit', async () => {
    const boats = ['a', 'b', 'c'].map((entityId) => buildChange('boat', { entityId }));
    await pushChanges(boats);

    const firstPage = await pullPage({ limit: 2 });
    const lastPage = await pullPage({ limit: 2, since: firstPage.revision });

    expect(firstPage).toMatchObject({ changes: [boats[0], boats[1]], hasMore: true });
    expect(lastPage).toMatchObject({ changes: [boats[2]], hasMore: false });
  });

  test('ends a page at 400 KiB, which holds 3 chunks of 108 kB', async () => {
    await pushChanges([BOAT, buildChange('session', { chunkCount: 6 })]);
    for (let chunkIndex = 0; chunkIndex < 6; chunkIndex += 1) {
      await pushChanges([], { chunks: [buildChunk({ chunkIndex, pointCount: 3600 })] });
    }

    const firstPage = await pullPage();
    const lastPage = await pullPage({ since: firstPage.revision });

    expect([firstPage.chunks.length, lastPage.chunks.length]).toEqual([3, 3]);
  });

  test('sends a record with its session and boat, although both were edited later', async () => {
    const windRecord = buildChange('windRecord');
    const editedParents = [BOAT, SESSION].map((change) => ({ ...change, updatedAt: 2000 }));
    await pushChanges([BOAT, SESSION, windRecord]);
    await pushChanges(editedParents);

    expect((await pullPage({ limit: 1 })).changes).toEqual([...editedParents, windRecord]);
  });

  test('holds a boat tombstone back until the last page', async () => {
    await pushChanges([buildTombstone('boat')]);
    await pushChanges([buildTombstone('session')]);

    const firstPage = await pullPage({ limit: 1 });
    const lastPage = await pullPage({ limit: 1, since: firstPage.revision });

    expect(firstPage.changes).toEqual([]);
    expect(lastPage.changes).toEqual([buildTombstone('session'), buildTombstone('boat')]);
  });
});
