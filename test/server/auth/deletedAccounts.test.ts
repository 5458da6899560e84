import { PASSWORD, setUpAuthServer } from './setUpAuthServer';

const { server, getLoginStatus, createRegisteredAccount } = setUpAuthServer();

test('rejects the password of a deleted account', async () => {
  const { token } = await createRegisteredAccount();

  await server.sendRequest('DELETE /me', { token });

  expect(await getLoginStatus({ password: PASSWORD })).toBe(401);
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
