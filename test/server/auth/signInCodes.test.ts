import { MINUTE_MS } from '@luffline/core';

import { getWrongCode, repeatCall, setUpAuthServer } from './setUpAuthServer';

const { server, postAuth, requestCode, getLoginStatus, createRegisteredAccount } =
  setUpAuthServer();

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('answers a code that is %i ms old with status %i', async (ageMs, expectedStatus) => {
  const code = await requestCode();
  server.advanceTime(ageMs);

  expect(await getLoginStatus({ code })).toBe(expectedStatus);
});

test('accepts a code once, even from concurrent requests', async () => {
  const code = await requestCode();

  const statuses = await Promise.all([1, 2, 3].map(() => getLoginStatus({ code })));

  expect(statuses.sort()).toEqual([200, 401, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts answers the code with status %i', async (count, expectedStatus) => {
  const code = await requestCode();
  await repeatCall(count, () => getLoginStatus({ code: getWrongCode(code) }));

  expect(await getLoginStatus({ code })).toBe(expectedStatus);
});

test('signs in to the existing account of the address', async () => {
  const { accountId } = await createRegisteredAccount();

  const { body } = await postAuth('login', { code: await requestCode() });

  expect(body.accountId).toBe(accountId);
});

test('decrements remainingAttemptCount with each wrong code', async () => {
  const code = getWrongCode(await requestCode());
  const counts = [];

  await repeatCall(6, async () => {
    counts.push((await postAuth('login', { code })).body.parameters.remainingAttemptCount);
  });

  expect(counts).toEqual([4, 3, 2, 1, 0, 0]);
});

test('accepts a new code after five wrong attempts', async () => {
  const code = getWrongCode(await requestCode());
  await repeatCall(5, () => getLoginStatus({ code }));

  expect(await getLoginStatus({ code: await requestCode() })).toBe(200);
});
