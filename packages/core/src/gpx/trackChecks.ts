import { CodedError } from '../errors/CodedError';
import { MAX_BOAT_SPEED_KN } from '../track/channels';
import { MAX_FIX_INTERVAL_MS } from '../track/cleanTrack';
import { splitSegments } from '../track/timeSeries';
import type { TrackPoint } from '../track/types';
import { calculateSpeedKn } from '../track/velocity';

/** Below 1, because a tracker also sends the occasional extra fix. */
const MAX_GAP_FRACTION = 0.9;

function isAtOrigin({ lat, lon }: TrackPoint): boolean {
  return lat === 0 && lon === 0;
}

/** A receiver without a fix writes 0, 0. That is a real position only in a track within 1° of it. */
export function removePlaceholderPositions(points: TrackPoint[]): TrackPoint[] {
  const isFarFromOrigin = points.some(({ lat, lon }) => Math.abs(lat) > 1 || Math.abs(lon) > 1);
  return isFarFromOrigin ? points.filter((point) => !isAtOrigin(point)) : points;
}

/** Throws if nearly every interval is a gap, which leaves no distance or speed to compute. */
export function assertFixRate(sortedPoints: TrackPoint[]): void {
  const intervalCount = sortedPoints.length - 1;
  let gapCount = 0;
  for (let index = 0; index < intervalCount; index += 1) {
    if (sortedPoints[index + 1].t - sortedPoints[index].t > MAX_FIX_INTERVAL_MS) gapCount += 1;
  }
  if (gapCount <= intervalCount * MAX_GAP_FRACTION) return;
  const maxIntervalS = MAX_FIX_INTERVAL_MS / 1000;
  throw new CodedError(
    'sessions.errors.gpxTooSparse',
    `Fixes must be at most ${maxIntervalS} s apart, but ${gapCount} of ${intervalCount} intervals are longer`,
    { maxIntervalS },
  );
}

/** Throws if the points alternate between segments that are too far apart to be one boat. */
export function assertSingleBoat(sortedPoints: TrackPoint[], segmentCount: number): void {
  if (segmentCount === 1) return;
  const runs = splitSegments(sortedPoints);
  const jumpCount = runs.slice(1).filter(([first], previousIndex) => {
    const previousRun = runs[previousIndex];
    return calculateSpeedKn(previousRun[previousRun.length - 1], first) > MAX_BOAT_SPEED_KN;
  }).length;
  if (jumpCount <= Math.max(segmentCount, runs.length / 2)) return;
  throw new CodedError(
    'sessions.errors.gpxConcurrentTracks',
    'The file must hold one boat, but its <trkseg> elements overlap in time at different positions',
  );
}
