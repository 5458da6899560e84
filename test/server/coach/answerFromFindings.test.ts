import { answerFromFindings } from '@luffline/server/src/coach/findingsAnswer/answerFromFindings';
import { listTopics } from '@luffline/server/src/coach/findingsAnswer/classifyQuestion';

import { buildCoachRequest } from './buildCoachRequest';

const { statistics, conditions } = buildCoachRequest();

function answerQuestion(question: string, overrides = {}) {
  return answerFromFindings(buildCoachRequest({ question, ...overrides }));
}

test.each([
  ['HOW WERE MY TACKS', ['tacks']],
  ['Were my jibes ok?', ['gybes']],
  ['How was our boat handling?', ['tacks', 'gybes']],
  ['Why are my tacks onto port slow?', ['tacks']],
  ['Was I slower on port tack?', ['sideSpeed']],
  ['Was I on the lifted tack?', ['shifts']],
  ['What was my tacking angle?', ['pointing']],
  ['Did I sail too high downwind?', ['downwind']],
  ['Did I overstand the lay line?', ['laylines']],
  ['Where did I lose the most distance?', ['overview']],
  ['What was my top speed?', ['speed']],
  ['What is the capital of France?', []],
])('classifies "%s" as %j', (question, expectedTopics) => {
  expect(listTopics([question])).toEqual(expectedTopics);
});

test('a follow-up inherits the earlier topic', () => {
  expect(listTopics(['How were my gybes?', 'Why?', 'How do I improve that?'])).toEqual(['gybes']);
});

test('an unrelated question does not inherit the earlier topic', () => {
  expect(listTopics(['How were my gybes?', 'What is for lunch?'])).toEqual([]);
});

test.each([
  ['How were my tacks?', 'You made 12 tacks. On average you kept 64% of your speed'],
  ['How were my tacks?', 'Slow tacks to port: about 60 m lost. Your 6 tacks to port kept 48%'],
  ['How were my gybes?', 'No gybe stood out as costly.'],
  ['Was I faster on port or starboard?', '5.5 kn on port and 5.7 kn on starboard'],
  ['How was my pointing?', 'at 42° to the wind. Your polar’s target is 5.8 kn at 40°.'],
  ['How was my start?', '4 m behind the line and doing 5.1 kn. The pin end was favoured by 6°.'],
  ['Which was my best leg?', 'against your polar, leg 1 was your best and leg 2 your worst'],
  ['How was leg 2?', 'On leg 2, downwind, you averaged 6.1 kn'],
  ['How was the first run?', 'On leg 2, downwind'],
  ['How windy was it?', 'The wind was 12.0 kn from 225°, as you entered it.'],
  ['Was there much tide?', 'a current of 0.2 kn setting towards 80°'],
  ['How far did I sail?', 'You sailed 5.9 nautical miles in 60 minutes.'],
])('answers "%s" with "%s"', (question, expectedText) => {
  expect(answerQuestion(question)).toContain(expectedText);
});

test.each([
  ['What is the capital of France?', 'I cannot answer that from this session’s numbers.'],
  ['Was my jib too tight?', 'I have no data on sail trim or rig settings.'],
  ['Was I faster than the other boats?', 'I have no data on other boats or results.'],
  ['What is the wind tomorrow?', 'I have no data on other days.'],
  ['Did I heel too much?', 'Heel: there is too little data to judge.'],
  ['How was leg 9?', 'I have no figures for “leg 9”.'],
  ['How was my reaching?', 'I found no steady sailing on a reach.'],
])('says that the data cannot answer "%s"', (question, expectedText) => {
  expect(answerQuestion(question)).toContain(expectedText);
});

test('leaves out findings on other topics', () => {
  expect(answerQuestion('How were my tacks?')).not.toContain('Overstanding');
});

test('lists the costliest finding first in an overview', () => {
  expect(answerQuestion('What should I practise?')).toMatch(/^Overstanding.*Slow tacks to port/s);
});

test('separates passed checks from skipped ones when there is no finding', () => {
  expect(answerQuestion('What should I practise?', { findings: [] })).toMatch(
    /no clear fault in: tacks, .* and start\.\s+There is too little data to judge: heel\./,
  );
});

test('does not rank a beat against a run without a polar', () => {
  const legs = statistics.legs.map((leg) => ({ ...leg, pctPolar: null }));

  const answer = answerQuestion('Which was my best leg?', { statistics: { ...statistics, legs } });

  expect(answer).toMatch(/^I cannot rank your legs\./);
});

test('says that it used no model', () => {
  expect(answerQuestion('How were my tacks?')).toMatch(/without an AI model\.$/);
});

test('names the race that the figures cover', () => {
  const answer = answerQuestion('How were my tacks?', {
    statistics: { ...statistics, raceNumber: 2 },
  });

  expect(answer).toMatch(/^These figures are for race 2\./);
});

test('asks for the wind when the session has none', () => {
  const answer = answerQuestion('How were my tacks?', {
    conditions: { ...conditions, wind: null },
  });

  expect(answer).toMatch(/^This session has no wind\./);
});
