import type { TrackChunk } from '@luffline/core';
import type { EntityPayload } from '@luffline/protocol';

import type { Entity } from '@/database/repositories/entityRepository';
import type { PackedChunk } from '@/database/schema';

import type { ServiceContext } from '../context';
import { createTrackFingerprint, findSessionWithTrack } from '../sessions/trackFingerprint';
import { listSharedEntities } from './archiveLines';

export interface ArchivedSession {
  entityId: string;
  payload: EntityPayload<'session'>;
  records: Entity[];
  chunks: PackedChunk[];
  /** The first and last of `chunks` before packing, from which the fingerprint is created. */
  endChunks: TrackChunk[];
}

/**
 * Adds what the phone lacks, and overwrites nothing. Each added entity gets a new id, because the
 * archive's id may have a tombstone or belong to another account.
 */
export interface ArchiveRestorer {
  /** Call it once, before the first session. */
  restoreSharedEntities(entities: Entity[]): void;
  /** Returns false when the phone already has the session. */
  restoreSession(session: ArchivedSession): boolean;
}

type BoatPayload = EntityPayload<'boat'>;

/** Ignores class and hull type, which a boat from onboarding may not have been given. */
function hasSameName(first: BoatPayload, second: BoatPayload): boolean {
  return first.isRival === second.isRival && first.name.toLowerCase() === second.name.toLowerCase();
}

function isSameEntity(first: Entity, second: Entity): boolean {
  if (first.entityType !== second.entityType) return false;
  if (first.entityId === second.entityId) return true;
  return first.entityType === 'boat'
    ? hasSameName(first.payload as BoatPayload, second.payload as BoatPayload)
    : JSON.stringify(first.payload) === JSON.stringify(second.payload);
}

export function createArchiveRestorer({
  ports: { ids },
  repositories,
}: Pick<ServiceContext, 'ports' | 'repositories'>): ArchiveRestorer {
  const { boats, entities, runTransaction, sessions, tracks } = repositories;
  const storedSessions = [...sessions.listSessions(), ...sessions.listDeletedSessions()];
  const localIds = new Map<string, string>();

  function getLocalId(archivedId: string): string {
    const localId = localIds.get(archivedId) ?? ids.createId();
    localIds.set(archivedId, localId);
    return localId;
  }

  /** A field whose name ends in `Id` refers to another entity. */
  function mapReferences(payload: Entity['payload']): Entity['payload'] {
    return Object.fromEntries(
      Object.entries(payload).map(([name, value]) => [
        name,
        name.endsWith('Id') && typeof value === 'string' ? getLocalId(value) : value,
      ]),
    );
  }

  function insertEntity({ entityType, entityId, payload }: Entity): void {
    entities.insertEntity({
      entityType,
      entityId: getLocalId(entityId),
      payload: mapReferences(payload),
    });
  }

  /** Fills the empty fields of a boat that has the archived boat's name, as from onboarding. */
  function completeBoat({ entityId, payload }: Entity): void {
    const boat = boats.findBoat(getLocalId(entityId));
    if (!boat || boat.id === entityId) return;
    const missingFields = Object.entries(mapReferences(payload)).filter(
      ([name]) => boat[name as keyof BoatPayload] === null,
    );
    // The hull type is never empty, so it may be the form's default.
    const isUnused = boat.className === null && boats.countSessions(boat.id).activeCount === 0;
    const { hullType } = isUnused ? (payload as BoatPayload) : boat;
    boats.updateBoat(boat.id, { ...Object.fromEntries(missingFields), hullType });
  }

  function restoreSharedEntities(archivedEntities: Entity[]): void {
    const unmatchedEntities = new Set(listSharedEntities(repositories));
    const matchedBoats: Entity[] = [];
    for (const entity of archivedEntities) {
      const localEntity = { ...entity, payload: mapReferences(entity.payload) };
      const match = [...unmatchedEntities].find((stored) => isSameEntity(stored, localEntity));
      if (match) {
        unmatchedEntities.delete(match);
        localIds.set(entity.entityId, match.entityId);
        if (entity.entityType === 'boat') matchedBoats.push(entity);
      } else {
        insertEntity(entity);
      }
    }
    matchedBoats.forEach(completeBoat);
  }

  function restoreSession({
    entityId,
    payload,
    records,
    chunks,
    endChunks,
  }: ArchivedSession): boolean {
    const fingerprint = createTrackFingerprint(endChunks);
    const duplicate = findSessionWithTrack({ ...payload, fingerprint }, storedSessions, tracks);
    if (duplicate?.deletedAt === null) return false;
    runTransaction(() => {
      if (duplicate) return sessions.restoreSession(duplicate.id);
      const id = getLocalId(entityId);
      const boatId = getLocalId(payload.boatId);
      sessions.insertSession(
        { ...payload, id, boatId, chunkCount: null, state: 'finished' },
        { isBackdated: true },
      );
      tracks.insertPackedChunks(id, chunks);
      records.forEach(insertEntity);
    });
    return true;
  }

  return {
    restoreSharedEntities: (archived) => runTransaction(() => restoreSharedEntities(archived)),
    restoreSession,
  };
}
