import { describeAnswerReportContract } from './answerReportContract';
import { describeAuthContract } from './authContract';
import { describeBillingContract } from './billingContract';
import { describeCoachContract } from './coachContract';
import type { GetRepositories } from './context';
import { describeRateLimitContract } from './rateLimitContract';
import { describeSyncContract } from './syncContract';
import { describeWeatherContract } from './weatherContract';

/** The behaviour that the PostgreSQL and in-memory repositories must share. */
export function describeRepositoryContracts(getRepositories: GetRepositories) {
  describeAnswerReportContract(getRepositories);
  describeAuthContract(getRepositories);
  describeBillingContract(getRepositories);
  describeCoachContract(getRepositories);
  describeRateLimitContract(getRepositories);
  describeSyncContract(getRepositories);
  describeWeatherContract(getRepositories);
}
