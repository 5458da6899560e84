import { insertAccount, type GetRepositories } from './context';

export function describeAnswerReportContract(getRepositories: GetRepositories) {
  describe('answer report repository', () => {
    let report;

    beforeEach(async () => {
      report = {
        accountId: (await insertAccount(getRepositories())).id,
        questionId: 'question-1',
        reportedAt: 1000,
        reason: 'wrong',
        question: 'How were my tacks?',
        answer: 'You made none.',
      };
      await getRepositories().answerReports.saveReport(report);
    });

    async function listReports(minReportedAt: number) {
      const reports = await getRepositories().answerReports.listReportsSince(minReportedAt);
      return reports.filter(({ accountId }) => accountId === report.accountId);
    }

    test('replaces an earlier report on the same answer', async () => {
      await getRepositories().answerReports.saveReport({ ...report, reason: 'unsafe' });

      expect(await listReports(1000)).toEqual([{ ...report, reason: 'unsafe' }]);
    });

    test('excludes reports before minReportedAt', async () => {
      expect(await listReports(1001)).toEqual([]);
    });

    test('deletes the reports of a deleted account', async () => {
      await getRepositories().auth.deleteAccount(report.accountId);

      expect(await listReports(0)).toEqual([]);
    });
  });
}
