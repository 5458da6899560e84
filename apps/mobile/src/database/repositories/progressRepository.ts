import type { AggregatedSession, CellAggregate, ProgressSession } from '@luffline/core';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';

import {
  boats,
  polarAggregates,
  progressAggregates,
  sessions,
  type StoredAggregates,
} from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';

export interface ProgressRepository {
  /** The boats' analysed sessions that are not deleted, oldest first. A rival's boat has none. */
  listSessions(boatIds: string[]): ProgressSession[];
  listCells(sessionIds: string[]): CellAggregate[][];
  saveAggregates(aggregates: StoredAggregates): void;
  /** Null unless the session is in state `polarChanged`. `inputRevision` is its current one. */
  findOutdatedAggregates(sessionId: string): (AggregatedSession & { inputRevision: number }) | null;
  /** Also marks each session processed, unless its `inputRevision` has increased in the meantime. */
  updateAggregates(updates: StoredAggregates[]): void;
}

export function createProgressRepository({
  database,
  runTransaction,
}: RepositoryContext): ProgressRepository {
  return {
    listSessions: (boatIds) =>
      database
        .select({
          id: sessions.id,
          name: sessions.name,
          startedAt: sessions.startedAt,
          venueLat: sessions.venueLat,
          venueLon: sessions.venueLon,
          inputRevision: progressAggregates.inputRevision,
          hasWindSpeed: progressAggregates.hasWindSpeed,
          bands: progressAggregates.bands,
        })
        .from(sessions)
        .innerJoin(boats, eq(boats.id, sessions.boatId))
        .innerJoin(progressAggregates, eq(progressAggregates.sessionId, sessions.id))
        .where(
          and(
            inArray(sessions.boatId, boatIds),
            eq(boats.isRival, false),
            isNull(sessions.deletedAt),
            ne(sessions.state, 'downloading'),
            isVisible(sessions),
          ),
        )
        .orderBy(sessions.startedAt)
        .all(),

    listCells: (sessionIds) =>
      database
        .select({ cells: progressAggregates.cells })
        .from(progressAggregates)
        .where(inArray(progressAggregates.sessionId, sessionIds))
        .all()
        .map(({ cells }) => cells),

    saveAggregates: (aggregates) =>
      runTransaction(() => {
        database
          .insert(progressAggregates)
          .values(aggregates)
          .onConflictDoUpdate({ target: progressAggregates.sessionId, set: aggregates })
          .run();
      }),

    findOutdatedAggregates(sessionId) {
      const row = database
        .select({
          inputRevision: sessions.inputRevision,
          aggregates: progressAggregates,
          polarInputs: polarAggregates.polarInputs,
        })
        .from(sessions)
        .innerJoin(progressAggregates, eq(progressAggregates.sessionId, sessions.id))
        .innerJoin(polarAggregates, eq(polarAggregates.sessionId, sessions.id))
        .where(and(eq(sessions.id, sessionId), eq(sessions.state, 'polarChanged')))
        .get();
      return row?.polarInputs ? { ...row, polarInputs: row.polarInputs } : null;
    },

    updateAggregates: (updates) =>
      runTransaction(() => {
        for (const { sessionId, ...values } of updates) {
          database
            .update(progressAggregates)
            .set(values)
            .where(eq(progressAggregates.sessionId, sessionId))
            .run();
          database
            .update(sessions)
            .set({ state: 'processed' })
            .where(
              and(eq(sessions.id, sessionId), eq(sessions.inputRevision, values.inputRevision)),
            )
            .run();
        }
      }),
  };
}
