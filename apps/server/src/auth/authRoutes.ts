import {
  codeRequestSchema,
  loginRequestSchema,
  passwordResetRequestSchema,
  registerRequestSchema,
} from '@luffline/protocol';
import { Router } from 'express';

import { getCaller, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { AuthService } from './authService';

const MAX_BODY_BYTES = 2 * 1024;

export function createAuthRouter(service: AuthService, guards: Guards): Router {
  const router = Router();
  const parseBody = parseJsonBody(MAX_BODY_BYTES);
  // A whole club may share one IP address.
  const limitMail = guards.limitByIpAddress({ name: 'mail', maxCount: 60, windowS: 3600 });
  const limitLogin = guards.limitByIpAddress({ name: 'login', maxCount: 100, windowS: 15 * 60 });

  router.post('/auth/register', limitMail, parseBody, async (request, response) => {
    await service.startRegistration(parseInput(registerRequestSchema, request.body));
    response.sendStatus(204);
  });

  router.post('/auth/code', limitMail, parseBody, async (request, response) => {
    await service.sendCode(parseInput(codeRequestSchema, request.body).email);
    response.sendStatus(204);
  });

  router.post('/auth/login', limitLogin, parseBody, async (request, response) => {
    response.json(await service.logIn(parseInput(loginRequestSchema, request.body)));
  });

  router.post('/auth/password', limitLogin, parseBody, async (request, response) => {
    const passwordReset = parseInput(passwordResetRequestSchema, request.body);
    response.json(await service.resetPassword(passwordReset));
  });

  router.post('/auth/logout', guards.requireAccount, async (_request, response) => {
    await service.logOut(getCaller(response));
    response.sendStatus(204);
  });

  router.delete('/me', guards.requireAccount, async (_request, response) => {
    await service.deleteAccount(getCaller(response));
    response.sendStatus(204);
  });

  return router;
}
