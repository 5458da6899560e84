import type { CoachRepository } from '@luffline/server/src/coach/coachRepository';
import type { CoachQuestion } from '@luffline/server/src/coach/schema';

import type { AccountMaps } from './accountMaps';

export function createMemoryCoachRepository(accountMaps: AccountMaps): CoachRepository {
  const questionsByAccountId = accountMaps.createMap<Map<string, CoachQuestion>>();

  /** Returns the account's rows by question id, if they still include `reservation`. */
  function findQuestionsWith(reservation: CoachQuestion): Map<string, CoachQuestion> | undefined {
    const questions = questionsByAccountId.get(reservation.accountId);
    const isCurrent = questions?.get(reservation.questionId)?.askedAt === reservation.askedAt;
    return isCurrent ? questions : undefined;
  }

  return {
    async reserveQuestion(accountId, selectQuestion) {
      const questions = questionsByAccountId.get(accountId) ?? new Map<string, CoachQuestion>();
      const question = selectQuestion([...questions.values()]);
      questionsByAccountId.set(accountId, questions.set(question.questionId, question));
      return question;
    },

    async saveResponse(reservation, response) {
      findQuestionsWith(reservation)?.set(reservation.questionId, { ...reservation, response });
    },

    async deleteReservation(reservation) {
      findQuestionsWith(reservation)?.delete(reservation.questionId);
    },

    async deleteQuestionsBefore(minAskedAt) {
      for (const questions of questionsByAccountId.values()) {
        for (const { questionId, askedAt } of questions.values()) {
          if (askedAt < minAskedAt) questions.delete(questionId);
        }
      }
    },
  };
}
