import type { EntityType, PullResponse, SyncChange, SyncChunk } from '@luffline/protocol';

function getParentId({ payload }: SyncChange): string | undefined {
  return payload?.sessionId ?? payload?.boatId;
}

/**
 * A phone's storage, reduced to what the client rules in docs/api.md need. Like the phone's
 * database, it enforces foreign keys. Entity ids are unique across types.
 */
export class ModelDatabase {
  readonly entities = new Map<string, SyncChange>();
  readonly chunks = new Set<SyncChunk>();
  /** Sessions in Recently deleted, which keep their records and chunks. */
  readonly deletedSessionIds = new Set<string>();
  readonly pendingChanges = new Map<string, SyncChange>();
  readonly pendingChunks = new Set<SyncChunk>();
  cursor = 0;

  listVisibleEntities(entityType?: EntityType) {
    return [...this.entities.values()]
      .filter((entity) => entityType === undefined || entity.entityType === entityType)
      .filter((entity) => !this.deletedSessionIds.has(entity.payload.sessionId ?? entity.entityId));
  }

  listChunks(sessionId: string) {
    return [...this.chunks]
      .filter((chunk) => chunk.sessionId === sessionId)
      .sort((first, second) => first.chunkIndex - second.chunkIndex);
  }

  /** Applies a user's edit or deletion and queues it. */
  saveEdit(edit: SyncChange, nowMs: number) {
    const change = { ...edit, updatedAt: Math.max(nowMs, edit.updatedAt + 1) };
    const isRestore = this.isRestore(change);
    this.applyChange(change);
    this.pendingChanges.set(change.entityId, change);
    if (isRestore) this.requeueSession(change.entityId);
  }

  saveChunk(chunk: SyncChunk) {
    this.chunks.add(chunk);
    this.pendingChunks.add(chunk);
  }

  applyPage({ changes, chunks, revision }: PullResponse) {
    if (changes.some(({ entityId }) => this.pendingChanges.has(entityId))) return;

    const restoredSessions = changes.filter((change) => this.isRestore(change));
    for (const change of changes) this.applyChange(change);
    for (const chunk of chunks) {
      this.assertEntityExists(chunk.sessionId);
      const storedIndexes = this.listChunks(chunk.sessionId).map(({ chunkIndex }) => chunkIndex);
      if (!storedIndexes.includes(chunk.chunkIndex)) this.chunks.add(chunk);
    }
    for (const { entityId } of restoredSessions) this.requeueSession(entityId);
    this.cursor = revision;
  }

  isBoatInUse(boatId: string) {
    return this.listVisibleEntities('session').some((session) => getParentId(session) === boatId);
  }

  /** Removes an entity with its descendants. Only their tombstones stay queued. */
  purgeEntity(entityId: string) {
    for (const child of this.listChildren(entityId)) this.purgeEntity(child.entityId);
    for (const chunk of this.listChunks(entityId)) {
      this.chunks.delete(chunk);
      this.pendingChunks.delete(chunk);
    }
    this.entities.delete(entityId);
    this.deletedSessionIds.delete(entityId);
    if (this.pendingChanges.get(entityId)?.payload) this.pendingChanges.delete(entityId);
  }

  private listChildren(parentId: string) {
    return [...this.entities.values()].filter((entity) => getParentId(entity) === parentId);
  }

  private assertEntityExists(entityId: string) {
    if (!this.entities.has(entityId)) throw new Error(`Foreign key violation: no ${entityId}`);
  }

  private hasCompleteTrack({ entityId, payload }: SyncChange) {
    return this.listChunks(entityId).length === payload.chunkCount;
  }

  private isRestore({ entityId, restoreCount, payload }: SyncChange) {
    const stored = this.entities.get(entityId);
    return payload !== null && stored !== undefined && restoreCount > stored.restoreCount;
  }

  private requeueSession(sessionId: string) {
    for (const record of this.listChildren(sessionId)) {
      this.pendingChanges.set(record.entityId, record);
    }
    for (const chunk of this.listChunks(sessionId)) this.pendingChunks.add(chunk);
  }

  private applyChange(change: SyncChange) {
    const { entityType, entityId, updatedAt, restoreCount, payload } = change;
    const stored = this.entities.get(entityId);
    if (payload !== null) {
      const parentId = getParentId(change);
      if (parentId) this.assertEntityExists(parentId);
      this.entities.set(entityId, change);
      this.deletedSessionIds.delete(entityId);
    } else if (entityType === 'session' && stored && this.hasCompleteTrack(stored)) {
      this.entities.set(entityId, { ...stored, updatedAt, restoreCount });
      this.deletedSessionIds.add(entityId);
    } else if (!this.isBoatInUse(entityId)) {
      this.purgeEntity(entityId);
    }
  }
}
