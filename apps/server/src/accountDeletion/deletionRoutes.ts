import { API_ERROR_CODES, codeRequestSchema, signInCodeSchema } from '@luffline/protocol';
import express, {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
} from 'express';
import { z } from 'zod';

import { LOGIN_LIMIT, MAIL_LIMIT, parseEmailRequest } from '../auth/authRoutes';
import type { AuthService } from '../auth/authService';
import { prepareErrorResponse } from '../http/errorHandlers';
import type { Guards } from '../http/guards';
import type { HttpError } from '../http/HttpError';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from './deletionPages';

const MAX_BODY_BYTES = 2 * 1024;

const confirmationSchema = codeRequestSchema.extend({ code: signInCodeSchema });

/** Both forms post to the page's own URL. Only the delete button sends this field. */
function isConfirmation(request: Request): boolean {
  return request.body?.intent === 'delete';
}

function describeError({ code, parameters }: HttpError): string {
  switch (code) {
    case API_ERROR_CODES.invalidRequest:
    case API_ERROR_CODES.payloadTooLarge:
      return parameters.field === 'code'
        ? 'Enter the six digits from the email.'
        : 'Enter a full email address.';
    case API_ERROR_CODES.invalidCredentials:
      return parameters.remainingAttemptCount === 0
        ? 'Too many wrong codes. Press “Send a new code” to get another.'
        : 'That code is not right, or it has expired or been used.';
    case API_ERROR_CODES.rateLimited:
      return 'Too many attempts for now. Wait a while and try again.';
    default:
      return 'The server ran into a problem. Try again shortly.';
  }
}

const renderError: ErrorRequestHandler = (error, request, response, _next) => {
  const errorMessage = describeError(prepareErrorResponse(error, response));
  const email = z.string().catch('').parse(request.body?.email);
  const renderPage = request.body?.code === undefined ? renderEmailPage : renderCodePage;
  response.send(renderPage({ email, errorMessage }));
};

/** Serves the web page for account deletion that Google Play requires. It needs no script. */
export function createDeletionRouter(service: AuthService, guards: Guards): Router {
  const parseForm = express.urlencoded({ limit: MAX_BODY_BYTES });

  const limitRequest: RequestHandler = (request, response, next) => {
    const limit = isConfirmation(request) ? LOGIN_LIMIT : MAIL_LIMIT;
    return guards.limitByIpAddress(limit)(request, response, next);
  };

  async function sendCode(request: Request): Promise<string> {
    const requester = parseEmailRequest(codeRequestSchema, request);
    await service.sendCode(requester, 'deleteAccount');
    return renderCodePage(requester);
  }

  async function deleteAccount(request: Request): Promise<string> {
    const { code, ...requester } = parseEmailRequest(confirmationSchema, request);
    const wasDeleted = await service.deleteAccountByCode(requester, code);
    return wasDeleted ? renderDeletedPage(requester.email) : renderNoAccountPage(requester.email);
  }

  const submitForm: RequestHandler = async (request, response) => {
    response.send(await (isConfirmation(request) ? deleteAccount(request) : sendCode(request)));
  };

  return Router()
    .get('/account/delete', (_request, response) => {
      response.send(renderEmailPage({ email: '' }));
    })
    .post('/account/delete', parseForm, limitRequest, submitForm, renderError);
}
