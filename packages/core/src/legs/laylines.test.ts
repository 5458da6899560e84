import { buildReport } from '@test/support/buildRace';
import {
  buildBeat,
  buildTrack,
  buildTurn,
  NORTHERLY_WIND,
  START_T,
} from '@test/support/buildTrack';

import { calculateBearingDeg } from '../geometry';

const RUN = { durationS: 100, headingDeg: 200 };

function calculateLaylines(steps, twdDeg = 0) {
  const windRecords = [{ ...NORTHERLY_WIND[0], twdDeg }];
  return buildReport(buildTrack(steps), { windRecords }).laylines;
}

/** Returns a beat in a northerly, whose last tack leads to a 100 s approach on starboard. */
function buildApproach(headingDeg, speedKn) {
  const approach = { durationS: 100, headingDeg, speedKn };
  return [
    ...buildBeat(5),
    { durationS: 200, headingDeg: 45 },
    ...buildTurn(45, headingDeg),
    approach,
    RUN,
  ];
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

// 91 s at 6.6 kn, 15° below close-hauled, starts 80 m beyond the layline.
test.each([
  { headingsDeg: [45, 300], approachSide: 'starboard', overstoodM: 80 },
  { headingsDeg: [315, 60], approachSide: 'port', overstoodM: 80 },
  { headingsDeg: [45, 320], approachSide: 'starboard', overstoodM: 0 },
])(
  'measures $overstoodM m overstood on the $approachSide layline',
  ({ headingsDeg, approachSide, overstoodM }) => {
    const [laylines] = calculateLaylines([
      { durationS: 200, headingDeg: headingsDeg[0] },
      { durationS: 92, headingDeg: headingsDeg[1], speedKn: 6.6 },
    ]);

    expect(laylines).toMatchObject({ approachSide, overstoodM: expect.closeTo(overstoodM, -1) });
  },
);

test('has no distance overstood on a leg without a tack', () => {
  expect(calculateLaylines([{ durationS: 200, headingDeg: 45 }])[0].overstoodM).toBeNull();
});

test.each([10, 350])('measures no overstand with TWD 0 entered as %d', (twdDeg) => {
  expect(calculateLaylines(buildApproach(315, 6), twdDeg)[0].overstoodM).toBeCloseTo(0);
});

test('draws the layline along a close-hauled approach when the entered TWD is wrong', () => {
  const [{ ends, mark }] = calculateLaylines(buildApproach(315, 6), 10);

  expect(calculateBearingDeg(ends.starboard, mark)).toBeCloseTo(315, -1);
});

test('has no distance overstood for a low approach that gained no speed', () => {
  expect(calculateLaylines(buildApproach(300, 6))[0].overstoodM).toBeNull();
});

// 360 m at 30° below close-hauled starts 180 m beyond the layline.
test('measures an approach that is low enough to be classified as a reach', () => {
  expect(calculateLaylines(buildApproach(285, 6.8))[0].overstoodM).toBeCloseTo(180, -1);
});

test('judges the layline on the approach, and not on a tack around the mark', () => {
  const steps = [
    { durationS: 200, headingDeg: 315 },
    { durationS: 200, headingDeg: 45 },
    { durationS: 12, headingDeg: 315 },
    { durationS: 280, headingDeg: 185 },
  ];

  expect(calculateLaylines(steps)).toMatchObject([{ approachSide: 'port' }]);
});
