import { DAY_MS, serializeGpx } from '@luffline/core';
import { screen } from '@testing-library/react-native';

import { changeSpeed, getTrackTime, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import { fireGesture, pressControl } from '@test/support/userActions';

const YESTERDAY_T = START_T - DAY_MS;

async function seedOwnSession() {
  const phone = await launchTestPhone();
  await makePro(phone);
  const ownId = await seedSession(phone, {
    trackPoints: buildTrack(TWO_LAPS),
    windRecords: NORTHERLY_WIND,
  });
  return { phone, ownId };
}

/** Opens Kestrel at 6 kn, and chooses Tern, by default at 5 kn in the same race, as sail B. */
async function openComparison(
  trackPoints = buildTrack(changeSpeed(TWO_LAPS, 5)),
  rivalName = 'Tern',
) {
  const { phone, ownId } = await seedOwnSession();
  const boatId = seedBoat(phone, { name: rivalName, isRival: true });
  await seedSession(phone, { name: 'Rival track', boatId, trackPoints });
  await renderApp(phone, `/compare?first=${ownId}`);
  await pressControl(/Choose sail B/);
  await pressControl(/Rival track/);
  return phone;
}

test('is locked for a free user', async () => {
  await renderApp(await launchTestPhone(), '/compare');

  expect(screen.getByRole('button', { name: 'Unlock Compare' })).toBeOnTheScreen();
});

test('shows the next step without a session', async () => {
  const phone = await launchTestPhone();
  await makePro(phone);

  await renderApp(phone, '/compare');

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('shows the next step with one session', async () => {
  const { phone, ownId } = await seedOwnSession();

  await renderApp(phone, `/compare?first=${ownId}&second=unknown`);

  expect(screen.getByText('One more sail to go')).toBeOnTheScreen();
});

test('opens the head to head of two boats that sailed together', async () => {
  await openComparison();

  await pressControl('Head to head with Tern');

  expect(await screen.findByText('Kestrel led at 3 of 3 marks')).toBeOnTheScreen();
});

test('shows the separate winds of two days', async () => {
  await openComparison(buildTrack(TWO_LAPS, { startT: YESTERDAY_T }));

  expect(
    await screen.findByLabelText('Wind speed, Kestrel 10 kn, Tern no reading'),
  ).toBeOnTheScreen();
});

test('shows the wind that both boats were measured in', async () => {
  await openComparison();

  expect(await screen.findByLabelText('Wind speed, Kestrel 10 kn, Tern 10 kn')).toBeOnTheScreen();
});

test('excludes a row that neither session has a value for', async () => {
  await openComparison();
  await screen.findByText('Wind and totals');

  expect(screen.queryByText('% polar')).toBeNull();
});

test('excludes the sailing before a race from speed by wind angle', async () => {
  const phone = await launchTestPhone();
  await makePro(phone);
  const warmUp = { durationS: 300, headingDeg: 180, speedKn: 3 };
  const sessionId = await seedSession(phone, {
    trackPoints: buildTrack([warmUp, ...TWO_LAPS]),
    windRecords: NORTHERLY_WIND,
  });
  const otherId = await seedSession(phone, {
    boatId: seedBoat(phone, { name: 'Tern', isRival: true }),
    trackPoints: buildTrack(changeSpeed(TWO_LAPS, 5), { startT: YESTERDAY_T }),
  });
  phone.services.start.races.addRace(sessionId, {
    startT: getTrackTime(300),
    endT: getTrackTime(1300),
  });
  await phone.services.sessions.processor.waitUntilIdle();
  await renderApp(phone, `/compare?first=${sessionId}&second=${otherId}`);
  await screen.findByText('Speed by wind angle');

  // The right edge of the chart is at 180°.
  await fireGesture('chart-tap', { x: 10_000 });

  expect(screen.getByText('6.0 kn Kestrel')).toBeOnTheScreen();
});

test('shortens a long name at a word boundary', async () => {
  await openComparison(undefined, 'GBR 841 Hannah and Saskia');

  expect(await screen.findByLabelText('Turn angle, Kestrel 90°, GBR 841… 90°')).toBeOnTheScreen();
});

test('shows manoeuvre statistics side by side', async () => {
  await openComparison();

  expect(await screen.findByLabelText('Turn angle, Kestrel 90°, Tern 90°')).toBeOnTheScreen();
});

test('replays both boats with the lead between them', async () => {
  const phone = await openComparison();

  await pressControl('Replay both boats');
  await screen.findByRole('button', { name: 'Pause' });
  await advanceClock(phone, 10_000);

  expect(screen.getByLabelText('2, Tern, +36 m, 5.0 kn')).toBeOnTheScreen();
});

test('offers no replay for sessions of different days', async () => {
  await openComparison(buildTrack(TWO_LAPS, { startT: YESTERDAY_T }));

  await screen.findByText('Speed by wind angle');

  expect(screen.queryByRole('button', { name: 'Replay both boats' })).toBeNull();
});

test('asks for the wind of a session that has none', async () => {
  await openComparison(buildTrack([{ durationS: 100, headingDeg: 90 }], { startT: YESTERDAY_T }));

  expect(await screen.findByText(/“Rival track” has no wind direction/)).toBeOnTheScreen();
});

test('compares two races of one session', async () => {
  const { phone, ownId } = await seedOwnSession();
  const { repositories, sessions, start } = phone.services;
  start.races.addRace(ownId, { startT: START_T, endT: START_T + 300_000 });
  start.races.addRace(ownId, { startT: START_T + 600_000, endT: START_T + 1_000_000 });
  await sessions.processor.waitUntilIdle();
  const [first, second] = repositories.races.listRecords(ownId);

  await renderApp(
    phone,
    `/compare?first=${ownId}&firstRaceId=${first.id}&second=${ownId}&secondRaceId=${second.id}`,
  );

  expect(await screen.findByLabelText('Time sailed, Race 1 5:00, Race 2 6:40')).toBeOnTheScreen();
});

test('an imported track becomes sail B', async () => {
  const { phone, ownId } = await seedOwnSession();
  const trackPoints = buildTrack(changeSpeed(TWO_LAPS, 5));
  phone.standIns.files.queueFile('rival.gpx', serializeGpx({ name: 'Rival track', trackPoints }));
  await renderApp(phone, `/compare?first=${ownId}`);

  await pressControl('Import a rival’s track');
  await pressControl('Import');

  expect(await screen.findByRole('button', { name: /^Head to head with/ })).toBeOnTheScreen();
});

test('an imported track from another day defaults to a rival', async () => {
  const { phone, ownId } = await seedOwnSession();
  const trackPoints = buildTrack(TWO_LAPS).map((point) => ({ ...point, t: point.t - DAY_MS }));
  phone.standIns.files.queueFile('Tern.gpx', serializeGpx({ trackPoints }));
  await renderApp(phone, `/compare?first=${ownId}`);

  await pressControl('Import a rival’s track');

  expect(await screen.findByText('New rival: Tern')).toBeOnTheScreen();
});

async function openReplayLink(rivalStartT: number) {
  const { phone, ownId } = await seedOwnSession();
  const rivalId = await seedSession(phone, {
    boatId: seedBoat(phone, { name: 'Tern', isRival: true }),
    trackPoints: buildTrack(changeSpeed(TWO_LAPS, 5), { startT: rivalStartT }),
  });
  await renderApp(phone, `/compare/replay?first=${ownId}&second=${rivalId}&t=${START_T + 100_000}`);
}

test('a link to a two-boat replay plays their fleet from its time', async () => {
  await openReplayLink(START_T);

  expect(await screen.findByLabelText('2, Tern, +36 m, 5.0 kn')).toBeOnTheScreen();
});

test('a link to a two-boat replay of different days opens Compare', async () => {
  await openReplayLink(YESTERDAY_T);

  expect(await screen.findByText('Speed by wind angle')).toBeOnTheScreen();
});
