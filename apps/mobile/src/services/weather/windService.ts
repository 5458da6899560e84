import {
  areConflictingWindRecords,
  findRecentTackWind,
  type TackWind,
  type WindPoint,
  type WindRecord,
} from '@luffline/core';

import type { IdentifiedWindRecord } from '@/store/presetWindStore';

import type { ServiceContext } from '../context';
import { findFinishedSession, type FinishedSession } from './sessionLookup';
import {
  calculateMeanReading,
  isModelRecord,
  isSailorRecord,
  roundReading,
  type WindReading,
} from './windReadings';
import type { WindStorage } from './windStorage';

const MEAN_SAMPLE_COUNT = 100;

/** The sailor's edits of the wind. A null `sessionId` addresses the preset wind. */
export interface WindService extends WindStorage {
  /** Returns a finished session's mean wind, and otherwise the present wind. */
  findReading(sessionId: string | null): WindReading | null;
  /**
   * Adds a record to a session that is recording, and otherwise replaces the sailor's records.
   * When only the speed differs from `findReading`, a finished session keeps its directions.
   */
  saveWind(sessionId: string | null, reading: WindReading): void;
  /** Adds to the records of a session that is recording, and otherwise replaces them all. */
  saveFetchedWind(sessionId: string | null, modelRecords: IdentifiedWindRecord[]): void;
  /** Adds a `manual` record that applies from `point.t` onward. */
  addWindChange(sessionId: string, point: WindPoint): void;
  /** Adds an `observed` record at the present time. */
  markWind(sessionId: string, reading: WindReading): void;
  correctRecord(sessionId: string | null, recordId: string, point: WindPoint): void;
  removeRecords(sessionId: string | null, recordIds: string[]): void;
  setWindExact(sessionId: string, isWindExact: boolean): void;
  /** Returns the time and bisector of a recording's last tack, if it is recent. */
  findLastTack(sessionId: string): TackWind | null;
}

function listSampleTimesMs({ startedAt, endedAt }: FinishedSession): number[] {
  const intervalMs = (endedAt - startedAt) / MEAN_SAMPLE_COUNT;
  return Array.from(
    { length: MEAN_SAMPLE_COUNT },
    (_, index) => startedAt + (index + 0.5) * intervalMs,
  );
}

export function createWindService(
  { ports: { clock, ids }, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  { listRecords, replaceRecords }: WindStorage,
): WindService {
  function createRecord(reading: WindReading, source: WindRecord['source']): IdentifiedWindRecord {
    return { ...roundReading(reading), id: ids.createId(), t: clock.getTimeMs(), source };
  }

  /** Replaces any record that has the id of `record`, or that would conflict with it. */
  function saveRecord(sessionId: string | null, record: IdentifiedWindRecord): void {
    const otherRecords = listRecords(sessionId).filter(
      (other) => other.id !== record.id && !areConflictingWindRecords(other, record),
    );
    replaceRecords(sessionId, [...otherRecords, record]);
  }

  function replaceSailorRecords(sessionId: string | null, records: IdentifiedWindRecord[]): void {
    const modelRecords = listRecords(sessionId).filter(isModelRecord);
    replaceRecords(sessionId, [...modelRecords, ...records], { isReplacement: true });
  }

  function findReading(sessionId: string | null): WindReading | null {
    const session = findFinishedSession(repositories.sessions, sessionId);
    const timesMs = session ? listSampleTimesMs(session) : [clock.getTimeMs()];
    return calculateMeanReading(listRecords(sessionId), timesMs);
  }

  function saveWind(sessionId: string | null, reading: WindReading): void {
    const record = createRecord(reading, 'manual');
    if (sessionId === null) return replaceSailorRecords(null, [record]);

    const session = findFinishedSession(repositories.sessions, sessionId);
    if (!session) return saveRecord(sessionId, record);

    const sailorRecords = listRecords(sessionId).filter(isSailorRecord);
    const keepsDirections =
      sailorRecords.length > 0 && record.twdDeg === findReading(sessionId)?.twdDeg;
    replaceSailorRecords(
      sessionId,
      keepsDirections
        ? sailorRecords.map((sailorRecord) => ({ ...sailorRecord, twsKn: record.twsKn }))
        : [{ ...record, t: session.startedAt }],
    );
  }

  function saveFetchedWind(sessionId: string | null, modelRecords: IdentifiedWindRecord[]): void {
    if (sessionId === null || findFinishedSession(repositories.sessions, sessionId)) {
      return replaceRecords(sessionId, modelRecords, { isReplacement: true });
    }
    const reading = calculateMeanReading(modelRecords);
    // A model record would have no effect after one of the sailor's.
    const source = listRecords(sessionId).some(isSailorRecord) ? 'manual' : 'marine';
    if (reading) saveRecord(sessionId, createRecord(reading, source));
  }

  return {
    listRecords,
    replaceRecords,
    findReading,
    saveWind,
    saveFetchedWind,

    addWindChange: (sessionId, point) =>
      saveRecord(sessionId, { ...createRecord(point, 'manual'), t: point.t }),

    markWind: (sessionId, reading) => saveRecord(sessionId, createRecord(reading, 'observed')),

    correctRecord(sessionId, recordId, point) {
      // Sync can remove the record while it is being edited.
      const source = listRecords(sessionId).find(({ id }) => id === recordId)?.source ?? 'manual';
      saveRecord(sessionId, { ...roundReading(point), id: recordId, t: point.t, source });
    },

    removeRecords(sessionId, recordIds) {
      const records = listRecords(sessionId).filter(({ id }) => !recordIds.includes(id));
      replaceRecords(sessionId, records);
    },

    setWindExact: (sessionId, isWindExact) =>
      repositories.sessions.updateSession(sessionId, { isWindExact }),

    findLastTack: (sessionId) =>
      findRecentTackWind(
        (startT) => repositories.tracks.listAppendedPoints(sessionId, startT),
        clock.getTimeMs(),
        findReading(sessionId)?.twdDeg ?? null,
      ),
  };
}
