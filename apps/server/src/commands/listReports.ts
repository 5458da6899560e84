import { parseArgs } from 'node:util';

import { DAY_MS } from '@luffline/core';

import { parseDayCount } from './parseOptions';
import { reportFailure, runWithRepositories } from './runCommand';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { days: { type: 'string', default: '30' } } });
  const minReportedAt = Date.now() - parseDayCount('days', values.days) * DAY_MS;

  await runWithRepositories(async ({ answerReports }) => {
    for (const report of await answerReports.listReportsSince(minReportedAt)) {
      // JSON escapes the line breaks and terminal escape sequences in a user's text.
      console.log(JSON.stringify({ ...report, reportedAt: new Date(report.reportedAt) }));
    }
  });
}

main().catch((error: unknown) => reportFailure('reports:list', error));
