import { DAY_MS, HOUR_MS, MINUTE_MS } from '@luffline/core';

import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';

import { advanceClocks, launchPhonePair, listSessionNames, syncPhones } from './syncPhones';

const server = setUpTestServer();

/** The phone whose clock is set. */
let phone: TestPhone;
let otherPhone: TestPhone;
let sessionId: string;

beforeEach(async () => {
  ({ phone, otherPhone, sessionId } = await launchPhonePair(server));
  for (const { standIns } of [phone, otherPhone]) standIns.network.setOnline(false);
  advanceClocks(server, [phone, otherPhone], 2 * MINUTE_MS);
});

function renameTenSecondsApart(firstPhone: TestPhone, secondPhone: TestPhone) {
  firstPhone.services.sessions.library.updateSession(sessionId, { name: 'Earlier' });
  advanceClocks(server, [phone, otherPhone], 10_000);
  secondPhone.services.sessions.library.updateSession(sessionId, { name: 'Later' });
  advanceClocks(server, [phone, otherPhone], 2 * MINUTE_MS);
}

async function listNamesAfterSync() {
  for (const eachPhone of [otherPhone, phone, otherPhone]) {
    eachPhone.standIns.network.setOnline(true);
    await syncPhones(eachPhone);
  }
  return [phone, otherPhone].flatMap(listSessionNames);
}

describe.each([
  ['a minute back', -MINUTE_MS],
  ['an hour back', -HOUR_MS],
  ['31 days back', -31 * DAY_MS],
  ['a minute forward', MINUTE_MS],
  ['an hour forward', HOUR_MS],
])("when an offline phone's clock is set %s", (_description, stepMs) => {
  test('a later edit after the change wins', async () => {
    phone.clock.stepBy(stepMs);
    renameTenSecondsApart(otherPhone, phone);

    expect(await listNamesAfterSync()).toEqual(['Later', 'Later']);
  });

  test('an earlier edit after the change loses', async () => {
    phone.clock.stepBy(stepMs);
    renameTenSecondsApart(phone, otherPhone);

    expect(await listNamesAfterSync()).toEqual(['Later', 'Later']);
  });

  test('a later edit before the change wins', async () => {
    renameTenSecondsApart(otherPhone, phone);
    phone.clock.stepBy(stepMs);

    expect(await listNamesAfterSync()).toEqual(['Later', 'Later']);
  });

  test('an earlier edit before the change loses', async () => {
    renameTenSecondsApart(phone, otherPhone);
    phone.clock.stepBy(stepMs);

    expect(await listNamesAfterSync()).toEqual(['Later', 'Later']);
  });
});
