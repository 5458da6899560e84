import { analyzeTrack } from '@test/support/buildRace';
import { buildTackTrack, buildTrack } from '@test/support/buildTrack';

import type { TrackPoint } from '../track/types';
import { calculateSpeedByTwa } from './speedByTwa';

function listSailedBins(trackPoints: TrackPoint[]) {
  return calculateSpeedByTwa(analyzeTrack(trackPoints).samples).filter(
    ({ sogKn }) => sogKn !== null,
  );
}

test('gives the mean speed at each angle that was sailed', () => {
  const trackPoints = buildTrack([
    { durationS: 60, headingDeg: 318, speedKn: 5 },
    { durationS: 60, headingDeg: 270, speedKn: 7 },
  ]);

  expect(listSailedBins(trackPoints)).toEqual([
    { twaDeg: 40, sogKn: 5 },
    { twaDeg: 90, sogKn: 7 },
  ]);
});

test('excludes the speed lost in a tack', () => {
  expect(listSailedBins(buildTackTrack({ entrySpeedKn: 6, minSpeedKn: 3 }))).toEqual([
    { twaDeg: 50, sogKn: 6 },
  ]);
});

test('excludes an angle that was held for under 20 s', () => {
  expect(listSailedBins(buildTrack([{ durationS: 15, headingDeg: 90 }]))).toEqual([]);
});
