import { findMaxBy } from '../math';
import { mapBatchesInSteps, mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { joinRuns, splitByDuration } from '../track/timeSeries';
import { estimateWind } from './estimateWind';
import { fillFromSeries, fillWithValue, splitByRecord, type FillCounts } from './fillWind';
import { followTrack } from './followTrack';
import { calculateMeanWind, hasDirection, type MeanWind } from './meanWind';
import { measureTrackEvidence, type TrackEvidence } from './trackEvidence';
import {
  isSeriesSource,
  type WindEstimate,
  type WindInput,
  type WindOrigin,
  type WindSource,
} from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';
import { createWindResolver, selectEffectiveRecords } from './windResolver';

/** A masthead unit swings with each wave, and reads wrongly through a turn. */
export const LOGGED_WIND_INTERVAL_S = 30;
/** More records than this are a series already, and following the track from each would be slow. */
const MAX_ANCHOR_COUNT = 100;
const NO_ESTIMATE: WindEstimate = { estimatedTwdDeg: null, candidateTwdsDeg: [] };

/** A direction that applies from `t` onward, unless the track shows a better one near it. */
interface Anchor {
  t: number;
  twdDeg: number;
  source: WindSource;
}

/** The number of sailing samples whose direction came from each source. */
type SampleCounts = Map<WindSource, number>;

function addSampleCount(
  counts: SampleCounts,
  source: WindSource,
  { filledCount, sailingCount }: FillCounts,
): void {
  if (filledCount > 0) counts.set(source, (counts.get(source) ?? 0) + sailingCount);
}

/** Returns the smoothed series of the instrument values on `samples`, and clears those values. */
function* extractLoggedWind(samples: Sample[]): Steps<MeanWind[]> {
  const loggedSamples = samples.filter(({ twdDeg, twsKn }) => twdDeg !== null || twsKn !== null);
  yield;
  const runs = splitByDuration(loggedSamples, LOGGED_WIND_INTERVAL_S);
  const series = yield* mapInSteps(runs, (run) => calculateMeanWind(run));
  for (const sample of loggedSamples) {
    sample.twdDeg = null;
    sample.twsKn = null;
  }
  return series;
}

function selectAnchors(
  records: Anchor[],
  measuredSeries: MeanWind[],
  estimate: WindEstimate,
): Anchor[] {
  if (records.length > 0) return records;
  // An instrument or a fleet that covers part of the track is better than any estimate.
  const measuredDeg = measuredSeries.length > 0 ? calculateMeanWind(measuredSeries).twdDeg : null;
  const twdDeg = measuredDeg ?? estimate.estimatedTwdDeg;
  return twdDeg === null ? [] : [{ t: 0, twdDeg, source: 'estimated' }];
}

/** Gives a direction to the samples that have none. Without `evidence` it is the anchor's own. */
function* fillFromAnchors(
  allSamples: Sample[],
  anchors: Anchor[],
  evidence: TrackEvidence | null,
  counts: SampleCounts,
): Steps<void> {
  for (const { record: anchor, startT, samples } of splitByRecord(allSamples, anchors)) {
    // This reads no later anchor, so a later entry never changes an earlier wind.
    const series = evidence ? followTrack(evidence, anchor.twdDeg, startT) : [];
    const trackCounts = yield* fillFromSeries(samples, 'twdDeg', series);
    yield;
    addSampleCount(counts, 'track', trackCounts);
    if (trackCounts.filledCount === samples.length) continue;
    addSampleCount(counts, anchor.source, fillWithValue(samples, 'twdDeg', anchor.twdDeg));
  }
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
export function* assignWind(segments: Sample[][], input: WindInput): Steps<WindOrigin> {
  const { windRecords } = input;
  const isExact = windRecords.length > (input.isWindExact ? 0 : MAX_ANCHOR_COUNT);
  const samples = joinRuns(segments);
  const extractedSeries = yield* extractLoggedWind(samples);
  const loggedSeries = isExact ? [] : extractedSeries;
  const fleetSeries = isExact ? [] : (input.fleetWindSeries ?? []);

  const counts: SampleCounts = new Map();
  addSampleCount(counts, 'instrument', yield* fillFromSeries(samples, 'twdDeg', loggedSeries));
  addSampleCount(counts, 'fleet', yield* fillFromSeries(samples, 'twdDeg', fleetSeries));
  yield;
  const records = selectEffectiveRecords(windRecords, 'twdDeg');
  const needsTrack = !isExact && samples.some(({ twdDeg }) => twdDeg === null);
  const evidence = needsTrack ? yield* measureTrackEvidence(segments) : null;
  yield;
  const estimate = evidence ? estimateWind(evidence) : NO_ESTIMATE;
  const anchors = selectAnchors(records, [...loggedSeries, ...fleetSeries], estimate);
  yield;
  yield* fillFromAnchors(samples, anchors, evidence, counts);
  yield;

  yield* fillFromSeries(samples, 'twsKn', loggedSeries);
  yield* fillFromSeries(samples, 'twsKn', fleetSeries);
  yield;
  for (const period of splitByRecord(samples, selectEffectiveRecords(windRecords, 'twsKn'))) {
    fillWithValue(period.samples, 'twsKn', period.record.twsKn);
  }

  yield* mapBatchesInSteps(samples, assignWindAngles);
  const source = counts.size > 0 ? findMaxBy([...counts], ([, count]) => count)[0] : null;
  return {
    ...estimate,
    source: source === 'track' && records.length === 0 ? 'estimated' : source,
    hasSeries: source !== null && isSeriesSource(source),
    loggedSeries: loggedSeries.filter(hasDirection),
    resolveRecordedWind: createWindResolver(windRecords),
  };
}
