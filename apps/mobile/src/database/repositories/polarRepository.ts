import type { SpeedCounts } from '@luffline/core';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import { boats, polarAggregates, polars, sessions, type Polar } from '../schema';
import type { RepositoryContext } from './context';

export interface PolarRepository {
  /** Ordered by name. */
  listPolars(boatId: string): Polar[];
  findActivePolar(boatId: string): Polar | null;
  /** Inserts or updates. New targets in the active polar queue the boat's sessions for an update. */
  savePolar(polar: Polar): void;
  deletePolar(polarId: string): void;
  /** Null while the session waits for analysis. */
  findSpeedCounts(sessionId: string): SpeedCounts | null;
  /** The caller packs the inputs, because a long track's would block the transaction. */
  saveAggregates(sessionId: string, speedCounts: SpeedCounts, packedPolarInputs: Uint8Array): void;
}

export function createPolarRepository({
  database,
  runTransaction,
  changeLog,
}: RepositoryContext): PolarRepository {
  const findActivePolar: PolarRepository['findActivePolar'] = (boatId) =>
    database
      .select(getTableColumns(polars))
      .from(boats)
      .innerJoin(polars, eq(polars.id, boats.activePolarId))
      .where(eq(boats.id, boatId))
      .get() ?? null;

  return {
    findActivePolar,

    listPolars: (boatId) =>
      database.select().from(polars).where(eq(polars.boatId, boatId)).orderBy(polars.name).all(),

    savePolar: (polar) =>
      runTransaction(() =>
        changeLog.saveEntity({ entityType: 'polar', entityId: polar.id }, polar),
      ),

    deletePolar: (entityId) =>
      runTransaction(() => changeLog.deleteEntity({ entityType: 'polar', entityId })),

    findSpeedCounts: (sessionId) =>
      database
        .select({ speedCounts: polarAggregates.speedCounts })
        .from(polarAggregates)
        .innerJoin(sessions, eq(sessions.id, polarAggregates.sessionId))
        .where(and(eq(sessions.id, sessionId), ne(sessions.state, 'finished')))
        .get()?.speedCounts ?? null,

    saveAggregates: (sessionId, speedCounts, packedPolarInputs) =>
      runTransaction(() => {
        database.delete(polarAggregates).where(eq(polarAggregates.sessionId, sessionId)).run();
        const polarInputs = sql`${packedPolarInputs}`;
        database.insert(polarAggregates).values({ sessionId, speedCounts, polarInputs }).run();
      }),
  };
}
