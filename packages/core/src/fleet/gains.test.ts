import { calculateLegGains, getDefaultReference } from './gains';

const REFERENCE_LEG = { durationS: 310, startLossS: 2, manoeuvreLossS: 8, sailedM: 900 };

function buildRace(...legLists) {
  return { boats: legLists.map((legs, index) => ({ sessionId: `boat-${index}`, legs })) };
}

test('splits a loss into start, manoeuvres, distance and speed', () => {
  const race = buildRace(
    [REFERENCE_LEG],
    [{ durationS: 352, startLossS: 5, manoeuvreLossS: 12, sailedM: 933 }],
  );

  expect(calculateLegGains(race, 'boat-1', 'winner')).toEqual([
    { gainS: -42, gainsByCauseS: { start: -3, manoeuvres: -4, distance: -11, speed: -24 } },
  ]);
});

test('measures against the median of the boats that completed the leg', () => {
  const legLists = [300, 310, 400].map((durationS) => [{ ...REFERENCE_LEG, durationS }]);

  expect(calculateLegGains(buildRace(...legLists, []), 'boat-0', 'median')[0].gainS).toBe(10);
});

test('has no gain for a leg that the reference did not complete', () => {
  const race = buildRace([REFERENCE_LEG, REFERENCE_LEG], [REFERENCE_LEG]);

  expect(calculateLegGains(race, 'boat-0', { sessionId: 'boat-1' })).toHaveLength(1);
});

test('compares each boat of a pair with the other by default', () => {
  expect(getDefaultReference(buildRace([REFERENCE_LEG], [REFERENCE_LEG]), 'boat-0')).toEqual({
    sessionId: 'boat-1',
  });
});
