import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchCoachPhone, launchFleetPhone } from '@test/coach/launchCoachPhone';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { BEAT, RUN } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { renderApp, waitForRequests } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { seedWeather, VENUE } from '@test/support/seedWeather';
import { makePro } from '@test/support/setPro';

const VALUE_PATTERN =
  /(?:beat|reach|run|mark|tack|gybe) \d+|\d+(?:[.:]\d+)*|km\/h|\bk[mn]\b|\bnm\b|°m/g;
/** The Manoeuvres tab has each of these numbers on its own row. */
const ORDINAL_LIST_PATTERN = /\((?:tacks|gybes) [\d, ]+\)/g;

const server = setUpTestServer();

function listTexts(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listTexts);
}

function listValues(text: string): string[] {
  return text.toLowerCase().replace(ORDINAL_LIST_PATTERN, '').match(VALUE_PATTERN) ?? [];
}

/** Asks `questions`, and returns each value of an answer that no view of the screen displays. */
async function listUndisplayedValues(
  { phone, sessionId }: { phone: TestPhone; sessionId: string },
  questions: string[],
  views: Record<string, string>[],
  urlSuffix = '',
) {
  const { coach, account, settingsStore } = phone.services;
  settingsStore.setState({
    speedUnit: 'kilometresPerHour',
    distanceUnit: 'kilometres',
    bearingUnit: 'degreesMagnetic',
  });
  for (const question of questions) coach.chat.askQuestion(sessionId, question);
  await account.queue.waitUntilIdle();

  await renderApp(phone, `/sessions/${sessionId}${urlSuffix}`);
  const displayedValues: string[] = [];
  for (const params of views) {
    act(() => router.setParams(params));
    await waitForRequests(phone);
    // The debrief shows the details of a loss once it is expanded.
    const [largestLoss] = screen.queryAllByRole('button', { expanded: false });
    if (largestLoss) fireEvent.press(largestLoss);
    displayedValues.push(...listTexts(screen.toJSON()).flatMap(listValues));
  }

  return coach.chat.listTurns(sessionId).flatMap(({ question, answer }) => {
    const values = listValues(answer?.text ?? '');
    if (values.length === 0) throw new Error(`the answer to "${question.text}" has no value`);
    return values
      .filter((value) => !displayedValues.includes(value))
      .map((value) => ({ answer: answer?.text, value }));
  });
}

test.each([
  {
    views: [{ tab: 'speed' }, { tab: 'debrief' }],
    questions: [
      'Did I sail well?',
      'What was my top speed?',
      'How was I downwind?',
      'Did I hit my targets?',
    ],
  },
  {
    views: [{ tab: 'debrief', legIndex: '0' }, { legIndex: '1' }, { legIndex: '2' }],
    questions: [
      'Which was my best leg?',
      'Compare the first and second beats',
      'How was the last run?',
    ],
  },
  {
    views: [{ tab: 'manoeuvres' }, { tab: 'replay' }],
    questions: [
      'Which was my worst tack?',
      'How was my third tack?',
      'What grades did my tacks get?',
      'What was my recovery time?',
      'Do I tack better to port or to starboard?',
    ],
  },
  {
    views: [{ tab: 'race' }],
    questions: [
      'How was the windward mark?',
      'Which was my worst rounding?',
      'Did I overstand on the first beat?',
      'Was I faster on port or starboard?',
      'How long was I on port?',
    ],
  },
  { views: [{ tab: 'race' }, { tab: 'debrief' }], questions: ['How was my start?'] },
  { views: [{ tab: 'wind' }], questions: ['How windy was it?', 'How shifty was the first beat?'] },
  {
    views: [{ tab: 'debrief' }],
    questions: [
      'Where did I lose time?',
      'Which leg cost most?',
      'What should I practise?',
      'What went well?',
      'Was it speed or tactics?',
    ],
  },
])(
  'the summary shows every value, unit and name in the answers from $questions.0',
  async ({ views, questions }) => {
    const { phone, sessionId } = await launchCoachPhone(server, {
      durationS: 1500,
      faults: { slowTacksFrom: 'port' },
      lateS: 12,
    });

    expect(await listUndisplayedValues({ phone, sessionId }, questions, views)).toEqual([]);
  },
);

test('the fleet debrief shows every value in the answers about a rival', async () => {
  const thread = await launchFleetPhone(server, { Tern: 6 });
  const questions = ['Where did Tern beat me?', 'Which leg did I lose most to Tern?'];

  expect(await listUndisplayedValues(thread, questions, [{ tab: 'gains' }], '/fleet')).toEqual([]);
});

test('the fleet results show every value in the answer about the finish', async () => {
  const thread = await launchFleetPhone(server, { Tern: 6.5, Osprey: 5.4, Puffin: 5.2, Skua: 5 });
  const questions = ['Where did I finish?'];

  expect(await listUndisplayedValues(thread, questions, [{ tab: 'results' }], '/fleet')).toEqual(
    [],
  );
});

test('the debrief shows every value in the answers about losses to a fleet', async () => {
  const thread = await launchFleetPhone(server, { Tern: 6 });
  const questions = ['Where did I lose time?', 'Which leg cost most?', 'What should I practise?'];

  expect(await listUndisplayedValues(thread, questions, [{ tab: 'debrief' }])).toEqual([]);
});

test('the debrief of a winner shows the own-track losses that the coach quotes', async () => {
  const slowPeriod = { durationS: 30, headingDeg: 180, speedKn: 3 };
  const halfRun = { durationS: 98, headingDeg: 180 };
  const ownSteps = [...BEAT, halfRun, slowPeriod, halfRun, ...BEAT, ...RUN];
  const thread = await launchFleetPhone(server, { Tern: 5.4 }, ownSteps);
  const questions = ['Where did I lose time?'];

  expect(await listUndisplayedValues(thread, questions, [{ tab: 'debrief' }])).toEqual([]);
  expect(screen.getByText('Still to gain')).toBeOnTheScreen();
});

test.each([
  ['How much did I heel?', 'speed'],
  ['Was there much tide?', 'conditions'],
])('the answer to "%s" has only values of the %s tab', async (question, tab) => {
  await seedWeather(server);
  const phone = await launchTestPhone({ apiUrl: server.url });
  await makePro(phone, server);
  const trackPoints = buildTrack([{ durationS: 201, headingDeg: 45 }], { origin: VENUE }).map(
    (point) => ({ ...point, heelDeg: 17, pitchDeg: 0 }),
  );
  const sessionId = await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
  await phone.services.weather.marineFetcher.ensureRecords(sessionId);
  await phone.services.account.queue.waitUntilIdle();

  expect(await listUndisplayedValues({ phone, sessionId }, [question], [{ tab }])).toEqual([]);
});
