import {
  createDebrief,
  type DebriefTier,
  type DebriefWithEvents,
  type SessionReport,
} from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';

/**
 * The one source of the debrief for the screens, the PDF and the coach. `report` is that of the
 * session or of one race. It reads stored results only.
 */
export function loadDebrief(
  { marineRecords }: Pick<ReadOnlyRepositories, 'marineRecords'>,
  sessionId: string,
  report: SessionReport,
  tier: DebriefTier,
): DebriefWithEvents {
  return createDebrief(report, { tier, marineRecords: marineRecords.listRecords(sessionId) });
}
