import { median, quantile } from 'simple-statistics';

import { findMaxBy, getMiddleItem, interpolateValue } from '../../math';
import {
  calculateMedianPoint,
  findPathPosition,
  measureBearingDeg,
  measureDistanceM,
  type PathPosition,
} from '../path';
import {
  createWaypoint,
  listPasses,
  MAX_SHORTFALL_M,
  measureDistanceAlongM,
  measureShortfallM,
} from './passes';
import type { FleetBoat, Pass, BoatProgress, Waypoint } from './types';

/** A boat's own track shows its finish to within this time. */
const FINISH_TOLERANCE_MS = 20_000;
/** A boat that races less than this fraction of the median distance has retired. */
const MIN_RACED_RATIO = 0.8;
const MAX_FINISH_SPREAD_M = 150;
/** Boats sail on past the line for different distances, and none stops before it. */
const FINISH_LINE_QUANTILE = 0.25;
/** Allows for the error of a fix, and for a line that is not square to the last leg. */
const FINISH_LINE_TOLERANCE_M = 15;

/** Where each boat's own track shows that it finished. */
type OwnFinishes = Map<FleetBoat, PathPosition>;

interface Finisher extends BoatProgress {
  end: PathPosition;
  legM: number;
}

/** `fleet` is at the gun. Retired boats are absent from the result. */
export function findOwnFinishes(fleet: BoatProgress[]): OwnFinishes {
  const ends = new Map(
    fleet.flatMap(({ boat, ownRace }) =>
      ownRace ? [[boat, findPathPosition(boat.path, ownRace.finishT)]] : [],
    ),
  );
  const finishers = listRemainingFinishers(fleet, ends);
  return new Map(
    finishers
      .filter(({ legM }) => legM >= getMiddleItem(finishers).legM * MIN_RACED_RATIO)
      .map(({ boat, end }) => [boat, end]),
  );
}

/** Returns the boats whose finish is still ahead, nearest first. */
function listRemainingFinishers(fleet: BoatProgress[], ownFinishes: OwnFinishes): Finisher[] {
  return fleet
    .flatMap((progress) => {
      const end = ownFinishes.get(progress.boat);
      if (!end || end.t - progress.from.t <= FINISH_TOLERANCE_MS) return [];
      return { ...progress, end, legM: end.sailedM - progress.from.sailedM };
    })
    .sort((first, second) => first.legM - second.legM);
}

/** Returns whether half of `fleet` is past its own finish. Tracks converge after it too, but not at marks. */
export function hasFinished(fleet: BoatProgress[], ownFinishes: OwnFinishes): boolean {
  return (
    ownFinishes.size > 0 &&
    listRemainingFinishers(fleet, ownFinishes).length <=
      fleet.filter(({ boat }) => ownFinishes.has(boat)).length / 2
  );
}

/** The line is square to the last leg, at `endQuantile` of the boats' own finishes along it. */
function createFinishLine(finishers: Finisher[], endQuantile = FINISH_LINE_QUANTILE): Waypoint {
  const middle = calculateMedianPoint(finishers.map(({ end }) => end));
  const lastMark = calculateMedianPoint(finishers.map(({ from }) => from));
  const crossingCourseDeg = measureBearingDeg(lastMark, middle);
  const distancesM = finishers.map(({ end }) =>
    measureDistanceAlongM(lastMark, end, crossingCourseDeg),
  );
  const fraction = quantile(distancesM, endQuantile) / (measureDistanceM(lastMark, middle) || 1);
  const buoy = {
    x: interpolateValue(lastMark.x, middle.x, fraction),
    y: interpolateValue(lastMark.y, middle.y, fraction),
  };
  const legM = median(finishers.map((finisher) => finisher.legM)) * fraction;
  return { ...createWaypoint([buoy], legM), crossingCourseDeg };
}

export function hasReachedLine(pass: Pass, line: Waypoint): boolean {
  return measureShortfallM(pass, line) <= FINISH_LINE_TOLERANCE_M;
}

/** A track that ends at the line does not show whether the boat crossed it. */
export function doesTrackContinue({ path }: FleetBoat, pass: Pass): boolean {
  return path[path.length - 1].sailedM - pass.sailedM > FINISH_LINE_TOLERANCE_M;
}

/** A boat that never reached the point at which most boats stopped racing does not move the line. */
function estimateFinishLine(finishers: Finisher[]): Waypoint {
  const medianLine = createFinishLine(finishers, 0.5);
  const arrivals = finishers.filter(({ boat, from }) =>
    listPasses(boat.path, from, [medianLine]).some((pass) => hasReachedLine(pass, medianLine)),
  );
  const line = createFinishLine(arrivals.length > finishers.length / 2 ? arrivals : finishers);
  return { ...line, maxShortfallM: MAX_SHORTFALL_M };
}

/**
 * The finish is one that a sailor set and most boats passed, or else where most boats stopped
 * racing. `fleet` is at the last mark. Returns null if the tracks end scattered along a leg.
 */
export function locateFinish(fleet: BoatProgress[], ownFinishes: OwnFinishes): Waypoint | null {
  const finishers = listRemainingFinishers(fleet, ownFinishes);
  if (finishers.length === 0) return null;
  const isMajority = ({ length }: Finisher[]): boolean => length > finishers.length / 2;
  const sailorLine = finishers
    .filter(({ ownRace }) => ownRace?.finishSource === 'sailor')
    .map((finisher) => createFinishLine([finisher]))
    .find((line) =>
      isMajority(
        finishers.filter(({ boat, from }) => listPasses(boat.path, from, [line]).length > 0),
      ),
    );
  if (sailorLine) return sailorLine;

  const clusters = finishers.map(({ end }) =>
    finishers.filter((other) => measureDistanceM(end, other.end) <= MAX_FINISH_SPREAD_M),
  );
  const cluster = findMaxBy(clusters, ({ length }) => length);
  const truncatedFinishers = finishers.filter(
    ({ ownRace }) => ownRace?.finishSource === 'trackEnd',
  );
  return isMajority(truncatedFinishers) && !isMajority(cluster)
    ? null
    : estimateFinishLine(cluster);
}
