import { askQuestion, CONTEXT, SPARSE_CONTEXT } from './askQuestion';

test.each([
  ['What is the capital of France?', 'I cannot answer that'],
  ['Was my jib too tight?', 'I have no data on sail choice, trim or rig settings'],
  ['Is the A2 faster than the A3?', 'I have no data on sail choice'],
  ['How long was the break between races?', 'how much time passed in between'],
  ['Did we go better when it was windier?', 'sailed in different measured winds'],
  ['Which side of the beat did I go?', 'The map shows your own route'],
  ['What is the wind tomorrow?', 'I have no forecast'],
  ['Am I getting better?', 'Progress shows'],
  ['Was I faster than the other boats?', 'Import a rival’s track'],
  ['Did I go the right way?', 'which side paid'],
  ['Did I heel too much?', 'Mount the phone'],
  ['Did I hit my targets?', 'takes a polar'],
  ['Which end was favoured?', 'Place the line'],
  ['Was there much tide?', 'Open the Conditions tab'],
  ['What happened 10 minutes after the start?', 'The Replay tab shows any moment'],
  ['How many boat lengths does a tack cost?', 'I do not know your boat’s length'],
  ['Am I turning too fast in my tacks?', 'I cannot see how you steered'],
  ['Where were we with a minute to go?', 'The Replay tab shows any moment'],
  ['Am I getting any better?', 'Progress shows'],
  ['Did we use the puffs?', 'not single gusts and lulls'],
  ['Are our instruments calibrated?', 'I cannot check your instruments'],
  ['Did I hold my lane?', 'I cannot see dirty air'],
  ['Can I trust these numbers?', 'only as good as the wind direction'],
  ['Was my speed good enough?', 'It takes a polar or a rival’s track'],
  ['Is my tacking angle any good?', 'To judge that angle I need a polar'],
  ['Did I slow down towards the end of race 2?', 'only one leg of each kind'],
  ['Was my VMG OK?', 'It takes a polar or a rival’s track'],
  ['How was leg 9?', 'I found no such leg. You sailed 6 legs'],
  ['How was race 3?', 'This session has 2 races.'],
  ['How was tack 7?', 'there are 6'],
])('names the missing data for "%s"', (question, expectedText) => {
  expect(askQuestion(question)).toEqual({
    answer: expect.stringContaining(expectedText),
    isAnswered: false,
  });
});

test.each([
  ['Was there much tide?', 'on port and'],
  ['Was it gusty?', 'The wind averaged'],
  ['Are our instruments calibrated?', '45° off the wind on port and 45° on starboard'],
  ['Was it choppy?', 'Upwind you averaged'],
  ['Did I heel too much downwind?', 'Downwind you averaged 6.5 kn'],
  ['Did I hit my targets?', 'Upwind you averaged 6.0 kn'],
  ['Was I too high downwind?', 'Downwind you were 180° off the wind.'],
  ['How many boats beat me?', 'Tacking cost you most'],
  ['How was the fifth beat?', 'On Beat 1, race 2 you'],
  ['How was tack 7?', 'In tack 6 of 6'],
  ['How was race 3?', 'Your own track shows'],
  ['On which leg was my top speed?', 'You reached a top speed of 7.5 kn'],
  ['Where did we finish?', 'Tacking cost you most'],
  ['Did I sail extra distance?', 'You sailed 3.'],
  ['Am I getting better?', 'In order, they kept 80%, 60%, 40%'],
  ['Were my tacks better than last week?', 'On average over 6 tacks'],
  ['Was my jib too tight?', 'Upwind you averaged'],
  ['What happened five minutes into the session?', 'On Beat 1, race 1 you'],
  ['How many boat lengths does a tack cost?', 'Tacking cost you'],
  ['Do I use too much rudder?', 'On average over 6 tacks'],
  ['Did I keep my cool?', 'Your own track shows'],
])('follows the missing data for "%s" with "%s"', (question, expectedText) => {
  const { answer, isAnswered } = askQuestion(question);

  expect(answer.slice(answer.indexOf('\n'))).toContain(expectedText);
  expect(isAnswered).toBe(false);
});

test.each([
  'What should I cook for dinner?',
  'What is the wind tomorrow?',
  'Did I have right of way?',
  'What is 2 + 2?',
])('quotes no value for "%s"', (question) => {
  expect(askQuestion(question).answer).not.toMatch(/\d/);
});

test('quotes no loss for a start whose gun is estimated', () => {
  const starts = CONTEXT.statistics.starts.map((start) => ({ ...start, isGunEstimated: true }));

  const { answer } = askQuestion('What did the start cost?', {
    statistics: { ...CONTEXT.statistics, starts },
  });

  expect(answer).toMatch(/^To say what the start cost I need the exact time of the gun/);
});

test('declines to say whether the wind built without a wind speed', () => {
  const conditions = { ...CONTEXT.conditions, wind: { ...CONTEXT.conditions.wind, twsKn: null } };

  expect(askQuestion('Did the wind build?', { conditions }).isAnswered).toBe(false);
});

test.each([
  [8, 'the angle for best VMG.'],
  [null, 'The wind speed was not recorded. You can add it with Edit wind.'],
])('with a wind speed of %s, declines to judge an angle with "%s"', (twsKn, expectedText) => {
  const conditions = { ...CONTEXT.conditions, wind: { ...CONTEXT.conditions.wind, twsKn } };

  const { answer } = askQuestion('Was I pinching?', { conditions });

  expect(answer).toContain(`${expectedText}\n`);
});

test.each([
  ['instrument', 'only on a beat with a tack'],
  ['manual', 'It takes a wind instrument'],
])('with %s wind, explains a missing shift gain with "%s"', (source, expectedText) => {
  const conditions = { ...CONTEXT.conditions, wind: { ...CONTEXT.conditions.wind, source } };
  const legs = [{ ...CONTEXT.statistics.legs[0], twdDeg: 0, shiftRangeDeg: 10, shiftGainM: null }];

  const { answer } = askQuestion('How were the shifts?', {
    conditions,
    statistics: { ...CONTEXT.statistics, legs },
  });

  expect(answer).toContain(expectedText);
});

test.each([
  ['Did we tack on the headers?', false],
  ['How shifty was it?', true],
])('without a shift gain, sets isAnswered for "%s" to %s', (question, expected) => {
  const legs = [{ ...CONTEXT.statistics.legs[0], twdDeg: 0, shiftRangeDeg: 10, shiftGainM: null }];

  const { isAnswered } = askQuestion(question, { statistics: { ...CONTEXT.statistics, legs } });

  expect(isAnswered).toBe(expected);
});

test.each(['What was the biggest gust?', 'What was the max wind speed?'])(
  'does not answer "%s" with the highest mean of a leg',
  (question) => {
    const legs = CONTEXT.statistics.legs.map((leg, index) => ({ ...leg, twsKn: 8 + index }));

    const { answer } = askQuestion(question, { statistics: { ...CONTEXT.statistics, legs } });

    expect(answer).toMatch(/^I have only averages of the wind/);
  },
);

test('does not give the mean heel as the maximum', () => {
  const upwind = { ...CONTEXT.statistics.upwind, heelDeg: 21 };

  const { answer } = askQuestion('What was our max heel?', {
    statistics: { ...CONTEXT.statistics, upwind },
  });

  expect(answer).toMatch(/^I have only your average heel/);
});

test('ranks no tack on a track with sparse fixes', () => {
  expect(askQuestion('Which was my worst tack?', SPARSE_CONTEXT).answer).toMatch(
    /^The GPS fixes are too far apart/,
  );
});

test('declines to judge heel downwind', () => {
  const downwind = { ...CONTEXT.statistics.downwind, heelDeg: 3 };

  const { answer } = askQuestion('Were we flat enough downwind?', {
    statistics: { ...CONTEXT.statistics, downwind },
    debrief: { ...CONTEXT.debrief, skippedChecks: [] },
  });

  expect(answer).toMatch(/^I can judge heel only upwind/);
});
