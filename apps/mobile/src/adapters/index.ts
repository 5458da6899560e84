import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Ports } from '@/ports';

import { loadBackgroundSensorsModule } from '../../modules/background-sensors';
import { createAppStateAdapter } from './appState';
import { createAudioAdapter } from './audio';
import { createBillingAdapter } from './billing';
import { createClockAdapter } from './clock';
import { createCrashReporterAdapter } from './crashReporter';
import { createFilesAdapter } from './files';
import { createHapticsAdapter } from './haptics';
import { createIdAdapter } from './ids';
import { createKeepAwakeAdapter } from './keepAwake';
import { createMapAdapter } from './map';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { PagerAdapter } from './pager';
import { createPdfAdapter } from './pdf';
import { createPermissionsAdapter } from './permissions';
import { createSensorAdapters } from './sensors';
import { alignFixTimes } from './sensors/alignFixTimes';
import { createSocketAdapter } from './socket';
import { openDeviceSqlite } from './sqlite';
import { createTokenStorageAdapter } from './tokenStorage';
import { createWatchAdapter } from './watch';

export function createDevicePorts(): Ports {
  // Created first, so that it also covers a failure in another adapter.
  const crashReporter = createCrashReporterAdapter();
  const files = createFilesAdapter();
  const clock = createClockAdapter();
  const { background, location, motion } = createSensorAdapters();
  const googleMapsKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  });

  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
    appState: createAppStateAdapter(),
    audio: createAudioAdapter(crashReporter),
    background,
    billing: createBillingAdapter(),
    clock,
    crashReporter,
    files,
    haptics: createHapticsAdapter(crashReporter),
    ids: createIdAdapter(),
    keepAwake: createKeepAwakeAdapter(crashReporter),
    location: alignFixTimes(location, clock),
    MapView: createMapAdapter(Boolean(googleMapsKey)),
    motion,
    network: createNetworkAdapter(),
    notifications: createNotificationsAdapter(clock),
    openSqlite: openDeviceSqlite,
    PagerView: PagerAdapter,
    pdf: createPdfAdapter(files),
    permissions: createPermissionsAdapter(),
    preferenceStorage: AsyncStorage,
    sockets: createSocketAdapter(Platform.OS === 'android' ? loadBackgroundSensorsModule() : null),
    tokenStorage: createTokenStorageAdapter(),
    watch: createWatchAdapter(),
  };
}
