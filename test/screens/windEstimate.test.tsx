import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBeat, buildTrack } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

describe('Wind Entry for a session with an estimated wind', () => {
  let phone: TestPhone;
  let sessionId: string;

  beforeEach(async () => {
    phone = await launchTestPhone();
    sessionId = await seedSession(phone, { trackPoints: buildTrack(buildBeat(6)) });
    await renderApp(phone);
    await act(async () => router.push({ pathname: '/wind', params: { sessionId } }));
  });

  const listRecords = () => phone.services.weather.wind.listRecords(sessionId);

  test('saves a typed speed with the estimated direction', async () => {
    await fillField('TWS (kn)', '12');
    await pressControl('Save wind');

    expect(listRecords()).toMatchObject([{ twdDeg: 0, twsKn: 12 }]);
  });

  test('saves the estimate when no field is changed', async () => {
    await pressControl('Save wind');

    expect(listRecords()).toMatchObject([{ twdDeg: 0, twsKn: null }]);
  });

  test('restores the estimate over a typed direction', async () => {
    await fillField('TWD (°)', '90');
    await pressControl('Use the track’s estimate, 000°');
    await pressControl('Save wind');

    expect(listRecords()).toMatchObject([{ twdDeg: 0 }]);
  });
});
