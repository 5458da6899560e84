import { hash } from 'node:crypto';

import { API_ERROR_CODES } from '@luffline/protocol';
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { HttpError } from '../http/HttpError';
import type { RateLimitRepository } from './rateLimitRepository';

/** At most `maxCount` requests in the `windowS` seconds after the first. `name` is unique. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowS: number;
}

/**
 * Whose requests a counter counts: an account id, an email address, a network id, or a combination
 * of them. Only hashes are stored.
 */
export type Subject = string | string[];

export interface RateLimitService {
  /** Counts one request, and returns the count in the current window. */
  countRequest(limit: RateLimit, subject: Subject): Promise<number>;
  /** Counts one request, and throws a 429 if it exceeds `limit`. */
  enforceLimit(limit: RateLimit, subject: Subject): Promise<void>;
  /** Returns whether the next request would exceed `limit`. Counts nothing. */
  isExhausted(limit: RateLimit, subject: Subject): Promise<boolean>;
  /** Subtracts one request that was counted. */
  refundRequest(limit: RateLimit, subject: Subject): Promise<void>;
  resetCounter(limit: RateLimit, subject: Subject): Promise<void>;
  /** Deletes the counters of `subject`, and of every combination that ends with it. */
  deleteCounters(subject: string): Promise<void>;
}

function createKey(subject: Subject): string {
  return [subject]
    .flat()
    .map((part) => hash('sha256', part))
    .join(':');
}

export function createRateLimitService(repository: RateLimitRepository): RateLimitService {
  const limitersByName = new Map<string, RateLimiterAbstract>();

  function getLimiter({ name, maxCount, windowS }: RateLimit): RateLimiterAbstract {
    const limiter =
      limitersByName.get(name) ??
      repository.createLimiter({ keyPrefix: name, points: maxCount, duration: windowS });
    limitersByName.set(name, limiter);
    return limiter;
  }

  return {
    async countRequest(limit, subject) {
      return (await getLimiter(limit).penalty(createKey(subject))).consumedPoints;
    },

    async enforceLimit(limit, subject) {
      try {
        await getLimiter(limit).consume(createKey(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowS} s`;
        const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
        throw new HttpError(429, API_ERROR_CODES.rateLimited, message, { retryAfterS });
      }
    },

    async isExhausted(limit, subject) {
      const counter = await getLimiter(limit).get(createKey(subject));
      return (counter?.consumedPoints ?? 0) >= limit.maxCount;
    },

    async refundRequest(limit, subject) {
      await getLimiter(limit).reward(createKey(subject));
    },

    async resetCounter(limit, subject) {
      await getLimiter(limit).delete(createKey(subject));
    },

    deleteCounters: (subject) => repository.deleteCounters(createKey(subject)),
  };
}
