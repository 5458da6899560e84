import type { RepositoryContext } from './context';

export type ProgressRepository = object;

export function createProgressRepository(context: RepositoryContext): ProgressRepository {
  return { context };
}
