import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { PagerAdapter } from '@/adapters/pager';
import { launchTestPhone } from '@test/support/launchTestPhone';

import { createPorts } from './expoGoPlatform';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///printed.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let standIns;
let ports;

beforeEach(async () => {
  ({ standIns } = await launchTestPhone());
  ports = { ...standIns, ...createPorts(standIns) };
});

test('uses the native pager', () => {
  expect(ports.PagerView).toBe(PagerAdapter);
});

test('plays haptics on the phone', () => {
  ports.haptics.playHaptic('heavy');

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test("follows the phone's app state", () => {
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleChange('background');

  expect(ports.appState.isForeground()).toBe(false);
});

test("follows the phone's network state", () => {
  const [handleChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  handleChange({ isConnected: false });

  expect(ports.network.isOnline()).toBe(false);
});

test('shares a binary file', async () => {
  const parts = [Uint8Array.of(1, 2), Uint8Array.of(255)];

  await ports.files.shareFile({ name: 'all.luffline', mimeType: 'application/zip', parts });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 255]);
});

test('shares a printed PDF', async () => {
  await ports.pdf.sharePdf({ name: 'Debrief.pdf', html: '<p>Debrief</p>' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///printed.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Debrief.pdf',
  });
});
