import type { PolarGrid } from '@luffline/core';
import { eq, getTableColumns } from 'drizzle-orm';

import { boats, polars, sessions, type Polar } from '../schema';
import type { RepositoryContext } from './context';
import { invalidateAnalyses } from './invalidateAnalyses';

export interface PolarRepository {
  /** Ordered by name. */
  listPolars(boatId: string): Polar[];
  findActivePolar(boatId: string): Polar | null;
  /** Inserts or updates. New targets in the active polar queue the boat's sessions for analysis. */
  savePolar(polar: Polar): void;
  deletePolar(polarId: string): void;
}

function serializeGrid({ twsBins, twaBins, targets }: PolarGrid): string {
  return JSON.stringify([twsBins, twaBins, targets]);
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
      runTransaction(() => {
        const activePolar = findActivePolar(polar.boatId);
        database
          .insert(polars)
          .values(polar)
          .onConflictDoUpdate({ target: polars.id, set: polar })
          .run();
        changeLog.recordSave('polar', polar.id);
        if (activePolar?.id === polar.id && serializeGrid(activePolar) !== serializeGrid(polar)) {
          invalidateAnalyses(database, eq(sessions.boatId, polar.boatId));
        }
      }),

    deletePolar: (polarId) =>
      runTransaction(() => {
        changeLog.recordDeletion('polar', polarId);
        database.delete(polars).where(eq(polars.id, polarId)).run();
      }),
  };
}
