import { analyzeSession, type RaceRecord, type TrackPoint } from '@luffline/core';

import { NORTHERLY_WIND, START_T, type TrackStep } from './buildTrack';

/** 655 m into `NORTHERLY_WIND` in 300 s, with a tack at 150 s. */
export const BEAT: TrackStep[] = [
  { durationS: 150, headingDeg: 45 },
  { durationS: 150, headingDeg: 315 },
];

/** 648 m downwind in 210 s. */
export const RUN: TrackStep[] = [{ durationS: 210, headingDeg: 180 }];

/** The marks are rounded at 300, 510 and 810 s. */
export const TWO_LAPS = [...BEAT, ...RUN, ...BEAT, ...RUN];

/** Returns the same path as `steps`, which are at 6 kn, sailed at `speedKn`. */
export function changeSpeed(steps: TrackStep[], speedKn: number): TrackStep[] {
  return steps.map((step) => ({
    ...step,
    speedKn,
    durationS: Math.round((step.durationS * 6) / speedKn),
  }));
}

/** Returns the epoch time `offsetS` seconds into a built track. */
export function getTrackTime(offsetS: number): number {
  return START_T + offsetS * 1000;
}

/** Returns the seconds from the start of a built track to `t`. */
export function getTrackOffsetS(t: number): number {
  return (t - START_T) / 1000;
}

export function buildRaceRecord(gunS: number, overrides: Partial<RaceRecord> = {}): RaceRecord {
  const gunT = getTrackTime(gunS);
  return {
    id: `race-${gunS}`,
    gunT,
    finishT: null,
    sequenceStartT: null,
    line: null,
    ...overrides,
  };
}

/** Analyses `trackPoints` without a polar. */
export function analyzeTrack(trackPoints: TrackPoint[], windRecords = NORTHERLY_WIND) {
  return analyzeSession({ trackPoints, windRecords, polar: null });
}

/** Removes the points after `startS` and before `endS` from a track with one point a second. */
export function insertGap(trackPoints: TrackPoint[], startS: number, endS: number): TrackPoint[] {
  return trackPoints.filter((_, second) => second <= startS || second >= endS);
}
