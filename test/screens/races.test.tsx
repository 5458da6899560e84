import { screen } from '@testing-library/react-native';

import { loadCourseInput } from '@/services/start/courseStorage';
import { saveStartLine } from '@/services/start/storedLines';
import { getTrackTime, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { buildLineEnds, getPositionFromPin } from '@test/support/startLine';
import { fireGesture, pressControl } from '@test/support/userActions';

/** Imports 300 s at 6 kn, which cross the pin's latitude after 46 s, and then 300 s at 2 kn. */
async function seedImportedTrack() {
  const phone = await launchTestPhone();
  const { repositories, start } = phone.services;
  const trackPoints = buildTrack(
    [
      { durationS: 300, headingDeg: 315, speedKn: 6 },
      { durationS: 301, headingDeg: 315, speedKn: 2 },
    ],
    { origin: getPositionFromPin(120, 100) },
  );
  const sessionId = await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
  return {
    phone,
    url: `/sessions/${sessionId}`,
    listRaces: () => repositories.races.listRecords(sessionId),
    addRace: (startS: number, endS: number) =>
      start.races.addRace(sessionId, {
        startT: getTrackTime(startS),
        endT: getTrackTime(endS),
      }),
    excludePeriod: (startS: number, endS: number) =>
      start.periods.savePeriod(sessionId, {
        startT: getTrackTime(startS),
        endT: getTrackTime(endS),
        isSailing: false,
      }),
    addLine: (bearingDeg: number) =>
      saveStartLine(
        repositories,
        { id: 'line', sessionId, t: START_T },
        { ...buildLineEnds(bearingDeg), isDownwindStart: false },
      ),
  };
}

describe('race editor', () => {
  test('adds a race to an imported track', async () => {
    const { phone, url, listRaces } = await seedImportedTrack();
    await renderApp(phone, `${url}?tab=race`);

    await pressControl('Add a race');
    await pressControl('10 s later');
    await pressControl(/^Finish/, 'radio');
    await pressControl('1 min earlier');
    await pressControl('Save race');

    expect(listRaces()).toMatchObject([{ gunT: getTrackTime(10), finishT: getTrackTime(540) }]);
  });

  test("moves a race's start", async () => {
    const { phone, url, addRace, listRaces } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}/races`);

    await pressControl(/^Race 1/);
    await pressControl('1 s earlier');
    await pressControl('Save race');

    expect(listRaces()).toMatchObject([{ gunT: getTrackTime(39), finishT: getTrackTime(290) }]);
  });

  test('cannot save a race that overlaps another', async () => {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}/races/new`);

    await pressControl('1 s earlier');

    expect(screen.getByText(/This overlaps Race 1/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save race' })).toBeDisabled();
  });

  test('dragging Start past Finish and back keeps the finish', async () => {
    const { phone, url, addRace, listRaces } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}/races`);
    await pressControl(/^Race 1/);
    await screen.findByText('Save race');

    await fireGesture('range-pan', { x: 60 }, { x: 700 }, { x: 0 });
    await pressControl('Save race');

    expect(listRaces()).toMatchObject([{ gunT: getTrackTime(2), finishT: getTrackTime(290) }]);
  });

  test('places a line on an imported track', async () => {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}?tab=race`);

    await pressControl('Place the line');
    await screen.findByText('Save race');
    await fireGesture('map-handle-Pin', { translationX: 0 }, { translationX: -100 });
    await pressControl('Save race');

    expect(await screen.findByText('You started 75 m from the committee boat.')).toBeOnTheScreen();
  });

  test('cannot save a line whose ends were not moved', async () => {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}?tab=race`);

    await pressControl('Place the line');

    expect(await screen.findByRole('button', { name: 'Save race' })).toBeDisabled();
  });

  async function saveGateInDetectedRace() {
    const phone = await launchTestPhone();
    const trackPoints = buildTrack(TWO_LAPS);
    const sessionId = await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
    await renderApp(phone, `/sessions/${sessionId}?tab=race`);
    await pressControl('Edit marks');
    await pressControl('Make Mark 2 a gate');
    await pressControl('Save race');
    return loadCourseInput(phone.services.repositories, sessionId);
  }

  test('makes a mark a gate', async () => {
    const { markCorrections } = await saveGateInDetectedRace();

    expect(markCorrections[0].positions).toHaveLength(2);
  });

  test('records no gun when only a mark of a detected race is corrected', async () => {
    const { races } = await saveGateInDetectedRace();

    expect(races).toEqual([]);
  });

  test('a tap on the track adds a mark', async () => {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}/races`);
    await pressControl(/^Race 1/);
    await pressControl('Marks', 'radio');

    await fireGesture('track-tap', { x: 363, y: 200 });

    expect(screen.getByRole('button', { name: 'Remove Mark 1' })).toBeOnTheScreen();
  });

  async function removeOnlyRace() {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, `${url}/races`);
    await pressControl(/^Race 1/);
    await pressControl('Remove race');
  }

  test('removes a race', async () => {
    await removeOnlyRace();

    expect(await screen.findByText('No races in this session')).toBeOnTheScreen();
  });

  test('Undo restores a removed race', async () => {
    await removeOnlyRace();

    await pressControl('Undo');

    expect(await screen.findByText('Race 1 · 4:10')).toBeOnTheScreen();
  });
});

describe('time not sailing', () => {
  test('an excluded period is stated below the totals', async () => {
    const { phone, url, excludePeriod } = await seedImportedTrack();
    excludePeriod(300, 600);

    await renderApp(phone, url);

    expect(await screen.findByText('Left out as not sailing: 5 min')).toBeOnTheScreen();
  });

  test('the editor excludes a period', async () => {
    const { phone, url } = await seedImportedTrack();
    await renderApp(phone, `${url}/races`);

    await pressControl('Leave out a stretch');
    await pressControl('Leave it out');

    expect(await screen.findByText('Left out by you · 2 min')).toBeOnTheScreen();
  });

  test('the switch counts a period as sailing again', async () => {
    const { phone, url, excludePeriod } = await seedImportedTrack();
    excludePeriod(300, 600);
    await renderApp(phone, `${url}/races`);

    await pressControl(/^Leave out/, 'switch');

    expect(await screen.findByText('Counted as sailing by you · 5 min')).toBeOnTheScreen();
  });
});

describe('Session Summary', () => {
  test('averages only the selected race', async () => {
    const { phone, url, addRace } = await seedImportedTrack();
    addRace(40, 290);
    await renderApp(phone, url);
    await screen.findByLabelText('Average speed, 4.0 knots');

    await pressControl('Race 1', 'radio');

    expect(await screen.findByLabelText('Average speed, 6.0 knots')).toBeOnTheScreen();
  });

  test('gives no position on a line that the boat did not cross', async () => {
    const { phone, url, addLine, addRace } = await seedImportedTrack();
    addLine(90);
    addRace(400, 590);

    await renderApp(phone, `${url}?tab=race`);

    expect(await screen.findByText(/You did not cross this line/)).toBeOnTheScreen();
  });

  test('lists the speed and the distance to the line in the last minute', async () => {
    const { phone, url, addLine, addRace } = await seedImportedTrack();
    addLine(90);
    addRace(40, 290);

    await renderApp(phone, `${url}?tab=race`);

    expect(await screen.findByLabelText(/^30 s to go.*6\.0 knots.*78 metres/)).toBeOnTheScreen();
  });

  test('reports the start of a race', async () => {
    const { phone, url, addLine, addRace } = await seedImportedTrack();
    addLine(90);
    addRace(40, 290);

    await renderApp(phone, `${url}?tab=race`);

    expect(await screen.findByLabelText(/at the gun, 13 metres behind/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed over ground, 6.0 knots at the gun')).toBeOnTheScreen();
    expect(screen.getByLabelText('Crossed the line, 6 seconds late')).toBeOnTheScreen();
    expect(screen.getByText('You started 20 m from the pin.')).toBeOnTheScreen();
  });

  test('shows the bias of a line that was pinged without a race', async () => {
    const { phone, url, addLine } = await seedImportedTrack();
    addLine(85);

    await renderApp(phone, `${url}?tab=race`);

    expect(screen.getByLabelText('Favoured end, BOAT 5° bias, worth 9 m')).toBeOnTheScreen();
  });

  test('does not read the track of a session without races', async () => {
    const seeded = await seedImportedTrack();
    const phone = await seeded.phone.restart();
    const listPoints = jest.spyOn(phone.services.repositories.tracks, 'listPoints');

    await renderApp(phone, `${seeded.url}?tab=race`);
    await screen.findByRole('button', { name: 'Add a race' });

    expect(listPoints).not.toHaveBeenCalled();
  });
});
