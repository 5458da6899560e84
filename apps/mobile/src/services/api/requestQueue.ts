import { API_ERROR_CODES } from '@luffline/protocol';

import type { AuthStore, EntitlementStore } from '@/store/accountStores';

import type { ServiceContext } from '../context';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiErrors';
import { createRequestChannel, type RequestChannel } from './requestChannel';

export interface RequestHandler<Payload> {
  /** Stored with each request, so it must stay the same across releases. */
  kind: string;
  /**
   * A `public` request belongs to no account. The others belong to the account that enqueued them,
   * and wait while it is signed out or, for `pro`, not entitled.
   */
  access: 'public' | 'account' | 'pro';
  /** A request waits while this returns false. */
  canHandle?(payload: Payload): boolean;
  /** Must be idempotent: it runs again after a transient error, a lost response or process death. */
  handleRequest(payload: Payload, api: ApiClient): Promise<void>;
}

/** The app's one durable retry queue. */
export interface RequestQueue {
  /** Call it once for each kind, at launch. It resumes the requests that are stored. */
  registerHandler<Payload>(handler: RequestHandler<Payload>): RequestChannel<Payload>;
  /** Waits for each kind in the order of registration. */
  waitUntilIdle(): Promise<void>;
}

interface QueueDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  api: ApiClient;
  credentials: { store: AuthStore; getAccountId(): string; createAccountApi(): ApiClient };
  entitlementStore: EntitlementStore;
  /** Called when the server's 403 contradicts the cached entitlement. */
  onProRequired(): void;
}

export function launchRequestQueue(dependencies: QueueDependencies): RequestQueue {
  const { ports, api, credentials, entitlementStore, onProRequired } = dependencies;
  const channels: Pick<RequestChannel<unknown>, 'resumeRequests' | 'waitUntilIdle'>[] = [];

  function hasAccess(access: RequestHandler<unknown>['access']): boolean {
    if (access === 'public') return true;
    if (!credentials.store.getState().isAuthenticated) return false;
    return access === 'account' || entitlementStore.getState().isEntitled;
  }

  function resumeChannelsIf(shouldResume: boolean): void {
    if (shouldResume) channels.forEach((channel) => channel.resumeRequests());
  }

  ports.network.subscribe((isOnline) => resumeChannelsIf(isOnline));
  ports.appState.subscribe((isForeground) => resumeChannelsIf(isForeground));
  credentials.store.subscribe(({ isAuthenticated }) => resumeChannelsIf(isAuthenticated));
  entitlementStore.subscribe((state, previousState) =>
    resumeChannelsIf(state.isEntitled && !previousState.isEntitled),
  );

  function registerHandler<Payload>(handler: RequestHandler<Payload>): RequestChannel<Payload> {
    const isPublic = handler.access === 'public';
    const channel = createRequestChannel<Payload>(dependencies, {
      kind: handler.kind,
      getOwnerId: () => (isPublic ? null : credentials.getAccountId()),
      canSend: (payload) =>
        ports.network.isOnline() &&
        hasAccess(handler.access) &&
        (handler.canHandle?.(payload) ?? true),
      async handleRequest(payload) {
        try {
          await handler.handleRequest(payload, isPublic ? api : credentials.createAccountApi());
        } catch (error) {
          if (hasErrorCode(error, API_ERROR_CODES.proRequired)) onProRequired();
          throw error;
        }
      },
    });
    channels.push(channel);
    channel.resumeRequests();
    return channel;
  }

  return {
    registerHandler,
    async waitUntilIdle() {
      for (const channel of channels) await channel.waitUntilIdle();
    },
  };
}
