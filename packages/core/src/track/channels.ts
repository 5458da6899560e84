import type { TrackPoint } from './types';

/** Above the top speed of a foiling race boat. */
export const MAX_BOAT_SPEED_KN = 60;

/** A value that a track point may lack. */
export type TrackChannel = Exclude<keyof TrackPoint, 't' | 'lat' | 'lon' | 'segmentIndex'>;

export interface ChannelDefinition {
  /** A `direction` is in degrees from true north, and wraps at 360. */
  unit: 'kn' | 'direction' | 'deg' | 'm';
  /** Stored integer steps per unit. Part of the stored format: never change one. */
  scale: number;
  /** A value outside [`min`, `max`] is a sensor fault or a placeholder. */
  min: number;
  max: number;
}

const BOAT_SPEED: ChannelDefinition = { unit: 'kn', scale: 100, min: 0, max: MAX_BOAT_SPEED_KN };
const DIRECTION: ChannelDefinition = { unit: 'direction', scale: 10, min: 0, max: 360 };

/** Chunk encoding, the sync schema, import and export all derive from this table. */
export const TRACK_CHANNELS: Record<TrackChannel, ChannelDefinition> = {
  sogKn: BOAT_SPEED,
  cogDeg: DIRECTION,
  headingDeg: DIRECTION,
  heelDeg: { unit: 'deg', scale: 10, min: -180, max: 180 },
  pitchDeg: { unit: 'deg', scale: 10, min: -90, max: 90 },
  accuracyM: { unit: 'm', scale: 1, min: 0, max: 100_000 },
  stwKn: BOAT_SPEED,
  twdDeg: DIRECTION,
  twsKn: { unit: 'kn', scale: 10, min: 0, max: 100 },
};

export const TRACK_CHANNEL_NAMES = Object.keys(TRACK_CHANNELS) as TrackChannel[];

/** Returns a point whose channels are all null. */
export function createTrackPoint(t: number, lat: number, lon: number): TrackPoint {
  return {
    t,
    lat,
    lon,
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
    heelDeg: null,
    pitchDeg: null,
    accuracyM: null,
    stwKn: null,
    twdDeg: null,
    twsKn: null,
    segmentIndex: 0,
  };
}

/** Whether `channel` has a value at any of `trackPoints`. */
export function hasChannel(trackPoints: readonly TrackPoint[], channel: TrackChannel): boolean {
  for (let index = 0; index < trackPoints.length; index += 1) {
    if (trackPoints[index][channel] !== null) return true;
  }
  return false;
}

export function listPresentChannels(trackPoints: readonly TrackPoint[]): TrackChannel[] {
  return TRACK_CHANNEL_NAMES.filter((channel) => hasChannel(trackPoints, channel));
}

/** Returns `value` if it is in the channel's range, and otherwise null. 360° becomes 0°. */
export function sanitizeChannelValue(
  value: number | null,
  { unit, min, max }: ChannelDefinition,
): number | null {
  if (value === null || !(value >= min && value <= max)) return null;
  return value === max && unit === 'direction' ? 0 : value;
}
