import { randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@luffline/core';

import type { Mailer, MailMessage } from '../mail/mailer';
import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';
import type { SignInCode } from './schema';
import type { SecretHasher } from './secretHasher';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;
/** An expired row still holds the unconfirmed password, which a resent code can confirm. */
const EXPIRED_CODE_RETENTION_MS = DAY_MS;
const HOURLY_CODE_LIMIT: RateLimit = { name: 'code-hourly', maxCount: 5, windowS: 3600 };
const DAILY_CODE_LIMIT: RateLimit = { name: 'code-daily', maxCount: 15, windowS: 24 * 3600 };

export interface SignInCodeDependencies {
  repository: AuthRepository;
  hasher: SecretHasher;
  mailer: Mailer;
  rateLimitService: RateLimitService;
  getNowMs(): number;
}

interface SignInCodeService {
  /** Mails a new code, which replaces any earlier one. */
  sendCode(email: string, pendingPassword?: string): Promise<void>;
  /** Uses one attempt, and returns the stored row if `code` is valid. */
  verifyCode(email: string, code: string): Promise<SignInCode | undefined>;
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Luffline code',
    text:
      `Your Luffline code is ${code}.\n\n` +
      `Enter it in the app within ${CODE_LIFETIME_MIN} minutes, and share it with nobody. ` +
      'If you did not ask for a code, you can ignore this email.\n',
  };
}

export function createSignInCodeService(dependencies: SignInCodeDependencies): SignInCodeService {
  const { repository, hasher, mailer, rateLimitService, getNowMs } = dependencies;

  return {
    async sendCode(email, pendingPassword) {
      await rateLimitService.enforceLimit(HOURLY_CODE_LIMIT, email);
      await rateLimitService.enforceLimit(DAILY_CODE_LIMIT, email);
      await repository.deleteCodesExpiredBefore(getNowMs() - EXPIRED_CODE_RETENTION_MS);

      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await repository.saveCode({
        email,
        codeHash: await hasher.hashSecret(code),
        pendingPasswordHash: pendingPassword ? await hasher.hashSecret(pendingPassword) : null,
        attemptCount: 0,
        expiresAt: getNowMs() + CODE_LIFETIME_MIN * MINUTE_MS,
      });
      await mailer.sendMail(createCodeMessage(email, code));
    },

    async verifyCode(email, code) {
      const storedCode = await repository.incrementCodeAttempts(email);
      const isMatch = await hasher.verifySecret(code, storedCode?.codeHash);
      if (!storedCode || !isMatch) return undefined;

      const { attemptCount, expiresAt } = storedCode;
      return attemptCount <= MAX_ATTEMPT_COUNT && getNowMs() < expiresAt ? storedCode : undefined;
    },
  };
}
