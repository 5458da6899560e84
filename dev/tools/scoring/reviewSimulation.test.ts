import { getPracticeKind, reviewSimulation } from './reviewSimulation';

describe.each([
  { seed: 11, twsKn: 8, twdDeg: 355, twdErrorDeg: 8 },
  { seed: 12, twsKn: 12, twdDeg: 225, twdErrorDeg: 0 },
  { seed: 13, twsKn: 18, twdDeg: 90, twdErrorDeg: -8 },
])('in $twsKn kn with a TWD error of $twdErrorDeg degrees', (conditions) => {
  const trial = { ...conditions, durationS: 4800 };

  test('a session without a fault has no finding', () => {
    expect(reviewSimulation(trial).findings).toEqual([]);
  });

  test.each([
    [{ slowTacksFrom: 'port' }, { kind: 'slowDirection', type: 'tack', toSide: 'starboard' }],
    [{ slowTacksFrom: 'both' }, { kind: 'slowManoeuvres', type: 'tack' }],
    [{ sailingLowDeg: 10 }, { kind: 'sailingLow' }],
  ] as const)('the injected fault %j is the only finding', (faults, expectedFinding) => {
    expect(reviewSimulation({ ...trial, faults }).findings).toMatchObject([expectedFinding]);
  });

  test('an injected overstand is the recommended practice', () => {
    expect(getPracticeKind(reviewSimulation({ ...trial, faults: { overstandDeg: 20 } }))).toBe(
      'overstand',
    );
  });
});
