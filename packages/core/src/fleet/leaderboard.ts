import { sum } from 'simple-statistics';

import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceAlongM,
  calculateDistanceM,
  normalizeDeg,
  type Position,
} from '../geometry';
import { findPositionAt } from './path';
import type { BoatResult, FleetLeg, FleetRace, FleetTrack } from './types';

export interface Standing {
  sessionId: string;
  rank: number;
  /** A boat is `retired` from the last mark that it rounded. */
  status: 'racing' | 'finished' | 'retired';
  /** The leg that the boat is on, or the last one that it was on. */
  legIndex: number;
  /** Behind the leader along the course. Null unless the boat is racing. */
  behindM: number | null;
  /** Behind the leader at the last mark that the boat passed. Null on the first leg. */
  gapS: number | null;
}

/** The distance made along the wind for each metre sailed at 45° to it. */
const LAYLINE_RATIO = Math.SQRT1_2;

/** Returns the direction of progress: into the wind, away from it, or straight down a reach. */
export function calculateAxisDeg({ name, from, to, twdDeg }: FleetLeg): number {
  if (name.kind === 'reach') return calculateBearingDeg(from, to);
  return name.kind === 'beat' ? twdDeg : normalizeDeg(twdDeg + 180);
}

/** Beyond a layline the direct distance decides, so a boat gains nothing by overstanding. */
function calculateRemainingM(leg: FleetLeg, position: Position): number {
  const directM = calculateDistanceM(position, leg.to);
  if (leg.name.kind === 'reach') return directM;
  const alongWindM = calculateDistanceAlongM(position, leg.to, calculateAxisDeg(leg));
  return Math.max(alongWindM, directM * LAYLINE_RATIO);
}

function getStatus({ legs, finishT }: BoatResult, completedCount: number): Standing['status'] {
  if (completedCount < legs.length) return 'racing';
  return finishT === null ? 'retired' : 'finished';
}

/** Returns the boats in their order at `t`. It takes logarithmic time in the length of the tracks. */
export function createLeaderboard(race: FleetRace, tracks: FleetTrack[], t: number): Standing[] {
  const samplesById = new Map(tracks.map(({ sessionId, samples }) => [sessionId, samples]));
  const lengthsM = race.legs.map((leg) => calculateRemainingM(leg, leg.from));
  const entries = race.boats.map((boat) => {
    const completedLegs = boat.legs.filter(({ endT }) => endT <= t);
    const status = getStatus(boat, completedLegs.length);
    const legIndex = Math.min(completedLegs.length, race.legs.length - 1);
    const samples = samplesById.get(boat.sessionId);
    let remainingM = status === 'finished' ? 0 : Number.MAX_VALUE;
    if (status === 'racing' && samples) {
      const laterLegsM = sum(lengthsM.slice(legIndex + 1));
      remainingM =
        calculateRemainingM(race.legs[legIndex], findPositionAt(samples, t)) + laterLegsM;
    }
    const gapS = completedLegs.at(-1)?.gapS ?? null;
    return { sessionId: boat.sessionId, status, legIndex, gapS, remainingM };
  });
  // The sort is stable, so boats that are not racing stay in the order of the results.
  entries.sort((first, second) => first.remainingM - second.remainingM);
  return entries.map(({ remainingM, ...entry }, index) => ({
    ...entry,
    rank: index + 1,
    behindM: entry.status === 'racing' ? remainingM - entries[0].remainingM : null,
  }));
}

/** Returns the ends of the line through `position` on which boats are level on `leg`. */
function createLadderLine(
  leg: FleetLeg,
  position: Position,
  lengthM: number,
): [Position, Position] {
  const axisDeg = calculateAxisDeg(leg);
  return [
    calculateDestination(position, lengthM / 2, axisDeg - 90),
    calculateDestination(position, lengthM / 2, axisDeg + 90),
  ];
}

/** Returns a ladder line every `spacingM` back from the end of `leg`, each as long as the leg. */
export function createLadder(leg: FleetLeg, spacingM: number): [Position, Position][] {
  const lengthM = calculateRemainingM(leg, leg.from);
  const backwardDeg = calculateAxisDeg(leg) + 180;
  return Array.from({ length: Math.floor(lengthM / spacingM) + 1 }, (_, index) =>
    createLadderLine(leg, calculateDestination(leg.to, index * spacingM, backwardDeg), lengthM),
  );
}
