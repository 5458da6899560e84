import type { Position } from '../geometry';
import { MINUTE_MS } from '../math';
import type { RelativeWind } from '../nmea/trueWind';
import type { LineEnds } from '../start/types';
import type { TrackPoint } from '../track/types';
import {
  MAX_TRACK_T,
  sessionDetailsSchema,
  type SessionDetails,
} from '../trackExport/sessionDetails';
import type { FileDamage, SkipCause } from './types';

/** Points that a file lists together, in the file's order. */
export interface PointList {
  /** Lists with the same index belong to the same track of the file. */
  trackIndex: number;
  name: string | null;
  points: TrackPoint[];
}

/** What a reader has found in one file, in the app's units and before any cleaning. */
export interface FileContent extends Pick<SessionDetails, 'races' | 'startLines'> {
  /** The name of a track that has none of its own. */
  name: string | null;
  /** None is empty. */
  pointLists: PointList[];
  pointCount: number;
  /** These become true wind once the compass has been checked. */
  relativeWinds: Map<TrackPoint, RelativeWind>;
  /** Set for the app's own export, whose single session is imported unchanged. */
  exportedDetails: SessionDetails | null;
  /** An export of release 1.0.0 has no details, so its compass is checked like another file's. */
  isLegacyExport: boolean;
  skippedCounts: Record<SkipCause, number>;
  damage: FileDamage | null;
}

/** Receives a file as text or bytes, in chunks of any length, and adds to its `FileContent`. */
export interface Reader<Chunk> {
  write(chunk: Chunk): void;
  end(): void;
}

/** A line that is changed again within this time was only half set. */
const MIN_LINE_LIFETIME_MS = 3 * MINUTE_MS;

export function createFileContent(): FileContent {
  return {
    name: null,
    pointLists: [],
    pointCount: 0,
    relativeWinds: new Map(),
    races: [],
    startLines: [],
    exportedDetails: null,
    isLegacyExport: false,
    skippedCounts: { noPosition: 0, noTime: 0, repeatedTime: 0, strayTime: 0 },
    damage: null,
  };
}

export function createPointList(trackIndex = 0, name: string | null = null): PointList {
  return { trackIndex, name, points: [] };
}

function isValidPosition({ lat, lon }: Position): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/**
 * Appends `point`, whose `t`, `lat` or `lon` may be NaN, or counts it as skipped. Only the first of
 * each second is kept, so that memory does not grow with the rate of the logger.
 */
export function addPoint(
  content: FileContent,
  list: PointList,
  point: TrackPoint,
  relativeWind: RelativeWind | null = null,
): void {
  const { points } = list;
  const { t } = point;
  const previousT = points.length > 0 ? points[points.length - 1].t : -Infinity;
  if (!isValidPosition(point)) {
    content.skippedCounts.noPosition += 1;
  } else if (!(t > 0 && t <= MAX_TRACK_T)) {
    content.skippedCounts.noTime += 1;
  } else if (t === previousT) {
    content.skippedCounts.repeatedTime += 1;
  } else if (Math.floor(t / 1000) * 1000 > previousT || t < previousT) {
    if (points.length === 0) content.pointLists.push(list);
    points.push(point);
    content.pointCount += 1;
    if (relativeWind && (point.twdDeg === null || point.twsKn === null)) {
      content.relativeWinds.set(point, relativeWind);
    }
  }
}

/** Records where the line is from `t` on. Call in order of time. */
export function addStartLine(content: FileContent, t: number, { pin, boatEnd }: LineEnds): void {
  const hasLength = pin.lat !== boatEnd.lat || pin.lon !== boatEnd.lon;
  if (!isValidPosition(pin) || !isValidPosition(boatEnd) || !hasLength) return;
  const previousT = content.startLines.at(-1)?.t ?? -Infinity;
  const wasUsed = (content.races.at(-1)?.gunT ?? -Infinity) >= previousT;
  if (!wasUsed && t - previousT < MIN_LINE_LIFETIME_MS) content.startLines.pop();
  content.startLines.push({ t, pin, boatEnd, isDownwindStart: false });
}

/** Records a race that starts on the current line. Call in order of time. */
export function addGun(content: FileContent, gunT: number, sequenceStartT: number | null): void {
  const ends = content.startLines.at(-1);
  const line = ends ? { pin: ends.pin, boatEnd: ends.boatEnd, isDownwindStart: false } : null;
  content.races.push({ gunT, finishT: null, sequenceStartT, line });
}

/** Reads the JSON that an export embeds. If it is invalid, the track is still imported. */
export function readExportedDetails(content: FileContent, json: string): void {
  try {
    content.exportedDetails = sessionDetailsSchema.parse(JSON.parse(json));
  } catch {
    content.damage = 'corrupt';
  }
}
