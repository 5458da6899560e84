import { calculateComponents, calculateDirectionDeg, normalizeDeg } from '../geometry';
import type { TrackPoint } from '../track/types';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { isWaterSpeedPlausible } from '../track/waterSpeed';

/** The wind as a masthead instrument reports it. */
export interface RelativeWind {
  /** Clockwise from the bow, so wind over the starboard side is positive. */
  angleDeg: number;
  speedKn: number | null;
  /** Whether it still includes the boat's own motion. */
  isApparent: boolean;
}

export type BoatMotion = Pick<TrackPoint, 'stwKn' | 'sogKn' | 'cogDeg'>;

function selectBoatSpeedKn({ stwKn, sogKn }: BoatMotion): number | null {
  if (stwKn === null || sogKn === null) return stwKn ?? sogKn;
  return isWaterSpeedPlausible(stwKn, sogKn) ? stwKn : sogKn;
}

/**
 * Without `compassDeg` the course stands for the heading, unless the boat has no steerage. An
 * apparent wind gives nothing without a wind speed and a boat speed.
 */
export function calculateTrueWind(
  wind: RelativeWind,
  compassDeg: number | null,
  motion: BoatMotion,
): Pick<TrackPoint, 'twdDeg' | 'twsKn'> {
  let { angleDeg, speedKn } = wind;
  // A vane has no direction in a calm, and a disconnected one reads 0.
  if (speedKn === 0) return { twdDeg: null, twsKn: null };
  if (wind.isApparent) {
    const boatSpeedKn = selectBoatSpeedKn(motion);
    if (speedKn === null || boatSpeedKn === null) return { twdDeg: null, twsKn: null };
    const [abeamKn, aheadKn] = calculateComponents(speedKn, angleDeg);
    angleDeg = calculateDirectionDeg(abeamKn, aheadKn - boatSpeedKn);
    speedKn = Math.hypot(abeamKn, aheadKn - boatSpeedKn);
  }
  const hasSteerage = motion.sogKn === null || motion.sogKn >= MIN_SAILING_SPEED_KN;
  const headingDeg = compassDeg ?? (hasSteerage ? motion.cogDeg : null);
  return {
    twdDeg: headingDeg === null ? null : normalizeDeg(headingDeg + angleDeg),
    twsKn: speedKn,
  };
}
