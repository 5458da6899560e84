import { setTimeout as sleep } from 'node:timers/promises';

import { API_ERROR_CODES } from '@luffline/protocol';
import { handleError } from '@luffline/server/src/http/errorHandlers';
import { createUnavailableError, HttpError } from '@luffline/server/src/http/HttpError';
import { parseInput, parseJsonBody } from '@luffline/server/src/http/input';
import { Router, type Response } from 'express';
import { z } from 'zod';

const DEFAULT_DELAY_MS = 3000;

const faultSchema = z.object({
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
  /** Applies the fault, and serves `PUT /dev/fault` and `DELETE /dev/fault`. */
  router: Router;
  setFault(fault: Fault | null): void;
}

async function applyFault(fault: Fault, response: Response): Promise<void> {
  switch (fault.kind) {
    case 'slow':
      return sleep(fault.delayMs ?? DEFAULT_DELAY_MS);
    case 'unavailable':
      throw createUnavailableError('Injected fault');
    case 'rateLimited':
      throw new HttpError(429, API_ERROR_CODES.rateLimited, 'Injected fault', { retryAfterS: 1 });
    case 'lostResponse':
      response.end = () => response.destroy();
  }
}

export function createFaultInjector(): FaultInjector {
  let currentFault: Fault | null = null;
  let remainingCount = 0;

  function setFault(fault: Fault | null): void {
    currentFault = fault;
    remainingCount = fault?.count ?? Infinity;
  }

  const router = Router();
  router.put('/dev/fault', parseJsonBody(1024), (request, response) => {
    const fault = parseInput(faultSchema, request.body);
    setFault(fault);
    response.sendStatus(204);
  });
  router.delete('/dev/fault', (_request, response) => {
    setFault(null);
    response.sendStatus(204);
  });
  router.use(async (request, response, next) => {
    if (currentFault && remainingCount > 0 && request.path.startsWith(currentFault.path ?? '/')) {
      remainingCount -= 1;
      await applyFault(currentFault, response);
    }
    next();
  });
  router.use(handleError);

  return { router, setFault };
}
