import { fillStorageQuota } from '@test/server/fillStorageQuota';
import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

import { launchPhonePair, listSessionNames, syncPhones } from './syncPhones';

const server = setUpTestServer();

describe('a phone with a new session, at the storage quota', () => {
  let phone: TestPhone;
  let otherPhone: TestPhone;
  let sessionId: string;

  beforeEach(async () => {
    const pair = await launchPhonePair(server);
    ({ phone, otherPhone, sessionId } = pair);
    await fillStorageQuota(server, pair.account.accountId, sessionId);
    await seedSession(phone, { name: 'Training' });
    await syncPhones(phone);
  });

  test('reports the quota and the session that is not backed up', () => {
    expect(phone.services.account.sync.getStatus()).toMatchObject({
      error: { code: 'api.errors.quotaExceeded' },
      unsyncedSessionCount: 1,
    });
  });

  test("still downloads the other phone's edits", async () => {
    otherPhone.services.sessions.library.updateSession(sessionId, { name: 'Renamed' });

    await syncPhones(otherPhone, phone);

    expect(listSessionNames(phone)).toEqual(['Renamed', 'Training']);
  });

  test('uploads the session after another is deleted', async () => {
    phone.services.sessions.library.deleteSession(sessionId);

    await syncPhones(phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Training']);
  });
});
