import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchSignedInPhone, readServerData, syncPhones } from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { fillField, pressControl } from '@test/support/userActions';

const EMAIL = 'sam@example.com';
const NEW_PASSWORD = 'port-tack-flyer';

const server = setUpTestServer();

async function openSignIn(url = '/sign-in') {
  const phone = await launchTestPhone({ apiUrl: server.url });
  await renderApp(phone, url);
  await fillField('Email', ' Sam@Example.com ');
  return phone;
}

async function submitPassword(password: string) {
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function waitForMailedCode() {
  await screen.findByLabelText('Six-digit code');
  return server.getLatestCode(EMAIL);
}

async function submitCode(code: string) {
  await fillField('Six-digit code', code);
  await pressControl('Confirm');
}

async function submitMailedCode() {
  await submitCode(await waitForMailedCode());
}

/** Sign-in was opened by a link, so it returns to Home. */
async function expectSignedIn({ services }: TestPhone) {
  await screen.findByRole('button', { name: 'Start Session' });
  expect(services.account.credentials.store.getState().account?.email).toBe(EMAIL);
}

async function getLoginStatus(password: string) {
  return (await server.sendRequest('POST /auth/login', { body: { email: EMAIL, password } }))
    .status;
}

describe('signing in', () => {
  test('signs in with a password', async () => {
    const { password } = await server.createAccount({ email: EMAIL });
    const phone = await openSignIn();

    await submitPassword(password);

    await expectSignedIn(phone);
  });

  test('shows a wrong password beside its field', async () => {
    await openSignIn();

    await submitPassword('wrong');

    expect(await screen.findByText('That email or password is not right.')).toBeOnTheScreen();
  });

  test('signs in with a mailed code', async () => {
    const phone = await openSignIn();

    await pressControl('Email me a code instead');
    await pressControl('Send code');
    await submitMailedCode();

    await expectSignedIn(phone);
  });

  test('registers a password and confirms it by code', async () => {
    const phone = await openSignIn('/sign-in?mode=register');

    await fillField('Password', NEW_PASSWORD);
    await pressControl('Create account');
    await submitMailedCode();

    await expectSignedIn(phone);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('rejects a short password at registration', async () => {
    await openSignIn();

    await pressControl('Create an account');
    await fillField('Password', 'short');
    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('resets a forgotten password', async () => {
    await server.createAccount({ email: EMAIL });
    const phone = await openSignIn();

    await pressControl('Forgot your password?');
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Send code');
    await submitMailedCode();

    await expectSignedIn(phone);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test.each([
    ['Add to this account', ['Club race', 'Kestrel']],
    ['Keep on this phone only', []],
  ])('"%s" after a Pro sign-in uploads %j', async (choice, expectedNames) => {
    const account = await server.createAccount({ email: EMAIL, tier: 'pro' });
    const phone = await openSignIn();
    await act(() => seedSession(phone));

    await submitPassword(account.password);
    await pressControl(choice);
    await act(() => syncPhones(phone));

    expect((await readServerData(server, account)).names).toEqual(expectedNames);
  });
});

test('Change password sets a new password by code', async () => {
  const account = await server.createAccount({ email: EMAIL });
  await renderApp(await launchSignedInPhone(server, account), '/account');

  await pressControl(/Change password/);
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Send code');
  await submitMailedCode();

  expect(await screen.findByText('Your password has been changed.')).toBeOnTheScreen();
  expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
});

test('Create account on a registered address reports the replaced password', async () => {
  await server.createAccount({ email: EMAIL });
  await openSignIn();
  await pressControl('Create an account');
  await fillField('Password', NEW_PASSWORD);
  await pressControl('Create account');

  await submitMailedCode();

  expect(
    await screen.findByText(/already had an account.*password has been changed/),
  ).toBeOnTheScreen();
});

test('a password reset on an unknown address reports the new account', async () => {
  await openSignIn();
  await pressControl('Forgot your password?');
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Send code');

  await submitMailedCode();

  expect(await screen.findByText(/had no account, so we created one/)).toBeOnTheScreen();
});

test('suggests a code when the password attempts are exhausted', async () => {
  for (let index = 0; index < 10; index += 1) {
    await server.sendRequest('POST /auth/login', { body: { email: EMAIL, password: 'wrong' } });
  }
  await openSignIn();

  await submitPassword(NEW_PASSWORD);

  expect(await screen.findByText(/^Too many wrong passwords.*code instead/)).toBeOnTheScreen();
});

describe('after five wrong codes', () => {
  async function submitWrongCodes() {
    await openSignIn();
    await pressControl('Email me a code instead');
    await pressControl('Send code');
    const wrongCode = (await waitForMailedCode()) === '000000' ? '000001' : '000000';
    for (let index = 0; index < 5; index += 1) await submitCode(wrongCode);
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
    await renderApp(await launchTestPhone({ apiUrl: server.url }), url);

    await pressControl(name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});
