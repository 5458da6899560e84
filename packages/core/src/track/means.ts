import { calculateCircularMeanDeg } from '../geometry';
import type { Sample } from './sample';
import { findWindows } from './timeSeries';

export function calculateMeanHeadingDeg(samples: Sample[]): number | null {
  return calculateCircularMeanDeg(
    samples.map(({ headingDeg }) => headingDeg).filter((headingDeg) => headingDeg !== null),
  );
}

/** Both indices are inclusive. */
function calculateMeanSogKn(samples: Sample[], firstIndex: number, lastIndex: number): number {
  let sumKn = 0;
  for (let index = firstIndex; index <= lastIndex; index += 1) sumKn += samples[index].sogKn ?? 0;
  return sumKn / (lastIndex - firstIndex + 1);
}

/** Returns the mean speed in the `windowS` seconds centred on each sample of one segment. */
export function smoothSpeedsKn(samples: Sample[], windowS: number): number[] {
  const { firstIndices, lastIndices } = findWindows(samples, windowS);
  return samples.map((_, index) =>
    calculateMeanSogKn(samples, firstIndices[index], lastIndices[index]),
  );
}
