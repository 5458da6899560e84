import { networkInterfaces } from 'node:os';

import { createChatModel, modelSettingsSchema } from '@luffline/server/src/coach/model/chatModel';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';
import { startHttpServer, waitForShutdownSignal } from '@luffline/server/src/http/startHttpServer';

import { createDevApp } from './createDevApp';
import { createMemoryRepositories } from './repositories/createMemoryRepositories';
import { addSampleWeather } from './sampleWeather';
import { TEST_LOGINS } from './testLogins';

const DEFAULT_PORT = 3000;

function printStartupMessage(port: number, usesPostgres: boolean): void {
  const lanAddresses = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  const lines = [
    `Dev server: http://localhost:${port}`,
    ...lanAddresses.map(({ address }) => `  From a phone: http://${address}:${port}`),
    usesPostgres
      ? '  Storage: PostgreSQL at DATABASE_URL'
      : '  Storage: in memory, lost on exit. Set DATABASE_URL to use PostgreSQL.',
    ...TEST_LOGINS.map(({ tier, email, password }) => `  Login (${tier}): ${email} / ${password}`),
    '  Weather: sample data, not a forecast, for Weymouth Bay on any date.',
    '  Mail is printed here instead of being sent.',
  ];
  console.log(lines.join('\n'));
}

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const logger = createLogger('warn');
  const connection = databaseUrl ? await openDatabase(databaseUrl, logger) : undefined;
  const repositories = connection
    ? createPostgresRepositories(connection.database)
    : createMemoryRepositories();
  repositories.weather = addSampleWeather(repositories.weather);

  const coachModel = process.env.COACH_MODEL_URL
    ? createChatModel(modelSettingsSchema.parse(process.env))
    : undefined;

  const { app, seedAccount } = createDevApp({ repositories, logger, coachModel });
  for (const login of TEST_LOGINS) await seedAccount(login);
  const server = await startHttpServer(app, { port: Number(process.env.PORT || DEFAULT_PORT) });
  printStartupMessage(server.port, connection !== undefined);

  await waitForShutdownSignal();
  await server.close();
  await connection?.close();
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Dev server failed: ${error.message || error.code}`);
  process.exit(1);
});
