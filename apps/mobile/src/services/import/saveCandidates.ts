import { noteTextsSchema } from '@luffline/protocol';

import type { BoatChoice, ImportCandidate } from '@/store/importStore';

import type { BoatService } from '../boats/boatService';
import type { ServiceContext } from '../context';
import type { SessionServices } from '../sessions';
import { saveSessionRecords } from '../sessions/sessionDetails';
import { sanitizeText } from './sanitizeText';

export interface SaveDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  boats: BoatService;
  sessions: SessionServices;
}

/** Atomically stores `candidates` and their new boats, and returns the id of each one's session. */
export function saveCandidates(
  dependencies: SaveDependencies,
  candidates: ImportCandidate[],
  assignedBoats: Record<string, BoatChoice>,
): string[] {
  const { boats, repositories, sessions } = dependencies;
  const newBoatIds = new Map<string, string>();

  function getBoatId({ id, ...details }: BoatChoice): string {
    if (id !== null) return id;
    const key = `${details.isRival}/${details.name}`;
    const boatId = newBoatIds.get(key) ?? boats.createBoat(details);
    newBoatIds.set(key, boatId);
    return boatId;
  }

  function saveCandidate(candidate: ImportCandidate): string {
    const { id, name, startedAt, endedAt, details, duplicate } = candidate;
    if (duplicate?.session?.deletedAt) {
      sessions.library.restoreSession(duplicate.session.id);
      return duplicate.session.id;
    }

    repositories.sessions.insertSession({
      id,
      name,
      startedAt,
      endedAt,
      boatId: getBoatId(assignedBoats[candidate.boatKey]),
      headingSource: details.headingSource,
      isWindExact: details.isWindExact,
      state: 'finished',
    });
    repositories.tracks.insertPackedChunks(id, candidate.chunks);
    saveSessionRecords(dependencies, id, details);
    const { shape } = noteTextsSchema;
    const noteTexts = {
      result: sanitizeText(details.notes.result, shape.result),
      notes: sanitizeText(details.notes.notes, shape.notes),
      rigSettings: sanitizeText(details.notes.rigSettings, shape.rigSettings),
    };
    sessions.notes.saveNotes(id, noteTexts, []);
    return id;
  }

  return repositories.runTransaction(() => candidates.map(saveCandidate));
}
