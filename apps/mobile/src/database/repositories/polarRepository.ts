import { eq, getTableColumns } from 'drizzle-orm';

import { boats, polars, type Polar } from '../schema';
import type { RepositoryContext } from './context';

export interface PolarRepository {
  findActivePolar(boatId: string): Polar | null;
}

export function createPolarRepository({ database }: RepositoryContext): PolarRepository {
  return {
    findActivePolar: (boatId) =>
      database
        .select(getTableColumns(polars))
        .from(boats)
        .innerJoin(polars, eq(polars.id, boats.activePolarId))
        .where(eq(boats.id, boatId))
        .get() ?? null,
  };
}
