import { DAY_MS } from '@luffline/core';

import { createTestDatabase, type TestDatabase } from '@test/support/createTestDatabase';
import { startTestServer, type TestServer } from '@test/support/startTestServer';

import { runServerScript } from './runServerScript';

let database: TestDatabase;
let server: TestServer;
let token: string;
let clockOffsetMs: number;

beforeEach(async () => {
  clockOffsetMs = 0;
  database = await createTestDatabase();
  server = await startTestServer({
    repositories: database.repositories,
    getTimeMs: () => Date.now() + clockOffsetMs,
  });
  ({ token } = await server.createAccount({ email: 'sailor@luffline.test' }));
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

function grantPro(email: string, dayCount: number) {
  return runServerScript(database.url, 'pro:grant', `--email=${email}`, `--days=${dayCount}`);
}

async function getTierAfter(dayCount: number) {
  clockOffsetMs = dayCount * DAY_MS;
  return (await server.sendRequest('GET /me/entitlement', { token })).body.tier;
}

test('pro:grant grants Pro for the number of days', async () => {
  grantPro('Sailor@Luffline.test', 30);

  expect([await getTierAfter(29), await getTierAfter(30)]).toEqual(['pro', 'free']);
});

test('pro:grant ends a grant with --days=0', async () => {
  grantPro('sailor@luffline.test', 30);

  grantPro('sailor@luffline.test', 0);

  expect(await getTierAfter(0)).toBe('free');
});

test('pro:grant fails for an unknown address', () => {
  expect(grantPro('unknown@luffline.test', 30)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no account has the address unknown@luffline.test'),
  });
});

test('reports:list prints a report as one JSON line', async () => {
  const body = { questionId: 'question-1', question: 'Why?', answer: 'One\nTwo', reason: 'wrong' };
  await server.sendRequest('POST /coach/reports', { token, body });

  const { stdout } = runServerScript(database.url, 'reports:list');

  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toMatchObject(body);
});
