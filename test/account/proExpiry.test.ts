import { DAY_MS } from '@luffline/core';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { START_T } from '@test/support/buildTrack';
import { seedSession } from '@test/support/seedPhone';
import { makeFree } from '@test/support/setPro';

import {
  AUTO_SYNC_DELAY_MS,
  launchPhonePair,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
} from './syncPhones';

const server = setUpTestServer();

describe('without Pro', () => {
  test('keeps local sessions', async () => {
    const { phone } = await launchPhonePair(server);

    makeFree(phone);

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });

  test('uploads no new session', async () => {
    const { account, phone } = await launchPhonePair(server);
    makeFree(phone);

    await seedSession(phone, { name: 'Training' });
    await syncPhones(phone);

    expect((await readServerData(server, account)).names).toEqual(['Club race', 'Kestrel']);
  });

  test('still deletes a session on the server', async () => {
    const { account, phone, sessionId } = await launchPhonePair(server);
    const elapsedMs = 400 * DAY_MS;
    server.advanceTime(elapsedMs);
    const freePhone = await phone.restart(elapsedMs);
    await runDueRequests(freePhone);
    await freePhone.services.account.auth.signIn(account);
    expect(freePhone.services.account.entitlement.store.getState().entitlement?.tier).toBe('free');

    freePhone.services.repositories.sessions.deleteSession(sessionId, START_T + elapsedMs);
    await runDueRequests(freePhone, AUTO_SYNC_DELAY_MS);

    const renewedAccount = await server.createAccount(account);
    expect((await readServerData(server, renewedAccount)).names).toEqual(['Kestrel']);
  });
});
