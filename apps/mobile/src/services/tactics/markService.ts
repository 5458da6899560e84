import { findLastRoundings, HOUR_MS, type MarkKind } from '@luffline/core';

import type { LiveStore } from '@/store/liveStore';
import type { Marks, MarkStore, Ping } from '@/store/pingStores';
import type { RecorderStore } from '@/store/recorderStore';

import type { ServiceContext } from '../context';
import { createBowPing, hasExpired } from '../start/pings';

/** Longer than a lap of a course that is sailed twice. */
const MAX_LAP_DURATION_MS = 1.5 * HOUR_MS;

export interface MarkService {
  store: MarkStore;
  /** Puts the mark at the bow, or throws a `CodedError` if the fix is unusable. */
  pingMark(kind: MarkKind): void;
  setMark(kind: MarkKind, mark: Ping | null): void;
  /** Returns where the session in progress last rounded each mark. */
  findRoundings(): Marks;
}

interface MarkDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  liveStore: LiveStore;
  markStore: MarkStore;
  recorderStore: RecorderStore;
}

export function selectCurrentMarks({ windward, leeward }: Marks, nowMs: number): Marks {
  const selectMark = (mark: Ping | null): Ping | null =>
    mark && !hasExpired(mark.t, nowMs) ? mark : null;
  return { windward: selectMark(windward), leeward: selectMark(leeward) };
}

export function createMarkService({
  ports: { clock },
  repositories: { tracks },
  liveStore,
  markStore,
  recorderStore,
}: MarkDependencies): MarkService {
  function setMark(kind: MarkKind, mark: Ping | null): void {
    markStore.setState({ [kind]: mark });
  }

  return {
    store: markStore,
    setMark,
    pingMark: (kind) => setMark(kind, createBowPing(liveStore.getState(), clock.getTimeMs())),

    findRoundings() {
      const { sessionId } = recorderStore.getState();
      const { twdDeg } = liveStore.getState();
      if (sessionId === null || twdDeg === null) return { windward: null, leeward: null };
      const points = tracks.listAppendedPoints(sessionId, clock.getTimeMs() - MAX_LAP_DURATION_MS);
      return findLastRoundings(points, twdDeg);
    },
  };
}
