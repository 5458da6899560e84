import { calculateLegGains, sumGains, type RaceReport } from '@luffline/core';
import { MAX_COACH_BOAT_COUNT, type CoachLeg, type CoachPeriod } from '@luffline/protocol';

import type { CoachInput } from './coachInput';

interface FleetResults {
  result: CoachPeriod['result'];
  /** Indexed like the legs of the race. */
  standings: CoachLeg['standing'][];
}

/** The results identify no boat. */
export function selectFleetResults(
  race: RaceReport | undefined,
  { fleetRaces, sessionId, rivalSessionId }: CoachInput,
): FleetResults {
  const fleetRace = fleetRaces.find(
    ({ gunT, boats }) => gunT === race?.gunT && boats.some((boat) => boat.sessionId === sessionId),
  );
  const ownBoat = fleetRace?.boats.find((boat) => boat.sessionId === sessionId);
  const namedRival = fleetRace?.boats.find((boat) => boat.sessionId === rivalSessionId);
  const rival = namedRival ?? fleetRace?.boats.find((boat) => boat !== ownBoat);
  if (!fleetRace || !ownBoat || !rival) return { result: null, standings: [] };

  const gains = calculateLegGains(fleetRace, sessionId, rival);
  return {
    result: {
      boatCount: fleetRace.boats.length,
      rank: ownBoat.rank,
      gapS: ownBoat.gapS,
      finishGapsS: fleetRace.boats.flatMap(({ gapS }) => gapS ?? []).slice(0, MAX_COACH_BOAT_COUNT),
      rivalGain: sumGains(gains),
      isRivalNamed: rival === namedRival,
      lineDistanceM: ownBoat.start?.distanceM ?? null,
    },
    standings: ownBoat.legs.map(({ rank, gapS, rankGain }, index) => {
      const { sides } = fleetRace.legs[index];
      return {
        rank,
        gapS,
        rankGain,
        rivalGain: gains.at(index) ?? null,
        rivalSogKn: rival.legs.at(index)?.avgSogKn ?? null,
        sides: sides && {
          favouredSide: sides.favouredSide,
          ownSide:
            sides.groups.find(({ sessionIds }) => sessionIds.includes(sessionId))?.side ?? null,
          advantageS: sides.advantageS,
        },
      };
    }),
  };
}
