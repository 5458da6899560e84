import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@luffline/core';

import { buildChange } from '@test/server/buildChanges';
import { setUpTestServer, START_MS } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { signIn } from '@test/support/setPro';

import { listSessionNames, readServerData, type TestAccount } from './syncPhones';

/** An hour after the fixture's first session began. */
const UPGRADE_MS = START_MS + 12 * HOUR_MS;
const ACCOUNT = { accountId: '602d9afb-bb07-4217-97dd-4afdb8ebfa44', email: 'sam@luffline.test' };

const server = setUpTestServer();

describe('a phone that was upgraded from version 1.0.0', () => {
  const databaseDump = readFileSync(require.resolve('@test/fixtures/databases/1.0.0.sql'), 'utf8');
  let account: TestAccount;

  beforeEach(async () => {
    server.advanceTime(UPGRADE_MS - START_MS);
    account = await server.createAccount({ ...ACCOUNT, tier: 'pro' });
  });

  async function launchUpgradedPhone(extraSql = ''): Promise<TestPhone> {
    const phone = await launchTestPhone({
      apiUrl: server.url,
      databaseDump: databaseDump + extraSql,
      startMs: UPGRADE_MS,
    });
    await signIn(phone, account);
    return phone;
  }

  test('uploads a track that it had marked as synced and that the server lacks', async () => {
    await launchUpgradedPhone();

    expect((await readServerData(server, account)).chunkCount).toBe(1);
  });

  test('gets an answer to the coach question that 1.0.0 queued', async () => {
    const { services } = await launchUpgradedPhone();
    await services.account.queue.waitUntilIdle();

    expect(services.coach.chat.listTurns('finished-session').at(-1)).toMatchObject({
      question: { id: 'id-10' },
      answer: { answerSource: 'findings' },
    });
  });

  test("keeps another phone's earlier edit to a field that 1.0.0 lacked", async () => {
    const body = { deviceId: 'other', changes: [buildChange('boat', { lengthM: 7 })] };
    await server.sendRequest('POST /sync/push', { token: account.token, body });

    const { services } = await launchUpgradedPhone();

    const boat = services.repositories.boats.findBoat('boat-1');
    expect(boat).toMatchObject({ className: 'J/70', lengthM: 7 });
  });

  test.each([
    ['keeps a recorded', 1, ['Club race']],
    ['removes a downloaded', START_MS, []],
  ])(
    '%s session when the account is deleted',
    async (_description, inputRevision, expectedNames) => {
      const phone = await launchUpgradedPhone(
        `UPDATE sessions SET input_revision = ${inputRevision} WHERE id = 'finished-session';`,
      );

      await phone.services.account.auth.deleteAccount();

      expect(listSessionNames(phone)).toEqual(expectedNames);
    },
  );
});
