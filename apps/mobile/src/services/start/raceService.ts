import {
  analyzeSession,
  calculateRemainingS,
  canRecallStart,
  MINUTE_MS,
  sliceByTime,
  type StartLine,
} from '@luffline/core';

import type { Race } from '@/database/schema';
import type { Countdown } from '@/store/timerStores';
import type { RecorderStore } from '@/store/recorderStore';

import type { ServiceContext } from '../context';
import { saveStartLine } from './storedLines';

/** Stores the races that the timer starts. `atMs` is the time of the sailor's tap. */
export interface RaceService {
  /** Returns the race with `raceId` if it is in the session that is being recorded. */
  findLiveRace(raceId: string): Race | null;
  /**
   * Stores the race and the current line, unless the race is already stored. The recording must
   * have begun before the gun, or soon after it.
   */
  startRace(countdown: Countdown): void;
  moveGun(raceId: string, gunT: number): void;
  finishRace(raceId: string, atMs: number): void;
  /** Deletes a race that has not reached its first mark, and offers Undo. */
  discardRecalledRace(raceId: string, atMs: number): void;
}

interface RaceDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'i18n' | 'toastStore'
> {
  recorderStore: RecorderStore;
  findLine(): StartLine | null;
}

/** A recalled boat turns back within this time, and that turn is not a rounding. */
const MIN_FIRST_LEG_MS = 2 * MINUTE_MS;

function isLongAfterGun(gunT: number, t: number): boolean {
  return t > gunT && !canRecallStart(calculateRemainingS(gunT - t));
}

export function createRaceService({
  ports: { ids },
  repositories,
  i18n,
  toastStore,
  recorderStore,
  findLine,
}: RaceDependencies): RaceService {
  const { races, sessions, tracks, windRecords, runTransaction } = repositories;

  function findLiveRace(raceId: string): Race | null {
    const { sessionId } = recorderStore.getState();
    if (!sessionId) return null;
    return races.listRecords(sessionId).find(({ id }) => id === raceId) ?? null;
  }

  function updateLiveRace(raceId: string, changes: Partial<Race>): void {
    const race = findLiveRace(raceId);
    if (race) races.saveRecord({ ...race, ...changes });
  }

  /** Returns the stored line's id. */
  function saveCurrentLine(sessionId: string, t: number): string | null {
    const line = findLine();
    if (!line) return null;
    const id = ids.createId();
    saveStartLine(repositories, { id, sessionId, t }, line);
    return id;
  }

  function hasRoundedMark(race: Race, atMs: number): boolean {
    const { sessionId, gunT } = race;
    const { report } = analyzeSession({
      trackPoints: sliceByTime(tracks.listPoints(sessionId), { startT: gunT, endT: atMs }),
      windRecords: windRecords.listRecords(sessionId),
      polar: null,
      races: [{ ...race, finishT: atMs, line: null }],
    });
    // Without a wind no mark is detected. A recall then lasts as long as sailing out and back.
    if (!report.wind) return atMs - gunT > 2 * MIN_FIRST_LEG_MS;
    return report.races.some(({ marks }) => marks.some(({ t }) => t - gunT > MIN_FIRST_LEG_MS));
  }

  return {
    findLiveRace,

    startRace({ raceId, gunT, sequenceStartT }) {
      const session = sessions.findUnfinishedSession();
      if (!session || isLongAfterGun(gunT, session.startedAt) || findLiveRace(raceId)) return;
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

    moveGun: (raceId, gunT) => updateLiveRace(raceId, { gunT }),
    finishRace: (raceId, atMs) => updateLiveRace(raceId, { finishT: atMs }),

    discardRecalledRace(raceId, atMs) {
      const race = findLiveRace(raceId);
      if (!race || isLongAfterGun(race.gunT, atMs) || hasRoundedMark(race, atMs)) return;
      races.deleteRecord(race);
      toastStore.getState().showToast({
        message: i18n.t('races.recalled'),
        action: { label: i18n.t('common.undo'), onPress: () => races.saveRecord(race) },
      });
    },
  };
}
