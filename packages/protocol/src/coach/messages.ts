import { z } from 'zod';

import { createListSchema, idSchema, storableTextCheck } from '../api/primitives';
import { coachContextSchema } from './context';

/** Lengths are in Unicode code points. */
export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 6000;
export const MAX_DAILY_QUESTION_COUNT = 30;
export const MAX_COACH_TURN_COUNT = 3;
/** The longest that a server may be configured to wait for its model. */
export const MAX_COACH_MODEL_TIMEOUT_S = 60;

/** The code of the daily limit's 429. `parameters.resetAt` is in epoch milliseconds. */
export const COACH_DAILY_LIMIT_CODE = 'coach.errors.dailyLimit';

export const questionTextSchema = z
  .string()
  .trim()
  .min(1, 'coach.validation.questionRequired')
  .max(MAX_QUESTION_LENGTH, 'coach.validation.questionTooLong')
  .check(storableTextCheck);

export const answerTextSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_ANSWER_LENGTH)
  .check(storableTextCheck);

const turnSchema = z.strictObject({ question: questionTextSchema, answer: answerTextSchema });

export const coachRequestSchema = coachContextSchema.extend({
  /** Chosen by the client, and repeated on each retry of the question. */
  questionId: idSchema,
  question: questionTextSchema,
  /** The latest answered questions of the thread, oldest first. */
  recentTurns: createListSchema(turnSchema, MAX_COACH_TURN_COUNT),
});

export const coachResponseSchema = z.object({
  answer: answerTextSchema,
  source: z.enum(['model', 'findings']),
  /** False if `answer` only gives the reason for having no answer. Release 1.0.0 omits it. */
  isAnswered: z.boolean().default(true),
});

export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachResponse = z.infer<typeof coachResponseSchema>;
