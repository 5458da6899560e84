import { sum } from 'simple-statistics';

import { WeightedMean } from '../math';
import type { TrackVertex } from '../report/types';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { simplifyTrack } from '../track/simplifyTrack';
import { findRangeAt } from '../track/timeRanges';
import { splitAtRanges } from '../track/timeSeries';
import type { TimeRange } from '../track/types';

const MAX_VERTEX_COUNT = 2000;
const MIN_SECTION_VERTEX_COUNT = 2;
/** A race's map is drawn from the session's vertices, so a race gets more of them a minute. */
const DENSITIES = { racing: 1, sailing: 0.4, excluded: 0.05 };

/** Simplifies each race, each excluded period and each part between them separately. */
function selectVertexSamples(
  samples: Sample[],
  races: TimeRange[],
  excluded: TimeRange[],
): Sample[] {
  if (samples.length <= MAX_VERTEX_COUNT) return samples;
  const sections = splitAtRanges(samples, [...races, ...excluded]);
  const weights = sections.map((section) => {
    const { t, isSailing } = section[0];
    if (!isSailing) return section.length * DENSITIES.excluded;
    const isRacing = findRangeAt(races, t) !== null;
    return section.length * (isRacing ? DENSITIES.racing : DENSITIES.sailing);
  });
  const remainingVertexCount = Math.max(
    MAX_VERTEX_COUNT - sections.length * MIN_SECTION_VERTEX_COUNT,
    0,
  );
  const countPerWeight = remainingVertexCount / sum(weights);
  return sections.flatMap((section, index) =>
    simplifyTrack(section, MIN_SECTION_VERTEX_COUNT + Math.floor(weights[index] * countPerWeight)),
  );
}

/** Each vertex holds the mean speed and % polar of the line that ends at it. */
export function* createVertices(
  samples: Sample[],
  races: TimeRange[],
  excludedPeriods: TimeRange[],
): Steps<TrackVertex[]> {
  let sampleIndex = 0;
  return yield* mapInSteps(selectVertexSamples(samples, races, excludedPeriods), (sample) => {
    const { t, lat, lon, segmentIndex, isSailing } = sample;
    const sog = new WeightedMean();
    const pctPolar = new WeightedMean();
    for (; sampleIndex < samples.length && samples[sampleIndex].t <= t; sampleIndex += 1) {
      sog.add(samples[sampleIndex].sogKn, 1);
      pctPolar.add(samples[sampleIndex].pctPolar, 1);
    }
    return { t, lat, lon, segmentIndex, isSailing, sogKn: sog.value, pctPolar: pctPolar.value };
  });
}
