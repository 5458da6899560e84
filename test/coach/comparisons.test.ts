import { askQuestion, CONTEXT } from './askQuestion';

test('lists the worst tacks in ranked order', () => {
  expect(askQuestion('What were my three worst tacks?').answer).toMatch(
    /^Tack 3 of 6.*kept 40%.*kept 60%.*kept 70%/s,
  );
});

test('names the quantity that ranks gybes against tacks', () => {
  const gybes = { ...CONTEXT.statistics.tacks, speedKeptPct: 90, distanceLostM: 50 };

  const { answer } = askQuestion('Were my gybes better than my tacks?', {
    statistics: { ...CONTEXT.statistics, gybes },
  });

  expect(answer).toMatch(
    /^Gybing was better than tacking. That is by speed kept, not distance lost./,
  );
});

test('ranks two runs by VMG without a polar', () => {
  expect(askQuestion('Which was my best run in race 1?').answer).toContain('Run 2 was best on VMG');
});

test('compares the runs of two laps as well as their beats', () => {
  expect(askQuestion('In race 1, was the first lap better than the second?').answer).toContain(
    'Runs: Run 2 had a better VMG than Run 1',
  );
});

test('names the faster tack when the speeds differ', () => {
  const upwind = { ...CONTEXT.statistics.upwind, portSogKn: 8.1, starboardSogKn: 5.8 };

  const { answer } = askQuestion('Port or starboard?', {
    statistics: { ...CONTEXT.statistics, upwind },
  });

  expect(answer).toMatch(/^Upwind you were faster on port: 8.1 kn on port and 5.8 kn on starboard/);
});

test.each([
  ['Why was race 2 slower?', 'Race 1 was slower than race 2.'],
  [
    'Why was the second run of race 1 slow?',
    'Race 1: Run 2 was the better of your 2 runs, by VMG.',
  ],
  ['Was the first lap of race 1 quicker?', 'Race 1: Beats: Beat 2 was faster than Beat 1.'],
])('contradicts the premise of "%s"', (question, expectedText) => {
  expect(askQuestion(question).answer.slice(0, expectedText.length)).toBe(expectedText);
});

test.each([
  ['Did I tack too much?', 'Each tack cost you 2 m on average.'],
  ['Were my tacks better on beat 1 or beat 2 in race 1?', 'Your tacks kept most speed on Beat 1.'],
  ['How was my second tack?', 'It was the 5th best of your 6 tacks, by speed kept.'],
  ['Were my beats consistent?', 'They varied. Beat 1, race 2 was best on VMG'],
  ['Did I lose more in tacks or at the marks?', 'Tacking cost you more time.'],
  ['Did my beats get faster?', 'Beat 1, race 2 was faster than Beat 1, race 1.'],
])('states a conclusion for "%s"', (question, expectedText) => {
  expect(askQuestion(question).answer).toContain(expectedText);
});

test.each([
  [4.05, 'Beat 2 had a better VMG than Beat 1, but only just.'],
  [4.1, 'Beat 2 had a better VMG than Beat 1.'],
])('compares a VMG of %d kn with one of 4 kn', (vmgKn, expectedText) => {
  const [firstBeat, , secondBeat] = CONTEXT.statistics.legs;
  const legs = [
    { ...firstBeat, vmgKn: 4 },
    { ...secondBeat, vmgKn },
  ];

  const { answer } = askQuestion('Compare my beats', {
    statistics: { ...CONTEXT.statistics, legs },
  });

  expect(answer.split('\n')[0]).toBe(expectedText);
});

test.each([
  [39, 'lower than'],
  [41, 'close to'],
  [51, 'higher than'],
])('judges an angle of 45° against a target of %i°', (targetTwaDeg, expectedText) => {
  const upwind = { ...CONTEXT.statistics.upwind, targetSpeedKn: 6, targetTwaDeg };

  const { answer } = askQuestion('Was I pinching?', {
    statistics: { ...CONTEXT.statistics, upwind },
  });

  expect(answer).toContain(`Upwind you sailed ${expectedText} your target angle`);
});

test('compares the wind of one leg with that of the leg before it', () => {
  const legs = CONTEXT.statistics.legs
    .slice(0, 2)
    .map((leg, index) => ({ ...leg, twsKn: [12, 8][index] }));

  const { answer } = askQuestion('Did the breeze die on the last leg?', {
    statistics: { ...CONTEXT.statistics, legs },
  });

  expect(answer).toMatch(/^The wind eased from 12 kn on Beat 1 to 8 kn on Run 1\./);
});

/** Returns context overrides with a beat in 6 kn of wind and a faster beat in 14 kn. */
function buildBeatsInTwoWinds(lightPctPolar: number | null, strongPctPolar: number | null) {
  const [firstBeat, , secondBeat] = CONTEXT.statistics.legs;
  const legs = [
    { ...firstBeat, twsKn: 6, pctPolar: lightPctPolar },
    { ...secondBeat, twsKn: 14, pctPolar: strongPctPolar },
  ];
  return { statistics: { ...CONTEXT.statistics, legs } };
}

test('compares light with strong wind by % polar', () => {
  const { answer } = askQuestion('Were we better in light air?', buildBeatsInTwoWinds(99, 90));

  expect(answer).toMatch(/^With more wind, Beat 2 was worse than Beat 1.\nOn Beat 2 you had 14 kn/);
});

test('compares light with strong wind by speed without a polar', () => {
  const { answer } = askQuestion('Were we better in light air?', buildBeatsInTwoWinds(null, null));

  expect(answer).toMatch(/^With more wind, Beat 2 was faster than Beat 1/);
});

test.each([
  ['Is 65% speed kept bad for a Snipe?', /^A turn that keeps 65% of your speed is fair: grade C/],
  ['Is keeping 50% in a tack bad?', /^A turn that keeps 50% of your speed is slow: grade E/],
])('grades the value in "%s"', (question, expectedPattern) => {
  expect(askQuestion(question).answer).toMatch(expectedPattern);
});

test('does not grade a speed loss as speed kept', () => {
  expect(askQuestion('Is a 20% speed loss in a tack bad?').answer).not.toContain('keeps 20%');
});
