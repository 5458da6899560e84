import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchSignedInPhone, runDueRequests } from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { isPro } from '@test/support/setPro';
import { fillField, pressControl } from '@test/support/userActions';

const server = setUpTestServer();

async function launchFreePhone() {
  return launchSignedInPhone(server, await server.createAccount());
}

async function openUpgradeSheet(phone: TestPhone) {
  await renderApp(phone, '/account');
  await pressControl('Unlock sync');
}

test('states the renewal terms of the selected offer', async () => {
  await openUpgradeSheet(await launchFreePhone());

  await pressControl(/Monthly/, 'radio');

  expect(screen.getByText(/Renews automatically at £5.99 a month/)).toBeOnTheScreen();
});

test('a purchase unlocks the feature', async () => {
  const phone = await launchFreePhone();
  await openUpgradeSheet(phone);

  await pressControl('Subscribe for £39.99 a year');
  await screen.findByText('Welcome to Pro');
  await act(() => runDueRequests(phone));
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('signs in first, and returns to the selected offer', async () => {
  const { email, password } = await server.createAccount();
  await openUpgradeSheet(await launchTestPhone({ apiUrl: server.url }));
  await pressControl(/Monthly/, 'radio');

  await pressControl('Sign in to subscribe');
  await fillField('Email', email);
  await fillField('Password', password);
  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(await screen.findByText('Subscribe for £5.99 a month')).toBeOnTheScreen();
});

test.each([
  ['rejected', /The store did not complete the purchase/],
  ['cancelled', /Purchase cancelled/],
  ['pending', /waiting for your payment to be approved/],
] as const)('explains a %s purchase', async (outcome, message) => {
  const phone = await launchFreePhone();
  phone.standIns.billing.setOutcome(outcome);
  await openUpgradeSheet(phone);

  await pressControl(/^Subscribe/);

  expect((await screen.findAllByText(message))[0]).toBeOnTheScreen();
});

test('a rejected purchase leaves the user on Free', async () => {
  const phone = await launchFreePhone();
  phone.standIns.billing.setOutcome('rejected');
  await openUpgradeSheet(phone);

  await pressControl(/^Subscribe/);
  await screen.findAllByText(/The store did not complete the purchase/);

  expect(isPro(phone)).toBe(false);
});

test('loads the offers again after the store was unavailable', async () => {
  const phone = await launchFreePhone();
  phone.standIns.billing.setOutcome('unavailable');
  await openUpgradeSheet(phone);

  phone.standIns.billing.setOutcome('active');
  await pressControl('Try again');

  expect(await screen.findByText('£39.99 a year')).toBeOnTheScreen();
});

test('restores a purchase', async () => {
  const phone = await launchFreePhone();
  const accountId = phone.services.account.credentials.getAccountId();
  await phone.standIns.billing.setSubscription(accountId, 'active');
  await renderApp(phone, '/account');

  await pressControl('Restore purchase');

  expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  expect(screen.getByText('Luffline Pro')).toBeOnTheScreen();
});
