import { WeightedMean } from '../math';
import { simplifyTrack } from '../track/simplifyTrack';
import type { TrackVertex } from './types';
import type { Sample } from '../track/sample';

const MAX_VERTEX_COUNT = 2000;

/** Each vertex holds the mean speed and % polar of the line that ends at it. */
export function createVertices(samples: Sample[]): TrackVertex[] {
  let sampleIndex = 0;
  return simplifyTrack(samples, MAX_VERTEX_COUNT).map(
    ({ t, lat, lon, segmentIndex, isSailing }) => {
      const sog = new WeightedMean();
      const pctPolar = new WeightedMean();
      for (; sampleIndex < samples.length && samples[sampleIndex].t <= t; sampleIndex += 1) {
        sog.add(samples[sampleIndex].sogKn, 1);
        pctPolar.add(samples[sampleIndex].pctPolar, 1);
      }
      return { t, lat, lon, segmentIndex, isSailing, sogKn: sog.value, pctPolar: pctPolar.value };
    },
  );
}
