import {
  summarizeMarine,
  type Debrief,
  type MarineRecord,
  type MarineSummary,
  type SessionAnalysis,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Boat, Session } from '@/database/schema';

import { loadDebrief } from '../debrief/loadDebrief';
import type { Analyzer } from '../sessions/analyzer';

/** The input of the coach request. */
export interface CoachInput {
  analysis: SessionAnalysis;
  debrief: Debrief;
  marineRecords: MarineRecord[];
  /** Null when the input covers the whole session. */
  raceNumber: number | null;
  hullType: Boat['hullType'] | null;
  marine: MarineSummary | null;
}

/** Covers the whole session unless `raceId` is one of its races. Blocks while the track is analysed. */
export function loadCoachInput(
  repositories: Repositories,
  analyzer: Analyzer,
  session: Session,
  raceId: string | null,
): CoachInput {
  const analysis = analyzer.getAnalysis(session, raceId);
  const selectedRace = analysis.report.races.find(({ id }) => id === raceId);
  const timeRange = selectedRace?.timeRange;
  const marineRecords = repositories.marineRecords.listRecords(session.id);
  return {
    analysis,
    debrief: loadDebrief(repositories, session.id, analysis.report, 'pro').debrief,
    raceNumber: selectedRace?.number ?? null,
    hullType: repositories.boats.findBoat(session.boatId)?.hullType ?? null,
    marineRecords,
    marine: summarizeMarine(marineRecords, timeRange),
  };
}
