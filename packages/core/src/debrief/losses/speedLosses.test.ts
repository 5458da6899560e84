import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { buildRaceRecord, getTrackTime } from '@test/support/buildRace';
import type { TrackStep } from '@test/support/buildTrack';
import { reviewSteps } from '@test/support/reviewSteps';

// In 12 kn from the north, the polar's upwind target is 5.8 kn at 40°.
const BOARD = { durationS: 301, headingDeg: 40, speedKn: 5 };
const SLOW = { durationS: 50, speedKn: 4 };
const RACES = [buildRaceRecord(0, { finishT: getTrackTime(640) })];

function reviewPeriod(period: Partial<TrackStep>, options = {}) {
  return reviewSteps([BOARD, { ...BOARD, ...period }, BOARD], options);
}

function logWind(periodTwsKn: number) {
  return (points) =>
    points.map((point) => ({ ...point, twdDeg: 0, twsKn: point.sogKn < 5 ? periodTwsKn : 10 }));
}

test('measures 50 s at 80% of the usual speed as 10 s', () => {
  expect(reviewPeriod(SLOW).events).toMatchObject([
    {
      kind: 'slowBeat',
      lostS: expect.closeTo(10),
      startT: getTrackTime(300),
      endT: getTrackTime(350),
    },
  ]);
});

test('counts none of a slow period as avoidable without a wind instrument', () => {
  expect(reviewPeriod(SLOW).losses[0].avoidable.lostS).toBe(0);
});

test('counts all of a slow period as avoidable in a steady logged wind', () => {
  expect(reviewPeriod(SLOW, { editTrack: logWind(10) }).losses[0].avoidable.lostS).toBeCloseTo(10);
});

test('counts no loss in a lull that the instrument shows', () => {
  expect(reviewPeriod(SLOW, { editTrack: logWind(8) }).losses).toEqual([]);
});

test('counts no loss for a slower, higher course with the same VMG', () => {
  expect(reviewPeriod({ durationS: 50, speedKn: 4.45, headingDeg: 30 }).losses).toEqual([]);
});

test('counts the whole of a stop in a race', () => {
  const { total } = reviewPeriod({ durationS: 50, speedKn: 0, headingDeg: 200 }, { races: RACES });

  expect(total.lostS).toBeCloseTo(50, -1);
});

test('makes a stop in a race the practice, without a wind instrument', () => {
  const stop = { durationS: 50, speedKn: 0.5 };

  expect(reviewPeriod(stop, { races: RACES }).practice).toMatchObject({ kind: 'stop' });
});

test('counts no stop outside a race', () => {
  expect(reviewPeriod({ durationS: 50, speedKn: 1.2 }).losses).toEqual([]);
});

describe('with a polar', () => {
  const steps = [{ durationS: 601, headingDeg: 40, speedKn: 5.22 }];

  test('measures ten minutes at 90% as 60 s, none of it known to be avoidable', () => {
    expect(reviewSteps(steps, { polar: SIMULATOR_POLAR })).toMatchObject({
      reference: { kind: 'polar' },
      losses: [{ cause: 'speed', lostS: expect.closeTo(60, 0), avoidable: { lostS: 0 } }],
    });
  });

  test('does not use a learned polar as the reference', () => {
    const polar = { ...SIMULATOR_POLAR, source: 'learned' as const };

    expect(reviewSteps(steps, { polar }).reference.kind).toBe('own');
  });
});
