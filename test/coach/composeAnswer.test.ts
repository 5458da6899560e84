import { analyzeSession, createDebrief, type SessionInput } from '@luffline/core';
import { createTrackContext } from '@luffline/dev/tools/createTrackContext';
import { coachRequestSchema } from '@luffline/protocol';
import { composeAnswer } from '@luffline/server/src/coach/composeAnswer';
import fc from 'fast-check';

import { createI18n } from '@/i18n/createI18n';
import { suggestQuestions } from '@/services/coach/suggestQuestions';
import { buildRaceRecord, buildWaiting, getTrackTime } from '@test/support/buildRace';
import { buildTrack, buildTurn, NORTHERLY_WIND } from '@test/support/buildTrack';

/** Returns a beat of 322 s whose two tacks slow to `turnSpeedsKn`, then a run of 218 s. */
function buildLap(speedKn: number, turnSpeedsKn: number[]) {
  return [
    { durationS: 75, headingDeg: 315, speedKn },
    ...buildTurn(315, 45, turnSpeedsKn[0]),
    { durationS: 150, headingDeg: 45, speedKn },
    ...buildTurn(45, 315, turnSpeedsKn[1]),
    { durationS: 75, headingDeg: 315, speedKn },
    { durationS: 218, headingDeg: 180, speedKn: speedKn + 0.5 },
  ];
}

const TWO_RACES: SessionInput = {
  trackPoints: buildTrack([
    ...buildWaiting(2),
    ...buildLap(5, [4, 3]),
    ...buildLap(6, [2.4, 4.2]),
    ...buildWaiting(4),
    ...buildLap(7, [6.3, 5.6]),
  ]),
  windRecords: NORTHERLY_WIND,
  polar: null,
  races: [
    buildRaceRecord(120, { finishT: getTrackTime(1199) }),
    buildRaceRecord(1440, { finishT: getTrackTime(1979) }),
  ],
};

const CONTEXT = createTrackContext(TWO_RACES);
const EMPTY_CONTEXT = createTrackContext({ trackPoints: [], windRecords: [], polar: null });
const SPARSE_CONTEXT = createTrackContext({
  ...TWO_RACES,
  trackPoints: TWO_RACES.trackPoints.filter((_, index) => index % 6 === 0),
});

function askQuestion(question: string, overrides = {}) {
  const request = { ...CONTEXT, questionId: 'question-1', question, recentTurns: [], ...overrides };
  const { answer, isAnswered } = composeAnswer(coachRequestSchema.parse(request));
  return { answer: answer.replaceAll('\u00A0', ' '), isAnswered };
}

test.each([
  ['How was the second beat?', 'On Beat 2, race 1 you averaged 5.8 kn'],
  ['How fast was the last leg of race 1?', 'Race 1: On Run 2 you averaged 6.5 kn.'],
  ['Which leg was fastest?', 'Run 1, race 2 was fastest: you averaged 7.5 kn'],
  ['Which was my best beat?', 'Beat 1, race 2 was best'],
  ['Which was my worst leg?', 'Beat 2, race 1 was worst for its length'],
  ['Which beat of race 1 was slower?', 'Race 1: Beat 1 was slowest.'],
  ['Was run 2 quicker than run 1 in race 1?', 'Race 1: Run 2 was fastest.'],
  ['How many legs were there?', 'You sailed 6 legs: 3 beats and 3 runs.'],
  ['Which was my worst tack?', 'Tack 3 of 6 (to port, on Beat 2, race 1) was worst: you kept 40%'],
  [
    'What was the entry speed of my worst tack?',
    'Tack 3 of 6 (to port, on Beat 2, race 1) was worst: you kept 40% of your speed, went in at 6.0 kn',
  ],
  ['How was my second tack?', 'In tack 2 of 6 (to starboard, on Beat 1, race 1) you kept 60%'],
  [
    'What grades did my tacks get?',
    'Your 6 tacks were graded 1 × A (tack 5), 2 × B (tacks 1, 6), 1 × C (tack 4)',
  ],
  ['What was my recovery time?', 'On average over 6 tacks you took 6 s to recover.'],
  ['How were my tacks in race 2?', 'Race 2: Your tacking was excellent.'],
  ['In which race did I tack better?', 'Tacking in race 2 was best.'],
  ['How many tacks on the second beat?', 'You made 2 tacks on Beat 2, race 1.'],
  ['How was the leeward mark?', 'At Mark 2 (end of Run 1, race 1) you went in at 5.5 kn'],
  ['Which was my best race?', 'Race 2 was fastest'],
  ['How fast was I downwind?', 'Downwind you averaged 6.5 kn.'],
  ['Was I too high downwind?', 'Downwind you were 180° off the wind.'],
  ['What was my top speed in the first race?', 'Race 1: You reached a top speed of 6.5 kn'],
  ['What should I practise?', 'Work on this first'],
  ['How can I tack better?', 'Try this: Sail ten tacks'],
  ['Did I sail well?', 'Your own track shows'],
  ['summary pls', 'Your own track shows'],
  ['How fast were we at our quickest?', 'You reached a top speed of 7.5 kn'],
  ['Was it boat handling or tactics?', 'Tacking cost you most'],
  ['Which manoeuvre lost the most?', 'Tack 3 of 6'],
  ['When was my worst moment?', 'Beat 2, race 1 cost you most'],
  ['How do you work out time lost?', 'Time lost is'],
  ['Was I faster on the second beat of race 1?', 'Race 1: Beat 2 was fastest.'],
  ['How was the kite drop?', 'At Mark 2 (end of Run 1, race 1)'],
  ['What does grade C mean?', 'Turns are graded'],
  ['Did I capsize?', 'I found no stop'],
  ['Was I better upwind or downwind?', 'You lost most upwind.'],
  ['How much sooner could I have finished?', 'Tacking cost you most'],
  ['How long was I on port upwind?', 'Upwind you sailed steadily for 7 min on port'],
  ['What took the most time away?', 'Tacking cost you most'],
  ['What is VMG?', 'VMG is how fast'],
  ['Any drills for the crew based on this?', 'Work on this first'],
  ['Did we have speed on the line?', 'At the gun of race 1 you were doing'],
  ['Give me a quick rundown', 'Your own track shows'],
  ['Pick two moments to replay', 'Tacking cost you most'],
  ['Did we hoist the kite well?', 'At Mark 1 (end of Beat 1, race 1)'],
  ['What is a header?', 'A header is'],
  ['Score my day out of ten', 'Your own track shows'],
])('begins the answer to "%s" with "%s"', (question, expectedText) => {
  expect(askQuestion(question).answer.slice(0, expectedText.length)).toBe(expectedText);
});

test.each([
  ['What is the capital of France?', 'I cannot answer that'],
  ['Was my jib too tight?', 'I have no data on sail trim or rig settings'],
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
  ['Did I hold my lane?', 'I cannot see dirty air'],
  ['Can I trust these numbers?', 'only as good as the wind direction'],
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
  ['Was it choppy?', 'Upwind you averaged'],
  ['Did I heel too much downwind?', 'Downwind you averaged 6.5 kn'],
  ['Did I hit my targets?', 'was best for its length'],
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

test.each(['Break it down for me', 'Anything else?', 'First time in this boat. Any ideas?'])(
  'answers the general question "%s" with the overview',
  (question) => {
    expect(askQuestion(question)).toEqual(askQuestion('Give me an overview'));
  },
);

test('lists the worst tacks in ranked order', () => {
  expect(askQuestion('What were my three worst tacks?').answer).toMatch(
    /^Tack 3 of 6.*kept 40%.*kept 60%.*kept 70%/s,
  );
});

test('puts no cost on a start whose gun is estimated', () => {
  const starts = CONTEXT.statistics.starts.map((start) => ({ ...start, isGunEstimated: true }));

  const { answer } = askQuestion('What did the start cost?', {
    statistics: { ...CONTEXT.statistics, starts },
  });

  expect(answer).toMatch(/^To say what the start cost I need the exact time of the gun/);
});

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

test('gives the largest cause and then the total loss', () => {
  expect(askQuestion('Where did I lose time?').answer).toMatch(
    /^Tacking cost you most.*In all you lost/s,
  );
});

test.each([
  'What did the manoeuvres cost altogether?',
  'Did I lose more in tacks or at the marks?',
])('labels the total loss as including other causes for "%s"', (question) => {
  expect(askQuestion(question).answer).toContain('Counting every other cause too, you lost');
});

test.each([
  ['Would we have gained by footing off?', 0],
  ['Could I have gone faster by sailing deeper?', 0],
  ['Would we have done better if we had tacked less?', 0],
  ['What could we have done better?', 1],
  ['Give me a drill', 1],
  ['Give me three drills', 3],
  ['What are a few things to work on?', 3],
])('with four losses, answers "%s" with %i drills', (question, expectedCount) => {
  const [tackLoss] = CONTEXT.debrief.losses;
  const otherLosses = [
    ['gybes', 'gybe'],
    ['roundings', 'leewardRounding'],
    ['start', 'lateStart'],
  ].map(([cause, kind]) => ({ ...tackLoss, cause, parts: [{ ...tackLoss.parts[0], kind }] }));

  const { answer } = askQuestion(question, {
    debrief: { ...CONTEXT.debrief, losses: [tackLoss, ...otherLosses] },
  });

  expect(new Set(answer.match(/Try this: .*/g)).size).toBe(expectedCount);
});

test.each(['Did we ever park up?', 'Did I get stuck in irons?'])(
  'quotes the manoeuvre with the lowest speed for "%s"',
  (question) => {
    expect(askQuestion(question).answer).toMatch(/Tack 3 of 6.* 2\.4 kn/);
  },
);

test('names the quantity that ranks gybes against tacks', () => {
  const gybes = { ...CONTEXT.statistics.tacks, speedKeptPct: 90, distanceLostM: 50 };

  const { answer } = askQuestion('Were my gybes better than my tacks?', {
    statistics: { ...CONTEXT.statistics, gybes },
  });

  expect(answer).toMatch(/^Gybing was best. That is by speed kept, not distance lost./);
});

test('ranks two runs by VMG without a polar', () => {
  expect(askQuestion('Which was my best run in race 1?').answer).toContain('Run 2 was best on VMG');
});

test('compares the runs of two laps as well as their beats', () => {
  expect(askQuestion('In race 1, was the first lap better than the second?').answer).toContain(
    'Runs: Run 2 was best',
  );
});

test('does not define whether the wind built without a wind speed', () => {
  const conditions = { ...CONTEXT.conditions, wind: { ...CONTEXT.conditions.wind, twsKn: null } };

  expect(askQuestion('Did the wind build?', { conditions }).isAnswered).toBe(false);
});

test.each([
  [8, 'the angle for best VMG.'],
  [null, 'The wind speed was not recorded. You can add it with Edit wind.'],
])('with a wind speed of %s, ends the answer on an angle with "%s"', (twsKn, expectedText) => {
  const conditions = { ...CONTEXT.conditions, wind: { ...CONTEXT.conditions.wind, twsKn } };

  const { answer } = askQuestion('Was I pinching?', { conditions });

  expect(answer.slice(-expectedText.length)).toBe(expectedText);
});

test('gives the target angle with the angles of legs', () => {
  const downwind = { ...CONTEXT.statistics.downwind, targetSpeedKn: 7, targetTwaDeg: 150 };

  const { answer } = askQuestion('Was I too deep on the runs?', {
    statistics: { ...CONTEXT.statistics, downwind },
  });

  expect(answer).toContain('Your polar’s downwind target is 7.0 kn at 150°.');
});

test('follows a count of tacks with their means if there is no loss to quote', () => {
  expect(askQuestion('Did I tack too often?', { debrief: null }).answer).toContain(
    'On average over 6 tacks',
  );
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

test('names the faster tack when the speeds differ', () => {
  const upwind = { ...CONTEXT.statistics.upwind, portSogKn: 8.1, starboardSogKn: 5.8 };

  const { answer } = askQuestion('Port or starboard?', {
    statistics: { ...CONTEXT.statistics, upwind },
  });

  expect(answer).toMatch(/^Upwind you were faster on port: 8.1 kn on port and 5.8 kn on starboard/);
});

test('ranks no tack on a track with sparse fixes', () => {
  expect(askQuestion('Which was my worst tack?', SPARSE_CONTEXT).answer).toMatch(
    /^The GPS fixes are too far apart/,
  );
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
