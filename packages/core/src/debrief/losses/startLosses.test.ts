import { buildRaceRecord, getTrackTime } from '@test/support/buildRace';
import { buildTrack, type TrackStep } from '@test/support/buildTrack';
import { reviewSteps } from '@test/support/reviewSteps';

import { calculateDestination } from '../../geometry';

/** Makes 2.18 m/s to windward. */
const BOARD = { durationS: 400, headingDeg: 315 };
const APPROACH = { ...BOARD, durationS: 120 };

/** The gun is at 120 s, with the boat `distanceM` behind the middle of a 200 m line. */
function reviewStart(distanceM: number, { steps = [BOARD] as TrackStep[], biasDeg = 0 } = {}) {
  const middle = calculateDestination(buildTrack([APPROACH, ...steps])[120], distanceM, 0);
  const line = {
    pin: calculateDestination(middle, 100, 270 + biasDeg),
    boatEnd: calculateDestination(middle, 100, 90 + biasDeg),
    isDownwindStart: false,
  };
  const races = [buildRaceRecord(120, { line, finishT: getTrackTime(500) })];
  return reviewSteps([APPROACH, ...steps], { races });
}

test('measures a late start by its distance and delay', () => {
  expect(reviewStart(22).events).toMatchObject([
    { kind: 'lateStart', lostM: expect.closeTo(22, 0), lostS: expect.closeTo(10, 0) },
  ]);
});

test('lists as a strength a start within GPS error of the line', () => {
  expect(reviewStart(3)).toMatchObject({
    losses: [],
    strengths: [{ kind: 'goodStart', sogKn: 6 }],
  });
});

test('reports a boat that was 215 m over and did not return', () => {
  expect(reviewStart(-215)).toMatchObject({
    observations: [{ kind: 'missedLine', distanceM: expect.closeTo(-215, 0) }],
    strengths: [],
  });
});

test('measures an early start until the boat crosses again', () => {
  const steps = [{ durationS: 15, headingDeg: 225 }, BOARD];

  expect(reviewStart(-10, { steps }).events).toMatchObject([{ kind: 'earlyStart', lostS: 25 }]);
});

test('measures 10 s at half speed after the gun as 5 s', () => {
  const steps = [{ ...BOARD, durationS: 10, speedKn: 3 }, BOARD];

  expect(reviewStart(1, { steps }).events).toMatchObject([
    { kind: 'slowStart', lostS: expect.closeTo(5, 0) },
  ]);
});

test('charges half of the favoured end’s advantage in the middle of the line', () => {
  expect(reviewStart(1, { biasDeg: 10 }).events).toMatchObject([
    { kind: 'wrongEnd', lostM: expect.closeTo(17, 0) },
  ]);
});
