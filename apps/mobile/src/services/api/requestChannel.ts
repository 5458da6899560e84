import { CodedError, MINUTE_MS } from '@luffline/core';

import type { StoredRequest } from '@/database/schema';
import type { CancelTimeout } from '@/ports/clock';

import type { ServiceContext } from '../context';
import { convertToCodedError } from '../errors';
import { isTransientError } from './apiErrors';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface QueuedRequest<Payload> {
  key: string;
  payload: Payload;
  /** A `failed` request is not retried, and stays until it is enqueued again or cancelled. */
  status: StoredRequest['status'];
  /** The failure of the latest attempt. */
  error: CodedError | null;
}

/** The queued requests of one kind. They run one at a time, oldest first. */
export interface RequestChannel<Payload> {
  /** Replaces the request that has this `key`. `payload` is stored as JSON. */
  enqueueRequest(key: string, payload: Payload): void;
  cancelRequest(key: string): void;
  findRequest(key: string): QueuedRequest<Payload> | null;
  listRequests(): QueuedRequest<Payload>[];
  /** Attempts every pending request now, whatever its backoff. */
  resumeRequests(): void;
  /** Resolves once no request is in flight or due. */
  waitUntilIdle(): Promise<void>;
}

interface ChannelOptions<Payload> {
  kind: string;
  /** Returns the `accountId` of a new request. */
  getOwnerId(): string | null;
  canSend(payload: Payload): boolean;
  handleRequest(payload: Payload): Promise<void>;
}

function calculateRetryDelayMs(attemptCount: number, { parameters }: CodedError): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = Number(parameters.retryAfterS ?? 0) * 1000;
  return Math.max(backoffMs, retryAfterMs);
}

export function createRequestChannel<Payload>(
  { ports: { clock, crashReporter }, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  { kind, getOwnerId, canSend, handleRequest }: ChannelOptions<Payload>,
): RequestChannel<Payload> {
  const { requests } = repositories.sync;
  /** By request id. Not stored, because a launch retries every request immediately. */
  const retryTimesMs = new Map<number, number>();
  let activeRun: Promise<void> | null = null;
  let cancelRetry: CancelTimeout | undefined;

  function listSendableRequests(): StoredRequest[] {
    return requests
      .listRequests(kind)
      .filter(({ status, payload }) => status === 'pending' && canSend(payload as Payload));
  }

  function getRemainingDelayMs({ id }: StoredRequest): number {
    return (retryTimesMs.get(id) ?? 0) - clock.getTimeMs();
  }

  function findDueRequest(): StoredRequest | undefined {
    return listSendableRequests().find((request) => getRemainingDelayMs(request) <= 0);
  }

  function saveFailure(request: StoredRequest, cause: unknown): void {
    if (!(cause instanceof CodedError)) crashReporter.reportError(cause, 'handleQueuedRequest');
    const error = convertToCodedError(cause);
    const attemptCount = request.attemptCount + 1;
    retryTimesMs.set(request.id, clock.getTimeMs() + calculateRetryDelayMs(attemptCount, error));
    requests.saveFailure(request.id, {
      status: isTransientError(cause) ? 'pending' : 'failed',
      attemptCount,
      error: { code: error.code, message: error.message, parameters: error.parameters },
    });
  }

  async function attemptRequest(request: StoredRequest): Promise<void> {
    try {
      await handleRequest(request.payload as Payload);
    } catch (error) {
      saveFailure(request, error);
      return;
    }
    requests.deleteRequest(request.id);
  }

  function scheduleRun(delayMs: number): void {
    cancelRetry = clock.scheduleTimeout(() => void startRun(), delayMs);
  }

  async function drainQueue(): Promise<void> {
    cancelRetry?.();
    try {
      // The caller may still be inside the transaction that enqueued the request.
      await clock.yieldToUi();
      for (let request = findDueRequest(); request; request = findDueRequest()) {
        await attemptRequest(request);
      }
      const delaysMs = listSendableRequests().map(getRemainingDelayMs);
      if (delaysMs.length > 0) scheduleRun(Math.min(...delaysMs));
    } catch (error) {
      crashReporter.reportError(error, 'drainRequestQueue');
      scheduleRun(MAX_RETRY_DELAY_MS);
    } finally {
      activeRun = null;
    }
  }

  function startRun(): Promise<void> {
    return (activeRun ??= drainQueue());
  }

  function listRequests(): QueuedRequest<Payload>[] {
    return requests.listRequests(kind).map(({ key, payload, status, error }) => ({
      key,
      payload: payload as Payload,
      status,
      error: error && new CodedError(error.code, error.message, error.parameters),
    }));
  }

  return {
    listRequests,
    findRequest: (key) => listRequests().find((request) => request.key === key) ?? null,
    cancelRequest: (key) => requests.deleteRequestByKey(kind, key),
    waitUntilIdle: startRun,

    enqueueRequest(key, payload) {
      requests.insertRequest({ accountId: getOwnerId(), kind, key, payload });
      void startRun();
    },

    resumeRequests() {
      retryTimesMs.clear();
      void startRun();
    },
  };
}
