import { setUpTestServer } from '@test/server/setUpTestServer';

import { launchFleetPhone } from './launchCoachPhone';

const server = setUpTestServer();

/** The session's own boat sails at 5.7 kn, and so finishes second. */
async function askInFleet(question: string) {
  const { phone, sessionId } = await launchFleetPhone(server, {
    Tern: 6,
    'Tern II': 5.4,
    Osprey: 5.2,
    Puffin: 5,
  });
  const { coach, account } = phone.services;
  coach.chat.askQuestion(sessionId, question);
  await account.queue.waitUntilIdle();
  return coach.chat.listTurns(sessionId)[0].answer.text.replaceAll('\u00A0', ' ');
}

test.each([
  ['Where did I finish?', 'You finished 2nd of the 5 boats tracked'],
  ['What place was I at the first mark?', 'At Mark 1 (end of Beat 1) you were 2nd, 0:16 behind'],
  ['Was I quicker than tern ii?', 'You were faster than that boat.'],
  ['Was I quicker than Tern?', 'You were slower than that boat.'],
  [
    'How far ahead of Tern II was I at mark 1?',
    'You were ahead of that boat there. On Beat 1 you gained 18 s on that boat.',
  ],
  ['How was I upwind against the fleet?', 'You gained on the fleet upwind.'],
  ['How was I upwind against the winner?', 'On Beat 1 you lost 16 s to the winner.'],
])('begins the answer to "%s" with "%s"', async (question, expectedText) => {
  expect((await askInFleet(question)).slice(0, expectedText.length)).toBe(expectedText);
});
