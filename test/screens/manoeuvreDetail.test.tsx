import { screen } from '@testing-library/react-native';

import { buildCourse, buildTrack, buildTurn, START_T } from '@test/support/buildTrack';
import { openSummary } from '@test/support/openSummary';
import { pressControl } from '@test/support/userActions';

/** The tack at 65 s keeps 50% of its speed, and the one at 196 s keeps 80%. */
function openTack(offsetS: number) {
  const trackPoints = buildTrack([
    ...buildCourse([315, 45], { turnSpeedKn: 3 }),
    ...buildCourse([45, 315], { turnSpeedKn: 4.8 }),
  ]);
  return openSummary({ trackPoints, urlSuffix: `/manoeuvres/${START_T + offsetS * 1000}` });
}

test('overlays the best tack on the speed, VMG and heading charts', async () => {
  await openTack(65);

  expect(await screen.findAllByText('Your best tack')).toHaveLength(3);
});

test('states what the best tack kept', async () => {
  await openTack(65);

  expect(await screen.findByText(/kept 80% of its speed/)).toBeOnTheScreen();
});

test('does not overlay the best tack on itself', async () => {
  await openTack(196);

  await screen.findByText('This was your best tack.');

  expect(screen.queryByText('Your best tack')).toBeNull();
});

test('Next opens the following manoeuvre', async () => {
  await openTack(65);

  await pressControl('Next manoeuvre');

  expect(screen.getByText('Turn 2 of 2')).toBeOnTheScreen();
});

test('Previous is disabled on the first manoeuvre', async () => {
  await openTack(65);

  expect(screen.getByRole('button', { name: 'Previous manoeuvre' })).toBeDisabled();
});

test('flags a turn whose entry overlaps the previous one', async () => {
  const trackPoints = buildTrack([
    { durationS: 60, headingDeg: 315 },
    ...buildTurn(315, 45),
    { durationS: 14, headingDeg: 45 },
    ...buildTurn(45, 315),
    { durationS: 60, headingDeg: 315 },
  ]);
  await openSummary({ trackPoints, urlSuffix: `/manoeuvres/${START_T + 90_000}` });

  expect(screen.getByText(/soon after the last one/)).toBeOnTheScreen();
});

test.each(['1', 'text'])('shows "Nothing here" for the time "%s"', async (time) => {
  await openSummary({ urlSuffix: `/manoeuvres/${time}` });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
