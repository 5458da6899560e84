import type { Sample } from '../analysis/types';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { calculateSmoothedTwaDeg } from '../wind/smoothedTwa';
import type { PointOfSail } from '../wind/types';
import { classifyPointOfSail } from '../wind/windAngles';
import { calculateStatistics } from './statistics';
import type { Leg } from './types';

const MIN_LEG_DURATION_MS = 60_000;
/** Merging the shortest spans first stops a brief wobble from splitting a real leg. */
const MERGE_THRESHOLDS_MS = [5000, 15_000, 30_000, MIN_LEG_DURATION_MS];
const NO_VMG_TARGETS = { targetSpeedKn: null, targetTwaDeg: null, pctTargetVmg: null };

interface Span extends TimeRange {
  type: PointOfSail;
}

function getDurationMs(span: Span | undefined): number {
  return span ? span.endT - span.startT : -1;
}

/** Extends the last of `spans` to `endT` if it has the same type, and otherwise adds a span. */
function appendSpan(spans: Span[], type: PointOfSail, startT: number, endT: number): void {
  const last = spans.at(-1);
  if (last?.type === type) last.endT = endT;
  else spans.push({ type, startT: last?.endT ?? startT, endT });
}

function classifySpans(segment: Sample[]): Span[] {
  const spans: Span[] = [];
  for (const sample of segment) {
    const twaDeg = calculateSmoothedTwaDeg(sample);
    if (twaDeg !== null) appendSpan(spans, classifyPointOfSail(twaDeg), sample.t, sample.t);
  }
  return spans;
}

/** Gives each span under `minDurationMs` to its longer neighbour. */
function mergeShortSpans(spans: Span[], minDurationMs: number): Span[] {
  const merged: Span[] = [];
  spans.forEach((span, index) => {
    const previous = merged.at(-1);
    const next = spans.at(index + 1);
    const neighbour = getDurationMs(previous) >= getDurationMs(next) ? previous : next;
    const isShort = getDurationMs(span) < minDurationMs && previous?.type !== span.type;
    appendSpan(merged, isShort && neighbour ? neighbour.type : span.type, span.startT, span.endT);
  });
  // Two short spans can merge into one that is still short.
  return merged.length < spans.length ? mergeShortSpans(merged, minDurationMs) : merged;
}

/** No leg crosses a gap, and a segment without steady sailing has none. */
export function detectLegs(segments: Sample[][]): Leg[] {
  const legs: Leg[] = [];
  for (const segment of segments) {
    for (const span of MERGE_THRESHOLDS_MS.reduce(mergeShortSpans, classifySpans(segment))) {
      // The sample at `startT` covers the time before the leg.
      const samples = sliceByTime(segment, span).slice(1);
      const isFragment = segments.length > 1 && getDurationMs(span) < MIN_LEG_DURATION_MS;
      if (isFragment || !samples.some(({ isSteady }) => isSteady)) continue;
      legs.push({
        index: legs.length,
        ...span,
        ...calculateStatistics(samples),
        ...(span.type === 'reach' && NO_VMG_TARGETS),
      });
    }
  }
  return legs;
}
