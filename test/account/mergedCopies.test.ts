import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { signIn } from '@test/support/setPro';

import { advanceClocks, listSessionNames, syncPhones, type TestAccount } from './syncPhones';

const server = setUpTestServer();

let mergingPhone: TestPhone;
/** Holds the boat and session that the merge removed, and has not synced since. */
let stalePhone: TestPhone;
let removedBoatId: string;
let removedSessionId: string;
let keptBoatId: string;
let keptSessionId: string;

async function launchPhone(account: TestAccount, idPrefix: string) {
  let idCount = 0;
  const ports = { ids: { createId: () => `${idPrefix}-${(idCount += 1)}` } };
  const phone = await launchTestPhone({ apiUrl: server.url, ports });
  await signIn(phone, account);
  return phone;
}

beforeEach(async () => {
  const account = await server.createAccount({ tier: 'pro' });
  mergingPhone = await launchPhone(account, 'a');
  stalePhone = await launchPhone(account, 'b');
});

describe('a merge that the stale phone has not received', () => {
  beforeEach(async () => {
    keptBoatId = seedBoat(mergingPhone);
    keptSessionId = await seedSession(mergingPhone);
    advanceClocks(server, [mergingPhone, stalePhone]);
    removedBoatId = seedBoat(stalePhone);
    removedSessionId = await seedSession(stalePhone, { windRecords: NORTHERLY_WIND });
    await syncPhones(stalePhone, mergingPhone);
    advanceClocks(server, [mergingPhone, stalePhone]);
  });

  test('keeps a rename of the removed session', async () => {
    stalePhone.services.sessions.library.updateSession(removedSessionId, { name: 'Renamed' });

    await syncPhones(stalePhone, mergingPhone);

    expect(listSessionNames(mergingPhone)).toEqual(['Renamed']);
  });

  test('prefers a later rename of the kept session', async () => {
    stalePhone.services.sessions.library.updateSession(removedSessionId, { name: 'Earlier' });
    advanceClocks(server, [mergingPhone, stalePhone]);
    mergingPhone.services.sessions.library.updateSession(keptSessionId, { name: 'Later' });

    await syncPhones(stalePhone, mergingPhone, stalePhone);

    expect(listSessionNames(stalePhone)).toEqual(['Later']);
  });

  test('keeps a note that was added to the removed session', async () => {
    const note = { ...DEFAULT_PAYLOADS.sessionNote, id: 'note-1', sessionId: removedSessionId };
    stalePhone.services.repositories.sessionNotes.saveRecord(note);

    await syncPhones(stalePhone, mergingPhone);

    const notes = mergingPhone.services.repositories.sessionNotes.listRecords(keptSessionId);
    expect(notes).toMatchObject([{ id: 'note-1' }]);
  });

  test("keeps an edit of the removed session's wind", async () => {
    const { windRecords } = stalePhone.services.repositories;
    windRecords.saveRecord({ ...windRecords.listRecords(removedSessionId)[0], twdDeg: 200 });

    await syncPhones(stalePhone, mergingPhone);

    const records = mergingPhone.services.repositories.windRecords.listRecords(keptSessionId);
    expect(records).toMatchObject([{ twdDeg: 200 }]);
  });

  test('keeps a rename of the removed boat', async () => {
    stalePhone.services.boats.updateBoat(removedBoatId, { name: 'Osprey' });

    await syncPhones(stalePhone, mergingPhone);

    const boats = mergingPhone.services.repositories.boats.listBoats();
    expect(boats).toMatchObject([{ id: keptBoatId, name: 'Osprey' }]);
  });

  test('keeps a polar that was added to the removed boat', async () => {
    const polar = { ...DEFAULT_PAYLOADS.polar, id: 'polar-1', boatId: removedBoatId };
    stalePhone.services.repositories.polars.savePolar(polar);

    await syncPhones(stalePhone, mergingPhone);

    const polars = mergingPhone.services.repositories.polars.listPolars(keptBoatId);
    expect(polars).toMatchObject([{ id: 'polar-1' }]);
  });

  test('leaves nothing in Recently deleted', async () => {
    await syncPhones(stalePhone);

    expect(stalePhone.services.repositories.sessions.listDeletedSessions()).toEqual([]);
  });

  test('leaves one boat', async () => {
    await syncPhones(stalePhone);

    expect(stalePhone.services.repositories.boats.listBoats()).toMatchObject([{ id: keptBoatId }]);
  });

  test('the phone that added the removed session keeps the track when the account is deleted', async () => {
    await syncPhones(stalePhone);

    await stalePhone.services.account.auth.deleteAccount();

    expect(listSessionNames(stalePhone)).toEqual(['Club race']);
  });
});

describe('the second, unsent rename of a removed copy wins over its first', () => {
  async function renameTwice(rename: (name: string) => void) {
    advanceClocks(server, [mergingPhone, stalePhone]);
    rename('First');
    await syncPhones(stalePhone);
    advanceClocks(server, [mergingPhone, stalePhone]);
    rename('Second');
    advanceClocks(server, [mergingPhone, stalePhone]);
  }

  test('when the kept session was added after both', async () => {
    const sessionId = await seedSession(stalePhone);
    await renameTwice((name) =>
      stalePhone.services.sessions.library.updateSession(sessionId, { name }),
    );
    await seedSession(mergingPhone);

    await syncPhones(mergingPhone, stalePhone, mergingPhone);

    expect(listSessionNames(mergingPhone)).toEqual(['Second']);
  });

  test('when another field of the kept boat was edited after both', async () => {
    keptBoatId = seedBoat(mergingPhone, { className: null });
    advanceClocks(server, [mergingPhone, stalePhone]);
    removedBoatId = seedBoat(stalePhone);
    await renameTwice((className) =>
      stalePhone.services.boats.updateBoat(removedBoatId, { className }),
    );
    mergingPhone.services.boats.updateBoat(keptBoatId, { bowOffsetM: 3 });

    await syncPhones(mergingPhone, stalePhone, mergingPhone);

    const boats = mergingPhone.services.repositories.boats.listBoats();
    expect(boats).toMatchObject([{ className: 'Second', bowOffsetM: 3 }]);
  });
});
