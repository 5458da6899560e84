import { answerTextSchema, MAX_COACH_MODEL_TIMEOUT_S } from '@luffline/protocol';
import axios from 'axios';
import { z } from 'zod';

import { createUnavailableError } from '../../http/HttpError';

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

const MAX_ANSWER_TOKEN_COUNT = 800;
const MAX_RESPONSE_BYTES = 256 * 1024;
/** Low, so that the model repeats the values that it is given. */
const TEMPERATURE = 0.2;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: answerTextSchema }) })).min(1),
});

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export interface ChatModel {
  /** Returns a non-empty answer, or rejects with a 503. */
  completeChat(messages: ChatMessage[]): Promise<string>;
}

/** Returns a client of the operator's chat-completions endpoint. */
export function createChatModel({ url, name, apiKey, timeoutMs }: ModelSettings): ChatModel {
  const client = axios.create({
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });

  return {
    async completeChat(messages) {
      const body = {
        model: name,
        messages,
        max_tokens: MAX_ANSWER_TOKEN_COUNT,
        temperature: TEMPERATURE,
      };
      // The `timeout` option would not end a response whose body keeps arriving slowly.
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const { data } = await client.post(url, body, { signal });
        return completionSchema.parse(data).choices[0].message.content;
      } catch (error) {
        const message = signal.aborted
          ? `The coach model exceeded its timeout of ${timeoutMs} ms`
          : 'The coach model returned no valid answer';
        throw createUnavailableError(message, error);
      }
    },
  };
}
