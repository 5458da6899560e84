import { randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@luffline/core';

import { createInvalidCredentialsError } from '../http/HttpError';
import type { Mailer, MailMessage } from '../mail/mailer';
import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';
import type { Requester, EmailLimiter } from './emailLimiter';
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

const CODE_LENGTH = 6;
/**
 * An attacker can exhaust an address's shared limits. Its owner then gets a long code, which is too
 * long to need them. An address has one at a time, which works on every network.
 */
const LONG_CODE_LENGTH = 16;
const LONG_CODE_NETWORK_ID = 'any';
/** Lets one of several concurrent requests mail the long code. */
const LONG_CODE_LOCK: RateLimit = { name: 'long-code-lock', maxCount: 1, windowS: 120 };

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
  getTimeMs(): number;
}

interface SignInCodeService {
  /** Mails a code, which replaces the network's earlier one. A failed mail changes nothing. */
  sendCode(requester: Requester, purpose: CodePurpose, pendingPassword?: string): Promise<void>;
  /** Returns the stored row, or throws a 401 with the parameter `remainingAttemptCount`. */
  verifyCode(requester: Requester, code: string): Promise<SignInCode>;
}

function createCode(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

function createCodeMessage(email: string, code: string, purpose: CodePurpose): MailMessage {
  const lengthNotice =
    code.length === LONG_CODE_LENGTH
      ? 'It is longer than usual because of many recent attempts to sign in with your address. ' +
        `Enter all ${LONG_CODE_LENGTH} digits where Luffline asks for six.\n\n`
      : '';
  return {
    to: email,
    subject: 'Your Luffline code',
    text:
      `Your Luffline code is ${code}.\n\n` +
      lengthNotice +
      `${INSTRUCTIONS[purpose]} within ${CODE_LIFETIME_MIN} minutes, and share it with nobody. ` +
      'If you did not ask for a code, you can ignore this email.\n',
  };
}

export function createSignInCodeService(dependencies: SignInCodeDependencies): SignInCodeService {
  const { repository, hashQueue, mailer, emailLimiter, rateLimitService, getTimeMs } = dependencies;

  /** Falls back to the address's latest short code, because a phone can change network. */
  async function findValidCodes({
    email,
    networkId,
  }: Requester): Promise<{ shortCode?: SignInCode; longCode?: SignInCode }> {
    const codes = await repository.listValidCodes(email, getTimeMs());
    const longCode = codes.find((code) => code.networkId === LONG_CODE_NETWORK_ID);
    const shortCodes = codes.filter((code) => code !== longCode);
    const shortCode = shortCodes.find((code) => code.networkId === networkId) ?? shortCodes.at(-1);
    return { shortCode, longCode };
  }

  function saveCode(code: Omit<SignInCode, 'expiresAt'>): Promise<void> {
    return repository.saveCode({ ...code, expiresAt: getTimeMs() + CODE_LIFETIME_MIN * MINUTE_MS });
  }

  /** Does nothing while the address has a valid long code, so that no attacker can replace it. */
  async function sendLongCode(requester: Requester, purpose: CodePurpose): Promise<void> {
    const { email, networkId } = requester;
    if ((await rateLimitService.countRequest(LONG_CODE_LOCK, email)) > 1) return;
    try {
      if ((await findValidCodes(requester)).longCode) return;
      const code = createCode(LONG_CODE_LENGTH);
      const codeHash = await hashQueue.getHasher(networkId).hashCode(code);
      await mailer.sendMail(createCodeMessage(email, code, purpose));
      await saveCode({
        email,
        networkId: LONG_CODE_NETWORK_ID,
        codeHash,
        pendingPasswordHash: null,
      });
    } finally {
      await rateLimitService.resetCounter(LONG_CODE_LOCK, email);
    }
  }

  async function matchLongCode(requester: Requester, code: string): Promise<SignInCode | null> {
    const { shortCode, longCode } = await findValidCodes(requester);
    const hasher = hashQueue.getHasher(requester.networkId);
    if (!longCode || !(await hasher.verifySecret(code, longCode.codeHash))) return null;
    return { ...longCode, pendingPasswordHash: shortCode?.pendingPasswordHash ?? null };
  }

  async function matchShortCode(requester: Requester, code: string): Promise<SignInCode | null> {
    // The client then asks for a new code, which will be long.
    if (await emailLimiter.isSharedLimitExhausted(WRONG_CODE_LIMITS, requester)) {
      throw createInvalidCredentialsError({ remainingAttemptCount: 0 });
    }
    const attempt = await emailLimiter.startAttempt(WRONG_CODE_LIMITS, requester);
    const { shortCode } = await findValidCodes(requester);
    const hasher = hashQueue.getHasher(requester.networkId);
    if (!shortCode || !(await hasher.verifySecret(code, shortCode.codeHash))) return null;
    await attempt.refund();
    return shortCode;
  }

  return {
    async sendCode(requester, purpose, pendingPassword) {
      const { email, networkId } = requester;
      const hasher = hashQueue.getHasher(networkId);
      const code = createCode(CODE_LENGTH);
      const limits = [...MAILED_CODE_LIMITS, ...WRONG_CODE_LIMITS];
      const needsLongCode = await emailLimiter.isSharedLimitExhausted(limits, requester);

      const attempt = needsLongCode
        ? await emailLimiter.startNetworkAttempt(MAILED_CODE_LIMITS, requester)
        : await emailLimiter.startAttempt(MAILED_CODE_LIMITS, requester);
      const [codeHash, pendingPasswordHash] = await Promise.all([
        hasher.hashCode(code),
        pendingPassword ? hasher.hashSecret(pendingPassword) : null,
      ]);
      try {
        if (needsLongCode) await sendLongCode(requester, purpose);
        else await mailer.sendMail(createCodeMessage(email, code, purpose));
      } catch (error) {
        await attempt.refund();
        throw error;
      }

      await repository.deleteCodesExpiredBefore(getTimeMs() - EXPIRED_CODE_RETENTION_MS);
      // The row also holds the network's unconfirmed password, which a long code needs too.
      await saveCode({ email, networkId, codeHash, pendingPasswordHash });
      await rateLimitService.resetCounter(ATTEMPT_LIMIT, [networkId, email]);
    },

    async verifyCode(requester, code) {
      const { email, networkId } = requester;
      const attemptCount = await rateLimitService.countRequest(ATTEMPT_LIMIT, [networkId, email]);
      const remainingAttemptCount = ATTEMPT_LIMIT.maxCount - attemptCount;
      if (remainingAttemptCount < 0)
        throw createInvalidCredentialsError({ remainingAttemptCount: 0 });

      const matchCode = code.length === LONG_CODE_LENGTH ? matchLongCode : matchShortCode;
      const storedCode = await matchCode(requester, code);
      if (!storedCode) throw createInvalidCredentialsError({ remainingAttemptCount });
      return storedCode;
    },
  };
}
