import type { TrackPoint } from '@luffline/core';

import type { ServiceContext } from '../context';
import { isStorageFullError } from '../errors';

/** Writes one session's points, and queues in memory those that the database rejects. */
export interface TrackWriter {
  /** Writes the queue and then `points`. Never throws. */
  writePoints(points: TrackPoint[]): void;
  /** Writes the queue, or throws the database's error. */
  flushQueue(): void;
  hasQueuedPoints(): boolean;
}

/** Bounds the cost of a failed retry, while a long queue needs one disk sync per batch. */
const MAX_BATCH_POINT_COUNT = 100;

/** Reserves space for the points, so that they are stored even if the disk fills meanwhile. */
export function createTrackWriter(
  {
    ports,
    repositories: { runTransaction, storage, tracks },
  }: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
): TrackWriter {
  const queue: TrackPoint[] = [];

  function appendPoint(point: TrackPoint): void {
    tracks.appendPoint(sessionId, point);
  }

  function flushQueue(): void {
    while (queue.length > 0) {
      const batch = queue.slice(0, MAX_BATCH_POINT_COUNT);
      // The usual single point avoids runTransaction, which re-runs every screen's queries.
      if (batch.length === 1) appendPoint(batch[0]);
      else runTransaction(() => batch.forEach(appendPoint));
      queue.splice(0, batch.length);
    }
  }

  try {
    storage.reserveSpace(ports.getFreeDiskByteCount());
  } catch (error) {
    // The disk may still hold the whole track, so the recording starts anyway.
    if (!isStorageFullError(error)) ports.crashReporter.reportError(error, 'reserveSpace');
  }

  return {
    flushQueue,
    hasQueuedPoints: () => queue.length > 0,
    writePoints(points) {
      const isRetry = queue.length > 0;
      for (const point of points) queue.push(point);
      try {
        flushQueue();
      } catch (error) {
        // The recorder shows the sailor that points are queued, whatever the cause.
        if (isRetry || isStorageFullError(error)) return;
        ports.crashReporter.reportError(error, 'writePoints');
      }
    },
  };
}
