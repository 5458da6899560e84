import fc from 'fast-check';

import { setUpTestServer, START_MS } from '../setUpTestServer';
import { createModelDevice, type ModelDevice } from './modelDevice';
import { buildSessionChunks, USER_ACTIONS } from './userActions';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);
const STEP_COUNT = 300;
const STEP_DURATION_MS = 1000;
/** One device's clock is correct, one runs behind the server's and one ahead. */
const CLOCK_OFFSETS_MS = [0, -20_000, 20_000];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  // Few targets make the devices act on the same entities.
  targetIndex: fc.integer({ min: -1, max: 1 }),
  syncStep: fc.constantFrom('pushBatch', 'pullPage', 'syncAllData', null, null),
  faultKind: fc.constantFrom('unavailable', 'lostResponse', null, null),
});

const server = setUpTestServer();

function getVisibleData({ database }: ModelDevice) {
  const entries = database
    .listVisibleEntities()
    .map(({ entityId, payload }) => [entityId, { payload, chunks: database.listChunks(entityId) }]);
  return Object.fromEntries(entries);
}

/** Returns the ids of the sessions that no user deleted. */
async function runRandomSteps(devices: ModelDevice[], seed: number) {
  const keptSessionIds = new Set<string>();
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [stepIndex, step] of steps.entries()) {
    const { deviceIndex, actionName, targetIndex, syncStep, faultKind } = step;
    const device = devices[deviceIndex];
    const nowMs = START_MS + stepIndex * STEP_DURATION_MS + CLOCK_OFFSETS_MS[deviceIndex];
    const { database } = device;
    USER_ACTIONS[actionName]({ database, stepIndex, targetIndex, nowMs });
    if (database.entities.has(`session-${stepIndex}`)) keptSessionIds.add(`session-${stepIndex}`);
    for (const { entityId, payload } of database.pendingChanges.values()) {
      if (payload === null) keptSessionIds.delete(entityId);
    }

    if (faultKind && syncStep !== 'syncAllData') server.setFault({ kind: faultKind });
    if (syncStep) await device[syncStep]();
    server.setFault(null);
    server.advanceTime(STEP_DURATION_MS);
  }
  return [...keptSessionIds];
}

async function syncUntilIdle(devices: ModelDevice[]) {
  do {
    for (const device of devices) await device.syncAllData();
  } while (new Set(devices.map(({ database }) => database.cursor)).size > 1);
}

test.each(SEEDS)('three devices converge with every track intact (seed %i)', async (seed) => {
  const { token } = await server.createAccount({ tier: 'pro' });
  const devices = ['a', 'b', 'c'].map((deviceId) => createModelDevice(server, token, deviceId));
  const newDevice = createModelDevice(server, token, 'new');

  const keptSessionIds = await runRandomSteps(devices, seed);
  await syncUntilIdle([...devices, newDevice]);

  for (const device of devices) expect(getVisibleData(device)).toEqual(getVisibleData(newDevice));
  const sessions = newDevice.database.listVisibleEntities('session');
  expect(sessions.length).toBeGreaterThan(0);
  expect(sessions.map(({ entityId }) => entityId)).toEqual(expect.arrayContaining(keptSessionIds));
  for (const session of sessions) {
    expect(newDevice.database.listChunks(session.entityId)).toEqual(buildSessionChunks(session));
  }
});
