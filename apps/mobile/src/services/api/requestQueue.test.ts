import { CodedError } from '@luffline/core';

import { runDueRequests } from '@test/account/syncPhones';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { makeFree, makePro } from '@test/support/setPro';

import type { RequestHandler } from './requestQueue';

const TRANSIENT_ERROR = new CodedError('api.errors.unavailable', 'status 503');
const PERMANENT_ERROR = new CodedError('api.errors.invalidRequest', 'status 400', { field: 'lat' });

function registerMockHandler(
  phone: TestPhone,
  access: RequestHandler<string>['access'] = 'public',
) {
  const handlePayload = jest.fn(async (_payload: string) => {});
  const channel = phone.services.account.queue.registerHandler<string>({
    kind: 'test',
    access,
    handleRequest: (payload) => handlePayload(payload),
  });
  return { channel, handlePayload };
}

/** Returns a queue whose one request has failed once with `error`, and will keep failing. */
async function launchFailingQueue(error: Error) {
  const phone = await launchTestPhone();
  const { channel, handlePayload } = registerMockHandler(phone);
  handlePayload.mockRejectedValue(error);
  channel.enqueueRequest('key', 'first');
  await channel.waitUntilIdle();
  return { phone, channel, handlePayload };
}

test('runs requests oldest first', async () => {
  const { channel, handlePayload } = registerMockHandler(await launchTestPhone());

  channel.enqueueRequest('b', 'first');
  channel.enqueueRequest('a', 'second');
  await channel.waitUntilIdle();

  expect(handlePayload.mock.calls).toEqual([['first'], ['second']]);
});

test('removes a request that has succeeded', async () => {
  const { channel } = registerMockHandler(await launchTestPhone());

  channel.enqueueRequest('key', 'first');
  await channel.waitUntilIdle();

  expect(channel.listRequests()).toEqual([]);
});

test('runs a request that replaces the one in flight', async () => {
  const { channel, handlePayload } = registerMockHandler(await launchTestPhone());
  handlePayload.mockImplementationOnce(async () => channel.enqueueRequest('key', 'second'));

  channel.enqueueRequest('key', 'first');
  await channel.waitUntilIdle();

  expect(handlePayload.mock.calls).toEqual([['first'], ['second']]);
});

test('runs nothing while offline', async () => {
  const phone = await launchTestPhone();
  const { channel, handlePayload } = registerMockHandler(phone);
  phone.standIns.network.setOnline(false);

  channel.enqueueRequest('key', 'first');
  await runDueRequests(phone, 60_000);

  expect(handlePayload).not.toHaveBeenCalled();
});

test('doubles the retry delay from 5 s up to 15 min', async () => {
  const { phone, handlePayload } = await launchFailingQueue(TRANSIENT_ERROR);

  for (const [index, delayS] of [5, 10, 20, 40, 80, 160, 320, 640, 900, 900].entries()) {
    await runDueRequests(phone, delayS * 1000 - 1);
    expect(handlePayload).toHaveBeenCalledTimes(index + 1);
    await runDueRequests(phone, 1);
    expect(handlePayload).toHaveBeenCalledTimes(index + 2);
  }
});

test("waits for the server's retryAfterS", async () => {
  const error = new CodedError('api.errors.rateLimited', 'status 429', { retryAfterS: 60 });
  const { phone, handlePayload } = await launchFailingQueue(error);

  await runDueRequests(phone, 59_000);

  expect(handlePayload).toHaveBeenCalledTimes(1);
});

test('retries immediately on reconnect', async () => {
  const { phone, handlePayload } = await launchFailingQueue(TRANSIENT_ERROR);

  phone.standIns.network.setOnline(false);
  phone.standIns.network.setOnline(true);
  await runDueRequests(phone);

  expect(handlePayload).toHaveBeenCalledTimes(2);
});

test('retries immediately on return to the foreground', async () => {
  const { phone, handlePayload } = await launchFailingQueue(TRANSIENT_ERROR);

  phone.standIns.appState.setForeground(false);
  phone.standIns.appState.setForeground(true);
  await runDueRequests(phone);

  expect(handlePayload).toHaveBeenCalledTimes(2);
});

test('retries immediately after a restart', async () => {
  const { phone } = await launchFailingQueue(TRANSIENT_ERROR);

  const { channel, handlePayload } = registerMockHandler(await phone.restart());
  await channel.waitUntilIdle();

  expect(handlePayload.mock.calls).toEqual([['first']]);
});

test('runs a later request while an earlier one waits for its retry', async () => {
  const { channel, handlePayload } = await launchFailingQueue(TRANSIENT_ERROR);

  channel.enqueueRequest('other', 'second');
  await channel.waitUntilIdle();

  expect(handlePayload.mock.calls).toEqual([['first'], ['second']]);
});

test('does not retry a permanent failure', async () => {
  const { phone, handlePayload } = await launchFailingQueue(PERMANENT_ERROR);

  await runDueRequests(phone, 3_600_000);

  expect(handlePayload).toHaveBeenCalledTimes(1);
});

test('keeps a permanent failure with its error', async () => {
  const { channel } = await launchFailingQueue(PERMANENT_ERROR);

  expect(channel.findRequest('key')).toMatchObject({
    status: 'failed',
    error: { code: 'api.errors.invalidRequest', parameters: { field: 'lat' } },
  });
});

test("reports a handler's defect", async () => {
  const error = new TypeError('defect');

  const { phone } = await launchFailingQueue(error);

  expect(phone.standIns.crashReporter.reports).toEqual([
    { error, operation: 'handleQueuedRequest' },
  ]);
});

test("neither runs nor lists another account's request", async () => {
  const phone = await launchTestPhone();
  const { channel, handlePayload } = registerMockHandler(phone, 'account');
  phone.standIns.network.setOnline(false);
  await makePro(phone);
  channel.enqueueRequest('key', 'first');

  await makePro(phone);
  phone.standIns.network.setOnline(true);
  await runDueRequests(phone);

  expect(handlePayload).not.toHaveBeenCalled();
  expect(channel.listRequests()).toEqual([]);
});

test('keeps a Pro request pending while the account is free', async () => {
  const phone = await launchTestPhone();
  const { channel } = registerMockHandler(phone, 'pro');
  await makePro(phone);
  makeFree(phone);

  channel.enqueueRequest('key', 'first');
  await runDueRequests(phone);

  expect(channel.findRequest('key')?.status).toBe('pending');
});
