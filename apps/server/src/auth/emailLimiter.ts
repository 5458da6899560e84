import type { RateLimit, RateLimitService, Subject } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';

/** All unknown networks together may make as many attempts as this many single networks. */
const SHARED_LIMIT_FACTOR = 10;

/** The sender of a request that names an email address, which it has not yet proved to own. */
export interface Requester {
  email: string;
  networkId: string;
}

interface Attempt {
  /** Subtracts the attempt from every counter. */
  refund(): Promise<void>;
}

/**
 * Limits the attempts on one email address. Each network has its own counters, so that it cannot
 * lock another out. Shared counters bound guessing from many networks. They exempt the networks
 * from which the account has signed in, so that its owner keeps access when they are exhausted.
 */
export interface EmailLimiter {
  /** Counts an attempt, or throws a 429 and counts nothing. `limits` are those of one network. */
  startAttempt(limits: RateLimit[], requester: Requester): Promise<Attempt>;
  /** Like `startAttempt` without the shared counters, for a secret that is too long to guess. */
  startNetworkAttempt(limits: RateLimit[], requester: Requester): Promise<Attempt>;
  /** Returns whether a shared counter would reject the requester's next attempt. */
  isSharedLimitExhausted(limits: RateLimit[], requester: Requester): Promise<boolean>;
}

interface Counter {
  limit: RateLimit;
  subject: Subject;
}

function createSharedLimit({ name, maxCount, windowS }: RateLimit): RateLimit {
  return { name: `${name}-shared`, maxCount: maxCount * SHARED_LIMIT_FACTOR, windowS };
}

function listNetworkCounters(limits: RateLimit[], { email, networkId }: Requester): Counter[] {
  return limits.map((limit) => ({ limit, subject: [networkId, email] }));
}

export function createEmailLimiter(
  repository: Pick<AuthRepository, 'isKnownNetwork'>,
  rateLimitService: RateLimitService,
): EmailLimiter {
  async function listSharedCounters(
    limits: RateLimit[],
    { email, networkId }: Requester,
  ): Promise<Counter[]> {
    if (await repository.isKnownNetwork(email, networkId)) return [];
    return limits.map((limit) => ({ limit: createSharedLimit(limit), subject: email }));
  }

  async function refundCounters(counters: Counter[]): Promise<void> {
    for (const { limit, subject } of counters) await rateLimitService.refundRequest(limit, subject);
  }

  async function countAttempt(counters: Counter[]): Promise<Attempt> {
    for (const [index, { limit, subject }] of counters.entries()) {
      try {
        await rateLimitService.enforceLimit(limit, subject);
      } catch (error) {
        await refundCounters(counters.slice(0, index + 1));
        throw error;
      }
    }
    return { refund: () => refundCounters(counters) };
  }

  return {
    startAttempt: async (limits, requester) =>
      countAttempt([
        ...listNetworkCounters(limits, requester),
        ...(await listSharedCounters(limits, requester)),
      ]),

    startNetworkAttempt: (limits, requester) =>
      countAttempt(listNetworkCounters(limits, requester)),

    async isSharedLimitExhausted(limits, requester) {
      for (const { limit, subject } of await listSharedCounters(limits, requester)) {
        if (await rateLimitService.isExhausted(limit, subject)) return true;
      }
      return false;
    },
  };
}
