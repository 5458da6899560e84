import { analyzeSession, createDebrief, type SessionInput } from '@luffline/core';
import { STORED_UNITS, type CoachContext } from '@luffline/protocol';

import { createCoachContext } from '@/services/coach/createCoachContext';

/** Returns what the app would send to the coach for a track without marine data or a fleet. */
export function createTrackContext(input: SessionInput): CoachContext {
  return createCoachContext({
    sessionId: '',
    report: analyzeSession(input).report,
    selectedRaceId: null,
    rivalSessionId: null,
    hullType: null,
    units: STORED_UNITS,
    marineRecords: [],
    fleetRaces: [],
    getDebrief: (report) => createDebrief(report).debrief,
  });
}
