import {
  createDebrief,
  createFleetComparison,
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
  { fleets, marineRecords }: Pick<ReadOnlyRepositories, 'fleets' | 'marineRecords'>,
  sessionId: string,
  report: SessionReport,
  tier: DebriefTier,
): DebriefWithEvents {
  const fleetReport = fleets.findReport(sessionId);
  const fleet = fleetReport && createFleetComparison(fleetReport, sessionId, report.races);
  return createDebrief(report, {
    tier,
    fleet,
    marineRecords: marineRecords.listRecords(sessionId),
  });
}
