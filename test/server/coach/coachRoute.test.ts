import { HOUR_MS, MINUTE_MS } from '@luffline/core';

import { setUpTestServer, START_MS } from '../setUpTestServer';
import { buildCoachRequest } from './buildCoachRequest';

const server = setUpTestServer();
let account: { accountId: string; token: string };

beforeEach(async () => {
  account = await server.createAccount({ tier: 'pro' });
});

function postQuestion(overrides = {}, { token } = account) {
  return server.sendRequest('POST /coach', { token, body: buildCoachRequest(overrides) });
}

function postQuestions(count: number, overrides = {}) {
  return Promise.all(Array.from({ length: count }, () => postQuestion(overrides)));
}

test('answers from the request when no model is configured', async () => {
  expect((await postQuestion()).body).toEqual({
    answer: expect.stringContaining('On average over 12 tacks you kept 64% of your speed'),
    source: 'findings',
    isAnswered: true,
  });
});

test.each([
  ['What should I practise?', /^Overstanding the windward mark cost you about 90\sm/],
  ['How were my tacks?', /Slow tacks cost you about 60\sm/],
  ['Which was my best leg?', /^Leg 1 was best: you sailed at 96% of polar/],
  ['How was the first run?', /^On Leg 2 you averaged 6.1\skn/],
  ['How was my start?', /^At the gun you were 4\sm behind the line and doing 5.1\skn/],
  ['How were my laylines?', /overstanding by 170\sm/],
  ['Did the shifts pay?', /in phase with the shifts\.\s+On Leg 1 you gained 45\sm on the shifts/],
  ['Did the tide hurt on leg 1?', /^On Leg 1 you lost 120\sm in the modelled current/],
  ['Which was my worst tack?', /^I have only your averages here/],
])('answers "%s" from release 1.0.0', async (question, expectedPattern) => {
  expect((await postQuestion({ question })).body.answer).toMatch(expectedPattern);
});

test('accepts a question of 500 characters outside the Basic Multilingual Plane', async () => {
  expect((await postQuestion({ question: '🌊'.repeat(500) })).status).toBe(200);
});

describe('validation', () => {
  const { statistics, conditions, findings } = buildCoachRequest();

  test.each([
    ['a question of 501 characters', { question: 'a'.repeat(501) }],
    ['a blank question', { question: ' \n' }],
    ['four recent turns', { recentTurns: Array(4).fill({ question: 'a', answer: 'b' }) }],
    ['an email address', { email: 'sailor@luffline.test' }],
    ['a boat name', { statistics: { ...statistics, boatName: 'Kestrel' } }],
    ['text in an enum', { statistics: { ...statistics, hullType: 'Kestrel' } }],
    ['text in a number', { statistics: { ...statistics, distanceNm: '5.9' } }],
    [
      'a time in a leg',
      { statistics: { ...statistics, legs: [{ ...statistics.legs[0], startT: 1 }] } },
    ],
    ['coordinates in the conditions', { conditions: { ...conditions, lat: 50.6, lon: -2.4 } }],
    ['coordinates in a finding', { findings: [{ ...findings[0], lat: 50.6, lon: -2.4 }] }],
  ])('rejects %s', async (_description, overrides) => {
    expect((await postQuestion(overrides)).status).toBe(400);
  });
});

describe('daily limit', () => {
  test('rejects question 31 with its own code and the next UTC midnight', async () => {
    server.advanceTime(22 * HOUR_MS);
    await postQuestions(30);

    expect(await postQuestion()).toMatchObject({
      status: 429,
      body: {
        code: 'coach.errors.dailyLimit',
        parameters: { resetAt: Date.UTC(2026, 5, 14), retryAfterS: 7200 },
      },
    });
  });

  test('answers again from the reset time', async () => {
    server.advanceTime(22 * HOUR_MS);
    await postQuestions(30);

    server.advanceTime(2 * HOUR_MS);

    expect((await postQuestion()).status).toBe(200);
  });

  test('is separate for each account', async () => {
    await postQuestions(30);

    expect((await postQuestion({}, await server.createAccount({ tier: 'pro' }))).status).toBe(200);
  });

  test('does not count a question that it cannot answer', async () => {
    await postQuestions(15, { question: 'What is the capital of France?' });
    await postQuestions(15, { question: 'How much did I heel?' });

    expect((await postQuestion()).status).toBe(200);
  });

  test('does not count retries of one question', async () => {
    await postQuestions(35, { questionId: 'question-1' });

    expect((await postQuestion()).status).toBe(200);
  });

  test('still answers a retry once the limit is reached', async () => {
    await postQuestion({ questionId: 'question-1' });
    await postQuestions(29);

    expect((await postQuestion({ questionId: 'question-1' })).status).toBe(200);
  });
});

describe('repeated questionId', () => {
  function insertReservation() {
    const reservation = {
      accountId: account.accountId,
      questionId: 'question-1',
      askedAt: START_MS,
      response: null,
    };
    return server.repositories.coach.reserveQuestion(account.accountId, () => reservation);
  }

  test('gets the first answer, whatever the new text', async () => {
    await postQuestion({ questionId: 'question-1', question: 'How were my tacks?' });

    const { body } = await postQuestion({
      questionId: 'question-1',
      question: 'How were my gybes?',
    });

    expect(body.answer).toContain('12 tacks');
  });

  test('gets its own answer in another account', async () => {
    const otherAccount = await server.createAccount({ tier: 'pro' });
    await postQuestion({ questionId: 'question-1', question: 'How were my tacks?' });

    const { body } = await postQuestion(
      { questionId: 'question-1', question: 'How were my gybes?' },
      otherAccount,
    );

    expect(body.answer).toContain('5 gybes');
  });

  test('gets status 503 while the first attempt is in progress', async () => {
    await insertReservation();

    expect((await postQuestion({ questionId: 'question-1' })).status).toBe(503);
  });

  test('is answered once an abandoned attempt has timed out', async () => {
    await insertReservation();

    server.advanceTime(2 * MINUTE_MS);

    expect((await postQuestion({ questionId: 'question-1' })).status).toBe(200);
  });
});
