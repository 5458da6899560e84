import type { Sample } from '../analysis/types';
import { normalizeSignedDeg } from '../geometry';
import { sliceAround } from '../track/timeSeries';
import { ENTRY_START_S, measureManoeuvre, TURN_END_S } from './measureManoeuvre';
import { findSideChanges } from './sideChanges';
import type { Manoeuvre } from './types';

interface TurnTrigger {
  angleDeg: number;
  withinS: number;
}

const FULL_TURN: TurnTrigger = { angleDeg: 60, withinS: 15 };
const SHALLOW_TURN: TurnTrigger = { angleDeg: 30, withinS: 30 };

/** Returns whether the heading changes by more than `angleDeg` in `withinS` seconds near `t`. */
function hasTurn(segment: Sample[], t: number, { angleDeg, withinS }: TurnTrigger): boolean {
  const samples = sliceAround(segment, t, -withinS, withinS);
  return samples.some(({ t: fromT, smoothedHeadingDeg: fromDeg }) =>
    sliceAround(samples, fromT, 0, withinS).some(
      ({ smoothedHeadingDeg: toDeg }) =>
        fromDeg !== null &&
        toDeg !== null &&
        Math.abs(normalizeSignedDeg(toDeg - fromDeg)) > angleDeg,
    ),
  );
}

/** Returns the tacks and gybes of one segment whose samples have a wind direction. */
export function detectManoeuvres(segment: Sample[]): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  for (const { type, fromSide, crossing } of findSideChanges(segment)) {
    const { t, lat, lon } = crossing;
    const isShallow = !hasTurn(segment, t, FULL_TURN);
    if (isShallow && (type === 'tack' || !hasTurn(segment, t, SHALLOW_TURN))) continue;
    const measurements = measureManoeuvre(segment, crossing);
    if (!measurements) continue;
    const previous = manoeuvres.at(-1);
    const overlapsPrevious =
      previous !== undefined && t + ENTRY_START_S * 1000 < previous.t + TURN_END_S * 1000;
    manoeuvres.push({ type, t, lat, lon, fromSide, ...measurements, isShallow, overlapsPrevious });
  }
  return manoeuvres;
}
