import { askQuestion, CONTEXT } from './askQuestion';

test.each([
  [
    'How was the second beat?',
    'Beat 2, race 1 was the better of your 2 beats, by VMG.\n\nOn Beat 2, race 1 you averaged 5.8 kn',
  ],
  ['How fast was the last leg of race 1?', 'Race 1: On Run 2 you averaged 6.5 kn.'],
  ['What was my average speed on the runs?', 'Downwind you averaged 6.5 kn.'],
  ['Which leg was fastest?', 'Run 1, race 2 was fastest: you averaged 7.5 kn'],
  ['Which was my best beat?', 'Beat 1, race 2 was best'],
  ['Which was my worst leg?', 'Beat 2, race 1 was worst for its length'],
  ['Which beat of race 1 was slower?', 'Race 1: Beat 1 was slower than Beat 2.'],
  ['Was run 2 quicker than run 1 in race 1?', 'Race 1: Run 2 was faster than Run 1.'],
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
  ['In which race did I tack better?', 'Tacking in race 2 was better than tacking in race 1.'],
  ['How many tacks on the second beat?', 'You made 2 tacks on Beat 2, race 1.'],
  [
    'How was the leeward mark?',
    'That was the best of your 4 roundings, by distance lost.\n\nAt Mark 2 (end of Run 1, race 1) you went in at 5.5 kn',
  ],
  ['Which was my best race?', 'Race 2 was fastest'],
  ['How fast was I downwind?', 'Downwind you averaged 6.5 kn.'],
  ['What angle did I sail downwind?', 'Downwind you were 180° off the wind.'],
  ['What was my top speed in the first race?', 'Race 1: You reached a top speed of 6.5 kn'],
  ['What should I practise?', 'Work on this first'],
  ['How can I tack better?', 'Try this: Sail ten tacks'],
  ['Did I sail well?', 'Your own track shows'],
  ['summary pls', 'Your own track shows'],
  ['How fast were we at our quickest?', 'You reached a top speed of 7.5 kn'],
  [
    'Was it boat handling or tactics?',
    'Boat handling cost you most. I see no overall loss from speed or tactics.',
  ],
  ['Which manoeuvre lost the most?', 'Tack 3 of 6'],
  ['When was my worst moment?', 'Beat 2, race 1 cost you most'],
  ['How do you work out time lost?', 'Time lost is'],
  ['Was I faster on the second beat of race 1?', 'Race 1: Beat 2 was faster than Beat 1.'],
  [
    'How was the kite drop?',
    'That was the best of your 4 roundings, by distance lost.\n\nAt Mark 2 (end of Run 1, race 1)',
  ],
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

test.each(['Did we ever park up?', 'Did I get stuck in irons?'])(
  'quotes the manoeuvre with the lowest speed for "%s"',
  (question) => {
    expect(askQuestion(question).answer).toMatch(/Tack 3 of 6.* 2\.4 kn/);
  },
);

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
  [39, /did not clearly overstand\..*without overstanding \(39 m beyond it\)/s],
  [40, /You overstood\..*overstanding by 40 m/s],
])('classifies a last tack %d m beyond the layline', (overstoodM, expectedPattern) => {
  const legs = [{ ...CONTEXT.statistics.legs[0], overstoodM }];

  const { answer } = askQuestion('Did I overstand?', {
    statistics: { ...CONTEXT.statistics, legs },
  });

  expect(answer).toMatch(expectedPattern);
});

test('states that the totals of a session include the time outside its races', () => {
  expect(askQuestion('How far did I sail?').answer).toMatch(
    /includes the time when you were not racing\.$/,
  );
});
