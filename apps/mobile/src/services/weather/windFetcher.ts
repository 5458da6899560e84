import { CodedError, type Position } from '@luffline/core';
import { windResponseSchema, type WindQuery } from '@luffline/protocol';

import type { IdentifiedWindRecord } from '@/store/presetWindStore';

import type { AccountServices } from '../account';
import { isTransientError } from '../api/apiErrors';
import type { QueuedRequest } from '../api/requestChannel';
import type { ServiceContext } from '../context';
import { findFinishedSession, isSessionMissing } from './sessionLookup';
import { listTrackIntervals, roundPosition } from './trackIntervals';
import { isModelRecord, isSailorRecord } from './windReadings';
import { hasPresetExpired, type WindStorage } from './windStorage';

const PRESET_REQUEST_KEY = 'preset';

interface WindRequest {
  sessionId: string | null;
  /** Where and when the sailor asked. Null without a GPS fix. A finished session ignores it. */
  query: WindQuery | null;
}

/** Fetch Automatically. A null `sessionId` addresses the preset wind. */
export interface WindFetcher {
  /**
   * Resolves to unsaved model records: along a finished session's track, and otherwise at
   * `position`. On a transient error it queues the request and still rejects. A queued request
   * stores its records beside the sailor's, which take precedence.
   */
  fetchWind(sessionId: string | null, position: Position | null): Promise<IdentifiedWindRecord[]>;
  findRequest(sessionId: string | null): QueuedRequest<WindRequest> | null;
  /** Moves the preset wind's queued request, if there is one, to a new session. */
  adoptPresetRequest(sessionId: string): void;
}

interface WindFetcherDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  account: Pick<AccountServices, 'api' | 'queue'>;
}

export function launchWindFetcher(
  { ports: { clock, ids }, repositories, account: { api, queue } }: WindFetcherDependencies,
  { listRecords, replaceRecords }: WindStorage,
): WindFetcher {
  /** Pairs each query with the time from which its record applies. */
  function listQueries({ sessionId, query }: WindRequest): { query: WindQuery; startT: number }[] {
    const session = findFinishedSession(repositories.sessions, sessionId);
    if (session) {
      const intervals = listTrackIntervals(repositories, session.id);
      return intervals.map(({ position, startT, middleT }) => ({
        query: { ...position, t: middleT },
        startT,
      }));
    }
    if (!query) throw new CodedError('weather.errors.noPosition', 'position is null');
    return [{ query, startT: query.t }];
  }

  async function downloadRecords(request: WindRequest): Promise<IdentifiedWindRecord[]> {
    const responses = await Promise.all(
      listQueries(request).map(async ({ query, startT }) => {
        const winds = await api.sendRequest({
          method: 'GET',
          path: '/wind',
          query,
          responseSchema: windResponseSchema,
        });
        return winds.map((wind) => ({ ...wind, t: startT }));
      }),
    );
    const modelWinds = responses.flat();
    if (modelWinds.length === 0) {
      throw new CodedError('weather.errors.noWindCoverage', 'GET /wind returned an empty list');
    }
    return modelWinds.map((wind) => ({ ...wind, id: ids.createId(), source: 'marine' }));
  }

  /** False for a deleted session, and for one whose model wind the sailor has saved. */
  function canStoreQueuedResult(sessionId: string | null): boolean {
    if (sessionId === null) return true;
    const hasSavedModelWind = repositories.windRecords
      .listRecords(sessionId)
      .some((record) => isModelRecord(record) && record.isReplacement);
    return !hasSavedModelWind && !isSessionMissing(repositories.sessions, sessionId);
  }

  const requests = queue.registerHandler<WindRequest>({
    kind: 'wind',
    access: 'public',
    // A session is hidden while its account is signed out.
    canHandle: ({ sessionId }) =>
      sessionId === null || repositories.sessions.findSession(sessionId) !== null,
    async handleRequest(request) {
      if (!canStoreQueuedResult(request.sessionId)) return;
      const modelRecords = await downloadRecords(request);
      // The session can change during the download.
      if (!canStoreQueuedResult(request.sessionId)) return;
      const sailorRecords = listRecords(request.sessionId).filter(isSailorRecord);
      replaceRecords(request.sessionId, [...sailorRecords, ...modelRecords]);
    },
  });

  function findRequest(sessionId: string | null): QueuedRequest<WindRequest> | null {
    if (sessionId !== null) return requests.findRequest(sessionId);
    const request = requests.findRequest(PRESET_REQUEST_KEY);
    const query = request?.payload.query;
    return query && !hasPresetExpired(query.t, clock.getTimeMs()) ? request : null;
  }

  return {
    findRequest,

    async fetchWind(sessionId, position) {
      const key = sessionId ?? PRESET_REQUEST_KEY;
      const query = position && { ...roundPosition(position), t: clock.getTimeMs() };
      requests.cancelRequest(key);
      try {
        return await downloadRecords({ sessionId, query });
      } catch (error) {
        if (isTransientError(error)) requests.enqueueRequest(key, { sessionId, query });
        throw error;
      }
    },

    adoptPresetRequest(sessionId) {
      const request = findRequest(null);
      if (!request) return;
      requests.cancelRequest(PRESET_REQUEST_KEY);
      requests.enqueueRequest(sessionId, { ...request.payload, sessionId });
    },
  };
}
