import {
  CodedError,
  doRangesOverlap,
  type MarkCorrection,
  type ResolvedRace,
  type StartLine,
  type TimeRange,
} from '@luffline/core';

import type { Race } from '@/database/schema';

import type { ServiceContext } from '../context';
import { findLastLine, saveStartLine } from './storedLines';

interface MarkEdit {
  savedMarkCorrections?: MarkCorrection[];
  deletedMarkCorrections?: MarkCorrection[];
}

export interface CourseEdit extends MarkEdit {
  /** Defaults to the last line that was pinged before the gun. Null removes the line. */
  line?: StartLine | null;
}

/** Saving throws a `CodedError` if the race would overlap another recorded one. */
export interface RaceCorrectionService {
  addRace(sessionId: string, timeRange: TimeRange, edit?: CourseEdit): void;
  /** A detected race becomes a recorded one, with a new id. */
  updateRace(sessionId: string, raceId: string, timeRange: TimeRange, edit: CourseEdit): void;
  /** Records no race, so a detected gun or finish remains an estimate. */
  saveMarks(sessionId: string, edit: MarkEdit): void;
  /** Also prevents the race from being detected. Returns the function that undoes the removal. */
  removeRace(sessionId: string, race: Pick<ResolvedRace, 'id' | 'timeRange'>): () => void;
}

export function createRaceCorrectionService({
  ports: { ids },
  repositories,
}: Pick<ServiceContext, 'ports' | 'repositories'>): RaceCorrectionService {
  const { dismissedRaces, markCorrections, races, startLines, runTransaction } = repositories;

  /** Returns the new `startLineId`. A line that `otherRaces` also use is left unchanged. */
  function saveRaceLine(race: Race, line: StartLine | null, otherRaces: Race[]): string | null {
    const { sessionId, gunT, startLineId } = race;
    const isShared = otherRaces.some((other) => other.startLineId === startLineId);
    const ownLineId = isShared ? null : startLineId;
    if (!line) {
      if (ownLineId) startLines.deleteRecord({ id: ownLineId, sessionId });
      return null;
    }
    const id = ownLineId ?? ids.createId();
    saveStartLine(repositories, { id, sessionId, t: gunT }, line);
    return id;
  }

  function saveMarks(sessionId: string, edit: MarkEdit): void {
    const { savedMarkCorrections = [], deletedMarkCorrections = [] } = edit;
    runTransaction(() => {
      for (const correction of savedMarkCorrections) {
        markCorrections.saveRecord({ ...correction, t: Math.round(correction.t), sessionId });
      }
      for (const correction of deletedMarkCorrections) {
        markCorrections.deleteRecord({ ...correction, sessionId });
      }
    });
  }

  function saveRace(
    sessionId: string,
    raceId: string | null,
    timeRange: TimeRange,
    edit: CourseEdit = {},
  ): void {
    const { line = findLastLine(repositories, sessionId, timeRange.startT) } = edit;
    const storedRaces = races.listRecords(sessionId);
    const storedRace = storedRaces.find(({ id }) => id === raceId);
    const otherRaces = storedRaces.filter((other) => other !== storedRace);
    const overlappingRace = otherRaces.find(({ gunT, finishT }) =>
      doRangesOverlap(timeRange, { startT: gunT, endT: finishT ?? gunT + 1 }),
    );
    if (overlappingRace) {
      throw new CodedError('races.errors.overlap', `timeRange overlaps race ${overlappingRace.id}`);
    }

    // Detected times can have a fraction, and a synced time is an integer.
    const gunT = Math.round(timeRange.startT);
    const { id = ids.createId(), sequenceStartT = null, startLineId = null } = storedRace ?? {};
    const race: Race = {
      id,
      sessionId,
      gunT,
      finishT: Math.round(timeRange.endT),
      sequenceStartT: sequenceStartT === null ? null : Math.min(sequenceStartT, gunT),
      startLineId,
    };
    runTransaction(() => {
      races.saveRecord({ ...race, startLineId: saveRaceLine(race, line, otherRaces) });
      saveMarks(sessionId, edit);
    });
  }

  return {
    addRace: (sessionId, timeRange, edit) => saveRace(sessionId, null, timeRange, edit),
    updateRace: saveRace,
    saveMarks,

    removeRace(sessionId, { id, timeRange }) {
      const storedRace = races.listRecords(sessionId).find((race) => race.id === id);
      const dismissal = {
        id: ids.createId(),
        sessionId,
        startT: Math.round(timeRange.startT),
        endT: Math.round(timeRange.endT),
      };
      runTransaction(() => {
        if (storedRace) races.deleteRecord(storedRace);
        dismissedRaces.saveRecord(dismissal);
      });
      return () =>
        runTransaction(() => {
          dismissedRaces.deleteRecord(dismissal);
          if (storedRace) races.saveRecord(storedRace);
        });
    },
  };
}
