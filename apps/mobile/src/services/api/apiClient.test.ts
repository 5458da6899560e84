import { createFakeNetwork } from '@luffline/dev/standIns/deviceStatus';
import { startHttpServer } from '@luffline/server/src/http/startHttpServer';
import express from 'express';
import { z } from 'zod';

import { createApiClient, type ApiRequest } from './apiClient';

const responseSchema = z.object({ twdDeg: z.number() });

const app = express()
  .get('/wind', (request, response) => response.json({ twdDeg: Number(request.query.twdDeg) }))
  .get('/wrong-shape', (_request, response) => response.json({ twdDeg: 'north' }))
  .get('/captive-portal', (_request, response) => response.send('<h1>Marina Wi-Fi</h1>'))
  .get('/bad-gateway', (_request, response) => response.status(502).send('Bad Gateway'))
  .get('/reset', (_request, response) => response.destroy())
  .get('/no-response', () => {})
  .get('/unknown-code', (_request, response) =>
    response.status(409).json({ code: 'api.errors.addedLater', message: 'm', parameters: {} }),
  )
  .get('/limited', (_request, response) =>
    response
      .status(429)
      .json({ code: 'api.errors.rateLimited', message: 'm', parameters: { retryAfterS: 9 } }),
  );

let server: Awaited<ReturnType<typeof startHttpServer>>;

beforeAll(async () => {
  server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
});

afterAll(() => server.close());

function sendRequest(path: string, options: Partial<ApiRequest<unknown>> = {}, isOnline = true) {
  const network = createFakeNetwork();
  network.setOnline(isOnline);
  const api = createApiClient({ apiUrl: `http://127.0.0.1:${server.port}`, network });
  return api.sendRequest({ method: 'GET', path, responseSchema, ...options });
}

test('returns the parsed response', async () => {
  expect(await sendRequest('/wind', { query: { twdDeg: 180 } })).toEqual({ twdDeg: 180 });
});

test("rejects with the server's code and parameters", async () => {
  await expect(sendRequest('/limited')).rejects.toMatchObject({
    code: 'api.errors.rateLimited',
    parameters: { retryAfterS: 9 },
  });
});

test.each([
  ['/wrong-shape', 'api.errors.invalidResponse'],
  ['/captive-portal', 'api.errors.invalidResponse'],
  ['/bad-gateway', 'api.errors.unavailable'],
  ['/unknown-code', 'common.errors.unexpected'],
  ['/reset', 'api.errors.unreachable'],
])('rejects %s with %s', async (path, code) => {
  await expect(sendRequest(path)).rejects.toMatchObject({ code });
});

test("does not accept a captive portal's page as an empty success", async () => {
  await expect(sendRequest('/captive-portal', { responseSchema: undefined })).rejects.toMatchObject(
    { code: 'api.errors.invalidResponse' },
  );
});

test('rejects after the timeout', async () => {
  await expect(sendRequest('/no-response', { timeoutMs: 20 })).rejects.toMatchObject({
    code: 'api.errors.timeout',
  });
});

test('rejects while offline, although the server would respond', async () => {
  await expect(sendRequest('/wind', { query: { twdDeg: 180 } }, false)).rejects.toMatchObject({
    code: 'api.errors.offline',
  });
});

test('rejects in a build that has no server', async () => {
  const api = createApiClient({ apiUrl: null, network: createFakeNetwork() });

  await expect(api.sendRequest({ method: 'GET', path: '/wind' })).rejects.toMatchObject({
    code: 'api.errors.noServer',
  });
});
