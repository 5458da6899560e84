import { PASSWORD, repeatCall, setUpAuthServer } from './setUpAuthServer';

const { server, postAuth, requestCode, getLoginStatus, createRegisteredAccount } =
  setUpAuthServer();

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
