import { CodedError, type TrackChunk } from '@luffline/core';
import { ENTITY_RULES, type EntityPayload } from '@luffline/protocol';

import type { Entity } from '@/database/repositories/entityRepository';
import { packTrackChunk } from '@/database/repositories/trackRepository';
import type { PickedFile } from '@/ports/files';

import type { ServiceContext } from '../context';
import { createYieldThrottle } from '../runWithYields';
import { createLineReader, isArchiveFile } from './archiveFile';
import { parseArchiveLine, type ArchiveLine } from './archiveLines';
import { createArchiveRestorer, type ArchivedSession } from './archiveRestorer';

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ArchiveImportResult {
  addedCount: number;
  /** Sessions that the phone already had. */
  existingCount: number;
  /** False when the import was aborted, or when any part of the file was missing or invalid. */
  isComplete: boolean;
}

/** Bounds the text of one session, which is held in memory: about a month of instrument data. */
const MAX_SESSION_TEXT_LENGTH = 150_000_000;
/** Ends the import of a file that is mostly invalid lines. */
const MAX_INVALID_PART_COUNT = 1000;

function addChunk(session: ArchivedSession, chunk: TrackChunk): void {
  session.chunks.push(packTrackChunk(chunk));
  session.endChunks = [session.endChunks.at(0) ?? chunk, chunk];
}

/** Stores each whole session in its own transaction, so an interrupted import can be repeated. */
export async function importArchive(
  context: Pick<ServiceContext, 'ports' | 'repositories'>,
  file: PickedFile,
  { signal, onProgress }: TransferOptions,
): Promise<ArchiveImportResult> {
  if (!(await isArchiveFile(file))) {
    throw new CodedError('archive.errors.notArchive', 'file lacks the gzip header of an archive');
  }
  const reader = createLineReader(file);
  const restorer = createArchiveRestorer(context);
  const result = { addedCount: 0, existingCount: 0, isComplete: false };
  const sharedEntities: Entity[] = [];
  const sharedEntityIds = new Set<unknown>();
  let session: ArchivedSession | null = null;
  let bufferedTextLength = 0;
  let invalidPartCount = 0;

  function storeBufferedLines(): void {
    if (sharedEntities.length > 0) restorer.restoreSharedEntities(sharedEntities.splice(0));
    if (session) {
      if (session.chunks.length !== session.payload.chunkCount) invalidPartCount += 1;
      else result[restorer.restoreSession(session) ? 'addedCount' : 'existingCount'] += 1;
    }
    session = null;
    bufferedTextLength = 0;
  }

  function hasParent(line: ArchiveLine): boolean {
    if ('isEnd' in line) return true;
    const { boatId, sessionId }: Entity['payload'] = 'payload' in line ? line.payload : line;
    return sessionId ? sessionId === session?.entityId : !boatId || sharedEntityIds.has(boatId);
  }

  function handleLine(line: ArchiveLine): void {
    if ('isEnd' in line) {
      storeBufferedLines();
      result.isComplete = invalidPartCount === 0;
    } else if ('columns' in line) {
      if (session) addChunk(session, line.columns);
    } else if (line.entityType === 'session') {
      storeBufferedLines();
      const payload = line.payload as EntityPayload<'session'>;
      session = { entityId: line.entityId, payload, records: [], chunks: [], endChunks: [] };
    } else if (ENTITY_RULES[line.entityType].parentType !== 'session') {
      sharedEntities.push(line);
      sharedEntityIds.add(line.entityId);
    } else {
      session?.records.push(line);
    }
  }

  const yieldIfDue = createYieldThrottle(context.ports.clock, () =>
    onProgress(reader.getReadFraction()),
  );
  while (!signal.aborted) {
    const text = await reader.readLine();
    if (text === null || bufferedTextLength > MAX_SESSION_TEXT_LENGTH) break;
    bufferedTextLength += text.length;
    await yieldIfDue();
    const line = parseArchiveLine(text);
    await yieldIfDue();
    if (line && hasParent(line)) handleLine(line);
    else invalidPartCount += 1;
    if (invalidPartCount > MAX_INVALID_PART_COUNT) break;
    await yieldIfDue();
  }
  storeBufferedLines();
  return result;
}
