import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Alert, Platform } from 'react-native';

import { createPermissionsAdapter } from './permissions';

jest.mock('expo-location', () => ({
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const DISCLOSURE = { title: 'Title', message: 'Message', acceptLabel: 'Yes', declineLabel: 'No' };

function mockPermissions({ isServiceOn = true, isAlways = false, ...response }) {
  const foreground = { granted: true, ...response };
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isServiceOn);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue({ granted: isAlways });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ isAlways: true, ios: { accuracy: 'full' } }, 'always'],
  [{ android: { accuracy: 'fine' } }, 'whileInUse'],
  [{ isAlways: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ isServiceOn: false }, 'servicesOff'],
])('%j is %s', async (permissions, expectedAccess) => {
  mockPermissions(permissions);

  expect(await createPermissionsAdapter().getLocationAccess()).toBe(expectedAccess);
});

test.each([
  [true, 1],
  [false, 0],
])('a first prompt with granted %p leads to %i prompts for Always', async (granted, count) => {
  mockPermissions({ granted });

  await createPermissionsAdapter().requestLocationAccess(DISCLOSURE);

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
});

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('notification permission %j leads to %i prompts', async (permission, promptCount) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);

  await createPermissionsAdapter().requestNotificationAccess();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});

describe('the disclosure on Android', () => {
  let platform;
  beforeAll(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterAll(() => platform.restore());

  /** Presses the button with the label `answer`, or dismisses the dialog if there is none. */
  async function answerDisclosure(answer) {
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, { onDismiss }) => {
      const button = buttons.find(({ text }) => text === answer);
      if (button) button.onPress();
      else onDismiss();
    });
    await createPermissionsAdapter().requestLocationAccess(DISCLOSURE);
  }

  test.each([
    ['Yes', 1],
    ['No', 0],
    ['Back', 0],
  ])('%s leads to %i requests for each location permission', async (answer, requestCount) => {
    mockPermissions({});

    await answerDisclosure(answer);

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
  });

  test.each([{ isAlways: true }, { granted: false, canAskAgain: false }, { isServiceOn: false }])(
    'is not shown for %j',
    async (permissions) => {
      mockPermissions(permissions);

      await answerDisclosure('Yes');

      expect(Alert.alert).not.toHaveBeenCalled();
    },
  );
});
