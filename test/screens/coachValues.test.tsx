import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchCoachPhone } from '@test/coach/launchCoachPhone';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { renderApp } from '@test/support/renderApp';
import { waitForRequests } from '@test/support/waitForRequests';

const VALUE_PATTERN = /(?:Beat|Reach|Run|Mark) \d+|\d+(?:[.:]\d+)*|km\/h|\bk[mn]\b|\bnm\b|°M/g;
/** The Manoeuvres tab shows this by the order of its rows. */
const ORDINAL_PATTERN = /(?:tack|gybe) \d+ of|\((?:tack|gybe)s? [\d, ]+\)/gi;

const server = setUpTestServer();

function listTexts(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listTexts);
}

function listValues(text: string): string[] {
  return text.replace(ORDINAL_PATTERN, '').match(VALUE_PATTERN) ?? [];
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
    const { coach, account, settingsStore } = phone.services;
    settingsStore.setState({
      speedUnit: 'kilometresPerHour',
      distanceUnit: 'kilometres',
      bearingUnit: 'degreesMagnetic',
    });
    for (const question of questions) coach.chat.askQuestion(sessionId, question);
    await account.queue.waitUntilIdle();

    await renderApp(phone, `/sessions/${sessionId}`);
    const displayedValues: string[] = [];
    for (const params of views) {
      act(() => router.setParams(params));
      await waitForRequests(phone);
      // The debrief shows the details of a loss once it is expanded.
      const [largestLoss] = screen.queryAllByRole('button', { expanded: false });
      if (largestLoss) fireEvent.press(largestLoss);
      displayedValues.push(...listTexts(screen.toJSON()).flatMap(listValues));
    }

    const results = coach.chat.listTurns(sessionId).map(({ question, answer }) => {
      const values = listValues(answer?.text ?? '');
      return [
        question.text,
        values.length > 0,
        values.filter((value) => !displayedValues.includes(value)),
      ];
    });
    expect(results).toEqual(questions.map((question) => [question, true, []]));
  },
);
