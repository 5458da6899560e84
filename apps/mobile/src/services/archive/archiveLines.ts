import {
  ENTITY_PAYLOAD_SCHEMAS,
  ENTITY_RULES,
  ENTITY_TYPES,
  syncChunkSchema,
  type ParentType,
  type SyncChunk,
} from '@luffline/protocol';
import { z } from 'zod';

import type { Repositories } from '@/database/repositories';
import type { Entity } from '@/database/repositories/entityRepository';

/**
 * Boats, polars and timer sequences come first. Each session follows with its records and then its
 * chunks. The last line shows that the file is whole.
 */
export type ArchiveLine = Entity | Omit<SyncChunk, 'chunkIndex'> | { isEnd: true };

const lineSchema = z.union([
  z.object({ isEnd: z.literal(true) }),
  syncChunkSchema.omit({ chunkIndex: true }),
  ...ENTITY_TYPES.map((entityType) =>
    z.object({
      entityType: z.literal(entityType),
      entityId: z.string(),
      payload: ENTITY_PAYLOAD_SCHEMAS[entityType],
    }),
  ),
]);

/** Returns null for text that is not JSON, or that sync would reject. */
export function parseArchiveLine(text: string): ArchiveLine | null {
  try {
    return lineSchema.safeParse(JSON.parse(text)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Lists the entities of every type whose parent is `parentId`, except sessions. */
function listChildren(
  { entities }: Pick<Repositories, 'entities'>,
  parentType: ParentType | null,
  parentId?: string,
): Entity[] {
  return ENTITY_TYPES.filter(
    (entityType) => entityType !== 'session' && ENTITY_RULES[entityType].parentType === parentType,
  ).flatMap((entityType) => entities.listEntities(entityType, parentId));
}

/** Lists everything that belongs to no session, parents first. */
export function listSharedEntities(repositories: Pick<Repositories, 'entities'>): Entity[] {
  const roots = listChildren(repositories, null);
  const boats = roots.filter(({ entityType }) => entityType === 'boat');
  return [
    ...roots,
    ...boats.flatMap(({ entityId }) => listChildren(repositories, 'boat', entityId)),
  ];
}

/** Yields every visible entity and finished session, and reads one chunk at a time. */
export function* generateArchiveLines(
  repositories: Repositories,
  onProgress: (fraction: number) => void,
): Generator<ArchiveLine> {
  const sessions = repositories.sessions.listSessions();
  yield* listSharedEntities(repositories);
  for (const [index, session] of sessions.entries()) {
    onProgress(index / sessions.length);
    const chunkCount = repositories.tracks.countChunks(session.id);
    const payload = ENTITY_PAYLOAD_SCHEMAS.session.parse({ ...session, chunkCount });
    yield { entityType: 'session', entityId: session.id, payload };
    yield* listChildren(repositories, 'session', session.id);
    for (const columns of repositories.tracks.listChunks(session.id))
      yield { sessionId: session.id, columns };
  }
  yield { isEnd: true };
}
