import { getWrongCode, PASSWORD, setUpAuthServer } from './setUpAuthServer';

const { postAuth, requestCode, getLoginStatus, getTokenStatus, createRegisteredAccount } =
  setUpAuthServer();

async function resetPassword() {
  return postAuth('password', { code: await requestCode(), password: 'new-password' });
}

test('accepts the new password', async () => {
  await createRegisteredAccount();

  await resetPassword();

  expect(await getLoginStatus({ password: 'new-password' })).toBe(200);
});

test('rejects the previous password', async () => {
  await createRegisteredAccount();

  await resetPassword();

  expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
});

test('revokes the earlier tokens', async () => {
  const { token } = await createRegisteredAccount();

  await resetPassword();

  expect(await getTokenStatus(token)).toBe(401);
});

test('returns a valid token', async () => {
  await createRegisteredAccount();

  const { body } = await resetPassword();

  expect(await getTokenStatus(body.token)).toBe(200);
});

test('rejects a wrong code', async () => {
  await createRegisteredAccount();
  const code = getWrongCode(await requestCode());

  expect((await postAuth('password', { code, password: 'new-password' })).status).toBe(401);
});
