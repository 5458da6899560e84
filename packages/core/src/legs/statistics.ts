import type { Sample } from '../track/sample';
import type { PointOfSail, TackSide } from '../wind/types';
import { classifyPointOfSail, classifyTackSide } from '../wind/windAngles';
import type { PointOfSailStatistics, SailingStatistics } from './types';

const SECONDS_PER_HOUR = 3600;
/** A mean of STW, or against the polar, is null unless it covers this fraction of the time. */
const MIN_COVERAGE = 0.5;
const MIN_SINGLE_SOURCE_FRACTION = 0.9;

function classifySpeedSource(waterFraction: number | null): SailingStatistics['polarSpeedSource'] {
  if (waterFraction === null) return null;
  if (waterFraction >= MIN_SINGLE_SOURCE_FRACTION) return 'water';
  return 1 - waterFraction >= MIN_SINGLE_SOURCE_FRACTION ? 'ground' : 'mixed';
}

/** Each value is summed over time, and each `...S` is the time for which its group is known. */
const EMPTY_SUMS = {
  durationS: 0,
  sogS: 0,
  sog: 0,
  stwS: 0,
  stw: 0,
  twsS: 0,
  tws: 0,
  twaS: 0,
  twa: 0,
  vmgS: 0,
  vmg: 0,
  heelS: 0,
  heel: 0,
  pitchS: 0,
  pitch: 0,
  polarS: 0,
  pctPolar: 0,
  estimatedTargetS: 0,
  waterSpeedS: 0,
  targetS: 0,
  targetSpeed: 0,
  targetTwa: 0,
  pctTargetVmg: 0,
};

type Sums = typeof EMPTY_SUMS;

/** Plain sums, because a `WeightedMean` call for each value doubles the time without a JIT. */
function sumSamples(samples: readonly Sample[]): Sums {
  const sums = { ...EMPTY_SUMS };
  for (let index = 0; index < samples.length; index += 1) {
    const sample = samples[index];
    const { durationS, sogKn, twsKn, twaDeg, vmgKn, heelDeg, pitchDeg, pctPolar, vmgTarget } =
      sample;
    sums.durationS += durationS;
    if (sogKn !== null) {
      sums.sogS += durationS;
      sums.sog += sogKn * durationS;
    }
    if (sample.stwKn !== null) {
      sums.stwS += durationS;
      sums.stw += sample.stwKn * durationS;
    }
    if (twsKn !== null) {
      sums.twsS += durationS;
      sums.tws += twsKn * durationS;
    }
    if (twaDeg !== null) {
      sums.twaS += durationS;
      sums.twa += Math.abs(twaDeg) * durationS;
    }
    if (vmgKn !== null) {
      sums.vmgS += durationS;
      sums.vmg += vmgKn * durationS;
    }
    if (heelDeg !== null) {
      sums.heelS += durationS;
      sums.heel += Math.abs(heelDeg) * durationS;
    }
    if (pitchDeg !== null) {
      sums.pitchS += durationS;
      sums.pitch += pitchDeg * durationS;
    }
    if (pctPolar !== null) {
      sums.polarS += durationS;
      sums.pctPolar += pctPolar * durationS;
      if (sample.isTargetEstimated) sums.estimatedTargetS += durationS;
      if (sample.stwKn !== null) sums.waterSpeedS += durationS;
    }
    if (vmgTarget !== null && vmgKn !== null) {
      sums.targetS += durationS;
      sums.targetSpeed += vmgTarget.speedKn * durationS;
      sums.targetTwa += vmgTarget.twaDeg * durationS;
      sums.pctTargetVmg += ((100 * vmgKn) / vmgTarget.vmgKn) * durationS;
    }
  }
  return sums;
}

function addSums(parts: Sums[]): Sums {
  const sums = { ...EMPTY_SUMS };
  for (const key of Object.keys(sums) as (keyof Sums)[]) {
    for (const part of parts) sums[key] += part[key];
  }
  return sums;
}

function divideSum(sum: number, durationS: number): number | null {
  return durationS > 0 ? sum / durationS : null;
}

/** Returns `coveredS`, or 0 if it is too small a part of `durationS` for a mean against the polar. */
export function applyMinCoverage(coveredS: number, durationS: number): number {
  return coveredS >= durationS * MIN_COVERAGE ? coveredS : 0;
}

function createStatistics(sums: Sums): SailingStatistics {
  const { durationS } = sums;
  const polarS = applyMinCoverage(sums.polarS, durationS);
  const targetS = applyMinCoverage(sums.targetS, durationS);
  const avgSog = divideSum(sums.sog, sums.sogS);
  return {
    durationS,
    distanceNm: ((avgSog ?? 0) * durationS) / SECONDS_PER_HOUR,
    avgSog,
    avgStwKn: divideSum(sums.stw, applyMinCoverage(sums.stwS, durationS)),
    avgVmg: divideSum(sums.vmg, sums.vmgS),
    avgPctPolar: divideSum(sums.pctPolar, polarS),
    polarSpeedSource: classifySpeedSource(divideSum(sums.waterSpeedS, polarS)),
    avgTwaDeg: divideSum(sums.twa, sums.twaS),
    avgTwsKn: divideSum(sums.tws, sums.twsS),
    avgHeelDeg: divideSum(sums.heel, sums.heelS),
    avgPitchDeg: divideSum(sums.pitch, sums.pitchS),
    targetSpeedKn: divideSum(sums.targetSpeed, targetS),
    targetTwaDeg: divideSum(sums.targetTwa, targetS),
    pctTargetVmg: divideSum(sums.pctTargetVmg, targetS),
    isTargetEstimated: (divideSum(sums.estimatedTargetS, polarS) ?? 0) > 0.5,
  };
}

/** Weights each sample by its `durationS`. VMG values need samples of one point of sail. */
export function calculateStatistics(samples: readonly Sample[]): SailingStatistics {
  return createStatistics(sumSamples(samples));
}

type BySide<Value> = Record<TackSide, Value>;

/** The sums of a part of a track. Parts are added, so that a race and its session share them. */
export interface SailingSums {
  steady: Record<PointOfSail, BySide<Sums>>;
  /** The sailing samples that are in a turn, are stopped or have no wind angle. */
  other: Sums;
}

export function sumSailingSamples(samples: Sample[]): SailingSums {
  const steadySamples: Record<PointOfSail, BySide<Sample[]>> = {
    upwind: { port: [], starboard: [] },
    reach: { port: [], starboard: [] },
    downwind: { port: [], starboard: [] },
  };
  const otherSamples: Sample[] = [];
  for (const sample of samples) {
    const { twaDeg } = sample;
    if (sample.isSteady && twaDeg !== null) {
      steadySamples[classifyPointOfSail(twaDeg)][classifyTackSide(twaDeg)].push(sample);
    } else if (sample.isSailing) {
      otherSamples.push(sample);
    }
  }
  const sumSides = ({ port, starboard }: BySide<Sample[]>): BySide<Sums> => ({
    port: sumSamples(port),
    starboard: sumSamples(starboard),
  });
  const { upwind, reach, downwind } = steadySamples;
  return {
    steady: { upwind: sumSides(upwind), reach: sumSides(reach), downwind: sumSides(downwind) },
    other: sumSamples(otherSamples),
  };
}

/** Returns `calculateStatistics` of every sailing sample in `parts`. */
export function calculateOverallStatistics(parts: SailingSums[]): SailingStatistics {
  const allSums = parts.flatMap(({ steady, other }) => [
    ...Object.values(steady).flatMap(({ port, starboard }) => [port, starboard]),
    other,
  ]);
  return createStatistics(addSums(allSums));
}

export function calculatePointOfSailStatistics(parts: SailingSums[]): PointOfSailStatistics {
  function calculateBySide(pointOfSail: PointOfSail): PointOfSailStatistics[PointOfSail] {
    const port = addSums(parts.map(({ steady }) => steady[pointOfSail].port));
    const starboard = addSums(parts.map(({ steady }) => steady[pointOfSail].starboard));
    return {
      port: createStatistics(port),
      starboard: createStatistics(starboard),
      both: createStatistics(addSums([port, starboard])),
    };
  }

  return {
    upwind: calculateBySide('upwind'),
    reach: calculateBySide('reach'),
    downwind: calculateBySide('downwind'),
  };
}
