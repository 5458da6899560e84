import { calculateDistanceM, calculateSeparationDeg } from '../geometry';
import { hasDenseFixes } from '../manoeuvres/measureManoeuvre';
import { findMaxBy } from '../math';
import type { Sample } from '../track/sample';
import { findNearestByTime, getDurationMs, sliceAround, sliceByTime } from '../track/timeSeries';
import type { TimedPosition } from '../track/types';
import { foldTrack } from './foldedTrack';
import {
  isBeat,
  isReach,
  MAX_BROAD_REACH_TWA_DEG,
  sliceStretch,
  splitIntoStretches,
  type Stretch,
} from './stretches';

/** A spacer leg after a windward mark turns the folded track up to this much later. */
const REFINEMENT_WINDOW_S = 55;
/** Below the beat's mean angle. Waves and shifts change the course by less. */
const MIN_BEAR_AWAY_DEG = 30;
/** A boat that runs this much deeper elsewhere in the race was not gybing downwind by choice. */
const MIN_RUN_DEPTH_DEG = 25;
/** The way round a gybe mark is at least this much longer than the straight line. */
const MIN_GYBE_MARK_DETOUR_RATIO = 1.3;
const MIN_REACH_DURATION_MS = 60_000;
/** Of a reach's duration. The gybes of a run make corners of their own further on. */
const MAX_RUN_SEARCH_RATIO = 2;

/** Returns the point that lengthens the way over the ground most between the ends of `points`. */
function findFurthestPoint(points: TimedPosition[]): TimedPosition {
  const end = points[points.length - 1];
  return findMaxBy(
    points,
    (via) => calculateDistanceM(points[0], via) + calculateDistanceM(via, end),
  );
}

/** A tack or gybe from one reach to another is a mark that the folded track does not show. */
function splitAtSideChanges(stretch: Stretch, runTwaDeg: number): Stretch[] {
  const { points, start, end, twaDeg, lengthM } = stretch;
  const isBroadReach = twaDeg <= Math.min(runTwaDeg - MIN_RUN_DEPTH_DEG, MAX_BROAD_REACH_TWA_DEG);
  if (isBeat(stretch) || !(isReach(stretch) || isBroadReach)) return [stretch];
  const { t } = findFurthestPoint(points);
  if (Math.min(t - start.t, end.t - t) < MIN_REACH_DURATION_MS) return [stretch];
  const before = sliceStretch(points, { startT: start.t, endT: t });
  const after = sliceStretch(points, { startT: t, endT: end.t });
  if (before.lengthM + after.lengthM < lengthM * MIN_GYBE_MARK_DETOUR_RATIO) return [stretch];
  return [before, after].flatMap((part) => splitAtSideChanges(part, runTwaDeg));
}

/** Returns the boat as it left close-hauled at the end of `beat`, or reached it at the start. */
function findBeatEnd(samples: Sample[], beat: Stretch, other: Stretch): TimedPosition {
  const isWindwardMark = beat.startT < other.startT;
  const boundary = isWindwardMark ? beat.end : beat.start;
  const thresholdDeg = Math.min((beat.twaDeg + other.twaDeg) / 2, beat.twaDeg + MIN_BEAR_AWAY_DEG);
  const isOnNextLeg = ({ cogDeg, twdDeg }: Sample): boolean =>
    calculateSeparationDeg(cogDeg ?? 0, twdDeg ?? 0) > thresholdDeg === isWindwardMark;
  const crossings = sliceAround(
    samples,
    boundary.t,
    -REFINEMENT_WINDOW_S,
    REFINEMENT_WINDOW_S,
  ).filter(
    (sample, index, nearby) => index > 0 && isOnNextLeg(sample) && !isOnNextLeg(nearby[index - 1]),
  );
  const crossing = findNearestByTime(crossings, boundary.t);
  return crossing && hasDenseFixes([crossing]) ? crossing : boundary;
}

function findMarkPosition(samples: Sample[], before: Stretch, after: Stretch): TimedPosition {
  if (isBeat(before)) return findBeatEnd(samples, before, after);
  if (isBeat(after)) return findBeatEnd(samples, after, before);
  if (after.twaDeg < before.twaDeg) return before.end;
  // Boats sail high on a reach and bear away well before its mark, which is the track's corner.
  const endT = before.endT + MAX_RUN_SEARCH_RATIO * getDurationMs(before);
  return findFurthestPoint(before.points.concat(sliceByTime(after.points, { ...after, endT })));
}

/** Returns where the direction made good changed in the samples of one race. */
export function detectMarks(raceSamples: Sample[]): TimedPosition[] {
  const stretches = splitIntoStretches(foldTrack(raceSamples));
  const runTwaDeg = Math.max(...stretches.map(({ twaDeg }) => twaDeg));
  const legs = stretches.flatMap((stretch) => splitAtSideChanges(stretch, runTwaDeg));
  return legs.slice(1).map((leg, index) => findMarkPosition(raceSamples, legs[index], leg));
}
