import { parseQuestion } from './parseQuestion';

test.each([
  ['HOW WERE MY TACKS', ['tacks']],
  ['How were my jibes?', ['gybes']],
  ['How were my manuevers?', ['tacks', 'gybes']],
  ['Why are my tacks onto port slow?', ['tacks']],
  ['Are my tacks onto port worse than onto starboard?', ['tacks']],
  ['Was I slower on port tack?', ['sides']],
  ['was i quicker on stbd', ['sides']],
  ['Did I tack on the headers?', ['shifts']],
  ['Did I tack beyond the lay line?', ['laylines']],
  ['Did the wind go left?', ['shifts']],
  ['Which side of the course paid?', ['courseSide']],
  ['Was I late?', ['start']],
  ['Did I have to go back?', ['start']],
  ['Did I beat Jenny?', ['fleet']],
  ['Were we ever ahead?', ['fleet']],
  ['Where did the boats in front gain on me?', ['fleet']],
  ['Was I top half at the first mark?', ['marks', 'fleet']],
  ['Why did I lose a place on the reach?', ['fleet', 'legs']],
  ['Where was I at the first windward mark?', ['marks', 'fleet']],
  ['Why did I tack in the first place?', ['tacks']],
  ['Who is right about my tacks?', ['tacks']],
  ['What angle did we hold in this breeze?', []],
  ['Was our speed OK for 12 knots of wind?', []],
  ['How close did I pass the windward mark?', ['marks']],
  ['Was I faster than Kestrel?', ['fleet']],
  ['Where should I have tacked?', ['shifts']],
  ['Was I on the wrong side of a shift?', ['shifts']],
  ['Did she tack too much?', ['tacks']],
  ['Where did she gain on me?', ['fleet']],
  ['Did I get stuck head to wind?', ['stops']],
  ['Did I go further than I needed to?', ['route']],
  ['How do I stop panicking at the start?', ['start']],
  ['Which tack am I faster on?', ['sides']],
  ['How slow am I in the middle of a gybe?', ['gybes']],
  ['Did we stay in the middle?', ['courseSide']],
  ['Did we drop the spinnaker too early?', ['marks']],
  ['How was the approach to the finish?', ['finish', 'races']],
  ['Did I run out of steam?', []],
  ['Was I slower at the end than the start?', []],
  ['What did I do right?', ['strengths']],
  ['What angle did I hold to the wind?', []],
  ['What is my current average speed?', []],
])('finds the subjects of "%s"', (text, expectedSubjects) => {
  expect(parseQuestion(text).subjects).toEqual(expectedSubjects);
});

test.each([
  ['What was my top speed in the last race?', 'topSpeed'],
  ['How long did it take to get back up to speed?', 'recovery'],
  ['Where did I lose the most distance?', 'loss'],
  ['How much speed did I lose in my tacks?', 'speedKept'],
  ['How many bad tacks did I have?', 'grade'],
  ['How many times did we gybe?', 'count'],
  ['Did I pass anybody on the run?', 'rank'],
  ['How many miles did we do?', 'distance'],
  ['Why wasn’t I quicker?', 'loss'],
  ['What slowed me down?', 'loss'],
  ['Was it boat speed or my tacks?', 'loss'],
  ['What speed should I aim for?', 'polar'],
  ['How long was the course?', 'distance'],
  ['Did we sail more on port or starboard?', 'duration'],
  ['What gobbled up the most seconds?', 'loss'],
  ['top spd', 'topSpeed'],
  ['Was I pinching?', 'angle'],
  ['Do we come out of tacks too low?', 'angle'],
])('finds the metric of "%s"', (text, expectedMetric) => {
  expect(parseQuestion(text).metrics[0]).toBe(expectedMetric);
});

test.each([
  ['second beat', [['legs', 'upwind', 2]]],
  ['my final downwind leg', [['legs', 'downwind', -1]]],
  ['the second to last tack', [['tacks', null, -2]]],
  ['the 1st top mark', [['marks', 'upwind', 1]]],
  ['the second start', [['races', null, 2]]],
  ['between mark 1 and mark 2', [['legs', null, 2]]],
  ['from the last mark to the finish', [['legs', null, -1]]],
  ['the top mark the second time', [['marks', 'upwind', 2]]],
  ['the last run to the finish', [['legs', 'downwind', -1]]],
  ['r2', [['races', null, 2]]],
  [
    'races one and two',
    [
      ['races', null, 1],
      ['races', null, 2],
    ],
  ],
  [
    'the last two gybes',
    [
      ['gybes', null, -2],
      ['gybes', null, -1],
    ],
  ],
  [
    'was run 2 better than the first',
    [
      ['legs', 'downwind', 2],
      ['legs', 'downwind', 1],
    ],
  ],
  ['did I tack 3 times', []],
])('finds the references in "%s"', (text, expectedReferences) => {
  expect(parseQuestion(text).references.map(Object.values)).toEqual(expectedReferences);
});

test('corrects misspelt keywords', () => {
  expect(parseQuestion('hows my upwnd sped')).toEqual(parseQuestion('How is my upwind speed?'));
});

test.each(['How long was my track?', 'How long did I spend?'])(
  'corrects no word of "%s"',
  (text) => {
    expect(parseQuestion(text)).toMatchObject({ subjects: [], metrics: ['duration'] });
  },
);

test.each([
  'What is the speed of light?',
  'How fast do cheetahs go?',
  'How long should I boil an egg?',
  'How do I start my outboard?',
  'Who won the America’s Cup?',
])('ignores the keywords in "%s"', (text) => {
  expect(parseQuestion(text)).toMatchObject({ subjects: [], metrics: [], operations: [] });
});

test.each([
  ['How were my gybes?', 'How do I improve that?', { subjects: ['gybes'], operations: ['advise'] }],
  ['What was my best tack?', 'And the worst?', { subjects: ['tacks'], operations: ['worst'] }],
  ['What was my VMG upwind?', 'And downwind?', { metrics: ['vmg'], pointsOfSail: ['downwind'] }],
  ['How was the first beat?', 'What about the second?', { references: [{ ordinal: 2 }] }],
  ['How were my gybes?', 'How windy was it?', { subjects: ['wind'] }],
  ['How were my gybes?', 'What is the thing that cost me most?', { subjects: [] }],
  ['How were my gybes?', 'What is for lunch?', { subjects: [] }],
])('after "%s", completes "%s"', (earlierText, text, expectedParts) => {
  expect(parseQuestion(text, parseQuestion(earlierText))).toMatchObject(expectedParts);
});
