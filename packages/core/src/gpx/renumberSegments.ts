import { median } from 'simple-statistics';

import { splitSegments } from '../track/timeSeries';
import type { TrackPoint } from '../track/types';

/** A pause is longer than this many of the track's usual intervals between fixes. */
const MIN_PAUSE_INTERVAL_COUNT = 2.5;

function calculateMedianIntervalMs(trackPoints: TrackPoint[]): number {
  return median(trackPoints.slice(1).map(({ t }, index) => t - trackPoints[index].t));
}

/**
 * Renumbers `segmentIndex` from 0 in order of time. Other programs start a `trkseg` at each lap or
 * turn without pausing, so `shouldJoinContinuous` joins segments that have no pause between them.
 */
export function renumberSegments(
  trackPoints: TrackPoint[],
  { shouldJoinContinuous }: { shouldJoinContinuous: boolean },
): void {
  const segments = splitSegments(trackPoints);
  const minPauseMs =
    shouldJoinContinuous && segments.length > 1
      ? MIN_PAUSE_INTERVAL_COUNT * calculateMedianIntervalMs(trackPoints)
      : 0;
  let segmentIndex = 0;
  let previousT = trackPoints[0].t;
  for (const segment of segments) {
    if (segment[0].t - previousT > minPauseMs) segmentIndex += 1;
    for (const point of segment) point.segmentIndex = segmentIndex;
    previousT = segment[segment.length - 1].t;
  }
}
