import { setTimeout as sleep } from 'node:timers/promises';

import { API_ERROR_CODES } from '@luffline/protocol';
import { createDailyLimitError } from '@luffline/server/src/coach/coachService';
import { createUnavailableError, HttpError } from '@luffline/server/src/http/HttpError';
import type { RequestHandler, Response } from 'express';
import { z } from 'zod';

const DEFAULT_DELAY_MS = 3000;

export const faultSchema = z.object({
  /** `lostResponse` handles the request and then drops the connection. */
  kind: z.enum(['slow', 'unavailable', 'rateLimited', 'lostResponse']),
  /** Limits the fault to paths with this prefix. */
  path: z.string().optional(),
  /** Clears the fault after this many requests. */
  count: z.int().positive().optional(),
  /** The delay of a `slow` response. */
  delayMs: z.int().min(0).max(600_000).optional(),
});

export type Fault = z.infer<typeof faultSchema>;

interface FaultInjector {
  injectFault: RequestHandler;
  setFault(fault: Fault | null): void;
}

async function applyFault(fault: Fault, response: Response): Promise<void> {
  switch (fault.kind) {
    case 'slow':
      return sleep(fault.delayMs ?? DEFAULT_DELAY_MS);
    case 'unavailable':
      throw createUnavailableError('Injected fault');
    case 'rateLimited':
      if (response.req.path === '/coach') throw createDailyLimitError(Date.now());
      throw new HttpError(429, API_ERROR_CODES.rateLimited, 'Injected fault', { retryAfterS: 1 });
    case 'lostResponse':
      response.end = () => response.destroy();
  }
}

export function createFaultInjector(): FaultInjector {
  let currentFault: Fault | null = null;
  let remainingCount = 0;

  return {
    async injectFault(request, response, next) {
      if (currentFault && remainingCount > 0 && request.path.startsWith(currentFault.path ?? '/')) {
        remainingCount -= 1;
        await applyFault(currentFault, response);
      }
      next();
    },

    setFault(fault) {
      currentFault = fault;
      remainingCount = fault?.count ?? Infinity;
    },
  };
}
