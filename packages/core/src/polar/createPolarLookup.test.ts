import { createPolarLookup } from './createPolarLookup';

const FULL_GRID = {
  twsBins: [8, 12],
  twaBins: [40, 60, 150, 180],
  targets: [
    [5, 6],
    [6, 8],
    [5, 6],
    [4, 5.5],
  ],
};

/** Returns a lookup of one 10 kn column. */
function createColumnLookup(speedsByTwa, source = 'imported') {
  return createPolarLookup({
    twsBins: [10],
    twaBins: Object.keys(speedsByTwa).map(Number),
    targets: Object.values(speedsByTwa).map((speedKn) => [speedKn]),
    source,
  });
}

describe('getTarget', () => {
  const lookup = createPolarLookup(FULL_GRID);

  test('returns a filled cell exactly', () => {
    expect(lookup.getTarget(12, 60)).toEqual({ speedKn: 8, isEstimated: false });
  });

  test('interpolates bilinearly on a full grid', () => {
    expect(lookup.getTarget(9, 50)).toEqual({ speedKn: 5.875, isEstimated: false });
  });

  test('ignores the sign of the angle', () => {
    expect(lookup.getTarget(12, -60).speedKn).toBe(8);
  });

  test('interpolates across an empty cell', () => {
    expect(createColumnLookup({ 40: 5, 50: null, 60: 7 }).getTarget(10, 50).speedKn).toBe(6);
  });

  test('loses 1% a degree below the first angle', () => {
    const target = createColumnLookup({ 52: 6, 90: 7 }).getTarget(10, 42);

    expect(target).toEqual({ speedKn: 5.4, isEstimated: true });
  });

  test('holds VMG beyond the last angle', () => {
    const target = createColumnLookup({ 90: 7, 150: 6 }).getTarget(10, 180);

    expect(target).toEqual({ speedKn: expect.closeTo(5.196), isEstimated: true });
  });

  test.each([
    ['under 35°', { 52: 6, 90: 7 }, 34],
    ['below a column that starts above 55°', { 60: 6, 90: 7 }, 50],
    ['beyond a column that ends before 150°', { 90: 7, 140: 6 }, 150],
    ['in an empty polar', { 90: null }, 90],
  ])('has no target %s', (_, speedsByTwa, twaDeg) => {
    expect(createColumnLookup(speedsByTwa).getTarget(10, twaDeg)).toBeNull();
  });

  test.each([
    [6, { speedKn: expect.closeTo(5.196), isEstimated: true }],
    [14, { speedKn: 8, isEstimated: true }],
    [5.9, null],
    [14.1, null],
  ])('extrapolates at most 2 kn outside the wind range: %d kn', (twsKn, expected) => {
    expect(lookup.getTarget(twsKn, 60)).toEqual(expected);
  });

  test('estimates from the nearer column when the other lacks the angle', () => {
    const grid = {
      twsBins: [8, 12],
      twaBins: [90, 120],
      targets: [
        [6, 7],
        [6.5, null],
      ],
    };

    expect(createPolarLookup(grid).getTarget(9, 120)).toEqual({ speedKn: 6.5, isEstimated: true });
  });

  test('bridges a gap of 30° in a learned polar', () => {
    expect(createColumnLookup({ 40: 5, 70: 8 }, 'learned').getTarget(10, 50).speedKn).toBe(6);
  });

  test('does not bridge a gap of 40° in a learned polar', () => {
    expect(createColumnLookup({ 40: 5, 80: 8 }, 'learned').getTarget(10, 50)).toBeNull();
  });
});

describe('getVmgTarget', () => {
  const lookup = createPolarLookup(FULL_GRID);

  test('selects the cell with the best upwind VMG', () => {
    expect(lookup.getVmgTarget(12, 'upwind')).toEqual({
      twaDeg: 40,
      speedKn: 6,
      vmgKn: expect.closeTo(4.596),
    });
  });

  test('interpolates the downwind angle and speed between columns', () => {
    expect(lookup.getVmgTarget(10, 'downwind')).toEqual({
      twaDeg: 165,
      speedKn: 5.25,
      vmgKn: expect.closeTo(-5.071),
    });
  });

  test.each(['upwind', 'downwind'])('has no %s target when the column stops short', (direction) => {
    expect(createColumnLookup({ 52: 6, 135: 7 }).getVmgTarget(10, direction)).toBeNull();
  });

  test('takes no angle from the 30° bin of a learned polar', () => {
    const learnedLookup = createColumnLookup({ 30: 5.5, 40: 5.6, 50: 5.7 }, 'learned');

    expect(learnedLookup.getVmgTarget(10, 'upwind').twaDeg).toBe(40);
  });

  test('takes no angle from outside the wind range', () => {
    expect(lookup.getVmgTarget(13, 'upwind')).toBeNull();
  });
});
