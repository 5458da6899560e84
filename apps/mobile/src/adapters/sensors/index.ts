import { Platform } from 'react-native';

import type { Clock } from '@/ports/clock';
import type { SensorPorts } from '@/ports/sensors';

import { loadBackgroundSensorsModule } from '../../../modules/background-sensors';
import { alignFixTimes } from './alignFixTimes';
import { createAndroidSensorAdapters } from './android';
import { createIosSensorAdapters } from './ios';

/** Call it while the entry module loads: iOS unregisters a location task that is not yet defined. */
export function createSensorAdapters(clock: Clock): SensorPorts {
  const adapters =
    Platform.OS === 'android'
      ? createAndroidSensorAdapters(loadBackgroundSensorsModule())
      : createIosSensorAdapters();
  return { ...adapters, location: alignFixTimes(adapters.location, clock) };
}
