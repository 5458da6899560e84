import { screen } from '@testing-library/react-native';

import { START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

test('check 10: fetching without a network shows the error message and keeps the manual wind', async () => {
  const phone = await launchTestPhone();
  const manualWind = { t: START_T, twdDeg: 10, twsKn: 14, source: 'manual' } as const;
  const sessionId = await seedSession(phone, { windRecords: [manualWind] });
  phone.standIns.network.setOnline(false);
  await renderApp(phone, `/sessions/${sessionId}`);
  await pressControl('Session actions');
  await pressControl('Edit wind');

  await pressControl('Fetch Automatically');

  expect(await screen.findByText('Offline – using manual wind')).toBeOnTheScreen();
  expect(screen.getByLabelText('TWD (°)')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('TWS (kn)')).toHaveDisplayValue('14');
  expect(phone.services.weather.wind.listRecords(sessionId)).toMatchObject([manualWind]);
});
