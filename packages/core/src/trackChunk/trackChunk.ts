import type { TrackPoint } from '../track/types';

/** One hour at 1 Hz. */
export const MAX_CHUNK_POINT_COUNT = 3600;

/**
 * Track points as columns of scaled integers. Each entry is the difference from the previous
 * non-null entry of its column, which makes the JSON short and compressible.
 */
export type TrackChunk = Record<keyof TrackPoint, (number | null)[]>;

/** Integer steps per unit. These are part of the stored format: never change one. */
const SCALES: Record<keyof TrackPoint, number> = {
  t: 1,
  lat: 1e6,
  lon: 1e6,
  sogKn: 100,
  cogDeg: 10,
  headingDeg: 10,
  heelDeg: 10,
  pitchDeg: 10,
  accuracyM: 1,
  segmentIndex: 1,
};

function encodeColumn(trackPoints: TrackPoint[], field: keyof TrackPoint): (number | null)[] {
  const scale = SCALES[field];
  let previousScaledValue = 0;
  return trackPoints.map((trackPoint) => {
    const value = trackPoint[field];
    if (value === null) return null;
    const delta = Math.round(value * scale) - previousScaledValue;
    previousScaledValue += delta;
    return delta;
  });
}

function decodeColumn(chunk: TrackChunk, field: keyof TrackPoint): (number | null)[] {
  const scale = SCALES[field];
  let scaledValue = 0;
  return chunk[field].map((delta) => {
    if (delta === null) return null;
    scaledValue += delta;
    return scaledValue / scale;
  });
}

function mapColumns(createColumn: (field: keyof TrackPoint) => (number | null)[]): TrackChunk {
  const fields = Object.keys(SCALES) as (keyof TrackPoint)[];
  return Object.fromEntries(fields.map((field) => [field, createColumn(field)])) as TrackChunk;
}

/** Rounds each value to its scale. Encoding a decoded chunk gives the same chunk. */
export function encodeTrackChunk(trackPoints: TrackPoint[]): TrackChunk {
  return mapColumns((field) => encodeColumn(trackPoints, field));
}

/** Requires columns of equal length, and no null in `t`, `lat`, `lon` or `segmentIndex`. */
export function decodeTrackChunk(chunk: TrackChunk): TrackPoint[] {
  const columns = mapColumns((field) => decodeColumn(chunk, field));
  return columns.t.map((t, index) => ({
    t: t as number,
    lat: columns.lat[index] as number,
    lon: columns.lon[index] as number,
    sogKn: columns.sogKn[index],
    cogDeg: columns.cogDeg[index],
    headingDeg: columns.headingDeg[index],
    heelDeg: columns.heelDeg[index],
    pitchDeg: columns.pitchDeg[index],
    accuracyM: columns.accuracyM[index],
    segmentIndex: columns.segmentIndex[index] as number,
  }));
}
