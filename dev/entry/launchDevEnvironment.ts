import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAudioAdapter } from '@/adapters/audio';
import { createIdAdapter } from '@/adapters/ids';
import { launchServices, type Services } from '@/services/launchServices';

import { launchPlayback, type Playback } from '../playback/launchPlayback';
import { createStandIns, type StandIns } from '../standIns';
import { createAcceleratedClock, type AcceleratedClock } from './acceleratedClock';

export interface DevEnvironment {
  clock: AcceleratedClock;
  playback: Playback;
  services: Services;
  standIns: StandIns;
}

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const hostname = globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

export async function launchDevEnvironment(): Promise<DevEnvironment> {
  const platform = await (Platform.OS === 'web'
    ? import('./browserPlatform')
    : import('./expoGoPlatform'));
  const clock = await createAcceleratedClock(AsyncStorage);
  const standIns = createStandIns({
    apiUrl: getApiUrl(),
    clock,
    ids: createIdAdapter(),
    openSqlite: platform.openSqlite,
    preferenceStorage: AsyncStorage,
    tokenStorage: AsyncStorage,
  });
  standIns.crashReporter.subscribe(({ operation, error }) => console.error(operation, error));
  const services = await launchServices({
    ...standIns,
    ...platform.createPorts(standIns),
    audio: createAudioAdapter(standIns.crashReporter),
  });
  const playback = launchPlayback({ clock, services, standIns });

  const environment = { clock, playback, services, standIns };
  // For the JavaScript console and the browser tests.
  Object.assign(globalThis, { luffline: environment });
  return environment;
}
