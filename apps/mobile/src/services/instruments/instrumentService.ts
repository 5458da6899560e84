import {
  createCompassMonitor,
  createNmeaDecoder,
  findNearestByTime,
  resolveInstrumentChannels,
  type InstrumentChannels,
  type NmeaDecoder,
} from '@luffline/core';
import type { InstrumentSettings } from '@luffline/protocol';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix } from '@/ports/location';
import type { CurrentBoatStore } from '@/store/currentBoatStore';
import {
  createInstrumentStore,
  NO_CHANNELS,
  type InstrumentState,
  type InstrumentStatus,
  type InstrumentStore,
} from '@/store/instrumentStore';
import { STALE_AGE_MS } from '@/store/liveStore';
import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';
import { createConnection, type Connection } from './connection';

/** However fast sentences arrive, they are sampled at this interval: under four times a second. */
export const INSTRUMENT_SAMPLE_INTERVAL_MS = 300;
/** A minute of samples, so that a late fix still gets the values of its own second. */
const MAX_SAMPLE_COUNT = 200;
const MAX_SAMPLE_DISTANCE_MS = 1000;

/** Receives the current boat's NMEA 0183 for as long as the sensors are leased. */
export interface InstrumentService {
  store: InstrumentStore;
  /** Returns the values at the time of `fix`, which also completes later true winds. */
  readChannels(fix: Fix): InstrumentChannels;
  retryConnection(): void;
  handleTick(): void;
}

interface InstrumentDependencies extends Pick<ServiceContext, 'ports'> {
  currentBoatStore: CurrentBoatStore;
  sensorStatusStore: SensorStatusStore;
}

interface Source {
  settings: InstrumentSettings;
  connection: Connection;
  decoder: NmeaDecoder;
  compassMonitor: ReturnType<typeof createCompassMonitor>;
  samples: { t: number; channels: InstrumentChannels }[];
}

function getStatus({ connection }: Source, channels: InstrumentChannels): InstrumentStatus {
  const status = connection.getStatus();
  if (status !== 'connected') return status;
  return shallow(channels, NO_CHANNELS) ? 'noData' : 'receiving';
}

export function launchInstrumentService({
  ports,
  currentBoatStore,
  sensorStatusStore,
}: InstrumentDependencies): InstrumentService {
  const { appState, clock } = ports;
  const store = createInstrumentStore();
  let source: Source | null = null;
  let latestFix: Fix | null = null;

  function publishState(state: InstrumentState): void {
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function createSource(settings: InstrumentSettings): Source {
    const decoder = createNmeaDecoder({ getTimeMs: clock.getTimeMs });
    const address = { host: settings.host, port: settings.port };
    return {
      settings,
      decoder,
      connection: createConnection(ports, address, decoder.write),
      compassMonitor: createCompassMonitor(),
      samples: [],
    };
  }

  function reconcileSource(): void {
    const boatSettings = currentBoatStore.getState().boat?.instruments;
    const settings =
      boatSettings?.isEnabled && sensorStatusStore.getState().isLeased ? boatSettings : null;
    if (shallow(settings, source?.settings ?? null)) return;
    source?.connection.close();
    source = settings && createSource(settings);
    publishState({
      ...NO_CHANNELS,
      status: source ? 'connecting' : 'off',
      isCompassRejected: false,
    });
  }

  function resolveChannels({ decoder, settings }: Source): InstrumentChannels {
    const readings = decoder.getReadings(latestFix);
    const fix = latestFix && clock.getTimeMs() - latestFix.t < STALE_AGE_MS ? latestFix : null;
    const { sogKn, cogDeg } = readings;
    // The phone's speed and course complete the true wind, and are not reported as the boat's.
    const motion = { sogKn: sogKn ?? fix?.sogKn ?? null, cogDeg: cogDeg ?? fix?.cogDeg ?? null };
    return { ...resolveInstrumentChannels({ ...readings, ...motion }, settings), sogKn, cogDeg };
  }

  function findChannels(currentSource: Source, t: number): InstrumentChannels {
    if (clock.getTimeMs() - t < INSTRUMENT_SAMPLE_INTERVAL_MS)
      return resolveChannels(currentSource);
    const sample = findNearestByTime(currentSource.samples, t);
    return sample && Math.abs(sample.t - t) <= MAX_SAMPLE_DISTANCE_MS
      ? sample.channels
      : NO_CHANNELS;
  }

  function retryConnection(): void {
    source?.connection.resetBackoff();
  }

  currentBoatStore.subscribe(reconcileSource);
  sensorStatusStore.subscribe(reconcileSource);
  // The sailor may have left to join the boat's Wi-Fi.
  appState.subscribe(retryConnection);

  return {
    store,
    retryConnection,

    readChannels(fix) {
      if (!latestFix || fix.t > latestFix.t) latestFix = fix;
      if (!source) return NO_CHANNELS;
      const channels = findChannels(source, fix.t);
      const { compassMonitor } = source;
      if (channels.headingDeg !== null)
        compassMonitor.addReading({ ...fix, headingDeg: channels.headingDeg });
      return compassMonitor.isCompassRejected() ? { ...channels, headingDeg: null } : channels;
    },

    handleTick() {
      if (!source) return;
      const { connection, compassMonitor, samples } = source;
      connection.handleTick();
      const t = clock.getTimeMs();
      if (t - (samples.at(-1)?.t ?? -Infinity) < INSTRUMENT_SAMPLE_INTERVAL_MS) return;
      const channels = resolveChannels(source);
      samples.push({ t, channels });
      if (samples.length > MAX_SAMPLE_COUNT) samples.shift();
      publishState({
        ...channels,
        status: getStatus(source, channels),
        isCompassRejected: compassMonitor.isCompassRejected(),
      });
    },
  };
}
