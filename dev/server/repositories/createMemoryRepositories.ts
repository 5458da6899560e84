import type { Repositories } from '@luffline/server/src/database/repositories';

import { createAccountMaps } from './accountMaps';
import { createMemoryAnswerReportRepository } from './memoryAnswerReportRepository';
import { createMemoryAuthRepository } from './memoryAuthRepository';
import { createMemoryBillingRepository } from './memoryBillingRepository';
import { createMemoryCoachRepository } from './memoryCoachRepository';
import { createMemoryRateLimitRepository } from './memoryRateLimitRepository';
import { createMemorySyncRepository } from './memorySyncRepository';
import { createMemoryWeatherRepository } from './memoryWeatherRepository';

export function createMemoryRepositories(): Repositories {
  const accountMaps = createAccountMaps();
  return {
    answerReports: createMemoryAnswerReportRepository(accountMaps),
    auth: createMemoryAuthRepository(accountMaps),
    billing: createMemoryBillingRepository(accountMaps),
    coach: createMemoryCoachRepository(accountMaps),
    rateLimit: createMemoryRateLimitRepository(),
    sync: createMemorySyncRepository(accountMaps),
    weather: createMemoryWeatherRepository(),
    checkConnection: () => Promise.resolve(),
  };
}
