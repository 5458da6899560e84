import { gzipSync } from 'node:zlib';

import { MAX_PUSH_BYTES } from '@luffline/protocol';
import fc from 'fast-check';

import { buildChange, buildChunk, DEFAULT_PAYLOADS } from './buildChanges';
import { setUpSyncAccount } from './setUpSyncAccount';

const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };
const INVALID_REQUEST = { status: 400, body: { code: 'api.errors.invalidRequest' } };

const { sendRequest, pushChanges } = setUpSyncAccount();

describe.each([
  'POST /auth/register',
  'POST /auth/code',
  'POST /auth/login',
  'POST /auth/password',
  'POST /me/receipts',
  'POST /sync/push',
  'POST /coach',
])('%s', (route) => {
  test.each([
    ['no body', {}],
    ['malformed JSON', { body: Buffer.from('{"email":') }],
    ['a JSON array', { body: [] }],
    ['another content type', { body: {}, headers: { 'Content-Type': 'text/plain' } }],
    ['a malformed content type', { body: {}, headers: { 'Content-Type': 'application/json;;=' } }],
    ['malformed gzip', { body: Buffer.from('plain text'), headers: GZIP_HEADERS }],
    ['truncated gzip', { body: gzipSync('{}').subarray(0, 12), headers: GZIP_HEADERS }],
  ])('answers %s with status 400', async (_description, options) => {
    expect(await sendRequest(route, options)).toMatchObject(INVALID_REQUEST);
  });

  test('answers an unknown content encoding with status 415', async () => {
    const headers = { 'Content-Encoding': 'unknown' };

    expect((await sendRequest(route, { body: {}, headers })).status).toBe(415);
  });

  test('applies its size limit after decompression', async () => {
    const body = gzipSync(' '.repeat(MAX_PUSH_BYTES + 1));

    expect(await sendRequest(route, { body, headers: GZIP_HEADERS })).toMatchObject({
      status: 413,
      body: { code: 'api.errors.payloadTooLarge' },
    });
  });
});

describe.each([
  ['a NUL character', 'Kestrel\0Kestrel'],
  ['a lone surrogate', 'Kestrel\uD83DKestrel'],
])('text with %s', (_description, text) => {
  test.each([
    ['POST /auth/code', { email: `${text}@luffline.test` }],
    ['POST /auth/register', { email: 'sailor@luffline.test', password: text }],
    ['POST /me/receipts', { store: 'googlePlay', receipt: text }],
    ['POST /sync/push', { deviceId: text }],
  ])('is rejected by %s', async (route, body) => {
    expect(await sendRequest(route, { body })).toMatchObject(INVALID_REQUEST);
  });
});

test.each([
  'GET /sync/pull?since=-1',
  'GET /sync/pull?since=1.5',
  'GET /sync/pull?since=99999999999999999999',
  'GET /sync/pull?since=0&since=1',
  'GET /sync/pull?limit=0',
  'GET /sync/pull?deviceId=%00',
  'DELETE /sessions/%00',
  'DELETE /sessions/%E0%A4%A',
  'DELETE /sessions/session-1?restoreCount=99999999999',
])('answers %s with status 400', async (route) => {
  expect(await sendRequest(route)).toMatchObject(INVALID_REQUEST);
});

test.each([
  ['columns of unequal length', { lat: [1] }],
  ['a null position', { lat: [1, null, 1] }],
  ['a fraction', { sogKn: [1, 1.5, 1] }],
  ['a missing column', { t: undefined }],
  ['more than an hour of points', buildChunk({ pointCount: 3601 }).columns],
])('rejects a chunk with %s', async (_description, columns) => {
  const chunk = buildChunk();
  Object.assign(chunk.columns, columns);

  expect(await pushChanges([], { chunks: [chunk] })).toMatchObject(INVALID_REQUEST);
});

test('names the invalid field', async () => {
  expect(await pushChanges([buildChange('boat', { name: '' })])).toMatchObject({
    status: 400,
    body: { parameters: { field: 'changes.0.payload.name' } },
  });
});

test('rejects a push of 201 changes', async () => {
  expect(await pushChanges(Array(201).fill(buildChange('boat')))).toMatchObject(INVALID_REQUEST);
});

test('rejects a push with a million invalid values', async () => {
  const polar = buildChange('polar', { targets: Array(400).fill(Array(400).fill('')) });

  expect(await pushChanges(Array(7).fill(polar))).toMatchObject(INVALID_REQUEST);
});

test('never answers an arbitrary field value with a server error', async () => {
  const fields = Object.entries(DEFAULT_PAYLOADS).flatMap(([type, payload]) =>
    ['entityId', 'updatedAt', 'restoreCount', ...Object.keys(payload)].map((name) => [type, name]),
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...fields),
    fc.jsonValue({ stringUnit: 'binary' }),
    async ([type, name], value) => {
      expect((await pushChanges([buildChange(type, { [name]: value })])).status).toBeLessThan(500);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('answers an unknown route with a coded 404', async () => {
  expect(await sendRequest('GET /unknown')).toMatchObject({
    status: 404,
    body: { code: 'api.errors.notFound' },
  });
});
