import {
  assertGpxByteCount,
  encodeTrack,
  parseGpxIncrementally,
  serializeGpx,
  type ParsedGpx,
  type TrackPoint,
} from '@luffline/core';

import type { Session } from '@/database/schema';
import type { PickedFile } from '@/ports/files';

import type { ServiceContext } from '../context';
import { createFileName } from '../createFileName';
import { createTrackFingerprint } from './trackFingerprint';

export interface GpxPreview {
  name: string;
  /** At least two points, in time order. */
  trackPoints: TrackPoint[];
  skippedPointCount: number;
  /** The session, possibly a recently deleted one, that already holds this track. */
  duplicate: Session | null;
  /** The boats that have a session at the time of this track. */
  concurrentBoatIds: string[];
}

export interface GpxTransfer {
  /** Parses `file` and stores nothing. Resolves to null when `signal` aborts. */
  previewFile(
    file: PickedFile,
    options: { signal: AbortSignal; onProgress(fraction: number): void },
  ): Promise<GpxPreview | null>;
  exportSession(session: Session): Promise<void>;
}

/** A yield costs a frame, so it follows about 250 kB of the file. */
const PARSER_STEPS_PER_YIELD = 8;

export function createGpxTransfer({
  ports: { clock, files },
  repositories: { sessions, tracks },
}: Pick<ServiceContext, 'ports' | 'repositories'>): GpxTransfer {
  function createPreview(file: PickedFile, parsedGpx: ParsedGpx): GpxPreview {
    const { name, trackPoints, skippedPointCount } = parsedGpx;
    const fingerprint = createTrackFingerprint(encodeTrack(trackPoints));
    const { t } = trackPoints[Math.floor(trackPoints.length / 2)];
    const concurrentSessions = [
      ...sessions.listSessions(),
      ...sessions.listDeletedSessions(),
    ].filter(({ startedAt, endedAt }) => startedAt <= t && t <= (endedAt ?? startedAt));
    const duplicate = concurrentSessions.find(
      ({ id }) => createTrackFingerprint([...tracks.listChunks(id)]) === fingerprint,
    );
    return {
      name: name ?? file.name.replace(/\.gpx$/i, ''),
      trackPoints,
      skippedPointCount,
      duplicate: duplicate ?? null,
      concurrentBoatIds: concurrentSessions
        .filter(({ deletedAt }) => deletedAt === null)
        .map(({ boatId }) => boatId),
    };
  }

  return {
    async previewFile(file, { signal, onProgress }) {
      assertGpxByteCount(file.byteCount);
      const parser = parseGpxIncrementally(await file.readBytes());
      for (let stepIndex = 0; !signal.aborted; stepIndex += 1) {
        const step = parser.next();
        if (step.done) return createPreview(file, step.value);
        if (stepIndex % PARSER_STEPS_PER_YIELD === 0) {
          onProgress(step.value);
          await clock.yieldToUi();
        }
      }
      return null;
    },

    async exportSession({ id, name }) {
      await clock.yieldToUi();
      await files.shareFile({
        name: createFileName(name, 'gpx'),
        mimeType: 'application/gpx+xml',
        parts: [serializeGpx({ name, trackPoints: tracks.listPoints(id) })],
      });
    },
  };
}
