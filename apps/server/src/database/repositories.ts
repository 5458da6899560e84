import { sql } from 'drizzle-orm';

import type { AnswerReportRepository } from '../answerReports/answerReportRepository';
import { createPostgresAnswerReportRepository } from '../answerReports/postgresAnswerReportRepository';
import type { AuthRepository } from '../auth/authRepository';
import { createPostgresAuthRepository } from '../auth/postgresAuthRepository';
import type { BillingRepository } from '../billing/billingRepository';
import { createPostgresBillingRepository } from '../billing/postgresBillingRepository';
import type { CoachRepository } from '../coach/coachRepository';
import { createPostgresCoachRepository } from '../coach/postgresCoachRepository';
import { createPostgresRateLimitRepository } from '../rateLimit/postgresRateLimitRepository';
import type { RateLimitRepository } from '../rateLimit/rateLimitRepository';
import { createPostgresSyncRepository } from '../sync/postgresSyncRepository';
import type { SyncRepository } from '../sync/syncRepository';
import { createPostgresWeatherRepository } from '../weather/postgresWeatherRepository';
import type { WeatherRepository } from '../weather/weatherRepository';
import type { Database } from './openDatabase';

export interface Repositories {
  answerReports: AnswerReportRepository;
  auth: AuthRepository;
  billing: BillingRepository;
  coach: CoachRepository;
  rateLimit: RateLimitRepository;
  sync: SyncRepository;
  weather: WeatherRepository;
  /** Rejects if the storage is unreachable. */
  checkConnection(): Promise<void>;
}

export function createPostgresRepositories(database: Database): Repositories {
  return {
    answerReports: createPostgresAnswerReportRepository(database),
    auth: createPostgresAuthRepository(database),
    billing: createPostgresBillingRepository(database),
    coach: createPostgresCoachRepository(database),
    rateLimit: createPostgresRateLimitRepository(database),
    sync: createPostgresSyncRepository(database),
    weather: createPostgresWeatherRepository(database),
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
