import { timerSequences, type TimerSequence } from '../schema';
import { isVisible } from '../visibility';
import type { RepositoryContext } from './context';

/** The sailor's custom sequences. The built-in ones are not stored. */
export interface TimerSequenceRepository {
  /** Ordered by name. */
  listSequences(): TimerSequence[];
  /** Inserts the sequence, or updates the one that has its id. */
  saveSequence(sequence: TimerSequence): void;
  deleteSequence(sequenceId: string): void;
}

export function createTimerSequenceRepository({
  database,
  runTransaction,
  changeLog,
}: RepositoryContext): TimerSequenceRepository {
  return {
    listSequences: () =>
      database
        .select()
        .from(timerSequences)
        .where(isVisible(timerSequences))
        .orderBy(timerSequences.name)
        .all(),

    saveSequence: ({ id, name, marksMin, voice, horn }) =>
      runTransaction(() =>
        changeLog.saveEntity(
          { entityType: 'timerSequence', entityId: id },
          { name, marksMin, voice, horn },
        ),
      ),

    deleteSequence: (entityId) =>
      runTransaction(() => changeLog.deleteEntity({ entityType: 'timerSequence', entityId })),
  };
}
