import { DAY_MS } from '@luffline/core';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { START_T } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { seedBoat, seedSession } from '@test/support/seedPhone';

import {
  CLUB_RACE_DATA,
  launchPhonePair,
  launchProPhone,
  launchSignedInPhone,
  listSessionNames,
  readServerData,
  syncPhones,
} from './syncPhones';

const server = setUpTestServer();

function deleteBoat({ services }: TestPhone, boatId: string) {
  // Otherwise the server would clamp the deletion to the time of the boat's creation.
  server.advanceTime(DAY_MS);
  services.repositories.boats.deleteBoat(boatId);
}

describe('deletion', () => {
  test('moves a session that another phone deleted to Recently deleted', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.deleteSession(sessionId, START_T);
    otherPhone.clock.advanceBy(1000);

    await syncPhones(phone, otherPhone);

    expect(otherPhone.services.repositories.sessions.listDeletedSessions()).toMatchObject([
      { id: sessionId, deletedAt: START_T + 1000 },
    ]);
  });

  test('deletes on the server a session that was purged while offline', async () => {
    const { account, phone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.deleteSession(sessionId, START_T);
    phone.services.repositories.sessions.purgeSession(sessionId);

    await syncPhones(phone);

    expect(await readServerData(server, account)).toEqual({
      names: ['Kestrel'],
      recordCount: 0,
      chunkCount: 0,
    });
  });

  test('uploads the records and track of a restored session again', async () => {
    const { account, phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.deleteSession(sessionId, START_T);
    await syncPhones(phone, otherPhone);

    otherPhone.services.repositories.sessions.restoreSession(sessionId);
    await syncPhones(otherPhone);

    expect(await readServerData(server, account)).toEqual(CLUB_RACE_DATA);
  });

  test('keeps a new session whose boat another phone deleted', async () => {
    const { phone, otherPhone } = await launchPhonePair(server);
    const boatId = seedBoat(phone, { name: 'Osprey' });
    await syncPhones(phone, otherPhone);
    deleteBoat(phone, boatId);
    await seedSession(otherPhone, { name: 'Training', boatId });

    await syncPhones(phone, otherPhone, phone);

    expect(listSessionNames(phone)).toEqual(['Club race', 'Training']);
  });

  test('keeps a recording whose boat another phone deletes', async () => {
    const { account, phone } = await launchProPhone(server);
    await startRecording(phone);
    playStraightTrack(phone, 10);
    await syncPhones(phone);
    const otherPhone = await launchSignedInPhone(server, account);
    const [boat] = otherPhone.services.repositories.boats.listBoats();
    deleteBoat(otherPhone, boat.id);
    await syncPhones(otherPhone, phone);

    const sessionId = phone.services.recording.recorder.stopRecording();
    await syncPhones(phone, otherPhone);

    expect(otherPhone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(10);
  });

  test('downloads the restore of a session that was renamed just after its deletion', async () => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.repositories.sessions.deleteSession(sessionId, START_T);
    await syncPhones(phone, otherPhone);
    otherPhone.services.repositories.sessions.updateSession(sessionId, { name: 'Renamed' });

    phone.services.repositories.sessions.restoreSession(sessionId);
    await syncPhones(phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Club race']);
  });
});

describe('after another phone purges a session and deletes its boat', () => {
  async function deleteSessionAndBoat() {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    const { boats, sessions } = otherPhone.services.repositories;
    sessions.deleteSession(sessionId, START_T);
    sessions.purgeSession(sessionId);
    deleteBoat(otherPhone, boats.listBoats()[0].id);
    await syncPhones(otherPhone, phone);
    return { phone, otherPhone, sessionId };
  }

  test('the session can still be restored', async () => {
    const { phone, otherPhone, sessionId } = await deleteSessionAndBoat();

    phone.services.repositories.sessions.restoreSession(sessionId);
    await syncPhones(phone, otherPhone);

    expect(listSessionNames(otherPhone)).toEqual(['Club race']);
  });

  test('the boat is deleted once the session is purged here too', async () => {
    const { phone, sessionId } = await deleteSessionAndBoat();

    phone.services.repositories.sessions.purgeSession(sessionId);
    await syncPhones(phone);

    expect(phone.services.repositories.boats.listBoats()).toEqual([]);
  });
});
