import { createFleetTrack, type FleetTrack } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Fleet } from '@/database/repositories/fleetRepository';
import type { Clock } from '@/ports/clock';

import { runWithYields } from '../runWithYields';
import { createAnalysisKey, loadSessionInput } from '../sessions/analyzer';

interface LoadOptions {
  signal?: AbortSignal;
  onProgress?(completedCount: number, totalCount: number): void;
}

export interface FleetService {
  /**
   * Returns the members' tracks in the order of `sessionIds`, or null if `signal` aborts. It yields
   * between boats, and keeps the tracks of the last fleet.
   */
  loadTracks(fleet: Pick<Fleet, 'sessionIds'>, options?: LoadOptions): Promise<FleetTrack[] | null>;
}

export function createFleetService(repositories: ReadOnlyRepositories, clock: Clock): FleetService {
  const cache = new Map<string, FleetTrack>();

  return {
    async loadTracks({ sessionIds }, { signal, onProgress } = {}) {
      const members = sessionIds.flatMap(
        (sessionId) => repositories.sessions.findSession(sessionId) ?? [],
      );
      const keys = members.map((session) => createAnalysisKey(session));
      for (const key of cache.keys()) if (!keys.includes(key)) cache.delete(key);

      const tracks: FleetTrack[] = [];
      for (const [index, session] of members.entries()) {
        let track = cache.get(keys[index]);
        if (!track) {
          const input = await runWithYields(loadSessionInput(repositories, session), clock);
          track = await runWithYields(createFleetTrack(session.id, input), clock);
        }
        if (signal?.aborted) return null;
        cache.set(keys[index], track);
        tracks.push(track);
        onProgress?.(tracks.length, members.length);
      }
      return tracks;
    },
  };
}
