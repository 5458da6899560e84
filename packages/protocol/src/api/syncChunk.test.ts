import { syncChunkSchema } from './syncChunk';

const COLUMNS = { t: [1000], lat: [50_000_000], lon: [0], segmentIndex: [0] };

function parseColumns(columns) {
  const chunk = { sessionId: 'session-1', chunkIndex: 0, columns: { ...COLUMNS, ...columns } };
  return syncChunkSchema.safeParse(chunk);
}

test('keeps a column that a later release added', () => {
  expect(parseColumns({ rudderDeg: [30] }).data.columns.rudderDeg).toEqual([30]);
});

test.each([
  ['text in an unknown column', { rudderDeg: ['port'] }],
  ['a column name that is not an identifier', { 'a\u0000b': [1] }],
  ['33 columns', Object.fromEntries(Array.from({ length: 29 }, (_, index) => [`c${index}`, [1]]))],
])('rejects %s', (_description, columns) => {
  expect(parseColumns(columns).success).toBe(false);
});
