import type { RepositoryContext } from './context';

export type TimerSequenceRepository = object;

export function createTimerSequenceRepository(context: RepositoryContext): TimerSequenceRepository {
  return { context };
}
