import { createSecretHasher } from './auth/secretHasher';
import { createStoreVerifiers } from './billing/createStoreVerifiers';
import { createChatModel } from './coach/model/chatModel';
import { readConfig } from './config';
import { createApp } from './createApp';
import { createLogger } from './createLogger';
import { openDatabase } from './database/openDatabase';
import { createPostgresRepositories } from './database/repositories';
import { startHttpServer, waitForShutdownSignal } from './http/startHttpServer';
import { createSmtpMailer } from './mail/mailer';
import { startCounterCleanup } from './rateLimit/rateLimitRepository';

const BCRYPT_COST = 12;

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const connection = await openDatabase(config.databaseUrl, logger);
  const stopCounterCleanup = startCounterCleanup(connection.database, logger);
  try {
    const app = createApp({
      repositories: createPostgresRepositories(connection.database),
      mailer: createSmtpMailer(config.smtp),
      hasher: createSecretHasher(BCRYPT_COST),
      receiptVerifiers: createStoreVerifiers(config),
      coachModel: config.coachModel && createChatModel(config.coachModel),
      logger,
      trustedProxyCount: config.trustedProxyCount,
      getTimeMs: Date.now,
    });
    const shutdownSignal = waitForShutdownSignal();
    const server = await startHttpServer(app, { host: config.host, port: config.port });
    logger.info({ host: config.host, port: server.port }, 'Server listening');

    logger.info({ signal: await shutdownSignal }, 'Server shutting down');
    await server.close();
  } finally {
    stopCounterCleanup();
    await connection.close();
  }
}

main().catch((error: unknown) => {
  createLogger('fatal').fatal({ err: error }, 'Server failed');
  process.exitCode = 1;
});
