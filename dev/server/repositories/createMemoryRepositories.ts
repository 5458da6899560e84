import type { Repositories } from '@luffline/server/src/database/repositories';

import { createAccountMaps } from './accountMaps';
import { createMemoryAnswerReportRepository } from './memoryAnswerReportRepository';
import { createMemoryAuthRepository } from './memoryAuthRepository';
import { createMemoryBillingRepository } from './memoryBillingRepository';
import { createMemoryCoachRepository } from './memoryCoachRepository';
import { createMemoryRateLimitRepository } from './memoryRateLimitRepository';
import { createMemorySyncRepository } from './memorySyncRepository';
import { createMemoryWeatherRepository } from './memoryWeatherRepository';

interface MemoryRepositories extends Repositories {
  /**
   * Cancels the expiry timer of each rate-limit counter. A pending timer retains every module of a
   * Jest test file in its worker, for up to a day.
   */
  close(): Promise<void>;
}

export function createMemoryRepositories(): MemoryRepositories {
  const accountMaps = createAccountMaps();
  const rateLimit = createMemoryRateLimitRepository();
  return {
    answerReports: createMemoryAnswerReportRepository(accountMaps),
    auth: createMemoryAuthRepository(accountMaps),
    billing: createMemoryBillingRepository(accountMaps),
    coach: createMemoryCoachRepository(accountMaps),
    rateLimit,
    sync: createMemorySyncRepository(accountMaps),
    weather: createMemoryWeatherRepository(),
    checkConnection: () => Promise.resolve(),
    close: rateLimit.deleteAllCounters,
  };
}
