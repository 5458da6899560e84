import { DAY_MS } from '@luffline/core';
import { screen } from '@testing-library/react-native';

import { buildTackTrack } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { openSummary } from '@test/support/openSummary';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

const NO_NOTES = { result: '', notes: '', rigSettings: '' };

async function seedSessionWithNotes(phone, texts, seed = {}) {
  const sessionId = await seedSession(phone, seed);
  phone.services.sessions.notes.saveNotes(sessionId, { ...NO_NOTES, ...texts }, []);
}

test.each(['Result', 'Notes', 'Rig settings'])('the summary shows the saved %s', async (label) => {
  await openSummary();
  await pressControl(/Add your result/);

  await fillField(label, 'Two turns on');
  await pressControl('Save');

  expect(await screen.findByText('Two turns on')).toBeOnTheScreen();
});

test('rejects notes over the length limit', async () => {
  await openSummary({ urlSuffix: '/notes' });

  await fillField('Notes', 'x'.repeat(4001));
  await pressControl('Save');

  expect(await screen.findByText('Use 4,000 characters or fewer.')).toBeOnTheScreen();
});

test('keeps the typed text after a failed save', async () => {
  const { phone } = await openSummary({ urlSuffix: '/notes' });
  await fillField('Notes', 'Left paid');
  phone.setDiskFull(true);

  await pressControl('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Left paid');
});

test('copies the rig settings of the previous session', async () => {
  const trackPoints = buildTackTrack().map((point) => ({ ...point, t: point.t - DAY_MS }));
  await openSummary({
    urlSuffix: '/notes',
    prepare: ({ phone }) =>
      seedSessionWithNotes(phone, { rigSettings: 'Rake 6720' }, { trackPoints }),
  });

  await pressControl(/Copy the rig settings/);

  expect(screen.getByLabelText('Rig settings')).toHaveDisplayValue('Rake 6720');
});

describe('search', () => {
  beforeEach(async () => {
    const phone = await launchTestPhone();
    const texts = { result: '3rd of 22', notes: 'Chloé crewed', rigSettings: 'Rake 6720' };
    await seedSessionWithNotes(phone, texts, { name: 'Nationals' });
    await seedSession(phone, { name: 'Training' });
    await renderApp(phone, '/sessions');
  });

  test.each(['3rd', 'chloe', '6720 kestrel'])('finds a session by %j', async (searchText) => {
    await fillField('Search names, boats and notes', searchText);

    expect(screen.getByText(/Training|Nationals/)).toHaveTextContent('Nationals');
  });

  test('shows the matching text', async () => {
    await fillField('Search names, boats and notes', 'rake');

    expect(screen.getByText(/Rake 6720/)).toBeOnTheScreen();
  });
});
