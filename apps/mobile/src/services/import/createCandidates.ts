import {
  decodeTrackChunk,
  encodeTrackChunk,
  joinRuns,
  mapInSteps,
  MAX_CHUNK_POINT_COUNT,
  splitByDuration,
  type ImportedTrack,
  type Steps,
  type TrackChunk,
  type TrackPoint,
} from '@luffline/core';
import { longNameSchema, shortNameSchema } from '@luffline/protocol';
import type { TFunction } from 'i18next';

import { packTrackChunk } from '@/database/repositories/trackRepository';
import type { Session } from '@/database/schema';
import type { ImportCandidate, ImportFile } from '@/store/importStore';

import type { ServiceContext } from '../context';
import { createSessionName } from '../recording/sessionName';
import { createTrackFingerprint, findSessionWithTrack } from '../sessions/trackFingerprint';
import { areInSameEvent } from './boatNames';
import { compareTracks, type TrackRelation } from './compareTracks';
import { sanitizeText } from './sanitizeText';

const OUTLINE_INTERVAL_S = 5;

function createOutline(points: TrackPoint[]): TrackPoint[] {
  return splitByDuration(points, OUTLINE_INTERVAL_S).map(([point]) => point);
}

function* encodeInSteps(
  points: TrackPoint[],
): Steps<{ chunks: TrackChunk[]; outline: TrackPoint[] }> {
  const chunks: TrackChunk[] = [];
  const outline: TrackPoint[] = [];
  for (let offset = 0; offset < points.length; offset += MAX_CHUNK_POINT_COUNT) {
    const chunkPoints = points.slice(offset, offset + MAX_CHUNK_POINT_COUNT);
    chunks.push(encodeTrackChunk(chunkPoints));
    outline.push(...createOutline(chunkPoints));
    yield;
  }
  return { chunks, outline };
}

function createNames(
  track: ImportedTrack,
  fileName: string,
  t: TFunction,
): Pick<ImportCandidate, 'name' | 'boatName' | 'fileStem'> {
  const fileStem = fileName.replace(/(\.[a-z]{2,4})?\.(gz|zip)$|\.[a-z]{2,4}$/i, '');
  const isOneOfSeveralBoats = track.boatIndex !== null;
  const boatName = isOneOfSeveralBoats ? track.name : track.boat?.name;
  const nameParts = isOneOfSeveralBoats ? [track.name, fileStem] : [track.name ?? fileStem];
  const name = sanitizeText(nameParts.filter(Boolean).join(' – '), longNameSchema);
  return {
    name: name || createSessionName(track.points[0].t, t),
    boatName: sanitizeText(boatName ?? '', shortNameSchema) || null,
    fileStem,
  };
}

/** Returns a candidate for each of a file's tracks, after comparing it with the stored sessions. */
export function* createCandidates(
  { ports, repositories, i18n }: Pick<ServiceContext, 'ports' | 'repositories' | 'i18n'>,
  { id: fileId, file }: ImportFile,
  importedTracks: ImportedTrack[],
): Steps<ImportCandidate[]> {
  const { sessions, tracks } = repositories;
  const activeSessions = sessions.listSessions();
  const allSessions = [...activeSessions, ...sessions.listDeletedSessions()];
  const hasSeveralEntries = new Set(importedTracks.map(({ entryName }) => entryName)).size > 1;
  const storedOutlines = new Map<string, TrackPoint[]>();

  function* loadOutline(sessionId: string): Steps<TrackPoint[]> {
    const parts = yield* mapInSteps(tracks.listChunks(sessionId), (chunk) =>
      createOutline(decodeTrackChunk(chunk)),
    );
    return joinRuns(parts);
  }

  function* listRelatedSessions(outline: TrackPoint[], relation: TrackRelation): Steps<Session[]> {
    const relatedSessions: Session[] = [];
    for (const session of activeSessions) {
      const { id, startedAt, endedAt } = session;
      if (outline[outline.length - 1].t < startedAt || (endedAt ?? 0) < outline[0].t) continue;
      const storedOutline = storedOutlines.get(id) ?? (yield* loadOutline(id));
      storedOutlines.set(id, storedOutline);
      if (compareTracks(outline, storedOutline) === relation) relatedSessions.push(session);
      yield;
    }
    return relatedSessions;
  }

  const candidates: ImportCandidate[] = [];
  for (const track of importedTracks) {
    const { points, channels, boatIndex, entryName, ...details } = track;
    const { chunks, outline } = yield* encodeInSteps(points);
    const identity = {
      startedAt: points[0].t,
      endedAt: points[points.length - 1].t,
      fingerprint: createTrackFingerprint(chunks),
    };
    const identicalSession = findSessionWithTrack(identity, allSessions, tracks);
    const session =
      identicalSession ?? (yield* listRelatedSessions(outline, 'sameSession')).at(0) ?? null;
    const concurrentSessions = yield* listRelatedSessions(outline, 'differentBoats');

    candidates.push({
      ...identity,
      ...createNames(track, (hasSeveralEntries && entryName) || file.name, i18n.t),
      id: ports.ids.createId(),
      chunks: yield* mapInSteps(chunks, packTrackChunk),
      outline,
      channels,
      details,
      boatKey: [fileId, entryName, boatIndex].join('/'),
      fleetKey: boatIndex === null ? null : fileId,
      concurrentBoatIds: concurrentSessions.map(({ boatId }) => boatId),
      eventBoatIds: activeSessions
        .filter((other) => areInSameEvent(identity, other))
        .map(({ boatId }) => boatId),
      duplicate: session && { isIdentical: identicalSession !== null, name: session.name, session },
      // Importing a deleted session restores it. Any other duplicate would count it twice.
      isSelected: session === null || session.deletedAt !== null,
    });
  }
  return candidates;
}
