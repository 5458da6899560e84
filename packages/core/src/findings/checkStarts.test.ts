import { analyzeTrack } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { reviewSession } from './reviewSession';

function reviewStart(crossing: { distanceM: number; lateS: number | null }) {
  const bias = { biasDeg: 0, favoured: 'square' as const };
  const line = {
    bias,
    advantageM: 0,
    lengthM: 150,
    twdDeg: 0,
    fractionFromPin: 0.5,
    ...crossing,
  };
  const start = { sogKn: 5, settledSogKn: 5.8, line };
  const { samples, report } = analyzeTrack(buildTrack([{ durationS: 120, headingDeg: 320 }]));
  const races = [{ source: 'recorded', gunT: START_T, start }];
  return reviewSession({ analysis: { samples, report: { ...report, races } }, polar: null });
}

test('counts the distance behind the line as lost', () => {
  expect(reviewStart({ distanceM: 30, lateS: 14 }).findings).toEqual([
    {
      finding: { kind: 'lateStart', count: 1, lateS: 14, lostM: 30 },
      link: { target: 'start', gunT: START_T },
    },
  ]);
});

test('accepts a distance that is within GPS error', () => {
  expect(reviewStart({ distanceM: 12, lateS: 8 }).findings).toEqual([]);
});

test('is skipped when the boat never crossed the line', () => {
  expect(reviewStart({ distanceM: 300, lateS: null }).skippedChecks).toContain('start');
});
