import { z } from 'zod';

import { storableTextCheck } from './primitives';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input beyond this size. */
const MAX_PASSWORD_BYTES = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'api.validation.email')
  .pipe(z.email('api.validation.email'));

/** A password typed to sign in. A short one is wrong rather than malformed. */
export const passwordSchema = z
  .string()
  .min(1, 'api.validation.passwordRequired')
  .check(storableTextCheck)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'api.validation.passwordTooLong',
  );

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  'api.validation.passwordTooShort',
);

/** Six digits, or 16 once the shared limits on an address are exhausted. */
export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^(\d{6}|\d{16})$/, 'api.validation.code');

export const codeRequestSchema = z.object({ email: emailSchema });

export const registerRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const loginRequestSchema = z
  .object({
    email: emailSchema,
    password: passwordSchema.optional(),
    code: signInCodeSchema.optional(),
  })
  .refine(({ password, code }) => password !== undefined || code !== undefined, {
    path: ['password'],
    error: 'api.validation.passwordRequired',
  });

export const passwordResetRequestSchema = registerRequestSchema.extend({ code: signInCodeSchema });

export const loginResponseSchema = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
  /** Whether this request created the account. Servers of release 1.0.0 omit it. */
  isNewAccount: z.boolean().optional(),
});

export const deletionStatusSchema = z.object({ isDeleted: z.boolean() });

export type DeletionStatus = z.infer<typeof deletionStatusSchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
