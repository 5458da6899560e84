import {
  analyzeSession,
  createLeadResolver,
  createReplay,
  findOverlap,
  mapPair,
  matchSharedLegs,
  selectRaceAnalysis,
  sliceByTime,
  type LeadResolver,
  type Pair,
  type Replay,
  type SessionAnalysis,
  type SessionInput,
  type SharedLeg,
  type WindSource,
} from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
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
  headToHead: HeadToHead | null;
}

interface ComparisonDependencies {
  analyzer: Analyzer;
  repositories: InputRepositories & Pick<ReadOnlyRepositories, 'boats'>;
}

const WIND_PRIORITIES: Record<WindSource, number> = {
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

/** A rival's wind is used only if the sailor has none, so the sailor's values match the summary. */
function selectWindSource(analyses: Pair<SessionAnalysis>, rivalFlags: Pair<boolean>): 0 | 1 {
  const [first, second] = mapPair(analyses, ({ report }) => report.wind);
  if (!first || !second) return second ? 1 : 0;
  if (rivalFlags[0] !== rivalFlags[1]) return rivalFlags[0] ? 1 : 0;
  return WIND_PRIORITIES[second.source] > WIND_PRIORITIES[first.source] ? 1 : 0;
}

/** Returns the input that analyses `session` in the wind of `windSession`. */
function loadInputInWind(
  { analyzer, repositories }: ComparisonDependencies,
  session: Session,
  windSession: Session,
): SessionInput {
  const input = loadSessionInput(repositories, session);
  if (session.id === windSession.id) return input;
  return {
    ...input,
    trackPoints: input.trackPoints.map((point) => ({ ...point, twdDeg: null })),
    fleetWindSeries: analyzer.getAnalysis(windSession).report.windSeries,
    isWindExact: false,
  };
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
  const isOneSession = inputs[0].session.id === inputs[1].session.id;
  const overlap = isOneSession ? null : findOverlap(mapPair(ownAnalyses, ({ samples }) => samples));
  if (!overlap) return { analyses: ownAnalyses, headToHead: null };

  const rivalFlags = mapPair(
    inputs,
    ({ session }) => repositories.boats.findBoat(session.boatId)?.isRival === true,
  );
  const windSourceIndex = selectWindSource(ownAnalyses, rivalFlags);
  const windSession = inputs[windSourceIndex].session;
  const analyses = mapPair(inputs, ({ session, raceId }, index) => {
    const input = loadInputInWind(dependencies, session, windSession);
    // A track without a recorded gun takes the other boat's races, and its choice among them.
    const isSharingRaces = input.races?.length === 0 && raceId === undefined;
    const otherRaces = ownAnalyses[1 - index].report.races
      .filter(({ id, source }) => source === 'recorded' || id === inputs[1 - index].raceId)
      .map((race) => ({ ...race, sequenceStartT: null }));
    const isUnchanged = index === windSourceIndex && (!isSharingRaces || otherRaces.length === 0);
    if (isUnchanged) return ownAnalyses[index];
    const analysis = analyzeSession(isSharingRaces ? { ...input, races: otherRaces } : input);
    return selectRaceAnalysis(analysis, raceId ?? inputs[1 - index].raceId);
  });

  const tracks = mapPair(analyses, ({ samples }) => sliceByTime(samples, overlap));
  const legs = matchSharedLegs(analyses);
  const replay = createReplay(tracks, analyses[0].report.manoeuvres, legs);
  const resolveLead = createLeadResolver(tracks, legs);
  return { analyses, headToHead: replay && { windSourceIndex, replay, legs, resolveLead } };
}
