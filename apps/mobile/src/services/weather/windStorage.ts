import { HOUR_MS } from '@luffline/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { IdentifiedWindRecord, PresetWindStore } from '@/store/presetWindStore';

import type { ServiceContext } from '../context';

/** Long enough for an afternoon under the timer alone, and too short to reach the next day. */
const PRESET_EXPIRY_AGE_MS = 6 * HOUR_MS;

/** A null `sessionId` addresses the preset wind. */
export interface WindStorage {
  listRecords(sessionId: string | null): IdentifiedWindRecord[];
  /**
   * Atomically makes `records` the complete list. With `isReplacement`, sync also deletes the
   * sailor's earlier records that this phone has not yet received.
   */
  replaceRecords(
    sessionId: string | null,
    records: IdentifiedWindRecord[],
    options?: { isReplacement: boolean },
  ): void;
}

export function hasPresetExpired(t: number, nowMs: number): boolean {
  return nowMs - t > PRESET_EXPIRY_AGE_MS;
}

export function createWindStorage(
  { ports, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  presetStore: PresetWindStore,
): WindStorage {
  const { runTransaction, windRecords } = repositories;

  /** Writes only the differences, because each write counts as an edit in a sync conflict. */
  function replaceSessionRecords(
    sessionId: string,
    records: IdentifiedWindRecord[],
    isReplacement: boolean,
  ): void {
    const obsoleteRows = new Map(windRecords.listRecords(sessionId).map((row) => [row.id, row]));
    for (const record of records) {
      const storedRow = obsoleteRows.get(record.id);
      // A record that Undo inserts again is no replacement, whatever it was before.
      const row = {
        ...record,
        sessionId,
        isReplacement: storedRow?.isReplacement ?? isReplacement,
      };
      if (!shallow(row, storedRow)) windRecords.saveRecord(row);
      obsoleteRows.delete(row.id);
    }
    for (const row of obsoleteRows.values()) windRecords.deleteRecord(row);
  }

  return {
    listRecords(sessionId) {
      if (sessionId !== null) return windRecords.listRecords(sessionId);
      const nowMs = ports.clock.getTimeMs();
      return presetStore.getState().records.filter(({ t }) => !hasPresetExpired(t, nowMs));
    },

    replaceRecords(sessionId, records, { isReplacement } = { isReplacement: false }) {
      if (sessionId === null) presetStore.setState({ records });
      else runTransaction(() => replaceSessionRecords(sessionId, records, isReplacement));
    },
  };
}
