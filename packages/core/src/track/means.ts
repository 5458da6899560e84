import type { Sample } from './sample';
import { calculateCircularMeanDeg } from '../geometry';
import { visitWindows } from './timeSeries';

export function calculateMeanHeadingDeg(samples: Sample[]): number | null {
  return calculateCircularMeanDeg(
    samples.map(({ headingDeg }) => headingDeg).filter((headingDeg) => headingDeg !== null),
  );
}

/** Returns the mean speed in the `windowS` seconds centred on each sample of one segment. */
export function smoothSpeedsKn(samples: Sample[], windowS: number): number[] {
  const speedsKn: number[] = [];
  visitWindows(samples, windowS, (_index, firstIndex, lastIndex) => {
    let sumKn = 0;
    for (let index = firstIndex; index <= lastIndex; index += 1) sumKn += samples[index].sogKn ?? 0;
    speedsKn.push(sumKn / (lastIndex - firstIndex + 1));
  });
  return speedsKn;
}
