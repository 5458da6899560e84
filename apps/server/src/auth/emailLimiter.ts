import type { RateLimit, RateLimitService, Subject } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';

/** All unknown networks together may make as many attempts as this many single networks. */
const SHARED_LIMIT_FACTOR = 10;

/** The sender of a request that names an email address, which it has not yet proved to own. */
export interface Claimant {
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
  startAttempt(limits: RateLimit[], claimant: Claimant): Promise<Attempt>;
}

interface Counter {
  limit: RateLimit;
  subject: Subject;
}

function createSharedLimit({ name, maxCount, windowS }: RateLimit): RateLimit {
  return { name: `${name}-shared`, maxCount: maxCount * SHARED_LIMIT_FACTOR, windowS };
}

export function createEmailLimiter(
  repository: Pick<AuthRepository, 'isKnownNetwork'>,
  rateLimitService: RateLimitService,
): EmailLimiter {
  async function listCounters(
    limits: RateLimit[],
    { email, networkId }: Claimant,
  ): Promise<Counter[]> {
    const networkCounters = limits.map((limit) => ({ limit, subject: [networkId, email] }));
    if (await repository.isKnownNetwork(email, networkId)) return networkCounters;
    const sharedCounters = limits
      .map(createSharedLimit)
      .map((limit) => ({ limit, subject: email }));
    return [...networkCounters, ...sharedCounters];
  }

  async function refundCounters(counters: Counter[]): Promise<void> {
    for (const { limit, subject } of counters) await rateLimitService.refundRequest(limit, subject);
  }

  return {
    async startAttempt(limits, claimant) {
      const counters = await listCounters(limits, claimant);
      for (const [index, { limit, subject }] of counters.entries()) {
        try {
          await rateLimitService.enforceLimit(limit, subject);
        } catch (error) {
          await refundCounters(counters.slice(0, index + 1));
          throw error;
        }
      }
      return { refund: () => refundCounters(counters) };
    },
  };
}
