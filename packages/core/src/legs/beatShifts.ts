import { calculateCircularMeanDeg, normalizeSignedDeg } from '../geometry';
import { summarizeManoeuvres } from '../manoeuvres/summarizeManoeuvres';
import type { Manoeuvre } from '../manoeuvres/types';
import { MINUTE_MS, WeightedMean } from '../math';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { getDurationMs, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { LOGGED_WIND_INTERVAL_S } from '../wind/assignWind';
import { calculateMeanWinds, hasDirection } from '../wind/meanWind';
import { measureShiftGain } from '../wind/shiftGain';
import type { BeatWind, ShiftAnalysis, ShiftTimeline, WindOrigin, WindPoint } from '../wind/types';
import type { Leg } from './types';

/** Outside a race, a shorter upwind leg is usually manoeuvring. */
const MIN_BEAT_DURATION_MS = 3 * MINUTE_MS;
const TIMELINE_INTERVAL_S = 20;
const MIN_LOGGED_FRACTION = 0.8;

interface ShiftInput {
  samples: Sample[];
  legs: Leg[];
  manoeuvres: Manoeuvre[];
}

function createTimeline(points: Pick<WindPoint, 't' | 'twdDeg'>[]): ShiftTimeline | null {
  const meanTwdDeg = calculateCircularMeanDeg(points.map(({ twdDeg }) => twdDeg));
  if (meanTwdDeg === null) return null;
  const timeline = points.map(({ t, twdDeg }) => ({
    t,
    twdDeg,
    shiftDeg: normalizeSignedDeg(twdDeg - meanTwdDeg),
  }));
  return { meanTwdDeg, timeline };
}

function isBeat(leg: Leg): boolean {
  return (
    leg.type === 'upwind' && (leg.raceNumber !== null || getDurationMs(leg) >= MIN_BEAT_DURATION_MS)
  );
}

function measureBeatWind(samples: Sample[], leg: Leg): BeatWind | null {
  const winds = calculateMeanWinds(sliceByTime(samples, leg), TIMELINE_INTERVAL_S);
  const timeline = createTimeline(winds.filter(hasDirection));
  return timeline && { legIndex: leg.index, startT: leg.startT, endT: leg.endT, ...timeline };
}

function isLogged(beat: TimeRange, loggedSeries: WindPoint[]): boolean {
  const loggedMs = sliceByTime(loggedSeries, beat).length * LOGGED_WIND_INTERVAL_S * 1000;
  return loggedMs >= MIN_LOGGED_FRACTION * getDurationMs(beat);
}

function summarizeBeats(
  beats: BeatWind[],
  legGains: ShiftAnalysis['legGains'],
  manoeuvres: Manoeuvre[],
): ShiftAnalysis | null {
  const timeline = createTimeline(beats.flatMap((beat) => beat.timeline));
  if (!timeline) return null;
  const liftedTackPct = new WeightedMean();
  for (const gain of legGains) liftedTackPct.add(gain.liftedTackPct, gain.shiftedS);
  return {
    ...timeline,
    beats,
    tackingAngleDeg: summarizeManoeuvres(manoeuvres).tack.both.avgTurnAngleDeg,
    legGains,
    liftedTackPct: liftedTackPct.value,
  };
}

/**
 * Returns null without a beat, or if the wind's source does not show shifts. Gains need an
 * instrument: from its own courses, a boat that is lifted looks like one that points high.
 */
export function* analyzeBeatShifts(
  input: ShiftInput,
  origin: WindOrigin,
): Steps<ShiftAnalysis | null> {
  if (!origin.hasSeries) return null;
  const beats = input.legs
    .filter(isBeat)
    .flatMap((leg) => measureBeatWind(input.samples, leg) ?? []);
  yield;
  const legGains = beats
    .filter((beat) => isLogged(beat, origin.loggedSeries))
    .filter((beat) => sliceByTime(input.manoeuvres, beat).some(({ type }) => type === 'tack'))
    .flatMap((beat) => {
      const gain = measureShiftGain(sliceByTime(input.samples, beat));
      return gain ? { legIndex: beat.legIndex, ...gain } : [];
    });
  return summarizeBeats(beats, legGains, input.manoeuvres);
}

/** Returns the part of `shifts` whose beats lie within `timeRange`. */
export function selectShifts(
  shifts: ShiftAnalysis | null,
  timeRange: TimeRange,
  manoeuvres: Manoeuvre[],
): ShiftAnalysis | null {
  if (!shifts) return null;
  const beats = shifts.beats.filter(
    ({ startT, endT }) => startT >= timeRange.startT && endT <= timeRange.endT,
  );
  const legIndices = new Set(beats.map(({ legIndex }) => legIndex));
  return summarizeBeats(
    beats,
    shifts.legGains.filter(({ legIndex }) => legIndices.has(legIndex)),
    sliceByTime(manoeuvres, timeRange),
  );
}
