import { calculateSeparationDeg } from '../geometry';
import { isDeviating, type HeadingReading } from './compass';
import type { Attitude } from './types';

// A boat that is sailing stays within these. A phone in a hand, pocket or bag does not.
const MAX_HEEL_DEG = 60;
const MAX_PITCH_DEG = 25;
/** Under the smallest turn that counts as a tack. */
const MAX_HEADING_ERROR_DEG = 55;
const MAX_CAPSIZED_SPEED_KN = 3;
/** A steep wave, or the lag of the GPS course in a quick turn, exceeds a limit for less than this. */
const MAX_UNCERTAIN_DURATION_MS = 10_000;
const REMOUNT_DURATION_MS = 10_000;

/** The attitude is usable only while `mounted`. `uncertain` ends with the first normal reading. */
type MountStatus = 'mounted' | 'uncertain' | 'unmounted';

interface MountReading extends HeadingReading, Pick<Attitude, 'heelDeg' | 'pitchDeg'> {
  canCapsize: boolean;
}

/** Detects when a levelled phone has left its mount, and when it is back. */
interface MountMonitor {
  addReading(reading: MountReading): void;
  getStatus(): MountStatus;
}

function isCapsized({ canCapsize, heelDeg, sogKn }: MountReading): boolean {
  return canCapsize && Math.abs(heelDeg) > MAX_HEEL_DEG && (sogKn ?? 0) < MAX_CAPSIZED_SPEED_KN;
}

function exceedsTiltLimit(reading: MountReading): boolean {
  if (Math.abs(reading.pitchDeg) > MAX_PITCH_DEG) return true;
  return Math.abs(reading.heelDeg) > MAX_HEEL_DEG && !isCapsized(reading);
}

/** A stowed phone can lie level, so its heading must follow the course, at a low speed too. */
function followsCourse(reading: MountReading): boolean {
  const { headingDeg, cogDeg } = reading;
  if (cogDeg === null || isDeviating(reading)) return false;
  return calculateSeparationDeg(headingDeg, cogDeg) <= MAX_HEADING_ERROR_DEG;
}

export function createMountMonitor(): MountMonitor {
  let status: MountStatus = 'mounted';
  /** When `status` changes, if the readings stay as they are. */
  let deadlineT = Infinity;

  function setStatus(nextStatus: MountStatus, nextDeadlineT = Infinity): void {
    status = nextStatus;
    deadlineT = nextDeadlineT;
  }

  return {
    getStatus: () => status,
    addReading(reading) {
      const { t } = reading;
      const isTilted = exceedsTiltLimit(reading);
      switch (status) {
        case 'mounted':
          if (isTilted || isDeviating(reading, MAX_HEADING_ERROR_DEG))
            setStatus('uncertain', t + MAX_UNCERTAIN_DURATION_MS);
          break;
        case 'uncertain':
          if (!isTilted && (followsCourse(reading) || isCapsized(reading))) setStatus('mounted');
          else if (t >= deadlineT) setStatus('unmounted', t + REMOUNT_DURATION_MS);
          break;
        case 'unmounted':
          if (isTilted || !followsCourse(reading)) deadlineT = t + REMOUNT_DURATION_MS;
          else if (t >= deadlineT) setStatus('mounted');
      }
    },
  };
}
