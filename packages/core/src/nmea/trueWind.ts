import { calculateComponents, calculateDirectionDeg, normalizeDeg } from '../geometry';
import type { TrackPoint } from '../track/types';

/** The wind as a masthead instrument reports it. */
export interface RelativeWind {
  /** Clockwise from the bow, so wind over the starboard side is positive. */
  angleDeg: number;
  speedKn: number | null;
  /** Whether it still includes the boat's own motion. */
  isApparent: boolean;
}

type BoatMotion = Pick<TrackPoint, 'stwKn' | 'sogKn'>;

/** A paddle wheel that reads less than this fraction of the speed over ground is fouled. */
const MIN_STW_FRACTION = 0.5;

function selectBoatSpeedKn({ stwKn, sogKn }: BoatMotion): number | null {
  return stwKn !== null && stwKn >= (sogKn ?? 0) * MIN_STW_FRACTION ? stwKn : sogKn;
}

/** Both values are null for an apparent wind without a wind speed or a boat speed. */
export function calculateTrueWind(
  wind: RelativeWind,
  headingDeg: number | null,
  motion: BoatMotion,
): Pick<TrackPoint, 'twdDeg' | 'twsKn'> {
  let { angleDeg, speedKn } = wind;
  if (wind.isApparent) {
    const boatSpeedKn = selectBoatSpeedKn(motion);
    if (speedKn === null || boatSpeedKn === null) return { twdDeg: null, twsKn: null };
    const [abeamKn, aheadKn] = calculateComponents(speedKn, angleDeg);
    angleDeg = calculateDirectionDeg(abeamKn, aheadKn - boatSpeedKn);
    speedKn = Math.hypot(abeamKn, aheadKn - boatSpeedKn);
  }
  return {
    twdDeg: headingDeg === null ? null : normalizeDeg(headingDeg + angleDeg),
    twsKn: speedKn,
  };
}
