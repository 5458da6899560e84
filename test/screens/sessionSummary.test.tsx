import { screen } from '@testing-library/react-native';

import { buildBeat, buildTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { openSummary, type SeededSummary } from '@test/support/openSummary';
import { startRecording } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedPolar, seedSeason } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

async function pressAction(name: string) {
  await pressControl('Session actions');
  await pressControl(name);
}

function failAnalysis({ phone, sessionId }: SeededSummary) {
  phone.services.repositories.sessions.updateSession(sessionId, { headingSource: 'compass' });
  phone.setDiskFull(true);
}

test('a session that is too old to have a stored report has its summary', async () => {
  const phone = await launchTestPhone();
  const [oldestId] = await seedSeason(phone, 21);

  await renderApp(phone, `/sessions/${oldestId}`);

  expect(await screen.findByLabelText(/^Colour shows SOG/)).toBeOnTheScreen();
});

describe('map', () => {
  test('is coloured by speed without a polar', async () => {
    await openSummary();

    expect(screen.getByLabelText(/^Colour shows SOG/)).toBeOnTheScreen();
  });

  test('is coloured by % polar with a polar', async () => {
    await openSummary({ prepare: ({ phone, boatId }) => seedPolar(phone, boatId) });

    expect(screen.getByLabelText('Colour shows % polar, from 60 to 110')).toBeOnTheScreen();
  });
});

describe('wind', () => {
  test('an estimate is labelled', async () => {
    await openSummary({ trackPoints: buildTrack(buildBeat(6)), windRecords: [] });

    expect(screen.getByText('Estimated wind: 000°')).toBeOnTheScreen();
  });

  test('Confirm stores the estimate as the sailor’s wind, without a speed', async () => {
    const trackPoints = buildTrack(buildBeat(6));
    const { phone, sessionId } = await openSummary({ trackPoints, windRecords: [] });

    await pressControl('Confirm');

    expect(phone.services.repositories.windRecords.listRecords(sessionId)).toMatchObject([
      { twdDeg: 0, twsKn: null, source: 'manual' },
    ]);
  });

  test('is requested when it cannot be estimated', async () => {
    const trackPoints = buildTrack([{ durationS: 120, headingDeg: 90 }]);
    await openSummary({ trackPoints, windRecords: [] });

    expect(screen.getByRole('button', { name: 'Set wind' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Edit wind reanalyses with the saved wind', async () => {
    await openSummary({ trackPoints: buildTrack([{ durationS: 120, headingDeg: 45 }]) });

    await pressAction('Edit wind');
    await fillField('TWD (°)', '5');
    await pressControl('Save wind');

    expect(await screen.findByLabelText(/^Beat 1,.*TWA 40 degrees/)).toBeOnTheScreen();
  });

  test('Rename stores the new name', async () => {
    const { phone, sessionId } = await openSummary();

    await pressAction('Rename');
    await fillField('Session name', 'Spring series');
    await pressControl('Save');

    expect(phone.services.repositories.sessions.findSession(sessionId)?.name).toBe('Spring series');
  });

  test('Rename rejects a blank name', async () => {
    await openSummary();

    await pressAction('Rename');
    await fillField('Session name', '  ');
    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('Rename asks before discarding typed text', async () => {
    await openSummary();

    await pressAction('Rename');
    await fillField('Session name', 'Spring');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Change boat reanalyses with the polar of the new boat', async () => {
    await openSummary({
      prepare: ({ phone }) => seedPolar(phone, seedBoat(phone, { name: 'Tern' })),
    });

    await pressAction('Change boat');
    await pressControl(/Tern/, 'radio');

    expect(await screen.findByLabelText(/^% polar, \d+ per cent/)).toBeOnTheScreen();
  });

  test('Change boat moves the session to an added boat', async () => {
    await openSummary();
    await pressAction('Change boat');
    await pressControl('Add a boat');

    await fillField('Boat name', 'Tern');
    await pressControl('Save boat');

    expect(await screen.findByText(/· Tern/)).toBeOnTheScreen();
  });

  test('Reanalyse on the compass takes TWA from the heading', async () => {
    const trackPoints = buildTrack([{ durationS: 120, headingDeg: 45, heelDeg: 12 }]);
    await openSummary({ trackPoints: trackPoints.map((point) => ({ ...point, headingDeg: 40 })) });

    await pressAction('Reanalyse');
    await pressControl(/On compass heading/, 'radio');

    expect(await screen.findByLabelText(/^Beat 1,.*TWA 40 degrees/)).toBeOnTheScreen();
  });

  test('Reanalyse is not offered without compass headings', async () => {
    await openSummary();

    await pressControl('Session actions');

    expect(screen.queryByRole('button', { name: 'Reanalyse' })).toBeNull();
  });

  test.each([
    ['Export GPX', 'Club-race.gpx'],
    ['Export CSV', 'Club-race.csv'],
  ])('%s shares the file %s', async (actionName, expectedName) => {
    const { phone } = await openSummary();

    await pressAction(new RegExp(actionName));

    expect(phone.standIns.files.sharedFiles).toMatchObject([{ name: expectedName }]);
  });

  test('Delete returns to a Home without the session', async () => {
    await openSummary();

    await pressAction('Delete session');

    expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
  });

  test('Undo restores a deleted session', async () => {
    await openSummary();
    await pressAction('Delete session');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /Club race/ })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an unknown id shows "Nothing here"', async () => {
    await renderApp(await launchTestPhone(), '/sessions/unknown');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  test('a session that is recording shows the recording notice', async () => {
    const phone = await launchTestPhone();

    await renderApp(phone, `/sessions/${await startRecording(phone)}`);

    expect(screen.getByText('Still recording')).toBeOnTheScreen();
  });

  test('a session with a single point has no track to show', async () => {
    await openSummary({ trackPoints: buildTrack([{ durationS: 1, headingDeg: 0 }]) });

    expect(screen.getByText('No track to show')).toBeOnTheScreen();
  });

  test('a session that waits for analysis shows the processing notice', async () => {
    const phone = await launchTestPhone();
    jest.spyOn(phone.clock, 'yieldToUi').mockReturnValue(new Promise(() => {}));
    const track = { name: 'Sail', boatId: seedBoat(phone), trackPoints: buildTrack(buildBeat(1)) };

    await renderApp(phone, `/sessions/${phone.services.sessions.library.createSession(track)}`);

    expect(screen.getByText('Analysing your sail…')).toBeOnTheScreen();
  });

  test('a failed analysis is shown', async () => {
    await openSummary({ prepare: failAnalysis });

    expect(screen.getByText('This sail could not be analysed')).toBeOnTheScreen();
  });

  test('Try again completes a failed analysis', async () => {
    const { phone, sessionId } = await openSummary({ prepare: failAnalysis });
    phone.setDiskFull(false);

    await pressControl('Try again');

    expect(phone.services.repositories.sessions.findSession(sessionId)?.state).toBe('processed');
  });
});
