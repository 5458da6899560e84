import { sliceManoeuvre } from '../manoeuvres/measureManoeuvre';
import type { MeasuredTurn } from '../manoeuvres/types';
import { assignPctPolar } from '../polar/assignPctPolar';
import type { PolarLookup } from '../polar/types';
import { isUnderWay } from '../track/velocity';
import { classifyPointOfSail } from '../wind/windAngles';
import type { Sample } from '../track/sample';

// These functions assign to the samples, because copying a long track at each step is slow.

export function assignTargets(samples: Sample[], polar: PolarLookup): void {
  const sailingSamples = samples.filter(({ isSailing }) => isSailing);
  assignPctPolar(sailingSamples, polar);
  for (const sample of sailingSamples) {
    const { sogKn, twaDeg, twsKn } = sample;
    if (sogKn === null || twaDeg === null || twsKn === null) continue;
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
