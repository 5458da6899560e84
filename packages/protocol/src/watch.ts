import { z } from 'zod';

/**
 * Incremented when a field or enum value changes. The two apps update separately, so an added field
 * has a default, and the watch offers an added action only when the phone's state allows it.
 */
export const WATCH_PROTOCOL_VERSION = 1;

/** The watch stops retrying a command, and the phone stops accepting it, at this age. */
export const WATCH_COMMAND_TIMEOUT_MS = 5000;

export const DEFAULT_WATCH_SPEED_UNIT = { symbol: 'kn', factor: 1 };

const watchCommandSchema = z.object({
  /** Identical in every retry of the command. */
  id: z.string().min(1),
  action: z.enum([
    'startSession',
    'pauseSession',
    'resumeSession',
    'stopSession',
    'startTimer',
    'syncTimer',
    'stopTimer',
    'recallStart',
    'finishRace',
  ]),
  /** The time of the tap, converted to the phone's clock. */
  issuedAtMs: z.int(),
});

/** Watch to phone. The phone answers every request with a `PhoneMessage`. */
const watchRequestSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  /** The watch's monotonic clock, which has an arbitrary origin. */
  sentAtMs: z.int(),
  command: watchCommandSchema.optional(),
});

const watchCommandResultSchema = z.object({
  id: z.string(),
  /** Null when the command was applied. */
  error: z.enum(['phoneInBackground', 'noBoat', 'locationUnavailable', 'failed']).nullable(),
});

const phoneStateSchema = z.object({
  recording: z.enum(['idle', 'waitingForGps', 'recording', 'paused']),
  elapsedS: z.int().nullable(),
  sogKn: z.number().nullable(),
  /** Positive upwind and negative downwind. */
  vmgKn: z.number().nullable(),
  /** Epoch time on the phone's clock. Null while the timer is stopped. */
  gunTimeMs: z.int().nullable(),
  /** The signals of the selected start sequence, in minutes before the gun, in descending order. */
  marksMin: z.array(z.number()),
  canRecallStart: z.boolean().default(false),
  canFinishRace: z.boolean().default(false),
  /** Negative on the course side. Null without Pro, both pings, a wind or a current fix. */
  lineDistanceM: z.number().nullable().default(null),
  /** Positive is early. */
  timeToBurnS: z.number().nullable().default(null),
  /** The sailor's unit of speed. `factor` multiplies a speed in knots. */
  speedUnit: z.object({ symbol: z.string(), factor: z.number() }).default(DEFAULT_WATCH_SPEED_UNIT),
});

/** Phone to watch. Every message carries the complete state, so a lost one needs no retry. */
const phoneMessageSchema = phoneStateSchema.extend({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  /** Identifies the phone app's process. `revision` increases within one `launchId`. */
  launchId: z.string(),
  revision: z.int(),
  sentAtMs: z.int(),
  /** `sentAtMs` of the request that this message answers, or null when it answers none. */
  requestSentAtMs: z.int().nullable(),
  /** The result of the most recently completed command. */
  commandResult: watchCommandResultSchema.nullable(),
});

export type WatchCommand = z.infer<typeof watchCommandSchema>;
export type WatchAction = WatchCommand['action'];
export type WatchRequest = z.infer<typeof watchRequestSchema>;
export type WatchCommandResult = z.infer<typeof watchCommandResultSchema>;
export type WatchCommandError = NonNullable<WatchCommandResult['error']>;
export type PhoneState = z.infer<typeof phoneStateSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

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
