import { launchSignedInPhone } from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { buildTrack } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

import { launchCoachPhone } from './launchCoachPhone';

interface Thread {
  phone: TestPhone;
  sessionId: string;
}

async function waitForTurns({ phone, sessionId }: Thread) {
  await phone.services.account.queue.waitUntilIdle();
  return phone.services.coach.chat.listTurns(sessionId);
}

async function askQuestion(thread: Thread, text: string, raceId?: string) {
  thread.phone.services.coach.chat.askQuestion(thread.sessionId, text, raceId);
  return (await waitForTurns(thread)).at(-1)!;
}

describe('without a model', () => {
  const server = setUpTestServer();

  test('stores an answer that quotes the session’s finding', async () => {
    const thread = await launchCoachPhone(server, { faults: { slowTacksFrom: 'port' } });

    const { answer } = await askQuestion(thread, 'What should I practise?');

    expect(answer).toMatchObject({
      text: expect.stringMatching(/^Work on this first: slow tacks to starboard/),
      answerSource: 'findings',
    });
  });

  test('limits a question to the selected race', async () => {
    const thread = await launchCoachPhone(server, { lateS: 12 });

    const { answer } = await askQuestion(thread, 'How was my start?', 'race-1');

    expect(answer?.text).toMatch(
      /^Race 1: You were late\. At the gun you were \d+\sm behind the line/,
    );
  });

  test('answers for a session without wind', async () => {
    const { phone } = await launchCoachPhone(server);
    const sessionId = await seedSession(phone, {
      trackPoints: buildTrack([{ durationS: 2, headingDeg: 0 }]),
    });

    const { answer } = await askQuestion({ phone, sessionId }, 'How were my tacks?');

    expect(answer?.text).toMatch(/^This session has no wind direction/);
  });

  test('answers for a session of five hours', async () => {
    const thread = await launchCoachPhone(server, { durationS: 18_000 });

    const { answer } = await askQuestion(thread, 'Which was my best leg?');

    expect(answer?.text).toMatch(/^(Beat|Run) \d+.* was best/);
  });

  test('keeps a question pending while offline', async () => {
    const thread = await launchCoachPhone(server);
    thread.phone.standIns.network.setOnline(false);

    expect(await askQuestion(thread, 'How were my tacks?')).toMatchObject({
      answer: null,
      request: { status: 'pending' },
    });
  });

  test('sends a question that was queued before a restart', async () => {
    const thread = await launchCoachPhone(server);
    thread.phone.standIns.network.setOnline(false);
    await askQuestion(thread, 'How were my tacks?');

    const [turn] = await waitForTurns({ ...thread, phone: await thread.phone.restart() });

    expect(turn.answer?.text).toMatch(/^Your tacking was/);
  });

  test('answers about the whole session if the selected race no longer exists', async () => {
    const thread = await launchCoachPhone(server);

    const { answer } = await askQuestion(thread, 'How far did I sail?', 'removed-race');

    expect(answer?.text).toMatch(/^You sailed/);
  });

  test.each(['lostResponse', 'unavailable'] as const)(
    'retries after the fault %s',
    async (kind) => {
      const thread = await launchCoachPhone(server);
      server.setFault({ kind, path: '/coach', count: 1 });
      await askQuestion(thread, 'How were my tacks?');

      thread.phone.clock.advanceBy(5000);

      expect(await waitForTurns(thread)).toMatchObject([
        { answer: { role: 'coach' }, request: null },
      ]);
    },
  );

  test('stops retrying at the daily limit', async () => {
    const thread = await launchCoachPhone(server);
    server.setFault({ kind: 'rateLimited', path: '/coach' });

    const { request } = await askQuestion(thread, 'How were my tacks?');

    expect(request).toMatchObject({ status: 'failed', error: { code: 'coach.errors.dailyLimit' } });
  });

  test('does not send a question whose session was deleted', async () => {
    const thread = await launchCoachPhone(server);
    const { standIns, services, clock } = thread.phone;
    standIns.network.setOnline(false);
    await askQuestion(thread, 'How were my tacks?');
    services.repositories.sessions.deleteSession(thread.sessionId, clock.getTimeMs());

    standIns.network.setOnline(true);

    expect(await waitForTurns(thread)).toMatchObject([{ answer: null, request: null }]);
  });

  test('syncs the thread to a second device', async () => {
    const thread = await launchCoachPhone(server);
    const turn = await askQuestion(thread, 'How were my tacks?');
    thread.phone.clock.advanceBy(60_000);
    await waitForTurns(thread);
    const secondPhone = await launchSignedInPhone(server, thread.login);

    expect(await waitForTurns({ ...thread, phone: secondPhone })).toEqual([turn]);
  });
});

describe('with a model', () => {
  const completeChat = jest.fn().mockResolvedValue('Tack slower.');
  const server = setUpTestServer(() => ({ coachModel: { completeChat } }));

  test('sends the last three answered turns', async () => {
    const thread = await launchCoachPhone(server);

    for (const text of ['Q1', 'Q2', 'Q3', 'Q4', 'Q5']) await askQuestion(thread, text);

    const [, userMessage] = completeChat.mock.lastCall[0];
    expect(userMessage.content.match(/Q\d/g)).toEqual(['Q2', 'Q3', 'Q4', 'Q5']);
  });

  test('sends no name, address, coordinate or timestamp', async () => {
    const thread = await launchCoachPhone(server, { faults: { slowTacksFrom: 'port' }, lateS: 12 });

    await askQuestion(thread, 'What should I practise?');

    const [systemMessage] = completeChat.mock.lastCall[0];
    expect(systemMessage.content).not.toMatch(/Kestrel|J\/70|Club race|@|"lat"|"lon"|\d{13}/);
  });
});
