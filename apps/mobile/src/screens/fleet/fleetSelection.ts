import {
  findMinBy,
  getDefaultReference,
  listTimedBoats,
  type BoatResult,
  type FleetRace,
  type FleetReport,
  type GainReference,
} from '@luffline/core';

import type { Fleet } from '@/database/repositories/fleetRepository';
import type { BoatNames } from '@/i18n/formatFleet';

import type { FleetParams } from './fleetNavigation';

export interface LoadedFleet extends Fleet {
  report: FleetReport;
  names: BoatNames;
  /** By session id. */
  boatIds: Record<string, string>;
  /** The sessions of the sailor's own boats. */
  ownSessionIds: string[];
}

export interface RaceSelection {
  race: FleetRace;
  /** The boat that the race is seen from. */
  subject: BoatResult;
  /** Never the subject itself. */
  reference: GainReference;
  /** The reference if it is a boat, and otherwise the best-placed other boat. */
  rival: BoatResult;
}

export interface FleetSelection {
  subjectId: string;
  /** Null if the boats did not race. */
  raceSelection: RaceSelection | null;
  /** Reproduces this selection on another screen. */
  params: FleetParams;
}

function findBoat({ boats }: FleetRace, sessionId: string | undefined): BoatResult | undefined {
  return boats.find((boat) => boat.sessionId === sessionId);
}

/** An edit, or a boat that joins or leaves, can move the gun of the race that is on screen. */
function findNearestRace(races: FleetRace[], gunT: number): FleetRace | undefined {
  if (races.length === 0 || Number.isNaN(gunT)) return undefined;
  return findMinBy(races, (race) => Math.abs(race.gunT - gunT));
}

function selectReference(
  race: FleetRace,
  subject: BoatResult,
  choice: string | undefined,
): GainReference {
  if (choice === 'median' && listTimedBoats(race).length > 2) return choice;
  if (choice === 'winner' && race.boats[0] !== subject) return choice;
  const boat = findBoat(race, choice);
  return boat && boat !== subject
    ? { sessionId: boat.sessionId }
    : getDefaultReference(race, subject.sessionId);
}

/** Unless `params` names a boat, the sailor's own is the subject, whichever session was opened. */
export function resolveSelection(
  { report: { races }, sessionIds, ownSessionIds }: LoadedFleet,
  { sessionId, gunT, boat, reference: referenceChoice }: FleetParams,
): FleetSelection {
  const preferredIds = [
    ...sessionIds.filter((id) => id === boat),
    ...ownSessionIds.filter((id) => id === sessionId),
    ...ownSessionIds,
    sessionId,
  ];
  const params = { sessionId, gunT, boat, reference: referenceChoice };
  const race =
    findNearestRace(races, Number(gunT)) ??
    races.find((candidate) => findBoat(candidate, preferredIds[0])) ??
    races.at(0);
  if (!race) return { subjectId: preferredIds[0], raceSelection: null, params };

  const subject = preferredIds.map((id) => findBoat(race, id)).find(Boolean) ?? race.boats[0];
  const reference = selectReference(race, subject, referenceChoice);
  const others = race.boats.filter((other) => other !== subject);
  const rival = others.find((other) => other.sessionId === referenceChoice) ?? others[0];
  return {
    subjectId: subject.sessionId,
    raceSelection: { race, subject, reference, rival },
    params: { ...params, gunT: race.gunT },
  };
}
