import { buildMember } from '@test/support/buildFleet';
import { getTrackTime } from '@test/support/buildRace';

import { runToCompletion } from '../steps/runToCompletion';
import { runSpeedTest } from './speedTest';
import { createFleetTrack } from './downsample';

const PERIOD = { startT: getTrackTime(10), endT: getTrackTime(110) };

function buildFleetTrack(sessionId, step) {
  const { input } = buildMember(sessionId, [{ durationS: 120, ...step }]);
  return runToCompletion(createFleetTrack(sessionId, input));
}

test('ranks a high, slow boat above a low, fast one that makes less to windward', () => {
  const tracks = [
    buildFleetTrack('low', { headingDeg: 60, speedKn: 7 }),
    buildFleetTrack('high', { headingDeg: 40, speedKn: 6 }),
  ];

  expect(runSpeedTest(tracks, PERIOD).boats).toMatchObject([
    { sessionId: 'high', lostM: 0 },
    { sessionId: 'low', lostM: expect.closeTo(56.4, 0) },
  ]);
});

test('derives VMG from the distance made good, whatever speed the receiver logged', () => {
  const track = buildFleetTrack('boat', { headingDeg: 60, speedKn: 6 });
  for (const sample of track.samples) sample.vmgKn = 2.5;

  expect(runSpeedTest([track], PERIOD).boats[0].avgVmg).toBeCloseTo(3, 1);
});

test('excludes a boat whose track ends within the period', () => {
  expect(
    runSpeedTest([buildFleetTrack('short', { durationS: 60, headingDeg: 40 })], PERIOD).boats,
  ).toEqual([]);
});
