import { act, screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { makePro } from '@test/support/setPro';
import { buildLineEnds } from '@test/support/startLine';
import { fillField, pressControl } from '@test/support/userActions';

test('check 9: TWD 180 and a line bearing of 95° show 5° with the boat end favoured', async () => {
  const { pin, boatEnd } = buildLineEnds(95);
  const phone = await launchTestPhone();
  await makePro(phone);
  await renderApp(phone, '/timer');

  await act(async () => playStraightTrack(phone, 1, pin));
  await pressControl('Ping Pin');
  await act(async () => playStraightTrack(phone, 30, boatEnd));
  await pressControl('Ping Boat');
  await pressControl('Set wind');
  await fillField(/TWD/, '180');
  await fillField(/TWS/, '10');
  await pressControl('Save wind');

  expect(await screen.findByLabelText('Favoured end, BOAT 5° bias, worth 9 m')).toBeOnTheScreen();
});
