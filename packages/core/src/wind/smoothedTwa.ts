import type { Sample } from '../track/sample';
import { calculateTwaDeg } from './windAngles';

export function calculateSmoothedTwaDeg({ smoothedHeadingDeg, twdDeg }: Sample): number | null {
  return smoothedHeadingDeg === null || twdDeg === null
    ? null
    : calculateTwaDeg(smoothedHeadingDeg, twdDeg);
}
