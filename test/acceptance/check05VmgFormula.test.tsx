import { screen, within } from '@testing-library/react-native';

import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

test.each([
  ['port', 45],
  ['starboard', 315],
])('check 5: SOG 6 kn at TWA 45° on %s tack shows VMG 4.24 kn', async (_, headingDeg) => {
  const phone = await launchTestPhone();
  const trackPoints = buildTrack([{ durationS: 120, headingDeg, speedKn: 6 }]);
  await seedSession(phone, { name: 'Speed test', trackPoints, windRecords: NORTHERLY_WIND });
  await renderApp(phone);

  await pressControl(/Speed test/);

  const legRow = await screen.findByRole('button', { name: /^Beat 1,.* VMG 4.24 knots/ });
  expect(within(legRow).getByText('4.24')).toBeOnTheScreen();
});
