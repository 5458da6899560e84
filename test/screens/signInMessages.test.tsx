import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';

const EMAIL = 'sam@example.com';

const server = setUpTestServer();

async function openScreen(url: string) {
  await renderApp(await launchTestPhone({ apiUrl: server.url }), url);
}

async function openSignInMode(linkName: string) {
  await openScreen('/sign-in');
  await pressControl(linkName);
  await fillField('Email', EMAIL);
}

async function submitCode(getCode = () => server.getLatestCode(EMAIL)) {
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', getCode());
  await pressControl('Confirm');
}

test('Create account on a registered address reports the replaced password', async () => {
  await server.createAccount({ email: EMAIL });
  await openSignInMode('Create an account');
  await fillField('Password', 'port-tack-flyer');
  await pressControl('Create account');

  await submitCode();

  expect(
    await screen.findByText(/already had an account.*password has been changed/),
  ).toBeOnTheScreen();
});

test('a password reset on an unknown address reports the new account', async () => {
  await openSignInMode('Forgot your password?');
  await fillField('New password', 'port-tack-flyer');
  await pressControl('Send code');

  await submitCode();

  expect(await screen.findByText(/had no account, so we created one/)).toBeOnTheScreen();
});

test('suggests a code when the password attempts are exhausted', async () => {
  for (let index = 0; index < 10; index += 1) {
    await server.sendRequest('POST /auth/login', { body: { email: EMAIL, password: 'wrong' } });
  }
  await openScreen('/sign-in');
  await fillField('Email', EMAIL);
  await fillField('Password', 'port-tack-flyer');

  await pressControl('Sign in');

  expect(await screen.findByText(/^Too many wrong passwords.*code instead/)).toBeOnTheScreen();
});

describe('after five wrong codes', () => {
  async function submitWrongCodes() {
    await openSignInMode('Email me a code instead');
    await pressControl('Send code');
    for (let index = 0; index < 5; index += 1) {
      await submitCode(() => (server.getLatestCode(EMAIL) === '000000' ? '000001' : '000000'));
    }
    return screen.findByText(/^Too many wrong codes/);
  }

  test('the error names the button that sends another', async () => {
    expect(await submitWrongCodes()).toHaveTextContent(/Send a new code/);
  });

  test('Send a new code clears the field and its error', async () => {
    await submitWrongCodes();

    await pressControl('Send a new code');
    await screen.findByText('A new code is on its way.');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
    expect(screen.queryByText(/^Too many wrong codes/)).toBeNull();
  });
});

describe.each(['/sign-in?mode=register', '/settings'])('the legal links of %s', (url) => {
  beforeAll(() => {
    Object.assign(process.env, {
      EXPO_PUBLIC_TERMS_URL: 'https://luffline.test/terms',
      EXPO_PUBLIC_PRIVACY_URL: 'https://luffline.test/privacy',
    });
  });

  test.each([
    ['Terms of use', 'https://luffline.test/terms'],
    ['Privacy policy', 'https://luffline.test/privacy'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openScreen(url);

    await pressControl(name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});
