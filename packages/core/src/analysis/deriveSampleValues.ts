import { sliceManoeuvre } from '../manoeuvres/measureManoeuvre';
import type { MeasuredTurn } from '../manoeuvres/types';
import { calculatePctPolar, createTargetFinder, POLAR_INPUT_SCALES } from '../polar/pctPolar';
import type { PolarLookup } from '../polar/types';
import { mapBatchesInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { isUnderWay } from '../track/velocity';
import { classifyPointOfSail } from '../wind/windAngles';

// These functions assign to the samples, because copying a long track at each step is slow.

export function* assignTargets(samples: Sample[], polar: PolarLookup): Steps<void> {
  const { speedKn: speedScale, twsKn: twsScale, twaDeg: twaScale } = POLAR_INPUT_SCALES;
  const findTarget = createTargetFinder(polar);
  yield* mapBatchesInSteps(samples, (batch) => {
    for (const sample of batch) {
      const { sogKn, stwKn, twaDeg, twsKn } = sample;
      if (!sample.isSailing || sogKn === null || twaDeg === null || twsKn === null) continue;
      const target = findTarget(Math.round(twsKn * twsScale), Math.round(twaDeg * twaScale));
      if (target) {
        sample.pctPolar = calculatePctPolar(Math.round((stwKn ?? sogKn) * speedScale), target);
        sample.isTargetEstimated = target.isEstimated;
      }
      const pointOfSail = classifyPointOfSail(twaDeg);
      if (pointOfSail !== 'reach') sample.vmgTarget = polar.getVmgTarget(twsKn, pointOfSail);
    }
  });
}

export function assignSteadyFlags(samples: Sample[], manoeuvres: MeasuredTurn[]): void {
  for (const sample of samples) sample.isSteady = sample.isSailing && isUnderWay(sample);
  for (const manoeuvre of manoeuvres) {
    for (const sample of sliceManoeuvre(samples, manoeuvre)) sample.isSteady = false;
  }
}
