import { analyzeTrack, BEAT, changeSpeed, insertGap, RUN, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import type { TrackPoint } from '../track/types';
import { createLeadResolver } from './lead';
import { mapPair } from './pairs';
import { matchSharedLegs } from './sharedLegs';

/** The precision argument of `toBeCloseTo`. */
const WITHIN_5_M = -1;
const FAST_BOAT = buildTrack(TWO_LAPS);
const SLOW_BOAT = buildTrack(changeSpeed(TWO_LAPS, 5));

function measureLeadM(first: TrackPoint[], second: TrackPoint[], elapsedS: number) {
  const analyses = mapPair([first, second], (trackPoints) => analyzeTrack(trackPoints));
  const legs = matchSharedLegs(analyses);
  const resolveLead = createLeadResolver(
    mapPair(analyses, ({ samples }) => samples),
    legs,
  );
  return resolveLead(START_T + elapsedS * 1000)?.distanceM ?? null;
}

test('measures the lead on a beat to windward, whichever side each boat takes', () => {
  const leftSideBoat = buildTrack(changeSpeed([...[...BEAT].reverse(), ...RUN], 5));

  // 1 kn faster at 45° for 100 s.
  expect(measureLeadM(FAST_BOAT, leftSideBoat, 100)).toBeCloseTo(36, WITHIN_5_M);
});

test('measures the lead on a run to leeward', () => {
  // 150 s at 6 kn from the mark, against 90 s at 5 kn.
  expect(measureLeadM(FAST_BOAT, SLOW_BOAT, 450)).toBeCloseTo(232, WITHIN_5_M);
});

test('measures the lead on a reach along the leg', () => {
  const reach = [{ durationS: 300, headingDeg: 90 }];

  expect(measureLeadM(buildTrack(reach), buildTrack(changeSpeed(reach, 5)), 100)).toBeCloseTo(
    51,
    WITHIN_5_M,
  );
});

test('measures around the mark while the boats are on different legs', () => {
  // 93 m down the run, plus 55 m that the other boat has left of the beat.
  expect(measureLeadM(FAST_BOAT, SLOW_BOAT, 330)).toBeCloseTo(147, WITHIN_5_M);
});

test('is negative while the second boat is ahead', () => {
  expect(measureLeadM(SLOW_BOAT, FAST_BOAT, 330)).toBeCloseTo(-147, WITHIN_5_M);
});

test('includes a whole leg that lies between the boats', () => {
  // 31 m up the second beat, the 648 m run, and 83 m left of the first beat.
  expect(measureLeadM(FAST_BOAT, buildTrack(changeSpeed(TWO_LAPS, 3)), 524)).toBeCloseTo(
    762,
    WITHIN_5_M,
  );
});

test('puts a boat that has overstood behind one that is level with it to windward', () => {
  const overstandingBoat = buildTrack([
    { durationS: 200, headingDeg: 45 },
    { durationS: 158, headingDeg: 296.6 },
    ...RUN,
  ]);

  // 488 m from the mark against 309 m, each sailed at 45°.
  expect(measureLeadM(FAST_BOAT, overstandingBoat, 200)).toBeCloseTo(127, WITHIN_5_M);
});

test('is unknown while a boat has no position', () => {
  expect(measureLeadM(FAST_BOAT, insertGap(SLOW_BOAT, 50, 120), 100)).toBeNull();
});
