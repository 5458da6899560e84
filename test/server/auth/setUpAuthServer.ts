import { setUpTestServer } from '../setUpTestServer';

const EMAIL = 'sailor@luffline.test';
export const PASSWORD = 'close-hauled';

export async function repeatCall(count: number, call: (index: number) => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await call(index);
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Like `setUpTestServer`, with functions that send the auth requests of one email address. */
export function setUpAuthServer() {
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

  return {
    server,
    postAuth,
    requestCode,
    registerPassword,
    getLoginStatus,
    getTokenStatus,
    createRegisteredAccount,
  };
}
