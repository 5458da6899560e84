import {
  calculateBandProgress,
  clusterVenues,
  createHeatmap,
  type BandProgress,
  type Heatmap,
  type ProgressSession,
  type Venue,
} from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import { resolveOwnedCopy } from '@/services/boats/boatService';

interface BoatProgress {
  /** Oldest first. */
  sessions: ProgressSession[];
  bands: BandProgress[];
  venues: Venue[];
}

type ProgressRepositories = Pick<ReadOnlyRepositories, 'boats' | 'progress'>;

/** Bounds the cost of a heatmap, and limits it to recent sessions. */
export const MAX_HEATMAP_SESSION_COUNT = 50;

/** An account's copy of an unowned boat includes the sessions of the original. */
export function loadProgress(
  { boats, progress }: ProgressRepositories,
  boatId: string,
): BoatProgress {
  const allBoats = boats.listBoats();
  const boatIds = allBoats
    .filter((boat) => boat.id === boatId || resolveOwnedCopy(allBoats, boat).id === boatId)
    .map(({ id }) => id);
  const sessions = progress.listSessions(boatIds);
  return { sessions, bands: calculateBandProgress(sessions), venues: clusterVenues(sessions) };
}

/** Equal keys give equal heatmaps. */
export function createHeatmapKey({ sessions }: Venue): string {
  return sessions
    .slice(-MAX_HEATMAP_SESSION_COUNT)
    .map(({ id, inputRevision }) => `${id}:${inputRevision}`)
    .join();
}

export function loadHeatmap({ progress }: ProgressRepositories, { sessions }: Venue): Heatmap {
  const sessionIds = sessions.slice(-MAX_HEATMAP_SESSION_COUNT).map(({ id }) => id);
  return createHeatmap(progress.listCells(sessionIds));
}
