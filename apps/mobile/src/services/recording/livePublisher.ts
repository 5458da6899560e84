import {
  createPolarLookup,
  createWindResolver,
  type PolarLookup,
  type WindResolver,
} from '@luffline/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix } from '@/ports/location';
import {
  createLiveStore,
  STALE_AGE_MS,
  type GpsStatus,
  type LiveState,
  type LiveStore,
} from '@/store/liveStore';
import type { RecordingPreferenceStore } from '@/store/recordingPreferenceStore';
import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';
import type { WeatherServices } from '../weather';
import type { AttitudeTracker, SensorPoint } from './attitudeTracker';
import { calculateWindValues } from './windValues';

/** Keeps the live store current whenever the sensors run, with or without a recording. */
interface LivePublisher {
  store: LiveStore;
  /** `fixes` is an unfiltered batch, and `points` are made from its usable fixes. */
  publishFixes(fixes: Fix[], points: SensorPoint[]): void;
  handleTick(): void;
}

interface LivePublisherDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'databaseStore'
> {
  attitudeTracker: AttitudeTracker;
  preferenceStore: RecordingPreferenceStore;
  sensorStatusStore: SensorStatusStore;
  weather: Pick<WeatherServices, 'wind' | 'presetWindStore'>;
}

const MAX_GOOD_ACCURACY_M = 25;
const UPDATE_INTERVAL_MS = 1000;

function selectLatest<Item extends Fix>(latest: Item | null, item: Item): Item {
  return latest && latest.t > item.t ? latest : item;
}

export function launchLivePublisher({
  ports: { clock },
  repositories: { polars, sessions },
  databaseStore,
  attitudeTracker,
  preferenceStore,
  sensorStatusStore,
  weather,
}: LivePublisherDependencies): LivePublisher {
  const store = createLiveStore();
  let latestFix: Fix | null = null;
  let latestPoint: SensorPoint | null = null;
  let updatedAtMs = -Infinity;
  let inputs = readInputs();

  function readInputs(): { resolveWind: WindResolver; polar: PolarLookup | null } {
    const session = sessions.findUnfinishedSession();
    const polar = session && polars.findActivePolar(session.boatId);
    return {
      resolveWind: createWindResolver(weather.wind.listRecords(session?.id ?? null)),
      polar: polar && createPolarLookup(polar),
    };
  }

  function isStale(reading: { t: number } | null): boolean {
    if (!reading || !sensorStatusStore.getState().isRunning) return true;
    return clock.getTimeMs() - reading.t >= STALE_AGE_MS;
  }

  function getGpsStatus(): GpsStatus {
    if (!sensorStatusStore.getState().isRunning) return 'off';
    if (!latestFix) return 'searching';
    if (isStale(latestFix)) return 'lost';
    return (latestFix.accuracyM ?? 0) > MAX_GOOD_ACCURACY_M ? 'weak' : 'good';
  }

  function updateStore(): void {
    updatedAtMs = clock.getTimeMs();
    const attitude = attitudeTracker.findLatestAttitude();
    const sogKn = latestPoint?.sogKn ?? null;
    const headingDeg = latestPoint?.headingDeg ?? null;
    const state: LiveState = {
      ...calculateWindValues({ sogKn, headingDeg }, inputs.resolveWind(updatedAtMs), inputs.polar),
      gpsStatus: getGpsStatus(),
      accuracyM: latestFix?.accuracyM ?? null,
      fix: latestPoint,
      isFixStale: isStale(latestPoint),
      sogKn,
      headingDeg,
      compassStatus: attitudeTracker.getCompassStatus(),
      heelDeg: attitude?.heelDeg ?? null,
      pitchDeg: attitude?.pitchDeg ?? null,
      isMotionStale: isStale(attitude),
      hasPolar: inputs.polar !== null,
    };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function reloadInputs(): void {
    inputs = readInputs();
    updateStore();
  }

  databaseStore.subscribe(reloadInputs);
  weather.presetWindStore.subscribe(reloadInputs);
  preferenceStore.subscribe(updateStore);
  sensorStatusStore.subscribe(({ isRunning }) => {
    if (!isRunning) {
      latestFix = null;
      latestPoint = null;
    }
    // The preset wind may have expired while the sensors were off.
    reloadInputs();
  });
  updateStore();

  return {
    store,
    publishFixes(fixes, points) {
      latestFix = fixes.reduce(selectLatest, latestFix);
      latestPoint = points.reduce(selectLatest, latestPoint);
      updateStore();
    },
    handleTick() {
      if (clock.getTimeMs() - updatedAtMs >= UPDATE_INTERVAL_MS) updateStore();
    },
  };
}
