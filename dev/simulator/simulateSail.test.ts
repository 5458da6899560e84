import { calculateDistanceM, findNearestByTime, sliceAround } from '@luffline/core';

import { simulateSail } from './simulateSail';

function listTackMinimaKn(sail, fromSide) {
  return sail.manoeuvres
    .filter((manoeuvre) => manoeuvre.type === 'tack' && manoeuvre.fromSide === fromSide)
    .map(({ t }) =>
      Math.min(...sliceAround(sail.trackPoints, t, 0, 15).map((point) => point.sogKn)),
    );
}

test('repeats a track for the same seed', () => {
  expect(simulateSail({ durationS: 300 })).toEqual(simulateSail({ durationS: 300 }));
});

test('gives two seeds different tracks', () => {
  const [first, second] = [1, 2].map((seed) => simulateSail({ seed, durationS: 10 }));

  expect(first.trackPoints).not.toEqual(second.trackPoints);
});

test('gives two seeds the same wind', () => {
  const [first, second] = [1, 2].map((seed) => simulateSail({ seed, durationS: 300 }));

  expect(first.trueWind).toEqual(second.trueWind);
});

test('returns one point a second', () => {
  const { trackPoints } = simulateSail({ startT: 5000, durationS: 3 });

  expect(trackPoints.map((point) => point.t)).toEqual([5000, 6000, 7000]);
});

test('rounds every mark within 60 m', () => {
  const { roundings, marks, trackPoints } = simulateSail();

  const distancesM = roundings.map(({ mark, t }) =>
    calculateDistanceM(marks[mark], findNearestByTime(trackPoints, t)),
  );

  expect(distancesM).toHaveLength(4);
  expect(Math.max(...distancesM)).toBeLessThan(60);
});

test('slows only the tacks from the side with the fault', () => {
  const sail = simulateSail({ faults: { slowTacksFrom: 'port' } });

  expect(Math.max(...listTackMinimaKn(sail, 'port'))).toBeLessThan(3.5);
  expect(Math.min(...listTackMinimaKn(sail, 'starboard'))).toBeGreaterThan(3.5);
});

test.each([{ slowTacksFrom: 'both' }, { sailingLowDeg: 10 }, { overstandDeg: 20 }])(
  'reaches the windward mark later with the fault %j',
  (faults) => {
    expect(simulateSail({ faults }).roundings[0].t).toBeGreaterThan(simulateSail().roundings[0].t);
  },
);
