import { Platform } from 'react-native';

import { loadBackgroundSensorsModule } from '../../../modules/background-sensors';
import { createAndroidSensorAdapters } from './android';
import { createIosSensorAdapters } from './ios';
import type { SensorAdapters } from './types';

/** Call it while the entry module loads: iOS unregisters a location task that is not yet defined. */
export function createSensorAdapters(): SensorAdapters {
  return Platform.OS === 'android'
    ? createAndroidSensorAdapters(loadBackgroundSensorsModule())
    : createIosSensorAdapters();
}
