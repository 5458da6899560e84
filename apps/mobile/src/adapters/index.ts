import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Ports } from '@/ports';

import { loadBackgroundSensorsModule } from '../../modules/background-sensors';
import { loadSystemMetricsModule } from '../../modules/system-metrics';
import { createAudioAdapter } from './audio';
import { createBillingAdapter } from './billing';
import { createClockAdapter } from './clock';
import { createCrashReporterAdapter } from './crashReporter';
import { createAppStateAdapter, createNetworkAdapter } from './deviceStatus';
import { createFilesAdapter } from './files';
import { createPdfAdapter } from './files/pdf';
import { createHapticsAdapter } from './haptics';
import { createIdAdapter } from './ids';
import { createKeepAwakeAdapter } from './keepAwake';
import { createMapAdapter } from './map';
import { createNotificationsAdapter } from './notifications';
import { PagerAdapter } from './pager';
import { createPermissionsAdapter } from './permissions';
import { createSensorAdapters } from './sensors';
import { createSocketAdapter } from './socket';
import { createTokenStorageAdapter, openDeviceSqlite } from './storage';
import { createWatchAdapter } from './watch';

export function createDevicePorts(): Ports {
  // Created first, so that it also covers a failure in another adapter.
  const crashReporter = createCrashReporterAdapter();
  const files = createFilesAdapter();
  const systemMetrics = loadSystemMetricsModule();
  const clock = createClockAdapter(() => systemMetrics.getUptimeMs());
  const googleMapsKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  });

  return {
    ...createSensorAdapters(clock),
    apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
    appState: createAppStateAdapter(),
    audio: createAudioAdapter(crashReporter),
    billing: createBillingAdapter(),
    clock,
    crashReporter,
    files,
    getFreeDiskByteCount: () => systemMetrics.getFreeDiskByteCount(),
    haptics: createHapticsAdapter(crashReporter),
    ids: createIdAdapter(),
    keepAwake: createKeepAwakeAdapter(crashReporter),
    MapView: createMapAdapter(Boolean(googleMapsKey)),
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
