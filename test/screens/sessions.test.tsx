import { DAY_MS, serializeGpx } from '@luffline/core';
import { screen } from '@testing-library/react-native';

import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';

const TRACK_POINTS = buildTrack([{ durationS: 120, headingDeg: 90 }]);
const GPX_TEXT = serializeGpx({ name: 'Evening race', trackPoints: TRACK_POINTS });

let phone;
let repositories;

beforeEach(async () => {
  phone = await launchTestPhone();
  repositories = phone.services.repositories;
  seedBoat(phone);
});

describe('GPX import', () => {
  async function pickGpx(text, byteCount?) {
    await renderApp(phone, '/sessions');
    phone.standIns.files.queueFile('track.gpx', text, byteCount);
    await pressControl('Import GPX');
  }

  test('stores the track as a session with the name in the file', async () => {
    await pickGpx(GPX_TEXT);

    await pressControl('Import');

    expect(repositories.sessions.listSessions()).toMatchObject([{ name: 'Evening race' }]);
  });

  test.each([
    ['another format', 'lat,lon\n50,-1', undefined, /not a GPX file/],
    ['a truncated file', GPX_TEXT.slice(0, 2000), undefined, /damaged or cut short/],
    ['an oversized file', GPX_TEXT, 500_000_000, /over 100 MB/],
  ])('refuses %s with its cause', async (_description, text, byteCount, expectedMessage) => {
    await pickGpx(text, byteCount);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(repositories.sessions.listSessions()).toEqual([]);
  });

  test('says how many points were skipped', async () => {
    await pickGpx(GPX_TEXT.replace(/(<trkpt.*?)<time>.*?<\/time>/s, '$1'));

    expect(await screen.findByText(/1 point was skipped/)).toBeOnTheScreen();
  });

  test('notices a track that is already stored', async () => {
    await seedSession(phone, { name: 'First import', trackPoints: TRACK_POINTS });

    await pickGpx(GPX_TEXT);

    expect(await screen.findByText(/already have this track, as “First import”/)).toBeOnTheScreen();
  });

  test('gives another track from the same time to a new rival boat', async () => {
    await seedSession(phone, { trackPoints: buildTrack([{ durationS: 120, headingDeg: 80 }]) });
    await pickGpx(GPX_TEXT);

    await fillField('Boat name', 'Merlin');
    await pressControl('Import');

    const rival = repositories.boats.listBoats().find(({ isRival }) => isRival);
    expect(repositories.sessions.listSessions(rival.id)).toMatchObject([{ name: 'Evening race' }]);
  });
});

test('filters a long list by name, ignoring case', async () => {
  for (const day of [1, 2, 3, 4, 5, 6, 7]) await seedSession(phone, { name: `Training ${day}` });
  await seedSession(phone, { name: 'Nationals' });
  await renderApp(phone, '/sessions');

  await fillField('Search names, boats and notes', 'nation');

  expect(screen.getByText(/Training|Nationals/)).toHaveTextContent('Nationals');
});

describe('Recently deleted', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await seedSession(phone);
    repositories.sessions.deleteSession(sessionId, phone.clock.getTimeMs() - 10 * DAY_MS);
    await renderApp(phone, '/recently-deleted');
  });

  test('shows the days that remain', async () => {
    expect(await screen.findByText('20 days left')).toBeOnTheScreen();
  });

  test('restores a session', async () => {
    await pressControl('Restore');

    expect(repositories.sessions.listSessions()).toMatchObject([{ id: sessionId }]);
  });

  test('purges a session after a confirmation', async () => {
    await pressControl('Delete now');
    await pressControl('Delete');

    expect(repositories.sessions.findSession(sessionId)).toBeNull();
  });
});
