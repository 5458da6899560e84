import { calculateDistanceM, CodedError, type LineEnds, type StartLine } from '@luffline/core';

import type { LiveStore } from '@/store/liveStore';
import type { Ping, LinePingState, LinePingStore } from '@/store/pingStores';
import type { RecorderStore } from '@/store/recorderStore';

import type { ServiceContext } from '../context';
import { createBowPing, createStartLine, selectCurrentPings, type CurrentPings } from './pings';
import { saveStartLine } from './storedLines';

export type LineEnd = keyof LineEnds;

export interface LineService {
  store: LinePingStore;
  findLine(): StartLine | null;
  /** Sets `end` to the bow's position, or throws a `CodedError` if the fix is unusable. */
  pingEnd(end: LineEnd): void;
  /** Undoes a ping. */
  restorePing(end: LineEnd, ping: Ping): void;
  clearLine(): void;
  setDownwindStart(isDownwindStart: boolean): void;
}

interface LineDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  linePingStore: LinePingStore;
  liveStore: LiveStore;
  recorderStore: RecorderStore;
}

export const MIN_LINE_LENGTH_M = 10;

export function createLineService({
  ports: { audio, clock, crashReporter, haptics, ids },
  repositories,
  linePingStore,
  liveStore,
  recorderStore,
}: LineDependencies): LineService {
  const getPings = (): CurrentPings =>
    selectCurrentPings(linePingStore.getState(), clock.getTimeMs());
  const findLine = (): StartLine | null => createStartLine(getPings());

  /** A race keeps the line that it had at its gun. */
  function deleteUnusedLines(sessionId: string): void {
    const { races, startLines } = repositories;
    const storedRaces = races.listRecords(sessionId);
    for (const line of startLines.listRecords(sessionId)) {
      const isUsed = storedRaces.some((race) => race.startLineId === line.id);
      if (!isUsed) startLines.deleteRecord(line);
    }
  }

  /** The session keeps each line, for its summary and for a race that is added afterwards. */
  function updatePings(changes: Partial<LinePingState>): void {
    linePingStore.setState(changes);
    const line = findLine();
    const { sessionId } = recorderStore.getState();
    if (!sessionId) return;
    try {
      const t = clock.getTimeMs();
      if (line) saveStartLine(repositories, { id: ids.createId(), sessionId, t }, line);
      else deleteUnusedLines(sessionId);
    } catch (error) {
      // The live line must work on a full disk. The gun stores it again.
      crashReporter.reportError(error, 'saveStartLine');
    }
  }

  function createPing(otherEnd: Ping | null): Ping {
    const ping = createBowPing(liveStore.getState(), clock.getTimeMs());
    const lengthM = otherEnd ? calculateDistanceM(ping, otherEnd) : Infinity;
    if (lengthM < MIN_LINE_LENGTH_M) {
      throw new CodedError(
        'start.errors.endsTooClose',
        `lengthM must be at least ${MIN_LINE_LENGTH_M}, received ${lengthM}`,
        { minLengthM: MIN_LINE_LENGTH_M },
      );
    }
    return ping;
  }

  return {
    store: linePingStore,
    findLine,

    pingEnd(end) {
      const { pin, boatEnd } = getPings();
      try {
        updatePings({ [end]: createPing(end === 'pin' ? boatEnd : pin) });
      } catch (error) {
        haptics.playHaptic('error');
        audio.playSounds(['ping-rejected']);
        throw error;
      }
      haptics.playHaptic('success');
      audio.playSounds(['ping-accepted']);
    },

    restorePing: (end, ping) => updatePings({ [end]: ping }),
    clearLine: () => updatePings({ pin: null, boatEnd: null }),
    setDownwindStart: (isDownwindStart) =>
      updatePings({ downwindStart: isDownwindStart ? { t: clock.getTimeMs() } : null }),
  };
}
