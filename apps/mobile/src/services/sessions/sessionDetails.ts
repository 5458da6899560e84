import type { SessionDetails, StartLine } from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Session } from '@/database/schema';

import type { ServiceContext } from '../context';
import { loadCourseInput, saveCourseInput } from '../start/courseStorage';
import { mergeNotes } from './notesService';

/** Returns everything that an export carries besides the track. */
export function loadSessionDetails(repositories: Repositories, session: Session): SessionDetails {
  return {
    ...loadCourseInput(repositories, session.id),
    name: session.name,
    headingSource: session.headingSource,
    isWindExact: session.isWindExact,
    boat: repositories.boats.findBoat(session.boatId),
    notes: mergeNotes(repositories.sessionNotes.listRecords(session.id)),
    windRecords: repositories.windRecords.listRecords(session.id),
  };
}

function serializeEnds({ pin, boatEnd }: StartLine): string {
  return [pin.lat, pin.lon, boatEnd.lat, boatEnd.lon].join();
}

/** Adds the wind, races, lines and corrections in `details` to a session. */
export function saveSessionRecords(
  context: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
  details: SessionDetails,
): void {
  const { ports, repositories } = context;
  for (const windRecord of details.windRecords) {
    repositories.windRecords.saveRecord({ ...windRecord, id: ports.ids.createId(), sessionId });
  }
  // A race's line is also in `details.startLines`, and is saved with its race.
  const raceLines = details.races.map(({ line }) => line && serializeEnds(line));
  const startLines = details.startLines.filter((line) => !raceLines.includes(serializeEnds(line)));
  saveCourseInput(context, sessionId, { ...details, startLines });
}
