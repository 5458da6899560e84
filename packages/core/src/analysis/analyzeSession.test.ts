import { buildReport } from '@test/support/buildRace';
import {
  buildBeat,
  buildTackTrack,
  buildTrack,
  removeVelocities,
  START_T,
} from '@test/support/buildTrack';

/** 600 s at 6 kn. */
const ONE_NM_STEPS = [{ durationS: 601, headingDeg: 90 }];

describe('totals', () => {
  test.each([0, 1])('have no speed for a track of %d points', (pointCount) => {
    const { totals } = buildReport(buildTrack(ONE_NM_STEPS).slice(0, pointCount));

    expect(totals).toMatchObject({ pointCount, distanceNm: 0, avgSogKn: null, maxSogKn: null });
  });

  test('derive distance from positions across the antimeridian', () => {
    const trackPoints = buildTrack(ONE_NM_STEPS, { origin: { lat: -17, lon: 179.99 } });

    expect(buildReport(removeVelocities(trackPoints)).totals.distanceNm).toBeCloseTo(1);
  });

  test('exclude the time and distance of a gap', () => {
    const { totals } = buildReport(buildTrack(ONE_NM_STEPS).toSpliced(100, 299));

    expect(totals).toMatchObject({ durationS: 300, distanceNm: 0.5 });
  });

  test('take top speed as a 5 s mean', () => {
    const trackPoints = buildTrack([
      ...ONE_NM_STEPS,
      { durationS: 1, headingDeg: 90, speedKn: 16 },
      ...ONE_NM_STEPS,
    ]);

    expect(buildReport(trackPoints).totals.maxSogKn).toBe(8);
  });
});

describe('wind', () => {
  test('is estimated when there is no record', () => {
    expect(buildReport(buildTrack(buildBeat(4)), { windRecords: [] }).wind).toMatchObject({
      source: 'estimated',
      twsKn: null,
    });
  });

  test('gives manoeuvres when it is estimated', () => {
    expect(buildReport(buildTrack(buildBeat(4)), { windRecords: [] }).manoeuvres).toHaveLength(4);
  });

  test('comes from an exact record in preference to the estimate', () => {
    const windRecords = [{ t: START_T, twdDeg: 8, twsKn: 12, source: 'manual' }];

    expect(buildReport(buildTrack(buildBeat(4)), { windRecords, isWindExact: true }).wind).toEqual({
      twdDeg: 8,
      twsKn: 12,
      source: 'manual',
    });
  });

  test('leaves no legs or manoeuvres when it is unknown', () => {
    expect(buildReport(buildTackTrack(), { windRecords: [] })).toMatchObject({
      wind: null,
      legs: [],
      manoeuvres: [],
    });
  });
});

test.each([
  ['course', 'reach'],
  ['compass', 'upwind'],
])('classifies legs by the %s', (headingSource, expectedType) => {
  const trackPoints = buildTrack(ONE_NM_STEPS).map((point) => ({ ...point, headingDeg: 65 }));

  expect(buildReport(trackPoints, { headingSource }).legs[0].type).toBe(expectedType);
});

describe('vertices', () => {
  test('are limited to 2,000', () => {
    expect(buildReport(buildTrack([{ durationS: 20_000, headingDeg: 90 }])).vertices).toHaveLength(
      2000,
    );
  });

  test('show a 30 s lull on a three-hour straight course', () => {
    const straight = { durationS: 5400, headingDeg: 90 };

    const { vertices } = buildReport(
      buildTrack([straight, { ...straight, durationS: 30, speedKn: 3 }, straight]),
    );

    expect(vertices.map(({ sogKn }) => sogKn)).toContain(3);
  });
});

describe('heelTrimSeries', () => {
  test('is empty without heel or trim', () => {
    expect(buildReport(buildTrack(ONE_NM_STEPS)).heelTrimSeries).toEqual([]);
  });

  test('does not let heel to port cancel heel to starboard', () => {
    const trackPoints = buildTrack([
      { durationS: 20, headingDeg: 315, heelDeg: -15 },
      { durationS: 11, headingDeg: 45, heelDeg: 15 },
    ]);

    expect(buildReport(trackPoints).heelTrimSeries).toEqual([
      { t: START_T + 15_000, heelDeg: -15, pitchDeg: null },
    ]);
  });
});
