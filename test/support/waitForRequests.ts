import { act } from '@testing-library/react-native';

import type { TestPhone } from './launchTestPhone';

/** Waits until the request queue is idle, and renders the updates that result. */
export function waitForRequests({ services }: TestPhone) {
  return act(() => services.account.queue.waitUntilIdle());
}
