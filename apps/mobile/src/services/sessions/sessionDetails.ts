import type { SessionDetails } from '@luffline/core';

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
    marineRecords: repositories.marineRecords.listRecords(session.id),
  };
}

/** Adds the weather, races, lines and corrections in `details` to a session. */
export function saveSessionRecords(
  context: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
  details: SessionDetails,
): void {
  const { ports, repositories } = context;
  for (const windRecord of details.windRecords) {
    repositories.windRecords.saveRecord({ ...windRecord, id: ports.ids.createId(), sessionId });
  }
  for (const record of details.marineRecords) {
    // The id is the marine fetcher's, so that a refresh replaces the record.
    repositories.marineRecords.saveRecord({ ...record, id: `${sessionId}:${record.t}`, sessionId });
  }
  saveCourseInput(context, sessionId, details);
}
