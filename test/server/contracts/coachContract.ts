import type { CoachRepository } from '@luffline/server/src/coach/coachRepository';
import type { CoachQuestion } from '@luffline/server/src/coach/schema';

import { insertAccount, type GetRepositories } from './context';

const RESPONSE = { answer: 'Tack slower.', source: 'model' } as const;

export function describeCoachContract(getRepositories: GetRepositories) {
  describe('coach repository', () => {
    let repository: CoachRepository;
    let account: Awaited<ReturnType<typeof insertAccount>>;
    let reservation: CoachQuestion;

    beforeEach(async () => {
      repository = getRepositories().coach;
      account = await insertAccount(getRepositories());
      reservation = {
        accountId: account.id,
        questionId: 'question-1',
        askedAt: 1000,
        response: null,
      };
      await repository.reserveQuestion(account.id, () => reservation);
    });

    /** Returns the rows that the account's next reservation sees. */
    async function listQuestions(accountId = account.id) {
      let questions: CoachQuestion[] = [];
      await repository.reserveQuestion(accountId, (storedQuestions) => {
        questions = storedQuestions;
        return { ...reservation, accountId, questionId: 'next-question' };
      });
      return questions;
    }

    test('stores the response of a reservation', async () => {
      await repository.saveResponse(reservation, RESPONSE);

      expect(await listQuestions()).toEqual([{ ...reservation, response: RESPONSE }]);
    });

    test('deletes a reservation', async () => {
      await repository.deleteReservation(reservation);

      expect(await listQuestions()).toEqual([]);
    });

    test.each(['saveResponse', 'deleteReservation'] as const)(
      'ignores %s for a reservation that was replaced',
      async (method) => {
        const laterReservation = { ...reservation, askedAt: 2000 };
        await repository.reserveQuestion(account.id, () => laterReservation);

        await repository[method](reservation, RESPONSE);

        expect(await listQuestions()).toEqual([laterReservation]);
      },
    );

    test('serializes concurrent reservations', async () => {
      const reserveNext = () =>
        repository.reserveQuestion(account.id, ({ length }) => ({
          ...reservation,
          questionId: `question-${length + 1}`,
        }));

      await Promise.all(Array.from({ length: 19 }, reserveNext));

      expect(await listQuestions()).toHaveLength(20);
    });

    test('keeps equal question ids of two accounts apart', async () => {
      const accountId = (await insertAccount(getRepositories())).id;
      await repository.reserveQuestion(accountId, () => ({ ...reservation, accountId }));

      await repository.saveResponse(reservation, RESPONSE);

      expect(await listQuestions(accountId)).toEqual([{ ...reservation, accountId }]);
    });

    test.each([
      [1, 1000],
      [0, 1001],
    ])(
      'keeps %d rows asked at 1000 after deleting those before %d',
      async (expectedCount, minAskedAt) => {
        await repository.deleteQuestionsBefore(minAskedAt);

        expect(await listQuestions()).toHaveLength(expectedCount);
      },
    );

    test('deletes the questions of a deleted account', async () => {
      await getRepositories().auth.deleteAccount(account.id);
      await getRepositories().auth.findOrCreateAccount(account);

      expect(await listQuestions()).toEqual([]);
    });
  });
}
