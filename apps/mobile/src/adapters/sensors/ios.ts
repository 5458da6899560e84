import { METRES_PER_SECOND_PER_KN, normalizeDeg, type DeviceOrientation } from '@luffline/core';
import * as Location from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';

import {
  MOTION_INTERVAL_MS,
  TICK_INTERVAL_MS,
  type BackgroundPort,
  type Fix,
  type LocationPort,
  type MotionPort,
  type SensorPorts,
} from '@/ports/sensors';

const LOCATION_TASK_NAME = 'luffline-location';
/**
 * expo-task-manager edits its list of running tasks from two threads without a lock, and crashes
 * when they collide (expo/expo#49159). Finishing each task midway between the next two fixes keeps
 * the threads apart, and keeps the list from emptying, which would schedule a third access.
 */
const TASK_DURATION_MS = 1500;

type LocationTaskData = { locations?: Location.LocationObject[] } | null;

/** Core Location reports an unknown value as a negative number. */
function isKnown(value: number | null): value is number {
  return value !== null && value >= 0;
}

function convertLocation({ timestamp, coords }: Location.LocationObject): Fix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    sogKn: isKnown(coords.speed) ? coords.speed / METRES_PER_SECOND_PER_KN : null,
    cogDeg: isKnown(coords.heading) ? normalizeDeg(coords.heading) : null,
    accuracyM: coords.accuracy,
  };
}

/**
 * Core Motion rotates by `alpha` about z, `beta` about x and `gamma` about y, from a frame whose x
 * axis is magnetic north. North and up are the first and third rows of that rotation's matrix.
 */
function convertRotation(rotation: DeviceMotionMeasurement['rotation']): DeviceOrientation {
  const { alpha, beta, gamma } = rotation;
  const { sin, cos } = Math;
  return {
    north: {
      x: cos(alpha) * cos(gamma) - sin(alpha) * sin(beta) * sin(gamma),
      y: -sin(alpha) * cos(beta),
      z: cos(alpha) * sin(gamma) + sin(alpha) * sin(beta) * cos(gamma),
    },
    up: { x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma) },
  };
}

function createLocationAdapter(): LocationPort {
  let listener: ((fixes: Fix[]) => void) | null = null;

  defineTask<LocationTaskData>(LOCATION_TASK_NAME, async ({ data }) => {
    // An error has no locations. Its causes, a lost signal or lost access, are detected elsewhere.
    if (!data?.locations) return;
    // An unknown accuracy means that the coordinates are invalid.
    const locations = data.locations.filter(({ coords }) => isKnown(coords.accuracy));
    listener?.(locations.map(convertLocation));
    await new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
  });

  return {
    startUpdates(onFixes) {
      listener = onFixes;
      return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.OtherNavigation,
        // The native default is true, contrary to the library's documentation.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
    },
    async stopUpdates() {
      listener = null;
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}

function createMotionAdapter(): MotionPort {
  return {
    subscribe(listener) {
      DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
      const subscription = DeviceMotion.addListener(({ rotation }) =>
        listener(convertRotation(rotation)),
      );
      return () => subscription.remove();
    },
  };
}

/** The location task alone keeps an iOS process running, and its timers fire until suspension. */
function createBackgroundAdapter(): BackgroundPort {
  return {
    startExecution: () => Promise.resolve(),
    stopExecution: () => Promise.resolve(),
    subscribeToTicks(listener) {
      const interval = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

export function createIosSensorAdapters(): SensorPorts {
  return {
    background: createBackgroundAdapter(),
    location: createLocationAdapter(),
    motion: createMotionAdapter(),
  };
}
