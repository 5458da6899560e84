import { randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@luffline/core';

import { createInvalidCredentialsError } from '../http/HttpError';
import type { Mailer, MailMessage } from '../mail/mailer';
import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';
import type { Claimant, EmailLimiter } from './emailLimiter';
import type { HashQueue } from './hashQueue';
import type { SignInCode } from './schema';

export const CODE_LIFETIME_MIN = 10;
/** An expired row still holds the unconfirmed password, which a resent code can confirm. */
const EXPIRED_CODE_RETENTION_MS = DAY_MS;

const MAILED_CODE_LIMITS: RateLimit[] = [
  { name: 'code-hourly', maxCount: 5, windowS: 3600 },
  { name: 'code-daily', maxCount: 15, windowS: 24 * 3600 },
];
const WRONG_CODE_LIMITS: RateLimit[] = [{ name: 'wrong-code', maxCount: 15, windowS: 24 * 3600 }];
/** Counts the attempts of one network since it last requested a code for the address. */
const ATTEMPT_LIMIT: RateLimit = {
  name: 'code-attempt',
  maxCount: 5,
  windowS: CODE_LIFETIME_MIN * 60,
};

/** Selects the wording of the mail. Any code proves the address. */
export type CodePurpose = 'signIn' | 'deleteAccount';

const INSTRUCTIONS: Record<CodePurpose, string> = {
  signIn: 'Enter it in the app',
  deleteAccount: 'To delete your Luffline account for good, enter it on the deletion page',
};

interface SignInCodeDependencies {
  repository: AuthRepository;
  hashQueue: HashQueue;
  mailer: Mailer;
  emailLimiter: EmailLimiter;
  rateLimitService: RateLimitService;
  getNowMs(): number;
}

interface SignInCodeService {
  /** Mails a code, which replaces the network's earlier one. A failed mail changes nothing. */
  sendCode(claimant: Claimant, purpose: CodePurpose, pendingPassword?: string): Promise<void>;
  /** Returns the stored row, or throws a 401 with the parameter `remainingAttemptCount`. */
  verifyCode(claimant: Claimant, code: string): Promise<SignInCode>;
}

function createCodeMessage(email: string, code: string, purpose: CodePurpose): MailMessage {
  return {
    to: email,
    subject: 'Your Luffline code',
    text:
      `Your Luffline code is ${code}.\n\n` +
      `${INSTRUCTIONS[purpose]} within ${CODE_LIFETIME_MIN} minutes, and share it with nobody. ` +
      'If you did not ask for a code, you can ignore this email.\n',
  };
}

export function createSignInCodeService(dependencies: SignInCodeDependencies): SignInCodeService {
  const { repository, hashQueue, mailer, emailLimiter, rateLimitService, getNowMs } = dependencies;

  /** Falls back to the address's latest code, because a phone can change network while it waits. */
  async function findValidCode({ email, networkId }: Claimant): Promise<SignInCode | undefined> {
    const codes = await repository.listValidCodes(email, getNowMs());
    return codes.find((code) => code.networkId === networkId) ?? codes.at(-1);
  }

  return {
    async sendCode(claimant, purpose, pendingPassword) {
      const { email, networkId } = claimant;
      const hasher = hashQueue.getHasher(networkId);
      const code = String(randomInt(1_000_000)).padStart(6, '0');

      const attempt = await emailLimiter.startAttempt(MAILED_CODE_LIMITS, claimant);
      const [codeHash, pendingPasswordHash] = await Promise.all([
        hasher.hashCode(code),
        pendingPassword ? hasher.hashSecret(pendingPassword) : null,
      ]);
      try {
        await mailer.sendMail(createCodeMessage(email, code, purpose));
      } catch (error) {
        await attempt.refund();
        throw error;
      }

      const expiresAt = getNowMs() + CODE_LIFETIME_MIN * MINUTE_MS;
      await repository.deleteCodesExpiredBefore(getNowMs() - EXPIRED_CODE_RETENTION_MS);
      await repository.saveCode({ email, networkId, codeHash, pendingPasswordHash, expiresAt });
      await rateLimitService.resetCounter(ATTEMPT_LIMIT, [networkId, email]);
    },

    async verifyCode(claimant, code) {
      const { email, networkId } = claimant;
      const attemptCount = await rateLimitService.countRequest(ATTEMPT_LIMIT, [networkId, email]);
      const remainingAttemptCount = ATTEMPT_LIMIT.maxCount - attemptCount;
      if (remainingAttemptCount < 0)
        throw createInvalidCredentialsError({ remainingAttemptCount: 0 });

      const attempt = await emailLimiter.startAttempt(WRONG_CODE_LIMITS, claimant);
      const storedCode = await findValidCode(claimant);
      const hasher = hashQueue.getHasher(networkId);
      if (!storedCode || !(await hasher.verifySecret(code, storedCode.codeHash))) {
        throw createInvalidCredentialsError({ remainingAttemptCount });
      }
      await attempt.refund();
      return storedCode;
    },
  };
}
