import { calculateDestination } from '@luffline/core';
import { formatSentence } from '@luffline/dev/trackFiles/formatNmea';
import { act, screen } from '@testing-library/react-native';

import { buildTrack, ORIGIN } from '@test/support/buildTrack';
import { connectInstruments } from '@test/support/instruments';
import { launchRecordingPhone, playStraightTrack, playTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { openLivePage, pressControl } from '@test/support/userActions';

/** Sails each `[durationS, headingDeg]` at 6 kn in a northerly, and opens the page `title`. */
async function openPageAfter(title: string, steps: number[][]) {
  const { phone, sessionId } = await launchRecordingPhone();
  phone.services.weather.wind.saveWind(sessionId, { twdDeg: 0, twsKn: 12 });
  playTrack(phone, buildTrack(steps.map(([durationS, headingDeg]) => ({ durationS, headingDeg }))));
  await renderApp(phone, '/live');
  await openLivePage(title);
  return phone;
}

test.each([
  [325, 'Lifted or headed, +9 degrees likely LIFTED'],
  [305, 'Lifted or headed, -9 degrees likely HEADED'],
  [319, 'Lifted or headed, +4 degrees near the mean'],
  [270, 'Lifted or headed, no reading'],
])('after a beat on 315°, a heading of %i° shows "%s"', async (headingDeg, expectedLabel) => {
  await openPageAfter('Shifts', [
    [400, 315],
    [40, headingDeg],
  ]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a measured back of 4° on port tack shows LIFTED without a qualifier', async () => {
  const { phone } = await launchRecordingPhone();
  await connectInstruments(phone);
  for (let second = 0; second < 440; second += 1) {
    const twdDeg = second < 400 ? 5 : 1;
    phone.standIns.sockets.sendText(formatSentence(`WIMWD,${twdDeg},T,,M,12,N,,M`));
    playStraightTrack(phone, 1);
  }

  await renderApp(phone, '/live');
  await openLivePage('Shifts');

  expect(screen.getByLabelText('Lifted or headed, +4 degrees LIFTED')).toBeOnTheScreen();
});

describe('marks', () => {
  const LAP = [
    [100, 315],
    [100, 45],
    [141, 180],
  ];

  test('a pinged mark gives its bearing and distance', async () => {
    const phone = await openPageAfter('Mark', [[1, 45]]);
    await pressControl('Bearing to mark, Tap to set mark');
    await pressControl('Windward mark, Ping here');

    await act(async () => playStraightTrack(phone, 1, calculateDestination(ORIGIN, 500, 200)));

    expect(screen.getByLabelText('Bearing to mark, 020 degrees windward')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance to mark, 500 metres windward')).toBeOnTheScreen();
  });

  test("the last lap's rounding gives the time to each layline", async () => {
    await openPageAfter('Mark', [...LAP, [41, 315]]);

    await pressControl('Set marks');
    await pressControl('Windward mark, Last rounding');

    expect(screen.getByLabelText('Port layline, 1:00 on this tack')).toBeOnTheScreen();
    expect(screen.getByLabelText('Starboard layline, 1:40 on the other')).toBeOnTheScreen();
  });

  test('with both marks set, a run shows the leeward one', async () => {
    await openPageAfter('Mark', [...LAP, [100, 315], [100, 45], [60, 180]]);

    for (const name of ['Leeward mark', 'Windward mark']) {
      await pressControl('Set marks');
      await pressControl(`${name}, Last rounding`);
    }

    expect(screen.getByLabelText('Bearing to mark, 180 degrees leeward')).toBeOnTheScreen();
  });

  test('Undo removes an accidental ping', async () => {
    await openPageAfter('Mark', [[1, 45]]);
    await pressControl('Set marks');
    await pressControl('Windward mark, Ping here');

    await pressControl('Undo');

    expect(screen.getByLabelText('Bearing to mark, Tap to set mark')).toBeOnTheScreen();
  });
});

describe('the page editor', () => {
  async function addCourseCell() {
    const phone = await openPageAfter('Speed', [[3, 45]]);
    await pressControl('Choose the cells of Speed');
    await pressControl('Course over ground', 'switch');
    return phone;
  }

  test('adds a cell that survives a restart', async () => {
    const phone = await addCourseCell();
    screen.unmount();

    await renderApp(await phone.restart(), '/live');

    expect(screen.getByLabelText(/^Course over ground,/)).toBeOnTheScreen();
  });

  test('rejects a seventh cell', async () => {
    await addCourseCell();

    await pressControl('Trim', 'switch');

    expect(screen.getByRole('switch', { name: 'Trim' })).not.toBeChecked();
  });

  test('resets a page', async () => {
    await addCourseCell();

    await pressControl('Reset this page');
    await pressControl('Close');

    expect(screen.queryByLabelText(/^Course over ground/)).toBeNull();
  });
});
