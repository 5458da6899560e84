import { METRES_PER_SECOND_PER_KN, normalizeDeg, type DeviceOrientation } from '@luffline/core';
import BackgroundService from 'react-native-background-actions';

import {
  MOTION_INTERVAL_MS,
  TICK_INTERVAL_MS,
  type BackgroundPort,
  type Fix,
  type LocationPort,
  type MotionPort,
  type SensorPorts,
} from '@/ports/sensors';
import type { Unsubscribe } from '@/ports/subscription';

import type {
  AndroidLocation,
  BackgroundSensorsModule,
  Quaternion,
} from '../../../modules/background-sensors';

const FIX_INTERVAL_MS = 1000;
/** Shorter than a watch's 5 s command timeout, so that the watch learns the cause. */
const SERVICE_START_TIMEOUT_MS = 4000;

function convertLocation(location: AndroidLocation): Fix {
  return {
    // Location.getTime() is satellite time, which differs from a phone's clock that is set wrongly.
    t: Math.round(location.sentAtMs - location.ageMs),
    lat: location.latitude,
    lon: location.longitude,
    sogKn: location.hasSpeed ? location.speed / METRES_PER_SECOND_PER_KN : null,
    cogDeg: location.hasBearing ? normalizeDeg(location.bearing) : null,
    accuracyM: location.hasAccuracy ? location.accuracy : null,
  };
}

/** North and up are the second and third rows of the quaternion's rotation matrix. */
function convertRotation({ w, x, y, z }: Quaternion): DeviceOrientation {
  return {
    north: { x: 2 * (x * y + z * w), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z - x * w) },
    up: { x: 2 * (x * z - y * w), y: 2 * (y * z + x * w), z: 1 - 2 * (x * x + y * y) },
  };
}

function createLocationAdapter(nativeSensors: BackgroundSensorsModule): LocationPort {
  return {
    async startUpdates(onFixes) {
      nativeSensors.addListener('onLocation', (location) => onFixes([convertLocation(location)]));
      nativeSensors.startLocation(FIX_INTERVAL_MS);
    },
    async stopUpdates() {
      nativeSensors.removeAllListeners('onLocation');
      nativeSensors.stopLocation();
    },
  };
}

function createMotionAdapter(nativeSensors: BackgroundSensorsModule): MotionPort {
  return {
    subscribe(listener) {
      const subscription = nativeSensors.addListener('onRotation', (rotation) =>
        listener(convertRotation(rotation)),
      );
      nativeSensors.startRotation(MOTION_INTERVAL_MS);
      return () => {
        subscription.remove();
        if (nativeSensors.listenerCount('onRotation') === 0) nativeSensors.stopRotation();
      };
    },
  };
}

function createBackgroundAdapter(nativeSensors: BackgroundSensorsModule): BackgroundPort {
  function subscribeToTicks(listener: () => void): Unsubscribe {
    const subscription = nativeSensors.addListener('onTick', listener);
    if (nativeSensors.listenerCount('onTick') === 1) nativeSensors.startTicks(TICK_INTERVAL_MS);
    return () => {
      subscription.remove();
      if (nativeSensors.listenerCount('onTick') === 0) nativeSensors.stopTicks();
    };
  }

  function waitForTick(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribeToTicks(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    subscribeToTicks,
    stopExecution: () => BackgroundService.stop(),

    async startExecution({ title, body }) {
      let isTaskRunning = false;
      // The service and its wake lock last as long as the task, so the task never settles.
      function runTask(): Promise<void> {
        isTaskRunning = true;
        return new Promise(() => {});
      }
      await BackgroundService.start(runTask, {
        taskName: 'LufflineSensors',
        taskTitle: title,
        taskDesc: body,
        // The expo-notifications config plugin generates this drawable.
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        foregroundServiceType: ['location'],
      });

      // start() resolves before the service is in the foreground. Until the task runs, Android can
      // still reject the service silently, and stopping it would crash the app.
      for (let elapsedMs = 0; !isTaskRunning; elapsedMs += TICK_INTERVAL_MS) {
        if (elapsedMs >= SERVICE_START_TIMEOUT_MS) {
          throw new Error(`foreground service did not start within ${SERVICE_START_TIMEOUT_MS} ms`);
        }
        await waitForTick();
      }
    },
  };
}

export function createAndroidSensorAdapters(nativeSensors: BackgroundSensorsModule): SensorPorts {
  return {
    background: createBackgroundAdapter(nativeSensors),
    location: createLocationAdapter(nativeSensors),
    motion: createMotionAdapter(nativeSensors),
  };
}
