import { analyzeFleets, calculateLegGains, type FleetRace, type TrackPoint } from '@luffline/core';
import { sum } from 'simple-statistics';

import type { NamedMember } from '../loadTrackFile';
import type { Timing } from './scoreRaces';

const TOLERANCE_MS = 10_000;

export interface FleetScore {
  /** There is one race, with as many marks as the truth has. */
  hasCourse: boolean;
  gunErrorS: number;
  /** The fraction of the true times that were found to within 10 s. */
  roundingFraction: number;
  finishFraction: number;
  /** The largest difference between a leg's gain and the sum of its causes. */
  maxCauseErrorS: number;
}

function analyzeRaces(members: NamedMember[]): FleetRace[] {
  return analyzeFleets(members).flatMap(({ report }) => report.races);
}

function listEndTs(races: FleetRace[], { sessionId }: NamedMember): number[] {
  const boat = races.at(0)?.boats.find((result) => result.sessionId === sessionId);
  return boat?.legs.map(({ endT }) => endT) ?? [];
}

export function scoreFleet(members: NamedMember[], truth: Timing): FleetScore {
  const races = analyzeRaces(members);
  const calculateFoundFraction = (listTrueTs: (name: string) => number[]): number => {
    const results = members.flatMap((member) =>
      listTrueTs(member.name).map((trueT) =>
        listEndTs(races, member).some((t) => Math.abs(t - trueT) <= TOLERANCE_MS),
      ),
    );
    return results.filter(Boolean).length / results.length;
  };
  const causeErrorsS = races
    .flatMap((race) =>
      race.boats.flatMap(({ sessionId }) => calculateLegGains(race, sessionId, 'median')),
    )
    .map(({ gainS, gainsByCauseS }) => Math.abs(gainS - sum(Object.values(gainsByCauseS))));
  return {
    hasCourse:
      races.length === 1 &&
      races[0].marks.length === truth.boats[members[0].name].roundingTs.length,
    gunErrorS: Math.abs((races.at(0)?.gunT ?? Infinity) - truth.gunT) / 1000,
    roundingFraction: calculateFoundFraction((name) => truth.boats[name].roundingTs),
    finishFraction: calculateFoundFraction((name) => [truth.boats[name].finishT]),
    maxCauseErrorS: Math.max(0, ...causeErrorsS),
  };
}

/** Returns the largest change in a time of `members` when a boat with `trackPoints` is added. */
export function measureDisturbanceS(members: NamedMember[], trackPoints: TrackPoint[]): number {
  const added = { sessionId: 'added', name: 'added', input: { ...members[0].input, trackPoints } };
  const before = analyzeRaces(members);
  const after = analyzeRaces([added, ...members]);
  const changesMs = members.flatMap((member) => {
    const beforeTs = listEndTs(before, member);
    const afterTs = listEndTs(after, member);
    return afterTs.length === beforeTs.length
      ? afterTs.map((t, index) => Math.abs(t - beforeTs[index]))
      : Infinity;
  });
  return Math.max(...changesMs) / 1000;
}
