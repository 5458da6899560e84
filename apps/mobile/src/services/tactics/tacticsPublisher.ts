import {
  calculateBearingDeg,
  calculateBowPosition,
  calculateDistanceM,
  calculateLaylineTimes,
  createTackTracker,
  type MarkKind,
  type SteadyTack,
} from '@luffline/core';

import type { Clock } from '@/ports/clock';
import type { LiveState, LiveStore } from '@/store/liveStore';
import type { Marks, MarkStore } from '@/store/pingStores';
import {
  createTacticsStore,
  LIFT_HISTORY_INTERVAL_MS,
  LIFT_HISTORY_LENGTH,
  type MarkReading,
  type TacticsState,
  type TacticsStore,
} from '@/store/tacticsStore';

import { selectCurrentMarks } from './markService';

/** With both marks set, the point of sail determines which is next. */
function selectMarkKind({ windward, leeward }: Marks, twaDeg: number | null): MarkKind {
  const isSailingDownwind = Math.abs(twaDeg ?? 0) > 90;
  return leeward && (isSailingDownwind || !windward) ? 'leeward' : 'windward';
}

function createMarkReading(
  marks: Marks,
  live: LiveState,
  tack: SteadyTack | null,
): MarkReading | null {
  const { fix, isFixStale, twaDeg, twdDeg } = live;
  const kind = selectMarkKind(marks, twaDeg);
  const mark = marks[kind];
  if (!mark || !fix || isFixStale) return null;
  const bow = calculateBowPosition(fix, live);
  return {
    kind,
    bearingDeg: calculateBearingDeg(bow, mark),
    distanceM: calculateDistanceM(bow, mark),
    laylineTimes: tack && twdDeg !== null ? calculateLaylineTimes(bow, mark, tack, twdDeg) : null,
  };
}

/** Follows the live store, and keeps the lift, its history and the mark's readings current. */
export function launchTacticsPublisher(
  clock: Clock,
  liveStore: LiveStore,
  markStore: MarkStore,
): TacticsStore {
  const store = createTacticsStore();
  const trackTack = createTackTracker();
  let historyIndex = -Infinity;

  function appendLift(t: number, liftDeg: number | null): TacticsState['liftHistoryDeg'] {
    const { liftHistoryDeg } = store.getState();
    const index = Math.floor(t / LIFT_HISTORY_INTERVAL_MS);
    if (index <= historyIndex) return liftHistoryDeg;
    const gap = Array<null>(Math.min(index - historyIndex - 1, LIFT_HISTORY_LENGTH)).fill(null);
    historyIndex = index;
    return [...liftHistoryDeg, ...gap, liftDeg].slice(-LIFT_HISTORY_LENGTH);
  }

  function publishState(changes: Partial<TacticsState>): void {
    const { tack } = { ...store.getState(), ...changes };
    const marks = selectCurrentMarks(markStore.getState(), clock.getTimeMs());
    store.setState({
      ...changes,
      hasMark: marks.windward !== null || marks.leeward !== null,
      mark: createMarkReading(marks, liveStore.getState(), tack),
    });
  }

  liveStore.subscribe(({ fix, isFixStale, twdDeg }, previousState) => {
    if (!fix || isFixStale) {
      if (!previousState.isFixStale) publishState({ tack: null });
    } else if (fix !== previousState.fix) {
      const tack = trackTack({ ...fix, twdDeg, measuredTwdDeg: fix.twdDeg });
      publishState({ tack, liftHistoryDeg: appendLift(fix.t, tack?.liftDeg ?? null) });
    }
  });
  markStore.subscribe(() => publishState({}));
  publishState({});
  return store;
}
