import { screen } from '@testing-library/react-native';

import { connectInstruments, INSTRUMENT_TEXT } from '@test/support/instruments';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { seedBoat } from '@test/support/seedPhone';
import { fillField, openLivePage, pressControl } from '@test/support/userActions';

async function saveField(label: string, text: string, { isReachable = true } = {}) {
  const phone = await launchTestPhone();
  phone.standIns.sockets.setReachable(isReachable);
  await renderApp(phone, `/boats/${seedBoat(phone)}`);
  await pressControl(/^Instruments/);
  await fillField(label, text);
  await pressControl('Save and test');
  await advanceClock(phone, 100);
  await advanceClock(phone, 400);
  return phone;
}

describe('the Instruments screen', () => {
  test('shows which values arrive', async () => {
    const phone = await saveField('Address', '127.0.0.1');

    phone.standIns.sockets.sendText(INSTRUMENT_TEXT);
    await advanceClock(phone, 400);

    expect(screen.getByLabelText('Speed through water, 5.5 knots')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trim, no reading')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Connected, but no data'],
    [false, 'No answer'],
  ])('with isReachable %s and no sentence shows "%s"', async (isReachable, expectedText) => {
    await saveField('Address', '127.0.0.1', { isReachable });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Address', '', /^Enter an address/],
    ['Address', '127.0.0.1:10110', /^Enter an address/],
    ['Address', '127.0.0.256', /^Enter an address/],
    ['Port', '70000', /^Enter a port/],
    ['Log factor', '0', /^Enter a factor/],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    await saveField(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

test.each([
  [1, 'Wind speed, 12 knots'],
  [7, 'Wind speed, 12 knots no signal'],
])('%i s after the last sentence, Live Session shows "%s"', async (ageS, expectedLabel) => {
  const { phone } = await launchRecordingPhone();
  await connectInstruments(phone);
  phone.standIns.sockets.sendText(INSTRUMENT_TEXT);
  playStraightTrack(phone, ageS);

  await renderApp(phone, '/live');
  await openLivePage('Wind');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
