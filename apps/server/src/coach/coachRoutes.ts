import { coachRequestSchema } from '@luffline/protocol';
import { Router } from 'express';

import { getCaller, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { CoachService } from './coachService';

const MAX_BODY_BYTES = 640 * 1024;

export function createCoachRouter(service: CoachService, guards: Guards): Router {
  const router = Router();

  router.post(
    '/coach',
    guards.requirePro,
    parseJsonBody(MAX_BODY_BYTES),
    async (request, response) => {
      const coachRequest = parseInput(coachRequestSchema, request.body);
      response.json(await service.answerQuestion(getCaller(response).accountId, coachRequest));
    },
  );

  return router;
}
