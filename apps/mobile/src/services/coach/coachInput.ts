import type { Debrief, FleetRace, MarineRecord, SessionReport } from '@luffline/core';
import type { DisplayUnits } from '@luffline/protocol';

import type { Boat, Session } from '@/database/schema';

import type { ServiceContext } from '../context';
import { loadDebrief } from '../debrief/loadDebrief';
import { resolveDisplayUnits } from '../displayUnits';

/** The results that the screens show, from which a coach request is copied. */
export interface CoachInput {
  sessionId: string;
  /** Of the whole session. */
  report: SessionReport;
  selectedRaceId: string | null;
  hullType: Boat['hullType'] | null;
  units: DisplayUnits;
  marineRecords: MarineRecord[];
  fleetRaces: FleetRace[];
  /** `periodReport` is `report`, or that of one of its races. */
  getDebrief(periodReport: SessionReport): Debrief;
}

export function loadCoachInput(
  { repositories, settingsStore }: Pick<ServiceContext, 'repositories' | 'settingsStore'>,
  session: Session,
  report: SessionReport,
  selectedRaceId: string | null,
): CoachInput {
  return {
    sessionId: session.id,
    report,
    selectedRaceId,
    hullType: repositories.boats.findBoat(session.boatId)?.hullType ?? null,
    units: resolveDisplayUnits(settingsStore.getState(), session),
    marineRecords: repositories.marineRecords.listRecords(session.id),
    fleetRaces: repositories.fleets.findReport(session.id)?.races ?? [],
    getDebrief: (periodReport) =>
      loadDebrief(repositories, session.id, periodReport, 'pro').debrief,
  };
}
