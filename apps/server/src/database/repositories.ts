import { sql } from 'drizzle-orm';

import {
  createPostgresAnswerReportRepository,
  type AnswerReportRepository,
} from '../answerReports/answerReportRepository';
import { createPostgresAuthRepository, type AuthRepository } from '../auth/authRepository';
import {
  createPostgresBillingRepository,
  type BillingRepository,
} from '../billing/billingRepository';
import { createPostgresCoachRepository, type CoachRepository } from '../coach/coachRepository';
import {
  createPostgresRateLimitRepository,
  type RateLimitRepository,
} from '../rateLimit/rateLimitRepository';
import { createPostgresSyncRepository, type SyncRepository } from '../sync/syncRepository';
import {
  createPostgresWeatherRepository,
  type WeatherRepository,
} from '../weather/weatherRepository';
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
