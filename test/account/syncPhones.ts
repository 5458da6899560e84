import type { PullResponse } from '@luffline/protocol';

import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';
import { signIn } from '@test/support/setPro';
import type { TestServer } from '@test/support/startTestServer';

export type TestAccount = Awaited<ReturnType<TestServer['createAccount']>>;

/** The delay between an edit and its automatic upload. */
export const AUTO_SYNC_DELAY_MS = 2000;
export const CLUB_RACE_DATA = { names: ['Club race', 'Kestrel'], recordCount: 1, chunkCount: 1 };

export function buildStraightTrack(durationS: number, headingDeg = 45) {
  return buildTrack([{ durationS, headingDeg }]);
}

export async function launchSignedInPhone(
  server: TestServer,
  account: TestAccount,
  startMs?: number,
) {
  const phone = await launchTestPhone({ apiUrl: server.url, startMs });
  await signIn(phone, account);
  return phone;
}

/** Launches a phone that is signed in to a new Pro account. */
export async function launchProPhone(server: TestServer) {
  const account = await server.createAccount({ tier: 'pro' });
  return { account, phone: await launchSignedInPhone(server, account) };
}

/** Presses Sync now on each phone in turn. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const { services } of phones) {
    await services.account.sync.syncNow();
    await services.sessions.processor.waitUntilIdle();
  }
}

/** Returns a phone that has uploaded `CLUB_RACE_DATA` to a new Pro account. */
export async function launchPhoneWithSyncedSession(server: TestServer) {
  const { account, phone } = await launchProPhone(server);
  const sessionId = await seedSession(phone, { windRecords: NORTHERLY_WIND });
  await syncPhones(phone);
  return { account, phone, sessionId };
}

/** Returns two phones of one account that both hold the session "Club race". */
export async function launchPhonePair(server: TestServer) {
  const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
  const otherPhone = await launchSignedInPhone(server, account);
  await otherPhone.services.sessions.processor.waitUntilIdle();
  return { account, phone, otherPhone, sessionId };
}

/** Advances the phone's clock, and waits for the requests that fall due. */
export async function runDueRequests({ clock, services }: TestPhone, durationMs = 0) {
  clock.advanceBy(durationMs);
  await services.account.queue.waitUntilIdle();
}

/** Advances the server's and the phones' clocks, by default by less than `AUTO_SYNC_DELAY_MS`. */
export function advanceClocks(server, phones: TestPhone[], durationMs = 100) {
  server.advanceTime(durationMs);
  for (const { clock } of phones) clock.advanceBy(durationMs);
}

export function listSessionNames({ services }: TestPhone) {
  return services.repositories.sessions
    .listSessions()
    .map(({ name }) => name)
    .sort();
}

/** Returns the names of the account's boats and sessions that the server holds, and its other rows. */
export async function readServerData(server: TestServer, { token }: TestAccount) {
  const { body } = await server.sendRequest<PullResponse>('GET /sync/pull', { token });
  const payloads = body.changes.flatMap(({ payload }) => payload ?? []);
  return {
    names: payloads.flatMap((payload) => payload.name ?? []).sort(),
    recordCount: payloads.filter((payload) => 'sessionId' in payload).length,
    chunkCount: body.chunks.length,
  };
}
