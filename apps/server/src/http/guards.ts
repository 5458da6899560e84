import { hash } from 'node:crypto';

import { API_ERROR_CODES } from '@luffline/protocol';
import type { Request, RequestHandler, Response } from 'express';
import ipaddr from 'ipaddr.js';

import type { AuthService, Caller } from '../auth/authService';
import type { BillingService } from '../billing/billingService';
import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import { HttpError } from './HttpError';

const ACCOUNT_REQUEST_LIMIT: RateLimit = { name: 'account', maxCount: 1200, windowS: 60 };

/** Middleware that admits or rejects a request before its body is read. */
export interface Guards {
  requireAccount: RequestHandler;
  /** Includes `requireAccount`. */
  requirePro: RequestHandler;
  limitByIpAddress(limit: RateLimit): RequestHandler;
}

interface GuardDependencies {
  authService: AuthService;
  billingService: BillingService;
  rateLimitService: RateLimitService;
}

/** Returns the caller that `requireAccount` or `requirePro` admitted. */
export function getCaller(response: Response): Caller {
  const caller: Caller | undefined = response.locals.caller;
  if (!caller) throw new Error('getCaller requires the requireAccount or requirePro guard');
  return caller;
}

/** Returns a hash of the IPv4 address, or of the IPv6 /64 prefix, which one client controls. */
export function getNetworkId({ ip = '' }: Request): string {
  const network = ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
  return hash('sha256', network);
}

export function createGuards(dependencies: GuardDependencies): Guards {
  const { authService, billingService, rateLimitService } = dependencies;

  async function authenticateRequest(request: Request): Promise<Caller> {
    const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const caller = await authService.verifyToken(token ?? '');
    await rateLimitService.enforceLimit(ACCOUNT_REQUEST_LIMIT, caller.accountId);
    return caller;
  }

  return {
    async requireAccount(request, response, next) {
      response.locals.caller = await authenticateRequest(request);
      next();
    },

    async requirePro(request, response, next) {
      const caller = await authenticateRequest(request);
      const { tier } = await billingService.getEntitlement(caller.accountId);
      if (tier !== 'pro') {
        throw new HttpError(403, API_ERROR_CODES.proRequired, 'This route requires the pro tier');
      }
      response.locals.caller = caller;
      next();
    },

    limitByIpAddress: (limit) => async (request, _response, next) => {
      await rateLimitService.enforceLimit(limit, getNetworkId(request));
      next();
    },
  };
}
