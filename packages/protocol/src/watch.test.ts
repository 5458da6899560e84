import { decodeWatchRequest } from './watch';

const COMMAND = { id: '7000-1', action: 'syncTimer', issuedAtMs: 1_800_000_007_000 };

test('decodes a request with a command', () => {
  const request = { version: 1, sentAtMs: 7000, command: COMMAND };

  expect(decodeWatchRequest(JSON.stringify(request))).toEqual({
    status: 'valid',
    message: request,
  });
});

test('ignores an unknown field', () => {
  expect(decodeWatchRequest('{"version":1,"sentAtMs":7000,"batteryPct":80}')).toEqual({
    status: 'valid',
    message: { version: 1, sentAtMs: 7000 },
  });
});

test('reports another version without validating its fields', () => {
  expect(decodeWatchRequest('{"version":2}')).toEqual({ status: 'unsupportedVersion' });
});

test.each([
  ['truncated JSON', '{"version":1,'],
  ['a missing version', '{"sentAtMs":7000}'],
  ['a missing sentAtMs', '{"version":1}'],
  [
    'an unknown action',
    JSON.stringify({ version: 1, sentAtMs: 7000, command: { ...COMMAND, action: 'deleteBoat' } }),
  ],
])('reports %s as malformed', (_description, json) => {
  expect(decodeWatchRequest(json).status).toBe('malformed');
});
