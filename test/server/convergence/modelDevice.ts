import type { RequestOptions } from '@luffline/dev/server/sendHttpRequest';
import { sortChangesByDependency } from '@luffline/protocol';

import type { TestServer } from '@test/support/startTestServer';

import { ModelDatabase } from './ModelDatabase';

/** Small batches and pages put a boundary between most related rows. */
const BATCH_SIZE = 3;

export type ModelDevice = ReturnType<typeof createModelDevice>;

/**
 * A sync client that keeps no state outside its database, so stopping after any one request is
 * the same as a restart.
 */
export function createModelDevice(server: TestServer, token: string, deviceId: string) {
  const database = new ModelDatabase();

  /** Returns undefined after a 503 or a lost response, and throws on any other failure. */
  async function sendRequest(route: string, options?: RequestOptions) {
    const response = await server.sendRequest(route, { token, ...options }).catch((error) => {
      if (error.code !== 'ECONNRESET') throw error;
    });
    if (!response || response.status === 503) return undefined;
    if (response.status >= 400) throw new Error(`${route} failed: ${response.body.message}`);
    return response;
  }

  async function pushBatch() {
    const pendingChanges = sortChangesByDependency([...database.pendingChanges.values()]);
    const changes = pendingChanges.slice(0, BATCH_SIZE);
    const chunks = [...database.pendingChunks].slice(0, BATCH_SIZE - changes.length);
    if (!(await sendRequest('POST /sync/push', { body: { deviceId, changes, chunks } }))) return;

    for (const { entityId } of changes) database.pendingChanges.delete(entityId);
    for (const chunk of chunks) database.pendingChunks.delete(chunk);
  }

  /** Returns whether the device is now up to date. */
  async function pullPage() {
    const query = `since=${database.cursor}&deviceId=${deviceId}&limit=${BATCH_SIZE}`;
    const response = await sendRequest(`GET /sync/pull?${query}`);
    if (response) database.applyPage(response.body);
    return database.cursor === response?.body.latestRevision;
  }

  function hasPendingData() {
    return database.pendingChanges.size + database.pendingChunks.size > 0;
  }

  async function syncAllData() {
    do {
      while (hasPendingData()) await pushBatch();
    } while (!(await pullPage()) || hasPendingData());
  }

  return { database, pushBatch, pullPage, syncAllData };
}
