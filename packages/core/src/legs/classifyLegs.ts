import type { Sample } from '../track/sample';
import { sliceByTime, splitRuns } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { isUnderWay } from '../track/velocity';
import type { PointOfSail } from '../wind/types';
import { calculateSmoothedTwaDeg, classifyPointOfSail } from '../wind/windAngles';

const MIN_LEG_DURATION_MS = 60_000;
/** Merging the shortest spans first stops a brief course change from splitting a leg. */
const MERGE_THRESHOLDS_MS = [5000, 15_000, 30_000, MIN_LEG_DURATION_MS];
/** A longer stop, such as the wait between races, would lower the means of a leg. */
const MAX_STOP_DURATION_MS = 120_000;

interface LegSpan extends TimeRange {
  type: PointOfSail;
}

function getDurationMs(span: LegSpan | undefined): number {
  return span ? span.endT - span.startT : -1;
}

/** Extends the last of `spans` to `endT` if it has the same type, and otherwise adds a span. */
function appendSpan(spans: LegSpan[], type: PointOfSail, startT: number, endT: number): void {
  const last = spans.at(-1);
  if (last?.type === type) last.endT = endT;
  else spans.push({ type, startT: last?.endT ?? startT, endT });
}

function classifySpans(samples: Sample[]): LegSpan[] {
  const spans: LegSpan[] = [];
  for (const sample of samples) {
    const twaDeg = calculateSmoothedTwaDeg(sample);
    if (twaDeg !== null) appendSpan(spans, classifyPointOfSail(twaDeg), sample.t, sample.t);
  }
  return spans;
}

/** Gives each span under `minDurationMs` to its longer neighbour. */
function mergeShortSpans(spans: LegSpan[], minDurationMs: number): LegSpan[] {
  const mergedSpans: LegSpan[] = [];
  spans.forEach((span, index) => {
    const previous = mergedSpans.at(-1);
    const next = spans.at(index + 1);
    const neighbour = getDurationMs(previous) >= getDurationMs(next) ? previous : next;
    const isShort = getDurationMs(span) < minDurationMs && previous?.type !== span.type;
    appendSpan(
      mergedSpans,
      isShort && neighbour ? neighbour.type : span.type,
      span.startT,
      span.endT,
    );
  });
  // Two short spans can merge into one that is still short.
  return mergedSpans.length < spans.length
    ? mergeShortSpans(mergedSpans, minDurationMs)
    : mergedSpans;
}

function findSpans(segment: Sample[]): LegSpan[] {
  return splitRuns(
    segment.filter(isUnderWay),
    (previous, next) => next.t - previous.t > MAX_STOP_DURATION_MS,
  ).flatMap((samples) => MERGE_THRESHOLDS_MS.reduce(mergeShortSpans, classifySpans(samples)));
}

/**
 * Divides sailing that has no marks by its wind angle. No leg crosses a gap or a long stop, and a
 * run without steady sailing has none.
 */
export function classifyLegs(sailingRuns: Sample[][]): LegSpan[] {
  return sailingRuns.flatMap((run) => {
    const spans = findSpans(run);
    const isWholeTrack = sailingRuns.length === 1 && spans.length === 1;
    return spans.filter(
      (span) =>
        (isWholeTrack || getDurationMs(span) >= MIN_LEG_DURATION_MS) &&
        sliceByTime(run, span).some(({ isSteady }) => isSteady),
    );
  });
}
