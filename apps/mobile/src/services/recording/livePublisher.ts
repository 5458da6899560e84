import {
  createPolarLookup,
  createVelocityEstimator,
  createWindResolver,
  type PolarLookup,
  type WindResolver,
} from '@luffline/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix } from '@/ports/sensors';
import type { CurrentBoatStore } from '@/store/currentBoatStore';
import type { InstrumentStore } from '@/store/instrumentStore';
import {
  createLiveStore,
  STALE_AGE_MS,
  type GpsStatus,
  type LiveState,
  type LiveStore,
  type SensorPoint,
} from '@/store/liveStore';
import type { RecordingPreferenceStore } from '@/store/recordingPreferenceStore';
import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';
import { createDisplayFilter } from '../instruments/displayFilter';
import { INSTRUMENT_SAMPLE_INTERVAL_MS } from '../instruments/instrumentService';
import type { WeatherServices } from '../weather';
import type { AttitudeTracker } from './attitudeTracker';
import { calculateWindValues } from './windValues';

/** Keeps the live store current whenever the sensors run, with or without a recording. */
interface LivePublisher {
  store: LiveStore;
  /** `fixes` is an unfiltered batch, and `points` are made from its usable fixes. */
  publishFixes(fixes: Fix[], points: SensorPoint[]): void;
  handleTick(): void;
}

interface LivePublisherDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  attitudeTracker: AttitudeTracker;
  currentBoatStore: CurrentBoatStore;
  instrumentStore: InstrumentStore;
  preferenceStore: RecordingPreferenceStore;
  sensorStatusStore: SensorStatusStore;
  weather: Pick<WeatherServices, 'wind' | 'presetWindStore'>;
}

const MAX_GOOD_ACCURACY_M = 25;
const UPDATE_INTERVAL_MS = 1000;

export function launchLivePublisher({
  ports: { clock },
  repositories: { polars, sessions },
  attitudeTracker,
  currentBoatStore,
  instrumentStore,
  preferenceStore,
  sensorStatusStore,
  weather,
}: LivePublisherDependencies): LivePublisher {
  const store = createLiveStore();
  const estimateVelocity = createVelocityEstimator();
  let filterChannels = createDisplayFilter();
  let latestFix: Fix | null = null;
  let latestPoint: SensorPoint | null = null;
  let updatedAtMs = -Infinity;
  let inputs = readInputs();

  function readInputs(): { resolveWind: WindResolver; polar: PolarLookup | null } {
    const session = sessions.findUnfinishedSession();
    const { boat } = currentBoatStore.getState();
    const polar = boat && polars.findActivePolar(boat.id);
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
    const channels = instrumentStore.getState();
    const dampedChannels = filterChannels(channels, updatedAtMs);
    const enteredWind = inputs.resolveWind(updatedAtMs);
    const twdDeg = dampedChannels.twdDeg?.value ?? enteredWind?.twdDeg ?? null;
    const twsKn = dampedChannels.twsKn?.value ?? enteredWind?.twsKn ?? null;

    const attitude = attitudeTracker.findLatestAttitude();
    const compassStatus = attitudeTracker.getCompassStatus();
    const boatHeadingDeg = channels.isCompassRejected ? null : channels.headingDeg;
    const boatHeel = dampedChannels.heelDeg?.isStale && attitude ? null : dampedChannels.heelDeg;
    const isFixStale = isStale(latestPoint);
    const hasPhoneCompass = compassStatus === 'on' && !isFixStale && !isStale(attitude);
    const sogKn = latestPoint?.sogKn ?? null;
    const currentStwKn = dampedChannels.stwKn?.isStale ? undefined : dampedChannels.stwKn?.value;
    const headingDeg = boatHeadingDeg ?? latestPoint?.headingDeg ?? null;

    const state: LiveState = {
      ...calculateWindValues(
        { sogKn, headingDeg, stwKn: currentStwKn },
        { twdDeg, twsKn },
        inputs.polar,
      ),
      isWindMeasured: dampedChannels.twdDeg !== null,
      isWindStale: (dampedChannels.twdDeg ?? dampedChannels.twsKn)?.isStale ?? false,
      gpsStatus: getGpsStatus(),
      accuracyM: latestFix?.accuracyM ?? null,
      fix: latestPoint,
      isFixStale,
      sogKn,
      stwKn: dampedChannels.stwKn?.value ?? null,
      isStwStale: dampedChannels.stwKn?.isStale ?? false,
      headingDeg,
      isHeadingStale: boatHeadingDeg === null && isFixStale,
      hasCompassHeading: boatHeadingDeg !== null || hasPhoneCompass,
      compassStatus,
      heelDeg: boatHeel?.value ?? attitude?.heelDeg ?? null,
      pitchDeg: (boatHeel && dampedChannels.pitchDeg?.value) ?? attitude?.pitchDeg ?? null,
      isMotionStale: boatHeel?.isStale ?? isStale(attitude),
      hasPolar: inputs.polar !== null,
      bowOffsetM: currentBoatStore.getState().boat?.bowOffsetM ?? 0,
    };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function reloadInputs(): void {
    inputs = readInputs();
    updateStore();
  }

  // This store changes after every commit, so it also reports an edited wind or polar.
  currentBoatStore.subscribe(reloadInputs);
  weather.presetWindStore.subscribe(reloadInputs);
  preferenceStore.subscribe(updateStore);
  instrumentStore.subscribe(({ status }) => {
    if (status !== 'off') return;
    filterChannels = createDisplayFilter();
    updateStore();
  });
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
      for (const fix of fixes) if (fix.t >= (latestFix?.t ?? -Infinity)) latestFix = fix;
      for (const point of points) {
        if (point.t <= (latestPoint?.t ?? -Infinity)) continue;
        const velocity = estimateVelocity(point);
        latestPoint = { ...point, ...velocity, headingDeg: point.headingDeg ?? velocity.cogDeg };
      }
      updateStore();
    },
    handleTick() {
      const hasInstruments = instrumentStore.getState().status !== 'off';
      const intervalMs = hasInstruments ? INSTRUMENT_SAMPLE_INTERVAL_MS : UPDATE_INTERVAL_MS;
      if (clock.getTimeMs() - updatedAtMs >= intervalMs) updateStore();
    },
  };
}
