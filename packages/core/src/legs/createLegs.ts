import { MAX_BROAD_REACH_TWA_DEG } from '../races/sections';
import type { LegKind, ResolvedRace } from '../races/types';
import { mapInSteps, runInSequence, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import type { PointOfSail } from '../wind/types';
import { classifyPointOfSail } from '../wind/windAngles';
import { classifyLegs } from './classifyLegs';
import { calculateStatistics } from './statistics';
import type { Leg } from './types';

const NO_VMG_TARGETS = { targetSpeedKn: null, targetTwaDeg: null, pctTargetVmg: null };
/** A reach is sailed on one tack except at its marks, and a beat or run at that angle on both. */
const MIN_ONE_TACK_FRACTION = 0.85;
const MIN_CLOSE_REACH_TWA_DEG = 60;

interface LegRange extends TimeRange {
  /** Defaults to the point of sail of the mean |TWA|. */
  type?: PointOfSail;
  /** Defaults to what the boat's own angles show. */
  kind?: LegKind;
}

export function listMarkToMarkRanges({ gunT, finishT, marks, legKinds }: ResolvedRace): LegRange[] {
  const times = [gunT, ...marks.map(({ t }) => t), finishT];
  return times
    .slice(1)
    .map((endT, index) => ({ startT: times[index], endT, kind: legKinds?.[index] }));
}

function classifyKind(type: PointOfSail, avgTwaDeg: number, samples: Sample[]): LegKind {
  const portFraction = samples.filter(({ twaDeg }) => (twaDeg ?? 0) > 0).length / samples.length;
  const isOnOneTack = Math.max(portFraction, 1 - portFraction) >= MIN_ONE_TACK_FRACTION;
  if (type === 'upwind')
    return isOnOneTack && avgTwaDeg >= MIN_CLOSE_REACH_TWA_DEG ? 'reach' : 'beat';
  if (type === 'downwind')
    return isOnOneTack && avgTwaDeg <= MAX_BROAD_REACH_TWA_DEG ? 'reach' : 'run';
  return 'reach';
}

/** A range without a wind direction gives no leg. */
function* measureLegs(
  samples: Sample[],
  ranges: LegRange[],
  raceNumber: number | null,
): Steps<Omit<Leg, 'index'>[]> {
  const countsByKind = { beat: 0, reach: 0, run: 0 };
  const legs = yield* mapInSteps(ranges, ({ kind: sharedKind, ...range }) => {
    // The sample at `startT` covers the time before the leg.
    const legSamples = sliceByTime(samples, range).filter(
      ({ t, isSailing }) => isSailing && t > range.startT,
    );
    const statistics = calculateStatistics(legSamples);
    if (statistics.avgTwaDeg === null) {
      // The later legs keep the names that they have in the fleet.
      if (sharedKind) countsByKind[sharedKind] += 1;
      return [];
    }
    const type = range.type ?? classifyPointOfSail(statistics.avgTwaDeg);
    const kind = sharedKind ?? classifyKind(type, statistics.avgTwaDeg, legSamples);
    countsByKind[kind] += 1;
    return {
      ...range,
      type,
      raceNumber,
      name: { kind, number: countsByKind[kind] },
      ...statistics,
      ...(kind === 'reach' && NO_VMG_TARGETS),
    };
  });
  return legs.flat();
}

/** Returns the legs from mark to mark, with indices that count through all of `races`. */
export function* createRaceLegs(samples: Sample[], races: ResolvedRace[]): Steps<Leg[]> {
  const legsByRace = yield* runInSequence(
    races.map((race) => measureLegs(samples, listMarkToMarkRanges(race), race.number)),
  );
  return legsByRace.flat().map((leg, index) => ({ index, ...leg }));
}

/** Returns the legs of a session without races, which the wind angle alone gives. */
export function* createAngleLegs(samples: Sample[], sailingRuns: Sample[][]): Steps<Leg[]> {
  const ranges = classifyLegs(sailingRuns);
  yield;
  return (yield* measureLegs(samples, ranges, null)).map((leg, index) => ({ index, ...leg }));
}

/** `legs` may be those of one race, whose first index need not be 0. */
export function findLeg(legs: readonly Leg[], legIndex: number): Leg | null {
  return legs.find(({ index }) => index === legIndex) ?? null;
}
