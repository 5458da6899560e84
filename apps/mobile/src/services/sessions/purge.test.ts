import { DAY_MS } from '@luffline/core';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

async function launchWithDeletedSession() {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone);
  phone.services.repositories.sessions.deleteSession(sessionId, phone.clock.getTimeMs());
  return { phone, sessionId };
}

test('keeps a deleted session until 30 days have passed', async () => {
  const { phone } = await launchWithDeletedSession();

  const { services } = await phone.restart(30 * DAY_MS - 1);

  expect(services.repositories.sessions.listDeletedSessions()).toHaveLength(1);
});

test('lists no session that was deleted 30 days ago', async () => {
  const { phone } = await launchWithDeletedSession();

  const { services } = await phone.restart(30 * DAY_MS);

  expect(services.repositories.sessions.listDeletedSessions()).toEqual([]);
});

test('lists a deleted session again after the clock was briefly 31 days ahead', async () => {
  const { phone } = await launchWithDeletedSession();
  const phoneWithWrongClock = await phone.restart(31 * DAY_MS);

  const { services } = await phoneWithWrongClock.restart(-30 * DAY_MS);

  expect(services.repositories.sessions.listDeletedSessions()).toHaveLength(1);
});

describe.each([
  ['a new session', 0],
  ['a 100-day-old session', 100 * DAY_MS],
])('%s that was deleted while the clock was 40 days behind', (_description, ageMs) => {
  async function launchWithCorrectedClock() {
    const phone = await launchTestPhone();
    const sessionId = await seedSession(phone);
    const phoneWithWrongClock = await (await phone.restart(ageMs)).restart(-40 * DAY_MS);
    phoneWithWrongClock.services.sessions.library.deleteSession(sessionId);
    return phoneWithWrongClock.restart(41 * DAY_MS);
  }

  test.each([
    [29, 1],
    [30, 0],
  ])('%i days after the correction, is listed %i times', async (dayCount, expectedCount) => {
    const phone = await launchWithCorrectedClock();

    const { services } = await phone.restart(dayCount * DAY_MS);

    expect(services.repositories.sessions.listDeletedSessions()).toHaveLength(expectedCount);
  });
});

test('an expired session does not block the deletion of its boat', async () => {
  const { phone } = await launchWithDeletedSession();
  const { services } = await phone.restart(30 * DAY_MS);

  services.boats.deleteBoat(services.boats.findActiveBoat().id);

  expect(services.repositories.boats.listBoats()).toEqual([]);
});

test('purges the track three days after the session expired', async () => {
  const { phone, sessionId } = await launchWithDeletedSession();
  const laterPhone = await phone.restart(30 * DAY_MS);

  const { services } = await laterPhone.restart(3 * DAY_MS);

  expect(services.repositories.tracks.listPoints(sessionId)).toEqual([]);
});

test('expires a session when the app returns to the foreground', async () => {
  const { phone, sessionId } = await launchWithDeletedSession();

  phone.standIns.appState.setForeground(false);
  phone.clock.advanceBy(30 * DAY_MS);
  phone.standIns.appState.setForeground(true);

  expect(phone.services.repositories.sessions.findSession(sessionId)).toBeNull();
});

test('never purges a session that was restored', async () => {
  const { phone, sessionId } = await launchWithDeletedSession();
  phone.services.repositories.sessions.restoreSession(sessionId);

  const { services } = await phone.restart(365 * DAY_MS);

  expect(services.repositories.sessions.listSessions()).toHaveLength(1);
});
