import { ANALYSIS_VERSION } from '@luffline/core';
import { buildFollower, buildLeader } from '@test/support/buildFleet';
import { getTrackTime } from '@test/support/buildRace';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import { loadDebrief } from '../debrief/loadDebrief';

/** Only the rival, who wins, has a wind. */
async function seedPair() {
  const phone = await launchTestPhone();
  const ownId = await seedSession(phone, { trackPoints: buildFollower().input.trackPoints });
  const rivalId = await seedSession(phone, {
    ...buildLeader().input,
    boatId: seedBoat(phone, { name: 'Tern', isRival: true }),
  });
  const { repositories, sessions } = phone.services;
  return {
    phone,
    ownId,
    rivalId,
    ...phone.services,
    fleets: repositories.fleets,
    waitUntilIdle: sessions.processor.waitUntilIdle,
  };
}

test('groups two sessions that sailed together', async () => {
  const { fleets, ownId, rivalId } = await seedPair();

  expect(fleets.listFleets()).toMatchObject([{ sessionIds: [ownId, rivalId].sort() }]);
});

test('gives a member’s own report the fleet’s leg times', async () => {
  const { fleets, repositories, ownId } = await seedPair();

  expect(repositories.analyses.findReport(ownId).legs).toMatchObject(
    fleets.findReport(ownId).races[0].boats[1].legs.map(({ startT, endT }) => ({ startT, endT })),
  );
});

test('has no report between an upgrade of the analysis and the next analysis', async () => {
  const { fleets, repositories, ownId } = await seedPair();

  repositories.analyses.invalidateOtherVersions(ANALYSIS_VERSION + 1);

  expect(fleets.findReport(ownId)).toBeNull();
});

test('measures a member’s debrief against its rival', async () => {
  const { repositories, ownId } = await seedPair();

  const { debrief } = loadDebrief(
    repositories,
    ownId,
    repositories.analyses.findReport(ownId),
    'pro',
  );

  expect(debrief.reference).toEqual({ kind: 'fleet', basis: 'boat', boatCount: 2 });
});

test('applies the gun that was edited last to every member', async () => {
  const { phone, repositories, start, ownId, rivalId, waitUntilIdle } = await seedPair();
  start.races.addRace(ownId, { startT: getTrackTime(10), endT: getTrackTime(1220) });
  phone.clock.advanceBy(60_000);

  start.races.addRace(rivalId, { startT: getTrackTime(20), endT: getTrackTime(1015) });
  await waitUntilIdle();

  expect(repositories.analyses.findReport(ownId).races).toMatchObject([{ gunT: getTrackTime(20) }]);
});

test('removes from every member a race that one dismisses', async () => {
  const { repositories, start, ownId, rivalId, waitUntilIdle } = await seedPair();

  start.races.removeRace(rivalId, repositories.analyses.findReport(rivalId).races[0]);
  await waitUntilIdle();

  expect(repositories.analyses.findReport(ownId).races).toEqual([]);
});

test('stops using the wind of a rival that is deleted', async () => {
  const { repositories, sessions, ownId, rivalId, waitUntilIdle } = await seedPair();

  sessions.library.deleteSession(rivalId);
  await waitUntilIdle();

  expect(repositories.analyses.findReport(ownId).wind?.source).not.toBe('fleet');
});

test('forms the fleet again when the rival is restored', async () => {
  const { fleets, sessions, ownId, rivalId, waitUntilIdle } = await seedPair();
  sessions.library.deleteSession(rivalId);
  await waitUntilIdle();

  sessions.library.restoreSession(rivalId);
  await waitUntilIdle();

  expect(fleets.findReport(ownId).races).toHaveLength(1);
});

describe('loadTracks', () => {
  test('reports progress after each boat', async () => {
    const { fleet, fleets, ownId } = await seedPair();
    const onProgress = jest.fn();

    await fleet.loadTracks(fleets.findFleet(ownId), { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  test('returns null when it is aborted', async () => {
    const { fleet, fleets, ownId } = await seedPair();

    expect(
      await fleet.loadTracks(fleets.findFleet(ownId), { signal: AbortSignal.abort() }),
    ).toBeNull();
  });

  test('reuses the tracks of the last fleet', async () => {
    const { fleet, fleets, ownId } = await seedPair();
    const [track] = await fleet.loadTracks(fleets.findFleet(ownId));

    expect((await fleet.loadTracks(fleets.findFleet(ownId)))[0]).toBe(track);
  });
});
