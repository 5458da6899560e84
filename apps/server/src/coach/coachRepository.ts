import type { CoachResponse } from '@luffline/protocol';

import type { CoachQuestion } from './schema';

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
