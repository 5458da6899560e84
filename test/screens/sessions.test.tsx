import { DAY_MS } from '@luffline/core';
import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedBoat, seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

let phone;
let repositories;

beforeEach(async () => {
  phone = await launchTestPhone();
  repositories = phone.services.repositories;
  seedBoat(phone);
});

describe('a rival’s session', () => {
  beforeEach(async () => {
    await seedSession(phone, { name: 'Own race' });
    await seedSession(phone, { name: 'Rival race', boatId: seedBoat(phone, { isRival: true }) });
  });

  test.each(['/', '/sessions'])('is not listed at %s', async (url) => {
    await renderApp(phone, url);

    expect(screen.getByText(/(Own|Rival) race/)).toHaveTextContent('Own race');
  });

  test('is listed under Rivals', async () => {
    await renderApp(phone, '/sessions');

    await pressControl('Rivals (1)', 'radio');

    expect(screen.getByText(/(Own|Rival) race/)).toHaveTextContent('Rival race');
  });
});

test('filters the list by name, ignoring case', async () => {
  await seedSession(phone, { name: 'Training' });
  await seedSession(phone, { name: 'Nationals' });
  await renderApp(phone, '/sessions');

  await fillField('Search names, boats and notes', 'nation');

  expect(screen.getByText(/Training|Nationals/)).toHaveTextContent('Nationals');
});

describe('Recently deleted', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await seedSession(phone);
    repositories.sessions.deleteSession(sessionId, phone.clock.getTimeMs() - 10 * DAY_MS);
    await renderApp(phone, '/recently-deleted');
  });

  test('shows the days that remain', async () => {
    expect(await screen.findByText('20 days left')).toBeOnTheScreen();
  });

  test('restores a session', async () => {
    await pressControl('Restore');

    expect(repositories.sessions.listSessions()).toMatchObject([{ id: sessionId }]);
  });

  test('purges a session after a confirmation', async () => {
    await pressControl('Delete now');
    await pressControl('Delete');

    expect(repositories.sessions.findSession(sessionId)).toBeNull();
  });
});
