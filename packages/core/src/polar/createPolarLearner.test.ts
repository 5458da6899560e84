import { runToCompletion } from '../steps/runToCompletion';
import { countSpeeds, createPolarLearner } from './createPolarLearner';

function buildSamples(count, overrides = {}, startT = 0) {
  return Array.from({ length: count }, (_, index) => ({
    t: startT + index * 1000,
    sogKn: 6,
    twsKn: 10,
    twaDeg: 40,
    isSteady: true,
    ...overrides,
  }));
}

/** Returns every bin that received a point. */
function learnBins(...sessions) {
  const learner = createPolarLearner();
  sessions.forEach((samples) => learner.addCounts(runToCompletion(countSpeeds(samples))));
  const { grid, pointCounts } = learner.buildPolar();
  return grid.twaBins
    .flatMap((twaDeg, twaIndex) =>
      grid.twsBins.map((twsKn, twsIndex) => ({
        twsKn,
        twaDeg,
        targetKn: grid.targets[twaIndex][twsIndex],
        pointCount: pointCounts[twaIndex][twsIndex],
      })),
    )
    .filter((bin) => bin.pointCount > 0);
}

test('learns the 95th percentile of speed', () => {
  const samples = buildSamples(100).map((sample, index) => ({ ...sample, sogKn: 10 - index / 10 }));

  expect(learnBins(samples)).toEqual([{ twsKn: 10, twaDeg: 40, targetKn: 9.5, pointCount: 100 }]);
});

test('leaves a bin of 29 points empty and reports its count', () => {
  expect(learnBins(buildSamples(29))).toMatchObject([{ targetKn: null, pointCount: 29 }]);
});

test('fills a bin from 30 points across two sessions', () => {
  expect(learnBins(buildSamples(15), buildSamples(15))).toMatchObject([{ targetKn: 6 }]);
});

test('assigns a starboard sample to the nearest 2 kn and 10° bin', () => {
  const samples = buildSamples(1, { twsKn: 11.2, twaDeg: -146 });

  expect(learnBins(samples)).toMatchObject([{ twsKn: 12, twaDeg: 150 }]);
});

test.each([
  ['in a manoeuvre', { isSteady: false }],
  ['within 30° of the wind', { twaDeg: 29 }],
  ['without a wind speed', { twsKn: null }],
  ['without a boat speed', { sogKn: null }],
])('ignores samples %s', (_, overrides) => {
  expect(learnBins(buildSamples(60, overrides))).toEqual([]);
});

test('ignores the first 20 s after a mark rounding', () => {
  const samples = [...buildSamples(60, { twaDeg: 150 }), ...buildSamples(60, {}, 60_000)];

  expect(learnBins(samples)[0]).toMatchObject({ twaDeg: 40, pointCount: 40 });
});

test.each([
  ['a lift on a beat', 40, 32],
  ['a header on a run', 150, 158],
])(
  'ignores %s, which a constant wind direction shows as another angle',
  (_, twaDeg, shiftedTwaDeg) => {
    const samples = [
      ...buildSamples(120, { twaDeg }),
      ...buildSamples(60, { twaDeg: shiftedTwaDeg }, 120_000),
    ];

    expect(learnBins(samples)).toMatchObject([{ twaDeg }]);
  },
);

test('learns a run in a session that is mostly a broad reach', () => {
  const samples = [
    ...buildSamples(120, { twaDeg: 120 }),
    ...buildSamples(60, { twaDeg: 170 }, 120_000),
  ];

  expect(learnBins(samples)).toMatchObject([{ twaDeg: 120 }, { twaDeg: 170 }]);
});
