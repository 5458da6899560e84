import { mergeNotes } from '@/services/sessions/notesService';
import { setUpTestServer } from '@test/server/setUpTestServer';

import { launchPhonePair, syncPhones } from './syncPhones';

const server = setUpTestServer();

let phone;
let otherPhone;
let sessionId;

function listNotes({ services }) {
  return services.repositories.sessionNotes.listRecords(sessionId);
}

function editNotes(editingPhone, changes, editedNotes = listNotes(editingPhone)) {
  const texts = { ...mergeNotes(editedNotes), ...changes };
  editingPhone.services.sessions.notes.saveNotes(sessionId, texts, editedNotes);
}

beforeEach(async () => {
  ({ phone, otherPhone, sessionId } = await launchPhonePair(server));
  editNotes(phone, { notes: 'Left paid' });
  await syncPhones(phone, otherPhone);
  server.advanceTime(60_000);
  for (const { clock } of [phone, otherPhone]) clock.advanceBy(60_000);
});

test('an edit replaces the text on the other phone', async () => {
  editNotes(otherPhone, { notes: 'Right paid' });

  await syncPhones(otherPhone, phone);

  expect(mergeNotes(listNotes(phone)).notes).toBe('Right paid');
});

test('concurrent edits of one field both survive', async () => {
  editNotes(phone, { notes: 'Left paid\nLate start' });
  otherPhone.clock.advanceBy(1000);
  editNotes(otherPhone, { notes: 'Left paid\nHike harder' });

  await syncPhones(phone, otherPhone, phone);

  expect([phone, otherPhone].map((each) => mergeNotes(listNotes(each)).notes)).toEqual([
    'Left paid\nLate start\nHike harder',
    'Left paid\nLate start\nHike harder',
  ]);
});

test('a save keeps an edit that arrived while the editor was open', async () => {
  const editedNotes = listNotes(phone);
  editNotes(otherPhone, { notes: 'Hike harder' });
  await syncPhones(otherPhone, phone);

  phone.clock.advanceBy(1000);
  editNotes(phone, { notes: 'Late start' }, editedNotes);

  expect(mergeNotes(listNotes(phone)).notes).toBe('Hike harder\nLate start');
});
