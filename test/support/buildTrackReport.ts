import {
  analyzeSession,
  type SessionInput,
  type SessionReport,
  type TrackPoint,
} from '@luffline/core';

import { NORTHERLY_WIND } from './buildTrack';

/** Analyses `trackPoints` in `NORTHERLY_WIND` without a polar, unless `input` overrides them. */
export function buildReport(
  trackPoints: TrackPoint[],
  input: Partial<SessionInput> = {},
): SessionReport {
  return analyzeSession({ trackPoints, windRecords: NORTHERLY_WIND, polar: null, ...input }).report;
}
