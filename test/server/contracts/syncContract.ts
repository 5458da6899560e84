import type { SyncRow } from '@luffline/server/src/sync/schema';
import type { SyncReader, SyncWriter } from '@luffline/server/src/sync/syncRepository';

import { buildChunk, DEFAULT_PAYLOADS } from '../buildChanges';
import { insertAccount, type GetRepositories } from './context';

function buildRow(key: string, revision: number, fields: Partial<SyncRow> = {}): SyncRow {
  return {
    key,
    type: key.split('/')[0] as SyncRow['type'],
    parentKey: null,
    revision,
    updatedAt: 1_800_000_000_000,
    fieldTimes: { name: 1000 },
    deviceId: 'device-a',
    restoreCount: 0,
    isDeleted: false,
    payload: null,
    byteCount: 4,
    ...fields,
  };
}

const BOAT = buildRow('boat/1', 1);
const DELETED_BOAT = buildRow('boat/2', 2, { isDeleted: true });
const MESSAGE = buildRow('coachMessage/1', 3, {
  parentKey: 'session/1',
  payload: DEFAULT_PAYLOADS.coachMessage,
});
const CHUNK = buildRow('trackChunk/1/0', 4, { parentKey: 'session/1', payload: buildChunk() });
const DELETED_RACE = buildRow('race/1', 5, { isDeleted: true });
const ROWS = [BOAT, DELETED_BOAT, MESSAGE, CHUNK, DELETED_RACE];
const KEYS = ROWS.map(({ key }) => key);

export function describeSyncContract(getRepositories: GetRepositories) {
  describe('sync repository', () => {
    let accountId: string;
    let otherAccountId: string;

    function readRows<Result>(read: (reader: SyncReader) => Promise<Result>, id = accountId) {
      return getRepositories().sync.readAccount(id, read);
    }

    function writeRows(write: (writer: SyncWriter) => Promise<void>, id = accountId) {
      return getRepositories().sync.writeAccount(id, write);
    }

    // Another account holds the same keys, so any query that ignores the account fails a test.
    beforeEach(async () => {
      accountId = (await insertAccount(getRepositories())).id;
      otherAccountId = (await insertAccount(getRepositories())).id;
      for (const id of [accountId, otherAccountId]) {
        await writeRows((writer) => writer.saveRows([...ROWS].reverse()), id);
      }
    });

    test('finds rows by key, in order of revision', async () => {
      expect(await readRows((reader) => reader.findRows([...KEYS, 'boat/9']))).toEqual(ROWS);
    });

    test('finds no rows for no keys', async () => {
      expect(await readRows((reader) => reader.findRows([]))).toEqual([]);
    });

    test('replaces a row that is saved again', async () => {
      await writeRows((writer) => writer.saveRows([{ ...BOAT, revision: 6 }]));

      expect(await readRows((reader) => reader.findRows([BOAT.key]))).toMatchObject([
        { revision: 6 },
      ]);
    });

    test('lists the children of a row', async () => {
      expect(await readRows((reader) => reader.listChildren('session/1'))).toEqual([
        MESSAGE,
        CHUNK,
      ]);
    });

    test('stores a payload with a NUL character and a lone surrogate', async () => {
      const row = { ...BOAT, payload: { ...DEFAULT_PAYLOADS.boat, name: 'Kes\0trel\uD83D' } };

      await writeRows((writer) => writer.saveRows([row]));

      expect(await readRows((reader) => reader.findRows([BOAT.key]))).toEqual([row]);
    });

    test('counts chunks', async () => {
      expect(await readRows((reader) => reader.countChunks())).toBe(1);
    });

    test('measures the rows', async () => {
      expect(await readRows((reader) => reader.measureRows())).toEqual({
        rowCount: 5,
        byteCount: 20,
      });
    });

    describe('checkpoints', () => {
      beforeEach(async () => {
        await writeRows((writer) => writer.appendCheckpoint('b'));
        await writeRows((writer) => writer.appendCheckpoint('a'));
        await writeRows((writer) => writer.appendCheckpoint('other'), otherAccountId);
      });

      test('finds the latest', async () => {
        expect(await readRows((reader) => reader.findLatestCheckpoint())).toBe('a');
      });

      test.each([
        ['b', true],
        ['other', false],
      ])('reports that "%s" is known: %s', async (checkpoint, expected) => {
        expect(await readRows((reader) => reader.hasCheckpoint(checkpoint))).toBe(expected);
      });
    });

    test('lists deleted boats', async () => {
      expect(await readRows((reader) => reader.listDeletedBoats())).toEqual([DELETED_BOAT]);
    });

    test.each([
      [{ since: 1, maxRowCount: 2 }, [2, 3]],
      [{ since: 2, maxRowCount: 2, deviceId: 'device-a' }, [3, 5]],
      [{ since: 2, maxRowCount: 2, deviceId: 'device-b' }, [3, 4]],
    ])('answers feed query %j with revisions %j', async (query, expectedRevisions) => {
      const rowSizes = await readRows((reader) => reader.listRowSizes(query));

      expect(rowSizes.map(({ revision }) => revision)).toEqual(expectedRevisions);
    });

    test('deletes the children of a row', async () => {
      await writeRows((writer) => writer.deleteChildren('session/1'));

      const rows = await readRows((reader) => reader.findRows(KEYS));

      expect(rows).toEqual([BOAT, DELETED_BOAT, DELETED_RACE]);
    });

    test("leaves another account's rows unchanged", async () => {
      await writeRows(async (writer) => {
        await writer.saveRows([{ ...BOAT, revision: 6 }]);
        await writer.deleteChildren('session/1');
      });

      expect(await readRows((reader) => reader.findRows(KEYS), otherAccountId)).toEqual(ROWS);
    });

    test('rolls back a write that throws', async () => {
      const failedWrite = writeRows(async (writer) => {
        await writer.deleteChildren('session/1');
        throw new Error('write failed');
      });

      await expect(failedWrite).rejects.toThrow('write failed');
      expect(await readRows((reader) => reader.findRows(KEYS))).toEqual(ROWS);
    });

    test('serializes concurrent writes', async () => {
      const writes = Array.from({ length: 20 }, (_, index) =>
        writeRows(async (writer) => {
          const revision = (await writer.getLatestRevision()) + 1;
          await writer.saveRows([buildRow(`polar/${index}`, revision)]);
        }),
      );
      await Promise.all(writes);

      expect(await readRows((reader) => reader.getLatestRevision())).toBe(25);
    });

    test('hides a write that commits during a read', async () => {
      const revisions = await readRows(async (reader) => {
        const revisionBefore = await reader.getLatestRevision();
        await writeRows((writer) => writer.saveRows([{ ...BOAT, revision: 6 }]));
        return [revisionBefore, await reader.getLatestRevision()];
      });

      expect(revisions).toEqual([5, 5]);
    });

    test('deletes the rows of a deleted account', async () => {
      await getRepositories().auth.deleteAccount(accountId);

      expect(await readRows((reader) => reader.getLatestRevision())).toBe(0);
    });
  });
}
