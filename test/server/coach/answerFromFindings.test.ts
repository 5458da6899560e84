import { answerFromFindings } from '@luffline/server/src/coach/findingsAnswer/answerFromFindings';

import { buildCoachRequest } from './buildCoachRequest';

const { statistics, conditions } = buildCoachRequest();

function answerQuestion(question: string, overrides = {}) {
  return answerFromFindings(buildCoachRequest({ question, ...overrides }));
}

test.each([
  ['How were my tacks?', 'You made 12 tacks. On average you kept 64% of your speed'],
  ['How were my tacks?', 'Slow tacks to port. Your 6 tacks to port kept 48%'],
  ['How were my gybes?', 'gybes. On average you kept'],
  ['Was I faster on port or starboard?', '5.5 kn on port and 5.7 kn on starboard'],
  ['How was my pointing?', 'at 42° to the wind. Your polar’s target is 5.8 kn at 40°.'],
  ['How was my start?', '4 m behind the line and doing 5.1 kn. The pin end was favoured by 6°.'],
  ['Which was my best leg?', 'against your polar, leg 1 was your best and leg 2 your worst'],
  ['How was leg 2?', 'On leg 2, downwind, you averaged 6.1 kn'],
  ['How was the first run?', 'On leg 2, downwind'],
  ['How was my 1st upwind leg?', 'On leg 1, upwind'],
  ['How was my final downwind?', 'On leg 2, downwind'],
  ['Did the tide hurt on leg 1?', 'You lost about 120 m to the modelled current.'],
  ['Did the shifts pay on leg 1?', 'You gained about 45 m from wind shifts.'],
  ['Did I play the shifts?', 'on the lifted tack for about 64% of the time'],
  ['Did I play the shifts?', 'You gained about 45 m from wind shifts on leg 1.'],
  ['How were my laylines?', 'about 170 m beyond the layline on leg 1'],
  ['How did race 2 go?', 'These figures are for the whole session.'],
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
  ['Am I getting better?', 'I have no data on other days.'],
  ['Why did I lose places on the run?', 'I have no data on other boats or results.'],
  ['How was my leeward mark rounding?', 'I have no data on mark roundings.'],
  ['Did I heel too much?', 'Heel: there is too little data to judge.'],
  ['How was leg 9?', 'I have no figures for “leg 9”.'],
  ['How was my reaching?', 'I found no steady sailing on a reach.'],
])('says that the data cannot answer "%s"', (question, expectedText) => {
  expect(answerQuestion(question)).toContain(expectedText);
});

test('leaves out findings on other topics', () => {
  expect(answerQuestion('How were my tacks?')).not.toContain('Tacking out of lifts');
});

test('lists the costliest finding first in an overview', () => {
  expect(answerQuestion('What should I practise?')).toMatch(
    /^Tacking out of lifts.*Slow tacks to port/s,
  );
});

test('lists the skipped checks when there is no finding', () => {
  expect(answerQuestion('What should I practise?', { findings: [] })).toMatch(
    /There is too little data to judge: heel\./,
  );
});

test('does not rank a beat against a run without a polar', () => {
  const legs = statistics.legs.map((leg) => ({ ...leg, pctPolar: null }));

  const answer = answerQuestion('Which was my best leg?', { statistics: { ...statistics, legs } });

  expect(answer).toMatch(/^I cannot rank your legs\./);
});

test('ranks only the beats when asked for the best beat', () => {
  const [beat, run] = statistics.legs;
  const legs = [beat, { ...run, pctPolar: 99 }, { ...beat, number: 3, pctPolar: 90 }];

  const answer = answerQuestion('Which was my best beat?', { statistics: { ...statistics, legs } });

  expect(answer).toContain('leg 1 was your best and leg 3 your worst');
});

test('answers a question about strengths with the totals', () => {
  expect(answerQuestion('What did I do well?')).toMatch(/^You sailed 5.9 nautical miles/);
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
