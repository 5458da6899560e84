import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';

test('check 8: a free user who opens Smart Start Line gets the upgrade sheet', async () => {
  await renderApp(await launchTestPhone(), '/timer');

  await pressControl('Unlock Smart Start Line');

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});

test('check 8: the upgrade sheet shows a running countdown', async () => {
  const phone = await launchTestPhone();
  await renderApp(phone, '/timer');
  await pressControl('Start');

  await pressControl('Unlock Smart Start Line');
  await advanceClock(phone, 8000);

  expect(screen.getByRole('button', { name: 'To the gun' })).toHaveTextContent(/4:52/);
});
