import { createLogger } from '@luffline/server/src/createLogger';
import { DrizzleQueryError } from 'drizzle-orm/errors';

import { setUpTestServer } from './setUpTestServer';

let logLines: string[];

const server = setUpTestServer(() => {
  logLines = [];
  return { logger: createLogger('info', { write: (line) => logLines.push(line) }) };
});

async function sendFailingRequest() {
  const { token } = await server.createAccount();
  server.repositories.billing.listSubscriptions = async () => {
    throw new DrizzleQueryError('select $1', ['50.761234'], new Error('connection reset'));
  };
  return server.sendRequest('GET /me/entitlement', { token });
}

test('logs the method, path and status of a request', async () => {
  await server.sendRequest('GET /health');

  expect(JSON.parse(logLines[0])).toMatchObject({
    req: { method: 'GET', path: '/health' },
    res: { statusCode: 200 },
  });
});

test('logs no credential, address or query string', async () => {
  const { token, email, password } = await server.createAccount();

  await server.sendRequest('GET /me/entitlement?lat=50.761234', { token });

  expect(logLines).toHaveLength(2);
  for (const secret of [token, email, password, '50.761234']) {
    expect(logLines.join('')).not.toContain(secret);
  }
});

test('logs the cause of a failed query without its parameters', async () => {
  await sendFailingRequest();

  expect(logLines.at(-1)).toContain('connection reset');
  expect(logLines.at(-1)).not.toContain('50.761234');
});

test('sends the client no details of an internal error', async () => {
  expect((await sendFailingRequest()).body).toEqual({
    code: 'api.errors.internal',
    message: 'Internal server error',
    parameters: {},
  });
});
