import { buildReport } from '@test/support/buildRace';
import { buildBeat, buildTrack } from '@test/support/buildTrack';

const POLAR = {
  twsBins: [10],
  twaBins: [30, 45, 90, 150, 180],
  targets: [[3], [6], [7], [7], [5]],
};

function calculatePointsOfSail(steps, polar = POLAR) {
  return buildReport(buildTrack(steps), { polar }).pointsOfSail;
}

test('breaks upwind speed down by tack', () => {
  const { upwind } = calculatePointsOfSail([
    { durationS: 100, headingDeg: 315, speedKn: 5 },
    { durationS: 100, headingDeg: 45, speedKn: 6 },
  ]);

  expect(upwind).toMatchObject({ starboard: { avgSog: 5 }, port: { avgSog: 6 } });
});

test('excludes manoeuvres from a point of sail', () => {
  expect(calculatePointsOfSail(buildBeat(3)).upwind.both.avgVmg).toBeCloseTo(4.24);
});

test('weights samples by their duration', () => {
  const trackPoints = buildTrack([
    { durationS: 101, headingDeg: 90, speedKn: 4 },
    { durationS: 100, headingDeg: 90, speedKn: 8 },
  ]).filter((_, index) => index <= 100 || index % 10 === 0);

  expect(buildReport(trackPoints).pointsOfSail.reach.both.avgSog).toBe(6);
});

test.each([
  { pointOfSail: 'upwind', targetTwaDeg: 45, targetSpeedKn: 6, speedKn: 5.4 },
  { pointOfSail: 'downwind', targetTwaDeg: 150, targetSpeedKn: 7, speedKn: 6.3 },
])(
  'compares $pointOfSail VMG with the best of the polar',
  ({ pointOfSail, speedKn, ...targets }) => {
    const pointsOfSail = calculatePointsOfSail([
      { durationS: 100, headingDeg: targets.targetTwaDeg, speedKn },
    ]);

    expect(pointsOfSail[pointOfSail].both).toMatchObject({
      ...targets,
      pctTargetVmg: expect.closeTo(90),
    });
  },
);

test('has % polar but no VMG target on a reach', () => {
  const { reach } = calculatePointsOfSail([{ durationS: 100, headingDeg: 90, speedKn: 3.5 }]);

  expect(reach.both).toMatchObject({ avgPctPolar: 50, pctTargetVmg: null });
});

test.each([
  [45, true],
  [60, false],
])('at TWA %d° on a polar that starts at 52°, isTargetEstimated is %s', (headingDeg, expected) => {
  const polar = { twsBins: [10], twaBins: [52, 90], targets: [[6], [7]] };

  const { upwind } = calculatePointsOfSail([{ durationS: 100, headingDeg }], polar);

  expect(upwind.both.isTargetEstimated).toBe(expected);
});

test('gives no % polar to a leg that has a target for a tenth of its time', () => {
  const trackPoints = buildTrack([
    { durationS: 30, headingDeg: 45 },
    { durationS: 270, headingDeg: 25 },
  ]);

  expect(buildReport(trackPoints, { polar: POLAR }).legs).toMatchObject([{ avgPctPolar: null }]);
});

test.each([
  [5.4, 90, 'water'],
  [2, 100, 'ground'],
])(
  'with a log of %d kn at 6 kn SOG, gives %d%% by %s speed',
  (stwKn, pctPolar, polarSpeedSource) => {
    const trackPoints = buildTrack([{ durationS: 200, headingDeg: 45 }]).map((point) => ({
      ...point,
      stwKn,
    }));

    expect(buildReport(trackPoints, { polar: POLAR }).legs).toMatchObject([
      { avgPctPolar: expect.closeTo(pctPolar), polarSpeedSource },
    ]);
  },
);

test.each([
  [150, 5.5],
  [50, null],
])('with a log for %d of 200 s, the mean STW is %s', (loggedCount, avgStwKn) => {
  const trackPoints = buildTrack([{ durationS: 200, headingDeg: 45 }]).map((point, index) => ({
    ...point,
    stwKn: index < loggedCount ? 5.5 : null,
  }));

  expect(buildReport(trackPoints).legs).toMatchObject([{ avgStwKn }]);
});
