import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createDeletionRouter } from './accountDeletion/deletionRoutes';
import { createAnswerReportRouter } from './answerReports/answerReportRoutes';
import { createAnswerReportService } from './answerReports/answerReportService';
import { createAuthRouter } from './auth/authRoutes';
import { createAuthService } from './auth/authService';
import type { SecretHasher } from './auth/secretHasher';
import { createBillingRouter } from './billing/billingRoutes';
import { createBillingService } from './billing/billingService';
import type { ReceiptVerifiers } from './billing/receiptVerifier';
import { createCoachRouter } from './coach/coachRoutes';
import { createCoachService } from './coach/coachService';
import type { ChatModel } from './coach/model/chatModel';
import { createRequestLogger } from './createLogger';
import type { Repositories } from './database/repositories';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createGuards } from './http/guards';
import { createHealthRouter } from './http/healthRoutes';
import type { Mailer } from './mail/mailer';
import { createRateLimitService } from './rateLimit/rateLimitService';
import { createSyncRouter } from './sync/syncRoutes';
import { createSyncService } from './sync/syncService';
import { createWeatherRouter } from './weather/weatherRoutes';
import { createWeatherService } from './weather/weatherService';

/** On track data, zlib's default level 6 takes several times as long for slightly fewer bytes. */
const GZIP_LEVEL = 4;

export interface AppDependencies {
  repositories: Repositories;
  mailer: Mailer;
  hasher: SecretHasher;
  receiptVerifiers: ReceiptVerifiers;
  coachModel?: ChatModel;
  logger: Logger;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  getTimeMs(): number;
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: AppDependencies): Express {
  const { repositories, mailer, hasher, receiptVerifiers, logger, getTimeMs } = dependencies;

  const rateLimitService = createRateLimitService(repositories.rateLimit);
  const authService = createAuthService({
    repository: repositories.auth,
    hasher,
    mailer,
    rateLimitService,
    getTimeMs,
  });
  const billingService = createBillingService({
    repository: repositories.billing,
    hasAccount: repositories.auth.hasAccount,
    receiptVerifiers,
    logger,
    getTimeMs,
  });
  const coachService = createCoachService({
    repository: repositories.coach,
    model: dependencies.coachModel,
    getTimeMs,
  });
  const answerReportService = createAnswerReportService({
    repository: repositories.answerReports,
    rateLimitService,
    getTimeMs,
  });
  const guards = createGuards({ authService, billingService, rateLimitService });

  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(
    createRequestLogger(logger),
    helmet(),
    preventCaching,
    compression({ level: GZIP_LEVEL }),
  );
  app.use(createHealthRouter(repositories.checkConnection));
  app.use(createAuthRouter(authService, guards));
  app.use(createDeletionRouter(authService, guards));
  app.use(createBillingRouter(billingService, guards));
  app.use(createSyncRouter(createSyncService(repositories.sync, getTimeMs), guards));
  app.use(createWeatherRouter(createWeatherService(repositories.weather), guards));
  app.use(createCoachRouter(coachService, guards));
  app.use(createAnswerReportRouter(answerReportService, guards));
  app.use(handleUnknownRoute, handleError);
  return app;
}
