import { MINUTE_MS } from '@luffline/core';

import { PASSWORD, setUpAuthServer } from './setUpAuthServer';

const {
  server,
  postAuth,
  requestCode,
  registerPassword,
  getLoginStatus,
  getTokenStatus,
  createRegisteredAccount,
} = setUpAuthServer();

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
