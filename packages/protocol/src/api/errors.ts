import { z } from 'zod';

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

/** The body of every response with a status of 400 or above. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
