import pLimit from 'p-limit';

import type { SecretHasher } from './secretHasher';

/** bcrypt shares libuv's four threads with gzip and DNS, which stall when it occupies them all. */
const MAX_CONCURRENT_HASH_COUNT = 2;

/** Limits concurrent hashing. Networks alternate, so that a burst from one delays no other. */
export interface HashQueue {
  getHasher(networkId: string): SecretHasher;
}

export function createHashQueue(hasher: SecretHasher): HashQueue {
  const runInSharedQueue = pLimit(MAX_CONCURRENT_HASH_COUNT);
  const queuesByNetworkId = new Map<string, { runTask: pLimit.Limit; taskCount: number }>();

  async function enqueueTask<Result>(
    networkId: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = queuesByNetworkId.get(networkId) ?? {
      runTask: pLimit(MAX_CONCURRENT_HASH_COUNT),
      taskCount: 0,
    };
    queuesByNetworkId.set(networkId, queue);
    queue.taskCount += 1;
    try {
      return await queue.runTask(() => runInSharedQueue(task));
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByNetworkId.delete(networkId);
    }
  }

  return {
    getHasher: (networkId) => ({
      hashSecret: (secret) => enqueueTask(networkId, () => hasher.hashSecret(secret)),
      hashCode: (code) => enqueueTask(networkId, () => hasher.hashCode(code)),
      verifySecret: (secret, hash) =>
        enqueueTask(networkId, () => hasher.verifySecret(secret, hash)),
    }),
  };
}
