import { act, screen } from '@testing-library/react-native';

import {
  addLoggedWind,
  buildBeat,
  buildCourse,
  buildTrack,
  START_T,
} from '@test/support/buildTrack';
import { openSummary } from '@test/support/openSummary';
import { pressControl } from '@test/support/userActions';

const FOUR_TACKS = buildTrack(buildBeat(4));
const WRONG_WIND = [{ t: START_T, twdDeg: 12, twsKn: 10, source: 'manual' as const }];

function openWindTab(trackPoints = FOUR_TACKS) {
  return openSummary({ trackPoints, windRecords: WRONG_WIND, urlSuffix: '?tab=wind' });
}

test('shows the wind from the tacks beside the entry', async () => {
  await openWindTab();

  expect(screen.getByText('000° from your tacks; you entered 012°')).toBeOnTheScreen();
});

test('warns of an entry that is opposite to the track’s estimate', async () => {
  const windRecords = [{ ...WRONG_WIND[0], twdDeg: 180 }];

  await openSummary({ trackPoints: FOUR_TACKS, windRecords, urlSuffix: '?tab=wind' });

  expect(screen.getByText(/^Your track suggests 000°/)).toBeOnTheScreen();
});

test('draws each beat’s shifts, labelled as estimated', async () => {
  await openWindTab();

  expect(screen.getByRole('img', { name: /^Beat 1: from 0 degrees left/ })).toBeOnTheScreen();
  expect(screen.getByText('Estimated')).toBeOnTheScreen();
});

test('shows no shift gain without an instrument', async () => {
  await openWindTab();

  expect(screen.queryByLabelText(/^Shift gain/)).toBeNull();
});

test('shows the shift gain of a beat whose wind was logged', async () => {
  await openWindTab(addLoggedWind(FOUR_TACKS));

  expect(screen.getByLabelText('Shift gain, 0 metres')).toBeOnTheScreen();
});

test('explains why a track without tacks has no shifts', async () => {
  await openWindTab(buildTrack([{ durationS: 300, headingDeg: 45 }]));

  expect(screen.getByText('No shifts to show')).toBeOnTheScreen();
});

test('uses the entry once Use my wind exactly is on', async () => {
  const { phone } = await openWindTab();

  await pressControl('Use my wind exactly', 'switch');
  await act(() => phone.services.sessions.processor.waitUntilIdle());

  expect(screen.getByText('Entered by you')).toBeOnTheScreen();
});

test('saves the candidate that is tapped for an ambiguous track', async () => {
  const trackPoints = buildTrack(buildCourse([65, 155]));
  const { phone, sessionId } = await openSummary({ trackPoints, windRecords: [] });

  await pressControl('From 290°');

  expect(phone.services.weather.wind.listRecords(sessionId)).toMatchObject([{ twdDeg: 290 }]);
});
