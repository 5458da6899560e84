import { median } from 'simple-statistics';

import { MINUTE_MS } from '../../math';
import { findPathPosition, measureDistanceM } from '../path';
import { isRacing } from './findFleetRaces';
import { excludePowerboats } from './powerboats';
import type { FleetBoat, FoundRace, TimedEntry } from './types';

/** At the gun, a starter is within this distance of another boat of the race. */
const MAX_STARTER_DISTANCE_M = 200;
const DEPARTURE_DURATION_MS = 2 * MINUTE_MS;
/** In `DEPARTURE_DURATION_MS`, a starter makes this fraction of the fleet's median progress to mark 1. */
const MIN_MADE_GOOD_RATIO = 0.5;

/** Returns the `boats` that started `race` and did not round its first mark. */
export function listFirstLegRetirements(
  race: FoundRace,
  boats: FleetBoat[],
  races: FoundRace[],
): FleetBoat[] {
  const { gunT, course, entries } = race;
  if (course.length === 0) return [];
  const [mark] = course[0].buoys;
  const firstLeg = { startT: gunT, endT: Math.min(...entries.map(({ passes }) => passes[0].t)) };
  const departureEndT = Math.min(gunT + DEPARTURE_DURATION_MS, firstLeg.endT);
  const measureMadeGoodM = ({ path }: FleetBoat): number =>
    measureDistanceM(findPathPosition(path, gunT), mark) -
    measureDistanceM(findPathPosition(path, departureEndT), mark);
  const minMadeGoodM =
    median(entries.map(({ boat }) => measureMadeGoodM(boat))) * MIN_MADE_GOOD_RATIO;
  const gunPositions = entries.map(({ boat }) => findPathPosition(boat.path, gunT));
  const wasAtStart = ({ path }: FleetBoat): boolean =>
    gunPositions.some(
      (position) =>
        measureDistanceM(position, findPathPosition(path, gunT)) <= MAX_STARTER_DISTANCE_M,
    );
  const fleetRaces = races.filter((other) => other.course.length > 0);

  const starters = boats
    .filter((boat) => !isRacing(boat, firstLeg, fleetRaces))
    .filter((boat) => wasAtStart(boat) && measureMadeGoodM(boat) >= minMadeGoodM)
    .map((boat): TimedEntry => ({ boat, ownRace: null, passes: [], ...firstLeg }));
  return excludePowerboats([...entries, ...starters])
    .filter((entry) => starters.includes(entry))
    .map(({ boat }) => boat);
}
