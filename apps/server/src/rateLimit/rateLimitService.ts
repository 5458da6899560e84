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

/** A subject is an account id, an email address or an IP address. Only its hash is stored. */
export interface RateLimitService {
  /** Counts one request, and throws a 429 if it exceeds `limit`. */
  enforceLimit(limit: RateLimit, subject: string): Promise<void>;
  deleteCounters(subject: string): Promise<void>;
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
    async enforceLimit(limit, subject) {
      try {
        await getLimiter(limit).consume(hash('sha256', subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowS} s`;
        const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
        throw new HttpError(429, API_ERROR_CODES.rateLimited, message, { retryAfterS });
      }
    },

    deleteCounters: (subject) => repository.deleteCounters(hash('sha256', subject)),
  };
}
