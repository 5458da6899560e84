import { buildReport } from '@test/support/buildRace';
import { buildBeat, buildCourse, buildTrack, removeVelocities } from '@test/support/buildTrack';

const BEAT_HEADINGS_DEG = [65, 155, 65, 155, 65];
const RUN_HEADINGS_DEG = [250, 330, 250, 330, 250];
const BEAT = buildCourse(BEAT_HEADINGS_DEG);

function estimateTwdDeg(steps) {
  return buildReport(buildTrack(steps), { windRecords: [] }).estimatedTwdDeg;
}

test('estimates the bisector of the tacks', () => {
  expect(estimateTwdDeg(BEAT)).toBeCloseTo(110, 0);
});

test('estimates from positions alone', () => {
  expect(
    buildReport(removeVelocities(buildTrack(BEAT)), { windRecords: [] }).estimatedTwdDeg,
  ).toBeCloseTo(110, 0);
});

test('prefers tacks to more numerous gybes that lose less speed', () => {
  const run = buildCourse([...RUN_HEADINGS_DEG, 330, 250], { turnSpeedKn: 5 });

  expect(estimateTwdDeg([...BEAT, ...run])).toBeCloseTo(110, 0);
});

test('estimates from three tacks that each lose 8% of speed', () => {
  const beat = buildCourse([65, 155, 65, 155], { turnSpeedKn: 5.5 });

  expect(estimateTwdDeg([...beat, { durationS: 120, headingDeg: 290 }])).toBeCloseTo(110, 0);
});

test('distinguishes tacks from similar gybes by a dead run', () => {
  const run = [...buildCourse(RUN_HEADINGS_DEG), { durationS: 300, headingDeg: 290 }];
  const beat = buildCourse(BEAT_HEADINGS_DEG, { turnSpeedKn: 3.8 });

  expect(estimateTwdDeg([...beat, ...run])).toBeCloseTo(110, 0);
});

test('distinguishes tacks from similar gybes by a faster run', () => {
  const run = buildCourse(RUN_HEADINGS_DEG, { speedKn: 6.6, turnSpeedKn: 4.8 });

  expect(estimateTwdDeg([...BEAT, ...run])).toBeCloseTo(110, 0);
});

describe('with a deep run on both gybes', () => {
  const run = [280, 300].map((headingDeg) => ({ durationS: 60, headingDeg }));

  test('estimates from two tacks that lose little speed', () => {
    const beat = buildCourse([65, 155, 155, 65], { turnSpeedKn: 5 });

    expect(estimateTwdDeg([...beat, ...run])).toBeCloseTo(110, 0);
  });

  test('estimates from two laps that each have one tack', () => {
    const lap = [...buildCourse([65, 65, 155, 155]), ...run];

    expect(estimateTwdDeg([...lap, ...lap])).toBeCloseTo(110, 0);
  });
});

test('ignores a tow into the wind that is long before the first tack', () => {
  const tow = { durationS: 900, headingDeg: 110 };
  const drift = { durationS: 600, headingDeg: 290, speedKn: 0.5 };

  expect(estimateTwdDeg([tow, drift, ...BEAT])).toBeCloseTo(110, 0);
});

test('ignores the turns of a car', () => {
  const drive = buildCourse([200, 290, 200, 290], { speedKn: 30, turnSpeedKn: 8 });

  expect(estimateTwdDeg([...BEAT, ...BEAT, ...drive])).toBeCloseTo(110, 0);
});

test.each([
  ['one tack', buildBeat(1)],
  ['turns that lose no speed', buildCourse(BEAT_HEADINGS_DEG, { turnSpeedKn: 6 })],
  ['only a run', buildCourse(RUN_HEADINGS_DEG, { turnSpeedKn: 4.8 })],
  ['tacks and gybes that look alike', [...BEAT, ...buildCourse(RUN_HEADINGS_DEG)]],
  [
    'two beats in winds 90° apart',
    [
      ...BEAT,
      { durationS: 900, headingDeg: 0, speedKn: 0 },
      ...buildCourse([155, 245, 155, 245, 155]),
    ],
  ],
  ['laps that only turn one way', buildCourse([0, 90, 180, 270, 0, 90, 180, 270, 0, 90])],
  ['steady progress along the bisector', [...BEAT, { durationS: 300, headingDeg: 110 }]],
  ['a much slower return leg', [...BEAT, { durationS: 300, headingDeg: 290, speedKn: 4 }]],
])('offers no estimate for a track with %s', (_description, steps) => {
  expect(estimateTwdDeg(steps)).toBeNull();
});

describe('candidates', () => {
  function listCandidatesDeg(steps) {
    return buildReport(buildTrack(steps), { windRecords: [] }).candidateTwdsDeg.map(Math.round);
  }

  test.each([
    ['a clear beat', BEAT, [110]],
    ['one turn, which may be a tack or a gybe', buildCourse([65, 155]), [110, 290]],
    [
      'tacks that lose a little more than its gybes',
      [...buildCourse(RUN_HEADINGS_DEG, { turnSpeedKn: 4.2 }), ...BEAT],
      [110, 290],
    ],
    ['reaches to and fro', buildCourse([25, 195, 25, 195, 25, 195]), [110, 290]],
    ['no turn', [{ durationS: 300, headingDeg: 45 }], []],
  ])('of a track with %s', (_description, steps, expectedDeg) => {
    expect(listCandidatesDeg(steps)).toEqual(expectedDeg);
  });

  test('begin with the direction in which the boat luffed, when its only turn is a gybe', () => {
    const luff = { durationS: 20, headingDeg: 110, speedKn: 1.5 };

    expect(listCandidatesDeg([luff, ...buildCourse([245, 335], { turnSpeedKn: 5 })])[0]).toBe(110);
  });
});
