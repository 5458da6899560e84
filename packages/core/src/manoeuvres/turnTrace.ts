import { normalizeDeg } from '../geometry';
import { calculateMeanHeadingDeg } from '../track/means';
import type { Sample } from '../track/sample';
import { findTimeInterval, sliceAround } from '../track/timeSeries';
import { calculateVmgKn } from '../wind/windAngles';
import { createSpeedTrace } from './speedTrace';
import type { Manoeuvre, SpeedTracePoint } from './types';

/** Its values do not depend on the side turned from, so any two tacks or gybes can be overlaid. */
export interface TurnTracePoint extends SpeedTracePoint {
  /** Positive towards the wind in a tack, and away from it in a gybe. */
  vmgKn: number | null;
  /** From the heading before the turn, in [-90, 270). Positive in the direction of the turn. */
  turnedDeg: number | null;
}

/** Seconds from the time at which the boat crossed the wind. */
export const TRACE_WINDOW_S: [number, number] = [-10, 30];
const ENTRY_WINDOW_S = [-20, -10] as const;

export function createTurnTrace(
  samples: Sample[],
  { t, type, fromSide }: Pick<Manoeuvre, 't' | 'type' | 'fromSide'>,
): TurnTracePoint[] {
  const entryHeadingDeg = calculateMeanHeadingDeg(sliceAround(samples, t, ...ENTRY_WINDOW_S));
  const vmgSign = type === 'tack' ? 1 : -1;
  // The heading increases in a tack from starboard, and in a gybe from port.
  const turnSign = fromSide === 'starboard' ? vmgSign : -vmgSign;

  return createSpeedTrace(samples, t, ...TRACE_WINDOW_S).map(({ offsetS, sogKn }) => {
    const { headingDeg, twaDeg } = findTimeInterval(samples, Math.round(t + offsetS * 1000)).to;
    return {
      offsetS,
      sogKn,
      vmgKn: twaDeg === null ? null : vmgSign * calculateVmgKn(sogKn, twaDeg),
      turnedDeg:
        headingDeg === null || entryHeadingDeg === null
          ? null
          : normalizeDeg(turnSign * (headingDeg - entryHeadingDeg) + 90) - 90,
    };
  });
}
