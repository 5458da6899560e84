import { convertChangeToRow } from '@luffline/server/src/sync/rowMapping';

import type { TestServer } from '@test/support/startTestServer';

import { buildChange } from './buildChanges';

/** Adds a record to `sessionId` that is charged as the whole quota of 2 GB. */
export function fillStorageQuota(server: TestServer, accountId: string, sessionId: string) {
  const row = convertChangeToRow(buildChange('coachMessage', { sessionId }), 'device-z');
  return server.repositories.sync.writeAccount(accountId, async (writer) => {
    const revision = (await writer.getLatestRevision()) + 1;
    await writer.saveRows([{ ...row, revision, byteCount: 2e9 }]);
  });
}
