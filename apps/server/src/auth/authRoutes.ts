import {
  codeRequestSchema,
  loginRequestSchema,
  passwordResetRequestSchema,
  registerRequestSchema,
  type DeletionStatus,
} from '@luffline/protocol';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { getCaller, getNetworkId, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { RateLimit } from '../rateLimit/rateLimitService';
import type { AuthService } from './authService';
import type { Requester } from './emailLimiter';

const MAX_BODY_BYTES = 2 * 1024;

// Sized for 60 phones behind one club's IP address, with several tries each.
export const MAIL_LIMIT: RateLimit = { name: 'mail', maxCount: 300, windowS: 3600 };
export const LOGIN_LIMIT: RateLimit = { name: 'login', maxCount: 300, windowS: 15 * 60 };

const accountParamsSchema = z.object({ accountId: z.guid().toLowerCase() });

/** Returns the parsed body with the id of the sender's network. */
export function parseEmailRequest<Body extends { email: string }>(
  schema: z.ZodType<Body>,
  request: Request,
): Body & Requester {
  return { ...parseInput(schema, request.body), networkId: getNetworkId(request) };
}

export function createAuthRouter(service: AuthService, guards: Guards): Router {
  const router = Router();
  const parseBody = parseJsonBody(MAX_BODY_BYTES);
  const limitMail = guards.limitByIpAddress(MAIL_LIMIT);
  const limitLogin = guards.limitByIpAddress(LOGIN_LIMIT);

  router.post('/auth/register', limitMail, parseBody, async (request, response) => {
    await service.startRegistration(parseEmailRequest(registerRequestSchema, request));
    response.sendStatus(204);
  });

  router.post('/auth/code', limitMail, parseBody, async (request, response) => {
    await service.sendCode(parseEmailRequest(codeRequestSchema, request), 'signIn');
    response.sendStatus(204);
  });

  router.post('/auth/login', limitLogin, parseBody, async (request, response) => {
    response.json(await service.logIn(parseEmailRequest(loginRequestSchema, request)));
  });

  router.post('/auth/password', limitLogin, parseBody, async (request, response) => {
    response.json(
      await service.resetPassword(parseEmailRequest(passwordResetRequestSchema, request)),
    );
  });

  router.post('/auth/logout', guards.requireAccount, async (_request, response) => {
    await service.logOut(getCaller(response));
    response.sendStatus(204);
  });

  router.delete('/me', guards.requireAccount, async (_request, response) => {
    await service.deleteAccount(getCaller(response));
    response.sendStatus(204);
  });

  router.get('/auth/deletions/:accountId', limitLogin, async (request, response) => {
    const { accountId } = parseInput(accountParamsSchema, request.params);
    const status: DeletionStatus = { isDeleted: await service.isAccountDeleted(accountId) };
    response.json(status);
  });

  return router;
}
