import { DAY_MS } from '@luffline/core';
import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Ports } from '@/ports';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import { pressControl } from '@test/support/userActions';

const TEN_KNOT_POLAR = {
  twsBins: [8, 12],
  twaBins: [60, 120],
  targets: [
    [10, 10],
    [10, 10],
  ],
};

interface ProgressOptions {
  hasPolar?: boolean;
  hasWind?: boolean;
  ports?: Partial<Ports>;
}

/** Stores one reach a day in 10 kn of wind for each of `speedsKn`, named "Day 1" onwards. */
async function openProgress(
  speedsKn: number[],
  { hasPolar = true, hasWind = true, ports }: ProgressOptions = {},
) {
  const phone = await launchTestPhone({ ports });
  await makePro(phone);
  const boatId = seedBoat(phone);
  seedBoat(phone, { name: 'Spare' });
  seedBoat(phone, { name: 'Tern', isRival: true });
  if (hasPolar) seedPolar(phone, boatId, TEN_KNOT_POLAR);
  for (const [index, speedKn] of speedsKn.entries()) {
    const startT = START_T + index * DAY_MS;
    await seedSession(phone, {
      name: `Day ${index + 1}`,
      boatId,
      trackPoints: buildTrack([{ durationS: 310, headingDeg: 90, speedKn }], { startT }),
      windRecords: hasWind ? NORTHERLY_WIND : [],
    });
  }
  await renderApp(phone, '/progress');
}

test('is locked for a free user', async () => {
  await renderApp(await launchTestPhone(), '/progress');

  expect(screen.getByRole('button', { name: 'Unlock Progress' })).toBeOnTheScreen();
});

test('shows instructions without a session', async () => {
  await openProgress([]);

  expect(screen.getByText('Your season starts here')).toBeOnTheScreen();
});

test('opens on the middle band of a session whose wind spans three', async () => {
  const phone = await launchTestPhone();
  await makePro(phone);
  await seedSession(phone, {
    trackPoints: buildTrack([{ durationS: 1800, headingDeg: 90 }]),
    windRecords: [7, 12, 17].map((twsKn, index) => ({
      ...NORTHERLY_WIND[0],
      t: START_T + index * 600_000,
      twsKn,
    })),
  });

  await renderApp(phone, '/progress');

  expect(screen.getByText('In 10–14 kn of wind')).toBeOnTheScreen();
});

test("counts the sessions of an unowned boat together with those of the account's copy", async () => {
  const phone = await launchTestPhone();
  const boatId = seedBoat(phone);
  const seedReach = (startT: number) =>
    seedSession(phone, {
      boatId,
      trackPoints: buildTrack([{ durationS: 310, headingDeg: 90 }], { startT }),
      windRecords: NORTHERLY_WIND,
    });
  await seedReach(START_T);
  await makePro(phone);
  await seedReach(START_T + DAY_MS);

  await renderApp(phone, '/progress');

  expect(screen.getAllByText(/2 sails/)[0]).toBeOnTheScreen();
});

test('charts % polar in the band that has the most sessions', async () => {
  await openProgress([7, 9, 8]);

  expect(
    screen.getByLabelText(/% polar over time in 10–14 kn. Latest 80, best 90/),
  ).toBeOnTheScreen();
});

test('charts speed for a boat without a polar', async () => {
  await openProgress([7], { hasPolar: false });

  expect(screen.getByLabelText(/Speed over ground over time.*Latest 7.0/)).toBeOnTheScreen();
});

test('shows the empty state when a band has no sessions', async () => {
  await openProgress([7]);

  await pressControl('18+', 'radio');

  expect(screen.getByText('No sails in 18+ kn yet.')).toBeOnTheScreen();
});

test('asks for the wind speed of a session that has none', async () => {
  await openProgress([7], { hasWind: false });

  expect(screen.getByText(/“Day 1” has no wind speed/)).toBeOnTheScreen();
});

test('opens the best session of a band', async () => {
  await openProgress([7, 9, 8]);

  await pressControl(/^10–14 kn/);
  await pressControl('Open this sail');

  expect(await screen.findByLabelText('Average speed, 9.0 knots')).toBeOnTheScreen();
});

test.each([
  ['Compare latest with best', [7, 9, 8], 'Day 3 80%, Day 2 90%'],
  ['Compare with previous best', [8, 7, 9], 'Day 3 90%, Day 1 80%'],
])('"%s" opens those two sessions', async (action, speedsKn, expectedValues) => {
  await openProgress(speedsKn);

  await pressControl(/^10–14 kn/);
  await pressControl(action);

  expect(await screen.findByLabelText(`% polar, ${expectedValues}`)).toBeOnTheScreen();
});

test('switches to another of the sailor’s boats', async () => {
  await openProgress([7]);

  await pressControl(/Kestrel/);
  await pressControl(/Spare/, 'radio');

  expect(screen.getByText('J/70 · 0 sails')).toBeOnTheScreen();
});

test('does not offer a rival’s boat', async () => {
  await openProgress([7]);

  await pressControl(/Kestrel/);

  expect(screen.queryByText('Tern')).toBeNull();
});

test.each([
  ['plain-background', null],
  ['map', () => <View testID="map" />],
])('draws the heatmap over the %s', async (testId, MapView) => {
  await openProgress([7], { ports: { MapView } });

  const heatmap = await screen.findByLabelText('Heatmap of % polar at 50.60°N 2.39°W');

  expect(heatmap).toContainElement(screen.getByTestId(testId, { includeHiddenElements: true }));
});

test('lists each cause of lost time without a polar', async () => {
  await openProgress([5, 6, 7], { hasPolar: false });

  expect(
    await screen.findByRole('button', { name: /^Speed, each hour, Latest 0\.0/ }),
  ).toBeOnTheScreen();
});
