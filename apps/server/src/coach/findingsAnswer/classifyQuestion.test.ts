import { listTopics } from './classifyQuestion';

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
  ['was i quicker on stbd', ['sideSpeed']],
  ['How can I point better?', ['pointing']],
  ['Was I late?', ['start']],
  ['How was my speed at the finish line?', ['speed']],
  ['What is my current average speed?', ['speed']],
  ['Give me three things to fix', ['overview']],
  ['What’s my biggest problem?', ['overview']],
  ['What could I have done differently?', ['overview']],
  ['Can you run through the session?', ['overview']],
  ['How did race 2 go?', ['overview']],
  ['What did I do well?', ['strengths']],
  ['What was my best point of sail?', ['upwind', 'reach', 'downwind']],
  ['Which was my best beat?', ['legs']],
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
