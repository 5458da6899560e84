import { createDeclinationLookup } from '../attitude/compass';
import { calculateSeparationDeg, normalizeDeg } from '../geometry';
import { sanitizeChannelValue, TRACK_CHANNELS } from '../track/channels';
import type { TimedPosition, TrackPoint } from '../track/types';
import type { Quantity, SentenceListener } from './sentences';
import { createSentenceScanner, type SentenceScanner } from './sentenceScanner';
import { calculateTrueWind, type RelativeWind } from './trueWind';

/** A value that has not been repeated for longer than this is unknown. */
export const NMEA_VALUE_TIMEOUT_MS = 5000;

export type InstrumentChannels = Pick<
  TrackPoint,
  'sogKn' | 'cogDeg' | 'headingDeg' | 'heelDeg' | 'pitchDeg' | 'stwKn' | 'twdDeg' | 'twsKn'
>;

/** The current values as they were sent, with directions made true. */
export interface InstrumentReadings extends InstrumentChannels {
  /** The true angle if there is one, and otherwise the apparent. */
  relativeWind: RelativeWind | null;
}

export interface InstrumentCalibration {
  /** Added to the wind's angle from the bow, clockwise. */
  windAngleOffsetDeg: number;
  headingOffsetDeg: number;
  /** Multiplies the speed through the water. */
  logFactor: number;
}

export const NO_CALIBRATION: InstrumentCalibration = {
  windAngleOffsetDeg: 0,
  headingOffsetDeg: 0,
  logFactor: 1,
};

interface NmeaDecoderOptions extends Partial<Omit<SentenceListener, 'onValue'>> {
  /** The clock by which values expire. */
  getTimeMs(): number;
}

export interface NmeaDecoder extends SentenceScanner {
  /**
   * Where no variation is sent, the magnetic model gives it at `position`. With neither, magnetic
   * directions are null.
   */
  getReadings(position: TimedPosition | null): InstrumentReadings;
}

const MAX_WIND_DIFFERENCE_DEG = 30;
/** MWD is damped, so it can lag the measured angle for this many readings in a turn. */
const MAX_CONTRADICTION_COUNT = 20;
/** An MWD that turns with the boat agrees on some legs by chance, so agreement counts for less. */
const AGREEMENT_WEIGHT = 0.25;

/**
 * Returns a function that takes each set of readings in turn, and returns whether MWD is reliable.
 * MWD has the instruments' own calibration, but some plotters send one that turns with the boat.
 */
function createWindDirectionCheck(): (readings: InstrumentReadings) => boolean {
  // Starting at the limit lets the first comparison decide.
  let contradictionCount = MAX_CONTRADICTION_COUNT;
  return (readings) => {
    const { twdDeg, relativeWind, headingDeg } = readings;
    if (twdDeg === null) return false;
    const measuredDeg =
      relativeWind && calculateTrueWind(relativeWind, headingDeg, readings).twdDeg;
    if (measuredDeg !== null) {
      const differenceDeg = calculateSeparationDeg(twdDeg, measuredDeg);
      const change = differenceDeg > MAX_WIND_DIFFERENCE_DEG ? 1 : -AGREEMENT_WEIGHT;
      contradictionCount = Math.max(contradictionCount + change, 0);
    }
    return contradictionCount <= MAX_CONTRADICTION_COUNT;
  };
}

/** Decodes NMEA 0183 from a file or a connection, in chunks of any length. */
export function createNmeaDecoder({
  getTimeMs,
  onFix = () => {},
  onDateTime = () => {},
}: NmeaDecoderOptions): NmeaDecoder {
  const entries = new Map<Quantity, { value: number; t: number }>();
  const getDeclinationDeg = createDeclinationLookup();
  const checkWindDirection = createWindDirectionCheck();

  function onValue(quantity: Quantity, value: number | null): void {
    // A device without a magnetic model sends a variation of 0.
    if (value === null || (value === 0 && quantity === 'variationDeg')) return;
    entries.set(quantity, { value, t: getTimeMs() });
  }

  function getValue(quantity: Quantity): number | null {
    const entry = entries.get(quantity);
    return entry && getTimeMs() - entry.t <= NMEA_VALUE_TIMEOUT_MS ? entry.value : null;
  }

  function convertToTrueDeg(quantity: Quantity, position: TimedPosition | null): number | null {
    const magneticDeg = getValue(quantity);
    if (magneticDeg === null) return null;
    const variationDeg = getValue('variationDeg') ?? (position && getDeclinationDeg(position));
    return variationDeg === null ? null : normalizeDeg(magneticDeg + variationDeg);
  }

  function getRelativeWind(angle: Quantity, speed: Quantity): RelativeWind | null {
    const angleDeg = getValue(angle);
    if (angleDeg === null) return null;
    return { angleDeg, speedKn: getValue(speed), isApparent: angle === 'awaDeg' };
  }

  function getReadings(position: TimedPosition | null): InstrumentReadings {
    const headingDeg =
      getValue('trueHeadingDeg') ??
      convertToTrueDeg('magneticHeadingDeg', position) ??
      getValue('relayedTrueHeadingDeg') ??
      convertToTrueDeg('relayedMagneticHeadingDeg', position);
    const readings = {
      sogKn: getValue('sogKn'),
      cogDeg: getValue('cogDeg'),
      headingDeg,
      heelDeg: getValue('heelDeg'),
      pitchDeg: getValue('pitchDeg'),
      stwKn: getValue('stwKn'),
      twdDeg: getValue('twdDeg') ?? convertToTrueDeg('magneticTwdDeg', position),
      twsKn: getValue('twsKn'),
      relativeWind: getRelativeWind('twaDeg', 'twsKn') ?? getRelativeWind('awaDeg', 'awsKn'),
    };
    if (!checkWindDirection(readings)) readings.twdDeg = null;
    return readings;
  }

  return { ...createSentenceScanner({ onValue, onFix, onDateTime }), getReadings };
}

function addOffset(value: number | null, offset: number): number | null {
  return value === null ? null : normalizeDeg(value + offset);
}

/**
 * Calibrates live `readings` and completes their true wind. For instruments without a receiver,
 * put the phone's `sogKn` and `cogDeg` into `readings` first.
 */
export function resolveInstrumentChannels(
  { relativeWind, ...readings }: InstrumentReadings,
  { windAngleOffsetDeg, headingOffsetDeg, logFactor }: InstrumentCalibration = NO_CALIBRATION,
): InstrumentChannels {
  const channels: InstrumentChannels = {
    ...readings,
    headingDeg: addOffset(readings.headingDeg, headingOffsetDeg),
    stwKn: readings.stwKn === null ? null : readings.stwKn * logFactor,
    // The instruments computed this direction from the same vane and compass.
    twdDeg: addOffset(readings.twdDeg, headingOffsetDeg + windAngleOffsetDeg),
  };
  if (relativeWind) {
    const wind = { ...relativeWind, angleDeg: relativeWind.angleDeg + windAngleOffsetDeg };
    const trueWind = calculateTrueWind(wind, channels.headingDeg, channels);
    channels.twdDeg ??= trueWind.twdDeg;
    channels.twsKn ??= trueWind.twsKn;
  }
  for (const channel of Object.keys(channels) as (keyof InstrumentChannels)[]) {
    channels[channel] = sanitizeChannelValue(channels[channel], TRACK_CHANNELS[channel]);
  }
  return channels;
}
