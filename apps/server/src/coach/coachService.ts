import { DAY_MS } from '@luffline/core';
import {
  COACH_DAILY_LIMIT_CODE,
  MAX_COACH_MODEL_TIMEOUT_S,
  MAX_DAILY_QUESTION_COUNT,
  type CoachRequest,
  type CoachResponse,
} from '@luffline/protocol';

import { createUnavailableError, HttpError } from '../http/HttpError';
import type { CoachRepository } from './coachRepository';
import { composeAnswer } from './composeAnswer';
import { askModel } from './model/askModel';
import type { ChatModel } from './model/chatModel';
import type { CoachQuestion } from './schema';

/** A phone that missed a response may stay offline for days before it retries. */
const RETENTION_MS = 7 * DAY_MS;
/** An older reservation belongs to a server instance that stopped before it answered. */
const RESERVATION_TIMEOUT_MS = 2 * MAX_COACH_MODEL_TIMEOUT_S * 1000;

export interface CoachService {
  /** Idempotent for each account and `questionId`. Only an answered question uses the quota. */
  answerQuestion(accountId: string, request: CoachRequest): Promise<CoachResponse>;
}

interface CoachDependencies {
  repository: CoachRepository;
  /** Without it, answers are composed from the request's values. */
  model?: ChatModel;
  getTimeMs(): number;
}

/** The quota's days are UTC days. */
function getDayStartMs(nowMs: number): number {
  return nowMs - (nowMs % DAY_MS);
}

export function createDailyLimitError(nowMs: number): HttpError {
  const resetAt = getDayStartMs(nowMs) + DAY_MS;
  const retryAfterS = Math.ceil((resetAt - nowMs) / 1000);
  const message = `The limit of ${MAX_DAILY_QUESTION_COUNT} questions in one UTC day is reached`;
  return new HttpError(429, COACH_DAILY_LIMIT_CODE, message, { resetAt, retryAfterS });
}

/** Returns the answered row of a repeated question, and otherwise `reservation`. */
function admitQuestion(
  reservation: CoachQuestion,
  storedQuestions: CoachQuestion[],
): CoachQuestion {
  const nowMs = reservation.askedAt;
  const questions = storedQuestions.filter(
    ({ response, askedAt }) => response !== null || nowMs - askedAt < RESERVATION_TIMEOUT_MS,
  );
  const previousAttempt = questions.find(({ questionId }) => questionId === reservation.questionId);
  if (previousAttempt?.response) return previousAttempt;
  if (previousAttempt)
    throw createUnavailableError('A request with this questionId is in progress');

  const usedCount = questions.filter(({ askedAt }) => askedAt >= getDayStartMs(nowMs)).length;
  if (usedCount >= MAX_DAILY_QUESTION_COUNT) throw createDailyLimitError(nowMs);
  return reservation;
}

export function createCoachService({
  repository,
  model,
  getTimeMs,
}: CoachDependencies): CoachService {
  async function createResponse(request: CoachRequest): Promise<CoachResponse> {
    return model ? askModel(model, request) : { ...composeAnswer(request), source: 'findings' };
  }

  return {
    async answerQuestion(accountId, request) {
      const askedAt = getTimeMs();
      await repository.deleteQuestionsBefore(askedAt - RETENTION_MS);

      // Reserving first keeps the limit exact without holding a lock during the model call.
      const reservation = { accountId, questionId: request.questionId, askedAt, response: null };
      const question = await repository.reserveQuestion(accountId, (storedQuestions) =>
        admitQuestion(reservation, storedQuestions),
      );
      if (question.response) return question.response;

      try {
        const response = await createResponse(request);
        if (response.isAnswered) await repository.saveResponse(reservation, response);
        else await repository.deleteReservation(reservation);
        return response;
      } catch (error) {
        await repository.deleteReservation(reservation);
        throw error;
      }
    },
  };
}
