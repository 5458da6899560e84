import { doRangesOverlap, subtractRange, type PeriodCorrection } from '@luffline/core';

import type { ServiceContext } from '../context';

export interface PeriodCorrectionService {
  /** Replaces what earlier corrections state about the time range of `period`. */
  savePeriod(sessionId: string, period: PeriodCorrection): void;
}

export function createPeriodCorrectionService({
  ports: { ids },
  repositories: { periodCorrections, runTransaction },
}: Pick<ServiceContext, 'ports' | 'repositories'>): PeriodCorrectionService {
  return {
    savePeriod(sessionId, period) {
      const oldPeriods = periodCorrections
        .listRecords(sessionId)
        .filter((other) => doRangesOverlap(other, period));
      const newPeriods = [...subtractRange(oldPeriods, period), period];
      runTransaction(() => {
        for (const oldPeriod of oldPeriods) periodCorrections.deleteRecord(oldPeriod);
        for (const { startT, endT, isSailing } of newPeriods) {
          periodCorrections.saveRecord({ id: ids.createId(), sessionId, startT, endT, isSailing });
        }
      });
    },
  };
}
