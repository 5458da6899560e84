import {
  analyzeSession,
  createLeadResolver,
  createReplay,
  detectSharedLegs,
  findOverlap,
  mapPair,
  selectRaceAnalysis,
  sliceByTime,
  type LeadResolver,
  type Pair,
  type Replay,
  type SessionAnalysis,
  type SessionWind,
  type SharedLeg,
  type TimeRange,
  type WindRecord,
} from '@luffline/core';

import type { Session } from '@/database/schema';

import { loadSessionInput, type Analyzer, type InputRepositories } from '../sessions/analyzer';

/** A session, or one race of it. */
interface ComparisonInput {
  session: Session;
  raceId?: string;
}

/** Two boats that sailed together, on one clock and one wind. */
export interface HeadToHead {
  /** The input whose wind both boats are measured in. */
  windSourceIndex: 0 | 1;
  replay: Replay;
  legs: SharedLeg[];
  resolveLead: LeadResolver;
}

export interface Comparison {
  analyses: Pair<SessionAnalysis>;
  /** Each input's own wind, whichever wind its analysis used. */
  winds: Pair<SessionWind | null>;
  headToHead: HeadToHead | null;
}

interface ComparisonDependencies {
  analyzer: Analyzer;
  repositories: InputRepositories;
}

const WIND_PRIORITIES = {
  none: 0,
  estimated: 1,
  marine: 2,
  manual: 3,
  observed: 3,
  track: 3,
  fleet: 4,
  instrument: 5,
};

/** Whether two different sessions overlap in time. It reads no track. */
export function areConcurrent(first: Session, second: Session): boolean {
  const endT = Math.min(first.endedAt ?? Infinity, second.endedAt ?? Infinity);
  return first.id !== second.id && Math.max(first.startedAt, second.startedAt) < endT;
}

function selectWindSource(winds: Comparison['winds']): 0 | 1 {
  const [first, second] = mapPair(winds, (wind) => WIND_PRIORITIES[wind?.source ?? 'none']);
  return second > first ? 1 : 0;
}

function listWindRecords(
  { repositories }: ComparisonDependencies,
  session: Session,
  wind: SessionWind | null,
): WindRecord[] {
  if (wind?.source !== 'estimated') return repositories.windRecords.listRecords(session.id);
  return [{ ...wind, t: session.startedAt, source: 'observed' }];
}

/** Returns each race within `overlap`, because a lead ends with its race, or else `overlap`. */
function listRacingRanges(analyses: Pair<SessionAnalysis>, overlap: TimeRange): TimeRange[] {
  const rangesByInput = analyses.map(({ report }) =>
    report.races
      .map(({ timeRange }) => timeRange)
      .filter(({ startT, endT }) => startT < overlap.endT && endT > overlap.startT),
  );
  return rangesByInput.find((ranges) => ranges.length > 0) ?? [overlap];
}

/** Blocks in proportion to the length of the tracks. */
export function loadComparison(
  dependencies: ComparisonDependencies,
  inputs: Pair<ComparisonInput>,
): Comparison {
  const { analyzer, repositories } = dependencies;
  const ownAnalyses = mapPair(inputs, ({ session, raceId }) =>
    analyzer.getAnalysis(session, raceId),
  );
  const winds = mapPair(ownAnalyses, ({ report }) => report.wind);
  const isOneSession = inputs[0].session.id === inputs[1].session.id;
  const overlap = isOneSession ? null : findOverlap(mapPair(ownAnalyses, ({ samples }) => samples));
  if (!overlap) return { analyses: ownAnalyses, winds, headToHead: null };

  const windSourceIndex = selectWindSource(winds);
  const windSession = inputs[windSourceIndex].session;
  const windRecords = listWindRecords(dependencies, windSession, winds[windSourceIndex]);
  const analyses = mapPair(inputs, ({ session, raceId }, index) => {
    const input = { ...loadSessionInput(repositories, session), windRecords };
    // A track without a recorded gun takes the other boat's races, and its choice among them.
    const isSharingRaces = input.races?.length === 0 && raceId === undefined;
    const otherRaces = ownAnalyses[1 - index].report.races
      .filter(({ id, source }) => source === 'recorded' || id === inputs[1 - index].raceId)
      .map((race) => ({ ...race, sequenceStartT: null }));
    const analysis = analyzeSession(isSharingRaces ? { ...input, races: otherRaces } : input);
    return selectRaceAnalysis(analysis, raceId ?? inputs[1 - index].raceId);
  });

  const tracks = mapPair(analyses, ({ samples }) => sliceByTime(samples, overlap));
  const legs = listRacingRanges(analyses, overlap).flatMap((timeRange) =>
    detectSharedLegs(analyses, timeRange),
  );
  const replay = createReplay(tracks, analyses[0].report.manoeuvres, legs);
  const resolveLead = createLeadResolver(tracks, legs);
  return { analyses, winds, headToHead: replay && { windSourceIndex, replay, legs, resolveLead } };
}
