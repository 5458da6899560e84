import { MINUTE_MS } from '@luffline/core';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import {
  advanceClocks,
  AUTO_SYNC_DELAY_MS,
  buildStraightTrack,
  CLUB_RACE_DATA,
  launchPhonePair,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  runDueRequests,
  syncPhones,
} from './syncPhones';

const server = setUpTestServer();

describe('upload', () => {
  test('uploads a new session automatically', async () => {
    const { account, phone } = await launchProPhone(server);

    await seedSession(phone, { windRecords: NORTHERLY_WIND });
    await runDueRequests(phone, AUTO_SYNC_DELAY_MS);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });

  test('uploads an offline edit after a restart', async () => {
    const { account, phone } = await launchProPhone(server);
    phone.standIns.network.setOnline(false);
    await seedSession(phone);

    await runDueRequests(await phone.restart());

    expect((await readServerData(server, account)).names).toEqual(['Club race', 'Kestrel']);
  });

  test.each(['recording', 'paused'] as const)('uploads nothing of a %s session', async (state) => {
    const { account, phone } = await launchProPhone(server);
    const { sessions, windRecords } = phone.services.repositories;
    sessions.insertSession({
      id: 'live',
      boatId: seedBoat(phone),
      name: 'Live',
      startedAt: START_T,
      state,
    });
    windRecords.saveRecord({ ...NORTHERLY_WIND[0], id: 'wind', sessionId: 'live' });

    await syncPhones(phone);

    expect(await readServerData(server, account)).toEqual({
      names: ['Kestrel'],
      recordCount: 0,
      chunkCount: 0,
    });
    expect(phone.services.account.sync.getStatus()).toMatchObject({
      error: null,
      failedRowCount: 0,
    });
  });

  test('marks a session as synced only once all its chunks are uploaded', async () => {
    const { phone } = await launchProPhone(server);
    const { account, repositories } = phone.services;
    const sessionId = await seedSession(phone, { trackPoints: buildStraightTrack(4 * 3600) });
    const flagsBeforeRequests: unknown[] = [];
    account.sync.store.subscribe(({ progress }) => {
      if (progress?.phase !== 'upload') return;
      flagsBeforeRequests.push(repositories.sessions.findSession(sessionId)?.synced);
    });

    await syncPhones(phone);

    expect(flagsBeforeRequests).toEqual([false, false, false]);
    expect(repositories.sessions.findSession(sessionId)?.synced).toBe(true);
  });

  test('keeps an edit that is made while its entity is being uploaded', async () => {
    const { account, phone } = await launchProPhone(server);
    const boatId = seedBoat(phone);
    const unsubscribe = phone.services.account.sync.store.subscribe(() => {
      unsubscribe();
      phone.services.repositories.boats.updateBoat(boatId, { name: 'Osprey' });
    });

    await syncPhones(phone);

    expect((await readServerData(server, account)).names).toEqual(['Osprey']);
  });

  test.each(['unavailable', 'lostResponse'] as const)('retries after a %s fault', async (kind) => {
    const { account, phone } = await launchProPhone(server);
    await seedSession(phone);
    server.setFault({ kind, count: 1 });
    await syncPhones(phone);

    await runDueRequests(phone, 5000);

    expect((await readServerData(server, account)).chunkCount).toBe(1);
  });
});

describe('download', () => {
  test('gives a second phone the same track', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);

    const points = otherPhone.services.repositories.tracks.listPoints(sessionId);

    expect(points).toHaveLength(131);
    expect(points).toEqual(phone.services.repositories.tracks.listPoints(sessionId));
  });

  test('fetches changes every five minutes while the app is open', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.updateSession(sessionId, { name: 'Renamed' });
    await syncPhones(phone);

    await runDueRequests(otherPhone, 5 * MINUTE_MS);

    expect(listSessionNames(otherPhone)).toEqual(['Renamed']);
  });

  test('keeps the later of two renames, whichever is uploaded last', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.updateSession(sessionId, { name: 'Earlier' });
    advanceClocks(server, [phone, otherPhone]);
    otherPhone.services.repositories.sessions.updateSession(sessionId, { name: 'Later' });

    await syncPhones(otherPhone, phone);

    expect(listSessionNames(phone)).toEqual(['Later']);
  });

  test('analyses a session again when its wind changes on another phone', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    const { windRecords } = phone.services.repositories;
    windRecords.saveRecord({ ...windRecords.listRecords(sessionId)[0], twdDeg: 10 });

    await syncPhones(phone, otherPhone);

    expect(
      otherPhone.services.repositories.analyses.findOverview(sessionId)?.wind?.twdDeg,
    ).toBeCloseTo(10);
  });

  async function launchPhoneAfterPartialUpload() {
    const { account, phone } = await launchProPhone(server);
    const sessionId = await seedSession(phone, { trackPoints: buildStraightTrack(4 * 3600) });
    phone.services.account.sync.store.subscribe(({ progress }) => {
      if (progress && progress.fraction > 0.5) phone.standIns.network.setOnline(false);
    });
    await syncPhones(phone);
    return { sessionId, otherPhone: await launchSignedInPhone(server, account) };
  }

  test("reports no backup while another phone's track is partly uploaded", async () => {
    const { otherPhone } = await launchPhoneAfterPartialUpload();

    expect(otherPhone.services.account.sync.getStatus()).toMatchObject({
      isBackedUp: false,
      incompleteSessionCount: 1,
    });
  });

  test('neither lists nor analyses a partly downloaded track', async () => {
    const { otherPhone, sessionId } = await launchPhoneAfterPartialUpload();

    const { analyses, tracks } = otherPhone.services.repositories;
    expect(tracks.listPoints(sessionId)).toHaveLength(3 * 3600);
    expect(listSessionNames(otherPhone)).toEqual([]);
    expect(analyses.findOverview(sessionId)).toBeNull();
  });

  test('completes a 30-hour track over a connection that drops after two requests', async () => {
    const { phone, otherPhone } = await launchPhonePair(server);
    const sessionId = await seedSession(phone, { trackPoints: buildStraightTrack(30 * 3600) });

    for (const { services, standIns } of [phone, otherPhone]) {
      let requestCount = 0;
      services.account.sync.store.subscribe(({ progress }) => {
        requestCount = progress ? requestCount + 1 : 0;
        if (requestCount > 2) standIns.network.setOnline(false);
      });
      for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
        standIns.network.setOnline(true);
        await services.account.sync.syncNow();
      }
    }

    expect(otherPhone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(108_000);
  });

  test('loses nothing when the disk fills during a download', async () => {
    const { phone, otherPhone } = await launchPhonePair(server);
    await seedSession(phone, { name: 'Training' });
    const unsubscribe = otherPhone.services.account.sync.store.subscribe(() =>
      otherPhone.setDiskFull(true),
    );
    await syncPhones(phone, otherPhone);
    unsubscribe();

    otherPhone.setDiskFull(false);
    await runDueRequests(otherPhone, 15 * MINUTE_MS);

    expect(listSessionNames(otherPhone)).toEqual(['Club race', 'Training']);
  });
});
