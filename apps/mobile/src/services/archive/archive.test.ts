import { createMemoryFile, readSharedFile } from '@luffline/dev/standIns/files';
import { ENTITY_RULES, ENTITY_TYPES } from '@luffline/protocol';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';

const OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };
const RECORD_TYPES = ENTITY_TYPES.filter((type) => ENTITY_RULES[type].parentType === 'session');
const TWO_CHUNK_TRACK = buildTrack([{ durationS: 4000, headingDeg: 45 }]);

let source;
let target;
let boatId;
let sessionId;

beforeEach(async () => {
  source = await launchTestPhone();
  target = await launchTestPhone();
  boatId = seedBoat(source);
  sessionId = await seedSession(source, { name: 'Régate ⛵', trackPoints: TWO_CHUNK_TRACK });
});

async function exportBytes() {
  await source.services.archive.exportArchive(OPTIONS);
  return readSharedFile(source.standIns.files.sharedFiles.pop());
}

function importBytes(bytes, phone = target, options = OPTIONS) {
  return phone.services.archive.importArchive(createMemoryFile('all.luffline', bytes), options);
}

function compressText(text) {
  return gzipSync(strToU8(text), { filename: 'luffline-archive-1.jsonl' });
}

async function exportEditedBytes(editText) {
  return compressText(editText(strFromU8(gunzipSync(await exportBytes()))));
}

function listSessions(phone = target) {
  return phone.services.repositories.sessions.listSessions();
}

test('restores a session with its name and every point', async () => {
  const result = await importBytes(await exportBytes());

  const [session] = listSessions();
  expect(result).toEqual({ addedCount: 1, existingCount: 0, isComplete: true });
  expect(session.name).toBe('Régate ⛵');
  expect(target.services.repositories.tracks.listPoints(session.id)).toEqual(
    source.services.repositories.tracks.listPoints(sessionId),
  );
});

test.each(RECORD_TYPES)('restores a %s', async (entityType) => {
  const payload = { ...DEFAULT_PAYLOADS[entityType], sessionId };
  source.services.repositories.entities.insertEntity({ entityType, entityId: 'record', payload });

  await importBytes(await exportBytes());

  const [{ id }] = listSessions();
  expect(target.services.repositories.entities.listEntities(entityType, id)).toMatchObject([
    { payload: { ...payload, sessionId: id } },
  ]);
});

test('keeps the reference from a race to its line', async () => {
  const { races, startLines } = source.services.repositories;
  startLines.saveRecord({ ...DEFAULT_PAYLOADS.startLine, id: 'line', sessionId });
  races.saveRecord({ ...DEFAULT_PAYLOADS.race, id: 'race', sessionId, startLineId: 'line' });

  await importBytes(await exportBytes());

  const { repositories } = target.services;
  const [{ id }] = listSessions();
  const [line] = repositories.startLines.listRecords(id);
  expect(repositories.races.listRecords(id)).toMatchObject([{ startLineId: line.id }]);
});

test('restores a rival that has no session', async () => {
  seedBoat(source, { name: 'Merlin', isRival: true });

  await importBytes(await exportBytes());

  expect(target.services.repositories.boats.listBoats()).toMatchObject([
    { name: 'Kestrel', isRival: false },
    { name: 'Merlin', isRival: true },
  ]);
});

test('completes the boat from onboarding with its class and active polar', async () => {
  seedPolar(source, boatId);
  const newBoatId = seedBoat(target, { name: 'kestrel', className: null, hullType: 'dinghy' });

  await importBytes(await exportBytes());

  const { boats, polars } = target.services.repositories;
  expect(boats.listBoats()).toMatchObject([{ className: 'J/70', hullType: 'keelboat' }]);
  expect(polars.findActivePolar(newBoatId).targets).toEqual(
    source.services.repositories.polars.findActivePolar(boatId).targets,
  );
});

test('a second import adds nothing', async () => {
  seedPolar(source, boatId);
  const bytes = await exportBytes();
  await importBytes(bytes);

  const result = await importBytes(bytes);

  const { boats, polars } = target.services.repositories;
  expect(result).toEqual({ addedCount: 0, existingCount: 1, isComplete: true });
  expect(boats.listBoats().map(({ id }) => polars.listPolars(id).length)).toEqual([1]);
});

test('keeps the edits that followed the export', async () => {
  const bytes = await exportBytes();
  source.services.sessions.library.updateSession(sessionId, { name: 'Renamed' });
  source.services.repositories.boats.updateBoat(boatId, { name: 'Tern' });

  await importBytes(bytes, source);

  expect(listSessions(source)).toMatchObject([{ name: 'Renamed' }]);
  expect(source.services.repositories.boats.listBoats()).toMatchObject([{ name: 'Tern' }]);
});

test('restores a session from Recently deleted instead of copying it', async () => {
  const bytes = await exportBytes();
  source.services.sessions.library.deleteSession(sessionId);

  await importBytes(bytes, source);

  expect(listSessions(source)).toMatchObject([{ id: sessionId }]);
});

test('an aborted import is incomplete', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = await importBytes(await exportBytes(), target, options);

  expect(result).toEqual({ addedCount: 0, existingCount: 0, isComplete: false });
});

describe('a damaged archive', () => {
  beforeEach(() => seedSession(source, { name: 'Club race' }));

  test.each([
    ['is cut off in its last track', (text) => text.slice(0, -100)],
    ['has an invalid session', (text) => text.replace('"Club race"', '7')],
    ['has an invalid chunk', (text) => text.replace('"lat":[', '"lat":[x')],
  ])('gives its whole sessions when it %s', async (_description, editText) => {
    const result = await importBytes(await exportEditedBytes(editText));

    expect(result).toEqual({ addedCount: 1, existingCount: 0, isComplete: false });
  });

  test.each([
    ['an invalid boat', () => exportEditedBytes((text) => text.replace('"Kestrel"', '7'))],
    ['corrupt compression', async () => (await exportBytes()).fill(255, 35)],
    ['an oversized line', () => compressText('x'.repeat(30_000_000))],
  ])('gives no session after %s', async (_description, createBytes) => {
    const result = await importBytes(await createBytes());

    expect(result).toEqual({ addedCount: 0, existingCount: 0, isComplete: false });
  });
});

test.each(['', '<gpx version="1.1"></gpx>'])('rejects the file %j', async (text) => {
  await expect(importBytes(text)).rejects.toMatchObject({ code: 'archive.errors.notArchive' });
});
