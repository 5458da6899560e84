import { isDeviating, type HeadingReading } from './compass';
import type { Attitude } from './types';

// A boat that is sailing stays within these. A phone in a hand, pocket or bag does not.
const MAX_HEEL_DEG = 60;
const MAX_PITCH_DEG = 25;
/** Under the smallest turn that counts as a tack, and over the lag of the GPS course in one. */
const MAX_HEADING_ERROR_DEG = 55;
const REMOUNT_DURATION_MS = 10_000;

/** Tells when a levelled phone has left its mount, and when it is back. */
interface MountMonitor {
  addReading(reading: HeadingReading & Pick<Attitude, 'heelDeg' | 'pitchDeg'>): void;
  isMounted(): boolean;
}

export function createMountMonitor(): MountMonitor {
  let displacedT: number | null = null;
  return {
    isMounted: () => displacedT === null,
    addReading(reading) {
      const { t, heelDeg, pitchDeg } = reading;
      const isTilted = Math.abs(heelDeg) > MAX_HEEL_DEG || Math.abs(pitchDeg) > MAX_PITCH_DEG;
      // To count as back, the phone must agree with the course as closely as any compass.
      const isTurned =
        displacedT === null ? isDeviating(reading, MAX_HEADING_ERROR_DEG) : isDeviating(reading);
      if (isTilted || isTurned) displacedT = t;
      else if (displacedT !== null && t - displacedT >= REMOUNT_DURATION_MS) displacedT = null;
    },
  };
}
