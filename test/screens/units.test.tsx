import { screen } from '@testing-library/react-native';

import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack, playTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';

/** The declination there is 13° east. */
const SAN_FRANCISCO = { lat: 37.8, lon: -122.4 };
const SETTINGS = {
  speedUnit: 'kilometresPerHour',
  distanceUnit: 'kilometres',
  bearingUnit: 'degreesMagnetic',
};

async function openLiveSession() {
  const context = await launchRecordingPhone();
  context.phone.services.settingsStore.setState(SETTINGS);
  playStraightTrack(context.phone, 1, SAN_FRANCISCO);
  await renderApp(context.phone, '/live');
  return context;
}

test('Settings stores the chosen units', async () => {
  const phone = await launchTestPhone();
  await renderApp(phone, '/settings');

  for (const name of ['km/h', 'km', 'Magnetic']) await pressControl(name, 'radio');

  expect(phone.services.settingsStore.getState()).toMatchObject(SETTINGS);
});

test.each(['Speed over ground, 11.1 kilometres per hour', 'Heading, 032 degrees magnetic'])(
  'Live Session shows "%s"',
  async (expectedLabel) => {
    await openLiveSession();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('a typed wind is stored in degrees true and knots', async () => {
  const { phone, sessionId } = await openLiveSession();

  await pressControl('Mark wind');
  await fillField('TWD (°M)', '350');
  await fillField('TWS (km/h)', '18.5');
  await pressControl('Mark this wind');

  expect(phone.services.weather.wind.findReading(sessionId)).toEqual({ twdDeg: 3, twsKn: 10 });
});

test('the range of a wind speed is given in the chosen unit', async () => {
  await openLiveSession();

  await pressControl('Mark wind');
  await fillField('TWS (km/h)', '120');
  await pressControl('Mark this wind');

  expect(await screen.findByText(/^Enter a speed from 0 to 111\skm\/h/)).toBeOnTheScreen();
});

test("a session's bearings use the declination of its venue, not of the phone", async () => {
  const { phone, recorder, sessionId } = await launchRecordingPhone();
  const { sessions, settingsStore, weather } = phone.services;
  weather.wind.saveWind(sessionId, { twdDeg: 20, twsKn: null });
  playTrack(phone, buildTrack([{ durationS: 60, headingDeg: 65 }], { origin: SAN_FRANCISCO }));
  recorder.stopRecording();
  await sessions.processor.waitUntilIdle();
  settingsStore.setState({ ...SETTINGS, localDeclinationDeg: -20 });

  await renderApp(phone, `/wind?sessionId=${sessionId}`);

  expect(await screen.findByLabelText('TWD (°M)')).toHaveDisplayValue('7');
});
