import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
// The testing library must load first, because it mocks the router's native dependencies.
import { ExpoRoot } from 'expo-router';
import { FlatList } from 'react-native';

import { ServiceProviders } from '@/screens/root/ServiceProviders';

import { launchTestPhone, type TestPhone } from './launchTestPhone';

export const ROUTES_DIRECTORY = path.join(__dirname, '../../apps/mobile/app');

// A list updates its state on a 50 ms timeout, which would fire outside `act`. Jest has no layout,
// so that update never renders another row.
Object.assign(FlatList, { defaultProps: { updateCellsBatchingPeriod: 3_600_000 } });

/** Renders the real routes at `url`, past onboarding unless `isOnboarded` is false. */
export async function renderApp({ services }: TestPhone, url = '/', { isOnboarded = true } = {}) {
  if (isOnboarded) services.settingsStore.setState({ hasCompletedOnboarding: true });
  render(
    <ServiceProviders services={services}>
      <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={url} />
    </ServiceProviders>,
  );
  await act(async () => {});
}

/** Launches a phone, runs `preparePhone` on it, and renders the routes at `url`. */
export async function launchApp(url: string, preparePhone?: (phone: TestPhone) => unknown) {
  const phone = await launchTestPhone();
  await preparePhone?.(phone);
  await renderApp(phone, url);
  return phone;
}

/** Advances the phone's clock, and renders the updates that result. */
export function advanceClock({ clock }: TestPhone, durationMs: number) {
  return act(async () => clock.advanceBy(durationMs));
}

/** Waits until the request queue is idle, and renders the updates that result. */
export function waitForRequests({ services }: TestPhone) {
  return act(() => services.account.queue.waitUntilIdle());
}
