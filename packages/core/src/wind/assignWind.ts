import { findMaxBy } from '../math';
import type { Sample } from '../track/sample';
import { joinRuns } from '../track/timeSeries';
import { estimateWind } from './estimateWind';
import { fillFromSeries, fillWithValue, splitByRecord } from './fillWind';
import { followTrack } from './followTrack';
import { calculateMeanWind, calculateMeanWinds, hasDirection, type MeanWind } from './meanWind';
import { measureTrackEvidence } from './trackEvidence';
import type { WindEstimate, WindInput, WindOrigin, WindSource } from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';
import { createWindResolver, selectEffectiveRecords } from './windResolver';

/** A masthead unit swings with each wave, and reads wrongly through a turn. */
export const LOGGED_WIND_INTERVAL_S = 30;
const NO_ESTIMATE: WindEstimate = { estimatedTwdDeg: null, candidateTwdsDeg: [] };

/** A direction that applies from `t` onward, unless the track shows a better one near it. */
interface Anchor {
  t: number;
  twdDeg: number;
  source: WindSource;
}

/** The number of samples whose direction came from each source. */
type SampleCounts = Map<WindSource, number>;

function addSampleCount(counts: SampleCounts, source: WindSource, count: number): void {
  if (count > 0) counts.set(source, (counts.get(source) ?? 0) + count);
}

/** Returns the smoothed series of the instrument values on `samples`, and clears those values. */
function extractLoggedWind(samples: Sample[]): MeanWind[] {
  const loggedSamples = samples.filter(({ twdDeg, twsKn }) => twdDeg !== null || twsKn !== null);
  const series = calculateMeanWinds(loggedSamples, LOGGED_WIND_INTERVAL_S);
  for (const sample of loggedSamples) {
    sample.twdDeg = null;
    sample.twsKn = null;
  }
  return series;
}

/** Gives a direction to the samples that `measuredSeries` does not cover. */
function fillFromTrack(
  segments: Sample[][],
  records: Anchor[],
  measuredSeries: MeanWind[],
  counts: SampleCounts,
): WindEstimate {
  const evidence = measureTrackEvidence(segments);
  const measuredDeg = measuredSeries.length > 0 ? calculateMeanWind(measuredSeries).twdDeg : null;
  const estimate =
    records.length > 0 || measuredDeg !== null ? NO_ESTIMATE : estimateWind(evidence);
  const twdDeg = measuredDeg ?? estimate.estimatedTwdDeg;
  const anchors: Anchor[] =
    records.length > 0 || twdDeg === null ? records : [{ t: 0, twdDeg, source: 'estimated' }];

  for (const { record: anchor, startT, samples } of splitByRecord(joinRuns(segments), anchors)) {
    // This reads no later anchor, so a later entry never changes an earlier wind.
    const series = followTrack(evidence, anchor.twdDeg, startT);
    addSampleCount(counts, 'track', fillFromSeries(samples, 'twdDeg', series));
    addSampleCount(counts, anchor.source, fillWithValue(samples, 'twdDeg', anchor.twdDeg));
  }
  return estimate;
}

function assignWindAngles(samples: Sample[]): void {
  for (const sample of samples) {
    if (sample.headingDeg === null || sample.twdDeg === null) continue;
    sample.twaDeg = calculateTwaDeg(sample.headingDeg, sample.twdDeg);
    if (sample.sogKn !== null) sample.vmgKn = calculateVmgKn(sample.sogKn, sample.twaDeg);
  }
}

/**
 * Gives each sample the wind of its best source, with TWA and VMG. The order is the boat's
 * instrument, whose values the samples hold on entry, the fleet, the track around an anchor, and the
 * anchor. The anchor is the wind record in effect, and failing that an estimate.
 */
export function assignWind(segments: Sample[][], input: WindInput): WindOrigin {
  const { windRecords } = input;
  const isExact = input.isWindExact === true && windRecords.length > 0;
  const samples = joinRuns(segments);
  const extractedSeries = extractLoggedWind(samples);
  const loggedSeries = isExact ? [] : extractedSeries;
  const fleetSeries = isExact ? [] : (input.fleetWindSeries ?? []);

  const counts: SampleCounts = new Map();
  addSampleCount(counts, 'instrument', fillFromSeries(samples, 'twdDeg', loggedSeries));
  addSampleCount(counts, 'fleet', fillFromSeries(samples, 'twdDeg', fleetSeries));
  const records = selectEffectiveRecords(windRecords, 'twdDeg');
  let estimate = NO_ESTIMATE;
  if (isExact) {
    for (const { record, ...period } of splitByRecord(samples, records)) {
      addSampleCount(counts, record.source, fillWithValue(period.samples, 'twdDeg', record.twdDeg));
    }
  } else if (samples.some(({ twdDeg }) => twdDeg === null)) {
    estimate = fillFromTrack(segments, records, [...loggedSeries, ...fleetSeries], counts);
  }

  fillFromSeries(samples, 'twsKn', loggedSeries);
  fillFromSeries(samples, 'twsKn', fleetSeries);
  for (const period of splitByRecord(samples, selectEffectiveRecords(windRecords, 'twsKn'))) {
    fillWithValue(period.samples, 'twsKn', period.record.twsKn);
  }

  assignWindAngles(samples);
  const source = counts.size > 0 ? findMaxBy([...counts], ([, count]) => count)[0] : null;
  return {
    ...estimate,
    source: source === 'track' && records.length === 0 ? 'estimated' : source,
    hasShifts: source === 'instrument' || source === 'fleet' || source === 'track',
    loggedSeries: loggedSeries.filter(hasDirection),
    resolveRecordedWind: createWindResolver(windRecords),
  };
}
