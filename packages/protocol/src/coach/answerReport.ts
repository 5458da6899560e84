import { z } from 'zod';

import { idSchema } from '../api/primitives';
import { answerTextSchema, questionTextSchema } from './messages';

export const ANSWER_REPORT_REASONS = ['offensive', 'unsafe', 'wrong', 'other'] as const;

/** Carries both texts, because the server keeps no question, and an answer only for a week. */
export const answerReportRequestSchema = z.object({
  questionId: idSchema,
  question: questionTextSchema,
  answer: answerTextSchema,
  reason: z.enum(ANSWER_REPORT_REASONS),
});

export type AnswerReportRequest = z.infer<typeof answerReportRequestSchema>;
export type AnswerReportReason = AnswerReportRequest['reason'];
