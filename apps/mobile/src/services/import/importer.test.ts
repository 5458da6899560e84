import { calculateDestination, DAY_MS, serializeGpx } from '@luffline/core';
import { createMemoryFile } from '@luffline/dev/standIns/files';

import { buildFleetGpx, buildFleetTrack } from '@test/support/buildFleet';
import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';

const OWN_TRACK = buildFleetTrack(0);
const RIVAL_TRACK = buildFleetTrack(1);

let phone;
let importer;
let repositories;

beforeEach(async () => {
  phone = await launchTestPhone();
  ({ importer, repositories } = phone.services);
  seedBoat(phone);
});

function createGpxFile(fileName, trackPoints, details = {}) {
  return createMemoryFile(fileName, serializeGpx({ ...details, trackPoints }));
}

function createFleetFile(boatNames, offsetMs?) {
  return createMemoryFile('Race 1.gpx', buildFleetGpx(boatNames, offsetMs));
}

async function importFiles(files, options?) {
  await importer.addFiles(files, options);
  return importer.saveSelection();
}

function chooseOwnCandidate(index) {
  const { fleetKey, boatKey } = importer.store.getState().candidates[index];
  importer.chooseOwnBoat(fleetKey, boatKey);
}

/** Returns the session count of each boat, by a name that has "(rival)" appended for a rival. */
function countSessionsByBoat() {
  return Object.fromEntries(
    repositories.boats
      .listBoats()
      .map(({ id, name, isRival }) => [
        isRival ? `${name} (rival)` : name,
        repositories.sessions.listSessions(id).length,
      ]),
  );
}

describe('the default boat', () => {
  test('is the active boat', async () => {
    await importFiles([createGpxFile('race.gpx', OWN_TRACK)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1 });
  });

  test('is a rival with the isRival option', async () => {
    await importFiles([createGpxFile('Merlin.gpx', RIVAL_TRACK)], { isRival: true });

    expect(countSessionsByBoat()).toEqual({ Kestrel: 0, 'Merlin (rival)': 1 });
  });

  test('is a rival when an own boat was elsewhere at the time', async () => {
    await seedSession(phone, { boatId: seedBoat(phone, { name: 'Tern' }), trackPoints: OWN_TRACK });

    await importFiles([createGpxFile('Merlin.gpx', RIVAL_TRACK)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 0, Tern: 1, 'Merlin (rival)': 1 });
  });

  test('is the active boat when only a rival was elsewhere at the time', async () => {
    await importFiles([createGpxFile('Merlin.gpx', RIVAL_TRACK)], { isRival: true });
    importer.discardImport();

    await importFiles([createGpxFile('race.gpx', OWN_TRACK)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1, 'Merlin (rival)': 1 });
  });

  test('is a rival for each of two concurrent files', async () => {
    await importFiles([createGpxFile('a.gpx', OWN_TRACK), createGpxFile('a.gpx', RIVAL_TRACK)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 0, 'a (rival)': 1, 'a (2) (rival)': 1 });
  });

  test.each([
    ['KESTREL', { Kestrel: 1 }],
    ['Merlin', { Kestrel: 0, 'Merlin (rival)': 1 }],
  ])('follows the name %s in an export', async (name, expectedCounts) => {
    const boat = { name, className: null, hullType: 'dinghy' };

    await importFiles([createGpxFile('race.gpx', OWN_TRACK, { boat })]);

    expect(countSessionsByBoat()).toEqual(expectedCounts);
  });
});

describe('a fleet file', () => {
  test('gives the chosen boat to the sailor', async () => {
    await importer.addFiles([createFleetFile(['Merlin', 'GBR 12'])]);
    chooseOwnCandidate(1);

    await importer.saveSelection();

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1, 'Merlin (rival)': 1 });
  });

  test('takes the latest choice only', async () => {
    await importer.addFiles([createFleetFile(['A', 'B']), createFleetFile(['C', 'B'], DAY_MS)]);
    chooseOwnCandidate(0);
    chooseOwnCandidate(3);

    await importer.saveSelection();

    expect(countSessionsByBoat()).toEqual({ Kestrel: 2, 'A (rival)': 1, 'C (rival)': 1 });
  });

  test('takes a separate choice from an unrelated fleet', async () => {
    await importer.addFiles([createFleetFile(['A', 'B']), createFleetFile(['C', 'D'], DAY_MS)]);
    chooseOwnCandidate(0);
    chooseOwnCandidate(3);

    await importer.saveSelection();

    expect(countSessionsByBoat()).toEqual({ Kestrel: 2, 'B (rival)': 1, 'C (rival)': 1 });
  });

  test('reuses the boats that have its names', async () => {
    seedBoat(phone, { name: 'Merlin', isRival: true });

    await importFiles([createFleetFile(['merlin', 'kestrel'])]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1, 'Merlin (rival)': 1 });
  });

  test('shares its boats with the next race', async () => {
    await importFiles([createFleetFile(['A', 'B']), createFleetFile(['B', 'A'], DAY_MS)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 0, 'A (rival)': 2, 'B (rival)': 2 });
  });

  describe.each([
    ['one import', [[0, 7, 8]]],
    ['separate imports', [[0], [7], [8]]],
  ])('in %s', (_description, dayLists) => {
    test('shares a numbered boat only within its event', async () => {
      for (const days of dayLists) {
        await importFiles(days.map((day) => createFleetFile(['Boat 1', 'Merlin'], day * DAY_MS)));
        importer.discardImport();
      }

      expect(countSessionsByBoat()).toEqual({
        Kestrel: 0,
        'Boat 1 (rival)': 1,
        'Boat 1 (2) (rival)': 2,
        'Merlin (rival)': 3,
      });
    });
  });

  test('excludes the session that the sailor recorded', async () => {
    await seedSession(phone, { trackPoints: OWN_TRACK.slice(20) });

    await importFiles([createFleetFile(['GBR 12', 'Merlin'])]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1, 'Merlin (rival)': 1 });
  });
});

describe('duplicates', () => {
  const WATCH_TRACK = OWN_TRACK.map((point) => ({
    ...point,
    ...calculateDestination(point, 8, 90),
  }));

  test('a file that is chosen twice is listed once', async () => {
    await importer.addFiles([createGpxFile('a.gpx', OWN_TRACK), createGpxFile('a.gpx', OWN_TRACK)]);

    expect(importer.store.getState().candidates).toHaveLength(1);
  });

  test('a track in two files is stored once', async () => {
    await importFiles([createGpxFile('a.gpx', OWN_TRACK), createGpxFile('b.gpx', OWN_TRACK)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1 });
  });

  test('two copies of a mostly paused track are stored once', async () => {
    const longTrack = buildTrack([{ durationS: 1800, headingDeg: 45 }]);
    const trackPoints = [...longTrack.slice(0, 60), ...longTrack.slice(-60)];

    await importFiles([createGpxFile('a.gpx', trackPoints), createGpxFile('b.gpx', trackPoints)]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 1 });
  });

  test('the copy with more channels is the one that is stored', async () => {
    const windTrack = OWN_TRACK.map((point) => ({ ...point, twdDeg: 45, twsKn: 12 }));

    await importFiles([
      createGpxFile('watch.gpx', WATCH_TRACK),
      createGpxFile('log.gpx', windTrack),
    ]);

    expect(repositories.sessions.listSessions()).toMatchObject([{ name: 'log' }]);
  });

  test('a selected track from a second device joins the same boat', async () => {
    await seedSession(phone, { trackPoints: OWN_TRACK });
    await importer.addFiles([createGpxFile('watch.gpx', WATCH_TRACK)]);
    importer.selectCandidates([importer.store.getState().candidates[0].id], true);

    await importer.saveSelection();

    expect(countSessionsByBoat()).toEqual({ Kestrel: 2 });
  });

  test('consecutive files that overlap briefly are both stored', async () => {
    await importFiles([
      createGpxFile('a.gpx', OWN_TRACK.slice(0, 155)),
      createGpxFile('b.gpx', OWN_TRACK.slice(150)),
    ]);

    expect(countSessionsByBoat()).toEqual({ Kestrel: 2 });
  });

  test('a deleted session is restored', async () => {
    const sessionId = await seedSession(phone, { trackPoints: OWN_TRACK });
    phone.services.sessions.library.deleteSession(sessionId);

    await importFiles([createGpxFile('race.gpx', OWN_TRACK)]);

    expect(repositories.sessions.listSessions()).toMatchObject([{ id: sessionId }]);
  });
});

test.each([
  ['Day 2.gpx.gz', 'Day 2'],
  [`${'x'.repeat(79)}🌊.gpx`, 'x'.repeat(79)],
  ['', expect.stringMatching(/day .* sail$/)],
])('names an unnamed track after the file %j', async (fileName, expectedName) => {
  await importFiles([createGpxFile(fileName, OWN_TRACK)]);

  expect(repositories.sessions.listSessions()).toMatchObject([{ name: expectedName }]);
});

test('a discarded file adds no candidate to the next import', async () => {
  const longFile = createGpxFile('long.gpx', buildTrack([{ durationS: 7200, headingDeg: 45 }]));
  const unsubscribe = importer.store.subscribe(({ readFraction }) => {
    if (readFraction === 0) return;
    unsubscribe();
    importer.discardImport();
    void importer.addFiles([createGpxFile('next.gpx', OWN_TRACK)]);
  });

  await importer.addFiles([longFile]);

  expect(importer.store.getState().candidates).toMatchObject([{ name: 'next' }]);
});
