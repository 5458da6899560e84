import type { Position } from '../geometry';
import { TRACK_CHANNELS, type TrackChannel } from '../track/channels';
import type { TrackPoint } from '../track/types';
import { sessionDetailsSchema, type SessionDetails } from './sessionDetails';

export interface ExportedSession extends Partial<SessionDetails> {
  /** The track in order of time. It is read once, so a long one can be loaded in parts. */
  trackChunks: Iterable<TrackPoint[]>;
  /** Marks and line ends for other programs to show. Only GPX has them, and import ignores them. */
  waypoints?: (Position & { name: string })[];
}

/**
 * Characters that XML cannot hold, that delimit cells in some spreadsheets, or by which import
 * recognises another format. In JSON they occur only within strings, where they can be escaped.
 */
const UNSAFE_CHARACTERS = /[<>&;|$!=@\uFFFE\uFFFF]/g;

/** Returns the details as JSON on one line, which is safe as XML text and as a spreadsheet cell. */
export function serializeDetails(session: ExportedSession): string {
  return JSON.stringify(sessionDetailsSchema.parse(session)).replace(
    UNSAFE_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Rounds `value` as storage does. */
export function roundChannelValue(value: number, channel: TrackChannel): number {
  const { scale } = TRACK_CHANNELS[channel];
  return Math.round(value * scale) / scale;
}

const TEXT_CHUNK_POINT_COUNT = 600;

/** Yields the text of the track, a few hundred points at a time. */
export function* serializePoints(
  { trackChunks }: ExportedSession,
  serializePoint: (point: TrackPoint) => string,
): Generator<string> {
  for (const points of trackChunks) {
    for (let index = 0; index < points.length; index += TEXT_CHUNK_POINT_COUNT) {
      yield points
        .slice(index, index + TEXT_CHUNK_POINT_COUNT)
        .map(serializePoint)
        .join('');
    }
  }
}
