import {
  createTrackPoint,
  listPresentChannels,
  TRACK_CHANNEL_NAMES,
  TRACK_CHANNELS,
  type TrackChannel,
} from '../track/channels';
import type { TrackPoint } from '../track/types';

/** One hour at 1 Hz. */
export const MAX_CHUNK_POINT_COUNT = 3600;

type Column = (number | null)[];

/**
 * Track points as columns of scaled integers. Each entry is the difference from the previous
 * non-null entry of its column, which makes the JSON short and compressible. A channel without a
 * column is null at every point.
 */
export type TrackChunk = Record<Exclude<keyof TrackPoint, TrackChannel>, Column> &
  Partial<Record<TrackChannel, Column>>;

/** Integer steps per degree, about 0.1 m. Part of the stored format: never change it. */
const POSITION_SCALE = 1e6;
/** A phone on release 1.0.0 rejects a synced chunk that lacks one of these columns. */
const REQUIRED_CHANNELS: TrackChannel[] = [
  'sogKn',
  'cogDeg',
  'headingDeg',
  'heelDeg',
  'pitchDeg',
  'accuracyM',
];

function encodeColumn(trackPoints: TrackPoint[], field: keyof TrackPoint, scale: number): Column {
  let previousScaledValue = 0;
  return trackPoints.map((trackPoint) => {
    const value = trackPoint[field];
    if (value === null) return null;
    const delta = Math.round(value * scale) - previousScaledValue;
    previousScaledValue += delta;
    return delta;
  });
}

/** Rounds each value to its scale. Encoding a decoded chunk gives the same chunk. */
export function encodeTrackChunk(trackPoints: TrackPoint[]): TrackChunk {
  const chunk: TrackChunk = {
    t: encodeColumn(trackPoints, 't', 1),
    lat: encodeColumn(trackPoints, 'lat', POSITION_SCALE),
    lon: encodeColumn(trackPoints, 'lon', POSITION_SCALE),
    segmentIndex: encodeColumn(trackPoints, 'segmentIndex', 1),
  };
  for (const channel of new Set([...REQUIRED_CHANNELS, ...listPresentChannels(trackPoints)])) {
    chunk[channel] = encodeColumn(trackPoints, channel, TRACK_CHANNELS[channel].scale);
  }
  return chunk;
}

/** Splits a whole track into chunks of `MAX_CHUNK_POINT_COUNT` points. */
export function encodeTrack(trackPoints: TrackPoint[]): TrackChunk[] {
  const chunks: TrackChunk[] = [];
  for (let offset = 0; offset < trackPoints.length; offset += MAX_CHUNK_POINT_COUNT) {
    chunks.push(encodeTrackChunk(trackPoints.slice(offset, offset + MAX_CHUNK_POINT_COUNT)));
  }
  return chunks;
}

/** Requires columns of equal length. Ignores a column that a later release added. */
export function decodeTrackChunk(chunk: TrackChunk): TrackPoint[] {
  const trackPoints = chunk.t.map(() => createTrackPoint(0, 0, 0));

  function decodeColumn(field: keyof TrackPoint, scale: number): void {
    let scaledValue = 0;
    chunk[field]?.forEach((delta, index) => {
      if (delta === null) return;
      scaledValue += delta;
      trackPoints[index][field] = scaledValue / scale;
    });
  }

  decodeColumn('t', 1);
  decodeColumn('lat', POSITION_SCALE);
  decodeColumn('lon', POSITION_SCALE);
  decodeColumn('segmentIndex', 1);
  for (const channel of TRACK_CHANNEL_NAMES) decodeColumn(channel, TRACK_CHANNELS[channel].scale);
  return trackPoints;
}
