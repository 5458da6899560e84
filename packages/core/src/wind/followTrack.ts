import { median } from 'simple-statistics';

import { normalizeDeg, normalizeSignedDeg } from '../geometry';
import { MINUTE_MS } from '../math';
import { sliceByTime } from '../track/timeSeries';
import { smoothOffsetsDeg } from './smoothOffsets';
import type { TrackEvidence } from './trackEvidence';
import { passesDirection, resemblesTack, selectTurnsNear, type Turn } from './turns';
import type { WindPoint } from './types';
import { calculateTwaDeg } from './windAngles';

const MIN_TACK_COUNT = 3;
/** A tack turns through the wind, so it passes within an entry's usual error of the anchor. */
const MAX_ANCHOR_ERROR_DEG = 15;
const MAX_TACK_OFFSET_DEG = 60;
const MAX_GYBE_OFFSET_DEG = 30;
const MAX_GYBE_ANGLE_DEG = 110;

/** A course lower than this is taken for a reach, and a higher one for motoring or luffing. */
const MAX_HEADER_DEG = 15;
const MAX_LIFT_DEG = 30;

const TREND_TIME_CONSTANT_MS = 10 * MINUTE_MS;
const SHIFT_TIME_CONSTANT_MS = MINUTE_MS;

function selectTacks(turns: Turn[], twdDeg: number): Turn[] {
  return selectTurnsNear(turns, twdDeg, MAX_TACK_OFFSET_DEG).filter(
    (turn) => resemblesTack(turn) && passesDirection(turn, twdDeg, MAX_ANCHOR_ERROR_DEG),
  );
}

function selectGybes(turns: Turn[], twdDeg: number): Turn[] {
  return selectTurnsNear(turns, twdDeg + 180, MAX_GYBE_OFFSET_DEG).filter(
    (turn) => Math.abs(turn.angleDeg) < MAX_GYBE_ANGLE_DEG && passesDirection(turn, twdDeg + 180),
  );
}

/** Returns the veer that makes a course at `twaDeg` close-hauled, or null if it is too far off. */
function measureShiftDeg(twaDeg: number, closeHauledTwaDeg: number): number | null {
  const headerDeg = Math.abs(twaDeg) - closeHauledTwaDeg;
  if (headerDeg >= MAX_HEADER_DEG || -headerDeg >= MAX_LIFT_DEG) return null;
  return twaDeg > 0 ? headerDeg : -headerDeg;
}

/**
 * Returns the wind direction at each motion sample from `startT` onward, or an empty series if the
 * track has fewer than three tacks. `anchorTwdDeg` identifies the tacks. Their median bisector is
 * the base, nearby tacks and gybes add a trend, and close-hauled courses add the shifts.
 */
export function followTrack(
  evidence: TrackEvidence,
  anchorTwdDeg: number,
  startT: number,
): WindPoint[] {
  const timeRange = { startT, endT: Infinity };
  const turns = sliceByTime(evidence.turns, timeRange);
  const anchorOffsetsDeg = selectTacks(turns, anchorTwdDeg).map(({ bisectorDeg }) =>
    normalizeSignedDeg(bisectorDeg - anchorTwdDeg),
  );
  if (anchorOffsetsDeg.length === 0) return [];
  const baseDeg = anchorTwdDeg + median(anchorOffsetsDeg);
  const tacks = selectTacks(turns, baseDeg);
  if (tacks.length < MIN_TACK_COUNT) return [];

  const motions = sliceByTime(evidence.motions, timeRange);
  const turnOffsetsDeg = new Map<number, number>();
  for (const { t, bisectorDeg } of tacks) {
    turnOffsetsDeg.set(t, normalizeSignedDeg(bisectorDeg - baseDeg));
  }
  for (const { t, bisectorDeg } of selectGybes(turns, baseDeg)) {
    turnOffsetsDeg.set(t, normalizeSignedDeg(bisectorDeg + 180 - baseDeg));
  }
  const trendsDeg = smoothOffsetsDeg(
    motions,
    motions.map(({ t }) => turnOffsetsDeg.get(t) ?? null),
    TREND_TIME_CONSTANT_MS,
  );

  const closeHauledTwaDeg = median(tacks.map(({ angleDeg }) => Math.abs(angleDeg))) / 2;
  const shiftsDeg = smoothOffsetsDeg(
    motions,
    motions.map((motion, index) => {
      if (!evidence.straightMotions.has(motion)) return null;
      const twaDeg = calculateTwaDeg(motion.headingDeg, baseDeg + trendsDeg[index]);
      return measureShiftDeg(twaDeg, closeHauledTwaDeg);
    }),
    SHIFT_TIME_CONSTANT_MS,
  );
  return motions.map(({ t }, index) => ({
    t,
    twdDeg: normalizeDeg(baseDeg + trendsDeg[index] + shiftsDeg[index]),
    twsKn: null,
  }));
}
