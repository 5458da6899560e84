import { calculateAttitude, calculateMeanOrientation, calibrateBoatAxes } from './attitude';

const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;

function buildOrientation([upX, upY, upZ], [northX, northY, northZ]) {
  return { up: { x: upX, y: upY, z: upZ }, north: { x: northX, y: northY, z: northZ } };
}

function matchAttitude([heelDeg, pitchDeg, magneticHeadingDeg]) {
  return {
    heelDeg: expect.closeTo(heelDeg),
    pitchDeg: expect.closeTo(pitchDeg),
    magneticHeadingDeg: expect.closeTo(magneticHeadingDeg),
  };
}

const FLAT_HEADING_NORTH = buildOrientation([0, 0, 1], [0, 1, 0]);
const UPRIGHT_HEADING_NORTH = buildOrientation([0, 1, 0], [0, 0, -1]);

test.each([
  ['heel to starboard', [-SIN_30, 0, COS_30], [0, 1, 0], [30, 0, 0]],
  ['heel to port', [SIN_30, 0, COS_30], [0, 1, 0], [-30, 0, 0]],
  ['bow up', [0, SIN_30, COS_30], [0, COS_30, -SIN_30], [0, 30, 0]],
  ['a heading of east', [0, 0, 1], [-1, 0, 0], [0, 0, 90]],
  ['east while heeled', [-SIN_30, 0, COS_30], [-COS_30, 0, -SIN_30], [30, 0, 90]],
  ['a capsize', [-COS_30, 0, -SIN_30], [0, 1, 0], [120, 0, 0]],
])('a flat phone measures %s', (_description, up, north, expected) => {
  const axes = calibrateBoatAxes(FLAT_HEADING_NORTH, 'flat');

  expect(calculateAttitude(buildOrientation(up, north), axes)).toEqual(matchAttitude(expected));
});

test.each([
  ['heel to starboard', [-SIN_30, COS_30, 0], [0, 0, -1], [30, 0, 0]],
  ['bow up', [0, COS_30, -SIN_30], [0, -SIN_30, -COS_30], [0, 30, 0]],
  ['a heading of west', [0, 1, 0], [1, 0, 0], [0, 0, 270]],
])('an upright phone measures %s', (_description, up, north, expected) => {
  const axes = calibrateBoatAxes(UPRIGHT_HEADING_NORTH, 'upright');

  expect(calculateAttitude(buildOrientation(up, north), axes)).toEqual(matchAttitude(expected));
});

test('calibration cancels the tilt of a bracket', () => {
  const tiltedBack = buildOrientation([0, COS_30, SIN_30], [-1, 0, 0]);

  const axes = calibrateBoatAxes(tiltedBack, 'upright');

  expect(calculateAttitude(tiltedBack, axes)).toEqual(matchAttitude([0, 0, 90]));
});

test.each([
  ['upright', FLAT_HEADING_NORTH],
  ['flat', UPRIGHT_HEADING_NORTH],
])('rejects the mounting %s when the phone lies the other way', (mounting, orientation) => {
  expect(calibrateBoatAxes(orientation, mounting)).toBeNull();
});

test('headings of 330° and 30° average to north', () => {
  const mean = calculateMeanOrientation([
    buildOrientation([0, 0, 1], [SIN_30, COS_30, 0]),
    buildOrientation([0, 0, 1], [-SIN_30, COS_30, 0]),
  ]);

  expect(mean).toEqual(FLAT_HEADING_NORTH);
});
