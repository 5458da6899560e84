import { pullResponseSchema, type PushRequest, type SyncChange } from '@luffline/protocol';

import { setUpTestServer } from './setUpTestServer';

/** Gives each test of the calling file a new server, and returns the calls of one Pro account. */
export function setUpSyncAccount() {
  const server = setUpTestServer();
  let token: string;
  let accountId: string;

  beforeEach(async () => {
    ({ token, accountId } = await server.createAccount({ tier: 'pro' }));
  });

  function sendRequest(route: string, options = {}) {
    return server.sendRequest(route, { token, ...options });
  }

  function pushChanges(changes: SyncChange[], fields: Partial<PushRequest> = {}) {
    return sendRequest('POST /sync/push', { body: { deviceId: 'device-a', changes, ...fields } });
  }

  async function pullPage(query = {}) {
    const { body } = await sendRequest(`GET /sync/pull?${new URLSearchParams(query)}`);
    return pullResponseSchema.parse(body);
  }

  /** Returns what a device that was up to date pulls after `action`. */
  async function pullPageAfter(action: () => Promise<unknown>) {
    const { latestRevision } = await pullPage();
    await action();
    return pullPage({ since: latestRevision, deviceId: 'device-a' });
  }

  return {
    server,
    getAccountId: () => accountId,
    sendRequest,
    pushChanges,
    pullPage,
    pullPageAfter,
  };
}
