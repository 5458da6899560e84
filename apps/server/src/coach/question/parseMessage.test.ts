import { parseMessage } from './parseMessage';

function listSubjects(message: string) {
  return parseMessage(message).map(({ subjects }) => subjects);
}

test.each([
  ['How was my start and how many tacks did I do?', [['start'], ['tacks']]],
  ['Did I overstand? How were the gybes?', [['laylines'], ['gybes']]],
  ['How were my tacks and gybes?', [['tacks', 'gybes']]],
  ['What costs more, a tack or a gybe?', [['tacks', 'gybes']]],
  ['On the second beat, how many tacks did I do?', [['tacks', 'legs']]],
  ['How many gybes, and which was the worst?', [['gybes']]],
])('splits "%s" into its questions', (message, expectedSubjects) => {
  expect(listSubjects(message)).toEqual(expectedSubjects);
});

test.each([
  ['It was very windy, so how were the gybes?', ['gybes']],
  ['I had a great start. Where did I lose the most?', []],
  ['We capsized twice. How many miles did we do?', []],
])('ignores the statement in "%s"', (message, expectedSubjects) => {
  expect(listSubjects(message)).toEqual([expectedSubjects]);
});

test.each([
  ['We got hammered on the second run. Why?', ['legs']],
  ['I felt we overstood. Did we?', ['laylines']],
  ['We got buried at the start, how much did it hurt?', ['start']],
  ['What can I do? My gybes felt clumsy.', ['gybes']],
])('takes the subject from the statement in "%s"', (message, expectedSubjects) => {
  expect(listSubjects(message)).toEqual([expectedSubjects]);
});

test('applies a race that a statement names to the question', () => {
  expect(parseMessage('Race 2 was awful. How were my tacks?')).toMatchObject([
    { references: [{ subject: 'races', ordinal: 2 }] },
  ]);
});

test.each([
  ['Were they faster?', [], true],
  ['Was the rival’s start better?', [], true],
  ['Did they start better?', ['Where did I finish?'], true],
  ['And on speed?', ['How did I do against the winner?'], true],
  ['How were my tacks? Were they slow?', [], false],
  ['Were they slow?', ['How were my tacks?'], false],
])('sets isAboutRival for "%s" after %j to %s', (message, earlierTexts, expected) => {
  const questions = parseMessage(message, earlierTexts);

  expect(questions.map(({ isAboutRival }) => isAboutRival)).toEqual([expected]);
});
