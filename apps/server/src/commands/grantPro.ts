import { parseArgs } from 'node:util';

import { DAY_MS } from '@luffline/core';
import { emailSchema } from '@luffline/protocol';

import { parseDayCount } from './parseOptions';
import { reportFailure, runWithRepositories } from './runCommand';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, days: { type: 'string' } },
  });
  const email = emailSchema.safeParse(values.email).data;
  if (!email) throw new Error('expected --email=ADDRESS');
  const dayCount = parseDayCount('days', values.days);
  const expiresAt = Date.now() + dayCount * DAY_MS;

  await runWithRepositories(async ({ auth, billing }) => {
    const account = await auth.findAccountByEmail(email);
    if (!account) throw new Error(`no account has the address ${email}`);
    await billing.saveGrant({ accountId: account.id, source: 'operator', expiresAt });
    console.log(
      dayCount > 0
        ? `Granted Pro to ${email} until ${new Date(expiresAt).toISOString()}`
        : `Ended the grant to ${email}`,
    );
  });
}

main().catch((error: unknown) => reportFailure('pro:grant', error));
