import { DAY_MS, MINUTE_MS } from '@luffline/core';

import { setUpTestServer } from './setUpTestServer';

const EMAIL = 'sailor@luffline.test';
const PASSWORD = 'close-hauled';

const server = setUpTestServer();

function postAuth(path: string, fields = {}) {
  return server.sendRequest(`POST /auth/${path}`, { body: { email: EMAIL, ...fields } });
}

async function requestCode() {
  await postAuth('code');
  return server.getLatestCode(EMAIL);
}

async function registerPassword(password = PASSWORD) {
  await postAuth('register', { password });
  return server.getLatestCode(EMAIL);
}

async function getLoginStatus(fields: object) {
  return (await postAuth('login', fields)).status;
}

async function getTokenStatus(token: string) {
  return (await server.sendRequest('GET /me/entitlement', { token })).status;
}

function createRegisteredAccount() {
  return server.createAccount({ email: EMAIL, password: PASSWORD });
}

async function repeatCall(count: number, call: (index: number) => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await call(index);
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('registration', () => {
  test('returns a working token for the password and the mailed code', async () => {
    const code = await registerPassword();

    const { body } = await postAuth('login', { password: PASSWORD, code });

    expect(await getTokenStatus(body.token)).toBe(200);
  });

  test('accepts the password alone once it is confirmed', async () => {
    await postAuth('login', { password: PASSWORD, code: await registerPassword() });

    expect(await getLoginStatus({ password: PASSWORD })).toBe(200);
  });

  test('rejects the password before it is confirmed', async () => {
    await registerPassword();

    expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
  });

  test('rejects the code with another password', async () => {
    const code = await registerPassword();

    expect(await getLoginStatus({ password: 'another-password', code })).toBe(401);
  });

  test('confirms the password with a code resent after the first expired', async () => {
    await registerPassword();
    server.advanceTime(30 * MINUTE_MS);

    expect(await getLoginStatus({ password: PASSWORD, code: await requestCode() })).toBe(200);
  });

  test('discards an unconfirmed password when the code is used alone', async () => {
    await postAuth('login', { code: await registerPassword() });

    expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
  });

  test('keeps the password of an account whose address is registered again', async () => {
    await createRegisteredAccount();

    await registerPassword('another-password');

    expect(await getLoginStatus({ password: PASSWORD })).toBe(200);
  });

  test.each([
    ['7 characters', 'a'.repeat(7), 400],
    ['72 bytes', 'é'.repeat(36), 204],
    ['73 bytes', `${'é'.repeat(36)}a`, 400],
  ])('checks the length of a password of %s', async (_description, password, expectedStatus) => {
    expect((await postAuth('register', { password })).status).toBe(expectedStatus);
  });
});

describe('codes', () => {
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
});

test('counts down the attempts that a code has left', async () => {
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

describe.each([
  ['login', registerPassword],
  ['password', requestCode],
])('isNewAccount of /auth/%s', (path, getCode) => {
  test('is true for an unknown address', async () => {
    const { body } = await postAuth(path, { password: PASSWORD, code: await getCode() });

    expect(body.isNewAccount).toBe(true);
  });

  test('is false for a registered address', async () => {
    await createRegisteredAccount();

    const { body } = await postAuth(path, { password: PASSWORD, code: await getCode() });

    expect(body.isNewAccount).toBe(false);
  });
});

describe('password reset', () => {
  async function resetPassword() {
    return postAuth('password', { code: await requestCode(), password: 'new-password' });
  }

  test('replaces the password', async () => {
    await createRegisteredAccount();

    await resetPassword();

    expect(await getLoginStatus({ password: 'new-password' })).toBe(200);
    expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
  });

  test('revokes every token but the one it returns', async () => {
    const { token } = await createRegisteredAccount();

    const { body } = await resetPassword();

    expect(await getTokenStatus(token)).toBe(401);
    expect(await getTokenStatus(body.token)).toBe(200);
  });

  test('rejects a wrong code', async () => {
    await createRegisteredAccount();
    const code = getWrongCode(await requestCode());

    expect((await postAuth('password', { code, password: 'new-password' })).status).toBe(401);
  });
});

describe('tokens', () => {
  test('signs out only the calling device', async () => {
    const { token } = await createRegisteredAccount();
    const otherLogin = await postAuth('login', { password: PASSWORD });

    await server.sendRequest('POST /auth/logout', { token });

    expect(await getTokenStatus(token)).toBe(401);
    expect(await getTokenStatus(otherLogin.body.token)).toBe(200);
  });

  test('expires a token after a year', async () => {
    const { token } = await createRegisteredAccount();
    server.advanceTime(365 * DAY_MS);

    expect(await getTokenStatus(token)).toBe(401);
  });

  test("answers a deleted account's token with accountDeleted", async () => {
    const { token } = await createRegisteredAccount();
    await server.sendRequest('DELETE /me', { token });

    const { status, body } = await server.sendRequest('GET /me/entitlement', { token });

    expect([status, body.code]).toEqual([401, 'api.errors.accountDeleted']);
  });

  test("rejects a token that has an account's id and another secret", async () => {
    const { accountId } = await createRegisteredAccount();

    const { status, body } = await server.sendRequest('GET /me/entitlement', {
      token: `${accountId}.secret`,
    });

    expect([status, body.code]).toEqual([401, 'api.errors.unauthenticated']);
  });
});

describe('rate limits', () => {
  test('rejects the sixth code in an hour', async () => {
    await repeatCall(6, requestCode);

    expect(server.sentMail).toHaveLength(5);
  });

  test('answers a request over the limit with a coded 429', async () => {
    await repeatCall(5, requestCode);

    const { status, body } = await postAuth('code');

    expect([status, body.code]).toEqual([429, 'api.errors.rateLimited']);
  });

  test('sends retryAfterS as the Retry-After header', async () => {
    await repeatCall(5, requestCode);

    const { body, headers } = await postAuth('code');

    expect(headers['retry-after']).toBe(String(body.parameters.retryAfterS));
  });

  test('rejects the eleventh password attempt', async () => {
    await createRegisteredAccount();
    await repeatCall(10, () => getLoginStatus({ password: 'wrong' }));

    expect(await getLoginStatus({ password: PASSWORD })).toBe(429);
  });

  test('accepts a code while passwords are rate-limited', async () => {
    await repeatCall(11, () => getLoginStatus({ password: 'wrong' }));

    expect(await getLoginStatus({ code: await requestCode() })).toBe(200);
  });

  test('limits mail by IP address, whatever X-Forwarded-For claims', async () => {
    await repeatCall(301, (index) =>
      server.sendRequest('POST /auth/code', {
        body: { email: `sailor${index}@luffline.test` },
        headers: { 'X-Forwarded-For': `192.0.2.${index % 256}` },
      }),
    );

    expect(server.sentMail).toHaveLength(300);
  });
});

test('rejects the password of a deleted account', async () => {
  const { token } = await createRegisteredAccount();

  await server.sendRequest('DELETE /me', { token });

  expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
});

test('ignores case and surrounding spaces in an address', async () => {
  await createRegisteredAccount();

  expect(await getLoginStatus({ email: ' Sailor@Luffline.TEST ', password: PASSWORD })).toBe(200);
});

test.each([
  ['register', { password: 'another-password' }],
  ['code', {}],
  ['login', { password: 'another-password' }],
  ['login', { code: '123456' }],
  ['password', { code: '123456', password: 'another-password' }],
])('answers /auth/%s %j alike for registered and unknown addresses', async (path, fields) => {
  await createRegisteredAccount();

  const registered = await postAuth(path, fields);
  const unknown = await postAuth(path, { ...fields, email: 'unknown@luffline.test' });

  expect([unknown.status, unknown.body]).toEqual([registered.status, registered.body]);
});

describe('an account id that the database lacks', () => {
  const UNKNOWN_ID = '00000000-0000-4000-8000-000000000009';

  test('is reported as deleted after its deletion', async () => {
    const { token, accountId } = await createRegisteredAccount();
    await server.sendRequest('DELETE /me', { token });

    const { body } = await server.sendRequest(`GET /auth/deletions/${accountId}`);

    expect(body).toEqual({ isDeleted: true });
  });

  test('is not reported as deleted without a deletion', async () => {
    const { body } = await server.sendRequest(`GET /auth/deletions/${UNKNOWN_ID}`);

    expect(body).toEqual({ isDeleted: false });
  });

  test('makes its token unauthenticated without a deletion', async () => {
    const { body } = await server.sendRequest('GET /me/entitlement', {
      token: `${UNKNOWN_ID}.secret`,
    });

    expect(body.code).toBe('api.errors.unauthenticated');
  });
});
