import { CodedError, type MarineRecord } from '@luffline/core';
import { marineResponseSchema } from '@luffline/protocol';

import type { AccountServices } from '../account';
import type { ApiClient } from '../api/apiClient';
import type { QueuedRequest } from '../api/requestChannel';
import type { ServiceContext } from '../context';
import { isSessionMissing } from './sessionLookup';
import { listTrackIntervals } from './trackIntervals';

interface MarineRequest {
  sessionId: string;
}

/** Fetches a finished session's waves and current into `repositories.marineRecords`. Needs Pro. */
export interface MarineFetcher {
  /** Queues a request unless the session has records, or a request that is pending or failed. */
  ensureRecords(sessionId: string): void;
  /** Queues a request. A stored record is replaced only by one for the same time. */
  refreshRecords(sessionId: string): void;
  findRequest(sessionId: string): QueuedRequest<MarineRequest> | null;
}

interface MarineFetcherDependencies extends Pick<ServiceContext, 'repositories'> {
  account: Pick<AccountServices, 'queue'>;
}

export function launchMarineFetcher({
  repositories,
  account,
}: MarineFetcherDependencies): MarineFetcher {
  const { marineRecords, runTransaction, sessions } = repositories;

  async function downloadRecords(sessionId: string, api: ApiClient): Promise<MarineRecord[]> {
    const responses = await Promise.all(
      listTrackIntervals(repositories, sessionId).map(({ position, startT, endT }) =>
        api.sendRequest({
          method: 'GET',
          path: '/marine',
          query: { ...position, from: startT, to: endT },
          responseSchema: marineResponseSchema,
        }),
      ),
    );
    const records = responses.flat();
    if (records.length === 0) {
      throw new CodedError('weather.errors.noMarineCoverage', 'GET /marine returned an empty list');
    }
    return records;
  }

  const requests = account.queue.registerHandler<MarineRequest>({
    kind: 'marine',
    access: 'pro',
    async handleRequest({ sessionId }, api) {
      if (isSessionMissing(sessions, sessionId)) return;
      const records = await downloadRecords(sessionId, api);
      // The session can be deleted during the download.
      if (isSessionMissing(sessions, sessionId)) return;
      runTransaction(() => {
        for (const record of records) {
          // The id is derived, so that two devices that fetch one session sync no duplicates.
          marineRecords.saveRecord({ ...record, id: `${sessionId}:${record.t}`, sessionId });
        }
      });
    },
  });

  function refreshRecords(sessionId: string): void {
    requests.enqueueRequest(sessionId, { sessionId });
  }

  return {
    refreshRecords,
    findRequest: requests.findRequest,
    ensureRecords(sessionId) {
      const hasRecords = marineRecords.listRecords(sessionId).length > 0;
      if (!hasRecords && !requests.findRequest(sessionId)) refreshRecords(sessionId);
    },
  };
}
