import type { LoginResponse } from '@luffline/protocol';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { type TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { signIn } from '@test/support/setPro';

import {
  launchPhonePair,
  launchPhoneWithSyncedSession,
  launchProPhone,
  listSessionNames,
  runDueRequests,
  syncPhones,
} from './syncPhones';

const server = setUpTestServer();

function signOut({ services }: TestPhone, shouldRemoveSyncedData = false) {
  return services.account.auth.signOut({ shouldRemoveSyncedData });
}

describe('signing out', () => {
  /** Signs in without a connection, so that nothing is downloaded. */
  async function listLocalSessionNames(phone: TestPhone, account: LoginResponse) {
    phone.standIns.network.setOnline(false);
    await phone.services.account.credentials.saveLogin(account);
    return listSessionNames(phone);
  }

  test('removes only fully synced sessions', async () => {
    const { account, phone } = await launchPhoneWithSyncedSession(server);
    const { sessions, windRecords } = phone.services.repositories;
    const renamedId = await seedSession(phone);
    const sessionId = await seedSession(phone, { name: 'Wind edited' });
    await syncPhones(phone);
    sessions.updateSession(renamedId, { name: 'Renamed' });
    windRecords.saveRecord({ ...NORTHERLY_WIND[0], id: 'wind', sessionId });
    await seedSession(phone, { name: 'New' });

    await signOut(phone, true);

    expect(await listLocalSessionNames(phone, account)).toEqual(['New', 'Renamed', 'Wind edited']);
  });

  test('keeps Recently deleted, which the server does not hold', async () => {
    const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
    phone.services.sessions.library.deleteSession(sessionId);
    await syncPhones(phone);

    await signOut(phone, true);

    await signIn(phone, account);
    expect(phone.services.repositories.sessions.listDeletedSessions()).toHaveLength(1);
  });

  test("removes nothing without the server's confirmation", async () => {
    const { phone } = await launchPhoneWithSyncedSession(server);
    phone.standIns.network.setOnline(false);

    await expect(signOut(phone, true)).rejects.toMatchObject({ code: 'api.errors.offline' });

    expect(listSessionNames(phone)).toEqual(['Club race']);
  });

  test('revokes the token of an offline sign-out after a restart', async () => {
    const { phone } = await launchProPhone(server);
    const token = phone.services.account.credentials.findToken();
    phone.standIns.network.setOnline(false);
    await signOut(phone);

    await runDueRequests(await phone.restart());

    expect((await server.sendRequest('GET /me/entitlement', { token })).status).toBe(401);
  });

  test('downloads removed tracks again at the next sign-in', async () => {
    const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
    await signOut(phone, true);

    await signIn(phone, account);

    expect(phone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(131);
  });

  test('analyses a removed session in its current wind at the next sign-in', async () => {
    const { account, phone, otherPhone, sessionId } = await launchPhonePair(server);
    await signOut(otherPhone, true);
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 180, twsKn: 10 });
    await syncPhones(phone);
    otherPhone.clock.advanceBy(1000);

    await signIn(otherPhone, account);
    await otherPhone.services.sessions.processor.waitUntilIdle();

    const overview = otherPhone.services.repositories.analyses.findOverview(sessionId);
    expect(overview?.wind?.twdDeg).toBeCloseTo(180);
  });

  test("is rejected while the account's session is recording", async () => {
    const { phone } = await launchProPhone(server);
    phone.services.repositories.sessions.insertSession({
      id: 'live',
      boatId: seedBoat(phone),
      name: 'Live',
      startedAt: START_T,
      state: 'recording',
    });

    await expect(signOut(phone)).rejects.toMatchObject({ code: 'account.errors.recording' });
  });
});
