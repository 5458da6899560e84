import { buildChange, buildChunk } from './buildChanges';
import { fillStorageQuota } from './fillStorageQuota';
import { setUpSyncAccount } from './setUpSyncAccount';

const { server, getAccountId, sendRequest, pushChanges, pullPage, pullPageAfter } =
  setUpSyncAccount();

beforeEach(() => pushChanges([buildChange('boat'), buildChange('session', { chunkCount: 1 })]));

test("rejects a chunk beyond its session's chunkCount", async () => {
  const { status } = await pushChanges([], { chunks: [buildChunk({ chunkIndex: 1 })] });

  expect(status).toBe(400);
});

describe('at the storage quota', () => {
  beforeEach(() => fillStorageQuota(server, getAccountId(), 'session-1'));

  test('rejects a push that adds data, and names the quota', async () => {
    const { status, body } = await pushChanges([], { chunks: [buildChunk()] });

    expect(status).toBe(409);
    expect(body).toMatchObject({ code: 'api.errors.quotaExceeded', parameters: { quotaGb: 2 } });
  });

  test('stores nothing of the rejected push', async () => {
    await pushChanges([], { chunks: [buildChunk()] });

    expect((await pullPage()).totalChunkCount).toBe(0);
  });

  test('accepts an edit that adds no data', async () => {
    const { status } = await pushChanges([buildChange('boat', { name: 'Tern', updatedAt: 2000 })]);

    expect(status).toBe(204);
  });

  test('stores no tombstone for an unknown session', async () => {
    const { changes } = await pullPageAfter(() => sendRequest('DELETE /sessions/unknown'));

    expect(changes).toEqual([]);
  });

  test('accepts data again after a session is deleted', async () => {
    await sendRequest('DELETE /sessions/session-1');

    const { status } = await pushChanges([buildChange('polar')]);

    expect(status).toBe(204);
  });
});
