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

interface BoatProgress {
  /** Oldest first. */
  sessions: ProgressSession[];
  bands: BandProgress[];
  venues: Venue[];
}

type ProgressRepositories = Pick<ReadOnlyRepositories, 'progress'>;

/** Bounds the cost of a heatmap, and limits it to recent sessions. */
export const MAX_HEATMAP_SESSION_COUNT = 50;

export function loadProgress({ progress }: ProgressRepositories, boatId: string): BoatProgress {
  const sessions = progress.listSessions(boatId);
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
