import type { Clock } from '@/ports/clock';

import type { Database } from './openDatabase';
import { entityChanges, type EntityType } from './schema';

/** Notes user edits for sync. Call it inside the transaction that makes the edit. */
export interface ChangeLog {
  /** Call after the row is written. */
  recordSave(entityType: EntityType, entityId: string): void;
  /** Call before the row is removed. */
  recordDeletion(entityType: EntityType, entityId: string): void;
  /** Call after the session's `deletedAt` is cleared. */
  recordRestore(sessionId: string): void;
}

export function createChangeLog(database: Database, clock: Clock): ChangeLog {
  function recordChange(entityType: EntityType, entityId: string, isDeleted: boolean): void {
    const change = { entityType, entityId, isDeleted, updatedAt: clock.getTimeMs() };
    const target = [entityChanges.entityType, entityChanges.entityId];
    database.insert(entityChanges).values(change).onConflictDoUpdate({ target, set: change }).run();
  }

  return {
    recordSave: (entityType, entityId) => recordChange(entityType, entityId, false),
    recordDeletion: (entityType, entityId) => recordChange(entityType, entityId, true),
    recordRestore: (sessionId) => recordChange('session', sessionId, false),
  };
}
