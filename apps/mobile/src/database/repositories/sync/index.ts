import type { RepositoryContext } from '../context';

export type SyncRepositories = object;

export function createSyncRepositories(context: RepositoryContext): SyncRepositories {
  return { context };
}
