import { calculateSeparationDeg, normalizeSignedDeg } from '../geometry';
import { MINUTE_MS } from '../math';
import type { VmgDirection } from '../polar/types';
import { MAX_FIX_INTERVAL_MS } from '../track/gaps';
import type { TrackPoint } from '../track/types';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import type { TackSide } from '../wind/types';
import { calculateTwaDeg, classifyPointOfSail, classifyTackSide } from '../wind/windAngles';
import { createDampedMean, type DampedMean } from './dampedMean';

/** After a turn, a boat sails low for about this long to build speed. */
const SETTLING_DURATION_MS = 15_000;
/** Averages out waves and steering. */
const PRESENT_WINDOW_S = 10;
/** Longer than the period of most oscillating winds. */
const MEAN_WINDOW_S = 600;
const MIN_MEAN_DURATION_S = 30;
/** A tack's mean lasts through a run, and not through a break between races. */
const MAX_MEAN_AGE_MS = 30 * MINUTE_MS;
/** Closer to the wind than this, the boat is turning or luffing. */
const MIN_TWA_DEG = 15;

/** Without a compass, `headingDeg` equals `cogDeg`. */
export interface TackSample extends Pick<TrackPoint, 't' | 'sogKn' | 'cogDeg' | 'headingDeg'> {
  /** The best known wind, which determines the tack and the point of sail. */
  twdDeg: number | null;
  /** The undamped wind from the boat's instruments. */
  measuredTwdDeg: number | null;
}

/** A boat that has settled on one tack, upwind or downwind. */
export interface SteadyTack {
  side: TackSide;
  direction: VmgDirection;
  /** The damped course and speed over the ground. */
  courseDeg: number;
  speedKn: number;
  /** Between the mean courses of the two tacks. Null until both have been sailed. */
  tackingAngleDeg: number | null;
  /** Against this tack's mean, and negative when headed. Downwind, it needs instruments. */
  liftDeg: number | null;
  /** `liftDeg` is a change of the instruments' wind, and not of the boat's heading. */
  isLiftMeasured: boolean;
}

/** Takes samples in time order. Returns null in a turn, on a reach and without wind. */
export type TackTracker = (sample: TackSample) => SteadyTack | null;

type Tack = Pick<SteadyTack, 'side' | 'direction'>;
/** Leeway and deviation separate the compass from the course, so one mean cannot take both. */
type Means = Record<'cogDeg' | 'compassDeg' | 'measuredTwdDeg', DampedMean>;

function createMeans(windowS: number): Means {
  return {
    cogDeg: createDampedMean('direction', windowS),
    compassDeg: createDampedMean('direction', windowS),
    measuredTwdDeg: createDampedMean('direction', windowS),
  };
}

function findSettledMeanDeg(mean: DampedMean): number | null {
  return mean.getDurationS() >= MIN_MEAN_DURATION_S ? mean.getMean() : null;
}

function classifyTack({ sogKn, headingDeg, twdDeg }: TackSample): Tack | null {
  if (headingDeg === null || twdDeg === null || (sogKn ?? 0) < MIN_SAILING_SPEED_KN) return null;
  const twaDeg = calculateTwaDeg(headingDeg, twdDeg);
  const direction = classifyPointOfSail(twaDeg);
  if (direction === 'reach' || Math.abs(twaDeg) < MIN_TWA_DEG) return null;
  return { side: classifyTackSide(twaDeg), direction };
}

export function createTackTracker(): TackTracker {
  const meansByTack = new Map<string, { means: Means; t: number }>();
  let presentTack: (Tack & { startT: number; means: Means; speed: DampedMean }) | null = null;
  let previousT = -Infinity;

  function getTackMeans({ side, direction }: Tack, t: number): Means {
    const entry = meansByTack.get(side + direction);
    return entry && t - entry.t <= MAX_MEAN_AGE_MS ? entry.means : createMeans(MEAN_WINDOW_S);
  }

  function findTackingAngleDeg(direction: VmgDirection, t: number): number | null {
    const portDeg = findSettledMeanDeg(getTackMeans({ side: 'port', direction }, t).cogDeg);
    const starboardDeg = findSettledMeanDeg(
      getTackMeans({ side: 'starboard', direction }, t).cogDeg,
    );
    if (portDeg === null || starboardDeg === null) return null;
    return calculateSeparationDeg(portDeg, starboardDeg);
  }

  return (sample) => {
    const { t, sogKn, cogDeg, headingDeg, measuredTwdDeg } = sample;
    const intervalMs = t - previousT;
    previousT = t;
    const tack = classifyTack(sample);
    if (!tack || sogKn === null || cogDeg === null || intervalMs > MAX_FIX_INTERVAL_MS) {
      presentTack = null;
      return null;
    }
    if (presentTack?.side !== tack.side || presentTack.direction !== tack.direction) {
      const speed = createDampedMean('scalar', PRESENT_WINDOW_S);
      presentTack = { ...tack, startT: t, means: createMeans(PRESENT_WINDOW_S), speed };
    }
    if (t - presentTack.startT < SETTLING_DURATION_MS) return null;

    const presentMeans = presentTack.means;
    const tackMeans = getTackMeans(tack, t);
    meansByTack.set(tack.side + tack.direction, { means: tackMeans, t });
    const durationS = intervalMs / 1000;

    /** Adds `valueDeg` to both means of `field`, and returns how far it has turned to windward. */
    function measureLiftDeg(field: keyof Means, valueDeg: number | null): number | null {
      if (valueDeg === null) return null;
      const presentDeg = presentMeans[field].addValue(valueDeg, durationS);
      tackMeans[field].addValue(valueDeg, durationS);
      const meanDeg = findSettledMeanDeg(tackMeans[field]);
      if (meanDeg === null) return null;
      // A veer lifts starboard tack.
      return normalizeSignedDeg(
        tack?.side === 'starboard' ? presentDeg - meanDeg : meanDeg - presentDeg,
      );
    }

    const windLiftDeg = measureLiftDeg('measuredTwdDeg', measuredTwdDeg);
    const compassLiftDeg = measureLiftDeg('compassDeg', headingDeg === cogDeg ? null : headingDeg);
    const courseLiftDeg = measureLiftDeg('cogDeg', cogDeg);
    // Downwind, the helm steers for gusts and waves, so the heading does not show the wind.
    const headingLiftDeg = tack.direction === 'upwind' ? (compassLiftDeg ?? courseLiftDeg) : null;
    return {
      ...tack,
      courseDeg: presentMeans.cogDeg.getMean() ?? cogDeg,
      speedKn: presentTack.speed.addValue(sogKn, durationS),
      tackingAngleDeg: findTackingAngleDeg(tack.direction, t),
      liftDeg: windLiftDeg ?? headingLiftDeg,
      isLiftMeasured: windLiftDeg !== null,
    };
  };
}
