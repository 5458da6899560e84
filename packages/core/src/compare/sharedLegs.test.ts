import { simulateSail } from '@luffline/dev/simulator';

import { analyzeTrack, BEAT, changeSpeed, insertGap, RUN, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T, type TrackStep } from '@test/support/buildTrack';

import type { TrackPoint } from '../track/types';
import { matchSharedLegs } from './sharedLegs';

function detectLegs(first: TrackPoint[], second: TrackPoint[], windRecords = NORTHERLY_WIND) {
  return matchSharedLegs([analyzeTrack(first, windRecords), analyzeTrack(second, windRecords)]);
}

/** The first boat sails at 6 kn and the second at 5 kn. */
function detectCourseLegs(steps: TrackStep[], secondSteps = steps) {
  return detectLegs(buildTrack(steps), buildTrack(changeSpeed(secondSteps, 5)));
}

test('finds each leg of a windward-leeward course', () => {
  const types = detectCourseLegs(TWO_LAPS).map(({ type }) => type);

  expect(types).toEqual(['upwind', 'downwind', 'upwind', 'downwind']);
});

test('gives the gap between the boats at the end of each leg', () => {
  expect(detectCourseLegs(TWO_LAPS).map(({ gapS }) => gapS)).toEqual([60, 102, 162, 204]);
});

test('gives the seconds gained on each leg', () => {
  expect(detectCourseLegs(TWO_LAPS).map(({ gainS }) => gainS)).toEqual([60, 42, 60, 42]);
});

test('shows a loss on a leg where the lead changes', () => {
  const first = buildTrack([...BEAT, ...changeSpeed(RUN, 4), ...BEAT]);
  const second = buildTrack([...changeSpeed(BEAT, 5), ...RUN, ...BEAT]);

  expect(detectLegs(first, second)[1]).toMatchObject({ gapS: -45, gainS: -105 });
});

test('ends the last leg without a mark', () => {
  expect(detectCourseLegs(TWO_LAPS).map(({ endsAtMark }) => endsAtMark)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('finds the gybe mark of a triangle', () => {
  const reaches = [
    { durationS: 150, headingDeg: 225 },
    { durationS: 150, headingDeg: 135 },
  ];

  const types = detectCourseLegs([...BEAT, ...reaches, ...BEAT, ...RUN]).map(({ type }) => type);

  expect(types).toEqual(['upwind', 'reach', 'reach', 'upwind', 'downwind']);
});

test('ignores a leg that only one boat has', () => {
  const runWithDetour = [
    { durationS: 105, headingDeg: 180 },
    { durationS: 50, headingDeg: 90 },
    { durationS: 50, headingDeg: 270 },
    { durationS: 105, headingDeg: 180 },
  ];

  const legs = detectCourseLegs([...BEAT, ...RUN, ...BEAT], [...BEAT, ...runWithDetour, ...BEAT]);

  expect(legs).toMatchObject([{ gapS: 60 }, { gapS: 222 }, { type: 'upwind' }]);
});

test('accepts a beat that a foul tide makes very long', () => {
  const beat = [65, 295].map((headingDeg) => ({ durationS: 250, headingDeg }));

  expect(detectCourseLegs([...beat, ...RUN])[0]).toMatchObject({
    type: 'upwind',
    endsAtMark: true,
  });
});

test('counts a mark and its spacer as one', () => {
  const legs = detectCourseLegs([...BEAT, { durationS: 20, headingDeg: 270 }, ...RUN]);

  expect(legs).toMatchObject([{ type: 'upwind', gapS: 60 }, { type: 'downwind' }]);
});

test('times a boat at the mark, not where it headed up to reach it', () => {
  const run = [
    { durationS: 213, headingDeg: 170 },
    { durationS: 74, headingDeg: 270, speedKn: 3 },
  ];

  const legs = detectLegs(buildTrack(TWO_LAPS), buildTrack([...BEAT, ...run, ...BEAT, ...RUN]));

  expect(legs[1].gapS).toBeCloseTo(77, -1);
});

test('times each boat at its own mark of a gate', () => {
  const buildGateCourse = (headingDeg: number) => [
    ...BEAT,
    { durationS: 210, headingDeg },
    ...BEAT,
  ];

  expect(detectCourseLegs(buildGateCourse(175), buildGateCourse(185))[1].gapS).toBe(102);
});

test('pairs the same lap when one boat is more than half a lap behind', () => {
  const legs = detectLegs(buildTrack(TWO_LAPS), buildTrack(changeSpeed(TWO_LAPS, 3)));

  expect(legs.slice(0, 3).map(({ gapS }) => gapS)).toEqual([300, 510, 810]);
});

test('leaves the time before the start out of the first leg', () => {
  const preStart = [90, 270, 90, 270, 90, 270].map((headingDeg) => ({ durationS: 80, headingDeg }));
  const second = buildTrack([...preStart, ...changeSpeed(TWO_LAPS, 5)]);

  const [firstLeg] = detectLegs(buildTrack([...preStart, ...TWO_LAPS]), second);

  expect(firstLeg).toMatchObject({ type: 'upwind', startT: START_T + 480_000 });
});

test('finds the same marks when the wind direction is 20° out', () => {
  const windRecords = [{ ...NORTHERLY_WIND[0], twdDeg: 20 }];

  const legs = detectLegs(buildTrack(TWO_LAPS), buildTrack(changeSpeed(TWO_LAPS, 5)), windRecords);

  expect(legs.map(({ type }) => type)).toEqual(['upwind', 'downwind', 'upwind', 'downwind']);
});

test('compares no leg on either side of a rounding that a gap hides', () => {
  const steps = [...TWO_LAPS, ...BEAT];
  const second = buildTrack(changeSpeed(steps, 5.8));

  const legs = detectLegs(insertGap(buildTrack(steps), 440, 580), second);

  expect(legs[1].name).toEqual({ kind: 'run', number: 2 });
});

test('treats a speed test without marks as one leg', () => {
  expect(detectCourseLegs([{ durationS: 301, headingDeg: 90 }])).toMatchObject([
    { type: 'reach', gapS: 60 },
  ]);
});

test('finds no leg for boats that sail apart', () => {
  const [east, west] = [90, 270].map((headingDeg) => [{ durationS: 300, headingDeg }]);

  expect(detectCourseLegs(east, west)).toEqual([]);
});

test.each([5, 8, 12, 16, 22])('orders simulated boats as they rounded, in %d kn', (twsKn) => {
  const first = simulateSail({ twsKn, seed: twsKn, durationS: 3000 });
  const second = simulateSail({ twsKn, durationS: 3000, faults: { slowTacksFrom: 'both' } });
  const expectedSigns = [0, 1].map((index) =>
    Math.sign(second.roundings[index].t - first.roundings[index].t),
  );

  const legs = detectLegs(first.trackPoints, second.trackPoints, [first.meanWind]);

  expect(legs.slice(0, 2).map(({ gapS }) => Math.sign(gapS))).toEqual(expectedSigns);
});
