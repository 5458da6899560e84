import {
  deleteSessionQuerySchema,
  idSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushRequestSchema,
} from '@luffline/protocol';
import { Router } from 'express';

import { getCaller, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { SyncService } from './syncService';

export function createSyncRouter(service: SyncService, guards: Guards): Router {
  const router = Router();
  const parsePushBody = parseJsonBody(MAX_PUSH_BYTES);

  router.post('/sync/push', guards.requirePro, parsePushBody, async (request, response) => {
    const pushRequest = parseInput(pushRequestSchema, request.body);
    await service.pushChanges(getCaller(response).accountId, pushRequest);
    response.sendStatus(204);
  });

  router.get('/sync/pull', guards.requirePro, async (request, response) => {
    const query = parseInput(pullQuerySchema, request.query);
    response.json(await service.pullChanges(getCaller(response).accountId, query));
  });

  // A sailor whose subscription has ended can still remove their data.
  router.delete('/sessions/:id', guards.requireAccount, async (request, response) => {
    const sessionId = parseInput(idSchema, request.params.id);
    const query = parseInput(deleteSessionQuerySchema, request.query);
    await service.deleteSession(getCaller(response).accountId, sessionId, query);
    response.sendStatus(204);
  });

  return router;
}
