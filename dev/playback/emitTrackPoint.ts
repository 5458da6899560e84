import { calculateDeclinationDeg, type TrackPoint } from '@luffline/core';

import type { StandIns } from '../standIns';

/** Delivers `point` at the clock's current time, as one motion sample and one fix. */
export function emitTrackPoint(
  { clock, location, motion }: Pick<StandIns, 'clock' | 'location' | 'motion'>,
  point: TrackPoint,
): void {
  const { lat, lon, sogKn, cogDeg, accuracyM } = point;
  const fix = { t: clock.getTimeMs(), lat, lon, sogKn, cogDeg, accuracyM };
  motion.emitAttitude({
    heelDeg: point.heelDeg ?? 0,
    pitchDeg: point.pitchDeg ?? 0,
    magneticHeadingDeg: (point.headingDeg ?? cogDeg ?? 0) - calculateDeclinationDeg(fix),
  });
  location.emitFixes([fix]);
}
