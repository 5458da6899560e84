import type { Debrief, SessionReport } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Session } from '@/database/schema';
import type { UnitFormatter } from '@/i18n/unitFormatter';

import type { ServiceContext } from '../context';
import { createFileName } from '../createFileName';
import { mergeNotes } from '../sessions/notesService';
import { renderDebriefPage } from './debriefPage';

interface Dependencies extends Pick<ServiceContext, 'ports' | 'i18n'> {
  repositories: Pick<ReadOnlyRepositories, 'boats' | 'sessionNotes'>;
}

interface SharedDebrief {
  session: Session;
  /** Null when `report` and `debrief` cover the whole session. */
  raceNumber: number | null;
  report: SessionReport;
  debrief: Debrief;
  units: UnitFormatter;
}

export function shareDebriefPdf(
  { ports, repositories, i18n: { t } }: Dependencies,
  { session, raceNumber, ...content }: SharedDebrief,
): Promise<void> {
  const { id, name, boatId } = session;
  const title =
    raceNumber === null ? name : t('debrief.pdf.raceTitle', { name, number: raceNumber });
  return ports.pdf.sharePdf({
    name: createFileName(title, 'pdf'),
    html: renderDebriefPage({
      ...content,
      title,
      boatName: repositories.boats.findBoat(boatId)?.name ?? null,
      notes: mergeNotes(repositories.sessionNotes.listRecords(id)),
      t,
    }),
  });
}
