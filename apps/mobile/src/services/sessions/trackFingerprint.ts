import type { TrackChunk } from '@luffline/core';

import type { TrackRepository } from '@/database/repositories/trackRepository';
import type { Session } from '@/database/schema';

export interface TrackIdentity {
  startedAt: number;
  endedAt: number;
  fingerprint: string;
}

/** A column holds differences, so its sum is its last value. */
function sumColumn(column: (number | null)[]): number {
  return column.reduce<number>((sum, delta) => sum + (delta ?? 0), 0);
}

/** Identifies a track by the stored positions of its ends. */
export function createTrackFingerprint(chunks: TrackChunk[]): string {
  if (chunks.length === 0) return '';
  const lastChunk = chunks[chunks.length - 1];
  return [
    chunks[0].lat[0],
    chunks[0].lon[0],
    sumColumn(lastChunk.lat),
    sumColumn(lastChunk.lon),
  ].join();
}

/** Other programs often drop the fraction of a second. */
function isSameSecond(firstT: number, secondT: number | null): boolean {
  return secondT !== null && Math.floor(firstT / 1000) === Math.floor(secondT / 1000);
}

type ChunkReader = Pick<TrackRepository, 'countChunks' | 'findChunk'>;

function loadFingerprint(tracks: ChunkReader, sessionId: string): string {
  const endChunks = [0, tracks.countChunks(sessionId) - 1].flatMap(
    (chunkIndex) => tracks.findChunk({ sessionId, chunkIndex }) ?? [],
  );
  return createTrackFingerprint(endChunks);
}

/** Returns the first of `sessions` that holds `track`. */
export function findSessionWithTrack(
  track: TrackIdentity,
  sessions: Session[],
  tracks: ChunkReader,
): Session | null {
  const hasTrack = ({ id, startedAt, endedAt }: Session): boolean =>
    isSameSecond(track.startedAt, startedAt) &&
    isSameSecond(track.endedAt, endedAt) &&
    loadFingerprint(tracks, id) === track.fingerprint;
  return sessions.find(hasTrack) ?? null;
}
