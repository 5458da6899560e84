import { longNameSchema, syncChangeSchema } from '@luffline/protocol';
import { mergeRows } from '@luffline/server/src/sync/mergeRows';
import { createRowKey } from '@luffline/server/src/sync/rowMapping';

import { buildChange } from '@test/server/buildChanges';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import {
  buildStraightTrack,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  syncPhones,
  type TestAccount,
} from './syncPhones';

const INVALID_NAME = 'x'.repeat(41);

const server = setUpTestServer();

/** Stores a session in a form that only a later release would understand. */
function corruptServerSession({ accountId }: TestAccount, sessionId: string) {
  return server.repositories.sync.writeAccount(accountId, async (writer) => {
    const [row] = await writer.findRows([createRowKey('session', sessionId)]);
    await mergeRows(
      writer,
      [{ ...row, payload: { ...row.payload, headingSource: 'masthead' } }],
      row.updatedAt,
    );
  });
}

test.each([
  ['a NUL character', 'Club\0race'],
  ['half of an emoji', 'Club race \uD83C'],
])('the payload schema accepts a name with %s, as the form does', (_description, text) => {
  const name = longNameSchema.parse(text);

  expect(syncChangeSchema.safeParse(buildChange('session', { name })).success).toBe(true);
});

test('uploads an imported track whose times precede 1970', async () => {
  const { account, phone } = await launchProPhone(server);
  const trackPoints = buildStraightTrack(10).map((point, index) => ({
    ...point,
    t: Date.UTC(1969, 11, 31, 23) + index * 1000,
  }));
  await seedSession(phone, { trackPoints });

  await syncPhones(phone);

  expect(listSessionNames(await launchSignedInPhone(server, account))).toEqual(['Club race']);
});

test('uploads every row but an invalid one', async () => {
  const { account, phone } = await launchProPhone(server);
  const [wind] = NORTHERLY_WIND;
  await seedSession(phone, { windRecords: [wind, { ...wind, twdDeg: 400 }, wind] });

  await syncPhones(phone);

  expect(await readServerData(server, account)).toEqual({
    names: ['Club race', 'Kestrel'],
    recordCount: 2,
    chunkCount: 1,
  });
  expect(phone.services.account.sync.getStatus()).toMatchObject({ error: null, failedRowCount: 1 });
});

test('uploads other tracks past an invalid chunk', async () => {
  const { account, phone } = await launchProPhone(server);
  const trackPoints = buildStraightTrack(10).map((point) => ({ ...point, accuracyM: 1e300 }));
  await seedSession(phone, { name: 'Invalid track', trackPoints });
  await seedSession(phone);

  await syncPhones(phone);

  expect(listSessionNames(await launchSignedInPhone(server, account))).toEqual(['Club race']);
  expect(phone.services.account.sync.getStatus()?.unsyncedSessionCount).toBe(1);
});

test("uploads other boats' sessions past an invalid boat", async () => {
  const { account, phone } = await launchProPhone(server);
  await seedSession(phone, { name: 'Blocked', boatId: seedBoat(phone, { name: INVALID_NAME }) });
  await seedSession(phone, { boatId: seedBoat(phone) });

  await syncPhones(phone);

  expect((await readServerData(server, account)).names).toEqual(['Club race', 'Kestrel']);
});

test('uploads the sessions of an invalid boat once it is corrected', async () => {
  const { account, phone } = await launchProPhone(server);
  const boatId = seedBoat(phone, { name: INVALID_NAME });
  await seedSession(phone, { boatId });
  await syncPhones(phone);

  phone.services.repositories.boats.updateBoat(boatId, { name: 'Osprey' });
  await syncPhones(phone);

  expect(await readServerData(server, account)).toMatchObject({
    names: ['Club race', 'Osprey'],
    chunkCount: 1,
  });
});

test('downloads every session but one that it cannot read', async () => {
  const { account, phone } = await launchProPhone(server);
  const sessionId = await seedSession(phone, { name: 'Unreadable' });
  await seedSession(phone);
  await syncPhones(phone);
  await corruptServerSession(account, sessionId);

  const otherPhone = await launchSignedInPhone(server, account);

  expect(listSessionNames(otherPhone)).toEqual(['Club race']);
  expect(otherPhone.services.account.sync.getStatus()).toMatchObject({
    error: null,
    failedRowCount: 2,
  });
});
