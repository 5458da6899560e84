import type { TrackPoint } from '@luffline/core';
import { act, screen } from '@testing-library/react-native';

import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { advanceClock, launchApp, renderApp } from '@test/support/renderApp';
import { makePro } from '@test/support/setPro';
import { buildLineEnds, getPositionFromPin, pingLine } from '@test/support/startLine';
import { pressControl } from '@test/support/userActions';

async function preparePingedLine(phone: TestPhone) {
  await makePro(phone);
  const sessionId = await startRecording(phone);
  pingLine(phone);
  return sessionId;
}

/** Opens a square line in a northerly, and delivers `point` 60 s before the gun. */
async function approachLine(point: Partial<TrackPoint>) {
  const phone = await launchTestPhone();
  const { repositories, start } = phone.services;
  const sessionId = await preparePingedLine(phone);
  repositories.windRecords.saveRecord({ ...NORTHERLY_WIND[0], id: 'wind', sessionId });
  start.timer.startTimer();
  phone.clock.advanceBy(239_000);
  playStraightTrack(phone, 1, point);
  await renderApp(phone, '/timer');
  return phone;
}

test('asks for both ends before any ping', async () => {
  await launchApp('/timer', makePro);

  expect(screen.getByText('Ping both ends')).toBeOnTheScreen();
});

test('asks for the wind in place of the readings', async () => {
  await launchApp('/timer', preparePingedLine);

  expect(screen.getByRole('button', { name: 'Set wind' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Distance to line/)).toBeNull();
});

test('shows the reason for a rejected ping', async () => {
  await launchApp('/timer', makePro);

  await pressControl('Ping Pin');

  expect(screen.getByText(/Not pinged: there is no GPS position/)).toBeOnTheScreen();
});

test.each([
  [100, 5, 'Distance to line, 100 metres behind'],
  [-4, 5, 'Distance to line, -4 metres OVER'],
  [100, 5, 'Time to burn, 21 seconds early'],
  [100, 2, 'Time to burn, 37 seconds late'],
  [100, 0.4, 'Time to burn, no reading'],
])('at %i m and %d kn with 60 s left, shows "%s"', async (southM, sogKn, expectedLabel) => {
  await approachLine({ ...getPositionFromPin(50, southM), sogKn });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('an accepted ping removes the message of a rejected one', async () => {
  const phone = await launchApp('/timer', makePro);
  await pressControl('Ping Pin');
  await act(async () => playStraightTrack(phone, 1));

  await pressControl('Ping Pin');

  expect(screen.queryByText(/Not pinged:/)).toBeNull();
});

test('replaces the time to burn with the speed after the gun', async () => {
  const phone = await approachLine(getPositionFromPin(50, 100));

  await act(async () => playStraightTrack(phone, 65, { sogKn: 5 }));

  expect(screen.queryByLabelText(/^Time to burn/)).toBeNull();
  expect(screen.getByLabelText('Speed over ground, 5.0 knots')).toBeOnTheScreen();
});

test('gives the distance in boat lengths', async () => {
  const { boats } = (await approachLine(getPositionFromPin(50, 100))).services;

  act(() => boats.updateBoat(boats.findActiveBoat().id, { lengthM: 12 }));

  expect(screen.getByLabelText('Distance to line, 100 metres 8.3 lengths')).toBeOnTheScreen();
});

test('the last minute shows the speed', async () => {
  await approachLine({ ...getPositionFromPin(50, 100), sogKn: 5 });

  expect(screen.getByLabelText('Speed over ground, 5.0 knots')).toBeOnTheScreen();
});

test.each(['Ping Pin', 'Voice'])('the last minute hides %s', async (label) => {
  await approachLine(getPositionFromPin(50, 100));

  expect(screen.queryByLabelText(label)).toBeNull();
});

test('shows no distance from a stale fix', async () => {
  const phone = await approachLine(getPositionFromPin(50, 100));

  await advanceClock(phone, 6000);

  expect(screen.getByLabelText('Distance to line, no reading')).toBeOnTheScreen();
});

test('Undo reverts an accidental ping', async () => {
  const phone = await launchApp('/timer', preparePingedLine);
  await act(async () => playStraightTrack(phone, 1, getPositionFromPin(50, 100)));
  await pressControl('Ping Pin');

  await pressControl('Undo');

  expect(phone.services.start.line.findLine()).toMatchObject(buildLineEnds());
});
