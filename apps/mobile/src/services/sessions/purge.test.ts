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

test('purges the track of a session deleted 30 days before a launch', async () => {
  const { phone, sessionId } = await launchWithDeletedSession();

  const { services } = await phone.restart(30 * DAY_MS);

  expect(services.repositories.tracks.listPoints(sessionId)).toEqual([]);
});

test('purges an expired session when the app returns to the foreground', async () => {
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
