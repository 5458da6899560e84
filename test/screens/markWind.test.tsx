import { screen } from '@testing-library/react-native';

import { buildTackTrack } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack, playTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';

let phone: TestPhone;
let sessionId: string;

beforeEach(async () => {
  ({ phone, sessionId } = await launchRecordingPhone());
});

const listRecords = () => phone.services.weather.wind.listRecords(sessionId);

async function openSheet() {
  await renderApp(phone, '/live');
  await pressControl('Mark wind');
}

test('marks a typed direction that is shifted across north', async () => {
  await openSheet();

  await fillField('TWD (°)', '2');
  await pressControl('Left 5°');
  await pressControl('Mark this wind');

  expect(listRecords()).toMatchObject([{ twdDeg: 357, twsKn: null, source: 'observed' }]);
});

test('marks the bisector of the last tack', async () => {
  playTrack(phone, buildTackTrack({ entrySpeedKn: 6, minSpeedKn: 3 }));
  await openSheet();

  await pressControl(/From last tack/);

  expect(listRecords()).toMatchObject([{ twdDeg: 0, source: 'observed' }]);
});

test('marks the compass heading of a levelled phone', async () => {
  const attitude = { headingDeg: 30, heelDeg: 0, pitchDeg: 0 };
  playStraightTrack(phone, 3, attitude);
  phone.services.recording.attitude.calibrateLevel('flat');
  playStraightTrack(phone, 3, attitude);
  await openSheet();

  await pressControl(/Head to wind/);

  expect(listRecords()).toMatchObject([{ twdDeg: 30, source: 'observed' }]);
});

test('disables Head to wind on a phone that is not levelled', async () => {
  playStraightTrack(phone, 3);

  await openSheet();

  expect(screen.getByRole('button', { name: 'Head to wind' })).toBeDisabled();
});
