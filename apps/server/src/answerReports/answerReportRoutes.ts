import { answerReportRequestSchema } from '@luffline/protocol';
import { Router } from 'express';

import { getCaller, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { AnswerReportService } from './answerReportService';

const MAX_BODY_BYTES = 48 * 1024;

export function createAnswerReportRouter(service: AnswerReportService, guards: Guards): Router {
  return Router().post(
    '/coach/reports',
    // A queued report can arrive after Pro has expired.
    guards.requireAccount,
    parseJsonBody(MAX_BODY_BYTES),
    async (request, response) => {
      const report = parseInput(answerReportRequestSchema, request.body);
      await service.reportAnswer(getCaller(response).accountId, report);
      response.sendStatus(204);
    },
  );
}
