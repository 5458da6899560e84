import type { Sample } from '../track/sample';
import { WeightedMean } from '../math';
import type { PointOfSail, TackSide } from '../wind/types';
import { classifyPointOfSail, classifyTackSide } from '../wind/windAngles';
import type { PointOfSailStatistics, SailingStatistics } from './types';

const SECONDS_PER_HOUR = 3600;
/** A mean against the polar is null unless the polar has a target for this much of the time. */
const MIN_TARGET_COVERAGE = 0.5;
const MIN_SINGLE_SOURCE_FRACTION = 0.9;

function classifySpeedSource(waterFraction: number | null): SailingStatistics['polarSpeedSource'] {
  if (waterFraction === null) return null;
  if (waterFraction >= MIN_SINGLE_SOURCE_FRACTION) return 'water';
  return 1 - waterFraction >= MIN_SINGLE_SOURCE_FRACTION ? 'ground' : 'mixed';
}

/** Weights each sample by its `durationS`. VMG values need samples of one point of sail. */
export function calculateStatistics(samples: readonly Sample[]): SailingStatistics {
  const sog = new WeightedMean();
  const vmg = new WeightedMean();
  const pctPolar = new WeightedMean();
  const twa = new WeightedMean();
  const tws = new WeightedMean();
  const heel = new WeightedMean();
  const pitch = new WeightedMean();
  const targetSpeed = new WeightedMean();
  const targetTwa = new WeightedMean();
  const pctTargetVmg = new WeightedMean();
  const estimatedFraction = new WeightedMean();
  const waterSpeedFraction = new WeightedMean();
  let totalDurationS = 0;
  let polarDurationS = 0;
  let vmgTargetDurationS = 0;
  for (const sample of samples) {
    const { durationS, vmgKn, vmgTarget } = sample;
    totalDurationS += durationS;
    sog.add(sample.sogKn, durationS);
    vmg.add(vmgKn, durationS);
    tws.add(sample.twsKn, durationS);
    pitch.add(sample.pitchDeg, durationS);
    if (sample.twaDeg !== null) twa.add(Math.abs(sample.twaDeg), durationS);
    if (sample.heelDeg !== null) heel.add(Math.abs(sample.heelDeg), durationS);
    if (sample.pctPolar !== null) {
      pctPolar.add(sample.pctPolar, durationS);
      polarDurationS += durationS;
      waterSpeedFraction.add(sample.stwKn === null ? 0 : 1, durationS);
      estimatedFraction.add(sample.isTargetEstimated ? 1 : 0, durationS);
    }
    if (vmgTarget !== null && vmgKn !== null) {
      vmgTargetDurationS += durationS;
      targetSpeed.add(vmgTarget.speedKn, durationS);
      targetTwa.add(vmgTarget.twaDeg, durationS);
      pctTargetVmg.add((100 * vmgKn) / vmgTarget.vmgKn, durationS);
    }
  }
  const hasPolar = polarDurationS >= totalDurationS * MIN_TARGET_COVERAGE;
  const hasVmgTarget = vmgTargetDurationS >= totalDurationS * MIN_TARGET_COVERAGE;
  return {
    durationS: totalDurationS,
    distanceNm: ((sog.value ?? 0) * totalDurationS) / SECONDS_PER_HOUR,
    avgSog: sog.value,
    avgVmg: vmg.value,
    avgPctPolar: hasPolar ? pctPolar.value : null,
    polarSpeedSource: hasPolar ? classifySpeedSource(waterSpeedFraction.value) : null,
    avgTwaDeg: twa.value,
    avgTwsKn: tws.value,
    avgHeelDeg: heel.value,
    avgPitchDeg: pitch.value,
    targetSpeedKn: hasVmgTarget ? targetSpeed.value : null,
    targetTwaDeg: hasVmgTarget ? targetTwa.value : null,
    pctTargetVmg: hasVmgTarget ? pctTargetVmg.value : null,
    isTargetEstimated: hasPolar && (estimatedFraction.value ?? 0) > 0.5,
  };
}

type SamplesBySide = Record<TackSide, Sample[]>;

function calculateStatisticsBySide({
  port,
  starboard,
}: SamplesBySide): PointOfSailStatistics[PointOfSail] {
  return {
    port: calculateStatistics(port),
    starboard: calculateStatistics(starboard),
    both: calculateStatistics(port.concat(starboard)),
  };
}

export function calculatePointOfSailStatistics(samples: Sample[]): PointOfSailStatistics {
  const groups: Record<PointOfSail, SamplesBySide> = {
    upwind: { port: [], starboard: [] },
    reach: { port: [], starboard: [] },
    downwind: { port: [], starboard: [] },
  };
  for (const sample of samples) {
    if (!sample.isSteady || sample.twaDeg === null) continue;
    groups[classifyPointOfSail(sample.twaDeg)][classifyTackSide(sample.twaDeg)].push(sample);
  }
  return {
    upwind: calculateStatisticsBySide(groups.upwind),
    reach: calculateStatisticsBySide(groups.reach),
    downwind: calculateStatisticsBySide(groups.downwind),
  };
}
