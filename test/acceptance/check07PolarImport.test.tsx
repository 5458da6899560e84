import { readFileSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

const POLAR_CSV = readFileSync(path.join(__dirname, '../fixtures/polars/keelboat-5x8.csv'), 'utf8');

/** The session is a beam reach at 5.94 kn in 10 kn of wind, where the polar's target is 6.6 kn. */
async function importPolarFromSession() {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone, {
    trackPoints: buildTrack([{ durationS: 120, headingDeg: 90, speedKn: 5.94 }]),
    windRecords: NORTHERLY_WIND,
  });
  phone.standIns.files.queueFile('keelboat-5x8.csv', POLAR_CSV);
  await renderApp(phone, `/sessions/${sessionId}`);
  await pressControl('Add a polar');
  await pressControl(/Import a file/);
}

test('check 7: a CSV of 5 TWS by 8 TWA fills the grid with 40 targets', async () => {
  await importPolarFromSession();

  expect(await screen.findAllByLabelText(/^Target at .*: [\d.]+ kn$/)).toHaveLength(40);
});

test('check 7: the session shows % polar once the import is saved', async () => {
  await importPolarFromSession();

  await pressControl('Save');
  await act(async () => router.back());

  expect(await screen.findByLabelText('% polar, 90 per cent')).toBeOnTheScreen();
});
