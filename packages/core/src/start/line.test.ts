import { buildLineEnds, getPositionFromPin } from '@test/support/startLine';

import {
  calculateAdvantageM,
  calculateLineBias,
  calculateLineOffset,
  calculateTimeToBurnS,
} from './line';

describe('calculateLineBias', () => {
  test.each([
    [180, 95, 5, 'boat'],
    [180, 85, 5, 'pin'],
    [180, 265, 5, 'boat'],
    [180, 275, 5, 'pin'],
    [355, 90, 5, 'pin'],
    [5, 90, 5, 'boat'],
    [355, 270, 5, 'boat'],
    [5, 270, 5, 'pin'],
    [0, 90, 0, 'square'],
    [0, 90.9, 0.9, 'square'],
    [0, 91, 1, 'pin'],
    [270, 358, 2, 'boat'],
    [270, 2, 2, 'pin'],
  ])('TWD %d° and a line bearing of %d° give %d°, %s', (twdDeg, bearingDeg, biasDeg, favoured) => {
    expect(calculateLineBias({ ...buildLineEnds(bearingDeg), twdDeg })).toEqual({
      biasDeg,
      favoured,
    });
  });

  test('favours the downwind end in a downwind start', () => {
    const line = { ...buildLineEnds(95), twdDeg: 180, isDownwindStart: true };

    expect(calculateLineBias(line)).toEqual({ biasDeg: 5, favoured: 'pin' });
  });

  test('measures a line across the antimeridian', () => {
    const ends = { pin: { lat: -17, lon: 179.9995 }, boatEnd: { lat: -17, lon: -179.9995 } };

    expect(calculateLineBias({ ...ends, twdDeg: 10 })).toEqual({ biasDeg: 10, favoured: 'boat' });
  });
});

test('a bias of 5° on a 100 m line is worth 8.7 m', () => {
  expect(calculateAdvantageM({ ...buildLineEnds(95), twdDeg: 180 })).toBeCloseTo(8.7, 1);
});

describe('calculateLineOffset', () => {
  const line = { ...buildLineEnds(90), twdDeg: 0 };

  test('is positive downwind of the line', () => {
    expect(calculateLineOffset(line, getPositionFromPin(25, 40)).distanceM).toBeCloseTo(40, 1);
  });

  test('is negative on the course side', () => {
    expect(calculateLineOffset(line, getPositionFromPin(25, -3)).distanceM).toBeCloseTo(-3, 1);
  });

  test('keeps its sign when the ends are swapped', () => {
    const swappedLine = { ...line, pin: line.boatEnd, boatEnd: line.pin };

    expect(calculateLineOffset(swappedLine, getPositionFromPin(25, 40)).distanceM).toBeCloseTo(
      40,
      1,
    );
  });

  test('changes its sign in a downwind start', () => {
    const downwindLine = { ...line, isDownwindStart: true };

    expect(calculateLineOffset(downwindLine, getPositionFromPin(25, 40)).distanceM).toBeCloseTo(
      -40,
      1,
    );
  });

  test('measures to the extension of the line beyond an end', () => {
    expect(calculateLineOffset(line, getPositionFromPin(130, 40))).toEqual({
      distanceM: expect.closeTo(40, 1),
      fractionFromPin: expect.closeTo(1.3),
    });
  });
});

describe('calculateTimeToBurnS', () => {
  test.each([
    [60, 21.1],
    [30, -8.9],
  ])('with %i s left, 100 m at 5 kn leaves %d s', (remainingS, expectedS) => {
    expect(calculateTimeToBurnS({ remainingS, distanceM: 100, sogKn: 5 })).toBeCloseTo(
      expectedS,
      1,
    );
  });

  test.each([
    ['under 0.5 kn', 100, 0.4],
    ['without a speed', 100, null],
    ['over the line', -1, 5],
  ])('is null %s', (_condition, distanceM, sogKn) => {
    expect(calculateTimeToBurnS({ remainingS: 60, distanceM, sogKn })).toBeNull();
  });
});
