import type { CoachResponse } from '@luffline/protocol';
import { and, eq, lt, type SQL } from 'drizzle-orm';

import { lockAccount } from '../auth/authRepository';
import type { Database } from '../database/openDatabase';
import { coachQuestions, type CoachQuestion } from './schema';

export interface CoachRepository {
  /**
   * Passes the account's rows to `selectQuestion`, then upserts and returns its result. Calls for
   * one account are serialized across server instances. If it throws, nothing is stored.
   */
  reserveQuestion(
    accountId: string,
    selectQuestion: (storedQuestions: CoachQuestion[]) => CoachQuestion,
  ): Promise<CoachQuestion>;
  /** Does nothing if a later attempt has replaced `reservation`. */
  saveResponse(reservation: CoachQuestion, response: CoachResponse): Promise<void>;
  /** Does nothing if a later attempt has replaced `reservation`. */
  deleteReservation(reservation: CoachQuestion): Promise<void>;
  /** Applies to every account. */
  deleteQuestionsBefore(minAskedAt: number): Promise<void>;
}

function matchReservation({ accountId, questionId, askedAt }: CoachQuestion): SQL | undefined {
  return and(
    eq(coachQuestions.accountId, accountId),
    eq(coachQuestions.questionId, questionId),
    eq(coachQuestions.askedAt, askedAt),
  );
}

export function createPostgresCoachRepository(database: Database): CoachRepository {
  const target = [coachQuestions.accountId, coachQuestions.questionId];

  return {
    reserveQuestion(accountId, selectQuestion) {
      return database.transaction(async (transaction) => {
        await lockAccount(transaction, accountId);
        const storedQuestions = await transaction
          .select()
          .from(coachQuestions)
          .where(eq(coachQuestions.accountId, accountId));
        const question = selectQuestion(storedQuestions);
        await transaction
          .insert(coachQuestions)
          .values(question)
          .onConflictDoUpdate({ target, set: question });
        return question;
      });
    },

    async saveResponse(reservation, response) {
      await database.update(coachQuestions).set({ response }).where(matchReservation(reservation));
    },

    async deleteReservation(reservation) {
      await database.delete(coachQuestions).where(matchReservation(reservation));
    },

    async deleteQuestionsBefore(minAskedAt) {
      await database.delete(coachQuestions).where(lt(coachQuestions.askedAt, minAskedAt));
    },
  };
}
