import { setUpTestServer } from '@test/server/setUpTestServer';

import { askQuestion, CONTEXT } from './askQuestion';
import { launchFleetPhone } from './launchCoachPhone';

const server = setUpTestServer();

const RIVAL_SPEEDS_KN = { Tern: 6, 'Tern II': 5.4, Osprey: 5.2, Puffin: 5 };

/** Returns the last answer. The session's own boat sails at 5.7 kn, and so finishes second. */
async function askInFleet(...questions: string[]) {
  const { phone, sessionId } = await launchFleetPhone(server, RIVAL_SPEEDS_KN);
  const { coach, account } = phone.services;
  for (const question of questions) {
    coach.chat.askQuestion(sessionId, question);
    await account.queue.waitUntilIdle();
  }
  return coach.chat.listTurns(sessionId).at(-1).answer.text.replaceAll('\u00A0', ' ');
}

test.each([
  ['Where did I finish?', 'You finished 2nd of the 5 boats tracked'],
  ['What place was I at the first mark?', 'At Mark 1 (end of Beat 1) you were 2nd, 0:16 behind'],
  ['Was I quicker than tern ii?', 'You were faster than that boat.'],
  ['Was I quicker than Tern?', 'You were slower than that boat.'],
  [
    'How far ahead of Tern II was I at mark 1?',
    'At Mark 1 (end of Beat 1) you were 2nd, 0:18 ahead of that boat.',
  ],
  [
    'What was the gap to Tern at mark 2?',
    'At Mark 2 (end of Run 1) you were still 2nd, 0:27 behind that boat.',
  ],
  ['Did I sail more distance than the winner?', 'Over the race you were level with the winner on'],
  ['Were they faster?', 'You were slower than the winner.'],
  ['Are their tacks better than ours?', 'Over the race you were level with the winner in'],
  ['How many tacks did the winner do?', 'For the other boats I have only times and average speeds'],
  ['How was I upwind against the fleet?', 'You gained on the fleet upwind.'],
  ['How was I upwind against the winner?', 'On Beat 1 you lost 16 s to the winner.'],
  ['What was the gap to 3rd?', 'You finished 2nd, 1:02 ahead of 3rd.'],
])('begins the answer to "%s" with "%s"', async (question, expectedText) => {
  expect((await askInFleet(question)).slice(0, expectedText.length)).toBe(expectedText);
});

test.each([
  ['And downwind?', 'You were faster than that boat.'],
  ['Were they faster on the runs?', 'You were faster than that boat.'],
  ['What about the winner?', 'You were slower than the winner.'],
  ['Where did I finish?', 'You finished 2nd'],
])('after a question on a named boat, answers "%s" with "%s"', async (question, expectedText) => {
  const answer = await askInFleet('Was I quicker than Osprey on the beats?', question);

  expect(answer.slice(0, expectedText.length)).toBe(expectedText);
});

test('compares speeds when asked whether the rival was faster or higher', async () => {
  expect(await askInFleet('Were they faster or just higher?')).toContain(
    'You were slower than the winner.',
  );
});

test('lists the rank at each mark when asked about being passed', async () => {
  expect(await askInFleet('When did we get passed?')).toContain(
    'At Mark 2 (end of Run 1) you were still 2nd',
  );
});

/** Returns context overrides for a fleet race in which the boat went left on its only beat. */
function buildSplitBeat(boatCount: number, favouredSide: string | null, finishGapsS?: number[]) {
  const gain = { gainS: 0, gainsByCauseS: { start: 0, manoeuvres: 0, distance: 0, speed: 0 } };
  const sides = { favouredSide, ownSide: 'left', advantageS: 41 };
  const standing = { rank: 2, gapS: 41, rivalGain: gain, rivalSogKn: 9, sides };
  const result = { boatCount, rank: 2, gapS: 41, rivalGain: gain, finishGapsS };
  return {
    races: [{ ...CONTEXT.races[0], result }],
    statistics: { ...CONTEXT.statistics, legs: [{ ...CONTEXT.statistics.legs[0], standing }] },
  };
}

test.each([
  ['right', 'Beat 1: The right paid by 41 s. You went left.'],
  [null, 'Beat 1: Neither side clearly paid. You went left.'],
])('states the side that paid for eight boats when favouredSide is %s', (side, expectedText) => {
  expect(askQuestion('Which side paid?', buildSplitBeat(8, side))).toEqual({
    answer: expect.stringContaining(expectedText),
    isAnswered: true,
  });
});

test('declines to name the side that paid for a pair', () => {
  expect(askQuestion('Which side paid?', buildSplitBeat(2, null))).toEqual({
    answer: expect.stringMatching(/^There are too few boats.*\n\nBeat 1: You went left\./),
    isAnswered: false,
  });
});

test.each([
  ['How far ahead of 4th was I?', 'You finished 2nd, 0:49 ahead of 4th.'],
  ['How close was the next boat?', 'You finished 2nd, 0:41 behind 1st and 0:09 ahead of 3rd.'],
])('answers "%s" from finishGapsS', (question, expectedText) => {
  expect(askQuestion(question, buildSplitBeat(4, null, [0, 41, 50, 90])).answer).toBe(expectedText);
});

test.each([
  'How far behind first place was I at mark 1?',
  'Where was I relative to the leader at mark 1?',
])('answers "%s" with the gap to the leader', (question) => {
  expect(askQuestion(question, buildSplitBeat(4, null)).answer).toBe(
    'At Mark 1 (end of Beat 1) you were 2nd, 0:41 behind the leader.',
  );
});

test('declines the gap to a place for a request without finishGapsS', () => {
  expect(askQuestion('How far ahead of 4th was I?', buildSplitBeat(4, null))).toEqual({
    answer: expect.stringMatching(/^To compare you with that boat I need its name/),
    isAnswered: false,
  });
});

test.each([
  ['Who was fastest?', /^I cannot say which boat/],
  ['Which boat was quickest upwind?', /^I cannot say which boat/],
  ['Who rounded better?', /^For the other boats I have only/],
  ['Did the others overstand?', /^For the other boats I have only/],
  ['Did I do more tacks than everyone else?', /^For the other boats I have only/],
  ['What was the gap to 4th at mark 1?', /^To compare you with that boat I need its name/],
  ['Was I faster than 3rd place?', /^To compare you with that boat I need its name/],
])('names the missing data of the other boats for "%s"', (question, expectedPattern) => {
  expect(askQuestion(question, buildSplitBeat(4, null, [0, 41, 50, 90]))).toEqual({
    answer: expect.stringMatching(expectedPattern),
    isAnswered: false,
  });
});

test('names the faster boat of a pair', () => {
  expect(askQuestion('Who was fastest?', buildSplitBeat(2, null)).answer).toMatch(
    /^You were slower than the other boat/,
  );
});
