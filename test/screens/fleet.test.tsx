import { act, screen } from '@testing-library/react-native';

import { BEAT, changeSpeed, getTrackTime, RUN } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { openFleet, seedFleet } from '@test/support/openFleet';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { makeFree } from '@test/support/setPro';
import { fillField, fireGesture, pressControl } from '@test/support/userActions';

describe('Sessions', () => {
  test('opens overlapping sessions as a fleet', async () => {
    await renderApp((await seedFleet()).phone, '/sessions');

    await pressControl(/Fleet of 4 boats/);

    expect(await screen.findByText('Tern led at 3 of 3 marks')).toBeOnTheScreen();
  });

  test('lists the rivals of a fleet on request', async () => {
    await renderApp((await seedFleet()).phone, '/sessions?owner=rivals');

    await pressControl('Show 3 sessions');

    expect(screen.getByText('Petrel track')).toBeOnTheScreen();
  });
});

describe('deleting the rivals of a fleet', () => {
  let sessions;

  beforeEach(async () => {
    const { phone } = await seedFleet();
    ({ sessions } = phone.services.repositories);
    await renderApp(phone, '/sessions?owner=rivals');
    await pressControl('Show 3 sessions');
    await pressControl(/Delete these 3 sessions/);
  });

  test('keeps the sailor’s own session', () => {
    expect(sessions.listSessions()).toMatchObject([{ name: 'Kestrel track' }]);
  });

  test('can be undone', async () => {
    await pressControl('Undo');

    expect(sessions.listSessions()).toHaveLength(4);
  });

  test('can be made permanent in one step', async () => {
    await pressControl('Recently deleted');
    await pressControl('Delete all now');
    await pressControl('Delete');

    expect(sessions.listDeletedSessions()).toEqual([]);
  });
});

test('Delete all now states that the sailor’s own session is among the rivals’', async () => {
  const { phone, ids } = await seedFleet();
  for (const sessionId of Object.values(ids))
    phone.services.sessions.library.deleteSession(sessionId);
  await renderApp(phone, '/recently-deleted');

  await pressControl('Delete all now');

  expect(screen.getByText(/^4 sessions .* including 1 of your own/)).toBeOnTheScreen();
});

test.each(['fleet', 'fleet/replay'])('locks %s for a free user', async (route) => {
  const { phone, ids } = await seedFleet();
  makeFree(phone);

  await renderApp(phone, `/sessions/${ids.Kestrel}/${route}`);

  expect(screen.getByRole('button', { name: 'Unlock Compare' })).toBeOnTheScreen();
});

test("shows no finish for the sailor's boat if it retired on the first beat", async () => {
  const { phone } = await seedFleet({ Tern: 6, Skua: 5 });
  const sessionId = await seedSession(phone, {
    boatId: seedBoat(phone),
    trackPoints: buildTrack([BEAT[0]]),
    windRecords: NORTHERLY_WIND,
  });

  await renderApp(phone, `/sessions/${sessionId}/fleet`);

  expect(await screen.findByText(/No finish recorded/)).toBeOnTheScreen();
});

test('shows the next step for a session without a fleet', async () => {
  const { phone, ids } = await seedFleet({ Kestrel: 6 });

  await renderApp(phone, `/sessions/${ids.Kestrel}/fleet`);

  expect(screen.getByRole('button', { name: 'Import tracks' })).toBeOnTheScreen();
});

test('shows the sailor’s win as a gain when opened from the rival’s summary', async () => {
  const { phone, ids } = await seedFleet({ Kestrel: 6, Tern: 5 });
  await renderApp(phone, `/sessions/${ids.Tern}`);

  await pressControl('Head to head with Kestrel');
  await pressControl('Gains', 'tab');

  expect(await screen.findByText(/^Kestrel gained 20\d s on Tern$/)).toBeOnTheScreen();
});

describe('results', () => {
  test('give each boat’s rank and gap at a chosen mark', async () => {
    await openFleet();

    await pressControl('Previous mark');
    await pressControl('Previous mark');
    await pressControl('Previous mark');

    expect(screen.getByLabelText(/^4\. Skua, .*Behind 1:00$/)).toBeOnTheScreen();
  });

  test('give the leader’s margin as a negative gap', async () => {
    await openFleet();

    await pressControl(/^1\. Tern/);

    expect(screen.getByLabelText(/^Beat 1, .*Behind -0:29$/)).toBeOnTheScreen();
  });

  test('change to the boat that is pressed', async () => {
    await openFleet();

    await pressControl(/^3\. Petrel/);

    expect(screen.getByText(/^3rd of 4/)).toBeOnTheScreen();
  });

  test('exclude a boat whose session is deleted', async () => {
    const { phone, ids } = await openFleet();

    await act(async () => phone.services.sessions.library.deleteSession(ids.Tern));

    expect(await screen.findByText('Kestrel led at 3 of 3 marks')).toBeOnTheScreen();
  });

  test('stay open when the session of their link is deleted', async () => {
    const { phone, ids } = await openFleet();

    await act(async () => phone.services.sessions.library.deleteSession(ids.Skua));

    expect(await screen.findByText(/^2nd of 3/)).toBeOnTheScreen();
  });

  test('are shown for one named race at a time', async () => {
    const { phone, ids } = await seedFleet({ Kestrel: 6, Tern: 5.9 });
    const { sessions, start } = phone.services;
    start.races.addRace(ids.Kestrel, { startT: getTrackTime(0), endT: getTrackTime(480) });
    start.races.addRace(ids.Kestrel, { startT: getTrackTime(540), endT: getTrackTime(1000) });
    await sessions.processor.waitUntilIdle();
    await renderApp(phone, `/sessions/${ids.Kestrel}/fleet`);

    await pressControl('Race 2', 'radio');

    expect(screen.getByText(/^Race 2 ·/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Beat 1,/)).toHaveLength(1);
  });
});

test('opens the debrief of the chosen boat', async () => {
  await openFleet();
  await pressControl(/^3\. Petrel/);

  await pressControl('This boat’s debrief');

  expect(await screen.findByText(/ · Petrel$/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Debrief' })).toBeSelected();
});

test('a member’s summary names its worst leg once', async () => {
  const { phone } = await seedFleet({ Tern: 6 });
  const steps = [...changeSpeed(BEAT, 5), ...changeSpeed([...RUN, ...BEAT, ...RUN], 6.2)];
  const sessionId = await seedSession(phone, { trackPoints: buildTrack(steps) });

  await renderApp(phone, `/sessions/${sessionId}`);

  expect(await screen.findByText(/You lost 60 s on Beat 1\.$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Worst leg/)).toBeNull();
});

test('the winner’s debrief PDF has its gain and its total', async () => {
  const { phone, ids } = await seedFleet();
  await renderApp(phone, `/sessions/${ids.Tern}?tab=debrief`);

  await pressControl('Share as PDF');

  expect(phone.standIns.pdf.sharedDocuments[0].html).toMatch(
    /Speed<\/span><b>120\ss \(\d+\sm\) gained.*These add up to 118\ss/s,
  );
});

test('shows the new name of a boat that is renamed from the list', async () => {
  await openFleet();
  await pressControl('Change boat');

  await pressControl('Rename Tern');
  await fillField('Boat name', 'GBR 841');
  await pressControl('Save boat');

  expect(await screen.findByText('GBR 841 led at 3 of 3 marks')).toBeOnTheScreen();
});

describe('gains', () => {
  test('are listed for every boat against the median, whatever the reference', async () => {
    await openFleet('?tab=gains&reference=winner');

    expect(
      screen.getByLabelText('1. Tern, Start 0, Tacks and gybes 0, Distance -2, Speed +120'),
    ).toBeOnTheScreen();
  });

  test('are measured against the winner on request', async () => {
    await openFleet('?tab=gains');

    await pressControl('Winner', 'radio');

    expect(screen.getByLabelText(/^Run 1, lost .*, Speed\s-19\ss/)).toBeOnTheScreen();
  });

  test('are measured against any chosen boat', async () => {
    await openFleet('?tab=gains');

    await pressControl('A boat', 'radio');
    await pressControl(/Skua/, 'radio');

    expect(screen.getByLabelText(/^Run 1, gained .*, Speed\s\+23\ss/)).toBeOnTheScreen();
  });
});

test('a line that is placed for one boat is the fleet’s line', async () => {
  await openFleet('?tab=start');

  await pressControl('Place the line');
  await screen.findByText('Save race');
  await fireGesture('map-handle-Pin', { translationX: 0 }, { translationX: -20 });
  await pressControl('Save race');
  await pressControl('Change boat');
  await pressControl(/Tern/, 'radio');

  expect(await screen.findByRole('button', { name: 'Move the line' })).toBeOnTheScreen();
});

test('boats that did not race get a speed test', async () => {
  const { phone, ids } = await seedFleet({ Kestrel: 6, Tern: 5 }, [
    { durationS: 300, headingDeg: 45 },
  ]);

  await renderApp(phone, `/sessions/${ids.Kestrel}/fleet`);

  expect(
    await screen.findByLabelText('Tern, 44 m lost, SOG 5.00 knots, TWA 45 degrees, VMG 3.54 knots'),
  ).toBeOnTheScreen();
});

test('the PDF lists a boat’s name as text', async () => {
  const { phone, ids } = await seedFleet({ Kestrel: 6, '<b>Tern': 5 });
  await renderApp(phone, `/sessions/${ids.Kestrel}/fleet`);
  await screen.findByRole('button', { name: 'Full screen' });

  await pressControl('Share as PDF');

  expect(phone.standIns.pdf.sharedDocuments[0].html).toContain('<td>2. &lt;b&gt;Tern</td>');
});
