// Replaces the libraries whose native half the jest-expo preset does not simulate. Import it first.

import { randomUUID as mockRandomUuid } from 'node:crypto';

import { METRES_PER_SECOND_PER_KN, type TrackPoint } from '@luffline/core';
import { createSqlJsClient as mockCreateSqliteClient } from '@luffline/dev/standIns/sqlite';
import { requireNativeModule } from 'expo';
import * as Location from 'expo-location';
// Mocks the router's native dependencies.
import 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import mockInitSqlJs from 'sql.js';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const createModule = (functionNames) =>
    Object.assign(
      new expo.EventEmitter(),
      Object.fromEntries(functionNames.map((name) => [name, jest.fn()])),
    );
  const localModules = {
    BackgroundSensors: createModule([
      'startLocation',
      'stopLocation',
      'startRotation',
      'stopRotation',
      'startTicks',
      'stopTicks',
    ]),
    StoreBilling: { listSubscriptions: async () => [] },
    SystemMetrics: { getUptimeMs: () => Date.now(), getFreeDiskByteCount: () => 1e9 },
    WatchLink: createModule(['sendMessage']),
  };
  return {
    ...expo,
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

// In development, which Jest simulates, it connects to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('@dr.pogodin/react-native-fs', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));

jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));

jest.mock('expo-location', () => {
  const startedTaskNames = new Set();
  const foreground = { granted: false, canAskAgain: true };
  const background = { granted: false, canAskAgain: true };
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: async () => foreground,
    getBackgroundPermissionsAsync: async () => background,
    requestForegroundPermissionsAsync: async () => Object.assign(foreground, { granted: true }),
    requestBackgroundPermissionsAsync: async () => Object.assign(background, { granted: true }),
    hasStartedLocationUpdatesAsync: async (taskName) => startedTaskNames.has(taskName),
    startLocationUpdatesAsync: async (taskName) => startedTaskNames.add(taskName),
    stopLocationUpdatesAsync: async (taskName) => startedTaskNames.delete(taskName),
  };
});

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async () => {},
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    addListener: () => ({ remove: jest.fn() }),
    requestPermissionsAsync: async () => ({ granted: true }),
    setUpdateInterval: jest.fn(),
  },
}));

jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await mockInitSqlJs();
    return mockCreateSqliteClient(new Database());
  },
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('react-native-background-actions', () => ({
  start: async (runTask) => void runTask(),
  stop: async () => {},
}));

jest.mock('react-native-maps', () => ({}));

jest.mock('react-native-tcp-socket', () => ({}));

/** Delivers a fix at the current time as the platform does, if the app has started GPS. */
export async function emitNativeFix({ lat, lon, sogKn, cogDeg }: TrackPoint) {
  const values = {
    latitude: lat,
    longitude: lon,
    speed: sogKn * METRES_PER_SECOND_PER_KN,
    accuracy: 5,
  };
  if (Platform.OS === 'ios') {
    const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
    if (!(await Location.hasStartedLocationUpdatesAsync(taskName))) return;
    void runTask({
      data: { locations: [{ timestamp: Date.now(), coords: { ...values, heading: cogDeg } }] },
    });
  } else {
    const sensors = requireNativeModule('BackgroundSensors');
    if (sensors.startLocation.mock.calls.length === 0) return;
    sensors.emit('onLocation', {
      ...values,
      bearing: cogDeg,
      hasSpeed: true,
      hasBearing: true,
      hasAccuracy: true,
      ageMs: 0,
      sentAtMs: Date.now(),
    });
  }
}
