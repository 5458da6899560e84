import type { SessionInput } from '../analysis/types';
import { excludeStopsAndDrives } from '../races/excludedPeriods';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { createSampleSegmentsInSteps } from '../track/samples';
import { joinRuns } from '../track/timeSeries';
import { assignWind } from '../wind/assignWind';
import type { FleetTrack } from './types';

/** Dense enough to locate marks and time roundings, at a quarter of the cost of 1 Hz. */
const PLANNING_INTERVAL_MS = 4000;
const REPLAY_INTERVAL_MS = 2000;

/** A session with a sample every `PLANNING_INTERVAL_MS`, from which `planFleets` works. */
export interface DownsampledSession {
  sessionId: string;
  input: Omit<SessionInput, 'trackPoints'>;
  segments: Sample[][];
  samples: Sample[];
}

/** Keeps the first item of each `intervalMs` of the clock, and both ends of each segment. */
function downsampleSeries<Item extends { t: number; segmentIndex: number }>(
  items: Item[],
  intervalMs: number,
): Item[] {
  return items.filter(
    ({ t, segmentIndex }, index) =>
      segmentIndex !== items[index - 1]?.segmentIndex ||
      segmentIndex !== items[index + 1]?.segmentIndex ||
      items[index - 1].t < t - (t % intervalMs),
  );
}

export function* downsampleSession(
  sessionId: string,
  { trackPoints, ...input }: SessionInput,
): Steps<DownsampledSession> {
  const points = downsampleSeries(trackPoints, PLANNING_INTERVAL_MS);
  const segments = yield* createSampleSegmentsInSteps(points, 'course');
  const samples = joinRuns(segments);
  excludeStopsAndDrives(samples, input);
  return { sessionId, input, segments, samples };
}

/** Returns the same speeds and wind angles as `analyzeSession`, at a third of its cost. */
export function* createFleetTrack(sessionId: string, input: SessionInput): Steps<FleetTrack> {
  const segments = yield* createSampleSegmentsInSteps(
    input.trackPoints,
    input.headingSource ?? 'course',
  );
  const allSamples = joinRuns(segments);
  excludeStopsAndDrives(allSamples, input);
  yield* assignWind(segments, input);
  const keptSamples = downsampleSeries(allSamples, REPLAY_INTERVAL_MS);
  const samples: Sample[] = [];
  for (const [index, sample] of keptSamples.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const isSegmentStart = index === 0 || sample.durationS === 0;
    samples.push({
      ...sample,
      durationS: isSegmentStart ? 0 : (sample.t - keptSamples[index - 1].t) / 1000,
    });
  }
  return { sessionId, samples };
}
