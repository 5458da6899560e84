import { createMemoryRepositories } from '@luffline/dev/server/repositories/createMemoryRepositories';
import { createMemorySyncRepository } from '@luffline/dev/server/repositories/memorySyncRepository';
import type { SyncRepository } from '@luffline/server/src/sync/syncRepository';

import { setUpTestServer } from '@test/server/setUpTestServer';

/** Like `setUpTestServer`, with a backup of the synced data. Tokens outlive a restore. */
export function setUpRestorableServer(wrapRepository = (repository: SyncRepository) => repository) {
  // The repository never changes a stored value, so a shallow copy is a backup.
  const dataByAccountId = new Map();
  let backup = new Map();

  const server = setUpTestServer(() => {
    dataByAccountId.clear();
    backup = new Map();
    const sync = createMemorySyncRepository({ createMap: () => dataByAccountId });
    return { repositories: { ...createMemoryRepositories(), sync: wrapRepository(sync) } };
  });

  return Object.assign(server, {
    createBackup() {
      backup = new Map(dataByAccountId);
    },

    /** Empties the server if no backup was created. */
    restoreBackup() {
      dataByAccountId.clear();
      for (const [accountId, data] of backup) dataByAccountId.set(accountId, data);
    },
  });
}

export type RestorableServer = ReturnType<typeof setUpRestorableServer>;
