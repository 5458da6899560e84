import { eq } from 'drizzle-orm';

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
      runTransaction(() => {
        const fields = { name, marksMin, voice, horn };
        database
          .insert(timerSequences)
          .values({ id, ...fields })
          .onConflictDoUpdate({ target: timerSequences.id, set: fields })
          .run();
        changeLog.recordSave('timerSequence', id);
      }),

    deleteSequence: (sequenceId) =>
      runTransaction(() => {
        changeLog.recordDeletion('timerSequence', sequenceId);
        database.delete(timerSequences).where(eq(timerSequences.id, sequenceId)).run();
      }),
  };
}
