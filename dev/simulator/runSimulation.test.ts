import { calculateDistanceM, findNearestByTime, sliceAround } from '@luffline/core';

import { runSimulation } from './runSimulation';

function listTackMinimaKn(simulation, fromSide) {
  return simulation.manoeuvres
    .filter((manoeuvre) => manoeuvre.type === 'tack' && manoeuvre.fromSide === fromSide)
    .map(({ t }) =>
      Math.min(...sliceAround(simulation.trackPoints, t, 0, 15).map((point) => point.sogKn)),
    );
}

test('repeats a track for the same seed', () => {
  expect(runSimulation({ durationS: 300 })).toEqual(runSimulation({ durationS: 300 }));
});

test('gives two seeds different tracks', () => {
  const [first, second] = [1, 2].map((seed) => runSimulation({ seed, durationS: 10 }));

  expect(first.trackPoints).not.toEqual(second.trackPoints);
});

test('gives two seeds the same wind', () => {
  const [first, second] = [1, 2].map((seed) => runSimulation({ seed, durationS: 300 }));

  expect(first.trueWind).toEqual(second.trueWind);
});

test('returns one point a second', () => {
  const { trackPoints } = runSimulation({ startT: 5000, durationS: 3 });

  expect(trackPoints.map((point) => point.t)).toEqual([5000, 6000, 7000]);
});

test('rounds every mark within 60 m', () => {
  const { roundings, marks, trackPoints } = runSimulation();

  const distancesM = roundings.map(({ mark, t }) =>
    calculateDistanceM(marks[mark], findNearestByTime(trackPoints, t)),
  );

  expect(distancesM).toHaveLength(4);
  expect(Math.max(...distancesM)).toBeLessThan(60);
});

test('slows only the tacks from the side with the fault', () => {
  const simulation = runSimulation({ faults: { slowTacksFrom: 'port' } });

  expect(Math.max(...listTackMinimaKn(simulation, 'port'))).toBeLessThan(3.5);
  expect(Math.min(...listTackMinimaKn(simulation, 'starboard'))).toBeGreaterThan(3.5);
});

test.each([
  [{ slowTacksFrom: 'both' }, 24],
  [{ sailingLowDeg: 10 }, 59],
  [{ overstandDeg: 20 }, 23],
])('the fault %j delays the first rounding by %i s', (faults, expectedDelayS) => {
  const delayMs = runSimulation({ faults }).roundings[0].t - runSimulation().roundings[0].t;

  expect(delayMs / 1000).toBe(expectedDelayS);
});
