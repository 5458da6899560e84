import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import {
  buildBeat,
  buildCourse,
  buildTrack,
  buildTurn,
  NORTHERLY_WIND,
  START_T,
} from '@test/support/buildTrack';
import { openSummary, type SeededSummary } from '@test/support/openSummary';
import { seedPolar } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

/** Tacks at 65, 136, 207 and 278 s. */
const FOUR_TACKS = buildTrack(buildBeat(4));
const PORT_TACK = buildTrack([{ durationS: 120, headingDeg: 45, heelDeg: 12 }]);

function createPolarSeeder(twaBins: number[], speedsKn: number[]) {
  const grid = { twsBins: [10], twaBins, targets: speedsKn.map((speedKn) => [speedKn]) };
  return ({ phone, boatId }: SeededSummary) => seedPolar(phone, boatId, grid);
}

/** Adds a race with a pinged line, which holds the last two of `FOUR_TACKS`. */
function addRace({ phone, sessionId }: SeededSummary) {
  const { races, startLines } = phone.services.repositories;
  const startLineId = randomUUID();
  const ends = { pinLat: 50.603, pinLon: -2.402, boatEndLat: 50.603, boatEndLon: -2.4 };
  startLines.saveRecord({
    id: startLineId,
    sessionId,
    t: START_T,
    ...ends,
    isDownwindStart: false,
  });
  const times = { gunT: START_T + 170_000, finishT: START_T + 340_000, sequenceStartT: null };
  races.saveRecord({ id: randomUUID(), sessionId, startLineId, ...times });
}

describe('Speed/VMG', () => {
  test('offers to add a polar when the boat has none', async () => {
    await openSummary();

    expect(screen.getByRole('button', { name: 'Add a polar' })).toBeOnTheScreen();
  });

  test('offers to add the wind speed when only that is missing', async () => {
    const windRecords = [{ ...NORTHERLY_WIND[0], twsKn: null }];
    await openSummary({ windRecords, prepare: createPolarSeeder([45, 90], [7.5, 8]) });

    expect(screen.getByRole('button', { name: 'Add wind speed' })).toBeOnTheScreen();
  });

  test('shows % polar by leg', async () => {
    await openSummary({ trackPoints: PORT_TACK, prepare: createPolarSeeder([45, 90], [7.5, 8]) });

    expect(screen.getByRole('button', { name: /^Beat 1,.*Polar 80 per cent/ })).toBeOnTheScreen();
  });

  test('shows the upwind targets and the share of target VMG', async () => {
    await openSummary({
      trackPoints: PORT_TACK,
      prepare: createPolarSeeder([35, 45, 90], [5, 7.5, 8]),
    });

    expect(
      screen.getByLabelText(
        'Upwind, Target speed 7.5 knots, Target TWA 45 degrees, VMG made 80 per cent',
      ),
    ).toBeOnTheScreen();
  });

  test('marks % polar whose target is beyond the polar', async () => {
    await openSummary({ trackPoints: PORT_TACK, prepare: createPolarSeeder([55, 90], [8, 8]) });

    expect(screen.getByRole('button', { name: /^Beat 1/ })).toHaveTextContent(/\*83/);
  });

  test('explains a missing % polar when another row has one', async () => {
    const trackPoints = buildTrack([
      { durationS: 120, headingDeg: 45 },
      { durationS: 120, headingDeg: 150 },
    ]);
    await openSummary({ trackPoints, prepare: createPolarSeeder([45, 90], [7.5, 8]) });

    expect(screen.getByText(/^— Your polar has no target.*Steady sailing only/)).toBeOnTheScreen();
  });

  test('shows STW by leg for a boat with a log', async () => {
    await openSummary({ trackPoints: PORT_TACK.map((point) => ({ ...point, stwKn: 5.5 })) });

    expect(screen.getByRole('button', { name: /^Beat 1,.*STW 5.5 knots/ })).toBeOnTheScreen();
  });

  test('shows heel by leg', async () => {
    await openSummary({ trackPoints: PORT_TACK });

    expect(screen.getByLabelText(/^Beat 1,.*Heel 12 degrees/)).toBeOnTheScreen();
  });

  test('has no heel chart when the phone was not levelled', async () => {
    await openSummary();

    expect(screen.queryByText('Heel and trim')).toBeNull();
  });

  test('tapping a leg shows its metrics below the map', async () => {
    await openSummary({ trackPoints: PORT_TACK });

    await pressControl(/^Beat 1/);

    expect(screen.getByLabelText('VMG, 4.24 knots')).toBeOnTheScreen();
  });

  test('Show all legs returns to the totals', async () => {
    await openSummary({ trackPoints: PORT_TACK, urlSuffix: '?legIndex=0' });

    await pressControl('Show all legs');

    expect(screen.getByLabelText('Top speed, 6.0 knots')).toBeOnTheScreen();
  });

  test('is selected when the link has unknown parameter values', async () => {
    await openSummary({ urlSuffix: '?tab=unknown&legIndex=99&raceId=unknown' });

    expect(screen.getByRole('tab', { name: 'Speed/VMG' })).toBeSelected();
  });
});

describe('Manoeuvres', () => {
  const urlSuffix = '?tab=manoeuvres';

  test('compares the two directions of tack', async () => {
    const trackPoints = buildTrack([
      ...buildCourse([315, 45], { turnSpeedKn: 4.8 }),
      ...buildCourse([45, 315], { turnSpeedKn: 3 }),
    ]);
    await openSummary({ trackPoints, urlSuffix });

    expect(screen.getByLabelText(/^Starboard to port, 1 tack, Speed kept 80 /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Port to starboard, 1 tack, Speed kept 50 /)).toBeOnTheScreen();
  });

  test('labels a shallow gybe', async () => {
    await openSummary({ trackPoints: buildTrack(buildCourse([160, 200])), urlSuffix });

    expect(screen.getByText('Shallow gybe 1 to starboard')).toBeOnTheScreen();
  });

  test('shows "60+ s" when speed never recovers', async () => {
    const trackPoints = buildTrack([
      { durationS: 60, headingDeg: 315 },
      ...buildTurn(315, 45),
      { durationS: 90, headingDeg: 45, speedKn: 4.5 },
    ]);
    await openSummary({ trackPoints, urlSuffix });

    expect(screen.getByText(/60\+ s recovery/)).toBeOnTheScreen();
  });

  test('renders only the first rows of 1,000 manoeuvres', async () => {
    await openSummary({ trackPoints: buildTrack(buildBeat(1000)), urlSuffix });

    expect(screen.getByText('1000 tacks')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Tack \d to/)).toHaveLength(8);
  });

  test('gives the averaged tacks as a part of all tacks', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix, prepare: addRace });

    expect(await screen.findByText('2 of 4 tacks')).toBeOnTheScreen();
  });

  test('lists the turns of a race before the earlier ones', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix, prepare: addRace });
    await screen.findByText('2 of 4 tacks');

    expect(screen.getAllByText(/^Tack (\d )?to/)[0]).toHaveTextContent('Tack 1 to port');
  });

  test('names the leg of each tack', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix });

    expect(screen.getAllByText(/^Beat 1 · /)).toHaveLength(4);
  });

  test('lists only the manoeuvres of the selected race', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix, prepare: addRace });

    await pressControl('Race 1', 'radio');

    expect(await screen.findAllByText(/^Tack \d to/)).toHaveLength(2);
  });

  test('numbers an opened manoeuvre within the selected race', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix, prepare: addRace });
    await pressControl('Race 1', 'radio');

    await pressControl(/Tack 1 to port/);

    expect(await screen.findByText('Turn 1 of 2')).toBeOnTheScreen();
  });
});

describe('Race', () => {
  test('shows the distance overstood', async () => {
    // About 180 m sailed 15° below the layline's course: 180 × sin 15° is about 47 m.
    const trackPoints = buildTrack([
      ...buildCourse([45, 315, 45]),
      ...buildTurn(45, 300),
      { durationS: 55, headingDeg: 300, speedKn: 6.6 },
    ]);
    await openSummary({ trackPoints, urlSuffix: '?tab=race' });

    expect(screen.getByLabelText(/Starboard layline, Overstood 4\d metres/)).toBeOnTheScreen();
  });

  test('maps a pinged start line', async () => {
    await openSummary({ trackPoints: FOUR_TACKS, urlSuffix: '?tab=race', prepare: addRace });

    expect(await screen.findByRole('img', { name: /^Map of the start/ })).toBeOnTheScreen();
  });
});
