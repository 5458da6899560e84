import type { FleetComparison, FleetLegLoss, SideChoice } from '../debrief/types';
import { calculateLegGains, getDefaultReference, listTimedBoats } from './gains';
import type { FleetLeg, FleetRace, FleetReport } from './types';

function findSideChoice({ sides }: FleetLeg, sessionId: string): SideChoice | null {
  const side = sides?.groups.find(({ sessionIds }) => sessionIds.includes(sessionId))?.side;
  if (!sides?.favouredSide || !side || side === 'middle') return null;
  return { side, gainS: side === sides.favouredSide ? sides.advantageS : -sides.advantageS };
}

function listLegLosses(race: FleetRace, sessionId: string): FleetLegLoss[] {
  const legs = race.boats.find((boat) => boat.sessionId === sessionId)?.legs ?? [];
  return calculateLegGains(race, sessionId, getDefaultReference(race, sessionId)).map(
    ({ gainsByCauseS: { start, manoeuvres, distance, speed } }, index) => ({
      startT: legs[index].startT,
      endT: legs[index].endT,
      startS: -start,
      manoeuvresS: -manoeuvres,
      distanceS: -distance,
      speedS: -speed,
      sideChoice: findSideChoice(race.legs[index], sessionId),
    }),
  );
}

/** Returns the reference for the debrief of a session's `ownRaces`, or null if it had no rival in them. */
export function createFleetComparison(
  report: FleetReport,
  sessionId: string,
  ownRaces: { gunT: number }[],
): FleetComparison | null {
  const races = report.races.filter(
    (race) =>
      ownRaces.some(({ gunT }) => gunT === race.gunT) &&
      listTimedBoats(race).some((boat) => boat.sessionId === sessionId),
  );
  if (races.length === 0) return null;
  const boatCount = Math.max(...races.map((race) => listTimedBoats(race).length));
  return {
    basis: boatCount === 2 ? 'boat' : 'median',
    boatCount,
    legs: races.flatMap((race) => listLegLosses(race, sessionId)),
  };
}
