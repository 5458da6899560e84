import type { StartLine, TimeRange } from '@luffline/core';

import type { Race } from '@/database/schema';
import type { Countdown } from '@/store/countdownStore';
import type { RecorderStore } from '@/store/recorderStore';

import type { ServiceContext } from '../context';
import { saveStartLine } from './storedLines';

export interface RaceService {
  /** Returns the race with `raceId` if it is in the session that is being recorded. */
  findLiveRace(raceId: string): Race | null;
  /** Stores the race and the current line. Does nothing unless the gun was during a recording. */
  startRace(countdown: Countdown): void;
  /** The race gets the last line that was pinged before its start. */
  addRace(sessionId: string, timeRange: TimeRange): void;
  moveRace(race: Race, timeRange: TimeRange): void;
}

interface RaceDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  recorderStore: RecorderStore;
  findLine(): StartLine | null;
}

export function createRaceService({
  ports: { ids },
  repositories,
  recorderStore,
  findLine,
}: RaceDependencies): RaceService {
  const { races, sessions, startLines, runTransaction } = repositories;

  /** Returns the stored line's id. */
  function saveCurrentLine(sessionId: string, t: number): string | null {
    const line = findLine();
    if (!line) return null;
    const id = ids.createId();
    saveStartLine(repositories, { id, sessionId, t }, line);
    return id;
  }

  function findLineIdAt(sessionId: string, gunT: number): string | null {
    return startLines.listRecords(sessionId).findLast(({ t }) => t <= gunT)?.id ?? null;
  }

  return {
    findLiveRace(raceId) {
      const { sessionId } = recorderStore.getState();
      if (!sessionId) return null;
      return races.listRecords(sessionId).find(({ id }) => id === raceId) ?? null;
    },

    startRace({ raceId, gunT, sequenceStartT }) {
      const session = sessions.findUnfinishedSession();
      if (!session || session.startedAt > gunT) return;
      runTransaction(() =>
        races.saveRecord({
          id: raceId,
          sessionId: session.id,
          gunT,
          finishT: null,
          sequenceStartT,
          startLineId: saveCurrentLine(session.id, gunT),
        }),
      );
    },

    addRace(sessionId, { startT, endT }) {
      races.saveRecord({
        id: ids.createId(),
        sessionId,
        gunT: startT,
        finishT: endT,
        sequenceStartT: null,
        startLineId: findLineIdAt(sessionId, startT),
      });
    },

    moveRace({ id, sessionId, sequenceStartT, startLineId }, { startT, endT }) {
      const wasAddedAfterwards = sequenceStartT === null;
      races.saveRecord({
        id,
        sessionId,
        gunT: startT,
        finishT: endT,
        sequenceStartT: wasAddedAfterwards ? null : Math.min(sequenceStartT, startT),
        startLineId: wasAddedAfterwards ? findLineIdAt(sessionId, startT) : startLineId,
      });
    },
  };
}
