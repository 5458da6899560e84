import { MINUTE_MS } from '@luffline/core';
import type { SyncRepository } from '@luffline/server/src/sync/syncRepository';
import fc from 'fast-check';

import { START_MS } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { signIn } from '@test/support/setPro';

import { setUpRestorableServer } from '../setUpRestorableServer';
import { launchSignedInPhone, runDueRequests, syncPhones, type TestAccount } from '../syncPhones';
import { EVENTS, setPro, type Device } from './events';
import { listUserActions, type History } from './userActions';

const SEED_COUNT = Number(process.env.CONVERGENCE_SEED_COUNT ?? 3);
const FIRST_SEED = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const STEP_COUNT = 150;
/** Shorter than the delay of automatic sync, so that edits on different phones overlap. */
const STEP_DURATION_MS = 200;
/** At first one phone's clock is correct, one runs behind the server's and one ahead. */
const CLOCK_ERRORS_MS = [0, -20_000, 20_000];
/** Any other event has the weight 1. */
const EVENT_WEIGHTS = { sync: 8, editDuringSync: 4, none: 4, renewPro: 3, switchAccount: 2 };

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_ERRORS_MS.length - 1),
  actionIndex: fc.nat(),
  // Few targets make the phones act on the same entities.
  targetIndex: fc.integer({ min: -1, max: 1 }),
  eventName: fc.oneof(
    ...Object.keys(EVENTS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: EVENT_WEIGHTS[name] ?? 1,
    })),
  ),
  variantIndex: fc.nat(3),
  faultKind: fc.constantFrom('unavailable', 'lostResponse', null, null),
});

/** Overstates the size of every row, so that a page holds four and faults fall between pages. */
function limitPageSize(repository: SyncRepository): SyncRepository {
  return {
    ...repository,
    readAccount: (accountId, read) =>
      repository.readAccount(accountId, (reader) =>
        read({
          ...reader,
          listRowSizes: async (query) =>
            (await reader.listRowSizes(query)).map((row) => ({ ...row, byteCount: 100_000 })),
        }),
      ),
  };
}

const server = setUpRestorableServer(limitPageSize);

/** Sequential ids make tie-breaks, and so the whole run, depend on the seed. */
async function launchDevices(account: TestAccount) {
  let idCount = 0;
  const ports = { ids: { createId: () => `id-${(idCount += 1)}` } };
  const devices: Device[] = [];
  for (const clockErrorMs of CLOCK_ERRORS_MS) {
    const startMs = START_MS + clockErrorMs;
    const phone = await launchTestPhone({ apiUrl: server.url, startMs, ports });
    await signIn(phone, account);
    devices.push({ phone, account, clockErrorMs, hasMissedRestore: false });
  }
  return devices;
}

/** If the device shows "backed up", expects the server to hold each track that the device lists. */
async function expectTruthfulStatus(device: Device, history: History) {
  const { account, repositories } = device.phone.services;
  const isShown = account.entitlement.store.getState().isEntitled && !device.hasMissedRestore;
  if (!isShown || !account.sync.getStatus().isBackedUp) return;

  const sessions = repositories.boats
    .listBoats()
    .flatMap(({ id }) => repositories.entities.listEntities('session', id))
    .filter(({ entityId }) => !history.deletedIds.has(entityId));
  await server.repositories.sync.readAccount(device.account.accountId, async (reader) => {
    for (const { entityId } of sessions) {
      const [row] = await reader.findRows([`session/${entityId}`]);
      const children = await reader.listChildren(`session/${entityId}`);
      const chunks = children.filter(({ type }) => type === 'trackChunk');
      expect([entityId, chunks.length]).toEqual([entityId, row?.payload.chunkCount]);
    }
  });
}

async function runRandomSteps(accounts: TestAccount[], devices: Device[], seed: number) {
  const history: History = {
    addedSessions: [],
    deletedIds: new Set(),
    parentIds: new Map(),
    misdatedIds: new Set(),
    allowedValues: new Map(),
  };
  let actionNumber = 0;
  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const device = devices[step.deviceIndex];
    const runUserAction = () => {
      actionNumber += 1;
      const actions = listUserActions({ ...step, device, history, actionNumber });
      actions[(step.actionIndex + actionNumber) % actions.length]();
    };
    runUserAction();
    await EVENTS[step.eventName]({ ...step, server, accounts, devices, device, runUserAction });
    for (const { phone } of devices) await runDueRequests(phone);

    server.advanceTime(STEP_DURATION_MS);
    for (const { phone } of devices) await runDueRequests(phone, STEP_DURATION_MS);
    for (const eachDevice of devices) await expectTruthfulStatus(eachDevice, history);
    expect(device.phone.standIns.crashReporter.reports).toEqual([]);
  }
  return history;
}

async function syncUntilConverged(phones: TestPhone[], account: TestAccount) {
  // Starts a new window of the account's rate limit.
  server.advanceTime(MINUTE_MS);
  await setPro(server, account, true);
  for (const phone of phones) {
    phone.standIns.network.setOnline(true);
    await signIn(phone, account);
  }
  // A phone that learns of a restore in the second round uploads its records for the third.
  await syncPhones(...phones, ...phones);
  // A session in Recently deleted keeps a deleted boat on its phone.
  for (const { services } of phones) {
    services.repositories.sessions.expireSessionsDeletedBy(Number.MAX_SAFE_INTEGER, 0);
    services.repositories.sessions.purgeSessionsExpiredBy(Number.MAX_SAFE_INTEGER);
  }
  await syncPhones(...phones);
}

/** Returns every visible boat, polar, session and wind record by its id. */
function readVisibleEntities({ services }: TestPhone) {
  const { boats, polars, sessions, tracks, windRecords } = services.repositories;
  const entities = [
    ...boats.listBoats().flatMap((boat) => [boat, ...polars.listPolars(boat.id)]),
    ...sessions
      .listSessions()
      .flatMap(({ id, name, boatId, synced }) => [
        { id, name, boatId, synced, track: JSON.stringify(tracks.listPoints(id)) },
        ...windRecords.listRecords(id),
      ]),
  ];
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

/** Expects each track in its owner's account, unless a user deleted it, and in no other. */
function expectTracks(entities, account: TestAccount, { addedSessions, deletedIds }: History) {
  for (const { id, accountId, track } of addedSessions) {
    if (deletedIds.has(id) && !entities[id]) continue;
    expect([id, entities[id]?.track === track]).toEqual([id, accountId === account.accountId]);
  }
}

/** Expects the winning edit of each field. A deletion may discard the edits concurrent with it. */
function expectEdits(entities, { allowedValues, deletedIds, parentIds }: History) {
  for (const [id, valuesByField] of allowedValues) {
    if (deletedIds.has(id) || deletedIds.has(parentIds.get(id))) continue;
    for (const [field, values] of Object.entries(valuesByField)) {
      expect(values).toContain(entities[id]?.[field]);
    }
  }
}

test.each(SEEDS)(
  'three phones and two accounts converge and lose nothing (seed %i)',
  async (seed) => {
    const accounts = [await server.createAccount(), await server.createAccount()];
    for (const account of accounts) await setPro(server, account, true);
    const devices = await launchDevices(accounts[0]);

    const history = await runRandomSteps(accounts, devices, seed);

    const phones = devices.map(({ phone }) => phone);
    const allEntities = {};
    for (const account of accounts) {
      await syncUntilConverged(phones, account);
      const entities = readVisibleEntities(await launchSignedInPhone(server, account));
      for (const phone of phones) expect(readVisibleEntities(phone)).toEqual(entities);
      expectTracks(entities, account, history);
      Object.assign(allEntities, entities);
    }
    expectEdits(allEntities, history);
  },
);
