import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedPolar, seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

const GRID = { twsBins: [6, 12], twaBins: [90], targets: [[5, 7]] };

let phone;
let boatId;

beforeEach(async () => {
  phone = await launchTestPhone();
  boatId = seedBoat(phone);
  seedPolar(phone, boatId, GRID);
});

const findActivePolar = () => phone.services.repositories.polars.findActivePolar(boatId);
const openPolars = () => renderApp(phone, `/boats/${boatId}/polars`);

async function openEditor() {
  await openPolars();
  await pressControl('Edit Class polar');
}

async function typeTarget(text) {
  await pressControl(/^Target at 90° in 12 kn:/);
  await fillField('Target at 90° in 12 kn', text);
  await pressControl('Done');
}

async function importFile(text) {
  phone.standIns.files.queueFile('Certificate.csv', text);
  await pressControl(/^Import/);
}

describe('list', () => {
  test('activates the polar that is chosen', async () => {
    seedPolar(phone, boatId, { name: 'Heavy air' });
    await openPolars();

    await pressControl(/Class polar/, 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Class polar/);
  });

  test('shows the best VMG of the selected wind speed', async () => {
    seedPolar(phone, boatId);
    await openPolars();

    await pressControl('Lighter wind');

    expect(screen.getByText('40° · 5.5 kn')).toBeOnTheScreen();
    expect(screen.getByText('150° · 5.9 kn')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('saves a target typed with a decimal comma', async () => {
    await openEditor();

    await typeTarget('7,4');
    await pressControl('Save');

    expect(findActivePolar().targets).toEqual([[5, 7.4]]);
  });

  test('rejects an impossible speed', async () => {
    await openEditor();

    await typeTarget('74');
    await pressControl('Save');

    expect(screen.getByText('Correct the crossed-out speeds before saving.')).toBeOnTheScreen();
    expect(findActivePolar().targets).toEqual([[5, 7]]);
  });

  test('rejects a polar without targets', async () => {
    await openPolars();

    await pressControl(/Build by hand/);
    await pressControl('Save');

    expect(screen.getByText('Enter at least one target speed.')).toBeOnTheScreen();
  });

  test('keeps the typed target when the save fails', async () => {
    await openEditor();
    await typeTarget('7.4');
    phone.setDiskFull(true);

    await pressControl('Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('7.4')).toBeOnTheScreen();
  });

  test('adds a row', async () => {
    await openEditor();

    await pressControl('Add an angle');
    await fillField('True wind angle (°)', '42.5');
    await pressControl('Done');

    expect(screen.getByLabelText('Target at 42.5° in 6 kn: empty')).toBeOnTheScreen();
  });

  test.each([
    ['12', 'That wind speed already has a column.'],
    ['120', 'Enter a wind speed from 0 to 100 kn.'],
  ])('rejects a column at %s kn', async (text, message) => {
    await openEditor();

    await pressControl('Add a wind speed');
    await fillField('True wind speed (kn)', text);
    await pressControl('Done');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('removes a column', async () => {
    await openEditor();

    await pressControl('Change the 6 kn column');
    await pressControl('Remove this column');
    await pressControl('Save');

    expect(findActivePolar()).toMatchObject({ twsBins: [12], targets: [[7]] });
  });

  test('asks before leaving with unsaved changes', async () => {
    await openEditor();
    await typeTarget('7.4');

    await act(async () => router.back());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks before an import replaces unsaved changes', async () => {
    await openEditor();
    await typeTarget('7.4');

    await importFile('TWA;8;16\n90;6;8');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('exports a CSV file', async () => {
    await openEditor();

    await pressControl('Details', 'radio');
    await pressControl('Export as CSV');

    expect(phone.standIns.files.sharedFiles).toEqual([
      { name: 'Class-polar.csv', mimeType: 'text/csv', parts: ['TWA\\TWS;6;12\r\n90;5;7\r\n'] },
    ]);
  });

  test('deletes the polar after confirmation', async () => {
    await openEditor();

    await pressControl('Details', 'radio');
    await pressControl('Delete polar');
    await pressControl('Delete');

    expect(await screen.findByText('No polar yet')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('lists a skipped line in the preview', async () => {
    await openPolars();

    await importFile('Sloop 24\nTWA;8;16\n90;6;8');

    expect(screen.getByText('Line 1: Sloop 24')).toBeOnTheScreen();
  });

  test('previews a file with separate angles for each wind speed as a diagram', async () => {
    await openPolars();

    await importFile('!Expedition polar\n8 44 5 90 6 145 5\n16 38 7 90 8 170 7');

    expect(screen.getByRole('img', { name: /^Polar diagram/ })).toBeOnTheScreen();
  });

  test('shows the interpolated speed in a cell that an Expedition file leaves blank', async () => {
    await openPolars();
    await importFile('!Expedition polar\n8 40 5 90 6 145 5\n16 50 7 90 8 170 7');

    await pressControl('Targets', 'radio');

    expect(screen.getByLabelText(/^Target at 50° in 8 kn/)).toHaveTextContent('5.20');
  });

  test('saves nothing until Save is pressed', async () => {
    await openPolars();

    await importFile('TWA;8;16\n90;6;8');

    expect(screen.getByText('2 targets read from Certificate')).toBeOnTheScreen();
    expect(findActivePolar().name).toBe('Class polar');
  });

  test('names the invalid line of a file', async () => {
    await openPolars();

    await importFile('TWA;8;16\n90;6;fast');

    expect(screen.getByText('Line 2: “fast” is not a number.')).toBeOnTheScreen();
  });

  test('keeps the active polar when a file is invalid', async () => {
    await openPolars();

    await importFile('TWA;8;16\n90;6;fast');

    expect(findActivePolar()).toMatchObject(GRID);
  });
});

describe('learning', () => {
  async function learnFromReaches() {
    const trackPoints = buildTrack([
      { durationS: 100, headingDeg: 90, speedKn: 6.5 },
      { durationS: 12, headingDeg: 100, speedKn: 6.5 },
    ]);
    await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
    await openPolars();
    await pressControl(/Learn from sessions/);
  }

  test('shows the point count of a bin that needs more sailing', async () => {
    await learnFromReaches();

    expect(
      await screen.findByLabelText('Target at 100° in 10 kn: 12 of 30 points'),
    ).toBeOnTheScreen();
  });

  test('saves the result as a new active polar', async () => {
    await learnFromReaches();

    await pressControl('Save');

    expect(findActivePolar()).toMatchObject({ source: 'learned', twsBins: [10] });
  });

  test('asks for a wind speed when no session has one', async () => {
    await seedSession(phone);
    await openPolars();

    await pressControl(/Learn from sessions/);

    expect(await screen.findByText(/choose Edit wind and enter the speed/)).toBeOnTheScreen();
  });
});
