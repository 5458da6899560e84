import {
  createStartReport,
  resolveRaces,
  summarizeMarine,
  type MarineSummary,
  type ReviewedRace,
  type ReviewInput,
} from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Boat, Session } from '@/database/schema';

import type { Analyzer } from '../sessions/analyzer';
import { findStartLine } from '../start/storedLines';

/** The input of the findings and of the coach request. */
export interface CoachInput extends ReviewInput {
  races: (ReviewedRace & { number: number })[];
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
  const { samples } = analyzer.getAnalysis(session);
  const allRaces = resolveRaces(repositories.races.listRecords(session.id), samples);
  const selectedRace = allRaces.find(({ id }) => id === raceId);
  const timeRange = selectedRace?.timeRange;
  const marineRecords = repositories.marineRecords.listRecords(session.id);
  return {
    analysis: analyzer.getAnalysis(session, timeRange),
    polar: repositories.polars.findActivePolar(session.boatId),
    races: (selectedRace ? [selectedRace] : allRaces).map((race) => {
      const line = findStartLine(repositories, session.id, race);
      return { ...race, start: createStartReport({ gunT: race.gunT, line, samples }) };
    }),
    raceNumber: selectedRace?.number ?? null,
    hullType: repositories.boats.findBoat(session.boatId)?.hullType ?? null,
    marineRecords,
    marine: summarizeMarine(marineRecords, timeRange),
  };
}
