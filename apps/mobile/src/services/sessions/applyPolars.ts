import { applyPolar, type Steps } from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session, StoredAggregates } from '@/database/schema';

/**
 * Updates the Progress of `sessions` to their boats' active polars, without their tracks. They
 * share one commit, because each commit re-runs the queries of every mounted screen.
 */
export function* applyPolars({ polars, progress }: Repositories, sessions: Session[]): Steps<void> {
  const updates: StoredAggregates[] = [];
  for (const { id, boatId } of sessions) {
    const stored = progress.findOutdatedAggregates(id);
    if (!stored) continue;
    const polar = polars.findActivePolar(boatId);
    yield;
    const aggregates = yield* applyPolar(stored, polar);
    updates.push({ ...aggregates, sessionId: id, inputRevision: stored.inputRevision });
  }
  progress.updateAggregates(updates);
}
