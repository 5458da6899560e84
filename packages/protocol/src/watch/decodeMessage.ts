import { z } from 'zod';

import { WATCH_PROTOCOL_VERSION, phoneMessageSchema, watchRequestSchema } from './messages';
import type { PhoneMessage, WatchRequest } from './messages';

type DecodeResult<Message> =
  | { status: 'valid'; message: Message }
  | { status: 'unsupportedVersion' }
  | { status: 'malformed'; error: unknown };

const envelopeSchema = z.object({ version: z.int() });

function decodeMessage<Message>(schema: z.ZodType<Message>, json: string): DecodeResult<Message> {
  try {
    const value: unknown = JSON.parse(json);
    if (envelopeSchema.parse(value).version !== WATCH_PROTOCOL_VERSION) {
      return { status: 'unsupportedVersion' };
    }
    return { status: 'valid', message: schema.parse(value) };
  } catch (error) {
    return { status: 'malformed', error };
  }
}

export function decodePhoneMessage(json: string): DecodeResult<PhoneMessage> {
  return decodeMessage(phoneMessageSchema, json);
}

export function decodeWatchRequest(json: string): DecodeResult<WatchRequest> {
  return decodeMessage(watchRequestSchema, json);
}
