import { encodeTrack, splitByDuration, type ImportedTrack, type TrackPoint } from '@luffline/core';
import { longNameSchema, shortNameSchema } from '@luffline/protocol';

import type { Duplicate, ImportCandidate, ImportFile } from '@/store/importStore';

import type { ServiceContext } from '../context';
import { createSessionName } from '../recording/sessionName';
import { createTrackFingerprint, findSessionWithTrack } from '../sessions/trackFingerprint';
import { compareTracks } from './compareTracks';
import { sanitizeText } from './sanitizeText';

/** Returns `candidates` followed by a candidate for `track`. */
type AddCandidate = (candidates: ImportCandidate[], track: ImportedTrack) => ImportCandidate[];

const OUTLINE_INTERVAL_S = 5;

/** An identical copy of a track cannot be imported, unless the stored one is deleted. */
export function isSelectable({ duplicate }: ImportCandidate): boolean {
  return !duplicate?.isIdentical || Boolean(duplicate.session?.deletedAt);
}

function getFileStem(fileName: string): string {
  return fileName.replace(/(\.[a-z]{2,4})?\.(gz|zip)$|\.[a-z]{2,4}$/i, '');
}

/** Creates the candidates of one file, and relates each to the other tracks of its time. */
export function createCandidateAdder(
  { ports, repositories, i18n }: Pick<ServiceContext, 'ports' | 'repositories' | 'i18n'>,
  { id: fileId, file }: ImportFile,
): AddCandidate {
  const { sessions, tracks } = repositories;
  const activeSessions = sessions.listSessions();
  const allSessions = [...activeSessions, ...sessions.listDeletedSessions()];
  const storedOutlines = new Map<string, TrackPoint[]>();

  function getStoredOutline(sessionId: string): TrackPoint[] {
    const outline = storedOutlines.get(sessionId) ?? createOutline(tracks.listPoints(sessionId));
    storedOutlines.set(sessionId, outline);
    return outline;
  }

  function createNames(
    track: ImportedTrack,
  ): Pick<ImportCandidate, 'name' | 'boatName' | 'fileStem'> {
    const fileStem = getFileStem(track.entryName ?? file.name);
    const isOneOfSeveralBoats = track.boatIndex !== null;
    const boatName = (isOneOfSeveralBoats ? track.name : track.boat?.name) ?? '';
    const nameParts = isOneOfSeveralBoats
      ? [track.name, getFileStem(file.name)]
      : [track.name ?? fileStem];
    return {
      fileStem,
      boatName: sanitizeText(boatName, shortNameSchema) || null,
      name:
        sanitizeText(nameParts.filter(Boolean).join(' – '), longNameSchema) ||
        createSessionName(track.points[0].t, i18n.t),
    };
  }

  return (candidates, track) => {
    const { points, channels, boatIndex, entryName, ...details } = track;
    const names = createNames(track);
    const chunks = encodeTrack(points);
    const outline = createOutline(points);
    const startedAt = points[0].t;
    const endedAt = points[points.length - 1].t;
    const identity = { startedAt, endedAt, fingerprint: createTrackFingerprint(chunks) };

    const storedRelations = activeSessions
      .filter((session) => session.startedAt < endedAt && startedAt < (session.endedAt ?? 0))
      .map((session) => ({
        session,
        relation: compareTracks(outline, getStoredOutline(session.id)),
      }));
    const fleet = candidates.filter(
      (other) => compareTracks(outline, other.outline) === 'differentBoats',
    );

    function findDuplicate(): Duplicate | null {
      const identicalSession = findSessionWithTrack(identity, allSessions, tracks);
      const session =
        identicalSession ??
        storedRelations.find(({ relation }) => relation === 'sameSail')?.session;
      if (session) return { isIdentical: identicalSession !== null, name: session.name, session };
      const other = candidates.find(
        (other) => compareTracks(outline, other.outline) === 'sameSail',
      );
      if (!other) return null;
      return {
        isIdentical: other.fingerprint === identity.fingerprint,
        name: other.name,
        session: null,
      };
    }

    // A name identifies a boat across files, unless two boats share it.
    const nameKey = names.boatName && `name/${names.boatName.toLowerCase()}`;
    const isNameUnique = nameKey !== null && fleet.every(({ boatKey }) => boatKey !== nameKey);
    const duplicate = findDuplicate();
    return [
      ...candidates.map((other) => (fleet.includes(other) ? { ...other, isInFleet: true } : other)),
      {
        ...identity,
        ...names,
        id: ports.ids.createId(),
        chunks,
        outline,
        channels,
        details,
        boatKey: isNameUnique ? nameKey : [fileId, entryName, boatIndex].join('/'),
        concurrentBoatIds: storedRelations
          .filter(({ relation }) => relation === 'differentBoats')
          .map(({ session }) => session.boatId),
        isInFleet: boatIndex !== null || fleet.length > 0,
        duplicate,
        // Importing a deleted session restores it. Any other duplicate would count a sail twice.
        isSelected: duplicate === null || Boolean(duplicate.session?.deletedAt),
      },
    ];
  };
}

function createOutline(points: TrackPoint[]): TrackPoint[] {
  return splitByDuration(points, OUTLINE_INTERVAL_S).map(([point]) => point);
}
