import { createFleetTrack, type FleetTrack } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Fleet } from '@/database/repositories/fleetRepository';

import { createAnalysisKey, type Analyzer } from '../sessions/analyzer';

interface LoadOptions {
  signal?: AbortSignal;
  onProgress?(completedCount: number, totalCount: number): void;
}

export interface FleetService {
  /**
   * Returns the members' tracks in the order of `sessionIds`, or null if `signal` aborts. It yields
   * within each boat, and keeps the tracks of the last fleet.
   */
  loadTracks(fleet: Pick<Fleet, 'sessionIds'>, options?: LoadOptions): Promise<FleetTrack[] | null>;
}

export function createFleetService(
  { sessions }: Pick<ReadOnlyRepositories, 'sessions'>,
  analyzer: Analyzer,
): FleetService {
  const cache = new Map<string, FleetTrack>();

  return {
    async loadTracks({ sessionIds }, { signal, onProgress } = {}) {
      const members = sessionIds.flatMap((sessionId) => sessions.findSession(sessionId) ?? []);
      const keys = members.map((session) => createAnalysisKey(session));
      for (const key of cache.keys()) if (!keys.includes(key)) cache.delete(key);

      const tracks: FleetTrack[] = [];
      for (const [index, session] of members.entries()) {
        const track =
          cache.get(keys[index]) ??
          createFleetTrack(session.id, (await analyzer.loadAnalysis(session)).samples);
        if (signal?.aborted) return null;
        cache.set(keys[index], track);
        tracks.push(track);
        onProgress?.(tracks.length, members.length);
      }
      return tracks;
    },
  };
}
