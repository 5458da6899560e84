import { askQuestion, CONTEXT } from './askQuestion';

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

test('lists the gains that the total includes', () => {
  const gains = [{ cause: 'shifts', lostS: -5, lostM: -12 }];

  const { answer } = askQuestion('Where did I lose time?', {
    debrief: { ...CONTEXT.debrief, gains },
  });

  expect(answer).toContain('You gained 5 s by sailing the lifted tack.');
});
