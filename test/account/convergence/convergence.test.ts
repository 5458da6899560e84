import { createMemoryRepositories } from '@luffline/dev/server/repositories/createMemoryRepositories';
import fc from 'fast-check';

import { setUpTestServer, START_MS } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { signIn } from '@test/support/setPro';

import { launchSignedInPhone, runDueRequests, syncPhones, type TestAccount } from '../syncPhones';
import { listUserActions, type History } from './userActions';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 150;
/** Shorter than the delay of automatic sync, so that edits on different phones overlap. */
const STEP_DURATION_MS = 200;
/** One phone's clock is correct, one runs behind the server's and one ahead. */
const CLOCK_OFFSETS_MS = [0, -20_000, 20_000];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  actionIndex: fc.nat(),
  // Few targets make the phones act on the same entities.
  targetIndex: fc.integer({ min: -1, max: 1 }),
  event: fc.constantFrom('sync', 'sync', 'editDuringSync', 'restart', 'goOffline', 'none'),
  faultKind: fc.constantFrom('unavailable', 'lostResponse', null, null),
  /** The request of the step's sync that the fault, or the concurrent edit, coincides with. */
  requestIndex: fc.nat(3),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Overstates the size of every row, so that a page holds four and faults fall between pages. */
function createSmallPageRepositories() {
  const repositories = createMemoryRepositories();
  const { readAccount } = repositories.sync;
  repositories.sync.readAccount = (accountId, read) =>
    readAccount(accountId, (reader) =>
      read({
        ...reader,
        listRowSizes: async (query) =>
          (await reader.listRowSizes(query)).map((row) => ({ ...row, byteCount: 100_000 })),
      }),
    );
  return repositories;
}

const server = setUpTestServer(() => ({ repositories: createSmallPageRepositories() }));

/** Sequential ids make tie-breaks, and so the whole run, depend on the seed. */
async function launchPhones(account: TestAccount) {
  let idCount = 0;
  const ids = { createId: () => `id-${(idCount += 1)}` };
  const phones: TestPhone[] = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) {
    const phone = await launchTestPhone({
      apiUrl: server.url,
      startMs: START_MS + offsetMs,
      ports: { ids },
    });
    await signIn(phone, account);
    phones.push(phone);
  }
  return phones;
}

/** Returns the phone's process after the step. */
async function runStep(phone: TestPhone, step: Step, runAction: () => void) {
  const { event, faultKind, requestIndex } = step;
  if (event !== 'editDuringSync') runAction();
  if (event === 'none') return phone;
  if (event === 'restart') return phone.restart();
  phone.standIns.network.setOnline(event !== 'goOffline');

  // Sync reports progress just before each request.
  let requestCount = 0;
  const unsubscribe = phone.services.account.sync.store.subscribe(() => {
    requestCount += 1;
    if (requestCount !== requestIndex + 1) return;
    if (event === 'editDuringSync') runAction();
    if (faultKind) server.setFault({ kind: faultKind });
  });
  await syncPhones(phone);
  unsubscribe();
  server.setFault(null);
  return phone;
}

async function runRandomSteps(phones: TestPhone[], seed: number) {
  const history: History = { tracksBySessionId: new Map(), deletedSessionIds: new Set() };
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [stepIndex, step] of steps.entries()) {
    const { phoneIndex, actionIndex, targetIndex } = step;
    const phone = phones[phoneIndex];
    phones[phoneIndex] = await runStep(phone, step, () => {
      const actions = listUserActions({ phone, history, stepIndex, targetIndex });
      actions[actionIndex % actions.length]();
    });
    await runDueRequests(phones[phoneIndex]);
    expect(phones[phoneIndex].standIns.crashReporter.reports).toEqual([]);

    server.advanceTime(STEP_DURATION_MS);
    for (const eachPhone of phones) await runDueRequests(eachPhone, STEP_DURATION_MS);
  }
  return history;
}

function readVisibleData({ services }: TestPhone) {
  const { boats, polars, sessions, tracks, windRecords } = services.repositories;
  const sessionEntries = sessions.listSessions().map(({ id, name, boatId, synced }) => {
    const track = JSON.stringify(tracks.listPoints(id));
    return [id, { name, boatId, synced, track, windRecords: windRecords.listRecords(id) }] as const;
  });
  return {
    boats: Object.fromEntries(
      boats.listBoats().map((boat) => [boat.id, { ...boat, polars: polars.listPolars(boat.id) }]),
    ),
    sessions: Object.fromEntries(sessionEntries),
  };
}

async function syncUntilConverged(phones: TestPhone[]) {
  for (const { standIns } of phones) standIns.network.setOnline(true);
  // A phone that learns of a restore in the second round uploads its records for the third.
  await syncPhones(...phones, ...phones);
  // A session in Recently deleted keeps a deleted boat on its phone.
  for (const { services } of phones) {
    const { sessions } = services.repositories;
    for (const { id } of sessions.listDeletedSessions()) sessions.purgeSession(id);
  }
  await syncPhones(...phones);
}

test.each(SEEDS)('three phones converge with every point intact (seed %i)', async (seed) => {
  const account = await server.createAccount({ tier: 'pro' });
  const phones = await launchPhones(account);

  const { tracksBySessionId, deletedSessionIds } = await runRandomSteps(phones, seed);
  await syncUntilConverged(phones);

  const serverData = readVisibleData(await launchSignedInPhone(server, account));
  for (const phone of phones) expect(readVisibleData(phone)).toEqual(serverData);
  for (const [sessionId, track] of tracksBySessionId) {
    const session = serverData.sessions[sessionId];
    if (session || !deletedSessionIds.has(sessionId)) expect(session?.track).toBe(track);
  }
  expect(Object.keys(serverData.sessions).length).toBeGreaterThan(0);
});
