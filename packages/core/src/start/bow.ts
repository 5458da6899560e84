import { calculateDestination, type Position } from '../geometry';
import type { TrackPoint } from '../track/types';

/** Below this, the course does not show where the bow points. */
const MIN_STEERAGE_SPEED_KN = 1;

interface BowInput extends Pick<TrackPoint, 'headingDeg' | 'sogKn' | 'twdDeg'> {
  hasCompassHeading: boolean;
  /** From the receiver forward to the bow. */
  bowOffsetM: number;
}

/** Without a compass, a stopped boat is taken to be head to wind, as it is before a start. */
export function calculateBowPosition(position: Position, input: BowInput): Position {
  const { hasCompassHeading, headingDeg, sogKn, twdDeg, bowOffsetM } = input;
  const hasHeading = hasCompassHeading || (sogKn ?? 0) >= MIN_STEERAGE_SPEED_KN;
  const bowBearingDeg = hasHeading ? headingDeg : twdDeg;
  if (bowOffsetM === 0 || bowBearingDeg === null) return { lat: position.lat, lon: position.lon };
  return calculateDestination(position, bowOffsetM, bowBearingDeg);
}
