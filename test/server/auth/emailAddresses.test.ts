import { PASSWORD, setUpAuthServer } from './setUpAuthServer';

const { postAuth, getLoginStatus, createRegisteredAccount } = setUpAuthServer();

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
