import type { EntityType, SyncChange } from '@luffline/protocol';

import { buildChange, buildChunk } from '../buildChanges';
import type { ModelDatabase } from './ModelDatabase';

interface ActionContext {
  database: ModelDatabase;
  /** Unique in a run. It becomes the new id, name or value. */
  stepIndex: number;
  /** Selects among the candidates of the action. */
  targetIndex: number;
  nowMs: number;
}

type UserAction = (context: ActionContext) => void;

/** Returns the whole track of a session. It depends on `startedAt`, so each session's differs. */
export function buildSessionChunks({ entityId: sessionId, payload }: SyncChange) {
  return Array.from({ length: payload.chunkCount }, (_, chunkIndex) =>
    buildChunk({ sessionId, chunkIndex, sogKn: payload.startedAt }),
  );
}

function selectEntity({ database, targetIndex }: ActionContext, entityType: EntityType) {
  const entities = database.listVisibleEntities(entityType);
  return entities.at(targetIndex % entities.length);
}

function selectDeletedSession({ database, targetIndex }: ActionContext) {
  const sessionIds = [...database.deletedSessionIds];
  return database.entities.get(sessionIds.at(targetIndex % sessionIds.length));
}

function addEntity(context: ActionContext, entityType: EntityType, fields = {}) {
  const change = buildChange(entityType, {
    entityId: `${entityType}-${context.stepIndex}`,
    ...fields,
  });
  context.database.saveEdit(change, context.nowMs);
  return change;
}

function createEditAction(entityType: EntityType): UserAction {
  return (context) => {
    const { database, stepIndex, nowMs } = context;
    const entity = selectEntity(context, entityType);
    const fields =
      entityType === 'windRecord' ? { twsKn: stepIndex } : { name: `Name ${stepIndex}` };
    if (entity) database.saveEdit({ ...entity, payload: { ...entity.payload, ...fields } }, nowMs);
  };
}

function createDeleteAction(entityType: EntityType): UserAction {
  return (context) => {
    const entity = selectEntity(context, entityType);
    if (!entity || context.database.isBoatInUse(entity.entityId)) return;
    context.database.saveEdit({ ...entity, payload: null }, context.nowMs);
  };
}

/** Each action does nothing on a device that has no entity for it to act on. */
export const USER_ACTIONS: Record<string, UserAction> = {
  addBoat: (context) => addEntity(context, 'boat'),
  editBoat: createEditAction('boat'),
  deleteBoat: createDeleteAction('boat'),

  addPolar(context) {
    const boat = selectEntity(context, 'boat');
    if (boat) addEntity(context, 'polar', { boatId: boat.entityId });
  },
  editPolar: createEditAction('polar'),
  deletePolar: createDeleteAction('polar'),

  addWindRecord(context) {
    const session = selectEntity(context, 'session');
    if (session) addEntity(context, 'windRecord', { sessionId: session.entityId });
  },
  editWindRecord: createEditAction('windRecord'),
  deleteWindRecord: createDeleteAction('windRecord'),

  addSession(context) {
    const boat = selectEntity(context, 'boat');
    if (!boat) return;
    const session = addEntity(context, 'session', {
      boatId: boat.entityId,
      startedAt: context.stepIndex,
      chunkCount: context.stepIndex % 3,
    });
    for (const chunk of buildSessionChunks(session)) context.database.saveChunk(chunk);
  },
  editSession: createEditAction('session'),
  deleteSession: createDeleteAction('session'),

  changeSessionBoat(context) {
    const session = selectEntity(context, 'session');
    if (!session) return;
    const payload = { ...session.payload, boatId: selectEntity(context, 'boat').entityId };
    context.database.saveEdit({ ...session, payload }, context.nowMs);
  },

  restoreSession(context) {
    const session = selectDeletedSession(context);
    if (!session) return;
    context.database.saveEdit(
      { ...session, restoreCount: session.restoreCount + 1 },
      context.nowMs,
    );
  },

  purgeSession(context) {
    const session = selectDeletedSession(context);
    if (session) context.database.purgeEntity(session.entityId);
  },
};
