import { sliceManoeuvre } from '../manoeuvres/measureManoeuvre';
import type { MeasuredTurn } from '../manoeuvres/types';
import type { PolarLookup } from '../polar/types';
import { isUnderWay } from '../track/velocity';
import { classifyPointOfSail } from '../wind/windAngles';
import type { Sample } from '../track/sample';

// These functions assign to the samples, because copying a long track at each step is slow.

export function assignTargets(samples: Sample[], polar: PolarLookup): void {
  for (const sample of samples) {
    const { sogKn, twaDeg, twsKn } = sample;
    if (!sample.isSailing || sogKn === null || twaDeg === null || twsKn === null) continue;
    const target = polar.getTarget(twsKn, twaDeg);
    if (target) {
      sample.pctPolar = (100 * (sample.stwKn ?? sogKn)) / target.speedKn;
      sample.isTargetEstimated = target.isEstimated;
    }
    const pointOfSail = classifyPointOfSail(twaDeg);
    if (pointOfSail !== 'reach') sample.vmgTarget = polar.getVmgTarget(twsKn, pointOfSail);
  }
}

export function assignSteadyFlags(samples: Sample[], manoeuvres: MeasuredTurn[]): void {
  for (const sample of samples) sample.isSteady = sample.isSailing && isUnderWay(sample);
  for (const manoeuvre of manoeuvres) {
    for (const sample of sliceManoeuvre(samples, manoeuvre)) sample.isSteady = false;
  }
}
