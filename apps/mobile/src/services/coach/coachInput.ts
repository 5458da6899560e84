import type { Debrief, FleetRace, MarineRecord, SessionReport } from '@luffline/core';
import type { DisplayUnits } from '@luffline/protocol';

import type { Boat, Session } from '@/database/schema';

import type { ServiceContext } from '../context';
import { loadDebrief } from '../debrief/loadDebrief';
import { resolveDisplayUnits } from '../displayUnits';

/** What a question is about, besides its session. */
export interface CoachSelection {
  selectedRaceId: string | null;
  /** Null for the best-placed other boat. */
  rivalSessionId: string | null;
}

/** The results that the screens show, from which a coach request is copied. */
export interface CoachInput extends CoachSelection {
  sessionId: string;
  /** Of the whole session. */
  report: SessionReport;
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
  selection: CoachSelection,
): CoachInput {
  return {
    sessionId: session.id,
    report,
    ...selection,
    hullType: repositories.boats.findBoat(session.boatId)?.hullType ?? null,
    units: resolveDisplayUnits(settingsStore.getState(), session),
    marineRecords: repositories.marineRecords.listRecords(session.id),
    fleetRaces: repositories.fleets.findReport(session.id)?.races ?? [],
    getDebrief: (periodReport) =>
      loadDebrief(repositories, session.id, periodReport, 'pro').debrief,
  };
}
