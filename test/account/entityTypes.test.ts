import { ENTITY_PAYLOAD_SCHEMAS, type EntityType, type PullResponse } from '@luffline/protocol';
import { getTableColumns } from 'drizzle-orm';

import { ENTITY_TABLES } from '@/database/entities';
import { buildChange, buildChunk } from '@test/server/buildChanges';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { makePro } from '@test/support/setPro';

import { launchSignedInPhone, runDueRequests, syncPhones, type TestAccount } from './syncPhones';

const ENTITY_TYPES = Object.keys(ENTITY_PAYLOAD_SCHEMAS) as EntityType[];
const LOCAL_SESSION_COLUMNS = [
  'state',
  'inputRevision',
  'venueLat',
  'venueLon',
  'distanceNm',
  'synced',
  'deletedAt',
  'minDeletedAt',
  'expiredAt',
];

const server = setUpTestServer();

function pushRows({ token }: TestAccount, rows: object) {
  return server.sendRequest('POST /sync/push', { token, body: { ...rows, deviceId: 'other' } });
}

/** Returns a phone that has downloaded one entity of every type. */
async function launchPhoneWithEveryType() {
  const account = await server.createAccount({ tier: 'pro' });
  const fields = { boat: { activePolarId: 'polar-1' } };
  const changes = ENTITY_TYPES.map((entityType) => buildChange(entityType, fields[entityType]));
  await pushRows(account, { changes, chunks: [buildChunk()] });
  return { account, changes, phone: await launchSignedInPhone(server, account) };
}

test.each(ENTITY_TYPES)('the payload of a %s has every column that is not local', (entityType) => {
  const localColumns = [
    'id',
    'accountId',
    ...(entityType === 'session' ? LOCAL_SESSION_COLUMNS : []),
  ];
  const payloadFields = Object.keys(ENTITY_PAYLOAD_SCHEMAS[entityType].shape);

  const columns = Object.keys(getTableColumns(ENTITY_TABLES[entityType]));

  const syncedColumns = columns.filter((column) => !localColumns.includes(column));
  expect(payloadFields.sort()).toEqual(syncedColumns.sort());
});

test('uploads every entity type as it was downloaded', async () => {
  const { changes, phone } = await launchPhoneWithEveryType();
  await phone.services.account.auth.deleteAccount({ shouldKeepDownloads: true });
  const { token } = await makePro(phone, server);

  phone.services.account.sync.adoptUnownedData();
  await runDueRequests(phone);

  const { body } = await server.sendRequest<PullResponse>('GET /sync/pull', { token });
  expect(new Set(body.changes)).toEqual(new Set(changes));
});

test.each([
  ['boat', { activePolarId: null }, 1],
  ['polar', { twsBins: [7, 13] }, 1],
  ['polar', { name: 'Renamed' }, 0],
  ['session', { headingSource: 'compass' }, 1],
  ['session', { name: 'Renamed' }, 0],
  ['race', { gunT: 1600 }, 1],
  ['coachMessage', { text: 'Edited' }, 0],
] as const)(
  'a downloaded %s edit %j requeues analysis %i times',
  async (entityType, fields, count) => {
    const { account, phone } = await launchPhoneWithEveryType();
    const [session] = phone.services.repositories.sessions.listSessions();
    await pushRows(account, { changes: [buildChange(entityType, { ...fields, updatedAt: 2000 })] });

    await syncPhones(phone);

    const [{ inputRevision }] = phone.services.repositories.sessions.listSessions();
    expect(inputRevision - session.inputRevision).toBe(count);
  },
);
