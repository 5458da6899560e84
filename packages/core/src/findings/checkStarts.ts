import { sum } from 'simple-statistics';

import type { RaceReport } from '../analysis/types';
import { calculateMeanBy, findMaxBy } from '../math';
import type { CheckResult } from './types';

const MIN_LATE_S = 5;
/** GPS errors in the pings and in the boat's position can add up to about 10 m. */
const MIN_DISTANCE_M = 15;

/** Reads the starts that have a recorded gun, a pinged line and a crossing. */
export function checkStarts(races: RaceReport[]): CheckResult {
  const starts = races.flatMap(({ source, gunT, start }) => {
    const line = start?.line;
    if (source === 'detected' || !line || line.lateS === null) return [];
    return { gunT, lateS: line.lateS, distanceM: line.distanceM };
  });
  if (starts.length === 0) return 'insufficientData';

  const lateStarts = starts.filter(
    ({ lateS, distanceM }) => lateS >= MIN_LATE_S && distanceM >= MIN_DISTANCE_M,
  );
  if (lateStarts.length === 0) return 'noFault';
  return {
    finding: {
      kind: 'lateStart',
      count: lateStarts.length,
      lateS: calculateMeanBy(lateStarts, ({ lateS }) => lateS),
      lostM: sum(lateStarts.map(({ distanceM }) => distanceM)),
    },
    link: { target: 'start', gunT: findMaxBy(lateStarts, ({ distanceM }) => distanceM).gunT },
  };
}
