import type { SessionInput, SessionReport } from '@luffline/core';

import { getTrackOffsetS } from './buildRace';
import { buildTrack, type TrackStep } from './buildTrack';
import { buildReport } from './buildTrackReport';

/** Returns slow reaching to and fro in one spot, as before a start. */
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
