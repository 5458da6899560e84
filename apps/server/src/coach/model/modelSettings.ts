import { MAX_COACH_MODEL_TIMEOUT_S } from '@luffline/protocol';
import { z } from 'zod';

export const modelSettingsSchema = z
  .object({
    COACH_MODEL_URL: z.url({ protocol: /^https?$/, error: 'expected an http or https URL' }),
    COACH_MODEL_NAME: z.string().optional(),
    COACH_MODEL_API_KEY: z.string().optional(),
    COACH_MODEL_TIMEOUT_S: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_COACH_MODEL_TIMEOUT_S)
      .default(20),
  })
  .transform((variables) => ({
    url: variables.COACH_MODEL_URL,
    name: variables.COACH_MODEL_NAME,
    apiKey: variables.COACH_MODEL_API_KEY,
    timeoutMs: variables.COACH_MODEL_TIMEOUT_S * 1000,
  }));

export type ModelSettings = z.infer<typeof modelSettingsSchema>;
