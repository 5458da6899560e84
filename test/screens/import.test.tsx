import { DAY_MS, serializeGpx } from '@luffline/core';
import { readSharedFile } from '@luffline/dev/standIns/files';
import { act, screen } from '@testing-library/react-native';

import { buildFleetGpx } from '@test/support/buildFleet';
import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

const TRACK_POINTS = buildTrack([{ durationS: 120, headingDeg: 90 }]);
const GPX_TEXT = serializeGpx({ name: 'Evening race', trackPoints: TRACK_POINTS });
const FLEET_GPX_TEXT = buildFleetGpx(['Merlin', 'GBR 12', 'Osprey']);

let phone;
let repositories;

beforeEach(async () => {
  phone = await launchTestPhone();
  repositories = phone.services.repositories;
  seedBoat(phone);
});

async function pickFile(content, byteCount?) {
  await renderApp(phone, '/sessions');
  phone.standIns.files.queueFile('track.gpx', content, byteCount);
  await pressControl('Import tracks');
}

test('opens the summary of an imported track', async () => {
  await pickFile(GPX_TEXT);

  await pressControl('Import');

  expect(await screen.findByRole('button', { name: 'Session actions' })).toBeOnTheScreen();
});

test('names the session after the track', async () => {
  await pickFile(GPX_TEXT);

  await pressControl('Import');

  expect(repositories.sessions.listSessions()).toMatchObject([{ name: 'Evening race' }]);
});

test('lists the channels of a track', async () => {
  const trackPoints = TRACK_POINTS.map((point) => ({ ...point, twdDeg: 10, twsKn: 12 }));

  await pickFile(serializeGpx({ trackPoints }));

  expect(await screen.findByText(/GPS,.* wind/)).toBeOnTheScreen();
});

test('stores an edited name', async () => {
  await pickFile(GPX_TEXT);
  await pressControl('Rename');
  await fillField('Session name', 'Nationals');
  await pressControl('Save');

  await pressControl('Import');

  expect(repositories.sessions.listSessions()).toMatchObject([{ name: 'Nationals' }]);
});

test('creates a boat that is added in the preview', async () => {
  await pickFile(GPX_TEXT);
  await pressControl(/Your boat: Kestrel/);
  await pressControl(/Add a boat/);
  await fillField('Boat name', 'Tern');
  await pressControl('Save boat');

  await pressControl('Import');

  const [{ boatId }] = repositories.sessions.listSessions();
  expect(repositories.boats.findBoat(boatId).name).toBe('Tern');
});

test('Cancel discards the files', async () => {
  await pickFile(GPX_TEXT);

  await pressControl('Cancel');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(phone.services.importer.store.getState().candidates).toEqual([]);
});

test('keeps the preview after a failed save', async () => {
  await pickFile(GPX_TEXT);
  phone.setDiskFull(true);
  await pressControl('Import');
  phone.setDiskFull(false);

  await pressControl('Import');

  expect(repositories.sessions.listSessions()).toHaveLength(1);
});

describe('an unreadable file beside a track', () => {
  beforeEach(async () => {
    phone.standIns.files.queueFile('letter.txt', 'Dear member');
    await pickFile(GPX_TEXT);
  });

  test('is named in the preview', async () => {
    expect(await screen.findByText('letter.txt')).toBeOnTheScreen();
  });

  test('does not prevent the import of the track', async () => {
    await pressControl('Import');

    expect(repositories.sessions.listSessions()).toHaveLength(1);
  });
});

test.each([
  ['an oversized file', GPX_TEXT, 2e9, /over 500 MB/],
  ['a truncated file', GPX_TEXT.slice(0, -2000), undefined, /The file is cut short/],
  [
    'a skipped point',
    GPX_TEXT.replace(/(<trkpt.*?)<time>.*?<\/time>/s, '$1'),
    undefined,
    /1 point was skipped: it has no time/,
  ],
])('reports %s', async (_description, text, byteCount, expectedMessage) => {
  await pickFile(text, byteCount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('disables Import for a track that is already stored', async () => {
  await seedSession(phone, { name: 'First import', trackPoints: TRACK_POINTS });

  await pickFile(GPX_TEXT);

  expect(await screen.findByText(/already have this track, as “First import”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

describe('a log without a date', () => {
  beforeEach(async () => {
    const sentences = [0, 1, 2].map(
      (second) => `$GPGLL,5036.00${second},N,00224.000,W,12000${second},A`,
    );
    await pickFile(sentences.map((sentence) => `${sentence}\n`).join(''));
    await fillField('Day', '30');
    await fillField('Year', '2021');
  });

  test('takes the entered date', async () => {
    await fillField('Month', '6');
    await pressControl('Use this date');

    await pressControl('Import');

    expect(repositories.sessions.listSessions()).toMatchObject([
      { startedAt: Date.parse('2021-06-30T12:00:00Z') },
    ]);
  });

  test('rejects a date that does not exist', async () => {
    await fillField('Month', '2');

    await pressControl('Use this date');

    expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  });
});

test('states that a file with an unanswered question is excluded', async () => {
  await pickFile(GPX_TEXT);
  phone.standIns.files.queueFile(
    'log.nmea',
    '$GPGLL,5036.000,N,00224.000,W,120000,A\n$GPGLL,5036.001,N,00224.000,W,120001,A\n',
  );

  await pressControl('Add more files');

  expect(
    await screen.findByText('1 file is left out until you answer its question.'),
  ).toBeOnTheScreen();
});

test('asks for the order of an ambiguous date', async () => {
  await pickFile(
    'time,lat,lon\n03/04/2021 12:00:00Z,50.6,-2.4\n03/04/2021 12:00:01Z,50.60002,-2.4\n',
  );
  await pressControl(/The month/, 'radio');

  await pressControl('Import');

  expect(repositories.sessions.listSessions()).toMatchObject([
    { startedAt: Date.parse('2021-03-04T12:00:00Z') },
  ]);
});

describe('a fleet', () => {
  beforeEach(() => pickFile(FLEET_GPX_TEXT));

  test('opens the summary of the chosen boat', async () => {
    await pressControl(/Which boat is yours/);
    await pressControl(/GBR 12/, 'radio');

    await pressControl('Import 3');

    expect(await screen.findByRole('button', { name: 'Session actions' })).toBeOnTheScreen();
    expect(screen.getByText(/· Kestrel/)).toBeOnTheScreen();
  });

  test('opens the list of rivals when no boat is chosen', async () => {
    await pressControl('Import 3');

    expect(await screen.findByRole('radio', { name: 'Rivals (3)' })).toBeChecked();
  });
});

describe('a file from another app', () => {
  test('opens in the preview', async () => {
    await renderApp(phone);

    await act(async () => phone.standIns.files.receiveFile('race.gpx', GPX_TEXT));

    expect(await screen.findByRole('checkbox', { name: /Evening race/ })).toBeChecked();
  });

  test('waits until onboarding is complete', async () => {
    phone.standIns.files.receiveFile('race.gpx', GPX_TEXT);
    await renderApp(phone, '/', { isOnboarded: false });

    await act(async () => phone.services.settingsStore.setState({ hasCompletedOnboarding: true }));

    expect(await screen.findByRole('checkbox', { name: /Evening race/ })).toBeChecked();
  });

  test('joins an open preview', async () => {
    await pickFile(GPX_TEXT);
    const trackPoints = TRACK_POINTS.map((point) => ({ ...point, t: point.t - DAY_MS }));

    await act(async () => phone.standIns.files.receiveFile('', serializeGpx({ trackPoints })));

    expect(await screen.findByRole('button', { name: 'Import 2' })).toBeOnTheScreen();
  });

  test('is restored when it is an archive', async () => {
    const otherPhone = await launchTestPhone();
    await seedSession(otherPhone);
    await otherPhone.services.archive.exportArchive({ onProgress: () => undefined });
    phone.standIns.files.receiveFile('', readSharedFile(otherPhone.standIns.files.sharedFiles[0]));
    await renderApp(phone);

    await pressControl('Import the archive');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: /Club race/ })).toBeOnTheScreen();
  });
});
