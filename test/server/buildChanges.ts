import { encodeTrackChunk } from '@luffline/core';
import type { EntityPayload, EntityType, SyncChange, SyncChunk } from '@luffline/protocol';

export const DEFAULT_PAYLOADS: { [Type in EntityType]: EntityPayload<Type> } = {
  boat: {
    name: 'Kestrel',
    hullType: 'keelboat',
    className: null,
    activePolarId: null,
    isRival: false,
    lengthM: null,
    bowOffsetM: null,
    instruments: null,
    mergedIds: [],
    createdAt: 1000,
  },
  polar: {
    boatId: 'boat-1',
    name: 'Class polar',
    source: 'manual',
    twsBins: [6, 12],
    twaBins: [45],
    targets: [[4.5, null]],
    updatedAt: 1000,
  },
  timerSequence: { name: 'Club start', marksMin: [6, 3, 0], voice: true, horn: false },
  session: {
    boatId: 'boat-1',
    name: 'Evening race',
    startedAt: 1000,
    endedAt: 2000,
    headingSource: 'course',
    isWindExact: false,
    mergedIds: [],
    chunkCount: 1,
  },
  windRecord: {
    sessionId: 'session-1',
    t: 1000,
    twdDeg: 180,
    twsKn: null,
    source: 'manual',
    isReplacement: false,
  },
  marineRecord: {
    sessionId: 'session-1',
    t: 1000,
    waveHeightM: 0.4,
    currentSpeedKn: null,
    currentDirDeg: null,
    source: 'model',
  },
  startLine: {
    sessionId: 'session-1',
    t: 1000,
    pinLat: 50.6,
    pinLon: -2.4,
    boatEndLat: 50.6,
    boatEndLon: -2.398,
    isDownwindStart: false,
  },
  race: {
    sessionId: 'session-1',
    gunT: 1500,
    finishT: null,
    sequenceStartT: null,
    startLineId: null,
  },
  dismissedRace: { sessionId: 'session-1', startT: 1000, endT: 1400 },
  markCorrection: {
    sessionId: 'session-1',
    kind: 'added',
    t: 1700,
    positions: [{ lat: 50.61, lon: -2.4 }],
  },
  periodCorrection: { sessionId: 'session-1', startT: 1900, endT: 2000, isSailing: false },
  sessionNote: { sessionId: 'session-1', field: 'result', text: '3rd of 22', createdAt: 1000 },
  coachMessage: {
    sessionId: 'session-1',
    role: 'user',
    text: 'How were my tacks? ⛵🌊',
    questionId: null,
    answerSource: null,
    createdAt: 3000,
  },
};

interface ChangeOptions {
  entityId?: string;
  updatedAt?: number;
  restoreCount?: number;
  [payloadField: string]: unknown;
}

/** Returns a change to `${entityType}-1`. Options that are not part of the version go in the payload. */
export function buildChange(entityType: EntityType, options: ChangeOptions = {}) {
  const { entityId = `${entityType}-1`, updatedAt = 1000, restoreCount = 0, ...fields } = options;
  const payload = { ...DEFAULT_PAYLOADS[entityType], ...fields };
  return { entityType, entityId, updatedAt, restoreCount, payload } as SyncChange;
}

export function buildTombstone(entityType: EntityType, options: ChangeOptions = {}) {
  return { ...buildChange(entityType, { updatedAt: 2000, ...options }), payload: null };
}

export function buildChunk({
  sessionId = 'session-1',
  chunkIndex = 0,
  pointCount = 3,
  sogKn = 5.43,
} = {}): SyncChunk {
  const trackPoints = Array.from({ length: pointCount }, (_, index) => ({
    t: (chunkIndex * pointCount + index) * 1000,
    lat: 50.6 + index * 2e-5,
    lon: -2.4,
    sogKn,
    cogDeg: 0,
    headingDeg: 0,
    heelDeg: null,
    pitchDeg: null,
    accuracyM: 4,
    stwKn: null,
    twdDeg: null,
    twsKn: null,
    segmentIndex: 0,
  }));
  return { sessionId, chunkIndex, columns: encodeTrackChunk(trackPoints) };
}
