import {
  createCompassMonitor,
  createHeelSignMonitor,
  createNmeaDecoder,
  findNearestByTime,
  resolveInstrumentChannels,
  type HeelSignMonitor,
  type InstrumentChannels,
  type NmeaDecoder,
} from '@luffline/core';
import type { InstrumentSettings } from '@luffline/protocol';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix } from '@/ports/sensors';
import type { CurrentBoatStore } from '@/store/currentBoatStore';
import {
  createInstrumentStore,
  NO_CHANNELS,
  type InstrumentState,
  type InstrumentStatus,
  type InstrumentStore,
} from '@/store/instrumentStore';
import { STALE_AGE_MS, type SensorPoint } from '@/store/liveStore';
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
  /** Returns the values at `fix.t`. Later true winds use the SOG and COG of `fix` as a fallback. */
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
  heelSignMonitor: HeelSignMonitor;
  /** Their heel has the sensor's own sign. */
  samples: { t: number; channels: InstrumentChannels }[];
}

function getStatus({ connection }: Source, channels: InstrumentChannels): InstrumentStatus {
  const status = connection.getStatus();
  if (status !== 'connected') return status;
  return shallow(channels, NO_CHANNELS) ? 'noData' : 'receiving';
}

function orientHeel({ heelSignMonitor }: Source, heelDeg: number | null): number | null {
  return heelDeg && heelSignMonitor.isReversed() ? -heelDeg : heelDeg;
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
      heelSignMonitor: createHeelSignMonitor(),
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

  function resolveChannels({ compassMonitor, decoder, settings }: Source): InstrumentChannels {
    const readings = decoder.getReadings(latestFix);
    const fix = latestFix && clock.getTimeMs() - latestFix.t < STALE_AGE_MS ? latestFix : null;
    const { sogKn, cogDeg } = readings;
    // The phone's speed and course complete the true wind, and are not reported as the boat's.
    const motion = { sogKn: sogKn ?? fix?.sogKn ?? null, cogDeg: cogDeg ?? fix?.cogDeg ?? null };
    const channels = resolveInstrumentChannels({ ...readings, ...motion }, settings);
    // As in an import, the course replaces a faulty compass in the wind direction.
    const { twdDeg } = compassMonitor.isCompassFaulty()
      ? resolveInstrumentChannels({ ...readings, ...motion, headingDeg: null }, settings)
      : channels;
    return { ...channels, sogKn, cogDeg, twdDeg };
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
      const { headingDeg, heelDeg, twdDeg } = channels;
      if (headingDeg !== null) source.compassMonitor.addReading({ ...fix, headingDeg });
      source.heelSignMonitor.addReading({ ...fix, heelDeg, twdDeg });
      return {
        ...channels,
        headingDeg: source.compassMonitor.isCompassRejected() ? null : headingDeg,
        heelDeg: orientHeel(source, heelDeg),
      };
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
        heelDeg: orientHeel(source, channels.heelDeg),
        status: getStatus(source, channels),
        isCompassRejected: compassMonitor.isCompassRejected(),
      });
    },
  };
}

/**
 * Takes heading, heel and pitch from the boat's `channels`, whose sensors are fixed to the hull.
 * Takes SOG and COG from the phone's `point`, so that they agree with its position.
 */
export function mergeChannels(point: SensorPoint, channels: InstrumentChannels): SensorPoint {
  const cogDeg = point.cogDeg ?? channels.cogDeg;
  return {
    ...point,
    ...channels,
    sogKn: point.sogKn ?? channels.sogKn,
    cogDeg,
    headingDeg: channels.headingDeg ?? point.headingDeg ?? cogDeg,
    heelDeg: channels.heelDeg ?? point.heelDeg,
    pitchDeg: channels.pitchDeg ?? point.pitchDeg,
  };
}
