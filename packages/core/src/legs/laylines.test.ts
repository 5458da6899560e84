import { buildBeat, buildTrack, START_T } from '@test/support/buildTrack';
import { buildReport } from '@test/support/buildTrackReport';

import { calculateBearingDeg } from '../geometry';

const RUN = { durationS: 100, headingDeg: 200 };

function calculateLaylines(steps) {
  return buildReport(buildTrack(steps)).laylines;
}

test('has laylines for each upwind leg', () => {
  const laylines = calculateLaylines([...buildBeat(2), RUN, ...buildBeat(2)]);

  expect(laylines.map(({ legIndex }) => legIndex)).toEqual([0, 2]);
});

test.each([
  ['port', 45],
  ['starboard', 315],
])('draws the %s layline on the close-hauled course of %d°', (side, expectedDeg) => {
  const [{ ends, mark }] = calculateLaylines(buildBeat(2));

  expect(calculateBearingDeg(ends[side], mark)).toBeCloseTo(expectedDeg, 1);
});

test('puts the mark before a short reach that ends the leg', () => {
  const [{ t }] = calculateLaylines([
    { durationS: 300, headingDeg: 315 },
    { durationS: 30, headingDeg: 270 },
    RUN,
  ]);

  expect(t).toBe(START_T + 299_000);
});

// 100 s at 6 kn, 15° below close-hauled, starts 80 m beyond the layline.
test.each([
  { headingsDeg: [45, 300], approachSide: 'starboard', overstoodM: 80 },
  { headingsDeg: [315, 60], approachSide: 'port', overstoodM: 80 },
  { headingsDeg: [45, 320], approachSide: 'starboard', overstoodM: 0 },
])(
  'measures $overstoodM m overstood on the $approachSide layline',
  ({ headingsDeg, approachSide, overstoodM }) => {
    const [laylines] = calculateLaylines([
      { durationS: 200, headingDeg: headingsDeg[0] },
      { durationS: 101, headingDeg: headingsDeg[1] },
    ]);

    expect(laylines).toMatchObject({ approachSide, overstoodM: expect.closeTo(overstoodM, -1) });
  },
);

test('has no distance overstood on a leg without a tack', () => {
  expect(calculateLaylines([{ durationS: 200, headingDeg: 45 }])[0].overstoodM).toBeNull();
});
