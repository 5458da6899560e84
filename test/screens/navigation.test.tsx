import { readdirSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal, Platform } from 'react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { openSummary } from '@test/support/openSummary';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';
import { renderApp, ROUTES_DIRECTORY } from '@test/support/renderApp';
import { fillField, holdControl, pressControl } from '@test/support/userActions';

/** One URL for each route file, with an unknown value for each path parameter. */
const ROUTE_URLS = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`)
  .map((url) => url.replace(/\[\w+\]|\+not-found/g, 'unknown'));

describe('deep links', () => {
  test.each(ROUTE_URLS)('%s opens onboarding on a fresh install', async (url) => {
    await renderApp(await launchTestPhone(), url, { isOnboarded: false });

    expect(screen.getByText('Welcome to Luffline')).toBeOnTheScreen();
  });

  test.each(ROUTE_URLS.filter((url) => url.includes('unknown')))(
    '%s leads to Home',
    async (url) => {
      await renderApp(await launchTestPhone(), url);

      await pressControl('Go to Home');

      expect(screen.getByText('No sails yet')).toBeOnTheScreen();
    },
  );

  test('a deleted session leads to Recently deleted', async () => {
    await openSummary({
      prepare: ({ phone, sessionId }) =>
        phone.services.repositories.sessions.deleteSession(sessionId, phone.clock.getTimeMs()),
    });

    await pressControl('Open Recently deleted');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});

test('a double tap opens a screen once', async () => {
  await renderApp(await launchTestPhone());
  const button = screen.getByRole('button', { name: 'Start Timer' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await act(async () => router.back());

  expect(screen.getByText('No sails yet')).toBeOnTheScreen();
});

test('Back from the summary of a stopped session skips Start Timer', async () => {
  const { phone } = await launchRecordingPhone();
  playStraightTrack(phone, 60);
  await renderApp(phone, '/timer');
  await pressControl(/Recording/);
  await holdControl('Hold to stop');
  await screen.findByRole('button', { name: 'Session actions' });

  await act(async () => router.back());

  expect(screen.getByText('Recent sails')).toBeOnTheScreen();
});

test('onboarding offers sign-in in place of adding a boat', async () => {
  const phone = await launchTestPhone({ apiUrl: 'https://api.luffline.test' });
  await renderApp(phone, '/', { isOnboarded: false });
  while (!screen.queryByText('What do you sail?')) await pressControl('Continue');

  await pressControl('Already have an account? Sign in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test.each(['Record with the screen locked', 'Measure heel and trim', 'Know if a recording stops'])(
  'onboarding offers no Skip before the permission prompt of "%s"',
  async (title) => {
    await renderApp(await launchTestPhone(), '/', { isOnboarded: false });

    while (!screen.queryByText(title)) await pressControl('Continue');

    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  },
);

describe('a screen that throws', () => {
  async function openFailingScreen(phone) {
    jest.spyOn(console, 'error').mockImplementation();
    phone.services.ports.crashReporter.describeDevice = () => {
      throw new Error('describeDevice failed');
    };
    await renderApp(phone, '/settings');
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('offers navigation to Home', async () => {
    await openFailingScreen(await launchTestPhone());

    await pressControl('Go to Home');

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });

  test('keeps the bar that leads to the recording', async () => {
    await openFailingScreen((await launchRecordingPhone()).phone);

    expect(screen.getByRole('button', { name: /Recording/ })).toBeOnTheScreen();
  });
});

describe('the Android Back button', () => {
  test('returns to the previous step of onboarding', async () => {
    await renderApp(await launchTestPhone(), '/', { isOnboarded: false });
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressControl('Continue');
    platform.restore();

    act(() => void listenerSpy.mock.lastCall[1]());

    expect(screen.getByText('Welcome to Luffline')).toBeOnTheScreen();
  });

  test('dismisses the unsaved-changes prompt of a sheet', async () => {
    await openSummary();
    await pressControl('Session actions');
    await pressControl('Rename');
    await fillField('Session name', 'Pursuit race');
    await pressControl('Close');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByDisplayValue('Pursuit race')).toBeVisible();
  });
});
