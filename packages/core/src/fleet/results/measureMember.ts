import { sum } from 'simple-statistics';

import type { SessionAnalysis } from '../../analysis/types';
import {
  calculateDistanceM,
  interpolatePosition,
  METRES_PER_SECOND_PER_KN,
  type Position,
} from '../../geometry';
import { listMarkToMarkRanges } from '../../legs/createLegs';
import type { Leg } from '../../legs/types';
import type { Manoeuvre } from '../../manoeuvres/types';
import { clampValue } from '../../math';
import { mapInSteps, type Steps } from '../../steps/runToCompletion';
import type { Sample } from '../../track/sample';
import { getDurationMs, sliceAround, sliceByTime, splitSegments } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';
import { findPositionAt } from '../path';

/** Covers the gun and the crossing of a late starter. */
const START_WINDOW_S = [-20, 180] as const;
/** Shorter chords add each receiver's own noise to the distance sailed. */
const CHORD_DURATION_MS = 8000;
/** The mean speed is unknown if the fixes cover less than this fraction of a time range. */
const MIN_RECORDED_FRACTION = 0.25;
/** A turn cannot lose more than its duration. A larger value has an entry speed from another leg. */
const MAX_TURN_LOSS_S = 30;

interface MeasuredLeg extends TimeRange {
  /** As in the boat's own report. Null if the whole leg was sailed without a fix. */
  leg: Leg | null;
  start: Position;
  end: Position;
  meanPosition: Position;
  sailedM: number;
  manoeuvreCount: number;
  manoeuvreLossS: number;
}

export interface MeasuredRace {
  sessionId: string;
  gunT: number;
  startSamples: Sample[];
  bowOffsetM: number;
  legs: MeasuredLeg[];
}

function listPositions(samples: Sample[], range: TimeRange): Position[] {
  const chordCount = Math.max(Math.ceil(getDurationMs(range) / CHORD_DURATION_MS), 1);
  return Array.from({ length: chordCount + 1 }, (_, index) =>
    findPositionAt(samples, range.startT + (getDurationMs(range) * index) / chordCount),
  );
}

function measureLengthM(positions: Position[]): number {
  return sum(positions.slice(1).map((to, index) => calculateDistanceM(positions[index], to)));
}

/** Through a gap, the boat is taken to have kept its mean speed. Returns 0 if that is unknown. */
export function measureSailedM(samples: Sample[], range: TimeRange): number {
  let recordedM = 0;
  let recordedMs = 0;
  for (const run of splitSegments(sliceByTime(samples, range))) {
    const runRange = { startT: run[0].t, endT: run[run.length - 1].t };
    recordedM += measureLengthM(listPositions(run, runRange));
    recordedMs += getDurationMs(runRange);
  }
  const recordedFraction = recordedMs / getDurationMs(range);
  return recordedFraction >= MIN_RECORDED_FRACTION ? recordedM / recordedFraction : 0;
}

/** Divides each `distanceLostM` by the leg's VMG. A gain is attributed to a gust, and counts as 0 s. */
function measureManoeuvreLossS(manoeuvres: Manoeuvre[], { name, avgVmg }: Leg): number {
  if (name.kind === 'reach' || !avgVmg) return 0;
  const vmgMPerS = Math.abs(avgVmg) * METRES_PER_SECOND_PER_KN;
  const lossesS = manoeuvres.map(({ distanceLostM }) =>
    clampValue((distanceLostM ?? 0) / vmgMPerS, 0, MAX_TURN_LOSS_S),
  );
  return sum(lossesS);
}

function measureLeg({ report, samples }: SessionAnalysis, range: TimeRange): MeasuredLeg {
  const leg = report.legs.find(({ endT }) => endT === range.endT) ?? null;
  const positions = listPositions(samples, range);
  const manoeuvres = sliceByTime(report.manoeuvres, range).filter(
    ({ context }) => context === 'racing' || context === 'quickPair',
  );
  return {
    startT: range.startT,
    endT: range.endT,
    leg,
    start: positions[0],
    end: positions[positions.length - 1],
    sailedM: measureSailedM(samples, range),
    meanPosition: positions.reduce((mean, next, index) =>
      interpolatePosition(mean, next, 1 / (index + 1)),
    ),
    manoeuvreCount: manoeuvres.length,
    manoeuvreLossS: leg ? measureManoeuvreLossS(manoeuvres, leg) : 0,
  };
}

/** Extracts the input of `createFleetReport` from `analysis`, so that its samples can be freed. */
export function* measureMember(
  sessionId: string,
  analysis: SessionAnalysis,
): Steps<MeasuredRace[]> {
  const races: MeasuredRace[] = [];
  for (const race of analysis.report.races) {
    races.push({
      sessionId,
      gunT: race.gunT,
      startSamples: sliceAround(analysis.samples, race.gunT, ...START_WINDOW_S),
      bowOffsetM: race.start?.bowOffsetM ?? 0,
      legs: yield* mapInSteps(listMarkToMarkRanges(race), (range) => measureLeg(analysis, range)),
    });
  }
  return races;
}
