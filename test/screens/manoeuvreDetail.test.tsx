import { screen } from '@testing-library/react-native';

import { buildCourse, buildTrack, START_T } from '@test/support/buildTrack';
import { openSummary } from '@test/support/openSummary';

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
