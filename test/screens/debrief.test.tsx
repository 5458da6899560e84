import { screen } from '@testing-library/react-native';

import { buildTrack } from '@test/support/buildTrack';
import { openSummary } from '@test/support/openSummary';
import { alternateBoards, joinBoards } from '@test/support/reviewSteps';
import { makePro } from '@test/support/setPro';
import { pressControl } from '@test/support/userActions';

const STARBOARD = { durationS: 120, headingDeg: 320 };
const RUN = { durationS: 900, headingDeg: 185, speedKn: 7 };
/** One lap, with a slow second tack and a slow exit from the windward mark. */
const TRACK_POINTS = buildTrack([
  ...joinBoards(alternateBoards({ ...STARBOARD, headingDeg: 40 }, STARBOARD), (index) =>
    index === 1 ? 1.5 : 4,
  ),
  { ...RUN, durationS: 20, speedKn: 3.5 },
  RUN,
]);

/** Two beats, of which the second has the slower tacks. */
const TWO_BEATS = buildTrack(
  [4, 2].flatMap((turnSpeedKn) => [
    ...joinBoards(alternateBoards({ ...STARBOARD, headingDeg: 40 }, STARBOARD), () => turnSpeedKn),
    RUN,
  ]),
);

function openDebrief({
  trackPoints = TRACK_POINTS,
  tier = 'pro',
  urlSuffix = '?tab=debrief',
  notes = '',
} = {}) {
  return openSummary({
    trackPoints,
    urlSuffix,
    async prepare({ phone, sessionId }) {
      if (tier === 'pro') await makePro(phone);
      phone.services.sessions.notes.saveNotes(
        sessionId,
        { result: '', notes, rigSettings: '' },
        [],
      );
    },
  });
}

async function sharePdf(options = {}) {
  const { phone } = await openDebrief(options);
  await pressControl('Share as PDF');
  return phone.standIns.pdf.sharedDocuments[0].html;
}

test('the summary leads with the largest loss, which opens the debrief', async () => {
  await openDebrief({ urlSuffix: '' });

  await pressControl(/Tacking cost you most/);

  expect(await screen.findByRole('heading', { name: 'Consistent tacks' })).toBeOnTheScreen();
});

test('a bar opens the turn with the largest loss', async () => {
  await openDebrief();

  await pressControl(/^Tacks, \d+/);
  await pressControl('See the turn');

  expect(await screen.findByLabelText(/^Speed kept.*25/)).toBeOnTheScreen();
});

test('a bar opens Replay at the time of its loss', async () => {
  await openDebrief();

  await pressControl(/^Roundings, 10/);
  await pressControl('Watch in Replay');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('Replay’s bookmarks have the summary’s top speed and slowest tack', async () => {
  await openDebrief({ urlSuffix: '?tab=replay' });

  expect(await screen.findByRole('button', { name: 'Top speed' })).toHaveTextContent(/7\.0\skn/);
  expect(screen.getByRole('button', { name: 'Slowest tack' })).toHaveTextContent(/25%/);
});

test('a free user sees the tacks, with the rest locked', async () => {
  await openDebrief({ tier: 'free' });

  expect(await screen.findByRole('button', { name: /^Tacks, \d+/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Roundings/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock the full debrief' })).toBeOnTheScreen();
});

describe('the PDF', () => {
  test('has the map, losses, legs and notes', async () => {
    expect(await sharePdf({ notes: 'Kite stuck' })).toMatch(
      /<polyline.*Roundings.*<td>Beat 1.*Kite stuck/s,
    );
  });

  test('keeps the sailor’s text as text', async () => {
    expect(await sharePdf({ notes: '<img src="x"> & co' })).toContain(
      '&lt;img src=&quot;x&quot;&gt; &amp; co',
    );
  });

  test('has no Pro loss for a free user', async () => {
    expect(await sharePdf({ tier: 'free' })).not.toMatch(/roundings/i);
  });
});

test('the summary names the worst leg', async () => {
  await openDebrief({ trackPoints: TWO_BEATS, urlSuffix: '' });

  expect(screen.getByText('Worst leg: Beat 2')).toBeOnTheScreen();
});

test('a free user’s summary names no worst leg', async () => {
  await openDebrief({ trackPoints: TWO_BEATS, tier: 'free', urlSuffix: '' });

  expect(screen.queryByText(/^Worst leg/)).toBeNull();
});

test('a selected leg shows its loss', async () => {
  await openDebrief({ urlSuffix: '?legIndex=0' });

  expect(screen.getByText(/^Beat 1 cost you \d+ s/)).toBeOnTheScreen();
});
