import type { AnswerReportRequest } from '@luffline/protocol';

import type { RequestQueue } from '../api/requestQueue';

export interface AnswerReporter {
  /** Queues the report for the server's operator. It replaces an earlier one on the same answer. */
  reportAnswer(report: AnswerReportRequest): void;
}

export function launchAnswerReporter(queue: RequestQueue): AnswerReporter {
  const requests = queue.registerHandler<AnswerReportRequest>({
    kind: 'answerReport',
    access: 'account',
    handleRequest: (body, api) => api.sendRequest({ method: 'POST', path: '/coach/reports', body }),
  });
  return { reportAnswer: (report) => requests.enqueueRequest(report.questionId, report) };
}
