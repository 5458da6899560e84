import type { Fix } from '@/ports/sensors';
import type { LiveStore } from '@/store/liveStore';
import {
  createRecordingPreferenceStore,
  type RecordingPreferenceStore,
} from '@/store/recordingPreferenceStore';
import { createSensorStatusStore } from '@/store/sensorStatusStore';

import type { AccountServices } from '../account';
import type { BoatService } from '../boats/boatService';
import type { ServiceContext } from '../context';
import {
  launchInstrumentService,
  mergeChannels,
  type InstrumentService,
} from '../instruments/instrumentService';
import type { WeatherServices } from '../weather';
import { createAttitudeTracker, type AttitudeTracker } from './attitudeTracker';
import { launchCurrentBoatService, type CurrentBoatService } from './currentBoat';
import { createDeclinationTracker } from '../displayUnits';
import { createFixFilter } from './fixFilter';
import { launchLivePublisher } from './livePublisher';
import { launchRecorder, type Recorder } from './recorder';
import { launchRecordingMonitor } from './recordingMonitor';
import { launchSensorDriver } from './sensorDriver';
import { launchSensorLeaseManager, type SensorLeaseManager } from './sensorLeaseManager';
import { launchWatchdog } from './watchdog';

export interface RecordingServices {
  recorder: Omit<Recorder, 'recordPoints'>;
  sensors: SensorLeaseManager;
  attitude: Pick<AttitudeTracker, 'calibrateLevel' | 'clearLevel'>;
  currentBoat: CurrentBoatService;
  instruments: Pick<InstrumentService, 'store' | 'retryConnection'>;
  liveStore: LiveStore;
  preferenceStore: RecordingPreferenceStore;
}

/** Connects the sensors to the recorder and the live store. None of them uses a timeout. */
export async function launchRecordingServices(
  context: ServiceContext & {
    account: AccountServices;
    boats: BoatService;
    weather: WeatherServices;
  },
): Promise<RecordingServices> {
  const { clock, crashReporter } = context.ports;
  const preferenceStore = await createRecordingPreferenceStore(context.ports);
  const filterFixes = createFixFilter();
  const trackDeclination = createDeclinationTracker(context.settingsStore);
  const currentBoat = launchCurrentBoatService(context);
  const attitudeTracker = createAttitudeTracker(clock, preferenceStore, currentBoat.store);
  const dependencies = {
    ...context,
    currentBoatStore: currentBoat.store,
    sensorStatusStore: createSensorStatusStore(),
  };

  const instruments = launchInstrumentService(dependencies);
  const livePublisher = launchLivePublisher({
    ...dependencies,
    attitudeTracker,
    instrumentStore: instruments.store,
    preferenceStore,
  });
  const driver = launchSensorDriver({
    ...dependencies,
    onFixes: handleFixes,
    onOrientation: attitudeTracker.addOrientation,
  });
  const sensors = await launchSensorLeaseManager({ ...dependencies, driver, onTick: handleTick });
  const recorder = launchRecorder({ ...dependencies, sensors });
  const monitor = launchRecordingMonitor({ ...dependencies, recorder });
  const watchdog = launchWatchdog(context, recorder.store);

  function handleFixes(fixes: Fix[]): void {
    try {
      const points = filterFixes(fixes).map((fix) =>
        mergeChannels(attitudeTracker.createSensorPoint(fix), instruments.readChannels(fix)),
      );
      // Stored before it is published, so that a subscriber's defect cannot lose a point.
      recorder.recordPoints(points);
      livePublisher.publishFixes(fixes, points);
      fixes.forEach(trackDeclination);
    } catch (error) {
      crashReporter.reportError(error, 'handleFixes');
    }
  }

  function handleTick(): void {
    watchdog.handleTick();
    monitor.handleTick();
    instruments.handleTick();
    livePublisher.handleTick();
  }

  // The phone leaves its mount after a session, so each session is levelled again.
  function clearLevelWhenIdle(): void {
    if (recorder.store.getState().status === 'idle') attitudeTracker.clearLevel();
  }

  recorder.store.subscribe(clearLevelWhenIdle);
  clearLevelWhenIdle();

  return {
    recorder,
    sensors,
    attitude: attitudeTracker,
    currentBoat,
    instruments,
    liveStore: livePublisher.store,
    preferenceStore,
  };
}
