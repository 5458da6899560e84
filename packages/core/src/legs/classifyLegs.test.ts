import { buildReport } from '@test/support/buildRace';
import { buildBeat, buildTrack } from '@test/support/buildTrack';

const UPWIND = { durationS: 300, headingDeg: 45 };
const DOWNWIND = { durationS: 200, headingDeg: 150 };

function detectLegs(steps) {
  return buildReport(buildTrack(steps)).legs;
}

test('starts a leg at each change in point of sail', () => {
  expect(detectLegs([UPWIND, { durationS: 90, headingDeg: 90 }, DOWNWIND])).toMatchObject([
    { index: 0, type: 'upwind' },
    { index: 1, type: 'reach' },
    { index: 2, type: 'downwind' },
  ]);
});

test('continues a leg through tacks', () => {
  expect(detectLegs(buildBeat(4))).toMatchObject([{ type: 'upwind' }]);
});

test('merges a leg under 60 s into its longer neighbour', () => {
  expect(detectLegs([DOWNWIND, { durationS: 40, headingDeg: 90 }, UPWIND])).toMatchObject([
    { type: 'downwind', durationS: 200 },
    { type: 'upwind', durationS: 339 },
  ]);
});

test('ends a leg at a gap', () => {
  const { legs } = buildReport(buildTrack([UPWIND]).toSpliced(100, 100));

  expect(legs.map(({ durationS }) => durationS)).toEqual([99, 99]);
});

test('excludes a ten-minute stop from the legs on either side', () => {
  const stop = { durationS: 600, headingDeg: 45, speedKn: 0.3 };

  const legs = detectLegs([UPWIND, stop, UPWIND]);

  expect(legs.map(({ avgSog }) => avgSog)).toEqual([6, 6]);
});
