import type { WindRecord } from '@luffline/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { formatTime } from '@/i18n/format';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { buildBeat, buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { seedCoveredSession, seedWeather, VENUE } from '@test/support/seedWeather';
import { fillField, fireGesture, pressControl } from '@test/support/userActions';

const TWO_OBSERVATIONS: WindRecord[] = [
  { t: START_T, twdDeg: 350, twsKn: null, source: 'observed' },
  { t: START_T + 60_000, twdDeg: 20, twsKn: null, source: 'observed' },
];

const server = setUpTestServer();
let phone: TestPhone;

beforeEach(async () => {
  phone = await launchTestPhone({ apiUrl: server.url });
});

const listRecords = (sessionId: string | null) =>
  phone.services.weather.wind.listRecords(sessionId);

async function openWindEntry(sessionId?: string) {
  await renderApp(phone);
  await act(async () => router.push({ pathname: '/wind', params: { sessionId } }));
}

describe('Wind Entry', () => {
  test('saves a typed wind with a decimal comma', async () => {
    const sessionId = await seedSession(phone);
    await openWindEntry(sessionId);

    await fillField('TWD (°)', '0');
    await fillField('TWS (kn)', '8,5');
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 0, twsKn: 8.5, source: 'manual' }]);
  });

  test.each([
    ['TWD (°)', '360', 'Enter a direction from 0 to 359°.'],
    ['TWS (kn)', '61', 'Enter a speed from 0 to 60 kn.'],
  ])('shows the limits of %s for the value %s', async (label, text, expectedMessage) => {
    await openWindEntry();

    await fillField(label, text);
    await pressControl('Save wind');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('saves no direction while the speed is invalid', async () => {
    await openWindEntry();

    await fillField('TWD (°)', '180');
    await fillField('TWS (kn)', '61');
    await pressControl('Save wind');

    expect(listRecords(null)).toEqual([]);
  });

  test('sets the direction from a tap on the dial', async () => {
    await openWindEntry();

    await fireGesture('wind-dial-tap', { x: 20, y: 180 });

    expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('225');
  });

  test('corrects only the selected record', async () => {
    const sessionId = await seedSession(phone, { windRecords: TWO_OBSERVATIONS });
    await openWindEntry(sessionId);

    await pressControl(/^020°/);
    const [, sheetField] = screen.getAllByLabelText('TWD (°)');
    await act(async () => fireEvent.changeText(sheetField, '5'));
    await pressControl('Save correction');

    expect(listRecords(sessionId)).toMatchObject([
      TWO_OBSERVATIONS[0],
      { ...TWO_OBSERVATIONS[1], twdDeg: 5 },
    ]);
  });

  test('shows the remaining wind after a record is removed', async () => {
    await openWindEntry(await seedSession(phone, { windRecords: TWO_OBSERVATIONS }));

    await pressControl('Remove 020°');

    expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('350');
  });

  test('restores the replaced records on Undo', async () => {
    const sessionId = await seedSession(phone, { windRecords: TWO_OBSERVATIONS });
    await openWindEntry(sessionId);
    await fillField('TWD (°)', '180');
    await pressControl('Save wind');

    await pressControl('Undo');

    expect(listRecords(sessionId)).toMatchObject(TWO_OBSERVATIONS);
  });

  test('keeps the typed wind when the disk is full', async () => {
    await openWindEntry(await seedSession(phone));
    await fillField('TWD (°)', '180');
    phone.setDiskFull(true);

    await pressControl('Save wind');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('180');
  });
});

describe('a session with an estimated wind', () => {
  let sessionId: string;

  beforeEach(async () => {
    sessionId = await seedSession(phone, { trackPoints: buildTrack(buildBeat(6)) });
    await openWindEntry(sessionId);
  });

  test('opens on the track’s estimate, without a button that restores it', () => {
    expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('0');
    expect(screen.queryByRole('button', { name: /^Use the track’s estimate/ })).toBeNull();
  });

  test('saves a typed speed with the estimated direction', async () => {
    await fillField('TWS (kn)', '12');
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 0, twsKn: 12 }]);
  });

  test('saves the estimate when no field is changed', async () => {
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 0, twsKn: null }]);
  });

  test('restores the estimate over a typed direction', async () => {
    await fillField('TWD (°)', '90');
    await pressControl('Use the track’s estimate, 000°');
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 0 }]);
  });
});

describe('a wind change', () => {
  const CHANGE_T = START_T + 120_000;
  let sessionId: string;

  async function saveWindChange(timeText: string) {
    const trackPoints = buildTrack(buildBeat(4));
    sessionId = await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
    await openWindEntry(sessionId);
    await pressControl('Add a wind change');
    await fillField('From (24-hour time)', timeText);
    const [, sheetField] = screen.getAllByLabelText('TWD (°)');
    await act(async () => fireEvent.changeText(sheetField, '30'));
    await pressControl('Save wind change');
  }

  test('is added at a time that is typed without a colon', async () => {
    await saveWindChange(formatTime(CHANGE_T, 'time').replace(':', ''));

    expect(listRecords(sessionId)).toMatchObject([NORTHERLY_WIND[0], { t: CHANGE_T, twdDeg: 30 }]);
  });

  test('is rejected at a time after the session', async () => {
    await saveWindChange(formatTime(START_T + 3_600_000, 'time'));

    expect(screen.getByText('Enter a time during this session.')).toBeOnTheScreen();
  });

  test('is added by saving unchanged values during a recording', async () => {
    sessionId = await startRecording(phone);
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 90, twsKn: 8 });
    playStraightTrack(phone, 3);
    await openWindEntry();

    await pressControl('Save wind');

    expect(listRecords(sessionId)).toHaveLength(2);
  });
});

describe('Fetch Automatically', () => {
  async function fetchWind() {
    await seedWeather(server);
    await pressControl('Fetch Automatically');
    await screen.findByText('Fetched from the weather model');
  }

  test('replaces the sailor’s wind once it is saved', async () => {
    const sessionId = await seedCoveredSession(phone, NORTHERLY_WIND);
    await openWindEntry(sessionId);

    await fetchWind();
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 270, twsKn: 9.72, source: 'marine' }]);
  });

  test('saves an edited result as the sailor’s wind', async () => {
    const sessionId = await seedCoveredSession(phone);
    await openWindEntry(sessionId);

    await fetchWind();
    await fillField('TWD (°)', '260');
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([{ twdDeg: 260, twsKn: 9.7, source: 'manual' }]);
  });

  test('uses the GPS position before a recording', async () => {
    await openWindEntry();
    await act(async () => playStraightTrack(phone, 1, VENUE));

    await fetchWind();

    expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('270');
  });

  test('does not mention a manual wind when it is offline without one', async () => {
    phone.standIns.network.setOnline(false);
    await openWindEntry(await seedSession(phone));

    await pressControl('Fetch Automatically');

    expect(await screen.findByText('Offline – no wind fetched')).toBeOnTheScreen();
  });

  test('shows an error when the model has no coverage', async () => {
    await openWindEntry(await seedSession(phone));

    await pressControl('Fetch Automatically');

    expect(await screen.findByText(/does not cover this place and time/)).toBeOnTheScreen();
  });

  test('keeps a typed direction when a queued result arrives before Save', async () => {
    await seedWeather(server);
    phone.standIns.network.setOnline(false);
    const sessionId = await seedCoveredSession(phone);
    await openWindEntry(sessionId);
    await pressControl('Fetch Automatically');
    await fillField('TWD (°)', '200');

    await act(async () => {
      phone.standIns.network.setOnline(true);
      await phone.services.account.queue.waitUntilIdle();
    });
    await pressControl('Save wind');

    expect(listRecords(sessionId)).toMatchObject([
      { twdDeg: 200, source: 'manual' },
      { twdDeg: 270, source: 'marine' },
    ]);
  });
});
