import type { CodedError } from '@luffline/core';
import { z } from 'zod';

import { COACH_DAILY_LIMIT_CODE } from '../coach/messages';

/** Each value is a key of the app's i18n catalogue. */
export const API_ERROR_CODES = {
  invalidRequest: 'api.errors.invalidRequest',
  unauthenticated: 'api.errors.unauthenticated',
  accountDeleted: 'api.errors.accountDeleted',
  invalidCredentials: 'api.errors.invalidCredentials',
  proRequired: 'api.errors.proRequired',
  notFound: 'api.errors.notFound',
  receiptInUse: 'api.errors.receiptInUse',
  resyncRequired: 'api.errors.resyncRequired',
  quotaExceeded: 'api.errors.quotaExceeded',
  payloadTooLarge: 'api.errors.payloadTooLarge',
  invalidReceipt: 'api.errors.invalidReceipt',
  rateLimited: 'api.errors.rateLimited',
  internal: 'api.errors.internal',
  unavailable: 'api.errors.unavailable',
} as const;

/** A newer server can send a code that this release does not know. */
const responseCodeSchema = z
  .enum([...Object.values(API_ERROR_CODES), COACH_DAILY_LIMIT_CODE, 'common.errors.unexpected'])
  .catch('common.errors.unexpected');

/** The body of every response with a status of 400 or above. */
export type ErrorResponse = Pick<CodedError, 'code' | 'message' | 'parameters'>;

export const errorResponseSchema: z.ZodType<ErrorResponse> = z.object({
  code: z.string().pipe(responseCodeSchema),
  message: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});
