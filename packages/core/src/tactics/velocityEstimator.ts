import { MAX_FIX_INTERVAL_MS } from '../track/gaps';
import type { TimedPosition, TrackPoint } from '../track/types';
import { calculateVelocity, SMOOTHING_WINDOW_S } from '../track/velocity';

/** Below this, the direction between two fixes is their noise. */
const MIN_COURSE_SPEED_KN = 1;

type GroundVelocity = Pick<TrackPoint, 'sogKn' | 'cogDeg'>;

/** Takes fixes in time order. Returns the receiver's values, or else those of the last positions. */
export type VelocityEstimator = (fix: TimedPosition & GroundVelocity) => GroundVelocity;

export function createVelocityEstimator(): VelocityEstimator {
  const recentFixes: TimedPosition[] = [];
  return (fix) => {
    recentFixes.push(fix);
    while (recentFixes.length > 2 && fix.t - recentFixes[0].t > SMOOTHING_WINDOW_S * 1000) {
      recentFixes.shift();
    }
    const { sogKn, cogDeg } = fix;
    const intervalMs = fix.t - recentFixes[0].t;
    const isComplete = sogKn !== null && cogDeg !== null;
    if (isComplete || intervalMs <= 0 || intervalMs > MAX_FIX_INTERVAL_MS) return { sogKn, cogDeg };
    const { speedKn, courseDeg } = calculateVelocity(recentFixes[0], fix);
    const isMoving = (sogKn ?? speedKn) >= MIN_COURSE_SPEED_KN;
    return { sogKn: sogKn ?? speedKn, cogDeg: cogDeg ?? (isMoving ? courseDeg : null) };
  };
}
