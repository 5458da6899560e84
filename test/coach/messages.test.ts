import { analyzeSession, createDebrief } from '@luffline/core';
import fc from 'fast-check';

import { createI18n } from '@/i18n/createI18n';
import { suggestQuestions } from '@/services/coach/suggestQuestions';

import { askQuestion, CONTEXT, EMPTY_CONTEXT, SPARSE_CONTEXT, TWO_RACES } from './askQuestion';

test.each(['Break it down for me', 'Anything else?', 'First time in this boat. Any ideas?'])(
  'answers the general question "%s" with the overview',
  (question) => {
    expect(askQuestion(question)).toEqual(askQuestion('Give me an overview'));
  },
);

test('answers both questions of one message in order', () => {
  expect(askQuestion('Which leg was fastest and which was my worst tack?').answer).toMatch(
    /^Run 1, race 2 was fastest.*Tack 3 of 6 \(to port, on Beat 2, race 1\) was worst/s,
  );
});

test.each([
  ['What was my top speed?', 'Race 1: You reached a top speed of 6.5 kn'],
  ['What was my top speed in race 2?', 'Race 2: You reached a top speed of 7.5 kn'],
  ['What was my top speed of the day?', 'You reached a top speed of 7.5 kn'],
])('with race 1 selected, answers "%s" with "%s"', (question, expectedText) => {
  expect(askQuestion(question, { selectedRaceNumber: 1 }).answer).toContain(expectedText);
});

test('answers every suggested question', async () => {
  const { t } = await createI18n();
  const { report } = analyzeSession(TWO_RACES);

  const questions = suggestQuestions(report, createDebrief(report).debrief, t);

  expect(questions.filter((question) => !askQuestion(question).isAnswered)).toEqual([]);
});

test('gives complete sentences for any combination of question parts', () => {
  const partArbitrary = fc.constantFrom(
    ...'tacks gybes marks start finish laylines shifts wind heel current waves fleet port'.split(
      ' ',
    ),
    ...'legs races beat run upwind downwind reaching'.split(' '),
    ...['race 1', 'race 2', 'last leg', 'second beat', 'tack 3', 'gybe 1', 'mark 2'],
    ...'speed vmg polar angle distance time lost gain recovery grade exit count'.split(' '),
    ...'best worst most least compare list trend consistent improve why'.split(' '),
  );
  const partsArbitrary = fc.array(partArbitrary, { minLength: 1, maxLength: 4 });
  const contextArbitrary = fc.constantFrom(CONTEXT, EMPTY_CONTEXT, SPARSE_CONTEXT);

  fc.assert(
    fc.property(partsArbitrary, contextArbitrary, (parts, context) => {
      const { answer } = askQuestion(`my ${parts.join(' ')}`, context);
      expect(answer).not.toMatch(/undefined|null|NaN|Infinity|false| \.|^$|^This question/);
    }),
    { numRuns: 1000, seed: 1 },
  );
});
