import { registerRequestSchema } from '@luffline/protocol';
import { parseInput, parseJsonBody } from '@luffline/server/src/http/input';
import { Router } from 'express';
import { z } from 'zod';

import { faultSchema, type Fault } from './faultInjector';
import type { TestLogin } from './testLogins';

const MAX_BODY_BYTES = 1024;

const accountSchema = registerRequestSchema.extend({ accountId: z.guid().toLowerCase() });

interface DevControls {
  setFault(fault: Fault | null): void;
  seedAccount(login: TestLogin): Promise<void>;
}

export function createDevRouter({ setFault, seedAccount }: DevControls): Router {
  const router = Router();
  const parseBody = parseJsonBody(MAX_BODY_BYTES);

  router.put('/dev/fault', parseBody, (request, response) => {
    setFault(parseInput(faultSchema, request.body));
    response.sendStatus(204);
  });

  router.delete('/dev/fault', (_request, response) => {
    setFault(null);
    response.sendStatus(204);
  });

  router.post('/dev/accounts', parseBody, async (request, response) => {
    await seedAccount({ ...parseInput(accountSchema, request.body), tier: 'free' });
    response.sendStatus(204);
  });

  return router;
}
