import { MINUTE_MS } from '@luffline/core';
import { createUnavailableError } from '@luffline/server/src/http/HttpError';

import { setUpTestServer } from '../setUpTestServer';

const EMAIL = 'sailor@luffline.test';
const PASSWORD = 'close-hauled';
// The last byte of the client's IP address.
const OWNER_HOST = 200;
const ATTACKER_HOST = 201;

let isMailFailing: boolean;
let mailCount: number;
let codesByEmail: Map<string, string>;

const server = setUpTestServer(() => ({
  trustedProxyCount: 1,
  mailer: {
    async sendMail({ to, text }) {
      if (isMailFailing) throw createUnavailableError('The SMTP server is down');
      mailCount += 1;
      codesByEmail.set(to, text.match(/\d{6,}/)[0]);
    },
  },
}));

beforeEach(async () => {
  isMailFailing = false;
  mailCount = 0;
  codesByEmail = new Map();
  await server.createAccount({ email: EMAIL, password: PASSWORD });
});

async function getStatus(host: number, route: string, body?: object) {
  const headers = { 'X-Forwarded-For': `192.0.2.${host}` };
  return (await server.sendRequest(route, { body, headers })).status;
}

function postAuth(host: number, path: string, fields = {}) {
  return getStatus(host, `POST /auth/${path}`, { email: EMAIL, ...fields });
}

async function requestCode(host: number) {
  await postAuth(host, 'code');
  return codesByEmail.get(EMAIL);
}

function guessCode(host: number) {
  const code = codesByEmail.get(EMAIL) === '000000' ? '000001' : '000000';
  return postAuth(host, 'login', { code });
}

function guessPassword(host: number) {
  return postAuth(host, 'login', { password: 'wrong' });
}

/** Sends `count` requests in sequence, and returns the number of responses with each status. */
async function countStatuses(count: number, sendRequest: (index: number) => Promise<number>) {
  const countsByStatus = {};
  for (let index = 0; index < count; index += 1) {
    const status = await sendRequest(index);
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

async function exhaustLimits(host: number) {
  await countStatuses(6, () => guessCode(host));
  await countStatuses(11, () => guessPassword(host));
  for (let index = 0; index < 6; index += 1) {
    await requestCode(host);
    await countStatuses(3, () => guessCode(host));
  }
}

describe('after an attacker has exhausted the limits of one network', () => {
  test('the owner signs in by password', async () => {
    await exhaustLimits(ATTACKER_HOST);

    expect(await postAuth(OWNER_HOST, 'login', { password: PASSWORD })).toBe(200);
  });

  test('the owner signs in by a new code', async () => {
    await exhaustLimits(ATTACKER_HOST);

    expect(await postAuth(OWNER_HOST, 'login', { code: await requestCode(OWNER_HOST) })).toBe(200);
  });

  test('the owner signs in by a code that was requested earlier', async () => {
    const code = await requestCode(OWNER_HOST);
    await exhaustLimits(ATTACKER_HOST);

    expect(await postAuth(OWNER_HOST, 'login', { code })).toBe(200);
  });

  test('its rejected requests do not count towards the shared limit', async () => {
    await countStatuses(110, () => guessPassword(ATTACKER_HOST));

    expect(await postAuth(OWNER_HOST, 'login', { password: PASSWORD })).toBe(200);
  });
});

describe('guessing from many networks', () => {
  test('stops at 100 passwords', async () => {
    expect(await countStatuses(110, guessPassword)).toEqual({ 401: 100, 429: 10 });
  });

  test.each([
    [149, 200],
    [150, 401],
  ])('after %i wrong codes, answers a correct one with %i', async (guessCount, expectedStatus) => {
    const code = await requestCode(OWNER_HOST);
    await countStatuses(guessCount, guessCode);

    expect(await postAuth(ATTACKER_HOST, 'login', { code })).toBe(expectedStatus);
  });

  test.each([
    ['password', async () => PASSWORD],
    ['code', () => requestCode(OWNER_HOST)],
  ])('does not block a sign-in by %s from a known network', async (field, getSecret) => {
    await postAuth(OWNER_HOST, 'login', { password: PASSWORD });
    for (let host = 1; host <= 11; host += 1) await exhaustLimits(host);

    expect(await postAuth(OWNER_HOST, 'login', { [field]: await getSecret() })).toBe(200);
  });
});

describe('after an attacker has exhausted the limits of all unknown networks', () => {
  const NEW_PASSWORD = 'broad-reach';

  beforeEach(async () => {
    for (let host = 1; host <= 11; host += 1) await exhaustLimits(host);
    // Every code that the attacker requested expires.
    server.advanceTime(10 * MINUTE_MS);
  });

  test('a requested code has 16 digits', async () => {
    expect(await requestCode(OWNER_HOST)).toHaveLength(16);
  });

  test('the owner signs in by code from an unknown network', async () => {
    const code = await requestCode(OWNER_HOST);
    await exhaustLimits(ATTACKER_HOST);

    expect(await postAuth(OWNER_HOST, 'login', { code })).toBe(200);
  });

  test('the owner confirms a registration with its password', async () => {
    await postAuth(OWNER_HOST, 'register', { password: NEW_PASSWORD });
    await postAuth(OWNER_HOST, 'login', { password: NEW_PASSWORD, code: codesByEmail.get(EMAIL) });

    expect(await postAuth(OWNER_HOST, 'login', { password: NEW_PASSWORD })).toBe(200);
  });

  test('a long code works once', async () => {
    const code = await requestCode(OWNER_HOST);

    const statuses = await countStatuses(2, () => postAuth(OWNER_HOST, 'login', { code }));

    expect(statuses).toEqual({ 200: 1, 401: 1 });
  });

  test('concurrent requests from 20 more networks send one mail', async () => {
    mailCount = 0;

    await Promise.all(Array.from({ length: 20 }, (_, index) => requestCode(20 + index)));

    expect(mailCount).toBe(1);
  });

  test('a failed mail does not delay the next code', async () => {
    isMailFailing = true;
    await requestCode(OWNER_HOST);
    isMailFailing = false;

    expect(await postAuth(OWNER_HOST, 'login', { code: await requestCode(OWNER_HOST) })).toBe(200);
  });
});

test('the owner signs in by code after an attacker has only guessed 150 codes', async () => {
  await countStatuses(150, guessCode);

  expect(await postAuth(OWNER_HOST, 'login', { code: await requestCode(OWNER_HOST) })).toBe(200);
});

test('accepts a code on another network than the one that requested it', async () => {
  const code = await requestCode(1);

  expect(await postAuth(2, 'login', { code })).toBe(200);
});

test('does not count a correct password', async () => {
  const statuses = await countStatuses(12, () =>
    postAuth(OWNER_HOST, 'login', { password: PASSWORD }),
  );

  expect(statuses).toEqual({ 200: 12 });
});

describe('a failed mail', () => {
  test('does not count as a mailed code', async () => {
    isMailFailing = true;
    await countStatuses(20, () => postAuth(OWNER_HOST, 'code'));
    isMailFailing = false;

    expect(await countStatuses(6, () => postAuth(OWNER_HOST, 'code'))).toEqual({ 204: 5, 429: 1 });
  });

  test('keeps the previous code valid', async () => {
    const code = await requestCode(OWNER_HOST);
    isMailFailing = true;
    await postAuth(OWNER_HOST, 'code');

    expect(await postAuth(OWNER_HOST, 'login', { code })).toBe(200);
  });
});

describe('60 phones behind one IP address', () => {
  test('register, each with a resent code', async () => {
    const statuses = await countStatuses(60, async (index) => {
      const fields = { email: `sailor${index}@luffline.test`, password: PASSWORD };
      await countStatuses(2, () => postAuth(1, 'register', fields));
      return postAuth(1, 'login', { ...fields, code: codesByEmail.get(fields.email) });
    });

    expect(statuses).toEqual({ 200: 60 });
  });

  test('fetch 12 hours of wind each', async () => {
    const statuses = await countStatuses(720, () =>
      getStatus(1, 'GET /wind?lat=50&lon=0&t=1781348400000'),
    );

    expect(statuses).toEqual({ 200: 720 });
  });
});
