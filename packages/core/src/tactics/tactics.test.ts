import { buildTrack, ORIGIN, removeVelocities, START_T } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { findLastRoundings } from './lastRoundings';
import { calculateLaylineTimes } from './laylineTimes';
import { createTackTracker } from './tackTracker';
import { createVelocityEstimator } from './velocityEstimator';

/** Sails each `[durationS, headingDeg, measuredTwdDeg]` in a northerly, and returns the last result. */
function runTrackerSteps(steps) {
  const trackTack = createTackTracker();
  const samples = steps.flatMap(([durationS, headingDeg, measuredTwdDeg = null]) =>
    Array(durationS).fill({ sogKn: 6, cogDeg: headingDeg, headingDeg, twdDeg: 0, measuredTwdDeg }),
  );
  return samples.map((sample, index) => trackTack({ ...sample, t: index * 1000 })).at(-1);
}

describe('createTackTracker', () => {
  test.each([
    ['starboard', 315, 325, 9],
    ['starboard', 315, 305, -9],
    ['port', 45, 35, 9],
    ['port', 45, 55, -9],
  ])('on %s, a turn from %i° to %i° is a lift of %i°', (_, meanDeg, headingDeg, expectedDeg) => {
    const tack = runTrackerSteps([
      [600, meanDeg],
      [40, headingDeg],
    ]);

    expect(tack.liftDeg).toBeCloseTo(expectedDeg, 0);
  });

  test('keeps the mean of a tack while the other is sailed', () => {
    expect(
      runTrackerSteps([
        [600, 315],
        [300, 45],
        [20, 305],
      ]).liftDeg,
    ).toBeCloseTo(-10, 0);
  });

  test('discards a mean after half an hour', () => {
    expect(
      runTrackerSteps([
        [600, 315],
        [1900, 90],
        [20, 305],
      ]).liftDeg,
    ).toBeNull();
  });

  test('reports nothing until the boat has settled after a tack', () => {
    expect(
      runTrackerSteps([
        [600, 315],
        [10, 45],
      ]),
    ).toBeNull();
  });

  test('with instruments, bearing away in a steady wind is no header', () => {
    expect(
      runTrackerSteps([
        [600, 315, 0],
        [40, 300, 0],
      ]).liftDeg,
    ).toBeCloseTo(0);
  });

  test('downwind, the heading alone gives no lift', () => {
    expect(
      runTrackerSteps([
        [600, 210],
        [40, 220],
      ]).liftDeg,
    ).toBeNull();
  });

  test('downwind, a measured veer lifts starboard gybe', () => {
    expect(
      runTrackerSteps([
        [600, 210, 0],
        [40, 210, 10],
      ]).liftDeg,
    ).toBeCloseTo(9, 0);
  });

  test('levelling the phone on a beat with 8° of leeway is no lift', () => {
    const trackTack = createTackTracker();
    const sample = { sogKn: 6, cogDeg: 310, twdDeg: 0, measuredTwdDeg: null };

    const tacks = Array.from({ length: 360 }, (_, second) =>
      trackTack({ ...sample, t: second * 1000, headingDeg: second < 300 ? 310 : 318 }),
    );

    expect(tacks.at(-1).liftDeg).toBeCloseTo(0);
  });

  test('measures the tacking angle between the two mean courses', () => {
    expect(
      runTrackerSteps([
        [100, 310],
        [100, 48],
      ]).tackingAngleDeg,
    ).toBeCloseTo(98);
  });
});

describe('calculateLaylineTimes', () => {
  /** 2 m/s. */
  const TACK = { direction: 'upwind', speedKn: 3.888, tackingAngleDeg: 90 };
  /** 200 m on starboard tack and 600 m on port tack from `ORIGIN`. */
  const MARK = calculateDestination(calculateDestination(ORIGIN, 200, 315), 600, 45);

  test.each([
    ['starboard', { side: 'starboard', courseDeg: 315 }],
    ['port', { side: 'port', courseDeg: 45 }],
    ['port before the first tack', { side: 'port', courseDeg: 45, tackingAngleDeg: null }],
  ])('gives the time to both laylines on %s', (_, tack) => {
    expect(calculateLaylineTimes(ORIGIN, MARK, { ...TACK, ...tack }, 0)).toEqual({
      port: expect.closeTo(100, 0),
      starboard: expect.closeTo(300, 0),
    });
  });

  test('gives the laylines of a leeward mark', () => {
    const tack = { ...TACK, direction: 'downwind', side: 'starboard', courseDeg: 225 };

    expect(calculateLaylineTimes(MARK, ORIGIN, tack, 0)).toEqual({
      port: expect.closeTo(300, 0),
      starboard: expect.closeTo(100, 0),
    });
  });

  test('gives a negative time past a layline', () => {
    const position = calculateDestination(ORIGIN, 640, 45);

    const times = calculateLaylineTimes(
      position,
      MARK,
      { ...TACK, side: 'port', courseDeg: 45 },
      0,
    );

    expect(times.starboard).toBeCloseTo(-20, 0);
  });

  test('gives none for a mark astern', () => {
    expect(
      calculateLaylineTimes(MARK, ORIGIN, { ...TACK, side: 'port', courseDeg: 45 }, 0),
    ).toBeNull();
  });
});

describe('findLastRoundings', () => {
  const buildLegs = (headingsDeg) =>
    buildTrack(headingsDeg.map((headingDeg) => ({ durationS: 200, headingDeg })));

  test('finds the latest rounding of each mark', () => {
    expect(findLastRoundings(buildLegs([315, 45, 180, 45, 315, 180]), 0)).toMatchObject({
      leeward: { t: START_T + 600_000 },
      windward: { t: START_T + 1_000_000 },
    });
  });

  test('finds none on the first beat', () => {
    expect(findLastRoundings(buildLegs([315, 45]), 0)).toEqual({ windward: null, leeward: null });
  });
});

test('a fix without speed or course takes them from the last positions', () => {
  const points = removeVelocities(buildTrack([{ durationS: 10, headingDeg: 45 }]));

  expect(points.map(createVelocityEstimator()).at(-1)).toEqual({
    sogKn: expect.closeTo(6),
    cogDeg: expect.closeTo(45),
  });
});
