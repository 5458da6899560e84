import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';

const INTRODUCTION_COUNT = 4;

async function openHomeOnFreshInstall() {
  await renderApp(await launchTestPhone(), '/', { isOnboarded: false });
  for (let stepIndex = 0; stepIndex < INTRODUCTION_COUNT; stepIndex += 1) {
    await pressControl('Continue');
  }
  await pressControl('Skip');
}

test('check 1: a fresh install shows "No sails yet" on Home', async () => {
  await openHomeOnFreshInstall();

  expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
});

test('check 1: Start is disabled while there is no boat', async () => {
  await openHomeOnFreshInstall();

  expect(await screen.findByRole('button', { name: 'Start Session' })).toBeDisabled();
});

test('check 1: Start is enabled once a boat exists', async () => {
  await openHomeOnFreshInstall();

  await pressControl(/Add a boat/);
  await fillField('Boat name', 'Kestrel');
  await pressControl('Save boat');

  expect(await screen.findByRole('button', { name: 'Start Session' })).toBeEnabled();
});
