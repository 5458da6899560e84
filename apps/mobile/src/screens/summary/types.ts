import type { RaceReport, SessionReport } from '@luffline/core';

import type { Session } from '@/database/schema';

/** A tab renders a fragment of cards. The screen supplies the scrolling and the spacing. */
export interface SummaryTabProps {
  session: Session;
  /** The report of `race`, or of the whole session when `race` is null. */
  report: SessionReport;
  race: RaceReport | null;
}
