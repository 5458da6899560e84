import type { AnswerReportRequest } from '@luffline/protocol';

import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import type { AnswerReportRepository } from './answerReportRepository';

const REPORT_LIMIT: RateLimit = { name: 'answer-report', maxCount: 30, windowS: 24 * 3600 };

export interface AnswerReportService {
  /** Idempotent for each account and `questionId`. */
  reportAnswer(accountId: string, request: AnswerReportRequest): Promise<void>;
}

interface AnswerReportDependencies {
  repository: AnswerReportRepository;
  rateLimitService: RateLimitService;
  getTimeMs(): number;
}

export function createAnswerReportService({
  repository,
  rateLimitService,
  getTimeMs,
}: AnswerReportDependencies): AnswerReportService {
  return {
    async reportAnswer(accountId, request) {
      await rateLimitService.enforceLimit(REPORT_LIMIT, accountId);
      await repository.saveReport({ ...request, accountId, reportedAt: getTimeMs() });
    },
  };
}
