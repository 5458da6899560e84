import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';

test('check 4: Sync at 2:52 jumps the timer to 3:00', async () => {
  const phone = await launchTestPhone();
  await renderApp(phone, '/timer');
  await pressControl('Start');
  await advanceClock(phone, 128_000);
  expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 2:52');

  await pressControl('Sync to gun');

  expect(screen.getByRole('timer')).toHaveAccessibleName('To the gun, 3:00');
});
