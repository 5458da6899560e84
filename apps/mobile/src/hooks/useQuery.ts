import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ReadOnlyRepositories } from '@/database/repositories';

import { useServices } from './useServices';

/**
 * Returns the result of a synchronous database read, and reads again after each commit or when an
 * entry of `dependencies` changes. List every value that `query` closes over.
 */
export function useQuery<Result>(
  query: (repositories: ReadOnlyRepositories) => Result,
  dependencies: (string | number | boolean | null | undefined)[],
): Result {
  const { repositories, databaseStore } = useServices();
  const commitCount = useStore(databaseStore, (state) => state.commitCount);
  const cacheKey = JSON.stringify([commitCount, dependencies]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- cacheKey stands for query's inputs
  return useMemo(() => query(repositories), [repositories, cacheKey]);
}
