import {
  analyzeSession,
  type RaceRecord,
  type SessionInput,
  type SessionReport,
  type TrackPoint,
} from '@luffline/core';

import { buildTrack, NORTHERLY_WIND, START_T, type TrackStep } from './buildTrack';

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

/** Analyses `trackPoints` in `NORTHERLY_WIND` without a polar, unless `input` overrides them. */
export function buildReport(
  trackPoints: TrackPoint[],
  input: Partial<SessionInput> = {},
): SessionReport {
  return analyzeSession({ trackPoints, windRecords: NORTHERLY_WIND, polar: null, ...input }).report;
}

/** Returns one-minute reaches at 3 kn on reciprocal headings, as before a start. */
export function buildWaiting(minuteCount: number): TrackStep[] {
  return Array.from({ length: minuteCount }, (_, index) => ({
    durationS: 60,
    headingDeg: index % 2 === 0 ? 90 : 270,
    speedKn: 3,
  }));
}

export function buildStop(durationS: number): TrackStep {
  return { durationS, headingDeg: 45, speedKn: 0 };
}

export function reportSteps(steps: TrackStep[], input: Partial<SessionInput> = {}): SessionReport {
  return buildReport(buildTrack(steps), input);
}

/** Returns the gun and finish of each race, in seconds from the start of the track. */
export function listRaceOffsetsS({ races }: SessionReport): number[][] {
  return races.map(({ gunT, finishT }) => [gunT, finishT].map(getTrackOffsetS));
}

export function listLegNames({ legs }: SessionReport): string[] {
  return legs.map(({ name }) => `${name.kind} ${name.number}`);
}
