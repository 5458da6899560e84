import {
  createTrackPoint,
  listPresentChannels,
  TRACK_CHANNEL_NAMES,
  TRACK_CHANNELS,
  type TrackChannel,
} from '../track/channels';
import type { TrackPoint } from '../track/types';
import { decodeColumn, encodeColumn, type DeltaColumn } from '../track/deltaColumns';

/** One hour at 1 Hz. */
export const MAX_CHUNK_POINT_COUNT = 3600;

/** Track points as columns. A channel without a column is null at every point. */
export type TrackChunk = Record<Exclude<keyof TrackPoint, TrackChannel>, DeltaColumn> &
  Partial<Record<TrackChannel, DeltaColumn>>;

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

  decodeColumn(trackPoints, 't', 1, chunk.t);
  decodeColumn(trackPoints, 'lat', POSITION_SCALE, chunk.lat);
  decodeColumn(trackPoints, 'lon', POSITION_SCALE, chunk.lon);
  decodeColumn(trackPoints, 'segmentIndex', 1, chunk.segmentIndex);
  for (const channel of TRACK_CHANNEL_NAMES) {
    decodeColumn(trackPoints, channel, TRACK_CHANNELS[channel].scale, chunk[channel]);
  }
  return trackPoints;
}
