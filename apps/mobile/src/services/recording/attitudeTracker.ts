import {
  calculateAttitude,
  calculateMeanOrientation,
  calibrateBoatAxes,
  CodedError,
  createCompassMonitor,
  createDeclinationLookup,
  createMountMonitor,
  createTrackPoint,
  normalizeDeg,
  sliceByTime,
  type Attitude,
  type DeviceOrientation,
  type Mounting,
} from '@luffline/core';

import type { Clock } from '@/ports/clock';
import type { Fix } from '@/ports/sensors';
import type { CurrentBoatStore } from '@/store/currentBoatStore';
import type { LiveState, SensorPoint } from '@/store/liveStore';
import type { RecordingPreferenceStore } from '@/store/recordingPreferenceStore';

export interface AttitudeTracker {
  addOrientation(orientation: DeviceOrientation): void;
  /** Takes the boat to be level now. Throws `noMotion` or `mountingMismatch`. */
  calibrateLevel(mounting: Mounting): void;
  clearLevel(): void;
  /** Also checks the compass against the course of `fix`. */
  createSensorPoint(fix: Fix): SensorPoint;
  /** Returns the attitude in the last second of motion, or null unless levelled and mounted. */
  findLatestAttitude(): (Attitude & { t: number }) | null;
  getCompassStatus(): LiveState['compassStatus'];
}

const ATTITUDE_WINDOW_MS = 1000;
/** Long enough to average out a wave and the press itself. */
const LEVEL_WINDOW_MS = 3000;
/** A minute at 10 Hz, so that a late fix still gets the motion of its own second. */
const MAX_SAMPLE_COUNT = 600;

export function createAttitudeTracker(
  clock: Clock,
  preferenceStore: RecordingPreferenceStore,
  currentBoatStore: CurrentBoatStore,
): AttitudeTracker {
  const samples: (DeviceOrientation & { t: number })[] = [];
  const getDeclinationDeg = createDeclinationLookup();
  let compassMonitor = createCompassMonitor();
  let mountMonitor = createMountMonitor();

  function findMeanOrientation(endT: number, windowMs: number): DeviceOrientation | null {
    const windowSamples = sliceByTime(samples, { startT: endT - windowMs + 1, endT });
    return windowSamples.length > 0 ? calculateMeanOrientation(windowSamples) : null;
  }

  function findAttitude(t: number): Attitude | null {
    const { boatAxes } = preferenceStore.getState();
    if (!boatAxes) return null;
    const orientation = findMeanOrientation(t, ATTITUDE_WINDOW_MS);
    return orientation && calculateAttitude(orientation, boatAxes);
  }

  return {
    addOrientation(orientation) {
      samples.push({ ...orientation, t: clock.getTimeMs() });
      if (samples.length > MAX_SAMPLE_COUNT) samples.shift();
    },

    calibrateLevel(mounting) {
      const orientation = findMeanOrientation(clock.getTimeMs(), LEVEL_WINDOW_MS);
      if (!orientation) {
        throw new CodedError('live.errors.noMotion', `no motion sample in ${LEVEL_WINDOW_MS} ms`);
      }
      const boatAxes = calibrateBoatAxes(orientation, mounting);
      if (!boatAxes) {
        const message = `orientation contradicts mounting ${mounting}`;
        throw new CodedError('live.errors.mountingMismatch', message);
      }
      compassMonitor = createCompassMonitor();
      mountMonitor = createMountMonitor();
      preferenceStore.setState({ boatAxes });
    },

    clearLevel: () => void preferenceStore.setState({ boatAxes: null }),

    createSensorPoint(fix) {
      const attitude = findAttitude(fix.t);
      const point = { ...createTrackPoint(fix.t, fix.lat, fix.lon), ...fix };
      if (!attitude) return { ...point, headingDeg: fix.cogDeg };

      const { heelDeg, pitchDeg, magneticHeadingDeg } = attitude;
      const compassHeadingDeg = normalizeDeg(magneticHeadingDeg + getDeclinationDeg(fix));
      const reading = { ...fix, headingDeg: compassHeadingDeg };
      const canCapsize = currentBoatStore.getState().boat?.hullType === 'dinghy';
      mountMonitor.addReading({ ...reading, heelDeg, pitchDeg, canCapsize });
      if (mountMonitor.getStatus() !== 'mounted') return { ...point, headingDeg: fix.cogDeg };

      compassMonitor.addReading(reading);
      const headingDeg = compassMonitor.isCompassRejected() ? fix.cogDeg : compassHeadingDeg;
      return { ...point, headingDeg, heelDeg, pitchDeg };
    },

    findLatestAttitude() {
      const latestSample = samples.at(-1);
      if (!latestSample || mountMonitor.getStatus() === 'unmounted') return null;
      const attitude = findAttitude(latestSample.t);
      return attitude && { ...attitude, t: latestSample.t };
    },

    getCompassStatus() {
      if (!preferenceStore.getState().boatAxes) return 'off';
      if (mountMonitor.getStatus() === 'unmounted') return 'unmounted';
      return compassMonitor.isCompassRejected() ? 'rejected' : 'on';
    },
  };
}
